import { Platform } from 'react-native';
import * as Iap from 'react-native-iap';
import type { PurchaseOutcome, Purchases, StorePurchase } from '../../ports/purchases';

const ownStore = () => (Platform.OS === 'ios' ? 'apple' : 'google');

const codeOf = (error: unknown) => (error instanceof Object && 'code' in error ? error.code : undefined);

/** Null until it has been paid for. */
function paidPurchaseOf(purchase: Iap.Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    store: ownStore(),
    productId: purchase.productId,
    proof: purchase.purchaseToken,
    finish: () =>
      Iap.finishTransaction({ purchase, isConsumable: true }).catch((error: unknown) => {
        // The server consumes a Play purchase too, and may have been first.
        if (codeOf(error) !== Iap.ErrorCode.ItemNotOwned) throw error;
      }),
  };
}

function outcomeOfError(error: unknown): PurchaseOutcome {
  const code = codeOf(error);
  if (code === Iap.ErrorCode.UserCancelled) return { state: 'cancelled' };
  if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) return { state: 'pending' };
  throw error;
}

export function createPurchases(): Purchases {
  const beingBought = new Set<string>();
  let connection: Promise<boolean> | undefined;

  async function connect() {
    connection ??= Iap.initConnection().catch(() => false);
    if (await connection) return;
    connection = undefined;
    throw new Error('The store cannot be reached');
  }

  return {
    store: ownStore(),

    async prices(skus) {
      await connect();
      const products = await Iap.fetchProducts({ skus, type: 'in-app' });
      return Object.fromEntries(products?.map(({ id, displayPrice }) => [id, displayPrice]) ?? []);
    },

    async buy(sku, accountToken) {
      await connect();
      const request = {
        apple: { sku, appAccountToken: accountToken },
        google: { skus: [sku], obfuscatedAccountId: accountToken },
      };
      const subscriptions: Iap.EventSubscription[] = [];
      beingBought.add(sku);
      // The outcome comes as an event, not as the request's result.
      const outcome = new Promise<PurchaseOutcome>((resolve, reject) => {
        const settle = (updated: Iap.Purchase) => {
          const purchase = paidPurchaseOf(updated);
          if (updated.productId === sku) resolve(purchase ? { state: 'paid', purchase } : { state: 'pending' });
        };
        subscriptions.push(Iap.purchaseUpdatedListener(settle), Iap.purchaseErrorListener(reject));
        Iap.requestPurchase({ type: 'in-app', request }).catch(reject);
      });
      return outcome.catch(outcomeOfError).finally(() => {
        beingBought.delete(sku);
        for (const subscription of subscriptions) subscription.remove();
      });
    },

    watchUnfinished(listener) {
      let watching = true;
      const offer = (unfinished: Iap.Purchase) => {
        const purchase = paidPurchaseOf(unfinished);
        if (watching && purchase && !beingBought.has(purchase.productId)) listener(purchase);
      };
      const subscription = Iap.purchaseUpdatedListener(offer);
      connect()
        .then(() => (Platform.OS === 'ios' ? Iap.getPendingTransactionsIOS() : Iap.getAvailablePurchases()))
        .then((purchases) => purchases.forEach(offer))
        // A store that cannot be reached now keeps them for the next watcher.
        .catch(() => {});
      return () => {
        watching = false;
        subscription.remove();
      };
    },
  };
}
