import { hash } from 'node:crypto';
import { DAY_MS, type Instant } from '@set-defteri/domain/calendar';
import {
  receiveAppleNotification,
  redeemPurchase,
  type PurchaseFailure,
  type PurchaseFault,
  type PurchaseResult,
  type Store,
} from '@set-defteri/domain/purchases';
import type { Feature, Services } from '../../core/feature';
import { Refused, route } from '../../core/http';
import { defineJob } from '../../core/jobs';
import { creditBalance } from '../credits';
import { consumePurchase, settlePurchase, settleRefund } from './settle';

interface Claim {
  userId: string;
  store: Store;
  proof: string;
  madeAt: Instant;
}
type Outcome = Omit<PurchaseResult, 'balance'>;

const recheckPurchase = defineJob<Claim>('recheck-purchase');
const collectPlayRefunds = defineJob('collect-play-refunds', { cron: '17 */6 * * *', maxAttempts: 8 });
const rereadAppleHistory = defineJob('reread-apple-history', { cron: '23 2 * * *', maxAttempts: 8 });

const RECHECK_MS = { first: 60_000, longest: 3_600_000, giveUp: 30 * DAY_MS };

const PENDING: Outcome = { state: 'pending', fault: null, credits: 0 };
const failed = (fault: PurchaseFault): Outcome => ({ state: 'failed', fault, credits: 0 });

export function purchases({ db, stores = {}, rateLimit, monitor, log, now }: Services): Feature {
  // Each try costs a call from Play's daily quota, which all buyers share.
  const tries = rateLimit('purchases', { times: 60, perMinutes: 60 });

  async function settleClaim({ userId, store, proof }: Claim): Promise<Outcome> {
    const bought = await stores[store]?.verify(proof).catch((err: unknown) => {
      log.error({ err, store }, 'A store could not be asked about a purchase');
      monitor.report(err, { kind: 'request_failed' });
    });
    if (bought === null) return failed('purchase_invalid');
    if (!bought) return PENDING;

    const purchase = await settlePurchase(db, store, bought, userId, now());
    const buyerId = purchase.state === 'pending' ? (bought.accountToken ?? userId) : purchase.userId;
    return buyerId === userId ? purchase : failed('purchase_of_another_account');
  }

  /** Keeps asking about a pending purchase, ever less often, since the app may never be opened again. */
  async function pursue(claim: Claim): Promise<Outcome> {
    const outcome = await settleClaim(claim);
    const age = now() - claim.madeAt;
    if (outcome.state === 'pending' && age < RECHECK_MS.giveUp) {
      const key = hash('sha256', claim.proof);
      const runAt = now() + Math.min(RECHECK_MS.first + age, RECHECK_MS.longest);
      await recheckPurchase.enqueue(db, claim, { key, runAt });
    }
    return outcome;
  }

  return {
    routes: [
      route(redeemPurchase, async ({ user, body }) => {
        if (!stores[body.store]) throw new Refused<PurchaseFailure>(409, 'store_off');
        await tries.spend(user.id);
        const outcome = await pursue({ ...body, userId: user.id, madeAt: now() });
        return { ...outcome, balance: await creditBalance(db, user.id) };
      }),

      route(receiveAppleNotification, async ({ params, body }) => {
        if (!stores.apple) throw new Refused<PurchaseFailure>(409, 'store_off');
        const bought = await stores.apple.readNotification(body.signedPayload, params.environment);
        if (!bought) throw new Refused(400, 'request_invalid');
        if (bought !== 'irrelevant') await settlePurchase(db, 'apple', bought, null, now());
      }),
    ],

    jobs: [
      recheckPurchase.handle(async (claim) => {
        await pursue(claim);
      }),
      consumePurchase.handle(async ({ storeId }) => stores.google?.consume(storeId)),
      collectPlayRefunds.handle(async () => {
        for await (const { id, refund } of stores.google?.listRefunds() ?? [])
          await settleRefund(db, 'google', id, refund, now());
      }),
      rereadAppleHistory.handle(async () => {
        for await (const bought of stores.apple?.listNotified() ?? [])
          await settlePurchase(db, 'apple', bought, null, now());
      }),
    ],
  };
}
