import type { Instant } from '@set-defteri/domain/calendar';
import { sql, type Transaction } from 'kysely';
import type { Database, Tables } from '../../core/database';
import type { LedgerEntry } from './tables';

/** The balance, as part of a query. */
export const creditsOf = (userId: string) =>
  sql<number>`(select coalesce(sum(change), 0) from credit_entries where user_id = ${userId})`;

export const creditBalance = async (db: Database, userId: string): Promise<number> =>
  (await db.selectNoFrom(creditsOf(userId).as('balance')).executeTakeFirstOrThrow()).balance;

/** Grants credits, or with a negative change takes them back, even below zero. */
export async function addCredits(db: Database, entry: LedgerEntry): Promise<void> {
  await db.insertInto('creditEntries').values(entry).execute();
}

/** Pays for a report with one credit, or answers false. A report that is paid for is not charged again. */
export async function spendCredit(
  trx: Transaction<Tables>,
  userId: string,
  reportId: string,
  now: Instant,
): Promise<boolean> {
  // Two devices take turns here, so the second sees what the first has spent.
  await sql`select from users where id = ${userId} for no key update`.execute(trx);
  const charge = { reason: 'report', subjectId: reportId } as const;
  const paid = await trx
    .selectFrom('creditEntries')
    .select('id')
    .where((entry) => entry.and(charge))
    .executeTakeFirst();
  if (paid) return true;
  if ((await creditBalance(trx, userId)) < 1) return false;
  await addCredits(trx, { ...charge, userId, change: -1, createdAt: now });
  return true;
}
