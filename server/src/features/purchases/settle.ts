import type { Instant } from '@set-defteri/domain/calendar';
import { packOf } from '@set-defteri/domain/credits';
import type { PurchaseFault, Store } from '@set-defteri/domain/purchases';
import { Id } from '@set-defteri/domain/text';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { defineJob } from '../../core/jobs';
import type { Refund, StorePurchase } from '../../ports/purchase-verifier';
import { addCredits } from '../credits';
import { fitsSandboxLimits } from './sandbox';
import type { Purchase } from './tables';

// A store's word on a purchase may come from the app, a notification or a poll, in any order and any number of times.
// Each is folded into the purchase's row, and the ledger then gets the difference.

export const consumePurchase = defineJob<{ storeId: string }>('consume-purchase');

/** Makes the row if this is the first word of the purchase. Setting a column to itself locks an existing one. */
const lockPurchase = (tx: Database, store: Store, storeId: string, now: Instant): Promise<Purchase> =>
  tx
    .insertInto('purchases')
    .values({ store, storeId, createdAt: now })
    .onConflict((conflict) => conflict.columns(['store', 'storeId']).doUpdateSet({ store }))
    .returningAll()
    .executeTakeFirstOrThrow();

async function hasAccount(tx: Database, userId: string): Promise<boolean> {
  if (!Id.safeParse(userId).success) return false;
  return (await sql`select from users where id = ${userId} for key share`.execute(tx)).rows.length > 0;
}

/** Decides, once, whose a paid purchase is and what it is worth. */
async function judge(tx: Database, bought: StorePurchase, userId: string, now: Instant): Promise<Partial<Purchase>> {
  const fail = (fault: PurchaseFault) => ({ state: 'failed', fault }) as const;
  if (!(await hasAccount(tx, userId))) return fail('purchase_of_another_account');
  const pack = packOf(bought.productId);
  // A pack that a newer app sells waits for the server that knows it.
  if (!pack) return {};

  const worth = pack.credits * bought.quantity;
  if (bought.sandbox && !(await fitsSandboxLimits(tx, userId, worth, now)))
    return { ...fail('sandbox_limit_reached'), userId };
  return { state: 'granted', userId, worth, sandbox: bought.sandbox };
}

function withRefund(purchase: Purchase, refund: Refund | null): Purchase {
  if (!refund || refund.at < purchase.refundAt) return purchase;
  return { ...purchase, refundedShare: refund.share, refundAt: refund.at };
}

async function balanceLedger(tx: Database, purchase: Purchase, now: Instant): Promise<Purchase> {
  const { id, userId, worth, refundedShare } = purchase;
  const credits = Math.round(worth * (1 - refundedShare));
  const change = credits - purchase.credits;
  if (userId && change !== 0) {
    const isFirst = purchase.state === 'granted' && purchase.credits === 0;
    const reason = change < 0 ? 'refund' : isFirst ? 'purchase' : 'refund_reversed';
    await addCredits(tx, { userId, change, reason, subjectId: id, createdAt: now });
  }
  const state = worth === 0 ? purchase.state : credits > 0 ? 'granted' : 'refunded';
  const balanced = { ...purchase, credits, state };
  await tx.updateTable('purchases').set(balanced).where('id', '=', id).execute();
  return balanced;
}

/** `claimantId` gets a purchase only where the store names no buyer. */
export const settlePurchase = (
  db: Database,
  store: Store,
  bought: StorePurchase,
  claimantId: string | null,
  now: Instant,
): Promise<Purchase> =>
  db.transaction().execute(async (tx) => {
    const purchase = withRefund(await lockPurchase(tx, store, bought.id, now), bought.refund);
    const buyerId = bought.accountToken ?? claimantId;
    if (purchase.state !== 'pending' || bought.awaitingPayment || !buyerId) return balanceLedger(tx, purchase, now);

    const judged = { ...purchase, ...(await judge(tx, bought, buyerId, now)) };
    if (store === 'google' && judged.state === 'granted') await consumePurchase.enqueue(tx, { storeId: bought.id });
    return balanceLedger(tx, judged, now);
  });

/** Also for a purchase not seen yet, whose proof could otherwise be redeemed later. */
export const settleRefund = (db: Database, store: Store, id: string, refund: Refund, now: Instant): Promise<Purchase> =>
  db
    .transaction()
    .execute(async (tx) => balanceLedger(tx, withRefund(await lockPurchase(tx, store, id, now), refund), now));
