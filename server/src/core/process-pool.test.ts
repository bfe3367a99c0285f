import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { createProcessPool } from './process-pool';

const folder = await mkdtemp(join(tmpdir(), 'process-pool-'));
await writeFile(
  join(folder, 'moody-worker.mjs'),
  `export default (task) => {
    if (task === 'crash') process.exit(1);
    if (task === 'throw') throw new RangeError('out of range');
    return process.pid;
  };`,
);
const pool = createProcessPool({
  entry: 'moody-worker',
  beside: pathToFileURL(join(folder, 'main.mjs')).href,
  size: 1,
});

afterAll(async () => {
  await pool.close();
  await rm(folder, { recursive: true });
});

test('a task that throws rejects with its error, and its process goes on', async () => {
  const pid = await pool.run('work');
  await expect(pool.run('throw')).rejects.toThrow('out of range');
  expect(await pool.run('work')).toBe(pid);
});

test('a crash fails its own task alone, and those waiting get a fresh process', async () => {
  const [before, crash, after] = await Promise.allSettled(['work', 'crash', 'work'].map((task) => pool.run(task)));
  expect([before.status, crash.status, after.status]).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(after.value).not.toBe(before.value);
});
