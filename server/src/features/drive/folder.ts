import type { Bookkeeper } from '../../core/commands';
import type { Database } from '../../core/database';
import type { DriveSpace } from '../../ports/drive';
import type { Notify } from '../notifications';
import { unmarkAll } from './receipt-states';
import type { Target } from './targets';

/** Finds a project's folder. Where it is gone, or lies in another Drive, the backup starts again in a new one. */
export function createFolderFinder(db: Database, books: Bookkeeper, notify: Notify) {
  async function startAgain({ projectId, userId, account }: Target, space: DriveSpace, wasLost: boolean) {
    const [id] = await space.newIds(1);
    if (!id) throw new Error('Drive gave no id');
    await unmarkAll(books, projectId);
    await db.transaction().execute(async (tx) => {
      await tx.deleteFrom('driveFolders').where('projectId', '=', projectId).execute();
      await tx.insertInto('driveFolders').values({ id, projectId, userId, account, created: false }).execute();
      if (wasLost) await notify(tx, { event: 'drive_folder_lost', projectId, userIds: [userId], subjectId: null });
    });
    return id;
  }

  return async (target: Target, space: DriveSpace): Promise<string> => {
    const { projectId, projectName, userId, account } = target;
    // Two owners may have connected the same Google account, and then the folder only changes hands.
    const folder = db.updateTable('driveFolders').where((row) => row.and({ projectId, account }));
    const known = await folder.set({ userId }).returningAll().executeTakeFirst();
    if (known?.created && (await space.hasFolder(known.id))) return known.id;

    const id = known && !known.created ? known.id : await startAgain(target, space, known !== undefined);
    await space.createFolder(id, `Set Defteri - ${projectName}`);
    await folder.set({ created: true }).execute();
    return id;
  };
}
