import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, kurus, parseMoney, toDecimal } from '.';

const amounts = fc.integer({ min: 0, max: 999_999_999_999 }).map(kurus);
const languages = fc.constantFrom('tr', 'en');

test.each([
  ['3,80', '3,80'],
  ['12,5', '12,50'],
  ['12.50', '12,50'],
  ['1.250,50', '1.250,50'],
  ['1,250.50', '1.250,50'],
  ['₺ 1.250', '1.250,00'],
  ['1 250,50 TL', '1.250,50'],
  ['1 250 000', '1.250.000,00'],
  [',5', '0,50'],
])('in Turkish, %s is understood as %s', (typed, understood) => {
  expect(formatMoney(parseMoney(typed, 'tr').amount, 'tr')).toBe(understood);
});

test.each([
  ['', 'required'],
  ['on lira', 'amount_unreadable'],
  ['1.2.3', 'amount_unreadable'],
  ['-5', 'amount_unreadable'],
  ['1e3', 'amount_unreadable'],
  ['12 50', 'amount_unreadable'],
  ['12 TL 50', 'amount_unreadable'],
  ['3*500', 'amount_unreadable'],
  ['1,250', 'amount_ambiguous'],
  ['9'.repeat(20), 'amount_too_large'],
])('in Turkish, "%s" is refused as %s', (typed, problem) => {
  expect(parseMoney(typed, 'tr')).toEqual({ ok: false, problem });
});

test('an amount shown in either language reads back the same in either', () => {
  const property = fc.property(
    amounts,
    languages,
    languages,
    fc.constantFrom('TRY', 'EUR', undefined),
    (amount, shown, read, currency) => {
      expect(parseMoney(formatMoney(amount, shown, currency), read)).toEqual({ ok: true, amount });
      expect(parseMoney(toDecimal(amount), read)).toEqual({ ok: true, amount });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('whatever is understood keeps every digit that was typed', () => {
  const typing = fc.string({ unit: fc.constantFrom('0', '1', '5', '9', '.', ',', ' ', '₺'), maxLength: 12 });
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(typing, languages, (typed, language) => {
    const parsed = parseMoney(typed, language);
    fc.pre(parsed.ok);
    expect(significant(String(parsed.amount))).toBe(significant(typed));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a fraction of a kuruş is no amount', () => {
  expect(() => kurus(0.1 + 0.2)).toThrow(RangeError);
});
