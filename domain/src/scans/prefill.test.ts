import { expect, test } from 'vitest';
import { reading } from '../../test/reading';
import { lira } from '../money';
import { prefill, unsureFields } from '.';

const TODAY = '2026-05-15';

test('a printed VAT wins over the formula, which fills in where only the rate was read', () => {
  expect(prefill(reading({ vatAmount: lira(100) }), 'TRY').vatLines).toEqual([
    { rate: 10, amount: lira(1320), vat: lira(100) },
  ]);
  expect(prefill(reading({ vatAmount: null, vatLines: [] }), 'TRY').vatAmount).toBe(lira(120));
});

test('a document in another currency fills in no figure, and no VAT rate but the one that it prints', () => {
  const euros = reading({ currency: 'EUR' });
  const { amount, vatAmount, vatLines, merchant } = prefill(euros, 'TRY');
  expect([amount, vatAmount, merchant]).toEqual([undefined, undefined, 'Kadıköy Büfe']);
  expect(vatLines).toEqual([{ rate: 10, amount: 0, vat: 0 }]);
  expect(prefill({ ...euros, vatRate: null }, 'TRY').vatLines).toEqual([{ rate: 0, amount: 0, vat: 0 }]);
  expect(unsureFields(euros, 'TRY', TODAY)).toEqual(['amount', 'vatAmount']);
  expect(prefill(euros, 'EUR').amount).toBe(lira(1320));
});

test.each([
  ['a confidence of 0.6', { confidence: { amount: 0.6 } }, []],
  ['a confidence under 0.6', { confidence: { amount: 0.59 } }, ['amount']],
  ['a field that was not found', { merchant: null }, ['merchant']],
  ['a day that has not come', { date: '2026-05-16' }, ['date']],
])('what must be checked with %s', (_, overrides, unsure) => {
  expect(unsureFields(reading(overrides), 'TRY', TODAY)).toEqual(unsure);
});
