import { getCredits } from '@set-defteri/domain/credits';
import { mayFinish, redeemPurchase, type PurchaseResult } from '@set-defteri/domain/purchases';
import { createStore } from 'zustand';
import type { Services, Workspace } from '../../core/services';
import type { App } from '../../core/shell';
import type { StorePurchase } from '../../ports/purchases';

/** The server asks the store by itself meanwhile, and allows a person sixty tries an hour. */
const ASK_AGAIN_MS = 180_000;

export interface Redemption {
  purchase: StorePurchase;
  /** Null until the server has answered. */
  result: PurchaseResult | null;
}

/** Turns paid purchases into credits. The store keeps each until it is finished, so a killed app loses none. */
function createTill({ refresh }: Services, workspace: Workspace) {
  const redemptions = createStore<Record<string, Redemption>>(() => ({}));
  /** By product: whether the store has an order for it that waits for a cash payment or a parent. */
  const unpaid = createStore<Record<string, boolean>>(() => ({}));
  const unsettled = new Map<string, StorePurchase>();

  async function redeem(purchase: StorePurchase) {
    const { store, proof } = purchase;
    const result = await workspace.api.call(redeemPurchase, { body: { store, proof } });
    redemptions.setState({ [proof]: { purchase, result } });
    void workspace.syncNow();
    void refresh(getCredits);
    if (mayFinish(result)) await purchase.finish();
    if (result.state !== 'pending') unsettled.delete(proof);
  }

  const loop = workspace.loop(async () => {
    await Promise.all([...unsettled.values()].map(redeem));
    return unsettled.size > 0 ? ASK_AGAIN_MS : null;
  });

  return {
    redemptions,
    unpaid,
    stop: loop.stop,

    /** Answers after the first try. Without a final answer it keeps trying. */
    async take(purchase: StorePurchase): Promise<PurchaseResult | null> {
      unpaid.setState({ [purchase.productId]: false });
      unsettled.set(purchase.proof, purchase);
      redemptions.setState((known) => ({ [purchase.proof]: { purchase, result: null }, ...known }));
      await loop.wake();
      return redemptions.getState()[purchase.proof]?.result ?? null;
    },
  };
}

const tills = new WeakMap<Workspace, ReturnType<typeof createTill>>();

/** One for each sign-in. */
export function tillOf(services: Services, workspace = services.workspace()) {
  const till = tills.get(workspace) ?? createTill(services, workspace);
  tills.set(workspace, till);
  return till;
}

/** Takes up unfinished purchases at launch, and again whenever the app returns, since one may have been paid meanwhile. */
export function redeemWhileSignedIn({ services, ports: { purchases, device } }: App): void {
  if (!purchases) return;
  services.whileSignedIn((workspace) => {
    const till = tillOf(services, workspace);
    let stopWatching = () => {};
    const stopReturning = device.watchForeground((isInFront) => {
      if (!isInFront) return;
      stopWatching();
      stopWatching = purchases.watchUnfinished((purchase) => void till.take(purchase));
    });
    return () => {
      stopReturning();
      stopWatching();
      till.stop();
    };
  });
}
