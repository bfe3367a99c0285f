import { randomUUID } from 'node:crypto';
import { MAX_TEMPLATES, type MappedTemplate, type TemplateFailure } from '@set-defteri/domain/reports';
import type { Services } from '../../core/feature';
import { jsonOf, Refused } from '../../core/http';
import { createProcessPool } from '../../core/process-pool';
import { templateKeyOf } from './stored';
import type openTemplate from './template-worker';

const opener = createProcessPool<Uint8Array, ReturnType<typeof openTemplate>>({
  entry: 'template-worker',
  beside: import.meta.url,
  size: 2,
});

interface Upload {
  projectId: string;
  name: string;
  file: Uint8Array;
}

/** Keeps a form with the mapping that the reader proposes for it, or refuses it by what is wrong with it. */
export async function addTemplate(
  { db, files, reader, now }: Services,
  { projectId, name, file }: Upload,
): Promise<MappedTemplate> {
  const kept = await db.selectFrom('templates').select('id').where('projectId', '=', projectId).execute();
  if (kept.length >= MAX_TEMPLATES) throw new Refused<TemplateFailure>(409, 'too_many_templates');

  const dump = await opener.run(file);
  if (typeof dump === 'string') throw new Refused<typeof dump>(422, dump);
  if (dump.sheets.length === 0) throw new Refused<TemplateFailure>(422, 'template_damaged');

  const templateId = randomUUID();
  const template = {
    id: templateId,
    projectId,
    name,
    sheetNames: dump.sheets.map((sheet) => sheet.name),
    mapping: await reader.mapTemplate(dump),
    confirmed: false,
    createdAt: now(),
  };
  await files.put(templateKeyOf({ projectId, templateId }), file);
  await db.transaction().execute(async (tx) => {
    await tx.insertInto('templates').values(template).execute();
    for (const [position, sheet] of dump.sheets.entries()) {
      const row = { templateId, position, dump: jsonOf(sheet) };
      await tx.insertInto('templateSheets').values(row).execute();
    }
  });
  return template;
}
