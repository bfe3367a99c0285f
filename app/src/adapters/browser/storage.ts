import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { OpenStorage } from '../../ports/storage';
import { durableStore } from './durable-store';

export const openStorage: OpenStorage = (name) => {
  const store = durableStore(name);
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(wanted) {
      const texts = await getMany<string | undefined>(wanted, store);
      return Object.fromEntries(wanted.map((key, index) => [key, texts[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (unwanted) => delMany(unwanted, store),
  };
};
