import { parse, tokenize, type AstExpression, type CallExpression } from '@borgar/fx/xlsx';
import type { Area } from '@set-defteri/domain/templates';
import { CellError, UNKNOWN, type Scalar } from '../file/cell';
import type { Sheet } from '../file/sheet';
import { FUNCTIONS, OPERATORS, SIGNS } from './functions';
import { namedFormula, rangeTarget, tableTarget, targetsOf, type Place, type Target } from './targets';
import { cellByCell, Grid, orError, tidy, toBoolean, toNumber, type Operation, type Value } from './values';

/** How a formula reads the workbook. */
export interface Reader {
  cell(sheet: Sheet, row: number, column: number): Scalar;
  /** `SUBTOTAL` passes over other subtotals. */
  range(sheet: Sheet, area: Area, withoutSubtotals?: boolean): Grid;
  today: number;
}

/** An expression's value, were it copied this many rows down. */
type Step = (down: number) => Value;
type Node = AstExpression | null | undefined;

const unknown = (): never => {
  throw UNKNOWN;
};

const copiedDown = ({ area, moves }: Target, down: number): Area => ({
  ...area,
  top: area.top + (moves.top ? down : 0),
  bottom: area.bottom + (moves.bottom ? down : 0),
});

/** Each joins the result so far with the cells that its range has since gained. */
const RUNNING: Record<string, (aggregate: Operation, known: Value, gained: Grid) => Value> = {
  SUM: (sum, known, gained) => sum(known, gained),
  MAX: (max, known, gained) => max(known, gained),
  COUNT: (count, known, gained) => toNumber(known) + toNumber(count(gained)),
  COUNTA: (count, known, gained) => toNumber(known) + toNumber(count(gained)),
};

const choose = cellByCell((test, yes = null, no = null) => (toBoolean(test) ? yes : no));
const unlessError = cellByCell((value = null, fallback = null) => (value instanceof CellError ? fallback : value));
const isError = cellByCell((value) => value instanceof CellError);

