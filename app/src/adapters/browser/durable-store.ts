import { promisifyRequest, type UseStore } from 'idb-keyval';

const TABLE = 'entries';

/** idb-keyval's own store commits with the browser's default, which in Chromium does not wait for the disk. */
export function durableStore(name: string): UseStore {
  let opening: Promise<IDBDatabase> | null = null;

  async function open() {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => {
      request.result.createObjectStore(TABLE);
      // Otherwise a browser that is short of room may throw unsent work away.
      void navigator.storage.persist();
    };
    try {
      const database = await promisifyRequest(request);
      // Safari closes connections of its own accord.
      database.onclose = () => (opening = null);
      return database;
    } catch (error) {
      opening = null;
      throw error;
    }
  }

  return async (mode, work) => {
    const database = await (opening ??= open());
    return work(database.transaction(TABLE, mode, { durability: 'strict' }).objectStore(TABLE));
  };
}
