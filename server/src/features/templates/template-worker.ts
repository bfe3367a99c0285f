import type { CellDump } from '@set-defteri/domain/templates';
import { dumpWorkbook, WorkbookRefusal } from '../../core/workbook';

export default function openTemplate(file: Uint8Array): CellDump | WorkbookRefusal['code'] {
  try {
    return dumpWorkbook(file);
  } catch (error) {
    if (error instanceof WorkbookRefusal) return error.code;
    throw error;
  }
}
