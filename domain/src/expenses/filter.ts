import * as z from 'zod';
import { countsAsSpent, ExpenseStatus, type Expense } from '../books';
import type { Day } from '../calendar';
import type { CategoryKey } from '../categories';
import { fold, Id } from '../text';
import { rateKeysOf } from './rates';

/** `counted` is whatever counts as spent. */
export const StatusFilter = z.enum([...ExpenseStatus.options, 'counted']);

/** In an episode's or a department's place, for the expenses that have none. */
export const UNFILED = 'none';
export const FilingFilter = z.union([Id, z.literal(UNFILED)]);

/** Either end may be open. */
export interface Period {
  from?: Day;
  to?: Day;
}

export interface ExpenseFilter extends Period {
  membershipId?: string;
  category?: CategoryKey;
  status?: z.infer<typeof StatusFilter>;
  episodeId?: string;
  departmentId?: string;
  /** A `RateKey`. */
  vatRate?: string;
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
  const { membershipId, category, status, episodeId, departmentId, vatRate, from, to, search = '' } = filter;
  const words = fold(search).split(/\s+/).filter(Boolean);
  return (expense) =>
    !expense.deleted &&
    (!membershipId || expense.membershipId === membershipId) &&
    (!category || expense.category === category) &&
    (!status || (status === 'counted' ? countsAsSpent(expense) : expense.status === status)) &&
    (!episodeId || (expense.episodeId ?? UNFILED) === episodeId) &&
    (!departmentId || (expense.departmentId ?? UNFILED) === departmentId) &&
    (!vatRate || rateKeysOf(expense).includes(vatRate)) &&
    (!from || expense.date >= from) &&
    (!to || expense.date <= to) &&
    words.every((word) => searchText(expense).includes(word));
}

export function newestFirst(a: Expense, b: Expense): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);
}
