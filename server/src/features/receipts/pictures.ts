import { buffer } from 'node:stream/consumers';
import type { ReceiptFailure } from '@set-defteri/domain/receipts';
import pLimit from 'p-limit';
import { notFound, Refused, type ServedFile } from '../../core/http';
import { receiptPicture, UnreadableFile } from '../../core/pictures';
import type { FileStore } from '../../ports/file-store';

const LONG_SIDES = { picture: 2000, print: 1200, thumbnail: 240 };

export async function openFile(files: FileStore, key: string) {
  const content = await files.get(key);
  if (!content) throw notFound();
  return content;
}

// A list asks for many at once. Those that wait hold no file in memory.
const twoAtOnce = pLimit(2);

const draw = async (files: FileStore, key: string, longSide: number) =>
  receiptPicture(await buffer(await openFile(files, key)), { longSide }).catch((error) => {
    throw error instanceof UnreadableFile ? new Refused<ReceiptFailure>(422, error.problem) : error;
  });

/** A JPEG of a stored receipt, drawn at the first request and then kept beside it. */
export async function pictureOf(
  files: FileStore,
  key: string,
  size: keyof typeof LONG_SIDES,
): Promise<ServedFile['content']> {
  const pictureKey = `${key}.${size}.jpg`;
  const kept = await files.get(pictureKey);
  if (kept) return kept;
  const drawn = await twoAtOnce(draw, files, key, LONG_SIDES[size]);
  await files.put(pictureKey, drawn);
  return drawn;
}
