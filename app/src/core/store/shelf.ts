import type { Instant } from '@set-defteri/domain/calendar';
import type { Store } from './store';

export const SHELVES = 'shelves/';

export interface Shelved<Value> {
  value: Value;
  /** The hashes of the photos that must stay for as long as this record does. */
  photos: string[];
  /** When it may be thrown away. */
  until?: Instant;
}

export const shelfKey = (shelf: string, id = '') => `${SHELVES}${shelf}/${id}`;

/** A feature's own JSON records in the person's store. A write rejects with a `DiskError`. */
export interface Shelf<Value> {
  readAll: () => Promise<Value[]>;
  put: (id: string, value: Value) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Reads and writes in one step, so that no other tab gets in between. Null is no record. */
  update: (id: string, change: (value: Value | null) => Value | null) => Promise<void>;
  /** Calls back when another tab may have changed the shelf. */
  watch: (listener: () => void) => () => void;
}

export function openShelf<Value>(store: Store, name: string, photosOf: (value: Value) => string[]): Shelf<Value> {
  const update: Shelf<Value>['update'] = (id, change) =>
    store.transact(async (commit) => {
      const key = shelfKey(name, id);
      const before = (await store.disk.readOne<Shelved<Value>>(key))?.value ?? null;
      const value = change(before);
      if (value === before) return;
      await commit({ records: new Map([[key, value === null ? null : { value, photos: photosOf(value) }]]) });
    });

  return {
    readAll: async () => {
      const records = await store.transact(() => store.disk.readUnder<Shelved<Value>>(shelfKey(name)));
      return [...records.values()].map(({ value }) => value);
    },
    put: (id, value) => update(id, () => value),
    remove: (id) => update(id, () => null),
    update,
    watch: store.onOtherTabWrite,
  };
}
