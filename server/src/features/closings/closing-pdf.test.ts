import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { lira } from '@set-defteri/domain/money';
import { from, production } from '@set-defteri/domain/test/production';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { readPdf } from '../../../test/read-pdf';
import { closingPdf } from './closing-pdf';
import { contentsOf } from './contents';

const NUMBERS = Array.from({ length: 300 }, (_, index) => index + 1);
const noise = { type: 'gaussian', mean: 128, sigma: 30 };
const photo = await sharp({ create: { width: 120, height: 160, channels: 3, noise } })
  .jpeg()
  .toBuffer();

const { books, owner, member } = production();
const advance = owner.gives(member, lira(50_000));
const receipt = { hash: 'a'.repeat(64), mediaType: 'image/jpeg' };
for (const number of NUMBERS) owner.approves(member.spends(lira(number), { ...from(advance), vatRate: 0, receipt }));
const contents = contentsOf(books, owner.closes(member), 'tr');

const numbersIn = (pages, pattern) =>
  pages.flatMap(({ text }) => [...text.matchAll(pattern)].map((match) => match.slice(1).map(Number)));

test('300 lines run on under a repeated head, each once, and each with its receipt', async () => {
  const pages = await readPdf(await buffer(closingPdf(contents, async () => photo)));
  const lines = numbersIn(pages, / (\d+) \d\d\.\d\d\.\d{4} Yemek \S+ Avanstan ₺0,00 ₺(\d+),00/g);

  expect(lines.map(([number]) => number)).toEqual(NUMBERS);
  expect(numbersIn(pages, /Satır (\d+) ₺(\d+),00/g)).toEqual(lines);
  for (const [index, { text }] of pages.entries()) {
    expect(text).toContain(`Sayfa ${index + 1} `);
    expect(text.includes('Satıcı ve açıklama')).toBe(/Avanstan ₺|Toplam ₺/.test(text));
  }
  expect(pages.flatMap((page) => page.lines)).toContain('Toplam ₺0,00 ₺45.150,00');
});

test('other work gets a turn between any two lines', async () => {
  let [turns, isDone] = [0, false];
  void buffer(closingPdf(contents, async () => photo)).finally(() => (isDone = true));
  for (; !isDone; turns++) await nextTurn();
  expect(turns).toBeGreaterThan(NUMBERS.length);
});

test('it goes no further than its reader has', async () => {
  const printOf = vi.fn(async () => photo);
  const pdf = closingPdf(contents, printOf);
  await once(pdf, 'readable');
  // More turns than the whole paper would take.
  for (let turn = 0; turn < 10 * NUMBERS.length; turn++) await nextTurn();
  expect(printOf.mock.calls.length).toBeLessThan(30);

  await buffer(pdf);
  expect(printOf).toHaveBeenCalledTimes(NUMBERS.length);
});

test('a total too wide for its column stays on one line', async () => {
  const large = production();
  for (let count = 0; count < 101; count++) large.owner.approves(large.member.spends(lira(10_000_000)));
  const closing = large.owner.closes(large.member);
  const pages = await readPdf(await buffer(closingPdf(contentsOf(large.books, closing, 'tr'))));
  expect(pages.flatMap((page) => page.lines)).toContain('Toplam ₺168.333.333,67 ₺1.010.000.000,00');
});
