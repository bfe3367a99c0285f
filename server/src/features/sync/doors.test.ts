import { lira } from '@set-defteri/domain/money';
import { moveAdvance, sendInvitation, sync } from '@set-defteri/domain/sync';
import { newExpense, newId, settings } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const move = (person, { id }, state, rest) => person.call(moveAdvance, { params: { id }, body: { state, ...rest } });

test('POST /sync needs no field, and says which field of a command it could not read', async () => {
  const { member, projectId } = await production(server);
  expect((await member.call(sync, { body: {} })).body.pages).toMatchObject([{ projectId }]);

  const sound = newExpense(member.id);
  const slip = { ...sound, fields: { ...sound.fields, amount: 0, date: '15.05.2026' } };
  const { body } = await member.call(sync, { body: { commands: [member.command(slip), member.command(sound)] } });
  expect(body.results).toMatchObject([
    {
      refusal: 'command_invalid',
      fields: { 'fields.amount': 'amount_not_positive', 'fields.date': 'date_unreadable' },
    },
    { refusal: null },
  ]);
  const unnamed = await member.call(sync, { body: { commands: [{ ...member.command(sound), id: '1' }] } });
  expect(unnamed.body.fields).toEqual({ 'commands.0.id': 'Invalid UUID' });
});

test('POST /invites invites once, answers a retry alike, and refuses a duplicate and a member', async () => {
  const { owner, member, projectId } = await production(server);
  const invite = (person, email, commandId) => person.call(sendInvitation, { body: { projectId, email, commandId } });
  const commandId = newId();
  const { body: invited } = await invite(owner, 'ISIK@example.com', commandId);
  expect(invited).toMatchObject({ email: 'isik@example.com', status: 'invited' });
  expect((await owner.pulls()).memberships.get(invited.id)).toEqual(invited);

  expect((await invite(owner, 'ISIK@example.com', commandId)).body).toEqual(invited);
  expect(await invite(owner, 'isik@example.com')).toMatchObject({ status: 409, body: { code: 'already_invited' } });
  expect(await invite(member, 'can@example.com')).toMatchObject({ status: 403 });
});

test('PATCH /advances/:id takes each step under the same rules as a sync', async () => {
  const { owner, member, person } = await production(server);
  const advance = await member.requests(lira(5000));
  expect(await move(await person('Mert'), advance, 'approved')).toMatchObject({ status: 404 });
  expect(await move(member, advance, 'approved')).toMatchObject({ status: 403 });
  expect(await move(owner, advance, 'approved', { amount: lira(100) })).toMatchObject({ status: 400 });
  expect(await move(owner, advance, 'sent')).toMatchObject({ status: 409, body: { code: 'wrong_state' } });

  await move(owner, advance, 'approved');
  await move(owner, advance, 'sent');
  expect((await move(member, advance, 'received')).body).toMatchObject({ state: 'received', amount: lira(5000) });
  expect((await move(owner, advance, 'cancelled')).body.fields).toEqual({ reason: 'required' });
  expect((await move(owner, advance, 'cancelled', { reason: 'Yanlış kişi' })).body.decisionNote).toBe('Yanlış kişi');
});

test("an id that two of a person's projects hold moves neither advance", async () => {
  const { owner, member } = await production(server);
  const advance = await member.requests(lira(5000));
  const elsewhere = { projectId: newId() };
  await owner.does({ type: 'project.create', membershipId: newId(), settings: settings() }, elsewhere);
  await owner.does({ type: 'advance.request', advanceId: advance.id, amount: lira(1), reason: 'Çay' }, elsewhere);
  expect(await move(owner, advance, 'approved')).toMatchObject({ status: 409 });
});
