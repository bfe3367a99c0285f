import type { Day } from '@set-defteri/domain/calendar';
import { sumOf } from '@set-defteri/domain/money';
import {
  CELL_FIELDS,
  grossOf,
  lineColumns,
  mappingProblems,
  netOf,
  positionOf,
  type CellField,
  type CellValues,
  type Mapping,
  type ReportLine,
} from '@set-defteri/domain/templates';
import {
  fillWorkbook,
  mergesOf,
  openWorkbook,
  WorkbookRefusal,
  type Filling,
  type SingleCell,
} from '../../../core/workbook';

export interface CompanyForm {
  file: Uint8Array;
  mapping: Mapping;
}

/** A form that works its VAT out at one fixed rate cannot be right for every receipt, so those totals are corrected. */
const OWN_FORMULAS: Partial<Record<CellField, SingleCell['ownFormula']>> = {
  total: 'verify',
  netTotal: 'correct',
  vatTotal: 'correct',
};

/** The columns that between them hold each line's money exactly once. */
function ledgerOf(columns: ReturnType<typeof lineColumns>, lines: ReportLine[]): Filling<ReportLine>['ledger'] {
  for (const field of ['amount', 'netAmount', 'categoryAmount', 'categoryNet'] as const) {
    const holding = columns.filter((use) => use.field === field).map(({ column }) => column);
    if (holding.length === 0) continue;
    const total = sumOf(lines, field === 'amount' || field === 'categoryAmount' ? grossOf : netOf);
    return { columns: field.startsWith('category') ? holding : holding.slice(-1), total };
  }
  throw new WorkbookRefusal('mapping_unusable');
}

export function fillCompanyForm(
  { file, mapping }: CompanyForm,
  lines: ReportLine[],
  values: CellValues,
  today: Day,
): Uint8Array {
  const workbook = openWorkbook(file);
  const sheets = workbook.sheets.map((sheet) => ({ name: sheet.name, merges: mergesOf(sheet) }));
  if (mappingProblems(mapping, sheets).length > 0) throw new WorkbookRefusal('mapping_unusable');

  const columns = lineColumns(mapping);
  const cells = Object.entries(mapping.cells).map(([address, { field }]) => ({
    ...positionOf(address),
    sheet: mapping.sheet,
    kind: CELL_FIELDS[field].kind,
    value: values[field],
    ownFormula: OWN_FORMULAS[field] ?? 'keep',
  }));
  return fillWorkbook(workbook, { ...mapping, lines, columns, cells, ledger: ledgerOf(columns, lines), today });
}
