import { refreshSession, requestEmailCode, SESSION_TOKEN_MS } from '@set-defteri/domain/accounts';
import { newExpense } from '@set-defteri/domain/test/production';
import { settle } from '../../../test/memory-clock';
import { photoFile } from '../../../test/memory-disk';
import { memoryProduction } from '../../../test/memory-production';
import { refusal, stalling } from '../../../test/memory-server';

async function signedIn() {
  const production = memoryProduction();
  production.server.serve(requestEmailCode, () => {});
  const callsTo = (wanted) => production.server.calls.filter(({ endpoint }) => endpoint === wanted);
  return { ...production, callsTo, phone: await production.phoneOf(production.member) };
}

test('with no signal, the app starts signed in and shows its projects', async () => {
  const { phone, member } = await signedIn();
  await phone.connect(false);
  phone.device.kill();
  const { state } = await phone.device.start();
  expect(state.getState()).toMatchObject({ user: member.user, projects: [{ me: { id: member.id } }] });
});

test('calls from two tabs that meet an expired token share one refresh, and are sent again', async () => {
  const { phone, server, callsTo } = await signedIn();
  const tabs = [phone.app, phone.app, await phone.device.start()];
  server.sessionTokens.clear();
  await Promise.all(tabs.map(({ api }) => api.call(requestEmailCode)));
  expect(callsTo(refreshSession)).toHaveLength(1);
});

test('an open app refreshes once, shortly before its token expires', async () => {
  const { clock, callsTo } = await signedIn();
  await clock.pass(SESSION_TOKEN_MS / 2);
  expect(callsTo(refreshSession)).toHaveLength(0);
  await clock.pass(SESSION_TOKEN_MS / 2 - 1000);
  expect(callsTo(refreshSession)).toHaveLength(1);
});

test('a refused refresh signs out, and unsent work goes after the next sign-in', async () => {
  const { phone, member, books, server } = await signedIn();
  server.sessionTokens.clear();
  server.refreshTokens.clear();
  await phone.run(newExpense(member.id));
  expect(phone.state().user).toBeNull();

  await phone.signIn(member);
  expect(books().expenses.size).toBe(1);
});

test.each([
  ['no answer', stalling],
  ['a server fault', () => refusal(500, 'server_error')],
  ['a rate limit', () => refusal(429, 'rate_limited')],
  ["a Wi-Fi's sign-in page", () => new Response('<html>Welcome</html>')],
  ["a proxy's own 401", () => new Response('Unauthorized', { status: 401 })],
])('a refresh that meets %s signs nobody out', async (_, fault) => {
  const { phone, member, server, clock } = await signedIn();
  server.sessionTokens.clear();
  server.network = (deliver, request) =>
    request.address.endsWith(refreshSession.path) ? fault(deliver, request) : deliver();
  await clock.pass(60_000);
  expect(phone.state().fault).not.toBeNull();
  expect(phone.state().user).toEqual(member.user);
});

test('signing out works offline and on a full disk, in every tab', async () => {
  const { phone } = await signedIn();
  const otherTab = await phone.device.start();
  await phone.connect(false);
  phone.device.disk.full = true;
  await phone.app.session.signOut();
  await settle();
  expect(otherTab.state.getState().user).toBeNull();
  await phone.restart();
  expect(phone.state().user).toBeNull();
});

test('the server hears of an offline sign-out when the signal returns', async () => {
  const { phone, server } = await signedIn();
  await phone.connect(false);
  await phone.app.session.signOut();
  await phone.restart();
  await phone.connect();
  expect(server.refreshTokens.size).toBe(0);
  expect(phone.device.disk.refreshToken).toBeNull();
});

test('a sign-out that the server missed reaches it before the next person signs in', async () => {
  const { phone, owner, server } = await signedIn();
  server.network = () => refusal(503, 'server_error');
  await phone.app.session.signOut();
  await settle();
  server.network = (deliver) => deliver();
  await phone.signIn(owner);
  expect([...server.refreshTokens.keys()]).toEqual([phone.device.disk.refreshToken]);
});

test("a request in flight at sign-out is never resent under the next person's name", async () => {
  const { phone, owner, member, books, server, clock } = await signedIn();
  const slowly = (deliver) => new Promise((resolve) => clock.after(5000, () => resolve(deliver())));
  server.network = (deliver, { body }) => (body.includes('expense.save') ? slowly(deliver) : deliver());
  server.sessionTokens.clear();
  await phone.run(newExpense(member.id));
  await phone.app.session.signOut();
  await phone.signIn(owner);
  await clock.pass(60_000);
  expect(books().expenses.size).toBe(0);
});

test('a deleted account leaves nothing on the device', async () => {
  const { phone, member } = await signedIn();
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile('paint'));
  await phone.run(newExpense(member.id, { receipt, merchant: 'Nalbur' }));
  await phone.app.signOutAndErase();
  const { stores, photos } = phone.device.disk;
  const left = [...stores.values(), ...photos.values()].flatMap((store) => [...store.values()]);
  expect(left.join()).not.toMatch(/paint|Nalbur|emre|Kısa Film/i);
});
