import { Intent } from '../src/commands';
import { resave } from '../src/expenses';
import { lira } from '../src/money';
import { handOver, newId, settings } from './production';

const verdictOn = ({ id, revision }) => ({ expenseId: id, revision, reason: 'Fiş yok' });
const stepOn = ({ id }) => ({ advanceId: id, reason: 'Yanlış tutar' });
const newAdvance = () => ({ advanceId: newId(), amount: lira(500), reason: 'Boya' });

const onExpense = async ({ member }) => verdictOn(await member.spends(lira(100)));
const onRequest = async ({ member }) => stepOn(await member.requests(lira(500)));
const onGiven = async ({ owner, member }) => stepOn(await owner.gives(member, lira(500)));
const onInvited = ({ invited }) => ({ membershipId: invited.id });
const payout = { cashPaidOut: lira(1) };

/** Who may do each thing to the member's rows, and how it is set up, in memory or on a server. */
export const PERMISSIONS = {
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
  'expense.save': ['owner member', async ({ member }) => resave(await member.spends(lira(100)))],
  'expense.delete': ['owner member', onExpense],
  'expense.approve': ['owner', onExpense],
  'expense.reject': ['owner', onExpense],
  'expense.reopen': [
    'owner',
    async ({ owner, member }) => verdictOn(await owner.approves(await member.spends(lira(100)))),
  ],
  'advance.request': ['owner member teammate', newAdvance],
  'advance.give': ['owner', ({ member }) => ({ ...newAdvance(), toMembershipId: member.id })],
  'advance.handOver': [
    'member',
    async (people) => handOver(people.member.id, people.teammate.id, lira(1), (await onGiven(people)).advanceId),
  ],
  'advance.approve': ['owner', onRequest],
  'advance.reject': ['owner', onRequest],
  'advance.send': [
    'owner',
    async (people) => stepOn(await people.owner.does({ type: 'advance.approve', ...(await onRequest(people)) })),
  ],
  'advance.receive': ['member', onGiven],
  'advance.decline': [
    'member',
    async ({ owner, member }) => stepOn(await owner.handsOver(member, 1, await owner.gives(owner, 1))),
  ],
  'advance.cancel': ['owner', onGiven],
  'advance.delete': ['owner member', onRequest],
  'closing.close': ['owner', ({ owner, member }) => owner.closing(member, payout)],
  'closing.undo': [
    'owner',
    async ({ owner, member }) => ({ closingId: (await owner.closes(member, payout)).id, membershipId: member.id }),
  ],
};

const typesOf = (schema) => (schema.options ? schema.options.flatMap(typesOf) : [schema.shape.type.value]);

export const COMMAND_TYPES = typesOf(Intent);
