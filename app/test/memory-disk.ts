import { createHash } from 'node:crypto';

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A file as a camera would hand it over. Its address holds its bytes. */
export const photoFile = (content, mediaType = 'image/jpeg') => ({
  uri: `data:${mediaType};base64,${Buffer.from(content).toString('base64')}`,
  name: 'receipt',
  mediaType,
  bytes: Buffer.from(content).length,
});

function named(maps, name) {
  if (!maps.has(name)) maps.set(name, new Map());
  return maps.get(name);
}

/** All that outlives the app on a device. */
export const memoryDisk = () => ({ stores: new Map(), photos: new Map(), refreshToken: null, full: false, writes: 0 });

/** The ports onto a disk. Every access awaits `gate`, where a test may hold it up or end the app. */
export function diskPorts(disk, fetch, gate = async (_isWrite) => {}) {
  const read = (work) => gate(false).then(work);
  const remove = (work) => gate(true).then(() => (disk.writes++, work()));
  const write = (work) =>
    remove(() => {
      if (disk.full) throw new Error('The disk is full');
      return work();
    });

  return {
    openStorage(name) {
      const texts = named(disk.stores, name);
      return {
        getAllKeys: () => read(() => [...texts.keys()].sort((a, b) => (a < b ? -1 : 1))),
        getMany: (keys) => read(() => Object.fromEntries(keys.map((key) => [key, texts.get(key) ?? null]))),
        setMany: (entries) => write(() => Object.entries(entries).forEach(([key, text]) => texts.set(key, text))),
        removeMany: (keys) => remove(() => keys.forEach((key) => texts.delete(key))),
      };
    },

    openPhotoStore(name) {
      const files = named(disk.photos, name);
      return {
        keep: ({ uri, mediaType }) =>
          write(() => {
            const bytes = Buffer.from(uri.split(',')[1], 'base64');
            files.set(hashOf(bytes), bytes);
            return { hash: hashOf(bytes), mediaType };
          }),
        uriOf: (hash) => read(() => (files.has(hash) ? photoFile(files.get(hash)).uri : null)),
        async upload(hash, { url, ...request }) {
          const response = await fetch(url, { ...request, body: await read(() => files.get(hash)) });
          return { status: response.status, body: await response.text() };
        },
        hashes: () => read(() => [...files.keys()]),
        remove: (hash) => remove(() => void files.delete(hash)),
      };
    },

    tokenVault: {
      read: () => read(() => disk.refreshToken),
      write: (token) => remove(() => void (disk.refreshToken = token)),
      clear: () => remove(() => void (disk.refreshToken = null)),
    },
  };
}
