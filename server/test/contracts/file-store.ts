import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { FileStore } from '../../src/ports/file-store';

/** What every FileStore must do. */
export function fileStoreContract(store: () => FileStore) {
  async function read(key: string) {
    const stream = await store().get(key);
    return stream && buffer(stream);
  }

  test('gives back the bytes that were put', async () => {
    const key = `projects/${randomUUID()}/receipts/fiş 1.jpg`;
    const photo = randomBytes(300_000);
    await store().put(key, photo);
    expect((await read(key))?.equals(photo)).toBe(true);
  });

  test('stores only the viewed part of a larger buffer', async () => {
    const key = `${randomUUID()}/view`;
    await store().put(key, new Uint8Array([1, 2, 3, 4]).subarray(1, 3));
    expect(await read(key)).toEqual(Buffer.from([2, 3]));
  });

  test('answers null for a file that was never put', async () => {
    expect(await read(`${randomUUID()}/missing.jpg`)).toBeNull();
  });

  test('shows a reader one whole version of a file that is being replaced', async () => {
    const key = `${randomUUID()}/report.xlsx`;
    const versions = [randomBytes(500_000), randomBytes(700_000)];
    await store().put(key, versions[0]!);
    const [, ...seen] = await Promise.all([store().put(key, versions[1]!), read(key), read(key), read(key)]);
    expect(seen.every((bytes) => versions.some((version) => bytes?.equals(version)))).toBe(true);
    expect((await read(key))?.equals(versions[1]!)).toBe(true);
  });

  test('removes the files under a prefix and no others', async () => {
    const root = randomUUID();
    const names = ['a/receipts/1.jpg', 'a/receipts/1.thumb.jpg', 'a/receipts/2.jpg', 'a/reports/1.pdf', 'ab/1.jpg'];
    await Promise.all(names.map((name) => store().put(`${root}/${name}`, randomBytes(8))));
    async function left() {
      const files = await Promise.all(names.map((name) => read(`${root}/${name}`)));
      return names.filter((_, index) => files[index]);
    }

    await store().remove(`${root}/a/receipts/1.`);
    expect(await left()).toEqual(['a/receipts/2.jpg', 'a/reports/1.pdf', 'ab/1.jpg']);
    await store().remove(`${root}/a/`);
    expect(await left()).toEqual(['ab/1.jpg']);
  });

  test('removes nothing without complaint', async () => {
    await expect(store().remove(`${randomUUID()}/nothing/`)).resolves.toBeUndefined();
  });
}
