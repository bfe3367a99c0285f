import type { Attributes } from './xml';

/** A value such as `#DIV/0!`. A formula that meets one throws it, and the cell catches it. */
export class CellError extends Error {}

/** The result of a formula that only Excel can compute. Such a cell is saved with no value. */
export const UNKNOWN = new CellError('unknown');

/** Null is an empty cell. */
export type Scalar = string | number | boolean | CellError | null;

export interface Cell {
  style: number;
  value: Scalar;
  formula?: string;
  /** What makes the formula an array formula: attributes of the formula, and of its cell. */
  array?: { formula: Attributes; cell: Attributes };
  /** A plain cell's XML from after its style, kept so that rich text survives. */
  source?: string;
}

export interface Row {
  /** Height, style and the like. */
  attributes: Attributes;
  cells: Map<number, Cell>;
}

export type Rows = Map<number, Row>;

export const isFilled = (cell: Cell | undefined): boolean =>
  cell !== undefined && (cell.formula !== undefined || (cell.value !== null && cell.value !== ''));

export const inOrder = <Item>(numbered: Map<number, Item>): [number, Item][] => [...numbered].sort(([a], [b]) => a - b);

export function* cellsOf(rows: Rows): Generator<{ row: number; column: number; cell: Cell }> {
  for (const [row, { cells }] of rows) for (const [column, cell] of cells) yield { row, column, cell };
}

export function ensureRow(rows: Rows, number: number): Row {
  const row = rows.get(number) ?? { attributes: {}, cells: new Map() };
  rows.set(number, row);
  return row;
}
