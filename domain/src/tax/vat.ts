import * as z from 'zod';
import { Kurus, kurus } from '../money';

/** A percentage, to two decimals. */
export const VatRate = z
  .number('vat_rate_invalid')
  .min(0, 'vat_rate_invalid')
  .max(100, 'vat_rate_invalid')
  .multipleOf(0.01, 'vat_rate_invalid');

/** The part of a document that carries one rate. `amount` includes `vat`. */
export const VatLine = z.object({ rate: VatRate, amount: Kurus, vat: Kurus });
export type VatLine = z.infer<typeof VatLine>;

/** The VAT inside a VAT-inclusive amount, rounded half up. */
export function vatWithin(amount: Kurus, rate: number): Kurus {
  const basisPoints = BigInt(Math.round(rate * 100));
  const divisor = 10_000n + basisPoints;
  return kurus(Number((2n * BigInt(amount) * basisPoints + divisor) / (2n * divisor)));
}

export const vatLine = (amount: Kurus, rate: number): VatLine => ({ rate, amount, vat: vatWithin(amount, rate) });

/** False where a printed or typed VAT has overruled the formula. */
export const followsFormula = (line: VatLine): boolean => line.vat === vatWithin(line.amount, line.rate);
