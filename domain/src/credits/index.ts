import * as z from 'zod';
import { endpoint } from '../api';
import { Instant } from '../calendar';

/** `productId` is the consumable product's id in both stores. */
export const CREDIT_PACKS = [
  { productId: 'credits_5', credits: 5 },
  { productId: 'credits_20', credits: 20 },
  { productId: 'credits_50', credits: 50 },
] as const;
export type CreditPack = (typeof CREDIT_PACKS)[number];

export const packOf = (productId: string): CreditPack | undefined =>
  CREDIT_PACKS.find((pack) => pack.productId === productId);

export const CreditReason = z.enum(['purchase', 'refund', 'refund_reversed', 'gift', 'report']);
export type CreditReason = z.infer<typeof CreditReason>;

/** A line of the ledger, which is only ever added to. */
export const CreditEntry = z.object({ change: z.int(), reason: CreditReason, createdAt: Instant });
export type CreditEntry = z.infer<typeof CreditEntry>;

export const CREDIT_HISTORY_LENGTH = 100;

export const getCredits = endpoint({
  method: 'GET',
  path: '/credits',
  summary: 'Fetch the balance and its latest changes, newest first',
  reply: z.object({
    /** Negative where credits were spent and their purchase then refunded. */
    balance: z.int(),
    entries: z.array(CreditEntry),
  }),
});
