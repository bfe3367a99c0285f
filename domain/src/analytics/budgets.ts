import type { Project } from '../books';
import { addDays, type Day } from '../calendar';
import type { CategoryKey } from '../categories';
import { ZERO, type Kurus } from '../money';
import type { Totals } from '../projects';
import { counted, type Figure } from './figure';
import type { Pace } from './trends';

/** A fortnight's pace says nothing of a day further off. */
const HORIZON_DAYS = 365;

export type Runway = { kind: 'ends'; day: Day; days: number } | { kind: 'used_up' | 'idle' | 'distant' };

/** When what is left of a budget will be gone, if spending keeps its pace. */
export function runwayOf(left: Kurus, pace: Pick<Pace, 'amount' | 'days' | 'to'>): Runway {
  if (left <= 0) return { kind: 'used_up' };
  if (pace.amount <= 0) return { kind: 'idle' };
  const days = Math.ceil((left * pace.days) / pace.amount);
  return days > HORIZON_DAYS ? { kind: 'distant' } : { kind: 'ends', day: addDays(pace.to, days), days };
}

export interface CategoryBudget extends Omit<Figure, 'count'> {
  category: CategoryKey;
  budget: Kurus;
}

/** The categories that have a budget, the most used first. */
export const categoryBudgetsOf = ({ categoryBudgets }: Project, { byCategory }: Totals): CategoryBudget[] =>
  Object.entries(categoryBudgets)
    .flatMap(([category, budget]) =>
      budget ? { category, budget, amount: byCategory[category] ?? ZERO, filter: counted({ category }) } : [],
    )
    .sort((a, b) => b.amount / b.budget - a.amount / a.budget);
