import { contains, LINE_FIELDS, type Area, type DumpCell, type Mapping } from '@set-defteri/domain/templates';
import type { MappedColumn } from './columns';
import type { Header } from './headers';
import { says } from './meanings';
import { holdsFigure, holdsWords, type SheetView } from './sheet-view';

const MAX_ROWS_BEFORE_LINES = 3;

/** The ranges down the table that the form's own totals add up. */
const summedRanges = (view: SheetView, header: Header): Area[] =>
  view.dump.cells
    .filter(({ formula }) => formula && /SUM|SUBTOTAL/i.test(formula))
    .flatMap(({ reads = [], row, column }) =>
      reads.filter((area) => row > area.bottom || row < area.top || column > header.right),
    )
    .filter(
      ({ top, bottom, left, right }) =>
        left >= header.left &&
        right <= header.right &&
        bottom > Math.max(top, header.bottom) &&
        top <= header.bottom + MAX_ROWS_BEFORE_LINES + 1,
    );

/** Passes over what may stand between the header and the lines: hints, column numbers, a balance brought forward, a gap. */
export function findStartRow(view: SheetView, header: Header): number {
  const isBordered = (row: number) =>
    view.row(row, header).filter((cell) => cell.bordered).length * 2 >= header.titles.length;
  function isBeforeLines(row: number): boolean {
    const filled = view.row(row, header).filter(({ text, formula }) => text.trim() && !formula);
    if (filled.length === 0)
      return !isBordered(row) && isBordered(row + 1) && isBordered(row + 2) && view.row(row, header).length === 0;
    const isHint = ({ text }: DumpCell, index: number) =>
      /^\s*[([].*[)\]]\s*$|gg.aa|dd.mm|mm.dd/is.test(text) || (filled.length > 2 && text === String(index + 1));
    const isBanner = (cell: DumpCell) => view.box(cell).left <= header.left && view.box(cell).right >= header.right;
    const isUnit = ({ text }: DumpCell) =>
      /^(?:TL|[₺$€£%])$/.test(text) && view.at(row + 1, filled[0]?.column ?? 0)?.text !== filled[0]?.text;
    return (
      filled.every((cell, index) => isHint(cell, index) || isBanner(cell) || isUnit(cell)) ||
      filled.some(({ text }) => says(view.sense(text), 'opening'))
    );
  }
  let row = header.bottom + 1;
  while (row <= header.bottom + MAX_ROWS_BEFORE_LINES && isBeforeLines(row)) row++;
  const firstSummed = Math.min(...summedRanges(view, header).map(({ top }) => top));
  return Number.isFinite(firstSummed) ? Math.max(row, firstSummed) : row;
}

function rowReader(view: SheetView, header: Header, startRow: number, columns: MappedColumn[]) {
  const ofKind = (...kinds: string[]) =>
    columns.filter(({ field }) => kinds.includes(LINE_FIELDS[field].kind)).map(({ column }) => column);
  const [dates, moneys, counters] = [ofKind('day'), ofKind('money'), ofKind('integer')];
  const isDated = (row: number) => dates.some((column) => holdsFigure(view.at(row, column)));
  const isEntry = (row: number) =>
    isDated(row) || moneys.some((column) => !view.at(row, column)?.reads?.length && holdsFigure(view.at(row, column)));

  const addsLinesUp = ({ reads = [], row, column }: DumpCell) =>
    !counters.includes(column) &&
    !reads.some(({ top, bottom }) => top <= row && row <= bottom) &&
    reads.some(({ top, bottom }) => bottom >= startRow && bottom < row && (top < bottom || moneys.includes(column)));

  function isFooter(row: number): boolean {
    const cells = view.row(row, header);
    if (cells.some(addsLinesUp)) return true;
    if (isDated(row)) return false;
    const coversSeveral = columns.some(({ column }) =>
      columns.some(
        (other) => other.column < column && contains(view.box({ row, column }), { row, column: other.column }),
      ),
    );
    const words = cells.filter(
      (cell) => holdsWords(cell) && cell.text !== view.at(row === startRow ? row + 1 : row - 1, cell.column)?.text,
    );
    const isLabel = ({ text }: DumpCell) => {
      const sense = view.sense(text);
      return (
        says(sense, 'total', 'subtotal', 'signature', 'approval', 'author', 'receiver', 'advance', 'balance') &&
        (!isEntry(row) || sense.unknownWords === 0)
      );
    };
    const isOutOfPlace = ({ column }: DumpCell) =>
      [...dates, ...moneys, ...counters].includes(column) || (row > startRow && !holdsWords(view.at(row - 1, column)));
    return coversSeveral || words.some(isLabel) || (!isEntry(row) && words.some(isOutOfPlace));
  }

  const marksOf = (row: number) => columns.map(({ column }) => view.at(row, column));
  return {
    isEntry,
    isFooter,
    isBordered: (row: number) => marksOf(row).filter((cell) => cell?.bordered).length * 2 > columns.length,
    isPrepared: (row: number) => marksOf(row).some((cell) => cell !== undefined),
    looks: (row: number) =>
      marksOf(row)
        .map((cell) => [cell?.format, cell?.bordered, cell?.formula !== undefined].join())
        .join(),
  };
}

/** Undefined where the header has no room for lines under it. */
export function findLastRow(
  view: SheetView,
  header: Header,
  startRow: number,
  columns: MappedColumn[],
): Pick<Mapping, 'lastRow' | 'rowsUnsure'> | undefined {
  const table = view.dump.tables.find((body) =>
    columns.some(({ column }) => contains(body, { row: startRow, column })),
  );
  const { isEntry, isFooter, isBordered, isPrepared, looks } = rowReader(view, header, startRow, columns);
  const below = view.rowsFrom(startRow);
  const footer = below.find(isFooter);
  if (table && (footer ?? Infinity) >= table.bottom)
    return { lastRow: footer === table.bottom && footer > startRow ? footer - 1 : table.bottom, rowsUnsure: false };
  if (footer === startRow) return undefined;

  const rows = below.filter((row) => row < (footer ?? Infinity));
  const limit = footer ? footer - 1 : (rows.at(-1) ?? startRow);
  const isDrawn = isBordered(startRow) ? isBordered : isPrepared;
  const lastDrawn = (rows.find((row) => !isDrawn(row)) ?? limit + 1) - 1;
  const lastEntry = rows.findLast(isEntry) ?? startRow;
  const lastSummed = Math.max(0, ...summedRanges(view, header).map(({ bottom }) => (bottom <= limit ? bottom : 0)));
  const hasBlankRows = lastDrawn > lastEntry;

  if (!footer && (!hasBlankRows || (!lastSummed && (!isBordered(startRow) || view.dump.skippedRows))))
    return { lastRow: null, rowsUnsure: false };
  // A total that stops short of rows which look just like the others is its author's slip.
  const sumRules =
    lastSummed > 0 &&
    (lastSummed < lastDrawn ? looks(lastSummed) !== looks(lastSummed + 1) : !(isBordered(startRow) && hasBlankRows));
  const lastRow = sumRules ? lastSummed : hasBlankRows ? lastDrawn : limit;
  return { lastRow: Math.max(lastRow, lastEntry), rowsUnsure: !lastSummed && !isBordered(startRow) };
}
