import * as z from 'zod';
import { countsAsSpent, signed, type Expense } from '../books';
import { sumOf, ZERO, type Kurus } from '../money';

/** In a rate's place, for a document that mixes rates and prints only its total VAT. */
export const UNSPLIT = 'unsplit';

/** A VAT rate as an address holds it, such as `20`, or `UNSPLIT`. */
export const RateKey = z.union([z.string().regex(/^\d{1,3}(\.\d\d?)?$/), z.literal(UNSPLIT)]);

const partsOf = ({ vatLines, vatAmount }: Expense): { rate: number | string; vat: Kurus }[] =>
  vatLines.length > 0 ? vatLines : [{ rate: UNSPLIT, vat: vatAmount }];

/** Each once, though a document may print a rate twice. */
export const rateKeysOf = (expense: Expense): string[] =>
  partsOf(expense)
    .map(({ rate }) => String(rate))
    .filter((key, index, keys) => keys.indexOf(key) === index);

export function vatSpentAt(rateKey: string, expense: Expense): Kurus {
  const atRate = sumOf(partsOf(expense), ({ rate, vat }) => (String(rate) === rateKey ? vat : ZERO));
  return countsAsSpent(expense) ? signed(expense, atRate) : ZERO;
}
