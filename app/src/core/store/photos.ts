import { ReceiptMediaType, type Receipt } from '@set-defteri/domain/books';
import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import type { LocalFile } from '../../ports/local-file';
import type { PhotoStore } from '../../ports/photo-store';
import { photoOf } from './entry';
import { shelfKey, SHELVES, type Shelved } from './shelf';
import type { Store } from './store';

/** How long a photo may wait in a form that has not been saved. */
const UNSAVED_MS = 7 * 86_400_000;

export type PhotoProblem = 'file_type_unsupported' | 'file_too_large' | 'file_damaged' | 'storage_full';
export type KeptPhoto = { ok: true; receipt: Receipt } | { ok: false; code: PhotoProblem };

function problemWith({ mediaType, bytes }: LocalFile): PhotoProblem | undefined {
  if (bytes === 0) return 'file_damaged';
  if (!ReceiptMediaType.safeParse(mediaType).success) return 'file_type_unsupported';
  return bytes > RECEIPT_LIMITS.bytes ? 'file_too_large' : undefined;
}

export async function keepPhoto(store: Store, photos: PhotoStore, file: LocalFile): Promise<KeptPhoto> {
  const code = problemWith(file);
  if (code) return { ok: false, code };
  try {
    return await store.alone('photos', async () => {
      const receipt = await photos.keep(file);
      const hold: Shelved<null> = { value: null, photos: [receipt.hash], until: store.now() + UNSAVED_MS };
      await store.transact((commit) => commit({ records: new Map([[shelfKey('unsaved', receipt.hash), hold]]) }));
      return { ok: true, receipt };
    });
  } catch {
    return { ok: false, code: 'storage_full' };
  }
}

/** Throws away the records whose time is up, and then the photos that no entry or record holds. */
export const collectPhotos = (store: Store, photos: PhotoStore): Promise<void> =>
  store.alone('photos', () =>
    store.transact(async (commit) => {
      const held = new Set(store.memory.outbox.map(({ command }) => photoOf(command.intent)));
      const expired = new Map<string, null>();
      for (const [key, record] of await store.disk.readUnder<Shelved<unknown>>(SHELVES)) {
        if (store.now() > (record.until ?? Infinity)) expired.set(key, null);
        else for (const hash of record.photos) held.add(hash);
      }
      await commit({ records: expired });
      for (const hash of await photos.hashes()) if (!held.has(hash)) await photos.remove(hash);
    }),
  );
