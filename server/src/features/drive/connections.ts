import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Services } from '../../core/feature';
import { defineJob } from '../../core/jobs';
import { createSeal } from '../../core/keys';
import { DriveTrouble, type Drive, type DriveGrant, type DriveSpace } from '../../ports/drive';
import type { Connection } from './tables';

const revokeGrant = defineJob<Connection>('revoke-drive-grant', { maxAttempts: 10 });

export const driveConnected = (userId: string) =>
  sql<boolean>`exists (select from drive_connections where user_id = ${userId})`;

/** A consent that is under way ends too, or its link could still make the connection. */
export async function endDriveConnection(tx: Database, userId: string): Promise<void> {
  await tx.deleteFrom('driveConsents').where('userId', '=', userId).execute();
  const ended = await tx.deleteFrom('driveConnections').where('userId', '=', userId).returningAll().executeTakeFirst();
  if (ended) await revokeGrant.enqueue(tx, ended);
}

export type Connections = ReturnType<typeof createConnections>;

/** The one place where a refresh token is in the clear. */
export function createConnections({ db, settings, now }: Services, drive: Drive) {
  const tokens = createSeal<string>(settings.secret, 'drive-token');

  return {
    async save(tx: Database, userId: string, { account, refreshToken }: DriveGrant): Promise<void> {
      await endDriveConnection(tx, userId);
      const sealedToken = await tokens.seal(refreshToken);
      await tx.insertInto('driveConnections').values({ userId, account, sealedToken, isFull: false }).execute();
    },

    async open({ sealedToken }: Connection): Promise<DriveSpace> {
      const refreshToken = await tokens.open(sealedToken, now());
      if (!refreshToken) throw new DriveTrouble('revoked');
      return drive.open(refreshToken);
    },

    revocationJob: revokeGrant.handle(async ({ account, sealedToken }) => {
      // Revoking would also cut off whoever else has connected this Google account, or has connected it again.
      const inUse = await db.selectFrom('driveConnections').select('userId').where('account', '=', account).execute();
      const refreshToken = await tokens.open(sealedToken, now());
      if (refreshToken && inUse.length === 0) await drive.revoke(refreshToken);
    }),
  };
}
