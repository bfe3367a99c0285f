import { readFileSync, statSync } from 'node:fs';
import { TEMPLATE_LIMITS } from '@set-defteri/domain/templates';
import { mapTemplate } from '../../src/adapters/template-mapper';
import { dumpWorkbook, WorkbookRefusal } from '../../src/core/workbook';

export function readForm(path: string) {
  if (statSync(path).size > TEMPLATE_LIMITS.bytes) throw new WorkbookRefusal('template_too_large');
  const file = readFileSync(path);
  const dump = dumpWorkbook(file);
  const mapping = mapTemplate(dump);
  if (!mapping) throw new WorkbookRefusal('no_line_table');
  return { file, dump, mapping };
}
