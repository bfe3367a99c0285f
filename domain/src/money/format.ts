import type { Language } from '../text';
import { CURRENCY_SIGNS, type Currency } from './currency';
import type { Kurus } from './kurus';

export const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  tr: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

function split(amount: Kurus) {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return { sign: amount < 0 ? '-' : '', whole: digits.slice(0, -2), fraction: digits.slice(-2) };
}

/** `1.250,50`, or `₺1.250,50` with a currency. */
export function formatMoney(amount: Kurus, language: Language, currency?: Currency): string {
  const { sign, whole, fraction } = split(amount);
  const { group, decimal } = SEPARATORS[language];
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return `${sign}${currency ? CURRENCY_SIGNS[currency] : ''}${grouped}${decimal}${fraction}`;
}

/** `1250.50`, for spreadsheets and other programs. */
export function toDecimal(amount: Kurus): string {
  const { sign, whole, fraction } = split(amount);
  return `${sign}${whole}.${fraction}`;
}
