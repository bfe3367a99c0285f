import type { ReadingOutcome } from '@set-defteri/domain/scans';
import type { CellDump, Mapping } from '@set-defteri/domain/templates';

export interface ReceiptReader {
  /** Never blocks the event loop. Throws where the engine failed, and so another try may work. */
  readReceipt(file: Uint8Array): Promise<ReadingOutcome>;
  /** Null where the workbook has no table of expense lines. */
  mapTemplate(cellDump: CellDump): Promise<Mapping | null>;
}
