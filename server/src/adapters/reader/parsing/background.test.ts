import { expect, test } from 'vitest';
import { nameBlockOf } from './header';
import { rowOf } from './transcript';

const rowsOf = (lines) =>
  lines.map(([text, left, right], level) =>
    rowOf([{ text, odds: Array.from(text, () => 1), place: { left, right, level, height: 1 } }]),
  );

test('the page under a receipt does not name its seller', () => {
  const rows = rowsOf([
    ['Sahne icin kamera sabah yedide hazir olacak', 0, 30],
    ['Kemal Yelkenci', 12, 18],
    ['RIHTIM CAD. NO:2', 10, 20],
  ]);
  expect(nameBlockOf(rows).map(({ text }) => text)).toEqual(['Kemal Yelkenci']);
});
