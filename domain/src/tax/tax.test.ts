import fc from 'fast-check';
import { expect, test } from 'vitest';
import { followsFormula, isValidTaxId, taxLawOn, vatLine, VatRate, vatWithin } from '.';
import { MAX_AMOUNT } from '../books';
import { lira } from '../money';

test.each([
  [lira(1200), 20, lira(200)],
  [lira(600), 20, lira(100)],
  [1011, 20, 169],
  [1005, 20, 168],
  [lira(101), 1, lira(1)],
  [lira(100), 0, 0],
])('%i kuruş at %i%% holds %i of VAT', (amount, rate, vat) => {
  expect(vatWithin(amount, rate)).toBe(vat);
});

test('at any rate that can be typed, VAT is the exact share to within half a kuruş, and a half goes up', () => {
  const hundredths = fc.oneof(fc.constantFrom(100, 1000, 2000), fc.integer({ min: 0, max: 10_000 }));
  const property = fc.property(fc.integer({ min: 1, max: MAX_AMOUNT }), hundredths, (amount, points) => {
    const whole = 10_000 + points;
    const error = vatWithin(amount, VatRate.parse(points / 100)) * whole - amount * points;
    expect(2 * error).toBeGreaterThan(-whole);
    expect(2 * error).toBeLessThanOrEqual(whole);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([-1, 100.01, 10.005, NaN])('%d is no VAT rate', (rate) => {
  expect(VatRate.safeParse(rate).error.issues[0].message).toBe('vat_rate_invalid');
});

test("a hotel bill's printed VAT is told apart from the formula's", () => {
  const line = vatLine(lira(11_200), 10);
  expect([followsFormula(line), followsFormula({ ...line, vat: lira(1000) })]).toEqual([true, false]);
});

test.each([
  ['2023-07-09', [0, 1, 8, 18], null],
  ['2023-07-10', [0, 1, 10, 20], null],
  ['2025-12-31', [0, 1, 10, 20], lira(9900)],
  ['2026-01-01', [0, 1, 10, 20], lira(12_000)],
])('the law on %s', (day, vatRates, invoiceNeededFrom) => {
  expect(taxLawOn(day)).toMatchObject({ vatRates, invoiceNeededFrom });
});

test.each(['1234567890', '0000000001', '1111111114', '9999999994', '10000000146', '12345678950', '19090909018'])(
  'the tax id %s is valid, and is not with any one digit misread',
  (id) => {
    expect(isValidTaxId(id)).toBe(true);
    const misreadings = Array.from(id).flatMap((_, at) =>
      Array.from('0123456789', (digit) => id.slice(0, at) + digit + id.slice(at + 1)),
    );
    expect(misreadings.filter((misread) => misread !== id && isValidTaxId(misread))).toEqual([]);
  },
);

test.each(['11111111111', '00000000000', '123456789', '123456789012', '12345678 0', ''])('"%s" is no tax id', (id) => {
  expect(isValidTaxId(id)).toBe(false);
});
