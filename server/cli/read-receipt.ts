import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { toDecimal, type Kurus } from '@set-defteri/domain/money';
import type { Reading } from '@set-defteri/domain/scans';
import { createLocalReader } from '../src/adapters/reader';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error(
    'Usage: npm run -s read-receipt -- FILE...\nPrints a line of JSON for each JPEG, PNG, WebP, HEIC or PDF file.',
  );
  process.exit(2);
}

const toLira = (amount: Kurus | null) => (amount === null ? null : Number(toDecimal(amount)));

const inLira = (reading: Reading) => ({
  ...reading,
  amount: toLira(reading.amount),
  vatAmount: toLira(reading.vatAmount),
  vatLines: reading.vatLines.map(({ rate, amount, vat }) => ({ rate, amount: toLira(amount), vat: toLira(vat) })),
});

const reader = createLocalReader();

async function answerFor(file: string) {
  try {
    // npm runs a script in the project's root, and names the caller's folder in INIT_CWD.
    const outcome = await reader.readReceipt(await readFile(resolve(process.env.INIT_CWD ?? '.', file)));
    return outcome.ok ? inLira(outcome.reading) : { error: outcome.problem };
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

for (const file of files) console.log(JSON.stringify({ file, ...(await answerFor(file)) }));
await reader.close();