/** `within` holds the names being spelt out, so that one which names itself ends. */
function compileExpression(formula: string, place: Place, reader: Reader, within: string[] = []): Step {
  /** Counts the parts met so far whose value differs from row to row. */
  let movingParts = 0;

  function targetOf(node: Node): Target | undefined {
    if (node?.type !== 'ReferenceIdentifier' || node.kind === 'name') return undefined;
    const target = (node.kind === 'table' ? tableTarget : rangeTarget)(node.value, place);
    if (target?.moves.top || target?.moves.bottom) movingParts++;
    return target;
  }

  function read(target: Target, withoutSubtotals = false): Step {
    const { sheet, area, moves } = target;
    const single = area.top === area.bottom && area.left === area.right && moves.top === moves.bottom;
    if (single && !withoutSubtotals) return (down) => reader.cell(sheet, area.top + (moves.top ? down : 0), area.left);
    return (down) => reader.range(sheet, copiedDown(target, down), withoutSubtotals);
  }

  /** `SUM(E$5:E5)` copied down reads only its new rows, or a long report would take quadratic time. */
  function running(target: Target, join: (known: Value, gained: Grid) => Value): Step {
    let last: { bottom: number; result: Value } | undefined;
    return (down) => {
      const area = copiedDown(target, down);
      const known = last && last.bottom <= area.bottom ? last : { bottom: area.top - 1, result: null };
      const gained = reader.range(target.sheet, { ...area, top: known.bottom + 1 });
      last = { bottom: area.bottom, result: join(known.result, gained) };
      return last.result;
    };
  }

  function apply(operate: Operation | undefined, steps: Step[]): Step {
    if (!operate) return unknown;
    const [first, second, third] = steps;
    if (first && second && !third) return (down) => operate(first(down), second(down));
    return (down) => operate(...steps.map((step) => step(down)));
  }

  function call({ callee, arguments: nodes }: CallExpression): Step {
    const name = callee.name.toUpperCase().replace('_XLFN.', '');
    const steps = nodes.map(compile);
    const [first = unknown, second = () => true, third = () => false] = steps;
    const target = nodes.length === 1 ? targetOf(nodes[0]) : undefined;
    const [operate, join] = [FUNCTIONS[name], RUNNING[name]];
    if (operate && join && target && !target.moves.top && target.moves.bottom) {
      return running(target, (known, gained) => join(operate, known, gained));
    }

    // The library counts days from 1900 only.
    if (place.workbook.countsFrom1904 && /^(YEAR|MONTH|DAY|TEXT)$/.test(name)) return unknown;

    switch (name) {
      case 'IF':
        return (down) => {
          const test = first(down);
          if (test instanceof Grid) return choose(test, second(down), third(down));
          return toBoolean(test) ? second(down) : third(down);
        };
      case 'IFERROR':
        return (down) =>
          unlessError(
            orError(() => first(down)),
            orError(() => second(down)),
          );
      case 'ISERROR':
        return (down) => isError(orError(() => first(down)));
      case 'TODAY':
        return () => reader.today;
      case 'ROW':
        movingParts++;
        if (nodes.length === 0) return (down) => place.row + down;
        return target && target.area.top === target.area.bottom ? (down) => copiedDown(target, down).top : unknown;
      case 'ROWS':
        return target ? (down) => copiedDown(target, down).bottom - copiedDown(target, down).top + 1 : unknown;
      case 'SUBTOTAL':
        return apply(
          operate,
          steps.map((step, index) => {
            const range = index > 0 && targetOf(nodes[index]);
            return range ? read(range, true) : step;
          }),
        );
      default:
        return apply(operate, steps);
    }
  }

  /** A call that is the same on every row, such as `SUM($E$5:$E$40)`, is computed once. */
  function callOnceIfFixed(node: CallExpression): Step {
    const before = movingParts;
    const step = call(node);
    let result: Value | undefined;
    return movingParts > before ? step : () => (result ??= step(0));
  }

  function named(name: string): Step {
    const meaning = namedFormula(name, place);
    if (!meaning || within.includes(meaning)) return unknown;
    // A relative name is stored as if it stood in A1, and wraps around the sheet's edge.
    if (/ROW\(/i.test(meaning) || targetsOf(meaning, place).some(({ moves }) => moves.bottom)) return unknown;
    return compileExpression(meaning, place, reader, [...within, meaning]);
  }

  function compile(node: Node): Step {
    switch (node?.type) {
      case undefined:
        return () => null;
      case 'Literal':
        return () => node.value;
      case 'ErrorLiteral': {
        const error = new CellError(node.value);
        return () => error;
      }
      case 'ReferenceIdentifier': {
        const target = targetOf(node);
        return target ? read(target) : named(node.value);
      }
      case 'UnaryExpression': {
        // `--` turns truths into numbers, often over a whole column, so it takes one pass and not two.
        const [inner] = node.arguments;
        const isDoubled = node.operator === '-' && inner?.type === 'UnaryExpression' && inner.operator === '-';
        return isDoubled
          ? apply(FUNCTIONS.VALUE, inner.arguments.map(compile))
          : apply(SIGNS[node.operator], node.arguments.map(compile));
      }
      case 'BinaryExpression':
        return apply(OPERATORS[node.operator], node.arguments.map(compile));
      case 'CallExpression':
        return callOnceIfFixed(node);
      default:
        return unknown;
    }
  }

  try {
    return compile(parse(tokenize(formula)));
  } catch {
    // Excel may know syntax that the parser does not.
    return unknown;
  }
}

/** A formula's result, were it copied this many rows down. It is `UNKNOWN` where only Excel can tell. */
export type Formula = (down: number) => Scalar;

export function compileFormula(formula: string, place: Place, reader: Reader): Formula {
  const step = compileExpression(formula, place, reader);
  return (down) => {
    try {
      const value = step(down) ?? 0;
      if (typeof value === 'number') return Number.isFinite(value) ? tidy(value) : UNKNOWN;
      return value instanceof Grid ? UNKNOWN : value;
    } catch (error) {
      if (error instanceof CellError) return error;
      // A chain of formulas too long for the stack.
      if (error instanceof RangeError) return UNKNOWN;
      throw error;
    }
  };
}
