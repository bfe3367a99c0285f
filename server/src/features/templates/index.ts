import {
  confirmMapping,
  deleteTemplate,
  getTemplate,
  getTemplateSheet,
  listTemplates,
  renameTemplate,
  uploadTemplate,
  withoutDoubts,
  type TemplateFailure,
} from '@set-defteri/domain/reports';
import { mappingProblems, type SheetDump } from '@set-defteri/domain/templates';
import { requireOwner } from '../../core/commands';
import type { Feature, Services } from '../../core/feature';
import { notFound, Refused, route } from '../../core/http';
import { defineJob } from '../../core/jobs';
import { findTemplate, templateKeyOf, type TemplateAddress } from './stored';
import { addTemplate } from './upload';

export * from './stored';

const removeFile = defineJob<TemplateAddress>('remove-template');

export function templates(services: Services): Feature {
  const { db, files, rateLimit } = services;
  const uploads = rateLimit('templates', { times: 60, perMinutes: 60 });
  const updating = ({ templateId }: TemplateAddress) => db.updateTable('templates').where('id', '=', templateId);

  async function requireTemplate(userId: string, address: TemplateAddress) {
    await requireOwner(db, address.projectId, userId);
    const template = await findTemplate(db, address);
    if (!template) throw notFound();
    return template;
  }

  async function requireSheet(userId: string, address: TemplateAddress, name: string) {
    const { id: templateId, sheetNames } = await requireTemplate(userId, address);
    const { dump } = await db
      .selectFrom('templateSheets')
      .select('dump')
      .where((sheet) => sheet.and({ templateId, position: sheetNames.indexOf(name) }))
      .executeTakeFirstOrThrow(() => new Refused<TemplateFailure>(404, 'sheet_missing'));
    return dump;
  }

  return {
    jobs: [removeFile.handle((address) => files.remove(templateKeyOf(address)))],
    routes: [
      route(listTemplates, async ({ user, params: { projectId } }) => {
        await requireOwner(db, projectId, user.id);
        return db
          .selectFrom('templates')
          .select(['id', 'name', 'confirmed', 'createdAt'])
          .where('projectId', '=', projectId)
          .orderBy('createdAt', 'desc')
          .execute();
      }),

      route(uploadTemplate, async ({ user, params: { projectId }, query: { name }, body: file }) => {
        await requireOwner(db, projectId, user.id);
        await uploads.spend(user.id);
        return addTemplate(services, { projectId, name, file });
      }),

      route(getTemplate, ({ user, params }) => requireTemplate(user.id, params)),

      route(getTemplateSheet, ({ user, params, query }) => requireSheet(user.id, params, query.name)),

      route(confirmMapping, async ({ user, params, body }) => {
        const sheet: SheetDump = JSON.parse(await requireSheet(user.id, params, body.sheet));
        const [problem] = mappingProblems(body, [sheet]);
        if (problem) throw new Refused<TemplateFailure>(422, problem);
        const mapping = withoutDoubts(body);
        await updating(params).set({ mapping, confirmed: true }).execute();
      }),

      route(renameTemplate, async ({ user, params, body }) => {
        await requireTemplate(user.id, params);
        await updating(params).set(body).execute();
      }),

      route(deleteTemplate, async ({ user, params }) => {
        await requireTemplate(user.id, params);
        await db.transaction().execute(async (tx) => {
          await tx.deleteFrom('templates').where('id', '=', params.templateId).execute();
          await removeFile.enqueue(tx, params);
        });
      }),
    ],
  };
}
