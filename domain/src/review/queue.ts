import type { Books, Expense } from '../books';
import { duplicatesIn, sharesClueWith } from '../duplicates';
import { newestFirst, sortedBy } from '../expenses';
import type { Totals } from '../projects';
import { flagsOf, type Flag, type Twin } from './flags';

export interface Queued {
  expense: Expense;
  flags: Flag[];
}

const awaitsReview = ({ status, deleted }: Expense): boolean => status === 'submitted' && !deleted;

/** Paper reaches the desk in one bag a person, so the queue goes person by person, each from their oldest. */
const inDeskOrder = (expenses: Expense[], books: Books) =>
  sortedBy(expenses.sort(newestFirst).reverse(), { key: 'membershipId', descending: false }, books, 'tr');

/**
 * Reads the queue off one project's books, as often as they change. Seeking twins in a whole season is too slow to
 * repeat after each verdict, so it seeks again only near the rows that have changed since its last reading.
 */
export function createQueueReader(): (books: Books, totals: Totals) => Queued[] {
  const twins = new Map<string, Twin | undefined>();
  let before: Expense[] = [];

  return (books, totals) => {
    // A changed row keeps its place in the table.
    const rows = [...books.expenses.values()];
    const gone = before.filter((row, place) => row !== rows[place]);
    const come = rows.filter((row, place) => row !== before[place]);
    before = rows;

    const waiting = inDeskOrder(rows.filter(awaitsReview), books);
    const affected = waiting.filter(sharesClueWith([...gone, ...come]));
    const near = rows.filter(sharesClueWith(affected));
    const duplicateOf = duplicatesIn({ expenses: new Map(near.map((row) => [row.id, row])) });
    for (const expense of affected) {
      const match = duplicateOf(expense);
      twins.set(expense.id, match && { twinId: match.of.id, certainty: match.certainty });
    }

    const { project } = books;
    return waiting.map((expense) => ({
      expense,
      flags: flagsOf(expense, { project, totals, twin: twins.get(expense.id) }),
    }));
  };
}
