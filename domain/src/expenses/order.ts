import * as z from 'zod';
import { ExpenseStatus, signed, type Books, type Expense } from '../books';
import { categoryLabel } from '../projects';
import { alphabetically, type Language } from '../text';

export const SortKey = z.enum(['date', 'merchant', 'membershipId', 'category', 'status', 'vatAmount', 'amount']);
export type SortKey = z.infer<typeof SortKey>;

/** Names repeat, so each is put in order once and the rows compare by its place. */
function placesOf(values: string[], nameOf: (value: string) => string): number[] {
  const places = new Map(alphabetically(new Set(values), nameOf).map((value, place) => [value, place]));
  return values.map((value) => places.get(value) ?? 0);
}

function ranksOf(expenses: readonly Expense[], key: SortKey, books: Books, language: Language): number[] {
  if (key === 'amount' || key === 'vatAmount') return expenses.map((expense) => signed(expense, expense[key]));
  if (key === 'status') return expenses.map(({ status }) => ExpenseStatus.options.indexOf(status));
  const values = expenses.map((expense) => expense[key]);
  if (key === 'membershipId') return placesOf(values, (id) => books.memberships.get(id)?.name ?? '');
  return placesOf(values, (value) => (key === 'category' ? categoryLabel(books.project, value, language) : value));
}

/** By what a table's column shows. Rows that tie keep their order. */
export function sortedBy(
  expenses: readonly Expense[],
  { key, descending }: { key: SortKey; descending: boolean },
  books: Books,
  language: Language,
): Expense[] {
  const ranks = ranksOf(expenses, key, books, language);
  return expenses
    .map((expense, index) => ({ expense, rank: ranks[index] ?? 0 }))
    .sort((a, b) => (descending ? b.rank - a.rank : a.rank - b.rank))
    .map(({ expense }) => expense);
}
