import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '../../src/ports/file-store';

/** Keeps each file at its key below a folder. */
export function createDiskFileStore(root: string): FileStore {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      const partial = join(root, `.${randomUUID()}.partial`);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(partial, bytes);
      await rename(partial, path);
    },

    async get(key) {
      const file = await open(join(root, key)).catch(nullIfMissing);
      return file?.createReadStream() ?? null;
    },

    async remove(keyPrefix) {
      const nameAt = keyPrefix.lastIndexOf('/') + 1;
      const folder = join(root, keyPrefix.slice(0, nameAt));
      const names = (await readdir(folder).catch(nullIfMissing)) ?? [];
      const matching = names.filter((name) => name.startsWith(keyPrefix.slice(nameAt)));
      await Promise.all(matching.map((name) => rm(join(folder, name), { recursive: true, force: true })));
    },
  };
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
