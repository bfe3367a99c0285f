import {
  disconnectDrive,
  finishDriveConnection,
  getDriveStatus,
  startDriveConnection,
  type DriveFailure,
  type DriveStatus,
} from '@set-defteri/domain/drive';
import type { Bookkeeper } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Feature, Services } from '../../core/feature';
import { Refused, route } from '../../core/http';
import type { Drive } from '../../ports/drive';
import type { Notify } from '../notifications';
import { backupJob } from './backup';
import { createConnections, endDriveConnection } from './connections';
import { consentRoutes } from './consent';
import { nightlyCheck, triggerBackups } from './triggers';

export { driveConnected, endDriveConnection } from './connections';

const WITHOUT_DRIVE: Feature = {
  routes: [startDriveConnection, finishDriveConnection, disconnectDrive, getDriveStatus].map((endpoint) =>
    route(endpoint, () => Promise.reject(new Refused<DriveFailure>(409, 'drive_off'))),
  ),
};

async function statusOf(db: Database, drive: Drive, userId: string): Promise<DriveStatus> {
  const connection = await db
    .selectFrom('driveConnections')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!connection) return { state: 'disconnected', account: null, folders: [] };

  const { account, isFull } = connection;
  const folders = await db
    .selectFrom('driveFolders')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(['driveFolders.id', 'projectId', 'name as projectName'])
    .where((folder) => folder.and({ userId, account, created: true }))
    .orderBy('createdAt', 'desc')
    .execute();
  return {
    state: isFull ? 'full' : 'connected',
    account,
    folders: folders.map(({ id, ...project }) => ({ ...project, url: drive.folderUrl(id) })),
  };
}

export function driveBackup(services: Services, books: Bookkeeper, notify: Notify): Feature {
  const { db, drive } = services;
  if (!drive) return WITHOUT_DRIVE;
  const connections = createConnections(services, drive);
  triggerBackups(services, books);

  return {
    routes: [
      ...consentRoutes(services, drive, connections),
      route(disconnectDrive, ({ user }) => db.transaction().execute((tx) => endDriveConnection(tx, user.id))),
      route(getDriveStatus, ({ user }) => statusOf(db, drive, user.id)),
    ],
    jobs: [backupJob(services, connections, books, notify), nightlyCheck(services), connections.revocationJob],
  };
}
