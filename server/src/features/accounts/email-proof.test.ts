import { proveEmail, requestEmailCode, updateAccount } from '@set-defteri/domain/accounts';
import { expect, test } from 'vitest';
import { createInvitationProof } from '.';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();

const prove = async (person, body) => (await person.call(proveEmail, { body })).body;
const invitationTo = async (email) =>
  new URL(await createInvitationProof(server).linkFor(email)).searchParams.get('invitation');

async function mailedCode(person) {
  await person.call(requestEmailCode);
  await server.workers.drain();
  return /^\d{6}$/m.exec(server.mail.lastTo(person.user.email).text)[0];
}

test("an invitation's link proves the address that it went to, and no other", async () => {
  const invitationToken = await invitationTo('efe@example.com');
  const other = await server.signUp({ invitationToken });
  expect(other.user.emailProved).toBe(false);
  expect(await prove(other, { invitationToken })).toEqual({ code: 'link_expired' });

  expect((await server.signUp({ email: 'efe@example.com', invitationToken })).user.emailProved).toBe(true);
  expect((await prove(other, { invitationToken: await invitationTo(other.user.email) })).emailProved).toBe(true);
});

test('the first of two mailed codes proves the address, typed with a space too', async () => {
  const person = await server.signUp({ proved: false });
  const code = await mailedCode(person);
  await mailedCode(person);
  await prove(person, { code: `${code.slice(0, 3)} ${code.slice(3)}` });
  expect((await person.call(updateAccount, { body: {} })).body.emailProved).toBe(true);
});

test('a code expires, and asking again gives one that works', async () => {
  const person = await server.signUp({ proved: false });
  const code = await mailedCode(person);
  server.skip(31 * 60_000);
  expect(await prove(person, { code })).toEqual({ code: 'code_wrong' });
  expect((await prove(person, { code: await mailedCode(person) })).emailProved).toBe(true);
});

test('after ten wrong codes even the right one has to wait', async () => {
  const person = await server.signUp({ proved: false });
  const code = await mailedCode(person);
  for (let guess = 0; guess < 10; guess++) expect(await prove(person, { code: '1' })).toEqual({ code: 'code_wrong' });
  expect(await prove(person, { code })).toEqual({ code: 'too_many_wrong_codes' });
});
