import { rowOf, type Cell, type Transcript } from './transcript';

/** How far a name may reach beyond the rest of its receipt, in lines. */
const MARGIN = 1.5;

const isProse = ({ text }: Cell) => /[a-z]{3}/.test(text) && !/\d|:/.test(text);

/** A receipt is often photographed on another page. This leaves out the prose that reaches past its sides. */
export function withoutBackground(transcript: Transcript): Transcript {
  const own = transcript.flatMap(({ cells }) => cells).filter((cell) => !isProse(cell) && cell.text.length > 4);
  const left = Math.min(...own.map(({ place }) => place.left)) - MARGIN;
  const right = Math.max(...own.map(({ place }) => place.right)) + MARGIN;
  // A name's words open with capitals, though İ and I are often read as i and l.
  const isForeign = (cell: Cell) =>
    isProse(cell) && /(^| )[a-hjkm-z][a-z]{3}/.test(cell.text) && (cell.place.left < left || cell.place.right > right);
  return transcript.map((row) =>
    row.cells.some(isForeign) ? rowOf(row.cells.filter((cell) => !isForeign(cell))) : row,
  );
}
