import { formatMoney } from '@set-defteri/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { particularsOf } from '../../../../dev/receipts/sale';
import { tillRoll } from '../../../../dev/receipts/till-roll';
import { entriesOf } from './entries';
import { figuresIn } from './figures';
import { isSure } from './finding';
import { evidenceIn } from './interpret';
import { findTotals } from './totals';
import { transcriptOf } from './transcript';

const seeded = { seed: 4, numRuns: 50 };

const totalsOf = (lines) => findTotals(evidenceIn(lines.join('\n')).looks.map(entriesOf));
const amountsIn = (text) =>
  transcriptOf(text)
    .flatMap(figuresIn)
    .map(({ amount }) => amount);

const item = fc.record({
  name: fc.constantFrom('Ekmek', 'Su 0,5 L', 'Top kek', 'Kart kutusu', 'Vida 4x40'),
  amount: fc.integer({ min: 100, max: 500_000 }),
  vatRate: fc.constantFrom(1, 10, 20),
});
const sales = fc
  .record({ items: fc.array(item, { minLength: 1, maxLength: 6 }), payment: fc.constantFrom('cash', 'card') })
  .map((sale) => particularsOf({ ...sale, merchant: 'Liman Market', date: '2026-04-03' }));
const printed = (sale) => tillRoll(sale).map(({ text }) => [text].flat().join(' '));

test('a sum reads the same in every form that tills and terminals print', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.constantFrom('tr', 'en'), (amount, language) => {
      const sum = formatMoney(amount, language);
      const forms = [
        `*${sum}`,
        `${sum} TL`,
        `₺${sum}`,
        `*${sum.replace(/[.,]/g, '$& ')}`,
        `*${sum.replace(/[.,](?=\d{3})/g, ' ')}`,
      ];
      for (const form of forms) expect(amountsIn(`TUTAR:${form}`)).toEqual([amount]);
    }),
    seeded,
  );
});

test.each(['03.04.2026', '03.04.26 12:30', '26,690 LT', 'Ver:92.35.19', 'TEL: 0212 000 12 34'])(
  '%s is no sum',
  (text) => {
    expect(amountsIn(text)).toEqual([]);
  },
);

test('any clean till receipt gives its amount and its VAT by rate, surely', () => {
  fc.assert(
    fc.property(sales, (sale) => {
      const { amount, vat, vatLines } = totalsOf(printed(sale));
      expect([amount.value, vat.value, vatLines]).toEqual([sale.amount, sale.vat, sale.vatLines]);
      expect([isSure(amount), isSure(vat)]).toEqual([true, true]);
    }),
    seeded,
  );
});

test('one character misread, lost or doubled in any sum never makes a wrong total sure', () => {
  const slips = fc.constantFrom(
    ...Array.from('0123456789', (digit) => () => digit),
    () => '',
    (character) => character.repeat(2),
  );
  fc.assert(
    fc.property(sales, fc.nat(), slips, (sale, pick, misread) => {
      const text = printed(sale).join('\n');
      const places = Array.from(text.matchAll(/\*(?=\d)|(?<=\*[\d.,]*)[\d.,]/g), ({ index }) => index);
      const at = places[pick % places.length];
      const { amount, vat } = totalsOf([text.slice(0, at) + misread(text[at]) + text.slice(at + 1)]);
      expect(isSure(amount) ? amount.value : sale.amount).toBe(sale.amount);
      // Tills round in more ways than one, so a clearly printed VAT stands if it is within two kuruş of the formula.
      expect(Math.abs((isSure(vat) ? vat.value : sale.vat) - sale.vat)).toBeLessThanOrEqual(2);
    }),
    { ...seeded, numRuns: 3 * seeded.numRuns },
  );
});

test('a star read as 1 on every row is caught by the arithmetic', () => {
  const { amount, vat } = totalsOf(['YEMEK %10 1425,00', 'TOPKDV 138,64', 'TOPLAM 1425,00', 'NAKIT 1425,00']);
  expect([isSure(amount), isSure(vat)]).toEqual([false, false]);
});

test("a card slip's sum with a gap where its dot was is highlighted", () => {
  expect(isSure(totalsOf(['TUTAR 1 250,00 TL']).amount)).toBe(false);
});

test("a card slip's sum that has lost its thousands is highlighted", () => {
  expect(isSure(totalsOf(['TUTAR .992,18 TL']).amount)).toBe(false);
});

test("an item's unread rate is the one that the printed VAT calls for", () => {
  const items = ['SU %1 *10,10', 'EKMEK %1 *10,10', 'VIDA %20 *12,00', 'TUTKAL *120,00'];
  expect(totalsOf([...items, 'TOPKDV *22,20', 'TOPLAM *152,20']).vatLines).toEqual([
    { rate: 1, amount: 2020, vat: 20 },
    { rate: 20, amount: 13_200, vat: 2200 },
  ]);
});

test('an invoice that is cut off under its net total is highlighted', () => {
  const top = ['Oda %10 4.000,00 TL', 'Oda %10 6.000,00 TL', 'Toplam 10.000,00 TL'];
  expect(isSure(totalsOf(top).amount)).toBe(false);
  expect(isSure(totalsOf([...top, 'KDV %10 1.000,00 TL']).amount)).toBe(false);
});

test('a total of all taxes is offered as the VAT, and highlighted', () => {
  const { vat } = totalsOf(['Vergi Hariç Tutar 416,67', 'Vergiler Toplamı 83,33', 'Vergi Dahil Tutar 500,00']);
  expect([vat.value, isSure(vat)]).toEqual([8333, false]);
});

test('a price under words that are not known is offered and highlighted', () => {
  const { amount } = totalsOf(['OTOMOBIL 150,00 TL']);
  expect([amount.value, isSure(amount)]).toEqual([15_000, false]);
});

test('a table by rate that is cut short does not pass for the whole VAT', () => {
  const { vat } = totalsOf([
    'GOMLEK %10 *110,00',
    'POSET %20 *0,25',
    'TOPLAM *110,25',
    'POS *110,25',
    '%10 *10,00 *110,00',
  ]);
  expect([vat.value, isSure(vat)]).toEqual([1_004, false]);
});

test('a total misread alike on two rows yields to the item and the VAT', () => {
  const { amount, vat } = totalsOf(['YEMEK %10 *660,00', 'TOPKDV *60,00', 'TOPLAM *560,00', 'KREDI *560,00']);
  expect([amount.value, vat.value]).toEqual([66_000, 6_000]);
});

test('with VAT withheld, the sum to pay is offered and highlighted', () => {
  const { amount, vat } = totalsOf([
    'Mal Hizmet Toplam Tutarı 10.000,00 TL',
    'Hesaplanan KDV(%20) 2.000,00 TL',
    'Hesaplanan KDV Tevkifat(%40) 800,00 TL',
    'Vergiler Dahil Toplam Tutar 12.000,00 TL',
    'Ödenecek Tutar 11.200,00 TL',
  ]);
  expect([amount.value, isSure(amount), vat.value]).toEqual([1_120_000, false, 200_000]);
});
