import type { Day } from '@set-defteri/domain/calendar';
import type { FieldValue, ValueKind } from '@set-defteri/domain/templates';
import type { Scalar } from '../file/cell';
import { DAY_FORMAT, MONEY_FORMAT, type FormatKind, type Styles } from '../file/styles';
import type { Workbook } from '../file/workbook';
import { tidy } from '../formulas/values';

// How one value is entered into one cell of a form.

const FORMATS: Partial<Record<ValueKind, { suits: FormatKind[]; otherwise: string }>> = {
  day: { suits: ['date'], otherwise: DAY_FORMAT },
  money: { suits: ['decimal', 'whole'], otherwise: MONEY_FORMAT },
  integer: { suits: ['general', 'decimal', 'whole'], otherwise: '0' },
};

/** The cell's own style, with a number format if it has none that suits the value. */
export function styleFor(styles: Styles, style: number, kind: ValueKind): number {
  const format = FORMATS[kind];
  return !format || format.suits.includes(styles.look(style).kind)
    ? style
    : styles.variant(style, { format: format.otherwise });
}

export const startsLikeFormula = (text: string): boolean => /^[=+\-@]/.test(text);

export function scalarOf({ serialOf }: Workbook, kind: ValueKind, value: FieldValue): Scalar {
  if (kind === 'money' && typeof value === 'number') return value / 100;
  return kind === 'day' && value !== null ? serialOf(value as Day) : value;
}

/** Far less than a kuruş, and far more than the error of binary fractions. */
const DUST = 1e-7;
const MAX_ROUNDING_KURUS = 2;

/**
 * The form's own formula, made to give the ledger's value. One that differs only by rounding is rounded, and set right
 * by a kuruş where it must be, as accountants do. Undefined where it cannot agree, and the value is typed over it.
 */
export function agreeingFormula(formula: string, result: Scalar, wanted: Scalar): string | undefined {
  if (result === wanted || (!result && !wanted)) return formula;
  if (typeof result !== 'number' || typeof wanted !== 'number') return undefined;
  if (Math.abs(result - wanted) < DUST) return formula;
  const kurusShort = Math.round(wanted * 100) - Math.sign(result) * Math.round(tidy(Math.abs(result) * 100));
  if (Math.abs(kurusShort) > MAX_ROUNDING_KURUS) return undefined;
  return `ROUND(${formula},2)${kurusShort > 0 ? '+' : ''}${kurusShort === 0 ? '' : kurusShort / 100}`;
}
