import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import { expect, test } from 'vitest';
import { createS3FileStore } from '../../server/src/adapters/s3';
import { fileStoreContract } from '../../server/test/contracts/file-store';
import { startSeaweedFs } from './seaweedfs';

const settings = await startSeaweedFs();
const store = createS3FileStore(settings);

fileStoreContract(() => store);

test('keeps a receipt of the largest size allowed', async () => {
  const scan = randomBytes(RECEIPT_LIMITS.bytes);
  await store.put('large.pdf', scan);
  expect((await buffer(await store.get('large.pdf'))).equals(scan)).toBe(true);
});

test('removes more files than one listing holds', async () => {
  const keys = Array.from({ length: 1005 }, (_, index) => `season/${String(index).padStart(4, '0')}`);
  for (const key of keys) await store.put(key, randomBytes(4));
  await store.remove('season/');
  expect([await store.get(keys.at(0)), await store.get(keys.at(-1))]).toEqual([null, null]);
});

test.each([
  ['a wrong key', { secretKey: 'wrong' }, 'SignatureDoesNotMatch'],
  ['a wrong bucket', { bucket: 'elsewhere' }, 'NoSuchBucket'],
])('%s is an error, and not a missing file', async (_, fault, code) => {
  await expect(createS3FileStore({ ...settings, ...fault }).get('receipt.jpg')).rejects.toMatchObject({ code });
});
