import type { User } from '@set-defteri/domain/accounts';
import type { Intent } from '@set-defteri/domain/commands';
import type { Device } from '../../ports/device';
import type { LocalFile } from '../../ports/local-file';
import type { Monitor } from '../../ports/monitor';
import type { PhotoStore } from '../../ports/photo-store';
import type { Runtime } from '../../ports/runtime';
import type { Api } from '../api';
import { collectPhotos, keepPhoto, openShelf, type Store } from '../store';
import { createCommands } from './commands';
import { createExchange } from './exchange';
import { faultOf, type Fault } from './fault';
import { createLoop } from './loop';
import type { NewCommand } from './settlement';
import { uploadPhotos } from './uploads';

const POLL_MS = 3000;
const COLLECT_EVERY_MS = 86_400_000;

interface WorkspaceParts {
  user: User;
  store: Store;
  photos: PhotoStore;
  api: Api;
  device: Device;
  monitor: Monitor;
  runtime: Runtime;
  onFault: (fault: Fault | null) => void;
}

export type Workspace = ReturnType<typeof openWorkspace>;

/** One person's store, kept in step with the server from sign-in to sign-out. */
export function openWorkspace({ user, store, photos, api, device, monitor, runtime, onFault }: WorkspaceParts) {
  const newCommand: NewCommand = (projectId, intent) => ({
    id: runtime.newId(),
    projectId,
    madeAt: runtime.now(),
    intent,
  });
  const exchange = createExchange({ store, photos, userId: user.id, newCommand }, api, runtime.now);
  const faults: Record<'rows' | 'photos', Fault | null> = { rows: null, photos: null };
  let inForeground = true;
  let collecting = false;

  async function watched<Result>(task: keyof typeof faults, work: Promise<Result>): Promise<Result> {
    try {
      const result = await work;
      faults[task] = null;
      return result;
    } catch (error) {
      const fault = faultOf(error);
      const isNews = fault !== faults[task] && fault !== 'offline' && fault !== 'session_expired';
      if (isNews) monitor.report(error, { kind: 'sync_failed', projectId: store.memory.outbox[0]?.command.projectId });
      faults[task] = fault;
      throw error;
    } finally {
      onFault(faults.rows ?? faults.photos);
    }
  }

  const collector = createLoop(runtime, () => collectPhotos(store, photos).then(() => COLLECT_EVERY_MS));

  // Photos have a loop of their own, so that a slow upload never delays a row.
  const photoLoop = createLoop(runtime, async () => {
    await watched('photos', uploadPhotos(store, api, photos, syncSoon));
    return null;
  });

  const rowLoop = createLoop(runtime, async () => {
    const wasCutOff = faults.rows !== null;
    const more = await watched('rows', exchange());
    const hasPhotos = store.memory.outbox.some(({ stage }) => stage === 'uploading');
    if (hasPhotos && (wasCutOff || !faults.photos)) void photoLoop.wake();
    // Only a reply tells the time well enough to throw anything away.
    if (!collecting) void collector.wake();
    collecting = true;
    if (more) return 0;
    return inForeground ? POLL_MS : null;
  });

  function syncSoon(): void {
    void rowLoop.wake();
  }

  // A fault in reading shows through the sync, which meets it too.
  const readDisk = () => store.transactOnAll(() => {}).catch(() => {});
  const opened = store.transact(() => {}).catch(() => {});

  const stops = [
    rowLoop.stop,
    photoLoop.stop,
    collector.stop,
    store.onOtherTabWrite(() => void readDisk()),
    // The system's word on the network is only a hint, so either change is tried out.
    device.watchOnline(syncSoon),
    device.watchForeground((isInFront) => {
      inForeground = isInFront;
      if (isInFront) syncSoon();
    }),
  ];
  void readDisk();

  return {
    ...createCommands(store, exchange, newCommand, syncSoon),
    userId: user.id,
    /** Calls as this person or not at all. */
    api,
    photos,
    /** Resolves once the projects can be shown. The bulk of their expenses follows. */
    opened,
    now: store.now,

    /** What `decide` makes of an intent on the books as they are shown. */
    preview: (projectId: string, intent: Intent) => store.preview(newCommand(projectId, intent)),

    /** Takes a file from the camera or a picker. The answer goes into an expense's `receipt`, or onto a shelf. */
    keepPhoto: (file: LocalFile) => keepPhoto(store, photos, file),

    /** A feature's own records. A photo stays on the device for as long as `photosOf` names it for any of them. */
    shelf: <Value>(name: string, photosOf: (value: Value) => string[] = () => []) => openShelf(store, name, photosOf),

    /** For a feature's own background work, which it must stop at sign-out. */
    loop: (round: () => Promise<number | null>) => createLoop(runtime, round),

    /** Syncs without waiting out a backoff. Resolves when there is no more to do or a try has failed. */
    syncNow: async () => {
      await rowLoop.wake();
      await photoLoop.wake();
    },

    close: () => stops.forEach((stop) => stop()),

    /** Removes everything of this person's from the device. */
    erase: () =>
      store.alone('sync', async () => {
        await store.transact(async (commit) => {
          const keys = await store.disk.keys();
          await commit({ records: new Map(keys.map((key) => [key, null])) });
        });
        for (const hash of await photos.hashes()) await photos.remove(hash);
      }),
  };
}
