import { mediaTypeOf } from '@set-defteri/domain/receipts';
import type { Unreadable } from '@set-defteri/domain/scans';
import { createProcessPool } from '../process-pool';
import drawJpeg, { type PictureTask } from './picture-worker';
import { UnreadableFile } from './unreadable-file';

// It holds no process until it is used, and an idle one never keeps the server from stopping.
const pool = createProcessPool<PictureTask, Uint8Array | Unreadable>({
  entry: 'picture-worker',
  beside: import.meta.url,
  size: 2,
});

/** An upright JPEG of any receipt file (a PDF's first page), without its metadata. Throws `UnreadableFile`. */
export async function receiptPicture(bytes: Uint8Array, { longSide }: { longSide: number }): Promise<Buffer> {
  const mediaType = mediaTypeOf(bytes);
  // These two decoders are WebAssembly, and would hold up the event loop. sharp has threads of its own.
  const wouldBlock = mediaType === 'image/heic' || mediaType === 'application/pdf';
  const jpeg = await (wouldBlock ? pool.run({ bytes, longSide }) : drawJpeg({ bytes, longSide }));
  if (typeof jpeg === 'string') throw new UnreadableFile(jpeg);
  return Buffer.from(jpeg);
}
