import * as z from 'zod';
import { spentOn, vatSpentOn, type Expense } from '../books';
import { matching, rateKeysOf, UNFILED, UNSPLIT, vatSpentAt, type Period } from '../expenses';
import { sumOf, ZERO } from '../money';
import { counted, countIn, totalOf, type Figure, type Sum } from './figure';

export const Dimension = z.enum(['category', 'membershipId', 'episodeId', 'departmentId']);
export type Dimension = z.infer<typeof Dimension>;

export interface Part extends Figure {
  key: string;
}

export interface Share extends Part {
  /** Of the pie, from 0 to 1. What came to a refund has no slice. */
  fraction: number;
}

/** A period's spending, largest share first. */
export function spendingBy(
  dimension: Dimension,
  expenses: readonly Expense[],
  period: Period,
): { total: Figure; shares: Share[] } {
  const sums = new Map<string, Sum>();
  for (const expense of expenses.filter(matching(counted(period))))
    countIn(sums, expense[dimension] ?? UNFILED, spentOn(expense));

  const pie = sumOf(sums.values(), ({ amount }) => (amount > 0 ? amount : ZERO));
  const shares = [...sums].map(([key, sum]) => ({
    ...totalOf([sum], { ...period, [dimension]: key }),
    key,
    fraction: sum.amount > 0 ? sum.amount / pie : 0,
  }));
  return { total: totalOf(shares, period), shares: shares.sort((a, b) => b.amount - a.amount) };
}

const rankOf = ({ key }: Part) => (key === UNSPLIT ? -1 : Number(key));

/** A period's VAT, highest rate first. A document with two rates counts under each for its own part. */
export function vatByRate(expenses: readonly Expense[], period: Period): { total: Figure; rates: Part[] } {
  const within = expenses.filter(matching(counted(period)));
  const sums = new Map<string, Sum>();
  for (const expense of within) for (const key of rateKeysOf(expense)) countIn(sums, key, vatSpentAt(key, expense));

  const rates = [...sums].map(([key, sum]) => ({ ...totalOf([sum], { ...period, vatRate: key }), key }));
  return {
    total: totalOf([{ amount: sumOf(within, vatSpentOn), count: within.length }], period),
    rates: rates.sort((a, b) => rankOf(b) - rankOf(a)),
  };
}
