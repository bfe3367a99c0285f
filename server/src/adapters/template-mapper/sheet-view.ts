import {
  contains,
  mergeAt,
  span,
  type Area,
  type DumpCell,
  type Position,
  type SheetDump,
} from '@set-defteri/domain/templates';
import { senseOf, type Sense } from './meanings';

const isOneCell = ({ top, left, bottom, right }: Area) => top === bottom && left === right;

/** A sheet's dump, arranged for looking things up. */
export class SheetView {
  readonly dump: SheetDump;
  /** Each single cell that a subtraction reads. One that builds on another, as a cash count does, is left out. */
  readonly differences: { formula: string; area: Area }[];
  readonly #rows = new Map<number, DumpCell[]>();
  readonly #senses = new Map<string, Sense>();

  constructor(dump: SheetDump) {
    this.dump = dump;
    for (const cell of dump.cells) this.#rows.set(cell.row, [...(this.#rows.get(cell.row) ?? []), cell]);
    this.differences = dump.cells
      .filter(
        (cell) =>
          subtracts(cell) && !cell.reads?.some((area) => isOneCell(area) && subtracts(this.at(area.top, area.left))),
      )
      .flatMap(({ formula = '', reads = [] }) => reads.filter(isOneCell).map((area) => ({ formula, area })));
  }

  at = (row: number, column: number): DumpCell | undefined =>
    this.#rows.get(row)?.find((cell) => cell.column === column);

  /** A row's cells, or those between two columns. */
  row(row: number, { left, right } = { left: 1, right: Infinity }): DumpCell[] {
    return this.#rows.get(row)?.filter(({ column }) => column >= left && column <= right) ?? [];
  }

  /** The numbers of the rows that the dump has, from this one down. */
  rowsFrom(first: number): number[] {
    const { rowCount, skippedRows } = this.dump;
    return skippedRows
      ? [...span(first, skippedRows.first - 1), ...span(Math.max(first, skippedRows.last + 1), rowCount)]
      : span(first, rowCount);
  }

  /** The merged area that a cell is in, or the cell alone. */
  box = (at: Position): Area => mergeAt(this.dump.merges, at);

  /** The words that the form expects in a cell, such as those of its drop-down list. */
  choicesAt = (at: Position): string[] | undefined => this.dump.choices.find(({ area }) => contains(area, at))?.options;

  sense(text: string): Sense {
    const sense = this.#senses.get(text) ?? senseOf(text);
    this.#senses.set(text, sense);
    return sense;
  }
}

export const holdsWords = (cell: DumpCell | undefined): boolean =>
  cell !== undefined && cell.number === undefined && /[\p{L}%#₺$€£№]/u.test(cell.text) && !holdsFigure(cell);

/** A number or a date, even one that was typed as text. */
export const holdsFigure = (cell: DumpCell | undefined): boolean =>
  cell?.number === undefined ? /^[\s₺$€£-]*\d[\d\s.,/-]*(?:TL|₺|€)?$/i.test(cell?.text ?? '') : cell.number !== 0;

export const subtracts = (cell: DumpCell | undefined): boolean => cell?.formula?.includes('-') ?? false;

export const looksLike = (a: DumpCell, b: DumpCell): boolean => a.bold === b.bold && a.shaded === b.shaded;

export const readsColumn = (cell: DumpCell | undefined, column: number): boolean =>
  cell?.reads?.some((area) => contains(area, { row: cell.row, column })) ?? false;
