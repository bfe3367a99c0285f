import { countsAsSpent, spentOn, type Expense } from '../books';
import { addDays, daysBetween, startOfWeek, type Day } from '../calendar';
import { kurus, type Kurus } from '../money';
import { countIn, totalOf, type Figure, type Sum } from './figure';

const DAYS = 30;
const WEEKS = 8;
/** Two whole weeks, so that days off weigh the same whichever day it is. */
const PACE_DAYS = 14;

/** Both of its days belong to it. */
export interface Span extends Figure {
  from: Day;
  to: Day;
}

export interface Trend {
  /** Oldest first, with those in which nothing was spent. */
  spans: Span[];
  total: Figure;
}

export interface Pace extends Span {
  days: number;
  perDay: Kurus;
}

export interface Trends {
  total: Figure;
  daily: Trend;
  weekly: Trend;
  pace: Pace;
}

export function trendsOf(expenses: readonly Expense[], today: Day): Trends {
  const byDay = new Map<Day, Sum>();
  for (const expense of expenses) if (countsAsSpent(expense)) countIn(byDay, expense.date, spentOn(expense));

  function spanUntil(to: Day, days: number): Span {
    const from = addDays(to, 1 - days);
    const sums = Array.from({ length: days }, (_, index) => byDay.get(addDays(from, index)) ?? []).flat();
    return { ...totalOf(sums, { from, to }), from, to };
  }

  const trendUntil = (to: Day, length: number, daysEach: number): Trend => ({
    spans: Array.from({ length }, (_, index) => spanUntil(addDays(to, (index + 1 - length) * daysEach), daysEach)),
    total: spanUntil(to, length * daysEach),
  });

  // The days before the first expense would make a young project look slow.
  const first = [...byDay.keys()].reduce((earliest, day) => (day < earliest ? day : earliest), today);
  const days = Math.min(PACE_DAYS, daysBetween(first, today) + 1);
  const lately = spanUntil(today, days);

  return {
    total: totalOf([...byDay.values()], {}),
    daily: trendUntil(today, DAYS, 1),
    weekly: trendUntil(addDays(startOfWeek(today), 6), WEEKS, 7),
    pace: { ...lately, days, perDay: kurus(Math.round(lately.amount / days)) },
  };
}
