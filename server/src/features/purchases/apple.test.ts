import { randomUUID } from 'node:crypto';
import { getCredits } from '@set-defteri/domain/credits';
import { mayFinish, receiveAppleNotification, redeemPurchase } from '@set-defteri/domain/purchases';
import { getServices } from '@set-defteri/domain/services';
import { UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createTestStore } from '../../../dev/stand-ins/store';
import { hurryJobs } from '../../../test/hurry-jobs';
import { startLoopbackAppStore } from '../../../test/loopback/app-store';
import { startTestServer } from '../../../test/test-server';
import { defineJob } from '../../core/jobs';
import { spendCredit } from '../credits';

const store = await startLoopbackAppStore();
const { db, workers, call, signUp, skip } = await startTestServer({ stores: { apple: store.verifier } });

const redeem = async (person, proof) => (await person.call(redeemPurchase, { body: { store: 'apple', proof } })).body;
const creditsOf = async (person) => (await person.call(getCredits)).body;
const deliver = (body, environment = 'production') => call(receiveAppleNotification, { params: { environment }, body });

async function bought(productId, terms, person) {
  const buyer = person ?? (await signUp());
  const transaction = { ...store.sell(productId, buyer.user.id), ...terms };
  return { buyer, transaction, proof: await store.sign(transaction) };
}

test('a pack is granted once, however often and by whichever way its proof arrives', async () => {
  const { buyer, transaction, proof } = await bought('credits_20', { quantity: 2 });
  const charge = await store.notify('ONE_TIME_CHARGE', transaction);
  const signedAgain = await store.sign(transaction);
  await Promise.all([redeem(buyer, proof), deliver(charge), redeem(buyer, signedAgain)]);

  const result = await redeem(buyer, proof);
  expect(result).toEqual({ state: 'granted', fault: null, credits: 40, balance: 40 });
  expect(mayFinish(result)).toBe(true);
});

test("Apple's notification grants the pack when the app died before sending its proof", async () => {
  const { buyer, transaction } = await bought('credits_5');
  expect((await deliver(await store.notify('ONE_TIME_CHARGE', transaction))).status).toBe(204);
  expect((await creditsOf(buyer)).balance).toBe(5);
});

test("someone else's proof gives the sender nothing, and costs the buyer nothing", async () => {
  const { buyer, proof } = await bought('credits_5');
  const result = await redeem(await signUp(), proof);

  expect(result).toEqual({ state: 'failed', fault: 'purchase_of_another_account', credits: 0, balance: 0 });
  expect(mayFinish(result)).toBe(false);
  expect((await redeem(buyer, proof)).balance).toBe(5);
});

test('a promo code belongs to the first to redeem it, even once that account is gone', async () => {
  const { buyer, proof } = await bought('credits_5', { appAccountToken: undefined });
  expect((await redeem(buyer, proof)).balance).toBe(5);
  await db.deleteFrom('users').where('id', '=', buyer.user.id).execute();
  expect(await redeem(await signUp(), proof)).toMatchObject({ state: 'failed', balance: 0 });
});

async function altered(transaction) {
  const [header, , signature] = (await store.sign(transaction)).split('.');
  return [header, (await store.sign({ ...transaction, quantity: 9 })).split('.')[1], signature].join('.');
}

test.each([
  ['signed under another root', async (transaction) => (await createTestStore()).sign(transaction)],
  ['altered after signing', altered],
  ['unsigned, as from Xcode', (transaction) => new UnsecuredJWT({ ...transaction, environment: 'Xcode' }).encode()],
  ["another app's", (transaction) => store.sign({ ...transaction, bundleId: 'com.example.other' })],
  ['for a subscription', (transaction) => store.sign({ ...transaction, type: 'Auto-Renewable Subscription' })],
  ['no token at all', () => 'receipt'],
])('a proof that is %s grants nothing', async (_, forge) => {
  const { buyer, transaction } = await bought('credits_50');
  expect(await redeem(buyer, await forge(transaction))).toMatchObject({ fault: 'purchase_invalid', balance: 0 });
});

test('a pack that this server does not know yet stays pending', async () => {
  const { buyer, proof } = await bought('credits_500');
  expect(await redeem(buyer, proof)).toMatchObject({ state: 'pending', balance: 0 });
});

