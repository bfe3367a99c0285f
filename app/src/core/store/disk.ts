import type { Storage } from '../../ports/storage';
import type { Tabs } from '../../ports/tabs';

/** Raise it with any change that an older app would misread, and convert the older stores when they open. */
const FORMAT = 1;
const MARK = 'mark';

interface Mark {
  format: number;
  /** Counts writes, so that a tab can tell with one read whether another has written. */
  version: number;
}

export class DiskError extends Error {
  override name = 'DiskError';
  readonly code: 'storage_full' | 'app_outdated';

  constructor(code: DiskError['code'], cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

/** By key. Null removes. */
export type Writes = Map<string, unknown>;

export type Disk = ReturnType<typeof openDisk>;

/** One person's storage as JSON records. The caller holds the store's lock. */
export function openDisk(storage: Storage, tabs: Tabs, name: string) {
  let version = -1;

  async function read<Value>(keys: string[]): Promise<Map<string, Value>> {
    const texts = keys.length > 0 ? await storage.getMany(keys) : {};
    return new Map(Object.entries(texts).flatMap(([key, text]) => (text ? [[key, JSON.parse(text)]] : [])));
  }

  const readOne = async <Value>(key: string) => (await read<Value>([key])).get(key);

  return {
    read,
    readOne,
    keys: () => storage.getAllKeys(),
    readUnder: async <Value>(prefix: string) =>
      read<Value>((await storage.getAllKeys()).filter((key) => key.startsWith(prefix))),

    nextVersion: () => version + 1,

    /** Calls `reload` at the start, and whenever another tab has written since. */
    async catchUp(reload: () => Promise<void>) {
      const mark = (await readOne<Mark>(MARK)) ?? { format: FORMAT, version: 0 };
      if (mark.format > FORMAT) throw new DiskError('app_outdated');
      if (mark.version === version) return;
      await reload();
      version = mark.version;
    },

    /** All or nothing. A removal is written as an empty text, so that it shares the transaction, and then swept. */
    async write(writes: Writes) {
      const mark: Mark = { format: FORMAT, version: version + 1 };
      const texts: Record<string, string> = {};
      for (const [key, value] of [...writes, [MARK, mark] as const])
        texts[key] = value === null ? '' : JSON.stringify(value);
      await storage.setMany(texts).catch((cause) => Promise.reject(new DiskError('storage_full', cause)));
      version = mark.version;
      tabs.tellOthers(name);

      const emptied = Object.keys(texts).filter((key) => !texts[key]);
      if (emptied.length > 0) await storage.removeMany(emptied).catch(() => {});
    },
  };
}
