import {
  dayOf,
  formatDay,
  formatDayBriefly,
  formatInstant,
  type Day,
  type Instant,
} from '@set-defteri/domain/calendar';
import { formatMoney, type Currency, type Kurus } from '@set-defteri/domain/money';
import type { Language } from '@set-defteri/domain/text';
import { createContext, use, useMemo } from 'react';
import { useServices } from '../services/services';
import { useLanguage } from './instance';

/** The open project's currency. Where none is known, amounts carry no sign. */
export const CurrencyContext = createContext<Currency | undefined>(undefined);

const formatIn = (language: Language, currency: Currency | undefined, now: () => Instant) => ({
  language,
  currency,
  money: (amount: Kurus) => formatMoney(amount, language, currency),
  day: (day: Day) => formatDay(day, language),
  shortDay: (day: Day) => formatDayBriefly(day, dayOf(now()), language),
  instant: (instant: Instant) => formatInstant(instant, language),
  percent: (value: number) => (language === 'tr' ? `%${String(value).replace('.', ',')}` : `${value}%`),
});

export type Format = ReturnType<typeof formatIn>;

export function useFormat(): Format {
  const language = useLanguage();
  const currency = use(CurrencyContext);
  const { now } = useServices();
  return useMemo(() => formatIn(language, currency, now), [language, currency, now]);
}
