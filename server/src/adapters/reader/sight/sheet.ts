import type { Engines } from '../engines';
import { clarity, rowOf, type Cell, type Print, type Row } from '../parsing/transcript';
import { closeUp, isLine, survey, withoutGhosts, type Effort, type Layout } from './find-text';
import { facing, type Frame } from './frame';
import { lineThrough, type Lens } from './lenses';
import type { Photo } from './photo';
import { rowsOf, type Run } from './rows';
import { upright } from './upright';

/** How high a line is for the detector, in pixels, at first and when looking closer. */
const LINE_PIXELS = { first: 22, closer: 28 };

const FEWEST_LINES: Record<Effort, number> = { glance: 5, stare: 1 };
/** Narrow type loses letters when it is squeezed below this. */
const FEWEST_PIXELS_A_LETTER = 13;
const CLEAR_WORDS = 0.8;
const TALL_LINE = 1.25;
const WIDENING = 1.5;

const lettersMadeOut = ({ text, odds }: Print) =>
  odds.reduce((sum, each, at) => sum + (text[at] === ' ' ? 0 : each), 0);

export type Recogniser = 'recognise' | 'recogniseTurkish';

/** The text on a photo, found and set upright. Reading is the costly part, so rows are read only when asked for. */
export class Sheet {
  readonly #frames = new Map<Cell, Frame>();

  private constructor(
    private readonly engines: Engines,
    private readonly photo: Photo,
    private readonly layout: Layout,
  ) {}

  /** Null for a photo with no text. A glance also gives null where it finds so little that it may have missed some. */
  static async on(photo: Photo, engines: Engines, effort: Effort): Promise<Sheet | null> {
    const lookAt = async (layout: Layout) =>
      withoutGhosts(photo, await closeUp(engines, photo, layout, LINE_PIXELS.first), 0.4);
    const rough = await survey(engines, photo, effort);
    const layout = await lookAt(rough);
    if (layout.frames.filter(isLine).length < FEWEST_LINES[effort]) return null;
    const across = () => lookAt({ ...rough, direction: layout.direction + Math.PI / 2 });
    return new Sheet(engines, photo, await upright(engines, photo, layout, across, effort));
  }

  async *rows(lens: Lens, layout = this.layout): AsyncGenerator<Row> {
    for (const runs of rowsOf(layout)) {
      const cells = await this.#read(runs, lens);
      if (cells.length > 0) yield rowOf(cells);
    }
  }

  /** Finds the lines afresh and larger, with fainter ones among them and any that a glance missed. */
  async *closerRows(lens: Lens): AsyncGenerator<Row> {
    const { engines, photo } = this;
    const { direction, frames } = this.layout;
    const others = (await survey(engines, photo, 'stare')).frames.map((frame) => facing(frame, direction));
    const layout = await closeUp(
      engines,
      photo,
      { direction, frames: [...frames, ...others.filter(isLine)] },
      LINE_PIXELS.closer,
    );
    yield* this.rows(lens, withoutGhosts(photo, layout, 0.2));
  }

  /** Words that were clear are kept as they are. */
  async reread(row: Row, lens: Lens): Promise<Row> {
    const cells: Cell[] = [];
    for (const cell of row.cells) {
      const isKept = !/\d/.test(cell.text) && clarity(cell) > CLEAR_WORDS;
      cells.push(...(isKept ? [cell] : await this.#read([{ frame: this.#frameOf(cell), place: cell.place }], lens)));
    }
    return rowOf(cells);
  }

  async spell(cell: Cell, recogniser: Recogniser, lens: Lens): Promise<Print> {
    return this.engines[recogniser](await lineThrough(lens, this.photo, this.#frameOf(cell)));
  }

  qrCodes(): Promise<string[]> {
    return this.engines.scanQrCodes(this.photo.pixels);
  }

  #frameOf(cell: Cell): Frame {
    const frame = this.#frames.get(cell);
    if (!frame) throw new Error('The cell is from another sheet');
    return frame;
  }

  async #recognise({ frame, place }: Run, lens: Lens): Promise<Print> {
    const line = await lineThrough(lens, this.photo, frame);
    const print = await this.engines.recognise(line);
    const isCramped = line.width < FEWEST_PIXELS_A_LETTER * print.text.length;
    // A sum is often printed twice as high, and no wider.
    const isDrawnOut = place.height > TALL_LINE && /\d/.test(print.text);
    if (clarity(print) >= CLEAR_WORDS || !(isCramped || isDrawnOut)) return print;

    const wider = { ...lens, stretch: WIDENING * lens.stretch };
    const retry = await this.engines.recognise(await lineThrough(wider, this.photo, frame));
    return lettersMadeOut(retry) > lettersMadeOut(print) ? retry : print;
  }

  async #read(runs: Run[], lens: Lens): Promise<Cell[]> {
    const cells: Cell[] = [];
    for (const { frame, place } of runs) {
      const cell = { ...(await this.#recognise({ frame, place }, lens)), place };
      this.#frames.set(cell, frame);
      if (cell.text.trim() !== '') cells.push(cell);
    }
    return cells;
  }
}
