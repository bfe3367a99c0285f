import type { Expense, ExpenseStatus } from '../books';
import type { Day } from '../calendar';
import type { CategoryKey } from '../categories';
import { fold } from '../text';

export interface ExpenseFilter {
  membershipId?: string;
  category?: CategoryKey;
  status?: ExpenseStatus;
  episodeId?: string;
  departmentId?: string;
  from?: Day;
  to?: Day;
  search?: string;
}

// Rows never change in place, so each is folded once however many keystrokes search it.
const searchTexts = new WeakMap<Expense, string>();

function searchText(expense: Expense): string {
  let text = searchTexts.get(expense);
  if (text === undefined) {
    text = fold(`${expense.merchant} ${expense.note} ${expense.documentNumber}`);
    searchTexts.set(expense, text);
  }
  return text;
}

/** Folds ahead of time what the first search would have to. */
export const prepareSearch = (expenses: readonly Expense[]): void => expenses.forEach(searchText);

export function matching(filter: ExpenseFilter): (expense: Expense) => boolean {
  const { membershipId, category, status, episodeId, departmentId, from, to, search = '' } = filter;
  const words = fold(search).split(/\s+/).filter(Boolean);
  return (expense) =>
    !expense.deleted &&
    (!membershipId || expense.membershipId === membershipId) &&
    (!category || expense.category === category) &&
    (!status || expense.status === status) &&
    (!episodeId || expense.episodeId === episodeId) &&
    (!departmentId || expense.departmentId === departmentId) &&
    (!from || expense.date >= from) &&
    (!to || expense.date <= to) &&
    words.every((word) => searchText(expense).includes(word));
}

export function newestFirst(a: Expense, b: Expense): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);
}
