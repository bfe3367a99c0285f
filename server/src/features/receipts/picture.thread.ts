import type { Unreadable } from '@set-defteri/domain/scans';
import { receiptPicture, UnreadableFile } from '../../core/pictures';

export interface PictureTask {
  bytes: Uint8Array;
  longSide: number;
}

/** The problem is a result, since an error loses its class on the way between threads. */
export default function draw({ bytes, longSide }: PictureTask): Promise<Uint8Array | Unreadable> {
  return receiptPicture(bytes, { longSide }).catch((error) =>
    error instanceof UnreadableFile ? error.problem : Promise.reject(error),
  );
}
