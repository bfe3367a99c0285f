import { isOwner, type Membership } from '@set-defteri/domain/books';
import type { Database } from '../database';
import { notFound, Refused } from '../http';

/** To someone who is not in it, a project does not exist. */
export const requireMember = (db: Database, projectId: string, userId: string): Promise<Membership> =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where((row) => row.and({ projectId, userId, status: 'active' }))
    .executeTakeFirstOrThrow(notFound);

export async function requireOwner(db: Database, projectId: string, userId: string): Promise<Membership> {
  const me = await requireMember(db, projectId, userId);
  if (!isOwner(me)) throw new Refused(403, 'not_allowed');
  return me;
}
