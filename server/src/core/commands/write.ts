import { randomUUID } from 'node:crypto';
import type { Books, Changes } from '@set-defteri/domain/books';
import { totalsAfter } from '@set-defteri/domain/projects';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database';
import type { Loaded } from './load';
import { insertRows, ROW_TABLES } from './rows';
import type { CommandRecord } from './tables';

/** Rows never change in place, so new maps are a whole copy. */
export const copyOf = (books: Books): Books => ({
  project: books.project,
  memberships: new Map(books.memberships),
  expenses: new Map(books.expenses),
  advances: new Map(books.advances),
  closings: new Map(books.closings),
});

/** Each changed row once, however many commands touched it. Null where nothing changed. */
export function changesBetween(before: Books | null, after: Books | null | undefined): Changes | null {
  if (!after) return null;
  const changes: Changes = after.project === before?.project ? {} : { project: after.project };
  for (const table of ROW_TABLES) {
    const rows = [...after[table].values()].filter((row) => row !== before?.[table].get(row.id));
    if (rows.length > 0) Object.assign(changes, { [table]: rows });
  }
  return Object.keys(changes).length > 0 ? changes : null;
}

function commitOf(projectId: string, loaded: Loaded, changes: Changes): RawBuilder<unknown>[] {
  let { counter } = loaded;
  const project = changes.project && { ...changes.project, position: ++counter };
  const rows = ROW_TABLES.flatMap((table) => {
    const changed = changes[table];
    if (!changed) return [];
    const position = sql`${counter} + ordinality`;
    counter += changed.length;
    return insertRows(table, changed, { projectId, position }, 'project_id, id');
  });

  const { expenses = [] } = changes;
  const replaced = expenses.flatMap(({ id }) => loaded.books?.expenses.get(id) ?? []);
  const totals = totalsAfter(loaded.totals, replaced, expenses);
  const stamp = randomUUID().slice(-12);
  return [
    project
      ? insertRows('projects', [project], { counter, stamp, totals }, 'id')
      : sql`update projects set counter = ${counter}, stamp = ${stamp}, totals = ${totals} where id = ${projectId}`,
    sql`insert into commits values (${projectId}, ${counter}, ${stamp})`,
    ...rows,
  ];
}

/** One statement for a whole batch. */
export async function write(
  tx: Database,
  projectId: string,
  loaded: Loaded,
  changes: Changes | null,
  records: CommandRecord[],
): Promise<void> {
  const writes = changes ? commitOf(projectId, loaded, changes) : [];
  if (records.length > 0) writes.push(insertRows('commands', records, { projectId }));
  const steps = writes.map((step, index) => sql`step${sql.lit(index)} as (${step})`);
  if (steps.length > 0) await sql`with ${sql.join(steps)} select`.execute(tx);
}
