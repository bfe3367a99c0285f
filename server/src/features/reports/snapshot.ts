import { applyChanges, type Books } from '@set-defteri/domain/books';
import { sql } from 'kysely';
import { loadBooks, ROW_TABLES, rowsWhere, type RowTable } from '../../core/commands';
import type { Database } from '../../core/database';

/** Rows arrive as one JSON text a statement, and a whole season would make one of hundreds of megabytes. */
const PAGE_LENGTH = 5000;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

async function readTable(tx: Database, books: Books, table: RowTable, after = BEFORE_EVERY_ID): Promise<void> {
  const page = sql`project_id = ${books.project.id} and id >= ${after} order by id limit ${PAGE_LENGTH}`;
  const { rows } = await tx.selectNoFrom(rowsWhere(table, page).as('rows')).executeTakeFirstOrThrow();
  applyChanges(books, { [table]: rows ?? [] });
  const last = rows?.[PAGE_LENGTH - 1];
  if (last) await readTable(tx, books, table, last.id);
}

/** All of a project's books at one moment, whatever is entered while they are read. Null where it is gone. */
export const snapshotOf = (db: Database, projectId: string): Promise<Books | null> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const books = await loadBooks(tx, projectId, {});
      if (books) for (const table of ROW_TABLES) await readTable(tx, books, table);
      return books;
    });
