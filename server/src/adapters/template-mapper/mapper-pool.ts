import type { CellDump, Mapping } from '@set-defteri/domain/templates';
import { createProcessPool, type ProcessPool } from '../../core/process-pool';

/** Maps forms off the event loop, since a workbook of many full sheets takes a second or two. */
export const createMapperPool = (): ProcessPool<CellDump, Mapping | null> =>
  createProcessPool({ entry: 'mapper-worker', beside: import.meta.url, size: 1 });
