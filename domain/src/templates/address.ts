import * as z from 'zod';
import { TEMPLATE_LIMITS } from './limits';

// Rows and columns count from 1, as Excel shows them.

export const LAST_ROW = 1_048_576;
export const LAST_COLUMN = 16_384;

export interface Position {
  row: number;
  column: number;
}

export const Area = z.object({ top: z.int(), left: z.int(), bottom: z.int(), right: z.int() });
export type Area = z.infer<typeof Area>;

/** 28 is `AB`. */
export const columnLetter = (column: number): string =>
  column > 0 ? columnLetter(Math.floor((column - 1) / 26)) + String.fromCharCode(65 + ((column - 1) % 26)) : '';

/** Takes `AB`, or a whole address such as `AB12`. */
export function columnNumber(letters: string): number {
  let column = 0;
  for (let index = 0; letters.charCodeAt(index) >= 65; index++) column = column * 26 + letters.charCodeAt(index) - 64;
  return column;
}

export const addressOf = ({ row, column }: Position): string => `${columnLetter(column)}${row}`;

export const positionOf = (address: string): Position => ({
  row: Number(address.replace(/^[A-Z]+/, '')),
  column: columnNumber(address),
});

export const contains = ({ top, left, bottom, right }: Area, { row, column }: Position): boolean =>
  row >= top && row <= bottom && column >= left && column <= right;

/** The merged area that a cell is in, or the cell alone. */
export const mergeAt = (merges: Area[], { row, column }: Position): Area =>
  merges.find((merge) => contains(merge, { row, column })) ?? { top: row, left: column, bottom: row, right: column };

export const overlap = (a: Area, b: Area): boolean =>
  a.top <= b.bottom && b.top <= a.bottom && a.left <= b.right && b.left <= a.right;

/** The rows or columns from one to another, both included. */
export const span = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const RowNumber = z.int().min(1).max(LAST_ROW);

export const ColumnLetter = z
  .string()
  .regex(/^[A-Z]{1,3}$/)
  .refine((letters) => columnNumber(letters) <= TEMPLATE_LIMITS.columns);

export const CellAddress = z
  .string()
  .regex(/^[A-Z]{1,3}[1-9]\d{0,5}$/)
  .refine((address) => columnNumber(address) <= TEMPLATE_LIMITS.columns);
