import { contains, LAST_ROW, overlap, type Area } from '@set-defteri/domain/templates';
import { cellsOf } from '../file/cell';
import { widthOf, type Sheet } from '../file/sheet';
import type { Workbook } from '../file/workbook';
import { targetsOf } from '../formulas/targets';
import { WorkbookRefusal } from '../refusal';
import { growDrawings, refreshCharts } from './drawings';
import type { Filling } from './filling';
import { growSheets } from './grow-sheets';
import { movedRow, type Growth } from './growth';
import { clearSamples, lineBlock, showAllRows, splitMerges, sumsInParts } from './line-block';
import { lineRows } from './line-rows';
import { LineValues } from './line-values';
import { keepOnePageWide, printOverPages } from './printing';
import { saveWorkbook } from './save';
import { fillSingleCells, verifyTotal } from './single-cells';
import { makeRoomForFigures, makeRoomForLines, type Figure } from './widths';

function makeRoom<Line>(workbook: Workbook, sheet: Sheet, block: Area, filling: Filling<Line>): Growth {
  const { lines, columns, headerRow, startRow } = filling;
  clearSamples(sheet, block, filling);
  showAllRows(sheet, block, lines.length);
  splitMerges(
    sheet,
    block,
    columns.map(({ column }) => column),
  );
  const growth = {
    sheet: sheet.name,
    block,
    added: Math.max(0, lines.length - (block.bottom - block.top + 1)),
    moneyColumns: columns.filter(({ kind }) => kind === 'money').map(({ column }) => column),
    sumsInParts: sumsInParts(sheet, block),
  };
  growSheets(growth, workbook, sheet);
  growDrawings(growth, workbook, sheet);
  if (growth.added > 0) printOverPages(workbook, sheet, headerRow, startRow);
  return growth;
}

/** Phone previews do not recalculate, so every formula is saved with its result. */
function storeResults<Line>(workbook: Workbook, values: LineValues<Line>): void {
  for (const sheet of workbook.sheets) {
    const figures: Figure[] = [];
    for (const { row, column, cell } of cellsOf(sheet.rows)) {
      if (cell.formula === undefined || (sheet === values.sheet && contains(values.area, { row, column }))) continue;
      const value = values.calculator.valueAt(sheet, row, column);
      if (value !== cell.value) figures.push({ row, column, value, style: cell.style });
    }
    makeRoomForFigures(sheet, workbook.styles, figures);
    sheet.changed ||= figures.length > 0;
  }
  values.calculator.store();
}

const PLAIN_SUM = /^\+?(?:SUM\(|SUBTOTAL\((?:10)?9,)[^(),]+\)$/i;

/** A plain sum of the amounts must be the ledger's total, even where the mapping does not name its cell. */
function verifyPlainSums<Line>(workbook: Workbook, { sheet, area }: LineValues<Line>, { ledger }: Filling<Line>): void {
  const [amounts, another] = ledger.columns;
  for (const { row, column, cell } of another ? [] : cellsOf(sheet.rows)) {
    if (!cell.formula || !PLAIN_SUM.test(cell.formula) || (column !== amounts && row >= area.top)) continue;
    if (contains(area, { row, column })) continue;
    const [target] = targetsOf(cell.formula, { workbook, sheet, row, column });
    const sumsAmounts = target?.sheet === sheet && target.area.left === amounts && target.area.right === amounts;
    if (sumsAmounts && overlap(target.area, area)) verifyTotal(cell.value, ledger.total / 100);
  }
}

/** Writes lines onto a form, and answers with the file. Throws a `WorkbookRefusal` rather than give a wrong total. */
export function fillWorkbook<Line>(workbook: Workbook, filling: Filling<Line>): Uint8Array {
  const { lines, ledger, startRow } = filling;
  const sheet = workbook.sheets.find(({ name }) => name === filling.sheet);
  if (!sheet) throw new WorkbookRefusal('mapping_unusable');
  if (lines.length > LAST_ROW - startRow) throw new WorkbookRefusal('too_many_lines');

  const block = lineBlock(sheet, filling);
  const widthBefore = widthOf(sheet, { ...block, left: 1 });
  const growth = makeRoom(workbook, sheet, block, filling);
  const values = new LineValues(workbook, sheet, block, filling);
  const cells = filling.cells.map((cell) =>
    cell.sheet === sheet.name ? { ...cell, row: movedRow(growth, cell.row) } : cell,
  );
  fillSingleCells(workbook, values.calculator, cells);
  storeResults(workbook, values);
  verifyPlainSums(workbook, values, filling);
  refreshCharts(workbook, sheet, values.calculator);
  makeRoomForLines(values, workbook.styles);
  if (widthOf(sheet, { ...block, left: 1 }) > widthBefore) keepOnePageWide(sheet, widthBefore);

  let writtenKurus = 0;
  const file = saveWorkbook(workbook, {
    sheet,
    block,
    area: values.area,
    rows: (write) =>
      lineRows(values, block, workbook.styles, write, (column, { value }) => {
        if (typeof value === 'number' && ledger.columns.includes(column)) writtenKurus += Math.round(value * 100);
      }),
  });
  if (writtenKurus !== ledger.total) throw new WorkbookRefusal('total_mismatch');
  return file;
}
