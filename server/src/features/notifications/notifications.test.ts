import { lira } from '@set-defteri/domain/money';
import { INBOX_LENGTH, markNotificationsRead } from '@set-defteri/domain/notifications';
import { newExpense, newId } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { notifications } from '.';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';
import { createBookkeeper } from '../../core/commands';
import { trimInboxes } from './inbox';
import { INVITATIONS_PER_DAY } from './invitation-mail';

const server = await startTestServer();

async function eventsOf(person) {
  await person.pulls();
  return person.inbox.map(({ event }) => event);
}

async function mailsTo(address) {
  await server.workers.drain();
  return server.mail.mails.filter(({ to }) => to === address);
}

test('a request tells every owner, its rejection tells the member, and nobody hears of their own deed', async () => {
  const { owner, member, join, projectId } = await production(server);
  const [coOwner, teammate] = [await join('Ayşe'), await join('Can')];
  await owner.does({ type: 'crew.setRole', membershipId: coOwner.id, role: 'owner' });
  const advance = await member.requests(lira(5000));
  await owner.does({ type: 'advance.reject', advanceId: advance.id, reason: '' });
  await coOwner.gives(coOwner, lira(100));

  expect((await eventsOf(owner)).slice(0, 2)).toEqual(['advance_requested', 'invitation_accepted']);
  expect(await eventsOf(coOwner)).toEqual(['advance_requested', 'invited']);
  expect(await eventsOf(teammate)).toEqual(['invited']);
  expect(await eventsOf(member)).toEqual(['advance_rejected', 'invited']);
  expect(member.inbox[0]).toMatchObject({
    projectId,
    projectName: 'Kısa Film',
    subjectId: advance.id,
    actorName: 'Selin',
  });
});

test('someone who has left, or has not yet accepted, hears nothing of the money', async () => {
  const { owner, member, person } = await production(server);
  const expense = await member.spends(lira(100));
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  await owner.rejects(expense);

  const driver = await person('Şoför');
  await owner.does({ type: 'crew.add', membershipId: driver.id, name: 'Şoför' });
  await owner.does({ type: 'invitation.send', membershipId: driver.id, email: driver.user.email });
  await owner.gives(driver, lira(500));
  expect([await eventsOf(member), await eventsOf(driver)]).toEqual([['invited'], ['invited']]);
});

test('a notification is marked read by its own person only, and that reaches their devices', async () => {
  const { owner, member } = await production(server);
  const body = { ids: [member.inbox[0].id] };
  await owner.call(markNotificationsRead, { body });
  expect((await member.syncs()).inbox).toBeNull();

  await member.call(markNotificationsRead, { body });
  expect((await member.syncs()).inbox.notifications).toMatchObject([{ read: true }]);
});

test('an inbox keeps its newest hundred', async () => {
  const { owner, member } = await production(server);
  const gifts = Array.from({ length: INBOX_LENGTH + 5 }, () =>
    owner.command({ type: 'advance.give', advanceId: newId(), toMembershipId: member.id, amount: 1, reason: '' }),
  );
  await owner.syncs(gifts);
  await member.pulls();
  expect(member.inbox.map(({ subjectId }) => subjectId).reverse()).toEqual(
    gifts.slice(5).map(({ intent }) => intent.advanceId),
  );

  await trimInboxes(server.db);
  const kept = await server.db.selectFrom('notifications').select('id').where('userId', '=', member.user.id).execute();
  expect(kept).toHaveLength(INBOX_LENGTH);
  expect((await member.syncs()).inbox).toBeNull();
});

test("the server's own event is stored and handed on for a push in the caller's transaction", async () => {
  const { member, projectId } = await production(server);
  const pushed = [];
  const services = { ...server, rateLimit: () => ({}) };
  const { notify } = notifications(services, createBookkeeper(server), async (_, sent) => void pushed.push(...sent));
  const announcement = { event: 'report_ready', projectId, userIds: [member.user.id], subjectId: newId() };

  await server.db.transaction().execute((tx) => notify(tx, announcement));
  expect(await eventsOf(member)).toEqual(['report_ready', 'invited']);
  expect(pushed).toEqual([{ userId: member.user.id, notification: member.inbox[0] }]);

  const undone = await server.db.startTransaction().execute();
  await notify(undone, announcement);
  await undone.rollback().execute();
  expect((await member.syncs()).inbox).toBeNull();
});

test("an invitation's link proves the address, where signing up without it does not", async () => {
  const { owner, person, invite } = await production(server, { name: '<b>Işık & Gölge</b>' });
  const email = `${newId()}@example.com`;
  const sending = owner.command({ type: 'invitation.send', membershipId: newId(), email });
  await owner.syncs([sending]);
  await owner.syncs([sending]);

  const [mail, again] = await mailsTo(email);
  expect(again).toBeUndefined();
  expect(mail.subject).toBe('“<b>Işık & Gölge</b>” ekibine davet edildiniz');
  expect(mail.html).not.toContain('<b>');
  const { pathname, searchParams } = new URL(/http\S+/.exec(mail.text)[0]);
  expect([pathname, searchParams.get('email')]).toEqual(['/app/sign-up', email]);

  const newcomer = await person('Ayşe', { email, invitationToken: searchParams.get('invitation') });
  const accepting = { type: 'invitation.answer', membershipId: sending.intent.membershipId, accepted: true };
  expect(await newcomer.does(accepting)).toMatchObject({ status: 'active', name: 'Ayşe' });

  const unproved = await invite('Can', { proved: false });
  expect(await unproved.tries({ ...accepting, membershipId: unproved.id })).toBe('email_unproved');
});

test('someone with an account is invited in their own language, and again on a resend', async () => {
  const { owner, invite } = await production(server);
  const guest = await invite('Alex', { language: 'en' });
  await owner.does({ type: 'invitation.resend', membershipId: guest.id });
  const subject = 'You are invited to the crew of “Kısa Film”';
  expect(await mailsTo(guest.user.email)).toMatchObject([{ subject }, { subject }]);
});

test("invitations past the day's limit are refused, and the rest of the sync goes on", async () => {
  const { owner, invite } = await production(server);
  const { id: membershipId } = await invite('Can');
  const resend = () => owner.command({ type: 'invitation.resend', membershipId });
  await owner.syncs(Array.from({ length: INVITATIONS_PER_DAY - 3 }, resend));
  const { results } = await owner.syncs([resend(), resend(), owner.command(newExpense(owner.id))]);
  expect(results.map(({ refusal }) => refusal)).toEqual([null, 'rate_limited', null]);
});
