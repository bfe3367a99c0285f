import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

const pathTo = (file) => fileURLToPath(new URL(file, import.meta.url));

test("prints one line of JSON for each file, in order and in lira, from the caller's folder", async () => {
  const folder = await mkdtemp(join(tmpdir(), 'read-receipt-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const heic = await readFile(pathTo('../src/adapters/reader/fixtures/meal.heic'));
  await writeFile(join(folder, 'torn.heic'), heic.subarray(0, 100));
  await writeFile(join(folder, 'taxi.jpg'), await readFile(pathTo('../../samples/receipts/taxi.jpg')));

  const command = ['--import', 'tsx', pathTo('read-receipt.ts'), 'torn.heic', 'missing.jpg', 'taxi.jpg'];
  const { stdout } = await promisify(execFile)(process.execPath, command, { env: { INIT_CWD: folder } });

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: 'torn.heic', error: 'file_damaged' },
    { file: 'missing.jpg', error: expect.stringContaining('no such file') },
    {
      file: 'taxi.jpg',
      amount: 465,
      vatRate: 20,
      vatAmount: 77.5,
      merchant: 'Poyraz Taksi',
      category: 'taxi',
      date: '2026-05-15',
    },
  ]);
});
