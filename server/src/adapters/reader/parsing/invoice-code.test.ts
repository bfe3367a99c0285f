import { toDecimal } from '@set-defteri/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSure } from './finding';
import { invoiceCodeAmong } from './invoice-code';

const heading = {
  vkntckn: '5246219806',
  avkntckn: '2475925788',
  tip: 'SATIS',
  tarih: '2026-04-03',
  no: 'EAR2026000000007',
  parabirimi: 'TRY',
};
const codeOf = (fields) => invoiceCodeAmong([JSON.stringify({ ...heading, ...fields })]);

const HABITS = [
  (code) => code.toUpperCase(),
  (code) => code.replaceAll('":"', ' " : " '),
  (code) => code.replaceAll('(20)', '(20.00)'),
  (code) => code.replace(/\.(?=\d\d")/g, ','),
  (code) => code.replace('}', ','),
  (code) => code.replace('2026-04-03', '03-04-2026'),
  (code) => code.replaceAll('","', '"\n"'),
];

test("a code says the same through any mix of its writers' bad habits", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000_000 }), fc.subarray(HABITS), (vat, habits) => {
      const [net, total] = [toDecimal(5 * vat), toDecimal(6 * vat)];
      const clean = JSON.stringify({
        ...heading,
        'kdvmatrah(20)': net,
        'hesaplanankdv(20)': toDecimal(vat),
        vergidahil: total,
        odenecek: total,
      });
      expect(invoiceCodeAmong([habits.reduce((code, habit) => habit(code), clean)])).toMatchObject({
        sellerTaxId: heading.vkntckn,
        documentNumber: heading.no,
        date: '2026-04-03',
        totals: { amount: { value: 6 * vat }, vatLines: [{ rate: 20, amount: 6 * vat, vat }] },
      });
    }),
    { seed: 4 },
  );
});

test('a withheld share is no VAT rate, and its invoice is highlighted', () => {
  const { totals } = codeOf({
    'kdvmatrah(20)': '1000',
    'hesaplanankdv(20)': '200',
    'kdvmatrah(40)': '200',
    'hesaplanankdv(40)': '80',
    vergidahil: '1200',
    odenecek: '1120',
  });
  expect([totals.amount.value, totals.vat.value, isSure(totals.amount)]).toEqual([112_000, 20_000, false]);
});

test('a return in euros says so', () => {
  expect(codeOf({ tip: 'IADE', parabirimi: 'EUR', odenecek: '10.5' })).toMatchObject({
    kind: 'refund',
    currency: 'EUR',
  });
});

test("a link and a fuel pump's code are no invoice", () => {
  expect(invoiceCodeAmong(['https://example.com/?odenecek:10', '20260403 0213 26.69'])).toBeNull();
});
