import { buffer } from 'node:stream/consumers';
import { backupFileName } from '@set-defteri/domain/drive';
import { sql } from 'kysely';
import type { Bookkeeper } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Services } from '../../core/feature';
import type { JobHandler } from '../../core/jobs';
import { DriveTrouble, type DriveSpace } from '../../ports/drive';
import type { Notify } from '../notifications';
import type { Connections } from './connections';
import { createFolderFinder } from './folder';
import { markBackedUp } from './receipt-states';
import { backUp, NOT_BACKED_UP, queueBackup, targetsIn, type Target } from './targets';

/** A run is short, so that a season's backlog holds up neither other projects nor a shutdown. */
const FILES_PER_RUN = 10;

const waitingReceipts = (db: Database, projectId: string, after: number) =>
  db
    .selectFrom('expenses')
    .innerJoin('memberships', (join) =>
      join.on('memberships.projectId', '=', projectId).onRef('memberships.id', '=', 'membershipId'),
    )
    .innerJoin('receiptFiles', (join) =>
      join.on('receiptFiles.projectId', '=', projectId).onRef('expenseId', '=', 'expenses.id'),
    )
    .select(['expenses.id', 'expenses.position', 'date', 'merchant', 'amount', 'name as spender'])
    .select(['hash', 'key', 'mediaType'])
    .where('hash', '=', sql<string>`receipt->>'hash'`)
    .where('expenses.projectId', '=', projectId)
    .where('expenses.position', '>', after)
    .where(NOT_BACKED_UP)
    .orderBy('expenses.position')
    .limit(FILES_PER_RUN)
    .execute();

type Waiting = Awaited<ReturnType<typeof waitingReceipts>>[number];

export function backupJob(services: Services, connections: Connections, books: Bookkeeper, notify: Notify): JobHandler {
  const { db, files, log } = services;
  const findFolder = createFolderFinder(db, books, notify);

  /** Answers with the id of an earlier try, where there was one. */
  const claimId = (folderId: string, { id: expenseId, hash }: Waiting, id: string) =>
    db
      .insertInto('driveFiles')
      .values({ folderId, expenseId, hash, id })
      .onConflict((conflict) => conflict.columns(['folderId', 'expenseId', 'hash']).doUpdateSet({ hash }))
      .returning('id')
      .executeTakeFirstOrThrow();

  async function copy(receipts: Waiting[], target: Target, space: DriveSpace, folderId: string): Promise<void> {
    const newIds = await space.newIds(receipts.length);
    const copied: Waiting[] = [];
    try {
      for (const receipt of receipts) {
        const newId = newIds.pop();
        const content = newId && (await files.get(receipt.key));
        if (!content) {
          log.warn({ key: receipt.key }, 'A receipt could not be read for its backup');
          continue;
        }
        const bytes = await buffer(content);
        const name = backupFileName(receipt, target.currency, target.language);
        const { id } = await claimId(folderId, receipt, newId);
        await space.upload({ id, folderId, name, mediaType: receipt.mediaType, bytes });
        copied.push(receipt);
      }
    } finally {
      await markBackedUp(books, target.projectId, copied);
    }
  }

  async function run(target: Target, after: number): Promise<void> {
    const { projectId, userId } = target;
    const space = await connections.open(target);
    const folderId = await findFolder(target, space);
    const receipts = await waitingReceipts(db, projectId, after);
    if (receipts.length === 0) return;

    await copy(receipts, target, space, folderId);
    await db.updateTable('driveConnections').set({ isFull: false }).where('userId', '=', userId).execute();
    const lastOfFullRun = receipts[FILES_PER_RUN - 1];
    if (lastOfFullRun) await queueBackup(db, projectId, lastOfFullRun.position);
  }

  /** Only the run that changes the connection tells its holder, and a newer connection is left alone. */
  const tellOnce = ({ projectId, userId, sealedToken }: Target, trouble: 'full' | 'revoked') =>
    db.transaction().execute(async (tx) => {
      const same = sql`user_id = ${userId} and sealed_token = ${sealedToken}`;
      const [event, change] =
        trouble === 'full'
          ? (['drive_full', sql`update drive_connections set is_full = true where ${same} and not is_full`] as const)
          : (['drive_disconnected', sql`delete from drive_connections where ${same}`] as const);
      const { numAffectedRows } = await change.execute(tx);
      if (numAffectedRows) await notify(tx, { event, projectId, userIds: [userId], subjectId: null });
    });

  return backUp.handle(async ({ projectId, after }) => {
    const target = await targetsIn(db).where('projects.id', '=', projectId).executeTakeFirst();
    if (!target) return;
    try {
      await run(target, after);
    } catch (error) {
      // The next try finds a lost folder gone, and starts again.
      if (!(error instanceof DriveTrouble) || error.code === 'folder_lost') throw error;
      await tellOnce(target, error.code);
    }
  });
}
