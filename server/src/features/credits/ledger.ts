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

/** A person's orders and charges take turns, so each sees what the others have claimed. Undefined where they are gone. */
export const lockPayer = (tx: Database, userId: string | null) =>
  tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();

/** Pays for a report with one credit, or answers false. A report that is paid for is not charged again. */
export async function spendCredit(
  tx: Transaction<Tables>,
  userId: string,
  reportId: string,
  now: Instant,
): Promise<boolean> {
  await lockPayer(tx, userId);
  const charge = { reason: 'report', subjectId: reportId } as const;
  const paid = await tx
    .selectFrom('creditEntries')
    .select('id')
    .where((entry) => entry.and(charge))
    .executeTakeFirst();
  if (paid) return true;
  if ((await creditBalance(tx, userId)) < 1) return false;
  await addCredits(tx, { ...charge, userId, change: -1, createdAt: now });
  return true;
}
