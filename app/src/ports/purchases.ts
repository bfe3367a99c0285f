import type { Store } from '@set-defteri/domain/purchases';

/** A paid purchase that the store will keep offering until it is finished. */
export interface StorePurchase {
  store: Store;
  productId: string;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  proof: string;
  /** Call only once the server's answer allows it: see `mayFinish`. */
  finish(): Promise<void>;
}

export type PurchaseOutcome =
  | { state: 'paid'; purchase: StorePurchase }
  /** It waits for a parent's approval or a cash payment, and reaches `watchUnfinished` once paid. */
  | { state: 'pending' }
  | { state: 'cancelled' };

/** The phone's app store. The production browser has none. */
export interface Purchases {
  /** Nothing is sold unless the server can verify this store's purchases. */
  store: Store;
  /** The store's own wording of each price, by product id. A product that the store lacks is left out. */
  prices(productIds: string[]): Promise<Record<string, string>>;
  /** `accountToken` is the UUID that binds the purchase to its buyer. Rejects where the store fails. */
  buy(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  /** Calls back with each purchase left unfinished so far, and with any that is paid later outside `buy`. */
  watchUnfinished(listener: (purchase: StorePurchase) => void): () => void;
}
