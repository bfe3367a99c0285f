import * as z from 'zod';

/** Whole hundredths of the project's currency. */
export const Kurus = z.int().brand<'Kurus'>();
export type Kurus = z.infer<typeof Kurus>;

export function kurus(value: number): Kurus {
  if (!Number.isSafeInteger(value)) throw new RangeError('An amount must be a whole number of kuruş');
  // Adding zero turns -0 into 0.
  return (value + 0) as Kurus;
}

export const ZERO = kurus(0);

export const lira = (whole: number): Kurus => kurus(kurus(whole) * 100);
export const add = (a: Kurus, b: Kurus): Kurus => kurus(a + b);
export const subtract = (a: Kurus, b: Kurus): Kurus => kurus(a - b);
export const negate = (amount: Kurus): Kurus => subtract(ZERO, amount);

export const atLeastZero = (amount: Kurus): Kurus => (amount > 0 ? amount : ZERO);

export function sumOf<T>(items: Iterable<T>, amountOf: (item: T) => Kurus): Kurus {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return kurus(total);
}
