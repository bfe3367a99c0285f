import type { Purchases, StorePurchase } from '../src/ports/purchases';

const PRICES = { credits_5: '₺249,99', credits_20: '₺799,99', credits_50: '₺1.749,99' };

/** Buys from the dev server's test store, whose proofs pass the server's real verifier. No money moves. */
export function createTestStore(serverUrl: string): Purchases {
  const unfinished = new Set<StorePurchase>();
  return {
    store: 'apple',
    prices: async () => PRICES,

    async buy(productId, accountToken) {
      const reply = await fetch(`${serverUrl}/dev/store/purchases`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ productId, accountToken }),
      });
      if (!reply.ok) throw new Error(`The test store answered ${reply.status}`);
      const { proof } = await reply.json();
      const purchase: StorePurchase = {
        store: 'apple',
        productId,
        proof,
        finish: async () => void unfinished.delete(purchase),
      };
      unfinished.add(purchase);
      return { state: 'paid', purchase };
    },

    watchUnfinished(listener) {
      for (const purchase of unfinished) listener(purchase);
      return () => {};
    },
  };
}
