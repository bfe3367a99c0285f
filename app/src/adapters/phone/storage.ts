import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { OpenStorage } from '../../ports/storage';

/** SQLite on older Android phones takes at most 999 values in one query. */
const KEYS_A_CALL = 900;

const batchesOf = (keys: string[]) =>
  Array.from({ length: Math.ceil(keys.length / KEYS_A_CALL) }, (_, index) =>
    keys.slice(index * KEYS_A_CALL, (index + 1) * KEYS_A_CALL),
  );

export const openStorage: OpenStorage = (name) => {
  const database = createAsyncStorage(name);
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of batchesOf(keys)) Object.assign(values, await database.getMany(batch));
      return values;
    },
    // One transaction, with a statement for each key.
    setMany: (entries) => database.setMany(entries),
    async removeMany(keys) {
      for (const batch of batchesOf(keys)) await database.removeMany(batch);
    },
  };
};
