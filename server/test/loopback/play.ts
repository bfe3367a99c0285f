import { randomBytes } from 'node:crypto';
import { createGoogleVerifier } from '../../src/adapters/purchases/google';
import { googleError, serveGoogleApi } from './google';

const packageName = 'test.setdefteri';
const BASE = `/androidpublisher/v3/applications/${packageName}/purchases`;
const CONSUMED = 'CONSUMPTION_STATE_CONSUMED';

/** Google Play's purchases API, and the real verifier pointed at it. */
export async function startLoopbackPlay() {
  const sold = new Map();
  const voided = [];
  /** While `refusal` holds a status and a reason, every call gets them. */
  const play = { refusal: null };

  const { serviceAccount, fetch } = await serveGoogleApi('androidpublisher', (http) => {
    http.addHook('onRequest', async (_, reply) => play.refusal && googleError(reply, ...play.refusal));

    http.get(`${BASE}/productsv2/tokens/:token`, ({ params }, reply) => {
      if (!sold.has(params.token)) return googleError(reply, 400, 'invalid');
      const { state, productId, accountId, quantity, refunded, consumed, test } = sold.get(params.token);
      const consumptionState = consumed ? CONSUMED : 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED';
      const productOfferDetails = { quantity, refundableQuantity: quantity - refunded, consumptionState };
      return {
        purchaseStateContext: { purchaseState: state },
        productLineItem: [{ productId, productOfferDetails }],
        obfuscatedExternalAccountId: accountId,
        ...(test && { testPurchaseContext: { fopType: 'TEST' } }),
      };
    });

    http.post(`${BASE}/products/:productId/tokens/:call`, ({ params }, reply) => {
      const purchase = sold.get(params.call.replace(/:consume$/, ''));
      if (purchase?.productId !== params.productId || purchase.consumed) return googleError(reply, 400, 'invalid');
      purchase.consumed = true;
      return reply.code(204).send();
    });

    // One a page, so that paging is always tried.
    http.get(`${BASE}/voidedpurchases`, ({ query }) => {
      const listed = voided.filter((entry) => query.includeQuantityBasedPartialRefund || !entry.voidedQuantity);
      const next = Number(query.token ?? 0) + 1;
      return {
        voidedPurchases: listed.slice(next - 1, next),
        ...(next < listed.length && { tokenPagination: { nextPageToken: String(next) } }),
      };
    });
  });

  return Object.assign(play, {
    verifier: createGoogleVerifier({ packageName, serviceAccount }, fetch),

    sell(productId, accountId, terms = {}) {
      const token = `play.${randomBytes(90).toString('base64url')}`;
      sold.set(token, { token, productId, accountId, state: 'PURCHASED', quantity: 1, refunded: 0, ...terms });
      return sold.get(token);
    },

    refund(purchase, voidedQuantity) {
      if (voidedQuantity) purchase.refunded += voidedQuantity;
      else Object.assign(purchase, { state: 'CANCELLED', refunded: purchase.quantity });
      voided.push({ purchaseToken: purchase.token, voidedQuantity });
    },
  });
}
