import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const { username } = userInfo();
const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost/set_defteri';
const NO_SERVER = `No PostgreSQL server answers. Start one, or set ${EXAMPLE}`;
const NEEDS_PASSWORD = `PostgreSQL wants the right password. Set ${EXAMPLE}`;

const FIXES: Record<string, string> = {
  ENOENT: NO_SERVER,
  ENOTFOUND: NO_SERVER,
  EAI_AGAIN: NO_SERVER,
  ETIMEDOUT: NO_SERVER,
  ECONNREFUSED: NO_SERVER,
  '28P01': NEEDS_PASSWORD,
  '28000': 'PostgreSQL has no role ROLE. Run: sudo -u postgres createuser --createdb ROLE',
  '42501': `ROLE may not create a database. Run: sudo -u postgres psql -c 'alter role "ROLE" createdb'`,
};

if (process.env.DATABASE_URL && !URL.parse(process.env.DATABASE_URL)?.protocol.startsWith('postgres')) {
  console.error(`DATABASE_URL is not a PostgreSQL address. Set it like ${EXAMPLE}, with the password percent-encoded`);
  process.exit(1);
}

const roleIn = (url: URL) => url.searchParams.get('user') || url.username || process.env.PGUSER || username;

/** The one line that tells a newcomer what to do, where the error is one of PostgreSQL's set-up. */
export function fixFor(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error.message.startsWith('SASL')) return NEEDS_PASSWORD;
  const role = roleIn(new URL(databaseUrl()));
  return 'code' in error ? FIXES[String(error.code)]?.replaceAll('ROLE', role) : undefined;
}

/** `DATABASE_URL`, or the local server's socket as the current user. With a name, that database on the same server. */
export function databaseUrl(name?: string): string {
  const socketFolder = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
  const url = new URL(process.env.DATABASE_URL || `postgres://${username}@localhost?host=${socketFolder}`);
  // Unlike psql, pg takes the current user from $USER, which a container may lack.
  if (!url.username) url.searchParams.set('user', roleIn(url));
  url.pathname = `/${name ?? (url.pathname.slice(1) || 'set_defteri')}`;
  return url.href;
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const nameIn = (url: string) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export const createDatabase = (url: string, templateUrl = databaseUrl('template0')): Promise<void> =>
  run(databaseUrl('postgres'), `create database ${nameIn(url)} template ${nameIn(templateUrl)} encoding 'UTF8'`);

export const dropDatabase = (url: string): Promise<void> =>
  run(databaseUrl('postgres'), `drop database if exists ${nameIn(url)} with (force)`);

const NO_SUCH_DATABASE = '3D000';

export const ensureDatabase = (url: string): Promise<void> =>
  run(url, 'select').catch((error: pg.DatabaseError) =>
    error.code === NO_SUCH_DATABASE ? createDatabase(url) : Promise.reject(error),
  );

/** The address of a database that does not exist yet, for a test or a benchmark. */
export const scratchDatabaseUrl = (): string => databaseUrl(`set_defteri_scratch_${crypto.randomUUID().slice(-12)}`);
