import { span, type Area, type DumpCell } from '@set-defteri/domain/templates';
import { says } from './meanings';
import { holdsFigure, holdsWords, looksLike, type SheetView } from './sheet-view';

export interface Title {
  column: number;
  /** The column's own words, the lowest in the header. */
  text: string;
  /** The words above those, such as a title over several columns. */
  above: string;
}

export interface Header extends Area {
  titles: Title[];
}

const MAX_HEADERS = 25;
const MAX_HEADER_ROWS = 6;
const LONG_TITLE_WORDS = 8;
/** A wider gap between titles parts two tables that stand side by side. */
const MAX_GAP = 2;

/** `%20` under `KDV` may be stored as a number. */
const isTitle = (cell: DumpCell | undefined): boolean =>
  holdsWords(cell) || (cell?.format === 'percent' && cell.text !== '');

/** A long title goes on into instructions, which would mislead. */
const wordsOf = ({ text }: DumpCell): string =>
  text.split(/\s+/).length > LONG_TITLE_WORDS ? (text.trim().split(/\n|\s{3}|[.:] /)[0] ?? '') : text;

function titlesIn(view: SheetView, band: Area): Title[] {
  return span(band.left, band.right).flatMap((column) => {
    const boxes = span(band.top, band.bottom).map((row) => view.box({ row, column }));
    const cells = [...new Set(boxes.flatMap(({ top, left }) => view.at(top, left) ?? []))].filter(isTitle);
    const own = cells.pop();
    return own?.column === column ? { column, text: wordsOf(own), above: cells.map(wordsOf).join(' ') } : [];
  });
}

/** Whether the row just above or below a header is more of it, and not a title block or the first line. */
function continuesHeader(view: SheetView, band: Area, row: number, model: DumpCell): boolean {
  const cells = view.row(row, band);
  const titles = cells.filter(isTitle);
  const isEntry = (cell: DumpCell) => !isTitle(cell) && (holdsFigure(cell) || cell.formula !== undefined);
  if (titles.length === 0 || cells.some(isEntry) || titles.some(({ text }) => /:[\s._…]*$/.test(text))) return false;

  const [upper, lower] = row < band.top ? [row, band.top] : [band.bottom, row];
  const hasGroup = view
    .row(lower, band)
    .filter(isTitle)
    .some(({ column }) => {
      const group = view.box({ row: upper, column });
      const isOverAll = group.left <= band.left && group.right >= band.right;
      return column > group.left && !isOverAll && isTitle(view.at(group.top, group.left));
    });
  const senses = titles.map(({ text }) => view.sense(text));
  const known = senses.filter((sense) => sense.meanings.size > 0 && sense.unknownWords === 0);
  const isAlike = titles.every((cell) => looksLike(cell, model) && cell.bordered === model.bordered);
  if (row > band.bottom) return hasGroup || (isAlike && known.length >= 2 && known.length * 2 > titles.length);
  if (senses.some((sense) => says(sense, 'heading'))) return false;
  const fillsGap = titles.some(({ column }) => !titlesIn(view, band).some((title) => title.column === column));
  return hasGroup
    ? isAlike || titles.every((cell) => cell.bordered && cell.bold)
    : isAlike && fillsGap && known.length >= 2;
}

/** Grows from one row of titles to the whole header: along merges, and over rows that continue it. */
function bandAround(view: SheetView, model: DumpCell): Area {
  const band = { top: model.row, bottom: model.row, left: 1, right: view.dump.widths.length };
  const tall = view.dump.merges.filter(
    ({ top, bottom, left }) => bottom > top && bottom - top < MAX_HEADER_ROWS && isTitle(view.at(top, left)),
  );
  const joins = (upper: number, lower: number) => tall.some(({ top, bottom }) => top <= upper && lower <= bottom);
  while (band.bottom - band.top + 1 < MAX_HEADER_ROWS) {
    const columns = titlesIn(view, band).map(({ column }) => column);
    const titled = {
      ...band,
      left: Math.min(...columns),
      right: view.box({ row: band.top, column: Math.max(...columns) }).right,
    };
    if (joins(band.bottom, band.bottom + 1) || continuesHeader(view, titled, band.bottom + 1, model)) band.bottom++;
    else if (joins(band.top - 1, model.row) || continuesHeader(view, titled, band.top - 1, model)) band.top--;
    else break;
  }
  return band;
}

function sideBySide(view: SheetView, band: Area): Header[] {
  const headers: Header[] = [];
  for (const title of titlesIn(view, band)) {
    const { right } = view.box({ row: band.bottom, column: title.column });
    const last = headers.at(-1);
    const gap = span((last?.right ?? 0) + 1, title.column - 1);
    const isSpacer = (column: number) =>
      (view.dump.widths[column - 1] ?? 0) < 4 || view.at(band.bottom, column) !== undefined;
    if (last && (gap.every(isSpacer) || (gap.length <= MAX_GAP && !hasMoney(view, last)))) {
      Object.assign(last, { right, titles: [...last.titles, title] });
    } else headers.push({ ...band, left: title.column, right, titles: [title] });
  }
  return headers;
}

const hasMoney = (view: SheetView, { titles }: Header) =>
  titles.some(({ text }) => says(view.sense(text), 'amount', 'total'));

/** Everything on a sheet that could be the header of a table. */
export function possibleHeaders(view: SheetView): Header[] {
  const bands = new Map<string, Area>();
  for (const row of view.rowsFrom(1)) {
    if (bands.size === MAX_HEADERS) break;
    const known = view.row(row).filter((cell) => holdsWords(cell) && view.sense(cell.text).meanings.size > 0);
    const band = known[0] && known.length >= 2 && bandAround(view, known[0]);
    if (band) bands.set(`${band.top} ${band.bottom}`, band);
  }
  return [...bands.values()].flatMap((band) => sideBySide(view, band)).filter(({ titles }) => titles.length >= 2);
}
