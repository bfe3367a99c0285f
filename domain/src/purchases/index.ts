import * as z from 'zod';
import { endpoint } from '../api';

export const Store = z.enum(['apple', 'google']);
export type Store = z.infer<typeof Store>;

export type PurchaseFailure = 'store_off';

/** A purchase is pending until its store has confirmed the payment. The server keeps asking by itself. */
export const PurchaseState = z.enum(['pending', 'granted', 'refunded', 'failed']);
export type PurchaseState = z.infer<typeof PurchaseState>;

export const PurchaseFault = z.enum(['purchase_invalid', 'purchase_of_another_account', 'sandbox_limit_reached']);
export type PurchaseFault = z.infer<typeof PurchaseFault>;

export const PurchaseResult = z.object({
  state: PurchaseState,
  /** Why it failed. */
  fault: PurchaseFault.nullable(),
  /** What this purchase has added to the balance. */
  credits: z.int(),
  balance: z.int(),
});
export type PurchaseResult = z.infer<typeof PurchaseResult>;

/** Whether the store may stop offering a purchase. One that its buyer could still be granted is never finished. */
export const mayFinish = ({ state, fault }: PurchaseResult): boolean =>
  state === 'granted' || state === 'refunded' || fault === 'sandbox_limit_reached';

export const redeemPurchase = endpoint({
  method: 'POST',
  path: '/purchases',
  summary: "Have a purchase verified and its credits granted, once. Its account token must be the user's id",
  body: z.object({
    store: Store,
    /** Apple's signed transaction, or Google's purchase token. */
    proof: z
      .string()
      .max(20_000, 'too_long')
      .regex(/^[!-~]+$/, 'required'),
  }),
  reply: PurchaseResult,
});

export const receiveAppleNotification = endpoint({
  method: 'POST',
  path: '/purchases/apple/:environment',
  summary: 'Take an App Store Server Notification, version 2',
  public: true,
  params: z.object({ environment: z.enum(['production', 'sandbox']) }),
  body: z.object({ signedPayload: z.string().max(100_000) }),
});
