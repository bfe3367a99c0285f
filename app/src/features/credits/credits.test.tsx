import { getCredits } from '@set-defteri/domain/credits';
import { redeemPurchase } from '@set-defteri/domain/purchases';
import { getServices } from '@set-defteri/domain/services';
import { screen } from '@testing-library/react-native';
import { press } from '../../../test/gestures';
import { memoryProduction } from '../../../test/memory-production';
import { refusal } from '../../../test/memory-server';
import { happen, renderApp } from '../../../test/render-app';

const GRANTED = { state: 'granted', fault: null, credits: 5, balance: 5 };
const BUY_FIVE = '5 kredi al, 4,99 €';
const VERIFYING = '5 kredilik paket doğrulanıyor';

const paidPack = () => ({ store: 'google', productId: 'credits_5', proof: 'token', finish: jest.fn(async () => {}) });

const playStore = ({ outcome, unfinished = [] } = {}) => ({
  store: 'google',
  prices: async () => ({ credits_5: '4,99 €' }),
  buy: jest.fn(async () => outcome),
  watchUnfinished: (listener) => (unfinished.forEach(listener), () => {}),
});

async function openStore(purchases, { stores = ['google'], verdict = () => GRANTED, at = { name: 'credits' } } = {}) {
  const set = memoryProduction();
  set.server.serve(getServices, () => ({ stores, push: [] }));
  set.server.serve(getCredits, () => ({ balance: 0, entries: [] }));
  set.server.serve(redeemPurchase, verdict);
  return { ...set, ...(await renderApp(set, { as: set.owner, at, ports: { purchases } })) };
}

test('a pack is sold at the price that the store names, bound to its buyer, and finished once granted', async () => {
  const purchase = paidPack();
  const store = playStore({ outcome: { state: 'paid', purchase } });
  const { owner } = await openStore(store);

  await press(BUY_FIVE);

  expect(store.buy).toHaveBeenCalledWith('credits_5', owner.user.id);
  expect(screen.getByText('5 kredi eklendi.')).toBeOnTheScreen();
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

test('a paid pack stays pending and unfinished until the server has verified it', async () => {
  const purchase = paidPack();
  const verdicts = [refusal(500, 'server_error'), { ...GRANTED, state: 'pending', credits: 0 }, GRANTED];
  const { clock } = await openStore(playStore({ outcome: { state: 'paid', purchase } }), {
    verdict: () => verdicts.shift(),
  });

  await press(BUY_FIVE);
  await happen(() => clock.pass(5000));
  expect(verdicts).toEqual([GRANTED]);
  expect(screen.getByText(VERIFYING)).toBeOnTheScreen();
  expect(purchase.finish).not.toHaveBeenCalled();

  await happen(() => clock.pass(180_000));
  expect(screen.queryByText(VERIFYING)).toBeNull();
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

test('a purchase that the app died over is finished at the next launch, on whatever screen', async () => {
  const purchase = paidPack();
  await openStore(playStore({ unfinished: [purchase] }), { at: { name: 'projects' } });
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

test('a pack that is paid in cash later is granted when the app returns', async () => {
  const unfinished = [];
  const { device } = await openStore(playStore({ outcome: { state: 'pending' }, unfinished }));
  await press(BUY_FIVE);
  expect(screen.getByText('Ödeme bekleniyor')).toBeOnTheScreen();

  await happen(() => device.foreground.set(false));
  unfinished.push(paidPack());
  await happen(() => device.foreground.set(true));

  expect(unfinished[0].finish).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Ödeme bekleniyor')).toBeNull();
});

test('the purchase of another account is left for that account', async () => {
  const purchase = paidPack();
  const verdict = () => ({ state: 'failed', fault: 'purchase_of_another_account', credits: 0, balance: 0 });
  await openStore(playStore({ unfinished: [purchase] }), { verdict });

  expect(await screen.findByText(/başka bir Set Defteri hesabıyla/)).toBeOnTheScreen();
  expect(purchase.finish).not.toHaveBeenCalled();
});

test('nothing is sold through a store that the server cannot verify', async () => {
  await openStore(playStore(), { stores: ['apple'] });
  expect(await screen.findByText(/kredi satışı kapalı/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(BUY_FIVE)).toBeNull();
});

test('a browser says that packs are bought in the phone app', async () => {
  await openStore(null);
  expect(await screen.findByText('Paketler telefon uygulamasından alınır')).toBeOnTheScreen();
});
