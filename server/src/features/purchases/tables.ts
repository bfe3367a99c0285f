import type { Instant } from '@set-defteri/domain/calendar';
import type { PurchaseFault, PurchaseState, Store } from '@set-defteri/domain/purchases';
import type { Generated, Selectable } from 'kysely';

interface Purchases {
  id: Generated<string>;
  store: Store;
  storeId: string;
  userId: string | null;
  state: Generated<PurchaseState>;
  fault: PurchaseFault | null;
  sandbox: Generated<boolean>;
  worth: Generated<number>;
  credits: Generated<number>;
  refundedShare: Generated<number>;
  refundAt: Generated<Instant>;
  createdAt: Instant;
}

export type Purchase = Selectable<Purchases>;

declare module '../../core/database/connection' {
  interface Tables {
    purchases: Purchases;
  }
}
