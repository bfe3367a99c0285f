import * as argon2id from '@node-rs/argon2';
import { changePassword, deleteAccount, updateAccount, type User } from '@set-defteri/domain/accounts';
import type { Database } from '../../core/database';
import type { Services } from '../../core/feature';
import { route, type Route } from '../../core/http';
import { removeFiles } from './jobs';
import { refusal } from './refusal';
import { replacePassword } from './replace-password';
import type { Account } from './tables';

/** What a change of account does to the projects' books. */
export interface AccountBooks {
  renameAccount(tx: Database, userId: string, name: string): Promise<void>;
  /** Answers with the ids of the projects that it deleted. */
  closeAccount(tx: Database, user: User): Promise<string[]>;
}

export function ownAccountRoutes({ db, rateLimit }: Services, books: AccountBooks): Route[] {
  const guesses = rateLimit('own-password', { times: 10, perMinutes: 15 });

  async function confirm(user: User, password: string): Promise<Account> {
    await guesses.spend(user.id);
    const account = await db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst();
    if (!account || !(await argon2id.verify(account.passwordHash, password))) throw refusal('password_wrong');
    return account;
  }

  return [
    route(updateAccount, async ({ user, body: { name, language } }) => {
      if (!name && !language) return user;
      await db.transaction().execute(async (tx) => {
        await tx.updateTable('users').set({ name, language }).where('id', '=', user.id).execute();
        if (name) await books.renameAccount(tx, user.id, name);
      });
      return { ...user, name: name ?? user.name, language: language ?? user.language };
    }),

    route(changePassword, async ({ user, sessionId, body }) => {
      const account = await confirm(user, body.currentPassword);
      const changed = await replacePassword(db, account, body.password, { keptSessionId: sessionId });
      if (!changed) throw refusal('password_wrong');
    }),

    route(deleteAccount, async ({ user, body }) => {
      await confirm(user, body.password);
      await db.transaction().execute(async (tx) => {
        const projectIds = await books.closeAccount(tx, user);
        // All else that belongs to the person goes with this row, by its foreign key.
        await tx.deleteFrom('users').where('id', '=', user.id).execute();
        await removeFiles.enqueue(tx, {
          prefixes: [`users/${user.id}/`, ...projectIds.map((id) => `projects/${id}/`)],
        });
      });
    }),
  ];
}
