import { refreshSession, signIn, signOut, signUp, updateAccount } from '@set-defteri/domain/accounts';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const refresh = ({ refreshToken }) => server.call(refreshSession, { body: { refreshToken } });
const renewed = async (session) => (await refresh(session)).body;
const opensDoors = async ({ sessionToken }) =>
  (await server.call(updateAccount, { body: {}, sessionToken })).status === 200;
const tryPassword = (email, password, remoteAddress) =>
  server.http.inject({ method: 'POST', url: signIn.path, payload: { email, password }, remoteAddress });

describe('signing up and in', () => {
  test('an address and a password are the same on any keyboard, and only hashes are stored', async () => {
    const password = 'klaket şak 1';
    const { body: session } = await server.call(signUp, { body: { email: ' İPEK@Example.com ', password } });
    expect(session.user).toEqual({
      id: expect.any(String),
      email: 'ipek@example.com',
      name: 'ipek',
      language: 'tr',
      emailProved: false,
    });
    expect((await server.call(signUp, { body: { email: 'ıpek@example.com', password } })).body.code).toBe(
      'email_taken',
    );
    expect(await opensDoors((await tryPassword('IPEK@example.com', password.normalize('NFD'))).json())).toBe(true);

    const stored = JSON.stringify(await server.db.selectFrom(['users', 'sessions']).selectAll().execute());
    expect(stored).toContain('$argon2id$');
    for (const secret of [password, ...session.refreshToken.split('.')]) expect(stored).not.toContain(secret);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { user } = await server.signUp();
    expect((await tryPassword(user.email, 'wrong')).json()).toEqual({ code: 'credentials_wrong' });
    expect((await tryPassword('nobody@example.com', 'wrong')).json()).toEqual({ code: 'credentials_wrong' });
  });

  test('ten wrong passwords stop that network, but neither a teammate on it nor the owner elsewhere', async () => {
    const [{ user, password }, teammate] = await Promise.all([server.signUp(), server.signUp()]);
    for (let host = 1; host <= 10; host++) await tryPassword(user.email, 'wrong', `2001:db8::${host}`);

    expect((await tryPassword(user.email, password, '2001:db8::ff')).json()).toEqual({ code: 'rate_limited' });
    expect((await tryPassword(teammate.user.email, teammate.password, '2001:db8::1')).statusCode).toBe(200);
    expect((await tryPassword(user.email, password, '192.0.2.1')).statusCode).toBe(200);
  });
});

describe('a session', () => {
  test('has a token that lasts a quarter of an hour, and is then refreshed', async () => {
    const session = await server.signUp();
    server.skip(16 * MINUTE);
    expect(await opensDoors(session)).toBe(false);
    expect(await opensDoors(await renewed(session))).toBe(true);
  });

  test('ends at once on signing out, and leaves other devices signed in', async () => {
    const phone = await server.signUp();
    const laptop = (await tryPassword(phone.user.email, phone.password)).json();
    await server.call(signOut, { body: { refreshToken: phone.refreshToken } });

    expect([await opensDoors(phone), await opensDoors(laptop)]).toEqual([false, true]);
    expect(await refresh(phone)).toMatchObject({ status: 401, body: { code: 'refresh_refused' } });
  });

  test('ends too when the sign-out carries only its session token', async () => {
    const program = await server.signUp();
    await server.call(signOut, { body: {}, sessionToken: program.sessionToken });
    expect(await opensDoors(program)).toBe(false);
  });

  test('outlives any number of lost replies, and hours without signal', async () => {
    const held = await server.signUp();
    for (let lost = 0; lost < 20; lost++) await refresh(held);
    server.skip(30 * HOUR);
    expect(await opensDoors(await renewed(await renewed(held)))).toBe(true);
  });

  test('outlives a request that arrives after its own retry', async () => {
    const first = await server.signUp();
    const second = await renewed(first);
    await refresh(first);
    const third = await renewed(second);
    expect((await refresh(first)).status).toBe(401);
    expect(await opensDoors(await renewed(third))).toBe(true);
  });

  test('ends for everyone when a retired token comes back', async () => {
    const copied = await server.signUp();
    const latest = await renewed(await renewed(copied));
    server.skip(2 * MINUTE);
    expect((await refresh(copied)).status).toBe(401);
    expect([await opensDoors(latest), (await refresh(latest)).status]).toEqual([false, 401]);
  });

  test.each([
    ['trading on', (_, newest) => newest],
    ['repeating one trade', (traded) => traded],
  ])('ends although a thief keeps it busy by %s', async (_, choose) => {
    const copied = await server.signUp();
    const traded = await renewed(copied);
    const newest = await renewed(traded);
    server.skip(2 * MINUTE);
    const thief = await renewed(choose(traded, newest));
    expect(await opensDoors(thief)).toBe(true);

    await refresh(copied);
    expect(await opensDoors(thief)).toBe(false);
  });

  test('ends after half a year without use', async () => {
    const session = await server.signUp();
    server.skip(181 * 24 * HOUR);
    expect((await refresh(session)).status).toBe(401);
  });

  test('in a browser lives in a cookie that no script can read', async () => {
    const { user, password } = await server.signUp();
    const withCookieOf = (reply) => ({
      body: { cookie: true },
      headers: { cookie: reply.headers['set-cookie'].split(';')[0] },
    });

    const signedIn = await server.call(signIn, { body: { email: user.email, password, cookie: true } });
    expect(signedIn.headers['set-cookie']).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict/);
    const refreshed = await server.call(refreshSession, withCookieOf(signedIn));
    for (const { body } of [signedIn, refreshed]) expect(Object.keys(body)).toEqual(['user', 'sessionToken']);
    expect((await server.call(refreshSession, { ...withCookieOf(refreshed), body: {} })).status).toBe(401);

    expect((await server.call(signOut, withCookieOf(refreshed))).headers['set-cookie']).toMatch(/^refresh_token=;/);
    expect(await opensDoors(refreshed.body)).toBe(false);
  });
});
