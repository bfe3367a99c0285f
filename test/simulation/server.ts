import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { pino } from 'pino';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../server/dev/database';
import { createCollectingMonitor, createMailOutbox } from '../../server/dev/stand-ins';
import { createServer } from '../../server/src/create-server';
import { createInvitationProof } from '../../server/src/features/accounts';

/** So few that a dozen rows cross several page edges. */
const ROWS_PER_REPLY = 4;

const fileStoreOn = (files) => ({
  put: async (key, bytes) => void files.set(key, bytes),
  get: async (key) => (files.has(key) ? Readable.from([files.get(key)]) : null),
});

/** Every table's rows as text, which is what `pg_dump` keeps, at a hundredth of its cost. */
async function backupsOf(db) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const tables = rows.map(({ tablename }) => sql.id(tablename));
  // Within one statement, foreign keys are checked at its end.
  const atOnce = (steps) =>
    sql`with ${sql.join(steps.map((step, index) => sql`${sql.id(`step${index}`)} as (${step})`))} select`.execute(db);

  return async function backUp() {
    const dumps = tables.map((table) => sql`(select array_agg(t)::text from ${table} t)`);
    const [{ texts }] = (await sql`select array[${sql.join(dumps)}] as texts`.execute(db)).rows;
    const refill = (table, index) =>
      sql`insert into ${table} overriding system value select * from unnest(${texts[index]}::${table}[])`;
    return async function restore() {
      await atOnce(tables.map((table) => sql`delete from ${table}`));
      await atOnce(tables.map(refill));
    };
  };
}

/** The real server on a database of its own. Only its files are in memory. */
export async function startServer(now) {
  const databaseUrl = new URL(scratchDatabaseUrl());
  await createDatabase(databaseUrl.href);
  // PostgreSQL itself never crashes here, so no commit need wait for the disk.
  databaseUrl.searchParams.set('options', '-c synchronous_commit=off');

  const url = 'https://set-defteri.test';
  const settings = {
    databaseUrl: databaseUrl.href,
    publicUrl: url,
    secret: 'simulation',
    rowsPerReply: ROWS_PER_REPLY,
  };
  const [files, monitor] = [new Map(), createCollectingMonitor()];
  const ports = { files: fileStoreOn(files), mail: createMailOutbox(), monitor, log: pino({ level: 'silent' }), now };
  const server = await createServer(settings, ports);
  const all = (table) =>
    sql`(select coalesce(json_agg(t order by t::text), '[]') from ${sql.id(table)} t) as ${sql.id(table)}`;

  return {
    url,
    files,
    backUp: await backupsOf(server.db),

    async answer({ address, method, headers, body }) {
      const reply = await server.http.inject({ url: address, method, headers, payload: body });
      if (reply.statusCode >= 500)
        throw new Error(`The server failed on ${address}`, { cause: monitor.reports.at(-1) });
      return { status: reply.statusCode, text: async () => reply.body };
    },

    /** Whole tables, straight from the database and under their column names. */
    read: async (...tables) => (await sql`select ${sql.join(tables.map(all))}`.execute(server.db)).rows[0],

    async proofOf(email) {
      return new URL(await createInvitationProof({ settings, now }).linkFor(email)).searchParams.get('invitation');
    },

    async close() {
      await server.close();
      await dropDatabase(databaseUrl.href);
    },
  };
}
