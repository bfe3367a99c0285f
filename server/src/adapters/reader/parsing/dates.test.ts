import { addDays } from '@set-defteri/domain/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDate } from './dates';
import { isSure } from './finding';
import { transcriptOf } from './transcript';

const TODAY = '2026-12-01';
const dateOf = (...looks) => findDate(looks.map(transcriptOf), TODAY);

test('any day reads day first, with any mark and either length of year', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.constantFrom('.', '/', '-'), (ago, mark) => {
      const date = addDays(TODAY, -ago);
      const [year, month, day] = date.split('-');
      for (const parts of [
        [day, month, year],
        [day, month, year.slice(2)],
        [year, month, day],
      ]) {
        for (const tail of ['', ' 14:05', '14:05', ' FİŞ NO: 12'])
          expect(dateOf(`TARİH:${parts.join(mark)}${tail}`).value).toBe(date);
      }
    }),
    { seed: 4 },
  );
});

test.each([
  '03.04.2026',
  '03/04/26',
  '2026-04-03',
  '3 Nisan 2026',
  'April 3, 2026',
  '03 - 04 - 2026',
  'O3/O4/2O26',
  '83.84.2826',
  '03104/2026',
])('%s is 3 April', (text) => {
  expect(dateOf(text).value).toBe('2026-04-03');
});

test.each(['31.02.2026', 'NO:82/11-12-13', 'Ver:92.35.19', 'REF 0304202655'])('%s is no date', (text) => {
  expect(dateOf(text).value).toBeNull();
});

test('a day still to come is highlighted', () => {
  expect([dateOf('03.04.2028').value, isSure(dateOf('03.04.2028'))]).toEqual(['2028-04-03', false]);
});

test('a year with a digit too many is highlighted, however often it is read', () => {
  expect(isSure(dateOf(...Array(5).fill('01/11/20215 - 04:56')))).toBe(false);
});

test('readings that disagree are highlighted until one has a clear majority', () => {
  expect(isSure(dateOf('03.04.2026', '08.04.2026'))).toBe(false);
  expect(dateOf('08.04.2026', '03.04.2026', '03.04.2026\n03/04/26')).toEqual({ value: '2026-04-03', confidence: 0.95 });
});

test("a year is ruled out if the receipt's VAT rate was not yet in force", () => {
  const looks = ['03.04.2021', '03.04.2024'].map(transcriptOf);
  expect(findDate(looks, TODAY, [{ rate: 10, amount: 1100, vat: 100 }]).value).toBe('2024-04-03');
});

test('a barcode that holds the day settles a disputed digit', () => {
  expect(dateOf('08.04.2026', '03.04.2026\n10420027742260403').value).toBe('2026-04-03');
});
