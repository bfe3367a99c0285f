import type { Readable } from 'node:stream';

/** Receipts, templates and reports, under keys such as `projects/{projectId}/receipts/{expenseId}.jpg`. */
export interface FileStore {
  /** A reader sees the whole file or none of it. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null where there is no such file. */
  get(key: string): Promise<Readable | null>;
  /** Removes every file whose key starts with this, and succeeds where there is none. */
  remove(keyPrefix: string): Promise<void>;
}
