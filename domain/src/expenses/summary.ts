import { countsAsSpent, spentOn, vatSpentOn, type Expense } from '../books';
import type { Day } from '../calendar';
import { add, ZERO, type Kurus } from '../money';
import { vatSpentAt } from './rates';

export interface Summary {
  count: number;
  /** Drafts and rejected ones, which the sums leave out. */
  uncounted: number;
  spent: Kurus;
  vat: Kurus;
}

/** Given a rate, `vat` leaves out what mixed documents carry at other rates. */
export function summaryOf(expenses: readonly Expense[], rateKey?: string): Summary {
  const summary = { count: expenses.length, uncounted: 0, spent: ZERO, vat: ZERO };
  for (const expense of expenses) {
    if (!countsAsSpent(expense)) summary.uncounted++;
    summary.spent = add(summary.spent, spentOn(expense));
    summary.vat = add(summary.vat, rateKey ? vatSpentAt(rateKey, expense) : vatSpentOn(expense));
  }
  return summary;
}

export interface DayTotal {
  day: Day;
  spent: Kurus;
  /** The expense that it stands above. */
  firstId: string;
}

/** Puts each day's total before its expenses, which must come in the order of their days. */
export function withDayTotals(expenses: readonly Expense[]): (DayTotal | Expense)[] {
  const rows: (DayTotal | Expense)[] = [];
  let total: DayTotal | undefined;
  for (const expense of expenses) {
    if (total?.day !== expense.date) rows.push((total = { day: expense.date, spent: ZERO, firstId: expense.id }));
    total.spent = add(total.spent, spentOn(expense));
    rows.push(expense);
  }
  return rows;
}
