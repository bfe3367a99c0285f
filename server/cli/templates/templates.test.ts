import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readXlsx } from '../../test/forms/read-xlsx';
import { readExpenses } from './read-expenses';

const pathOf = (relative) => fileURLToPath(new URL(relative, import.meta.url));

/** As if npm had been run in the folder of the sample forms. */
const run = (command, ...paths) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', pathOf(`../${command}.ts`), ...paths], {
    env: { ...process.env, INIT_CWD: pathOf('../../../samples/forms') },
  });

test('map-template prints the flat mapping', async () => {
  const { stdout } = await run('map-template', 'petty-cash.xlsx');
  expect(JSON.parse(stdout)).toMatchObject({
    sheet: 'Petty cash',
    startRow: 8,
    date: 'A',
    amount: 'H',
    total: 'H18',
    categoryColumns: { meals: 'C', other: 'G' },
    formulaColumns: ['H'],
  });
});

test('fill-template fills the form', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'forms-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await run('fill-template', 'masraf-formu.xlsx', 'expenses.json', join(folder, 'out.xlsx'));
  expect(
    readXlsx(readFileSync(join(folder, 'out.xlsx')))
      .sheet()
      .rowWith('TOPLAM'),
  ).toEqual(['TOPLAM', 11_721.25, 1184.25, 12_905.5]);
});

test('a refusal names its cause and exits non-zero', async () => {
  await expect(run('map-template', 'expenses.json')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^template_not_xlsx: /),
  });
});

describe('expenses', () => {
  const CLEAN = {
    amount: 1250.5,
    vatRate: 20,
    vatAmount: 208.42,
    merchant: 'Büfe',
    category: 'transport',
    date: '2026-04-03',
  };
  const read = (changes) => readExpenses(JSON.stringify([{ ...CLEAN, ...changes }]), 'tr');

  test.each([
    { amount: '1.250,50' },
    { amount: '₺ 1,250.50' },
    { amount: undefined, Amount: 1250.5 },
    { vatRate: '%20', vatAmount: null },
    { vatAmount: 208.41666666666666 },
    { date: '03.04.2026' },
    { date: '2026-04-03T00:00:00Z' },
    { category: 'ULAŞIM' },
    { merchant: ' Büfe ', confidence: { amount: 0.9 }, file: 'a.jpg' },
  ])('are read alike with %j', (changes) => {
    expect(read(changes)).toEqual(read({}));
  });

  test('may stand one to a line, as the reader prints them', () => {
    expect(readExpenses(`${JSON.stringify(CLEAN)}\n`.repeat(2), 'tr')).toHaveLength(2);
  });

  test('are refunds where negative', () => {
    expect(read({ amount: -1250.5 })).toEqual(read({ kind: 'refund' }));
  });

  test.each([
    [{ amount: null }, 'Expense 1: it has no amount'],
    [{ amount: '1,250' }, 'amount is "1,250"'],
    [{ vatRate: 0.2 }, 'must be a percentage'],
    [{ date: '04/13/2026' }, 'date is "04/13/2026"'],
  ])('are refused by name with %j', (changes, message) => {
    expect(() => read(changes)).toThrow(message);
  });
});
