import type { Expense } from '@set-defteri/domain/books';
import { sql, type Expression } from 'kysely';
import { rowsWhere, type Bookkeeper } from '../../core/commands';

/** Small enough that the crew's own commands never wait long for the project's lock. */
const ROWS_AT_ONCE = 1000;

type State = Expense['receiptState'];

async function move(books: Bookkeeper, projectId: string, from: State, to: State, which: Expression<unknown>) {
  const matching = sql`project_id = ${projectId} and receipt_state = ${from} and ${which} limit ${ROWS_AT_ONCE}`;
  let found: Expense[];
  do {
    found = [];
    await books.amend(projectId, {}, async (_, tx) => {
      const { rows } = await tx.selectNoFrom(rowsWhere('expenses', matching).as('rows')).executeTakeFirstOrThrow();
      found = rows ?? [];
      return { expenses: found.map((expense) => ({ ...expense, receiptState: to })) };
    });
  } while (found.length === ROWS_AT_ONCE);
}

/** An expense that has moved on to another file meanwhile is left as it is. */
export async function markBackedUp(books: Bookkeeper, projectId: string, copied: { id: string; hash: string }[]) {
  if (copied.length === 0) return;
  const pairs = sql.join(copied.map(({ id, hash }) => sql`(${id}, ${hash})`));
  await move(books, projectId, 'stored', 'backed_up', sql`(id, receipt->>'hash') in (${pairs})`);
}

export const unmarkAll = (books: Bookkeeper, projectId: string) =>
  move(books, projectId, 'backed_up', 'stored', sql`true`);
