import type { ReadingOutcome } from '@set-defteri/domain/scans';
import { createProcessPool } from '../../core/process-pool';
import type { ReceiptReader } from '../../ports/receipt-reader';
import { mapTemplate } from '../template-mapper';
import type { ReadingTask } from './reader-worker';

export interface LocalReaderOptions {
  /** Holds PP-OCRv4's models under their usual names. The default is the installed package's. */
  modelFolder?: string;
  /** How many receipts are read at once, each in a process that takes a core and up to 600 MB. */
  threads?: number;
}

export interface LocalReader extends ReceiptReader {
  close(): Promise<void>;
}

/** Reads receipts and forms on this machine. No engine is loaded until the first receipt comes. */
export function createLocalReader({ modelFolder, threads = 1 }: LocalReaderOptions = {}): LocalReader {
  const pool = createProcessPool<ReadingTask, ReadingOutcome>({
    entry: 'reader-worker',
    beside: import.meta.url,
    size: threads,
  });
  return {
    readReceipt: (file) => pool.run({ file, modelFolder }),
    mapTemplate: async (cellDump) => mapTemplate(cellDump),
    close: () => pool.close(),
  };
}
