import { contains, mergeAt, overlap, span, TEMPLATE_LIMITS, type Area } from '@set-defteri/domain/templates';
import { cellsOf, isFilled, type Cell } from '../file/cell';
import { areaOf, cellAt, mergeElements, mergesOf, tableBody, type Sheet } from '../file/sheet';
import { append, child, children, descendants, remove } from '../file/xml';
import { areaText, referencesIn, type Reference } from '../formulas/references';
import type { Filling } from './filling';

/** `=120+35` and `=TODAY()-30` are things that someone typed, and no part of the form's own workings. */
export const isComputed = (cell: Cell | undefined): cell is Cell & { formula: string } =>
  /\p{L}/u.test(cell?.formula?.replace(/"[^"]*"|\b(?:TODAY|NOW|DATE|SUM)\(/gi, '') ?? '');

/** The table reaches past its mapped columns as far as there are titles, or formulas that run down the lines. */
function tableColumns<Line>(sheet: Sheet, { headerRow, startRow, lastRow, columns, cells }: Filling<Line>) {
  const merges = mergesOf(sheet);
  const mapped = columns.map(({ column }) => column);
  const titleRows = span(Math.max(headerRow, startRow - 5), startRow - 1);
  const isPart = (column: number) =>
    !cells.some(
      (cell) =>
        cell.sheet === sheet.name &&
        cell.column === column &&
        cell.row >= startRow &&
        cell.row <= (lastRow ?? Infinity),
    ) &&
    (titleRows.some((row) => {
      const { top, left } = mergeAt(merges, { row, column });
      return isFilled(cellAt(sheet, { row: top, column: left }));
    }) ||
      [startRow, lastRow ?? startRow + 1].every((row) => isComputed(cellAt(sheet, { row, column }))));
  let [left, right] = [Math.min(...mapped), Math.max(...mapped)];
  while (left > 1 && isPart(left - 1)) left--;
  while (right < TEMPLATE_LIMITS.columns && isPart(right + 1)) right++;
  return { left, right: mergeAt(merges, { row: startRow, column: right }).right };
}

/** An open list has room as far as it has old lines, and then blank rows that look the same. */
function endOfList(sheet: Sheet, { top, left, right }: Omit<Area, 'bottom'>): number {
  const table = sheet.tables.map(tableBody).find((body) => overlap(body, { top, bottom: top, left, right }));
  let bottom = table?.bottom ?? top;
  for (const { row, column, cell } of table ? [] : cellsOf(sheet.rows)) {
    if (row > bottom && column >= left && column <= right && isFilled(cell)) bottom = row;
  }
  const looks = (row: number) =>
    span(left, right)
      .map((column) => cellAt(sheet, { row, column })?.style)
      .join();
  while (!table && sheet.rows.has(bottom + 1) && looks(bottom + 1) === looks(bottom)) bottom++;
  return bottom;
}

/** The cells that the blank form has for lines. */
export function lineBlock<Line>(sheet: Sheet, filling: Filling<Line>): Area {
  const start = { top: filling.startRow, ...tableColumns(sheet, filling) };
  return { ...start, bottom: filling.lastRow ?? endOfList(sheet, start) };
}

export function sumsInParts(sheet: Sheet, block: Area): boolean {
  const isLaterPart = ({ area }: Reference) => overlap(area, block) && block.top < area.top && area.top < area.bottom;
  for (const { row, column, cell } of cellsOf(sheet.rows)) {
    if (cell.formula && !contains(block, { row, column }) && referencesIn(cell.formula).some(isLaterPart)) return true;
  }
  return false;
}

/** Empties the rows that hold examples or an earlier report. What a blank row has, such as its number or `TL`, stays. */
export function clearSamples<Line>(sheet: Sheet, block: Area, { columns }: Filling<Line>): void {
  const typedAt = (row: number, column: number) => {
    const cell = cellAt(sheet, { row, column });
    return cell?.value !== 0 && isFilled(cell) && !isComputed(cell) ? cell : undefined;
  };
  const kindOf = new Map(columns.map(({ column, kind }) => [column, kind]));
  const all = span(block.left, block.right);
  const holdsEntry = (row: number) =>
    all.some((column) => {
      const [cell, kind] = [typedAt(row, column), kindOf.get(column)];
      return (
        cell &&
        (kind === 'money' || kind === 'day') &&
        (typeof cell.value !== 'string' || /^[^.…_]*\d/.test(cell.value))
      );
    });
  const blankRow = holdsEntry(block.bottom) || block.top === block.bottom ? undefined : block.bottom;

  for (const [row, { cells }] of sheet.rows) {
    if (row < block.top || row > block.bottom || row === blankRow) continue;
    const isSample = holdsEntry(row);
    for (const column of all) {
      const [typed, preprinted] = [typedAt(row, column), blankRow ? typedAt(blankRow, column) : undefined];
      const stays = preprinted && (kindOf.get(column) === 'integer' || !isSample);
      if (typed && !stays) cells.set(column, { value: null, ...preprinted, style: typed.style });
    }
  }
  // Excel marks a table that was saved empty, and would go on taking its last row for a blank.
  for (const table of sheet.tables) if (overlap(areaOf(table), block)) table.removeAttribute('insertRow');
  descendants(sheet.frame, 'hyperlink')
    .filter((link) => overlap(areaOf(link), block))
    .forEach(remove);
  children(sheet.frame, 'hyperlinks')
    .filter((links) => !child(links, 'hyperlink'))
    .forEach(remove);
}

/** A filter left on would hide lines, and `SUBTOTAL` would leave them out. */
export function showAllRows(sheet: Sheet, block: Area, lineCount: number): void {
  const criteria = [sheet.frame, ...sheet.tables]
    .flatMap((root) => children(root, 'autoFilter'))
    .filter((filter) => overlap(areaOf(filter), block))
    .flatMap((filter) => children(filter, 'filterColumn').filter((column) => descendants(column, '*').length > 0));
  criteria.forEach(remove);
  if (criteria.length > 0) child(sheet.frame, 'sheetPr')?.removeAttribute('filterMode');
  const last = criteria.length > 0 ? block.bottom : Math.min(block.bottom, block.top + lineCount - 1);
  for (const [row, { attributes }] of sheet.rows) if (row >= block.top && row <= last) delete attributes.hidden;
}

/** Each row is one line, so merges that join rows are cut into one for each, and those that would hide a value go. */
export function splitMerges(sheet: Sheet, block: Area, mapped: number[]): void {
  const list = child(sheet.frame, 'mergeCells');
  for (const element of mergeElements(sheet)) {
    const merge = areaOf(element);
    const covered = mapped.filter((column) => contains(merge, { row: merge.top, column }));
    const hidesValue = covered.some((column) => column > merge.left);
    if (!list || !overlap(merge, block) || covered.length === 0 || (merge.top === merge.bottom && !hidesValue))
      continue;
    remove(element);
    if (hidesValue || merge.left === merge.right) continue;
    for (const row of span(merge.top, Math.min(merge.bottom, block.bottom))) {
      append(list, 'mergeCell', { ref: areaText({ ...merge, top: row, bottom: row }) });
    }
  }
  if (list && !child(list, 'mergeCell')) remove(list);
}
