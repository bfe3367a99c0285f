import type { Database } from '../../core/database';

export interface TemplateAddress {
  projectId: string;
  templateId: string;
}

export const templateKeyOf = ({ projectId, templateId }: TemplateAddress): string =>
  `projects/${projectId}/templates/${templateId}.xlsx`;

export const findTemplate = (db: Database, { projectId, templateId: id }: TemplateAddress) =>
  db
    .selectFrom('templates')
    .selectAll()
    .where((template) => template.and({ projectId, id }))
    .executeTakeFirst();
