import {
  changePassword,
  requestPasswordReset,
  resetPassword,
  signIn,
  updateAccount,
} from '@set-defteri/domain/accounts';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();

const signInAs = ({ email }, password) => server.call(signIn, { body: { email, password } });
const reset = (token, password) => server.call(resetPassword, { body: { token, password } });
const statusWith = async ({ sessionToken }) => (await server.call(updateAccount, { body: {}, sessionToken })).status;

async function mailedToken({ email }) {
  await server.call(requestPasswordReset, { body: { email } });
  await server.workers.drain();
  return /^http:\/\/set-defteri\.test\/app\/reset-password\?email=.+&token=(.+)$/m.exec(
    server.mail.lastTo(email).text,
  )[1];
}

test('a mailed link sets a password, proves the address and ends every earlier session', async () => {
  const earlier = await server.signUp({ proved: false });
  const { body: session } = await reset(await mailedToken(earlier.user), 'yeni şifrem');

  expect(session.user.emailProved).toBe(true);
  expect([await statusWith(earlier), await statusWith(session)]).toEqual([401, 200]);
  expect((await signInAs(earlier.user, earlier.password)).status).toBe(401);
  expect((await signInAs(earlier.user, 'yeni şifrem')).status).toBe(200);
});

test('of two links used at the same moment one works, and then neither', async () => {
  const { user } = await server.signUp();
  const tokens = [await mailedToken(user), await mailedToken(user)];
  const useBoth = async () =>
    (await Promise.all(tokens.map((token) => reset(token, 'yeni şifrem')))).map((reply) => reply.status);
  expect(await useBoth()).toEqual(expect.arrayContaining([200, 410]));
  expect(await useBoth()).toEqual([410, 410]);
});

test('a link that is cut short, or over an hour old, has expired', async () => {
  const token = await mailedToken((await server.signUp()).user);
  expect((await reset(token.slice(0, -5), 'yeni şifrem')).body.code).toBe('link_expired');
  server.skip(61 * 60_000);
  expect((await reset(token, 'yeni şifrem')).body.code).toBe('link_expired');
});

test("the mail is in the account's language", async () => {
  const { user } = await server.signUp({ language: 'en' });
  await mailedToken(user);
  expect(server.mail.lastTo(user.email).subject).toBe('Reset your password');
});

test('an address gets five mails an hour, and one without an account gets the same answers and none', async () => {
  const { user } = await server.signUp();
  for (const [email, mails] of [
    [user.email, 5],
    ['nobody@example.com', 0],
  ]) {
    const statuses = [];
    while (statuses.length < 6) statuses.push((await server.call(requestPasswordReset, { body: { email } })).status);
    await server.workers.drain();
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    expect(server.mail.mails.filter((mail) => mail.to === email)).toHaveLength(mails);
  }
});

test('changing the password needs the current one, and ends the other sessions', async () => {
  const phone = await server.signUp({ proved: false });
  const laptop = (await signInAs(phone.user, phone.password)).body;
  const change = (currentPassword) =>
    phone.call(changePassword, { body: { currentPassword, password: 'yeni şifrem' } });

  expect((await change('wrong')).body.code).toBe('password_wrong');
  expect((await change(phone.password)).status).toBe(204);
  expect([await statusWith(phone), await statusWith(laptop)]).toEqual([200, 401]);
  expect((await signInAs(phone.user, 'yeni şifrem')).body.user).toEqual(phone.user);
});
