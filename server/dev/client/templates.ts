import { confirmMapping, uploadTemplate } from '@set-defteri/domain/reports';
import type { Person } from './person';

/** Uploads a form and confirms the mapping that is proposed for it. Answers with the template's id. */
export async function addTemplate(owner: Person, projectId: string, name: string, file: Uint8Array): Promise<string> {
  const { id, mapping } = await owner.call(uploadTemplate, { params: { projectId }, query: { name }, body: file });
  if (!mapping) throw new Error(`No mapping was proposed for ${name}`);
  await owner.call(confirmMapping, { params: { projectId, templateId: id }, body: mapping });
  return id;
}
