import * as z from 'zod';
import { spentOn, type Expense } from '../books';
import { addDays, startOfWeek, type Day } from '../calendar';
import { add, Kurus, negate, sumOf, ZERO } from '../money';

/** A project's spending, kept up to date change by change so that nobody has to add up a season. */
export const Totals = z.object({
  byCategory: z.record(z.string(), Kurus),
  byDay: z.record(z.string(), Kurus),
});
export type Totals = z.infer<typeof Totals>;

export const NO_TOTALS: Totals = { byCategory: {}, byDay: {} };

function shift(sums: Record<string, Kurus>, key: string, by: Kurus): void {
  sums[key] = add(sums[key] ?? ZERO, by);
  if (sums[key] === 0) delete sums[key];
}

export function totalsAfter(totals: Totals, removed: Iterable<Expense>, added: Iterable<Expense>): Totals {
  const next = { byCategory: { ...totals.byCategory }, byDay: { ...totals.byDay } };
  const count = (expense: Expense, amount: Kurus) => {
    shift(next.byCategory, expense.category, amount);
    shift(next.byDay, expense.date, amount);
  };
  for (const expense of removed) count(expense, negate(spentOn(expense)));
  for (const expense of added) count(expense, spentOn(expense));
  return next;
}

export const totalSpent = (totals: Totals): Kurus => sumOf(Object.values(totals.byCategory), (amount) => amount);

export const spentOnDay = (totals: Totals, day: Day): Kurus => totals.byDay[day] ?? ZERO;

export const spentInWeekOf = (totals: Totals, day: Day): Kurus =>
  sumOf([0, 1, 2, 3, 4, 5, 6], (weekday) => spentOnDay(totals, addDays(startOfWeek(day), weekday)));