test('a refund takes the credits back, spent ones too, and its reversal returns them', async () => {
  const { buyer, transaction, proof } = await bought('credits_5');
  await redeem(buyer, proof);
  await db.transaction().execute((tx) => spendCredit(tx, buyer.user.id, randomUUID(), Date.now()));

  const refund = await store.notify('REFUND', transaction);
  await Promise.all([deliver(refund), deliver(refund)]);
  expect(await redeem(buyer, proof)).toMatchObject({ state: 'refunded', balance: -1 });

  await deliver(await store.notify('REFUND_REVERSED', transaction));
  await deliver(refund);
  const { balance, entries } = await creditsOf(buyer);
  expect(balance).toBe(4);
  expect(entries.map(({ reason }) => reason)).toEqual(['refund_reversed', 'refund', 'report', 'purchase']);
});

test('a partial refund takes back its share', async () => {
  const { buyer, transaction, proof } = await bought('credits_20');
  await redeem(buyer, proof);
  await deliver(await store.notify('REFUND', { ...transaction, revocationPercentage: 75_000 }));
  expect((await creditsOf(buyer)).balance).toBe(5);
});

test('a proof kept back until after its refund grants nothing', async () => {
  const { buyer, transaction, proof } = await bought('credits_50', { appAccountToken: undefined });
  await deliver(await store.notify('REFUND', transaction));
  expect(await redeem(buyer, proof)).toMatchObject({ state: 'refunded', balance: 0 });
});

async function rereadHistory() {
  await defineJob('reread-apple-history').enqueue(db, {});
  await workers.drain();
}

test("a purchase and a refund whose notifications never arrived are found in Apple's history, once", async () => {
  const { buyer, transaction: refunded, proof } = await bought('credits_50');
  await redeem(buyer, proof);
  const { transaction: unheardOf } = await bought('credits_5', {}, buyer);
  store.history.push(
    await store.notify('CONSUMPTION_REQUEST', refunded),
    await store.notify('REFUND', refunded),
    await store.notify('ONE_TIME_CHARGE', unheardOf),
  );

  store.refusals.push([429, 4_290_000]);
  await rereadHistory();
  await hurryJobs({ db, workers });
  expect((await creditsOf(buyer)).balance).toBe(5);

  await rereadHistory();
  expect((await creditsOf(buyer)).entries.map(({ change }) => change)).toEqual([5, -50, 50]);
});

test('a notification is refused if it is forged or comes to the wrong address', async () => {
  const { buyer, transaction } = await bought('credits_5', { environment: 'Sandbox' });
  const genuine = await store.notify('ONE_TIME_CHARGE', transaction);
  const forged = await (await createTestStore()).notify('ONE_TIME_CHARGE', transaction);

  expect([(await deliver(forged, 'sandbox')).status, (await deliver(genuine)).status]).toEqual([400, 400]);
  expect((await deliver(await store.notify('CONSUMPTION_REQUEST', transaction), 'sandbox')).status).toBe(204);
  expect((await creditsOf(buyer)).balance).toBe(0);
});

test('free test purchases stop at 100 credits an account and 1,000 a server, for 30 days', async () => {
  async function buyThree() {
    const tester = await signUp();
    const packs = await Promise.all([1, 2, 3].map(() => bought('credits_50', { environment: 'Sandbox' }, tester)));
    const results = await Promise.all(packs.map(({ proof }) => redeem(tester, proof)));
    expect(results.map(({ fault }) => fault)).toContain('sandbox_limit_reached');
    return (await creditsOf(tester)).balance;
  }

  for (let tester = 0; tester < 10; tester++) expect(await buyThree()).toBe(100);
  expect(await buyThree()).toBe(0);
  const paying = await bought('credits_50', { quantity: 3 });
  expect((await redeem(paying.buyer, paying.proof)).balance).toBe(150);
  skip(31 * 86_400_000);
  expect(await buyThree()).toBe(100);
});

test('a store that is not set up says so', async () => {
  const { body } = await (await signUp()).call(redeemPurchase, { body: { store: 'google', proof: 'token' } });
  expect(body).toEqual({ code: 'store_off' });
  expect((await call(getServices)).body).toEqual({ drive: false, stores: ['apple'], push: [], browserSentryDsn: null });
});
