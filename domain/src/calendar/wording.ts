import { fold, type Language } from '../text';
import { dayOf, daysBetween, makeDay, timeOf, type Day, type Instant } from './day';

const MONTHS: Record<Language, readonly string[]> = {
  tr: ['Oca', 'Şub', 'Mar', 'Nis', 'May', 'Haz', 'Tem', 'Ağu', 'Eyl', 'Eki', 'Kas', 'Ara'],
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
};

/** `15.05.2026`, day first in either language. */
export const formatNumericDay = (day: Day): string => `${day.slice(8)}.${day.slice(5, 7)}.${day.slice(0, 4)}`;

/** `15 May` */
const formatShortDay = (day: Day, language: Language): string =>
  `${Number(day.slice(8))} ${MONTHS[language][Number(day.slice(5, 7)) - 1]}`;

/** `15 May 2026` */
export const formatDay = (day: Day, language: Language): string =>
  `${formatShortDay(day, language)} ${day.slice(0, 4)}`;

const HALF_A_YEAR_DAYS = 182;

/** `15 May`, with its year only where a reader would take it for another year's. */
export const formatDayBriefly = (day: Day, today: Day, language: Language): string =>
  (Math.abs(daysBetween(day, today)) > HALF_A_YEAR_DAYS ? formatDay : formatShortDay)(day, language);

/** `15 May 2026 01:30`, in Istanbul. */
export const formatInstant = (instant: Instant, language: Language): string =>
  `${formatDay(dayOf(instant), language)} ${timeOf(instant)}`;

function monthNumber(word: string): number {
  if (/^\d+$/.test(word)) return Number(word);
  return ([...MONTHS.tr, ...MONTHS.en].findIndex((name) => word.startsWith(fold(name))) % 12) + 1;
}

/** Reads `03.04.2026`, `3/4/26`, `3 Nisan 2026` and `2026-04-03` as the same day. */
export function parseDay(typed: string): Day | null {
  const [, first, month, last] = /^(\d+)[\s./-]+(\d{1,2}|[a-z]+)[\s./-]+(\d+)$/.exec(fold(typed.trim())) ?? [];
  if (!first || !month || !last) return null;
  const [year, dayOfMonth] = first.length === 4 ? [first, last] : [last, first];
  return makeDay(Number(year.length === 2 ? `20${year}` : year), monthNumber(month), Number(dayOfMonth));
}
