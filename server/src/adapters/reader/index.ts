import type { ReadingOutcome } from '@set-defteri/domain/scans';
import { createProcessPool } from '../../core/process-pool';
import type { ReceiptReader } from '../../ports/receipt-reader';
import type { ReadingTask } from './reader-worker';

export interface LocalReaderOptions {
  /** Holds PP-OCRv4's models under their usual names. The default is the installed package's. */
  modelFolder?: string;
  /** How many receipts are read at once, each in a process that takes a core and up to 600 MB. */
  threads?: number;
}

export interface LocalReader extends Pick<ReceiptReader, 'readReceipt'> {
  close(): Promise<void>;
}

/** Reads receipts on this machine. Nothing is loaded until the first one comes. */
export function createLocalReader({ modelFolder, threads = 1 }: LocalReaderOptions = {}): LocalReader {
  const pool = createProcessPool<ReadingTask, ReadingOutcome>({
    entry: 'reader-worker',
    beside: import.meta.url,
    size: threads,
  });
  return { readReceipt: (file) => pool.run({ file, modelFolder }), close: () => pool.close() };
}
