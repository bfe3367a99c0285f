import { uploadReceipt } from '@set-defteri/domain/receipts';
import { getScanResults, retryScan, uploadScan } from '@set-defteri/domain/scans';
import { newExpense } from '@set-defteri/domain/test/production';
import { scans } from '..';
import { settle } from '../../../../test/memory-clock';
import { hashOf, photoFile } from '../../../../test/memory-disk';
import { memoryNavigator } from '../../../../test/memory-navigator';
import { scanningProduction } from '../../../../test/memory-scans';
import { refusal } from '../../../../test/memory-server';
import { prepareApp } from '../../../../test/render-app';
import { scanningIn } from './use-drafts';

async function open(production, options = { as: production.member }) {
  const { services, device } = await prepareApp(memoryNavigator(), production, { features: [scans], ...options });
  const scanning = () => scanningIn(services).getState();
  const place = { projectId: production.projectId, batchId: 'batch' };
  return {
    services,
    device,
    drafts: () => scanning().drafts,
    states: () => scanning().drafts.map(({ state }) => state),
    async scan(...contents) {
      for (const content of contents) await scanning().scanner.add(photoFile(content), place);
      await settle();
    },
    retry: () => scanning().scanner.retry(scanning().drafts[0]).then(settle),
    restart: () => (services.close(), open(production, { device })),
  };
}

test('results come one by one, and the asking stops with the last', async () => {
  const production = scanningProduction();
  const phone = await open(production);
  await phone.scan('a', 'b');
  await production.reads('b');
  expect(phone.states()).toEqual(['processing', 'ready']);

  await production.reads('a');
  const asked = production.callsTo(getScanResults);
  await production.clock.pass(60_000);
  expect(phone.states()).toEqual(['ready', 'ready']);
  expect(production.callsTo(getScanResults)).toBe(asked);
});

test('drafts wait offline for a month, through a restart, and are then read', async () => {
  const production = scanningProduction();
  let phone = await open(production);
  phone.device.online.set(false);
  await phone.scan('a');
  production.clock.skip(30 * 86_400_000);
  phone = await phone.restart();
  expect(phone.states()).toEqual(['queued']);

  phone.device.online.set(true);
  await settle();
  await production.reads('a');
  expect(phone.states()).toEqual(['ready']);
  expect(String(production.server.scans.get(hashOf('a')))).toBe('a');
  expect(await phone.services.workspace().photos.hashes()).toEqual([hashOf('a')]);
});

test('a failure shows at once, is retried three times from 30 seconds on, and can then be retried by hand', async () => {
  const production = scanningProduction();
  let phone = await open(production);
  await phone.scan('a');

  for (const waitMs of [30_000, 60_000, 120_000]) {
    await production.fails('a');
    phone = await phone.restart();
    await production.clock.pass(waitMs - 1001);
    expect(phone.states()).toEqual(['failed']);
    await production.clock.pass(1001);
    expect(phone.states()).toEqual(['processing']);
  }
  await production.fails('a');
  await production.clock.pass(600_000);
  expect(phone.states()).toEqual(['failed']);

  await phone.retry();
  await production.reads('a');
  expect(phone.states()).toEqual(['ready']);
  expect([production.callsTo(uploadScan), production.callsTo(retryScan)]).toEqual([1, 4]);
});

test('a picture that is no receipt is not retried unasked', async () => {
  const production = scanningProduction();
  const phone = await open(production);
  await phone.scan('a');
  await production.fails('a', 'not_a_receipt');
  await production.clock.pass(60_000);
  expect(phone.drafts()).toMatchObject([{ state: 'failed', problem: 'not_a_receipt' }]);
});

test('a refused upload marks its draft with the reason', async () => {
  const production = scanningProduction();
  production.server.serve(uploadScan, () => refusal(429, 'rate_limited'));
  const phone = await open(production);
  await phone.scan('a');
  expect(phone.drafts()).toMatchObject([{ state: 'failed', problem: 'rate_limited' }]);
});

test('a file that the server has lost is sent again, while it is awaited and on a retry', async () => {
  const production = scanningProduction();
  const phone = await open(production);
  await phone.scan('a');
  production.server.scans.clear();
  await production.clock.pass(1000);
  await production.fails('a');
  production.server.scans.clear();
  await phone.retry();
  expect([phone.states(), production.callsTo(uploadScan)]).toEqual([['processing'], 3]);
});

test('a draft whose expense was saved is gone, even if the app died before it could remove it', async () => {
  const production = scanningProduction();
  const phone = await open(production);
  await phone.scan('a');
  const [{ id, receipt }] = phone.drafts();
  phone.services.close();
  const withoutScanner = await production.phoneOf(production.member, phone.device);
  await withoutScanner.run({ ...newExpense(production.member.id, { receipt, source: 'scan' }), expenseId: id });

  expect((await phone.restart()).drafts()).toEqual([]);
  expect(production.expenses()).toMatchObject([{ id, receiptState: 'stored' }]);
  expect(production.callsTo(uploadReceipt)).toBe(0);
});

test('drafts outlast a sign-out, and the next person sees and sends none', async () => {
  const production = scanningProduction();
  const phone = await open(production);
  const switchTo = async ({ user }) => {
    await phone.services.session.signOut();
    phone.device.online.set(true);
    await phone.services.session.signIn({ email: user.email, password: 'any password' });
    await settle();
  };
  phone.device.online.set(false);
  await phone.scan('a');

  await switchTo(production.owner);
  expect([phone.states(), production.callsTo(uploadScan)]).toEqual([[], 0]);
  await switchTo(production.member);
  expect(phone.states()).toEqual(['processing']);
});

test('two tabs show the same drafts, and send each once', async () => {
  const production = scanningProduction();
  const first = await open(production);
  const second = await open(production, { device: first.device });
  await first.scan('a', 'b');
  await production.fails('a');

  expect(second.drafts()).toMatchObject([{ state: 'failed', failures: 1 }, { state: 'processing' }]);
  expect(production.callsTo(uploadScan)).toBe(2);
});
