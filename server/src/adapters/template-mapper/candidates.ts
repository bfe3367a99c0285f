import { span, type DumpCell, type LineField } from '@set-defteri/domain/templates';
import { guessFrom, type Guess } from './column-titles';
import type { Header } from './headers';
import type { Sense } from './meanings';
import type { SheetView } from './sheet-view';

/** A guess, with what the cells under its title show. */
export interface Candidate extends Guess {
  first: DumpCell | undefined;
  samples: DumpCell[];
  /** What its drop-down list or its title offers, or else what its samples say. */
  entries: Sense[];
  holdsMoney: boolean;
  width: number;
  /** Its formula builds on the row above, as a running total does. */
  runs: boolean;
}

const SAMPLED_ROWS = 3;
/** As in `Belge (Fiş / Fatura)`. */
const LISTED = /\((.+[/,].+)\)/;
const BY_LAYOUT = 0.5;

export function candidatesUnder(view: SheetView, header: Header, startRow: number): Candidate[] {
  const sums = view.dump.cells
    .filter(({ formula }) => formula && /SUM\(|SUBTOTAL\(/i.test(formula))
    .flatMap(({ reads = [] }) => reads);
  return header.titles.map((title) => {
    const { column } = title;
    const cells = span(startRow, startRow + SAMPLED_ROWS - 1).map((row) => view.at(row, column));
    const [first, second] = cells;
    const box = view.box({ row: startRow, column });
    const isSummed = sums.some(
      ({ top, bottom, left, right }) => left === column && right <= box.right && top <= startRow && bottom > startRow,
    );
    const samples = first?.text ? cells.flatMap((cell) => (cell?.text && !cell.formula ? cell : [])) : [];
    const offered = view.choicesAt({ row: startRow, column }) ?? LISTED.exec(title.text)?.[1]?.split(/[/,]/);
    return {
      ...guessFrom(view, title),
      first,
      samples,
      entries: (offered ?? samples.map(({ text }) => text)).map((text) => view.sense(text)),
      width: view.dump.widths.slice(column - 1, box.right).reduce((sum, width) => sum + width, 0),
      holdsMoney: box.left === column && (isSummed || first?.format === 'decimal'),
      runs:
        first?.formula !== undefined &&
        (second?.reads?.some(({ top }) => top === startRow) ?? false) &&
        (second?.reads?.some(({ bottom }) => bottom === startRow + 1) ?? false),
    };
  });
}

export const become = (candidate: Candidate | undefined, field: LineField | null, score = BY_LAYOUT) =>
  candidate && Object.assign(candidate, { field, score });

/** The likeliest first. */
export const holding = (candidates: Candidate[], ...fields: LineField[]) =>
  candidates.filter(({ field }) => field && fields.includes(field)).sort((a, b) => b.score - a.score);
