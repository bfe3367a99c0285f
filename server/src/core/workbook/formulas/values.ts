import { CellError, UNKNOWN, type Scalar } from '../file/cell';

export const WRONG_TYPE = new CellError('#VALUE!');
const DIVIDED_BY_ZERO = new CellError('#DIV/0!');
export const NOT_FOUND = new CellError('#N/A');

/** Several cells' values, row by row. */
export class Grid {
  readonly values: Scalar[];
  readonly width: number;

  constructor(values: Scalar[], width: number) {
    this.values = values;
    this.width = width;
  }
}

export type Value = Scalar | Grid;

export const valuesOf = (value: Value = null): Scalar[] => (value instanceof Grid ? value.values : [value]);

/** Excel keeps 15 digits, which hides the dust of binary fractions. */
export const tidy = (number: number): number => {
  const hundredths = Math.round(number * 100) / 100;
  return Math.abs(hundredths - number) <= Math.abs(number) * Number.EPSILON * 2
    ? hundredths
    : Number(number.toPrecision(15));
};

export function toNumber(value: Value = null): number {
  if (typeof value === 'number') return value;
  if (value instanceof CellError) throw value;
  if (value instanceof Grid) throw UNKNOWN;
  if (typeof value !== 'string' || /^-?\d+$/.test(value)) return Number(value);
  // What Excel makes of "1,5" or "3.4.2026" depends on the computer's region.
  throw /\d/.test(value) ? UNKNOWN : WRONG_TYPE;
}

export function toText(value: Value = null): string {
  if (value instanceof CellError) throw value;
  // So do the decimal mark and the words for true and false.
  if (value instanceof Grid || typeof value === 'boolean') throw UNKNOWN;
  return typeof value === 'number' ? String(tidy(value)).replace('.', ',') : (value ?? '');
}

export const toBoolean = (value: Value = null): boolean => toNumber(value) !== 0;

/** Turns a thrown error into a value. What only Excel can compute stays unknown. */
function asValue(error: unknown): CellError {
  if (error instanceof CellError && error !== UNKNOWN) return error;
  throw error;
}

export function orError(compute: () => Value): Value {
  try {
    return compute();
  } catch (error) {
    return asValue(error);
  }
}

const TYPE_ORDER = ['number', 'string', 'boolean'];
const blankLike = (other: Scalar) => (typeof other === 'string' ? '' : typeof other !== 'boolean' && 0);

export function compare(left: Scalar = null, right: Scalar = null): number {
  const [a, b] = [left ?? blankLike(right), right ?? blankLike(left)];
  if (a instanceof CellError) throw a;
  if (b instanceof CellError) throw b;
  if (a === b) return 0;
  if (typeof a !== typeof b) return TYPE_ORDER.indexOf(typeof a) - TYPE_ORDER.indexOf(typeof b);
  if (typeof a !== 'string' || typeof b !== 'string') return tidy(Number(a)) - tidy(Number(b));
  const [x, y] = [a.toLowerCase(), b.toLowerCase()];
  return Number(x > y) - Number(x < y);
}

export type Operation = (...values: Value[]) => Value;

const itemOf = (value: Value | undefined, index: number) => (value instanceof Grid ? value.values[index] : value);

/** Lets an operation on single values work on ranges too, cell by cell, as in `SUMPRODUCT((A1:A9="x")*B1:B9)`. */
export const cellByCell =
  (operate: (a?: Scalar, b?: Scalar, c?: Scalar) => Scalar): Operation =>
  (...values) => {
    const grid = values.find((value) => value instanceof Grid);
    if (!grid) return operate(...(values as Scalar[]));
    const fits = (value: Value) =>
      !(value instanceof Grid) || (value.width === grid.width && value.values.length === grid.values.length);
    if (!values.every(fits)) throw UNKNOWN;
    const [a, b, c] = values;
    const results = grid.values.map((_, index) => {
      try {
        return operate(itemOf(a, index), itemOf(b, index), itemOf(c, index));
      } catch (error) {
        return asValue(error);
      }
    });
    return new Grid(results, grid.width);
  };

export function numeric(operate: (a: number, b: number) => number): Operation {
  const onAnything = cellByCell((a, b) => operate(toNumber(a), toNumber(b)));
  return (a = null, b = 0) => (typeof a === 'number' && typeof b === 'number' ? operate(a, b) : onAnything(a, b));
}

export function divide(a: number, b: number): number {
  if (b === 0) throw DIVIDED_BY_ZERO;
  return a / b;
}

export const COMPARISONS: Record<string, (order: number) => boolean> = {
  '=': (order) => order === 0,
  '<>': (order) => order !== 0,
  '<': (order) => order < 0,
  '<=': (order) => order <= 0,
  '>': (order) => order > 0,
  '>=': (order) => order >= 0,
};
