import { PAGE, type Fit, type Paper, type Style } from './paper';

const PADDING = 4;
const GUTTER = 6;
/** A table starts only where its title, its head and a line fit. */
const OPENING_HEIGHT = 100;

export interface Column extends Fit {
  title: string;
}

/** A text, or a text with a note under it. */
type Cell = string | [text: string, note: string];

export interface Row {
  cells: Cell[];
  style?: Style;
}

function layOut(paper: Paper, columns: Column[], { cells, style = 'body' }: Row) {
  let left = PAGE.left;
  const placed = columns.map(({ width, align, overflow }, index) => {
    const [text = '', note = ''] = [cells[index] ?? ''].flat();
    const place = { x: left + (align === 'right' ? GUTTER : 0), width: width - GUTTER, align, overflow };
    left += width;
    return {
      text,
      note,
      place,
      height: paper.heightOf(text, style, place) + paper.heightOf(note, 'note', place),
    };
  });
  const height = Math.max(...placed.map((cell) => cell.height)) + 2 * PADDING;

  function draw(ruledStrongly = false) {
    for (const { text, note, place } of placed) {
      const y = paper.write(text, style, { ...place, y: paper.y + PADDING });
      paper.write(note, 'note', { ...place, y });
    }
    paper.y += height;
    paper.rule({ x: PAGE.left, y: paper.y, width: PAGE.width }, ruledStrongly);
  }
  return { height, draw };
}

/** Pauses after each row. A row is never split, and every page repeats the head. */
export function* drawTable(paper: Paper, title: string, columns: Column[], rows: Iterable<Row>): Generator<void> {
  const head = layOut(paper, columns, { cells: columns.map((column) => column.title), style: 'note' });
  if (paper.hasRoomFor(OPENING_HEIGHT)) paper.y += 20;
  else paper.turnPage();
  paper.y = paper.write(title, 'heading', { x: PAGE.left, y: paper.y, width: PAGE.width }) + 2;
  head.draw(true);

  for (const row of rows) {
    const { height, draw } = layOut(paper, columns, row);
    if (!paper.hasRoomFor(height)) {
      paper.turnPage();
      head.draw(true);
    }
    draw();
    yield;
  }
}
