import { randomUUID } from 'node:crypto';
import type { AccountFailure, User } from '@set-defteri/domain/accounts';
import type { Books, Changes, Membership, Needs } from '@set-defteri/domain/books';
import { fateWithout, withoutAccount } from '@set-defteri/domain/team';
import { sql } from 'kysely';
import type { Database } from '../database';
import { Refused } from '../http';

export type Amendment = (books: Books, tx: Database) => Changes | Promise<Changes>;
type AmendIn = (tx: Database, projectId: string, needs: Needs, amendment: Amendment) => Promise<void>;

async function eraseFromHistory(tx: Database, projectId: string, email: string, { expenses: drafts = [] }: Changes) {
  await sql`update commands set intent = null where project_id = ${projectId} and (
    type = 'invitation.send' and intent->>'email' = ${email}
    or type = 'expense.save' and subject_id = any(${drafts.map(({ id }) => id)})
  )`.execute(tx);
}

/** What a change to an account does to the books, in the transaction that changes the account. */
export function accountChanges(amendIn: AmendIn) {
  async function amendEach(tx: Database, userId: string, amend: (own: Membership, books: Books) => Promise<Changes>) {
    const memberships = tx.selectFrom('memberships').select(['projectId', 'id']).where('userId', '=', userId);
    // Always in the same order, so that two teammates' changes cannot each wait for the other's lock.
    for (const { projectId, id } of await memberships.orderBy('projectId').execute()) {
      await amendIn(tx, projectId, { wholeCrew: true, statementOf: id }, (books) => {
        const own = books.memberships.get(id);
        return own ? amend(own, books) : {};
      });
    }
  }

  return {
    /** Books that the person has left keep the name that they knew. */
    renameAccount: (tx: Database, userId: string, name: string): Promise<void> =>
      amendEach(tx, userId, async (own) => (own.status === 'active' ? { memberships: [{ ...own, name }] } : {})),

    /** Answers with the ids of the projects that went with the account. */
    async closeAccount(tx: Database, user: Pick<User, 'id' | 'email'>): Promise<string[]> {
      const deletedIds: string[] = [];
      await amendEach(tx, user.id, async (own, books) => {
        const projectId = books.project.id;
        const fate = fateWithout(books, user.id);
        if (fate === 'needs_owner') throw new Refused<AccountFailure>(409, 'hand_over_first');
        if (fate === 'deleted') {
          await tx.deleteFrom('commands').where('projectId', '=', projectId).execute();
          await tx.deleteFrom('projects').where('id', '=', projectId).execute();
          deletedIds.push(projectId);
          return {};
        }
        const changes = withoutAccount(books, own, randomUUID());
        await eraseFromHistory(tx, projectId, user.email, changes);
        return changes;
      });
      await tx.deleteFrom('commands').where('userId', '=', user.id).where('membershipId', 'is', null).execute();
      return deletedIds;
    },
  };
}
