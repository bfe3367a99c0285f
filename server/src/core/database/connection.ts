import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

/** Each feature adds its own tables, by declaration merging. */
export interface Tables {}

/** The database, or a transaction in it. */
export type Database = Kysely<Tables>;

const types = new pg.TypeOverrides();
// A day has no time zone, and every amount, sum and instant fits a safe integer.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A statement that starts with `-- prepared NAME` is planned once a connection. Its text must never vary. */
class PreparingClient extends pg.Client {
  override query(...[statement, ...rest]: unknown[]): never {
    const name = typeof statement === 'string' && /^-- prepared (\w+)/.exec(statement)?.[1];
    return super.query(...([name ? { name, text: statement } : statement, ...rest] as [string])) as never;
  }
}

/** A process that freezes or loses power in a transaction would otherwise keep its project locked for hours. */
const onConnect = (client: pg.ClientBase) => client.query(`set idle_in_transaction_session_timeout = '15s'`);

export function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    Client: PreparingClient,
    types,
    onConnect,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    ...config,
  });
  // A cut connection fails its query and is replaced. Unheard, its error would end the process.
  const noteLoss = (err: Error) => log.warn({ err }, 'A database connection was lost');
  return pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
}

export const databaseOn = (pool: pg.Pool): Database =>
  new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
