import { androidpublisher } from '@googleapis/androidpublisher';
import type { GoogleVerifier, StorePurchase } from '../../ports/purchase-verifier';
import { googleAnswer, serviceAccountClient, type ServiceAccount } from '../google';

export interface PlaySettings {
  packageName: string;
  serviceAccount: ServiceAccount;
}

/** Play's words for a bad token. Any other refusal may be a fault in our settings, and must not cost a purchase. */
const BAD_TOKEN: unknown[] = [
  'invalid',
  'purchaseTokenNotFound',
  'purchaseTokenNoLongerValid',
  'purchaseTokenDoesNotMatchPackageName',
];

export function createGoogleVerifier(
  { packageName, serviceAccount }: PlaySettings,
  send: typeof fetch,
): GoogleVerifier {
  const auth = serviceAccountClient(serviceAccount, 'androidpublisher', send);
  const { purchases } = androidpublisher({ version: 'v3', auth });

  async function lookUp(token: string) {
    const { data } = await purchases.productsv2.getproductpurchasev2({ packageName, token });
    const [item] = data.productLineItem ?? [];
    const state = data.purchaseStateContext?.purchaseState;
    return { ...data, ...item?.productOfferDetails, productId: item?.productId ?? '', state };
  }

  async function verify(token: string): Promise<StorePurchase | null> {
    // A token goes into a path, where dots alone would name another resource.
    if (!/^\w/.test(token)) return null;
    const found = await lookUp(token).catch((error: unknown) => {
      if (BAD_TOKEN.includes(googleAnswer(error).reason)) return null;
      throw error;
    });
    if (!found) return null;

    const quantity = found.quantity ?? 1;
    const awaitingPayment = found.state !== 'PURCHASED' && found.state !== 'CANCELLED';
    const kept = found.state === 'CANCELLED' ? 0 : (found.refundableQuantity ?? quantity);
    return {
      id: token,
      productId: found.productId,
      quantity,
      accountToken: found.obfuscatedExternalAccountId ?? null,
      sandbox: Boolean(found.testPurchaseContext),
      awaitingPayment,
      refund: kept < quantity && !awaitingPayment ? { share: 1 - kept / quantity, at: Date.now() } : null,
    };
  }

  return {
    verify,

    async consume(token) {
      const { state, consumptionState, productId } = await lookUp(token);
      if (state === 'PURCHASED' && consumptionState !== 'CONSUMPTION_STATE_CONSUMED')
        await purchases.products.consume({ packageName, productId, token });
    },

    async *listRefunds() {
      let token: string | undefined;
      do {
        const query = { packageName, token, includeQuantityBasedPartialRefund: true };
        const { data } = await purchases.voidedpurchases.list(query);
        for (const { purchaseToken: id, voidedQuantity } of data.voidedPurchases ?? []) {
          if (!id) continue;
          // Earlier partial refunds may have left the list, so the purchase itself is asked for their sum.
          const refund = voidedQuantity ? (await verify(id))?.refund : { share: 1, at: Date.now() };
          if (refund) yield { id, refund };
        }
        token = data.tokenPagination?.nextPageToken ?? undefined;
      } while (token);
    },
  };
}
