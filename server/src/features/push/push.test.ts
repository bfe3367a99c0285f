import { randomBytes } from 'node:crypto';
import { signOut } from '@set-defteri/domain/accounts';
import { lira } from '@set-defteri/domain/money';
import { forgetPushDevice, registerPushDevice } from '@set-defteri/domain/push';
import { expect, test } from 'vitest';
import { hurryJobs } from '../../../test/hurry-jobs';
import { startLoopbackApns } from '../../../test/loopback/apns';
import { startLoopbackFcm } from '../../../test/loopback/fcm';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const [fcm, apns] = [await startLoopbackFcm(), await startLoopbackApns()];
const server = await startTestServer({ notifiers: { fcm: fcm.notifier, apns: apns.notifier } });
const { owner, join } = await production(server, { name: 'Işıklar' });

const pushesTo = (token) => [...fcm.delivered, ...apns.delivered].filter((push) => push.token === token);

async function registers(person, service = 'fcm', token = randomBytes(32).toString('hex')) {
  await person.call(registerPushDevice, { body: { service, token } });
  return token;
}

async function sendAdvance(member) {
  await owner.gives(member, lira(5000));
  await server.workers.drain();
}

test("a notification is pushed once, in its reader's language and without the amount", async () => {
  const [ayse, john] = [await join('Ayşe'), await join('John', { language: 'en' })];
  const [android, iphone] = [await registers(ayse), await registers(john, 'apns')];
  await registers(ayse, 'fcm', android);
  await sendAdvance(ayse);
  await sendAdvance(john);
  await ayse.pulls();

  expect(pushesTo(android)).toMatchObject([
    {
      notification: { title: 'Işıklar', body: 'Selin size avans gönderdi. Elinize geçince teyit edin.' },
      data: { notificationId: ayse.inbox[0].id, event: 'advance_sent', projectId: ayse.projectId },
    },
  ]);
  expect(pushesTo(iphone).map(({ payload }) => payload.aps.alert.body)).toEqual([
    'Selin sent you an advance. Confirm it once you have it.',
  ]);
});

test.each([
  ['signs out', (member) => member.call(signOut, { body: { refreshToken: member.refreshToken } })],
  ['turns notifications off', (member) => member.call(forgetPushDevice)],
  ['gets a new token', (member) => registers(member)],
  ['passes to someone else', async (_, token) => registers(await server.signUp(), 'fcm', token)],
])('a device that %s gets nothing more, not even what was already queued', async (_, change) => {
  const member = await join('Ayşe');
  const token = await registers(member);
  await owner.gives(member, lira(5000));
  await change(member, token);
  await sendAdvance(member);
  expect(pushesTo(token)).toEqual([]);
});

test('a dead token is dropped', async () => {
  const member = await join('Ayşe');
  const token = await registers(member, 'apns');
  apns.refusals.set(token, 'Unregistered');
  await sendAdvance(member);
  apns.refusals.clear();
  await sendAdvance(member);
  expect(pushesTo(token)).toEqual([]);
});

test('a push that the service is too busy for is sent later, for up to a day', async () => {
  const member = await join('Ayşe');
  const token = await registers(member);
  fcm.refusals.set(token, 'QUOTA_EXCEEDED');
  await sendAdvance(member);
  server.skip(25 * 3_600_000);
  await sendAdvance(member);

  fcm.refusals.clear();
  await hurryJobs(server);
  expect(pushesTo(token)).toHaveLength(1);
});
