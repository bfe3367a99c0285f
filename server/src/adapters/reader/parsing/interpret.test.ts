import { readFileSync } from 'node:fs';
import { Reading, SURE } from '@set-defteri/domain/scans';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { evidenceIn, interpret } from './interpret';

const read = (text) => interpret(evidenceIn(text.replaceAll('|', ' ')), '2026-12-01');

/** A fixture holds documents, each under a title and the JSON that it should give. */
const documentsIn = (name) =>
  readFileSync(new URL(`../fixtures/${name}.txt`, import.meta.url), 'utf8')
    .split('=== ')
    .slice(1)
    .map((entry) => entry.split('\n'))
    .map(([title, expected, ...lines]) => ({ title, expected: JSON.parse(expected), text: lines.join('\n') }));

describe.each(['tills', 'slips', 'invoices'])('%s', (name) => {
  test.each(documentsIn(name))('$title', ({ text, expected }) => {
    const reading = read(text);
    expect(reading).toMatchObject(expected);
    const found = ['amount', 'vatAmount', 'date'].filter((field) => (expected[field] ?? null) !== null);
    expect(found.filter((field) => reading.confidence[field] < SURE)).toEqual([]);
  });
});

test('a foreign receipt that names no currency is highlighted', () => {
  const reading = read('Cafe Nordlicht\nTOTAL 23,80\nVISA 23,80');
  expect([reading.amount, reading.confidence.amount < SURE]).toEqual([2380, true]);
});

test('any jumble of rows gives a valid reading whose VAT lines add up', () => {
  const rows = ['tills', 'slips', 'invoices'].flatMap(documentsIn).flatMap(({ text }) => text.split('\n'));
  const row = fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...rows) }, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(row, { maxLength: 30, size: 'max' }), (jumble) => {
      const { amount, vatAmount, vatLines } = Reading.parse(read(jumble.join('\n')));
      const sumOf = (field) => vatLines.reduce((sum, line) => sum + line[field], 0);
      expect([sumOf('amount'), sumOf('vat')]).toEqual(vatLines.length > 0 ? [amount, vatAmount] : [0, 0]);
      expect(vatLines.filter((line) => line.vat < 0 || line.vat > line.amount)).toEqual([]);
    }),
    { seed: 4, numRuns: 300 },
  );
});
