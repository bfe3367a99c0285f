import { redeemPurchase } from '@set-defteri/domain/purchases';
import { afterEach, expect, test } from 'vitest';
import { hurryJobs } from '../../../test/hurry-jobs';
import { startLoopbackPlay } from '../../../test/loopback/play';
import { startTestServer } from '../../../test/test-server';
import { defineJob } from '../../core/jobs';
import { createLogger } from '../../core/logging';
import { creditBalance } from '../credits';

const play = await startLoopbackPlay();
const server = await startTestServer({ stores: { google: play.verifier }, log: createLogger('silent') });
afterEach(() => (play.refusal = null));

const redeem = async (person, { token }) =>
  (await person.call(redeemPurchase, { body: { store: 'google', proof: token } })).body;
const balanceOf = ({ user }) => creditBalance(server.db, user.id);

async function bought(productId, terms) {
  const buyer = await server.signUp();
  return { buyer, purchase: play.sell(productId, buyer.user.id, terms) };
}

async function collectRefunds() {
  await defineJob('collect-play-refunds').enqueue(server.db, {});
  await server.workers.drain();
}

test('a pack is granted once, and consumed even if Play is down at first', async () => {
  const { buyer, purchase } = await bought('credits_5');
  await Promise.all([redeem(buyer, purchase), redeem(buyer, purchase)]);

  play.refusal = [403, 'quotaExceeded'];
  await server.workers.drain();
  expect(purchase.consumed).toBeUndefined();
  play.refusal = null;
  await hurryJobs(server);

  expect(purchase.consumed).toBe(true);
  expect(await redeem(buyer, purchase)).toEqual({ state: 'granted', fault: null, credits: 5, balance: 5 });
});

test('a purchase that the app has consumed itself is no fault', async () => {
  const { buyer, purchase } = await bought('credits_5');
  await redeem(buyer, purchase);
  purchase.consumed = true;
  server.monitor.reports.length = 0;
  await server.workers.drain();
  expect(server.monitor.reports).toEqual([]);
});

test('a cash payment stays pending, and is granted without the app once it is paid', async () => {
  const { buyer, purchase } = await bought('credits_20', { state: 'PENDING' });
  expect(await redeem(buyer, purchase)).toMatchObject({ state: 'pending', balance: 0 });
  await hurryJobs(server);
  expect(await balanceOf(buyer)).toBe(0);

  purchase.state = 'PURCHASED';
  await hurryJobs(server);
  expect([await balanceOf(buyer), purchase.consumed]).toEqual([20, true]);
});

test.each([
  [503, 'backendError'],
  [401, 'permissionDenied'],
  [404, 'applicationNotFound'],
])('a purchase stays pending while Play answers %i %s', async (...refusal) => {
  const { buyer, purchase } = await bought('credits_5');
  play.refusal = refusal;
  expect(await redeem(buyer, purchase)).toMatchObject({ state: 'pending', balance: 0 });

  play.refusal = null;
  await hurryJobs(server);
  expect(await balanceOf(buyer)).toBe(5);
});

test("a made-up token, a cancelled purchase and someone else's grant nothing", async () => {
  const { buyer, purchase: cancelled } = await bought('credits_5', { state: 'CANCELLED' });
  const { purchase: foreign } = await bought('credits_5');

  expect(await redeem(buyer, { token: 'made/up?' })).toMatchObject({ fault: 'purchase_invalid' });
  expect(await redeem(buyer, { token: '..' })).toMatchObject({ fault: 'purchase_invalid' });
  expect(await redeem(buyer, cancelled)).toMatchObject({ state: 'refunded' });
  expect(await redeem(buyer, foreign)).toMatchObject({ fault: 'purchase_of_another_account', balance: 0 });
});

test("a tester's purchase counts against the sandbox limit", async () => {
  const { buyer, purchase } = await bought('credits_50', { quantity: 3, test: true });
  expect(await redeem(buyer, purchase)).toMatchObject({ fault: 'sandbox_limit_reached', balance: 0 });
});

test('the voided list takes back whole and partial refunds, each once', async () => {
  const [whole, partial] = [await bought('credits_20'), await bought('credits_5', { quantity: 3 })];
  for (const { buyer, purchase } of [whole, partial]) await redeem(buyer, purchase);
  play.refund(partial.purchase, 1);
  play.refund(whole.purchase);
  play.refund(partial.purchase, 1);

  await collectRefunds();
  await collectRefunds();
  expect([await balanceOf(whole.buyer), await balanceOf(partial.buyer)]).toEqual([0, 5]);
});

test("one account cannot use up Play's quota", async () => {
  const { buyer, purchase } = await bought('credits_5');
  const guesser = await server.signUp();
  for (let guess = 0; guess < 60; guess++) await redeem(guesser, { token: `guess${guess}` });

  expect(await redeem(guesser, { token: 'another' })).toEqual({ code: 'rate_limited' });
  expect(await redeem(buyer, purchase)).toMatchObject({ balance: 5 });
});
