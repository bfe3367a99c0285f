import { buffer } from 'node:stream/consumers';
import type { Unreadable } from '@set-defteri/domain/scans';
import pLimit from 'p-limit';
import { Refused, type ServedFile } from '../../core/http';
import { createThreads } from '../../core/threads';
import type { FileStore } from '../../ports/file-store';
import type { PictureTask } from './picture.thread';

const LONG_SIDES = { picture: 2000, thumbnail: 240 };
const THREADS = 2;
/** A PDF can be made to take for ever. */
const GIVE_UP_MS = 60_000;

export async function openFile(files: FileStore, key: string) {
  const content = await files.get(key);
  if (!content) throw new Refused(404, 'not_found');
  return content;
}

/** A JPEG of a stored receipt, drawn at the first request and then kept beside it. */
export function createPictures(files: FileStore) {
  const threads = createThreads('picture', import.meta.url, { maxThreads: THREADS });
  // A list asks for many at once. Those that wait hold no file in memory.
  const whenThreadIsFree = pLimit(THREADS);

  async function draw(key: string, longSide: number): Promise<Uint8Array | Unreadable> {
    const task: PictureTask = { bytes: await buffer(await openFile(files, key)), longSide };
    const signal = AbortSignal.timeout(GIVE_UP_MS);
    return threads.run(task, { signal }).catch((error) => (signal.aborted ? 'file_damaged' : Promise.reject(error)));
  }

  return async function pictureOf(key: string, size: keyof typeof LONG_SIDES): Promise<ServedFile['content']> {
    const pictureKey = `${key}.${size}.jpg`;
    const kept = await files.get(pictureKey);
    if (kept) return kept;
    const drawn = await whenThreadIsFree(draw, key, LONG_SIDES[size]);
    if (typeof drawn === 'string') throw new Refused<Unreadable>(422, drawn);
    await files.put(pictureKey, drawn);
    return drawn;
  };
}
