/** Text that survives a restart. A write resolves once it is on disk, and rejects where the disk is full. */
export interface Storage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: a crash or a full disk leaves all of the entries written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type OpenStorage = (name: string) => Storage;
