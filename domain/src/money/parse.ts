import type { Language } from '../text';
import { SEPARATORS } from './format';
import { kurus, type Kurus } from './kurus';

export type MoneyProblem = 'required' | 'amount_unreadable' | 'amount_ambiguous' | 'amount_too_large';
export type ParsedMoney = { ok: true; amount: Kurus } | { ok: false; problem: MoneyProblem };

const DECORATION = /[\s₺€$£*]|tl|try|eur|usd|gbp/gi;
/** `12 50`, `12 TL 50` and `3*50` are two numbers. Only a space before three digits leaves them one. */
const TWO_NUMBERS = /\d(?!\s+\d{3}(?!\d))[^\d.,]+\d/;
/** Plain or grouped digits, then at most two decimals. Three digits after a mark are always a group. */
const NUMBER = /^(\d*|[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;
const MAX_WHOLE_DIGITS = 13;

/** Reads an amount as people type it, with either decimal mark. */
export function parseMoney(typed: string, language: Language): ParsedMoney {
  const text = typed.replace(DECORATION, '');
  if (text === '') return { ok: false, problem: 'required' };
  if (TWO_NUMBERS.test(typed)) return { ok: false, problem: 'amount_unreadable' };

  const [matched, grouped = '', group, decimal, fraction = ''] = NUMBER.exec(text) ?? [];
  if (!matched || !/\d/.test(text) || (group && group === decimal)) return { ok: false, problem: 'amount_unreadable' };

  const whole = grouped.replace(/\D/g, '');
  // In Turkish, 1,250 may be a slip for 1,25 or an English 1250: a thousand times apart.
  if (group === SEPARATORS[language].decimal && !decimal && whole.length <= 6) {
    return { ok: false, problem: 'amount_ambiguous' };
  }
  if (whole.length > MAX_WHOLE_DIGITS) return { ok: false, problem: 'amount_too_large' };
  return { ok: true, amount: kurus(Number(whole + fraction.padEnd(2, '0'))) };
}
