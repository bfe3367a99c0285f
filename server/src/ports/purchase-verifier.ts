import type { Instant } from '@set-defteri/domain/calendar';

/** How much of a purchase stood refunded at some time, from 0 to 1. */
export interface Refund {
  share: number;
  at: Instant;
}

/** What a store vouches for. */
export interface StorePurchase {
  /** Unique in its store. */
  id: string;
  productId: string;
  quantity: number;
  /** The buyer's user id. A promo code that was redeemed in the store itself has none. */
  accountToken: string | null;
  /** A tester's purchase, for which nobody paid. */
  sandbox: boolean;
  awaitingPayment: boolean;
  /** Null says nothing: a proof from before a refund does not undo it. */
  refund: Refund | null;
}

/** Every method throws where the store could not be asked, and so a later try may work. */
export interface PurchaseVerifier {
  /** Null for a proof that is forged, or another app's. */
  verify(proof: string): Promise<StorePurchase | null>;
}

export interface AppleVerifier extends PurchaseVerifier {
  readNotification(
    signedPayload: string,
    environment: 'production' | 'sandbox',
  ): Promise<StorePurchase | 'irrelevant' | null>;
  /** What the last 30 days' notifications said, also those that never reached us. */
  listNotified(): AsyncIterable<StorePurchase>;
}

export interface GoogleVerifier extends PurchaseVerifier {
  /** Google refunds a purchase that is not consumed within three days. Succeeds where it already is. */
  consume(id: string): Promise<void>;
  /** The refunds of the last 30 days. */
  listRefunds(): AsyncIterable<{ id: string; refund: Refund }>;
}

export interface Stores {
  apple?: AppleVerifier;
  google?: GoogleVerifier;
}
