import type { Instant } from '@set-defteri/domain/calendar';
import { getLastSync } from '@set-defteri/domain/sync';
import { requireOwner } from '../../core/commands';
import type { Database } from '../../core/database';
import { route, type Route } from '../../core/http';

declare module '../../core/database/connection' {
  interface Tables {
    lastSyncs: { userId: string; syncedAt: Instant };
  }
}

/** Kept to the minute, so that most idle syncs write nothing. */
const PRECISION_MS = 60_000;

export async function noteSync(db: Database, userId: string, noted: Instant | null, syncedAt: Instant): Promise<void> {
  if (noted !== null && syncedAt - noted < PRECISION_MS) return;
  await db
    .insertInto('lastSyncs')
    .values({ userId, syncedAt })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ syncedAt }))
    .execute();
}

export const lastSyncRoute = (db: Database): Route =>
  route(getLastSync, async ({ user, params: { projectId, membershipId } }) => {
    await requireOwner(db, projectId, user.id);
    const last = await db
      .selectFrom('memberships')
      .innerJoin('lastSyncs', 'lastSyncs.userId', 'memberships.userId')
      .select('syncedAt')
      .where((row) => row.and({ projectId, id: membershipId, status: 'active' }))
      .executeTakeFirst();
    return last ?? { syncedAt: null };
  });
