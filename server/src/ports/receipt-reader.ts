import type { ReadingOutcome } from '@set-defteri/domain/scans';

export interface ReceiptReader {
  /** Never blocks the event loop. Throws where the engine failed, and so another try may work. */
  readReceipt(file: Uint8Array): Promise<ReadingOutcome>;
}
