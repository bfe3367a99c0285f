import { applyChanges, emptyBooks, type Books, type Needs, type Project } from '@set-defteri/domain/books';
import { NO_TOTALS, type Totals } from '@set-defteri/domain/projects';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database';
import { projectWhere, ROW_TABLES, rowsWhere, type RowOf, type RowTable } from './rows';
import type { CommandRecord } from './tables';

/** Besides what a rule can need: a person's membership, and commands that may have run before. */
export interface Wanted extends Needs {
  userId?: string;
  commandIds?: string[];
}

export interface Loaded {
  /** Null where there is no such project. */
  books: Books | null;
  counter: number;
  totals: Totals;
  earlier: Pick<CommandRecord, 'id' | 'userId' | 'refusal'>[];
}

type Ids = (string | undefined)[];
type Condition = RawBuilder<unknown> | false;

function among(ids: Ids, condition: (anyOfThem: RawBuilder<unknown>) => RawBuilder<unknown>): Condition {
  const named = [...new Set(ids)].filter(Boolean);
  return named.length > 0 && condition(sql`any(${named}::uuid[])`);
}

/**
 * Written so that no index can serve it, which leaves the rows to be found by their ids. Until it is analysed, PostgreSQL
 * takes a growing project for a tiny one, and would read all of it for every batch.
 */
const within = (projectId: string) => sql`project_id is not distinct from ${projectId}`;

function conditionsFor(projectId: string, wanted: Wanted[]): Record<RowTable, Condition[]> {
  const ids = (key: Exclude<keyof Wanted, 'wholeCrew'>): Ids => wanted.flatMap((one) => one[key]);
  const inProject = sql`project_id = ${projectId}`;
  const [statementOf, drawnOn, expenseIds] = [ids('statementOf'), ids('drawnOn'), ids('expenseId')];
  const inStatement = among(statementOf, (any) => sql`membership_id = ${any}`);
  const namedExpenses = among(expenseIds, (any) => sql`id = ${any}`);
  return {
    memberships: [
      wanted.some((one) => one.wholeCrew) && inProject,
      among([...ids('membershipId'), ...statementOf], (any) => sql`${inProject} and id = ${any}`),
      among(ids('userId'), (any) => sql`user_id = ${any}`),
    ],
    closings: [inStatement, among(ids('closingId'), (any) => sql`id = ${any}`)],
    advances: [
      among(ids('advanceIds'), (any) => sql`id = ${any}`),
      namedExpenses &&
        sql`id = any(array(select advance_id from expenses where ${within(projectId)} and ${namedExpenses}))`,
      among(drawnOn, (any) => sql`source_advance_id = ${any}`),
      among(statementOf, (any) => sql`to_membership_id = ${any} or kind = 'handover' and from_membership_id = ${any}`),
    ],
    expenses: [inStatement, namedExpenses, among(drawnOn, (any) => sql`advance_id = ${any}`)],
  };
}

type Found = { [T in RowTable]?: RowOf<T>[] | null } & {
  project: Project | null;
  counter: number | null;
  totals: Totals | null;
  earlier: Loaded['earlier'] | null;
};

/** One statement, and so one moment of the books. */
export async function load(db: Database, projectId: string, wanted: Wanted[]): Promise<Loaded> {
  const tables = Object.entries(conditionsFor(projectId, wanted)).flatMap(([table, conditions]) => {
    const any = conditions.filter((condition) => condition !== false);
    const matching = sql`${within(projectId)} and (${sql.join(any, sql` or `)})`;
    return any.length > 0 ? [sql`${rowsWhere(table as RowTable, matching)} as ${sql.raw(table)}`] : [];
  });
  const commandIds = wanted.flatMap((one) => one.commandIds ?? []);
  const earlier = sql`(select json_agg(found) from (
    select id, user_id as "userId", refusal from commands where ${within(projectId)} and id = any(${commandIds})
  ) found) as earlier`;

  const { rows } = await sql<Found>`
    select counter, totals, ${projectWhere(sql`id = ${projectId}`)} as project, ${sql.join([earlier, ...tables])}
    from (select) always left join projects on id = ${projectId}`.execute(db);
  const [found] = rows;

  const books = found?.project ? emptyBooks(found.project) : null;
  if (books) for (const table of ROW_TABLES) applyChanges(books, { [table]: found?.[table] ?? [] });
  return { books, counter: found?.counter ?? 0, totals: found?.totals ?? NO_TOTALS, earlier: found?.earlier ?? [] };
}

/** Null where there is no such project. It checks nobody's access: see `requireMember`. */
export async function loadBooks(db: Database, projectId: string, needs: Needs): Promise<Books | null> {
  const { books } = await load(db, projectId, [needs]);
  return books;
}
