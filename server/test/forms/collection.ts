import { readdirSync, readFileSync } from 'node:fs';
import { drawForm } from './draw-form';

const FOLDER = new URL('fixtures/', import.meta.url);

/** Varied forms of our own making, model-labelled. A name ends in `(open)` for an open list, or in `(no table)`. */
export const FORMS = readdirSync(FOLDER).flatMap((set) =>
  readFileSync(new URL(set, FOLDER), 'utf8')
    .split(/^# /m)
    .slice(1)
    .map((entry) => {
      const name = entry.slice(0, entry.indexOf('\n'));
      const { file, right } = drawForm(entry.slice(name.length));
      if (name.endsWith('(open)')) right.lastRow = null;
      return { set, name, file, right: name.endsWith('(no table)') ? null : right };
    }),
);

/** A mapping in the terms of a drawing, which names a taxi column only where the form has one. */
export function asDrawn(mapping) {
  if (!mapping) return null;
  const { sheet, startRow, lastRow } = mapping;
  const uses = Object.entries(mapping.columns);
  const fields = (entries) => Object.fromEntries(entries.map(([place, { field }]) => [place, field]));
  const categories = Object.fromEntries(
    uses.flatMap(([letter, use]) => use.categories.map((category) => [category, letter])),
  );
  if (categories.taxi === categories.transport) delete categories.taxi;
  const columns = fields(uses.filter(([, use]) => use.categories.length === 0));
  return { sheet, startRow, lastRow, columns, categories, cells: fields(Object.entries(mapping.cells)) };
}

/** What a form's total cells hold once it has this many lines. */
export function totalsOn(book, { sheet, startRow, lastRow, cells }, lineCount) {
  const added = Math.max(0, lineCount - (lastRow - startRow + 1));
  const moved = (address) => address.replace(/\d+/, (row) => (lastRow && row > lastRow ? Number(row) + added : row));
  const addresses = Object.keys(cells).filter((address) => cells[address] === 'total');
  return addresses.map((address) => Number(book.sheet(sheet).value(moved(address))));
}
