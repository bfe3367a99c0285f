import { openPages } from './pages';
import { fromPixels } from './pixels';

/** An upright JPEG of any receipt file (a PDF's first page), without its metadata. Throws `UnreadableFile`. */
export async function receiptPicture(bytes: Uint8Array, { longSide }: { longSide: number }): Promise<Buffer> {
  const [page] = await openPages(bytes);
  return fromPixels(await page.draw(longSide))
    .jpeg({ quality: 82 })
    .toBuffer();
}
