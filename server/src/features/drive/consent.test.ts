import { deleteAccount, requestPasswordReset, resetPassword } from '@set-defteri/domain/accounts';
import { disconnectDrive, getDriveStatus, startDriveConnection } from '@set-defteri/domain/drive';
import { describe, expect, test } from 'vitest';
import { startServerWithDrive } from '../../../test/drive-production';
import { startTestServer } from '../../../test/test-server';

const { server, holdings, comesBackWith, consents, redeems, connects } = await startServerWithDrive();

const statusOf = async (person) => (await person.call(getDriveStatus)).body;
const isGranted = (account) => Object.values(holdings.state.grants).includes(account);
const account = 'yapim@example.com';
const EXPIRED = { body: { code: 'drive_link_expired' } };

test.each([
  ['browser', 'http://set-defteri.test/app/settings'],
  ['phone', 'setdefteri://app/settings'],
])('consent from a %s comes back to its Settings, with a handle that works once', async (from, settings) => {
  const owner = await server.signUp();
  const back = await consents(owner, { account }, from);

  expect(back.address).toBe(`${settings}?drive=${back.handle}`);
  expect(await redeems(owner, back)).toMatchObject({ status: 204 });
  expect(await redeems(owner, back)).toMatchObject(EXPIRED);
  expect(await statusOf(owner)).toEqual({ state: 'connected', account, folders: [] });
});

test("a consent link sent to someone else connects nobody's Drive", async () => {
  const [sender, victim] = [await server.signUp(), await server.signUp()];
  const inVictimsBrowser = await consents(sender, { account: 'victim@example.com' });

  expect(await redeems(victim, inVictimsBrowser)).toMatchObject(EXPIRED);
  expect(await redeems(sender, await comesBackWith({ state: inVictimsBrowser.query.state }))).toMatchObject(EXPIRED);
  expect(isGranted('victim@example.com')).toBe(false);
});

test('a refusal and an old handle each say what happened', async () => {
  const owner = await server.signUp();
  expect((await redeems(owner, await consents(owner, { answer: 'deny' }))).body).toEqual({ code: 'drive_denied' });

  const back = await consents(owner, { account });
  server.skip(31 * 60_000);
  expect(await redeems(owner, back)).toMatchObject(EXPIRED);
  expect((await statusOf(owner)).state).toBe('disconnected');
});

test('the database never holds a refresh token in the clear', async () => {
  await connects(await server.signUp());
  const stored = JSON.stringify(await server.db.selectFrom('driveConnections').selectAll().execute());
  const tokens = Object.keys(holdings.state.grants);
  expect(tokens).not.toEqual([]);
  expect(tokens.filter((token) => stored.includes(token))).toEqual([]);
});

test('a shared Google account is revoked only when its last user disconnects or leaves', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const shared = await connects(second, await connects(first));

  await first.call(disconnectDrive);
  await connects(second, shared);
  await server.workers.drain();
  expect([(await statusOf(first)).state, isGranted(shared)]).toEqual(['disconnected', true]);

  await second.call(deleteAccount, { body: { password: second.password } });
  await server.workers.drain();
  expect(isGranted(shared)).toBe(false);
});

async function resetsPassword({ user: { email } }) {
  await server.call(requestPasswordReset, { body: { email } });
  await server.workers.drain();
  const token = new URL(/http\S+/.exec(server.mail.lastTo(email).text)[0]).searchParams.get('token');
  const { sessionToken } = (await server.call(resetPassword, { body: { token, password: 'yeni şifrem' } })).body;
  await server.workers.drain();
  return { call: (endpoint, request) => server.call(endpoint, { ...request, sessionToken }) };
}

test("whoever takes back their address by a reset does not inherit a stranger's Drive", async () => {
  const stranger = await server.signUp({ proved: false });
  const strangersDrive = await connects(stranger);
  const keptForLater = await consents(stranger, { account: 'stranger@example.com' });

  const owner = await resetsPassword(stranger);

  expect(await redeems(owner, keptForLater)).toMatchObject(EXPIRED);
  expect([(await statusOf(owner)).state, isGranted(strangersDrive)]).toEqual(['disconnected', false]);
});

test('a reset under a proved address keeps its Drive', async () => {
  const owner = await server.signUp();
  await connects(owner);
  expect((await statusOf(await resetsPassword(owner))).state).toBe('connected');
});

describe('on a server without Drive', async () => {
  const plain = await startTestServer();

  test('connecting says that it is off', async () => {
    const { body } = await (await plain.signUp()).call(startDriveConnection, { body: { from: 'phone' } });
    expect(body).toEqual({ code: 'drive_off' });
  });
});
