import type { ExpenseFilter } from '../expenses';
import { add, ZERO, type Kurus } from '../money';

export interface Sum {
  amount: Kurus;
  /** Of expenses. */
  count: number;
}

/** A sum, and the filter under which the list shows exactly the expenses behind it. */
export interface Figure extends Sum {
  filter: ExpenseFilter;
}

export const counted = (filter: ExpenseFilter): ExpenseFilter => ({ ...filter, status: 'counted' });

export function countIn<Key>(sums: Map<Key, Sum>, key: Key, amount: Kurus): void {
  let sum = sums.get(key);
  if (!sum) sums.set(key, (sum = { amount: ZERO, count: 0 }));
  sum.amount = add(sum.amount, amount);
  sum.count++;
}

export const totalOf = (sums: Sum[], filter: ExpenseFilter): Figure => ({
  amount: sums.reduce((total, { amount }) => add(total, amount), ZERO),
  count: sums.reduce((total, { count }) => total + count, 0),
  filter: counted(filter),
});
