import { expect, test } from 'vitest';
import { withoutBuyer } from './buyer';
import { rowOf } from './transcript';

test("a buyer's block beside the seller's is left out, down to its tax id", () => {
  const page = [
    ['PUSULA LTD', 'SAYIN'],
    ['PERPA NO:11', 'LODOS FILM'],
    ['SISLI', 'VKN: 2475925788'],
    ['VKN: 6191851935', 'TARIH: 11.08.2026'],
  ].map((texts, level) =>
    rowOf(
      texts.map((text, column) => ({
        text,
        odds: [],
        place: { left: 30 * column, right: 30 * column + text.length, level },
      })),
    ),
  );

  expect(withoutBuyer(page).map(({ text }) => text)).toEqual([
    'PUSULA LTD',
    'PERPA NO:11',
    'SISLI',
    'VKN: 6191851935\tTARIH: 11.08.2026',
  ]);
});
