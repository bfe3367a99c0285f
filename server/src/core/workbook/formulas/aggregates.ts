import { CellError, UNKNOWN, type Scalar } from '../file/cell';
import {
  compare,
  COMPARISONS,
  divide,
  Grid,
  toNumber,
  valuesOf,
  WRONG_TYPE,
  type Operation,
  type Value,
} from './values';

/** Text and blanks are passed over, and an error spreads. */
function numbersIn(ranges: Value[]): number[] {
  const numbers: number[] = [];
  for (const range of ranges) {
    for (const value of valuesOf(range)) {
      if (typeof value === 'number') numbers.push(value);
      else if (value instanceof CellError) throw value;
    }
  }
  return numbers;
}

/** Kahan's summation: 200,000 amounts add up with no drift. */
function sum(numbers: number[] | Float64Array): number {
  let [total, lost] = [0, 0];
  for (const number of numbers) {
    const next = total + (number - lost);
    lost = next - total - (number - lost);
    total = next;
  }
  return total;
}

const reducing =
  (pick: (a: number, b: number) => number): Operation =>
  (...ranges) => {
    const numbers = numbersIn(ranges);
    return numbers.length > 0 ? numbers.reduce((a, b) => pick(a, b)) : 0;
  };

const counting =
  (counts: (value: Scalar) => boolean): Operation =>
  (...ranges) =>
    sum(ranges.map((range) => valuesOf(range).filter(counts).length));

/** Matches with `*` for any run of characters, in time that no pattern can blow up. */
function matchesPattern([first = '', ...rest]: string[], text: string): boolean {
  const last = rest.pop();
  if (last === undefined) return text === first;
  let from = first.length;
  for (const part of rest) {
    const found = text.indexOf(part, from);
    if (found < 0) return false;
    from = found + part.length;
  }
  return text.startsWith(first) && text.slice(from).endsWith(last);
}

/** Reads a criterion such as `"Yemek"`, `">0"`, `"<>"` or `"*taksi*"`. */
function testFor(criterion: Value = null): (value: Scalar) => boolean {
  if (criterion instanceof Grid || criterion instanceof CellError) throw UNKNOWN;
  if (typeof criterion !== 'string') return (value) => value === (criterion ?? 0) || value === String(criterion);
  const [, operator = '=', operand = ''] = /^(<>|[<>]=?|=)?(.*)$/s.exec(criterion) ?? [];
  if (/[?~]|^-?\d+[.,%]/.test(operand)) throw UNKNOWN;
  const wanted = /^-?\d+$/.test(operand) ? Number(operand) : operand;
  if (operator !== '=' && operator !== '<>') {
    return (value) => typeof value === typeof wanted && COMPARISONS[operator]?.(compare(value, wanted)) === true;
  }
  const pattern = operand.toLowerCase().split('*');
  const equals = (value: Scalar) =>
    typeof value === 'string' ? matchesPattern(pattern, value.toLowerCase()) : (value ?? '') === wanted;
  return (value) => equals(value) === (operator === '=');
}

/** The cells of `range` whose neighbours pass every pair of a range and its criterion. */
function chosen(range: Value | undefined, pairs: (Value | undefined)[]): Grid {
  const tests = pairs.flatMap((tested, index) =>
    index % 2 === 0 ? { values: valuesOf(tested), passes: testFor(pairs[index + 1]) } : [],
  );
  if (tests.some(({ values }) => values.length !== valuesOf(range).length)) throw UNKNOWN;
  const passing = valuesOf(range).filter((_, index) =>
    tests.every(({ values, passes }) => passes(values[index] ?? null)),
  );
  return new Grid(passing, 1);
}

function sumOfProducts(...ranges: Value[]): number {
  const lists = ranges.map((range) => valuesOf(range));
  const [first = []] = lists;
  if (lists.some((list) => list.length !== first.length)) throw WRONG_TYPE;
  const factor = (value?: Scalar) => (typeof value === 'number' || value instanceof CellError ? toNumber(value) : 0);
  const products = new Float64Array(first.length).fill(1);
  for (const list of lists) {
    for (let index = 0; index < list.length; index++) products[index] = (products[index] ?? 0) * factor(list[index]);
  }
  return sum(products);
}

const SUBTOTALS: Record<number, string> = { 1: 'AVERAGE', 2: 'COUNT', 3: 'COUNTA', 4: 'MAX', 5: 'MIN', 9: 'SUM' };

export const AGGREGATES: Record<string, Operation> = {
  SUM: (...ranges) => sum(numbersIn(ranges)),
  AVERAGE: (...ranges) => divide(sum(numbersIn(ranges)), numbersIn(ranges).length),
  MIN: reducing(Math.min),
  MAX: reducing(Math.max),
  PRODUCT: reducing((a, b) => a * b),
  COUNT: counting((value) => typeof value === 'number'),
  COUNTA: counting((value) => value !== null),
  COUNTBLANK: counting((value) => value === null || value === ''),
  COUNTIF: (range, criterion) => chosen(range, [range, criterion]).values.length,
  COUNTIFS: (...pairs) => chosen(pairs[0], pairs).values.length,
  SUMIF: (range, criterion, summed) =>
    sum(numbersIn([chosen(summed === undefined ? range : summed, [range, criterion])])),
  SUMIFS: (summed, ...pairs) => sum(numbersIn([chosen(summed, pairs)])),
  SUMPRODUCT: sumOfProducts,
  SUBTOTAL: (code, ...ranges) => {
    const aggregate = AGGREGATES[SUBTOTALS[toNumber(code) % 100] ?? ''];
    if (!aggregate) throw UNKNOWN;
    return aggregate(...ranges);
  },
};
