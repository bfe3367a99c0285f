import * as z from 'zod';

export const Currency = z.enum(['TRY', 'EUR', 'USD', 'GBP']);
export type Currency = z.infer<typeof Currency>;

export const CURRENCY_SIGNS: Record<Currency, string> = { TRY: '₺', EUR: '€', USD: '$', GBP: '£' };
