import { mediaTypeOf, SIGNATURE_BYTES } from '@set-defteri/domain/receipts';
import type { LocalFile } from '../../ports/local-file';

/** A browser's own word on the type comes from the name, which is wrong for a renamed HEIC or a PDF with no ending. */
export async function localFileOf(file: File): Promise<LocalFile> {
  // A dropped folder cannot be read.
  const head = await file
    .slice(0, SIGNATURE_BYTES)
    .arrayBuffer()
    .catch(() => new ArrayBuffer(0));
  const mediaType = mediaTypeOf(new Uint8Array(head)) ?? 'application/octet-stream';
  return { uri: URL.createObjectURL(file), name: file.name, mediaType, bytes: file.size };
}
