import { dateFromSerial, format, isValidFormat } from 'numfmt';
import { CellError, UNKNOWN, type Scalar } from '../file/cell';
import { AGGREGATES } from './aggregates';
import {
  cellByCell,
  compare,
  COMPARISONS,
  divide,
  Grid,
  NOT_FOUND,
  numeric,
  tidy,
  toBoolean,
  toNumber,
  toText,
  valuesOf,
  type Operation,
  type Value,
} from './values';

export const OPERATORS: Record<string, Operation> = {
  '+': numeric((a, b) => a + b),
  '-': numeric((a, b) => (tidy(a) === tidy(b) ? 0 : a - b)),
  '*': numeric((a, b) => a * b),
  '/': numeric(divide),
  '^': numeric((a, b) => a ** b),
  '&': cellByCell((a, b) => toText(a) + toText(b)),
  ...Object.fromEntries(
    Object.entries(COMPARISONS).map(([operator, holds]) => [operator, cellByCell((a, b) => holds(compare(a, b)))]),
  ),
};

export const SIGNS: Record<string, Operation> = {
  '-': numeric((a) => 0 - a),
  '+': (value = null) => value,
  '%': numeric((a) => a / 100),
};

const rounding = (toWhole: (size: number) => number) =>
  numeric((number, digits) => (Math.sign(number) * toWhole(tidy(Math.abs(number) * 10 ** digits))) / 10 ** digits);

const datePart = (index: number) => numeric((serial) => dateFromSerial(serial)[index] ?? 0);

const truths = (ranges: Value[]) =>
  ranges
    .flatMap((range) => valuesOf(range))
    .filter((value) => value !== null && typeof value !== 'string')
    .map((value) => toBoolean(value));

const joined: Operation = (...ranges) =>
  ranges.flatMap((range) => valuesOf(range).map((value) => toText(value))).join('');

/** Only exact matches: a sorted search is left to Excel. */
function indexOf(wanted: Value | undefined, values: Scalar[], sorted: Value = true): number {
  if (toBoolean(sorted) || wanted instanceof Grid) throw UNKNOWN;
  const index = values.findIndex((value) => value !== null && wanted !== null && compare(value, wanted) === 0);
  if (index < 0) throw NOT_FOUND;
  return index;
}

function itemAt(table: Value | undefined, row: number, column: number): Scalar {
  const width = table instanceof Grid ? table.width : 1;
  const item = column >= 1 && column <= width ? valuesOf(table)[(row - 1) * width + column - 1] : undefined;
  if (item === undefined) throw UNKNOWN;
  return item;
}

const firstColumn = (table?: Value) =>
  valuesOf(table).filter((_, index) => !(table instanceof Grid) || index % table.width === 0);

/** A Turkish Excel spells its patterns its own way, `gg.aa.yyyy` and `#.##0,00`, and keeps them so in the file. */
function formatted(value: Scalar = null, pattern: Scalar = null): string {
  if (value instanceof CellError) throw value;
  const typed = toText(pattern);
  const turkish = /gg|#\.#|0,0/i.test(typed);
  const english: Record<string, string> = { g: 'd', a: 'm', '.': ',', ',': '.' };
  const code = turkish ? typed.replace(/[ga]|(?<=[#0])[.,]/gi, (mark) => english[mark.toLowerCase()] ?? mark) : typed;
  if (!isValidFormat(code)) throw UNKNOWN;
  return format(code, value ?? 0, { locale: turkish ? 'tr' : 'en' });
}

/** The functions that expense forms use. Any other is left for Excel to compute when it opens the file. */
export const FUNCTIONS: Record<string, Operation> = {
  ...AGGREGATES,
  ROUND: rounding(Math.round),
  ROUNDUP: rounding(Math.ceil),
  ROUNDDOWN: rounding(Math.floor),
  TRUNC: rounding(Math.floor),
  INT: numeric((number) => Math.floor(tidy(number))),
  ABS: numeric(Math.abs),
  MOD: numeric((a, b) => a - b * Math.floor(divide(a, b))),
  N: cellByCell((value) => (typeof value === 'string' ? 0 : toNumber(value))),
  VALUE: numeric((number) => number),
  YEAR: datePart(0),
  MONTH: datePart(1),
  DAY: datePart(2),
  TRUE: () => true,
  FALSE: () => false,
  AND: (...ranges) => truths(ranges).every(Boolean),
  OR: (...ranges) => truths(ranges).some(Boolean),
  NOT: cellByCell((value) => !toBoolean(value)),
  ISBLANK: cellByCell((value) => value === null),
  ISNUMBER: cellByCell((value) => typeof value === 'number'),
  ISTEXT: cellByCell((value) => typeof value === 'string'),
  CONCAT: joined,
  CONCATENATE: joined,
  EXACT: cellByCell((a, b) => toText(a) === toText(b)),
  LEN: cellByCell((text) => toText(text).length),
  LEFT: cellByCell((text, length = 1) => toText(text).slice(0, toNumber(length))),
  TRIM: cellByCell((text) => toText(text).split(' ').filter(Boolean).join(' ')),
  TEXT: cellByCell(formatted),
  MATCH: (wanted, range, sorted) => indexOf(wanted, valuesOf(range), sorted) + 1,
  VLOOKUP: (wanted, table, column, sorted) =>
    itemAt(table, indexOf(wanted, firstColumn(table), sorted) + 1, toNumber(column)),
  INDEX: (table, row, column = 1) => itemAt(table, toNumber(row), toNumber(column)),
};
