import { span, TEMPLATE_LIMITS, type CellDump, type DumpCell, type SheetDump } from '@set-defteri/domain/templates';
import { storable } from '@set-defteri/domain/text';
import { choicesIn } from './choices';
import { CellError, cellsOf, isFilled, type Cell } from './file/cell';
import { columnWidth, mergesOf, tableBody, type Sheet } from './file/sheet';
import { shown, type Look } from './file/styles';
import { openWorkbook, type Workbook } from './file/workbook';
import { targetsOf, type Place } from './formulas/targets';
import { orDamaged } from './refusal';

// A dump travels to a phone, so it keeps a long sheet's top, where the header is, and its end, where the totals are.
const LIMITS = {
  ...TEMPLATE_LIMITS,
  sheets: 40,
  dumpedCells: 30_000,
  topRows: 150,
  endRows: 50,
  textLength: 200,
  formulaLength: 500,
};

function textOf({ value }: Cell, look: Look): string {
  if (typeof value === 'number') return shown(value, look);
  return value instanceof CellError ? value.message : String(value ?? '');
}

const formatOf = ({ kind }: Look) => (kind === 'date' || kind === 'percent' || kind === 'decimal' ? kind : undefined);

function dumpCell(cell: Cell, place: Place): DumpCell {
  const { workbook, sheet, row, column } = place;
  const look = workbook.styles.look(cell.style);
  const dumped: DumpCell = { row, column, text: storable(textOf(cell, look).slice(0, LIMITS.textLength)) };
  if (typeof cell.value === 'number') dumped.number = cell.value;
  if (cell.formula !== undefined) {
    dumped.formula = storable(cell.formula.slice(0, LIMITS.formulaLength));
    dumped.reads = targetsOf(cell.formula, place).flatMap((target) => (target.sheet === sheet ? target.area : []));
  }
  if (formatOf(look)) dumped.format = formatOf(look);
  for (const mark of ['bold', 'bordered', 'shaded'] as const) if (look[mark]) dumped[mark] = true;
  return dumped;
}

function dumpSheet(workbook: Workbook, sheet: Sheet): Omit<SheetDump, 'choices'> {
  const isDrawn = (look: Look) => look.bordered || formatOf(look) !== undefined;
  const isWorthShowing = (cell: Cell) => isFilled(cell) || isDrawn(workbook.styles.look(cell.style));

  const last = { filledRow: 1, row: 1, column: 1 };
  for (const { row, column, cell } of cellsOf(sheet.rows)) {
    if (column > LIMITS.columns || !isWorthShowing(cell)) continue;
    if (isFilled(cell)) last.filledRow = Math.max(last.filledRow, row);
    last.row = Math.max(last.row, row);
    last.column = Math.max(last.column, column);
  }
  const rowCount = Math.min(last.row, last.filledRow + LIMITS.topRows);
  const skipped = { first: LIMITS.topRows + 1, last: last.filledRow - LIMITS.endRows };
  const isKept = (row: number, column: number) =>
    row <= rowCount && column <= LIMITS.columns && (row < skipped.first || row > skipped.last);

  const cells: DumpCell[] = [];
  for (const { row, column, cell } of cellsOf(sheet.rows)) {
    if (isKept(row, column) && isWorthShowing(cell)) cells.push(dumpCell(cell, { workbook, sheet, row, column }));
  }
  const merges = mergesOf(sheet)
    .filter(({ top, left }) => isKept(top, left))
    .map((merge) => ({
      ...merge,
      bottom: Math.min(merge.bottom, rowCount),
      right: Math.min(merge.right, LIMITS.columns),
    }));
  const columnCount = Math.max(last.column, ...merges.map(({ right }) => right));
  return {
    name: sheet.name,
    rowCount,
    widths: span(1, columnCount).map((column) => Math.round(columnWidth(sheet, column) * 10) / 10),
    cells,
    merges,
    tables: sheet.tables.map(tableBody),
    skippedRows: skipped.first <= skipped.last ? skipped : null,
  };
}

/** Throws a `WorkbookRefusal` that names what is wrong with the file. */
export const dumpWorkbook = (file: Uint8Array): CellDump =>
  orDamaged(() => {
    const workbook = openWorkbook(file);
    const choicesOn = choicesIn(workbook);
    const sheets: SheetDump[] = [];
    for (const sheet of workbook.sheets.filter(({ hidden }) => !hidden).slice(0, LIMITS.sheets)) {
      if (sheets.reduce((count, { cells }) => count + cells.length, 0) > LIMITS.dumpedCells) break;
      sheets.push({ ...dumpSheet(workbook, sheet), choices: choicesOn(sheet) });
    }
    return { sheets };
  });
