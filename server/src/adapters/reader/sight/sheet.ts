import type { Engines } from '../engines';
import { rowOf, type Cell, type Print, type Row } from '../parsing/transcript';
import { closeUp, glance, withoutGhosts, type Layout } from './find-text';
import type { Frame } from './frame';
import { lineThrough, type Lens } from './lenses';
import type { Photo } from './photo';
import { rowsOf, type Run } from './rows';
import { upright } from './upright';

/** How high a line is for the detector, in pixels, at first and when looking closer. */
const LINE_PIXELS = { first: 22, closer: 28 };

/** The text on a photo, found and set upright. Reading is the costly part, so rows are read only when asked for. */
export class Sheet {
  readonly #frames = new Map<Cell, Frame>();

  private constructor(
    private readonly engines: Engines,
    private readonly photo: Photo,
    private readonly layout: Layout,
  ) {}

  /** Null for a photo with no text. */
  static async on(photo: Photo, engines: Engines): Promise<Sheet | null> {
    const rough = await glance(engines, photo);
    const layout = rough && withoutGhosts(photo, await closeUp(engines, photo, rough, LINE_PIXELS.first), 0.4);
    return layout?.frames.length ? new Sheet(engines, photo, await upright(engines, photo, layout)) : null;
  }

  async *rows(lens: Lens, layout = this.layout): AsyncGenerator<Row> {
    for (const runs of rowsOf(layout)) {
      const row = await this.#read(runs, lens);
      if (row.cells.length > 0) yield row;
    }
  }

  /** Finds the lines afresh, larger and with fainter ones among them. */
  async *closerRows(lens: Lens): AsyncGenerator<Row> {
    const layout = await closeUp(this.engines, this.photo, this.layout, LINE_PIXELS.closer);
    yield* this.rows(lens, withoutGhosts(this.photo, layout, 0.2));
  }

  reread(row: Row, lens: Lens): Promise<Row> {
    return this.#read(
      row.cells.map((cell) => ({ frame: this.#frameOf(cell), place: cell.place })),
      lens,
    );
  }

  async spell(cell: Cell, engine: 'recognise' | 'recogniseTurkish', lens: Lens): Promise<Print> {
    return this.engines[engine](await lineThrough(lens, this.photo, this.#frameOf(cell)));
  }

  qrCodes(): Promise<string[]> {
    return this.engines.scanQrCodes(this.photo.pixels);
  }

  #frameOf(cell: Cell): Frame {
    const frame = this.#frames.get(cell);
    if (!frame) throw new Error('The cell is from another sheet');
    return frame;
  }

  async #read(runs: Run[], lens: Lens): Promise<Row> {
    const cells: Cell[] = [];
    for (const { frame, place } of runs) {
      const cell = { ...(await this.engines.recognise(await lineThrough(lens, this.photo, frame))), place };
      this.#frames.set(cell, frame);
      if (cell.text.trim() !== '') cells.push(cell);
    }
    return rowOf(cells);
  }
}
