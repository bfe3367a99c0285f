import type { Unreadable } from '@set-defteri/domain/scans';
import { openPages } from './pages';
import { fromPixels } from './pixels';
import { UnreadableFile } from './unreadable-file';

export interface PictureTask {
  bytes: Uint8Array;
  longSide: number;
}

export default async function drawJpeg({ bytes, longSide }: PictureTask): Promise<Uint8Array | Unreadable> {
  try {
    const [page] = await openPages(bytes);
    return await fromPixels(await page.draw({ longSide }))
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    if (error instanceof UnreadableFile) return error.problem;
    throw error;
  }
}
