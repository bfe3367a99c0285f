import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import { defineJob } from '../../core/jobs';

/** `after` is the position of the last expense that the run before came to. */
export const backUp = defineJob<{ projectId: string; after: number }>('back-up-to-drive', { maxAttempts: 10 });

/** One run at a time for each project, and behind mail and pushes. */
export const queueBackup = (db: Database, projectId: string, after = 0): Promise<void> =>
  backUp.enqueue(db, { projectId, after }, { key: projectId, priority: 1 });

/** The projects that have a Drive to go to. Someone who is no longer an owner is sent no more receipts. */
export const targetsIn = (db: Database) =>
  db
    .selectFrom('projects')
    .innerJoin('memberships as holder', (join) =>
      join.onRef('holder.projectId', '=', 'projects.id').onRef('holder.id', '=', 'driveMembershipId'),
    )
    .innerJoin('users', 'users.id', 'holder.userId')
    .innerJoin('driveConnections', 'driveConnections.userId', 'users.id')
    .where((row) => row.and({ driveBackup: true, role: 'owner', status: 'active' }))
    .select(['projectId', 'projects.name as projectName', 'currency', 'language'])
    .selectAll('driveConnections');

type Targets = ReturnType<typeof targetsIn>;
export type Target = InferResult<Targets>[number];

export async function queueBackups(db: Database, narrow: (targets: Targets) => Targets): Promise<void> {
  for (const { projectId } of await narrow(targetsIn(db)).execute()) await queueBackup(db, projectId);
}

/** Worded exactly as the index that serves it. */
export const NOT_BACKED_UP = sql<boolean>`receipt_state = 'stored' and not deleted`;
