import { sql } from 'kysely';
import type { Database } from './connection';

/** Transactions that give the same name take turns, in whichever process they run. */
export async function lockUntilCommit(tx: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}
