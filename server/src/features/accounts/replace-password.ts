import * as argon2id from '@node-rs/argon2';
import type { Database } from '../../core/database';
import type { Account } from './tables';

interface Options {
  /** For a change that proves the address. It runs in the same transaction, unless the address was proved before. */
  onFirstProof?: (tx: Database, userId: string) => Promise<void>;
  keptSessionId?: string;
}

/** Ends the account's sessions too. Null where its password has changed since `account` was read. */
export async function replacePassword(
  db: Database,
  account: Account,
  password: string,
  { onFirstProof, keptSessionId }: Options,
): Promise<Account | null> {
  const passwordHash = await argon2id.hash(password);
  return db.transaction().execute(async (tx) => {
    const changed = await tx
      .updateTable('users')
      .set({ passwordHash, emailProved: onFirstProof && true })
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .returningAll()
      .executeTakeFirst();
    if (!changed) return null;
    await tx
      .deleteFrom('sessions')
      .where('userId', '=', account.id)
      .where('id', 'is distinct from', keptSessionId ?? null)
      .execute();
    if (!account.emailProved) await onFirstProof?.(tx, account.id);
    return changed;
  });
}
