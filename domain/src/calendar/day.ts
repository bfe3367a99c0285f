import * as z from 'zod';

/** A calendar day, `2026-05-15`. It has no time zone, and days compare as text. */
export const Day = z.iso
  .date('date_unreadable')
  // PostgreSQL has no year zero.
  .refine((day) => !day.startsWith('0000'), 'date_unreadable')
  .brand<'Day'>();
export type Day = z.infer<typeof Day>;

/** Milliseconds since 1970, UTC. */
export const Instant = z.int();
export type Instant = z.infer<typeof Instant>;

export const DAY_MS = 86_400_000;
/** Turkey has kept UTC+3 all year since 2016. */
const ISTANBUL_OFFSET_MS = 3 * 3_600_000;

const utcDay = (instant: Instant) => new Date(instant).toISOString().slice(0, 10) as Day;

/** The day that it is in Istanbul. */
export const dayOf = (instant: Instant): Day => utcDay(instant + ISTANBUL_OFFSET_MS);

/** The time that it is in Istanbul, `01:30`. */
export const timeOf = (instant: Instant): string => new Date(instant + ISTANBUL_OFFSET_MS).toISOString().slice(11, 16);

export const addDays = (day: Day, count: number): Day => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Monday. */
const weekdayOf = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;

export const startOfWeek = (day: Day): Day => addDays(day, -weekdayOf(day));

/** Null where the calendar has no such day. */
export function makeDay(year: number, month: number, dayOfMonth: number): Day | null {
  const text = [year, month, dayOfMonth].map((part) => String(part).padStart(2, '0')).join('-');
  return Day.safeParse(text).data ?? null;
}
