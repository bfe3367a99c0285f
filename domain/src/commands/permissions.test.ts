import { expect, test } from 'vitest';
import { Intent, worksOffline } from '.';
import { handOver, newId, production, settings } from '../../test/production';
import { resave } from '../expenses';
import { lira } from '../money';

function cast() {
  const { owner, member, join, person } = production();
  const [teammate, removed, invited, stranger] = [join('Ayse'), join('Can'), person('Deniz'), person('Mert')];
  owner.does({ type: 'crew.remove', membershipId: removed.id });
  owner.does({ type: 'invitation.send', membershipId: invited.id, email: invited.actor.email });
  return { owner, member, teammate, invited, removed, stranger };
}

const verdictOn = ({ id, revision }) => ({ expenseId: id, revision, reason: 'Fiş yok' });
const stepOn = ({ id }) => ({ advanceId: id, reason: 'Yanlış tutar' });
const newAdvance = () => ({ advanceId: newId(), amount: lira(500), reason: 'Boya' });

const onExpense = ({ member }) => verdictOn(member.spends(lira(100)));
const onRequest = ({ member }) => stepOn(member.requests(lira(500)));
const onInvited = ({ invited }) => ({ membershipId: invited.id });
const payout = { cashPaidOut: lira(1) };

/** Who may do each thing to the member's rows, and how it is set up. */
const PERMISSIONS = {
  'project.create': ['', () => ({ membershipId: newId(), settings: settings() })],
  'project.update': ['owner', () => ({ settings: settings() })],
  'project.archive': ['owner', () => ({ archived: true })],
  'crew.add': ['owner', () => ({ membershipId: newId(), name: 'Şoför' })],
  'crew.setRole': ['owner', ({ member }) => ({ membershipId: member.id, role: 'owner' })],
  'crew.remove': ['owner', ({ member }) => ({ membershipId: member.id })],
  'invitation.send': ['owner', () => ({ membershipId: newId(), email: 'new@example.com' })],
  'invitation.resend': ['owner', onInvited],
  'invitation.withdraw': ['owner', onInvited],
  'invitation.answer': ['invited', (people) => ({ ...onInvited(people), accepted: true })],
  'expense.save': ['owner member', ({ member }) => resave(member.spends(lira(100)))],
  'expense.delete': ['owner member', onExpense],
  'expense.approve': ['owner', onExpense],
  'expense.reject': ['owner', onExpense],
  'expense.reopen': ['owner', ({ owner, member }) => verdictOn(owner.approves(member.spends(lira(100))))],
  'advance.request': ['owner member teammate', newAdvance],
  'advance.give': ['owner', ({ member }) => ({ ...newAdvance(), toMembershipId: member.id })],
  'advance.handOver': [
    'member',
    ({ owner, member, teammate }) => handOver(member.id, teammate.id, lira(1), owner.gives(member, lira(500)).id),
  ],
  'advance.approve': ['owner', onRequest],
  'advance.reject': ['owner', onRequest],
  'advance.send': ['owner', (people) => stepOn(people.owner.does({ type: 'advance.approve', ...onRequest(people) }))],
  'advance.receive': ['member', ({ owner, member }) => stepOn(owner.gives(member, lira(500)))],
  'advance.decline': ['member', ({ owner, member }) => stepOn(owner.handsOver(member, 1, owner.gives(owner, 1)))],
  'advance.cancel': ['owner', ({ owner, member }) => stepOn(owner.gives(member, lira(500)))],
  'advance.delete': ['owner member', onRequest],
  'closing.close': ['owner', ({ owner, member }) => owner.closing(member, payout)],
  'closing.undo': [
    'owner',
    ({ owner, member }) => ({ closingId: owner.closes(member, payout).id, membershipId: member.id }),
  ],
};

const typesOf = (schema) => (schema.options ? schema.options.flatMap(typesOf) : [schema.shape.type.value]);

test.each(typesOf(Intent))('%s is accepted from those who may, and from nobody else', (type) => {
  const [allowed, setUp] = PERMISSIONS[type];
  const accepted = Object.keys(cast()).filter((role) => {
    const people = cast();
    return people[role].tries({ type, ...setUp(people) }).ok;
  });
  expect(accepted.join(' ')).toBe(allowed);
});

test('only expenses and advance requests wait for a connection', () => {
  const queued = typesOf(Intent).filter((type) => worksOffline({ type }));
  expect(queued).toEqual(['expense.save', 'expense.delete', 'advance.request', 'advance.delete']);
});
