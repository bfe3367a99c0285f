import { withoutAddress, type Changes, type Membership } from '@set-defteri/domain/books';
import type { Totals } from '@set-defteri/domain/projects';
import type { ProjectPage, SyncRequest } from '@set-defteri/domain/sync';
import { sql } from 'kysely';
import { expenseColumnsWhere, openTo, projectWhere, rowsWhere, type Commit } from '../../core/commands';
import type { Database } from '../../core/database';
import { jsonObject, jsonOf, type JsonText } from '../../core/http';
import { readCursor, writeCursor, type Cursor } from './cursor';

const PAGED_TABLES = ['closings', 'advances', 'expenses'] as const;
type PagedTable = (typeof PAGED_TABLES)[number];

/** A person's membership, with its project's latest commit. */
export interface Seat extends Commit, Pick<Membership, 'id' | 'role'> {
  projectId: string;
}

interface Pull {
  seat: Seat;
  /** Null starts from zero. */
  from: Cursor | null;
  restart: ProjectPage['restart'];
  maxRows: number;
  expensesByColumn: boolean;
}

/** The last position on a page that cannot hold everything. */
interface Edge {
  place: number;
  remaining: number;
}

const unseen = ({ seat, from }: Pull, table: PagedTable) =>
  sql`project_id = ${seat.projectId} and position > ${from?.place ?? 0} and ${openTo(seat, table)}`;

async function edgeOf(db: Database, pull: Pull): Promise<Edge | undefined> {
  if (pull.seat.counter - (pull.from?.place ?? 0) <= pull.maxRows) return undefined;
  const each = PAGED_TABLES.map((table) => sql`from ${sql.raw(table)} where ${unseen(pull, table)}`);
  const firsts = each.map((rows) => sql`(select position ${rows} order by position limit ${pull.maxRows})`);
  const counts = each.map((rows) => sql`(select count(*) ${rows})`);
  const { rows } = await sql<Edge>`
    select position as place, ${sql.join(counts, sql` + `)} - ${pull.maxRows} as remaining
    from (${sql.join(firsts, sql` union all `)}) firsts
    order by position offset ${pull.maxRows - 1} limit 1`.execute(db);
  return rows.find(({ remaining }) => remaining > 0);
}

type Written = { [Name in keyof Changes]-?: JsonText<Changes[Name]> | null };

interface Found extends Commit, Written {
  expenseColumns?: JsonText<ProjectPage['expenseColumns']> | null;
  totals: JsonText<Totals>;
  cursorStamp: string | null;
}

/** One statement, so that the rows, the totals and the cursor are of one moment. */
async function find(db: Database, pull: Pull, edge: Edge | undefined, seen: Commit | null): Promise<Found | undefined> {
  const { seat, from } = pull;
  const { projectId } = seat;
  const isNew = sql`position > ${from?.counter ?? 0}`;
  const onPage = edge ? sql`position <= ${edge.place}` : sql`true`;
  const paged = PAGED_TABLES.map((table) => {
    const wanted = sql`${unseen(pull, table)} and ${onPage}`;
    return table === 'expenses' && pull.expensesByColumn
      ? sql`${expenseColumnsWhere(wanted)}::text as expense_columns`
      : sql`${rowsWhere(table, wanted)}::text as ${sql.raw(table)}`;
  });
  const { rows } = await sql<Found>`
    select counter, stamp, totals::text, ${sql.join(paged)},
      ${projectWhere(sql`id = ${projectId} and ${isNew}`)}::text as project,
      ${rowsWhere('memberships', sql`project_id = ${projectId} and ${isNew}`)}::text as memberships,
      (select stamp from commits where project_id = ${projectId} and counter = ${seen?.counter ?? 0}) as cursor_stamp
    from projects where id = ${projectId}`.execute(db);
  return rows[0];
}

/** Members see their teammates' names, and never their addresses. */
function crewFor(seat: Seat, crew: Written['memberships']) {
  if (!crew || seat.role === 'owner') return crew ?? undefined;
  const memberships: Membership[] = JSON.parse(crew);
  return jsonOf(memberships.map((one) => (one.id === seat.id ? one : withoutAddress(one))));
}

/** Null where the project has just been deleted. `seen` is the latest commit that the device knows of. */
async function pageOf(db: Database, pull: Pull, seen: Commit | null): Promise<JsonText<ProjectPage> | null> {
  const { seat, restart } = pull;
  const edge = await edgeOf(db, pull);
  const found = await find(db, pull, edge, seen);
  if (!found) return null;
  if (seen && seen.stamp !== found.cursorStamp)
    return pageOf(db, { ...pull, from: null, restart: 'server_restored' }, null);

  const { counter, stamp, totals } = found;
  return jsonObject<ProjectPage>({
    projectId: jsonOf(seat.projectId),
    restart: jsonOf(restart),
    cursor: jsonOf(writeCursor({ place: edge?.place ?? counter, counter, stamp, role: seat.role })),
    remaining: jsonOf(edge?.remaining ?? 0),
    totals,
    expenseColumns: found.expenseColumns ?? undefined,
    changes: jsonObject<Changes>({
      project: found.project ?? undefined,
      memberships: crewFor(seat, found.memberships),
      closings: found.closings ?? undefined,
      advances: found.advances ?? undefined,
      expenses: found.expenses ?? undefined,
    }),
  });
}

/** A page for each project that has changed since its cursor. An idle sync reads nothing here. */
export async function pagesSince(db: Database, seats: Seat[], request: SyncRequest, rowsInAll: number) {
  const { cursors, expensesByColumn = false } = request;
  const behind = seats.filter((seat) => cursors[seat.projectId] !== writeCursor({ ...seat, place: seat.counter }));
  const maxRows = Math.ceil(rowsInAll / behind.length);
  const pages: JsonText<ProjectPage>[] = [];
  for (const seat of behind) {
    const sent = cursors[seat.projectId];
    const seen = sent ? readCursor(sent) : null;
    const from = seen?.role === seat.role ? seen : null;
    const why = seen ? 'role_changed' : 'server_restored';
    const restart = sent && !from ? why : null;
    const page = await pageOf(db, { seat, from, restart, maxRows, expensesByColumn }, seen);
    if (page) pages.push(page);
  }
  return pages;
}
