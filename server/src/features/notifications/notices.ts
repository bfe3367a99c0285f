import type { Notice } from '@set-defteri/domain/books';
import { sql } from 'kysely';
import type { Database } from '../../core/database';

/** Passes over the crew once, then tells whose accounts a notice is for. Someone who has left is told nothing. */
export async function recipientsIn(tx: Database, projectId: string): Promise<(notice: Notice) => string[]> {
  // An invitation is to an address, whichever account has it.
  const userId = sql<string | null>`case status
    when 'active' then user_id when 'invited' then (select id from users where email = memberships.email) end`;
  const crew = await tx
    .selectFrom('memberships')
    .select(['id', 'role', 'status', userId.as('userId')])
    .where('projectId', '=', projectId)
    .execute();

  return ({ event, to }) =>
    crew
      .filter(({ id, role }) => (to === 'owners' ? role === 'owner' : id === to.membershipId))
      .filter(({ status }) => status === (event === 'invited' ? 'invited' : 'active'))
      .flatMap((membership) => membership.userId ?? []);
}
