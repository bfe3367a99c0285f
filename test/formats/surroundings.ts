import { Readable } from 'node:stream';
import { reading } from '@set-defteri/domain/test/reading';
import { formReader } from '../../server/test/reporting';

export const SECRET = 'The secret of every recording';
export const PASSWORD = 'motor-kayit-7';

/** With the files in a map, and a clock that stands still so that a replay gives the very same rows. */
export const portsOn = (files, clock) => ({
  now: clock.now,
  reader: { ...formReader, readReceipt: async () => ({ ok: true, reading: reading() }) },
  files: {
    put: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    get: async (key) => (files.has(key) ? Readable.from([files.get(key)]) : null),
  },
});
