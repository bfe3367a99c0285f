import { applyChanges, type Books } from '@set-defteri/domain/books';
import { sql } from 'kysely';
import type { Database } from '../database';
import { load } from './load';
import { ROW_TABLES, rowsWhere } from './rows';

/** Rows arrive as one JSON text a statement, and a whole season would make one of hundreds of megabytes. */
const PAGE_LENGTH = 5000;

async function readAll(tx: Database, projectId: string): Promise<Books | null> {
  const { books, counter } = await load(tx, projectId, []);
  for (let after = 0; books && after < counter; after += PAGE_LENGTH) {
    const page = sql`project_id = ${projectId} and position > ${after} and position <= ${after + PAGE_LENGTH}`;
    const tables = ROW_TABLES.map((table) => rowsWhere(table, page).as(table));
    const found = await tx.selectNoFrom(tables).executeTakeFirstOrThrow();
    for (const table of ROW_TABLES) applyChanges(books, { [table]: found[table] ?? [] });
  }
  return books;
}

/** All of a project's books at one moment, whatever is entered while they are read. Null where it is gone. */
export const snapshotOf = (db: Database, projectId: string): Promise<Books | null> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((tx) => readAll(tx, projectId));
