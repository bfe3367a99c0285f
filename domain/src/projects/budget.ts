import type { Kurus } from '../money';

export type BudgetState = 'normal' | 'amber' | 'red';

/** Amber from 80%, red over 100%. A budget of 0 is no budget, and never warns. */
export function budgetState(spent: Kurus, budget: Kurus): BudgetState {
  if (budget === 0) return 'normal';
  if (spent > budget) return 'red';
  return spent * 5 >= budget * 4 ? 'amber' : 'normal';
}

/** Rounded down, so that 80% never shows before the state turns amber. Null with no budget. */
export const percentSpent = (spent: Kurus, budget: Kurus): number | null =>
  budget === 0 ? null : Math.max(0, Number((BigInt(spent) * 100n) / BigInt(budget)));
