import { applyChanges, emptyBooks, NEW_PROJECT } from '../src/books';
import { dayOf } from '../src/calendar';
import { closablePart, remainderAfter, statementOf } from '../src/closings';
import { Command, decide, subjectOf } from '../src/commands';
import { plainExpense } from '../src/expenses';
import { lira } from '../src/money';

/** 15 May 2026, noon in Istanbul. */
export const NOW = Date.parse('2026-05-15T09:00:00Z');

export const newId = () => crypto.randomUUID();

export const settings = (overrides = {}) => ({
  ...NEW_PROJECT,
  name: 'Kısa Film',
  totalBudget: lira(100_000),
  ...overrides,
});

export const expenseFields = ({ amount = lira(120), vatRate = 20, ...overrides } = {}) => ({
  ...plainExpense(amount, vatRate, 'meals', dayOf(NOW)),
  ...overrides,
});

export const newExpense = (membershipId, fields = {}) => ({
  type: 'expense.save',
  expenseId: newId(),
  membershipId,
  baseRevision: null,
  fields: expenseFields(fields),
  asDraft: false,
});

export const handOver = (fromMembershipId, toMembershipId, amount, sourceAdvanceId = null) => ({
  type: 'advance.handOver',
  advanceId: newId(),
  fromMembershipId,
  toMembershipId,
  sourceAdvanceId,
  amount,
  reason: '',
});

export function rowAbout({ closings, expenses, advances, memberships }, intent) {
  const id = subjectOf(intent);
  return closings.get(id) ?? expenses.get(id) ?? advances.get(id) ?? memberships.get(id);
}

/** What a person commonly does, in memory or on a server: `does` runs an intent, and `books` gives what they see. */
export function deeds(id, does, books) {
  function closing(member, cash = {}) {
    const intent = {
      type: 'closing.close',
      closingId: newId(),
      membershipId: member.id,
      cashReturned: 0,
      cashPaidOut: 0,
      ...cash,
    };
    return { ...intent, remainder: remainderAfter(closablePart(statementOf(books(), member.id)), intent) };
  }

  const verdict = (type) => (expense) =>
    does({ type, expenseId: expense.id, revision: expense.revision, reason: 'Fiş okunmuyor' });

  return {
    closing,
    statement: () => statementOf(books(), id),
    spends: (amount, fields = {}) => does(newExpense(id, { amount, ...fields })),
    requests: (amount) => does({ type: 'advance.request', advanceId: newId(), amount, reason: 'Dekor boyası' }),
    gives: (member, amount) =>
      does({ type: 'advance.give', advanceId: newId(), toMembershipId: member.id, amount, reason: '' }),
    handsOver: (member, amount, source) => does(handOver(id, member.id, amount, source?.id)),
    approves: verdict('expense.approve'),
    rejects: verdict('expense.reject'),
    reopens: verdict('expense.reopen'),
    closes: (member, cash) => does(closing(member, cash)),
  };
}

/** A project's books in memory, changed only through `decide`, with its owner and a way to add members. */
export function production(overrides = {}) {
  const projectId = newId();
  let books = null;

  function person(name) {
    const actor = { id: newId(), name, email: `${name.toLowerCase()}@example.com`, emailProved: true };
    const id = newId();

    function tries(intent, madeAt = NOW) {
      const decision = decide(books, Command.parse({ id: newId(), projectId, madeAt, intent }), actor, NOW);
      if (decision.ok) applyChanges((books ??= emptyBooks(decision.changes.project)), decision.changes);
      return decision;
    }

    function does(intent, madeAt = NOW) {
      const decision = tries(intent, madeAt);
      if (!decision.ok) throw new Error(`${intent.type} was refused: ${decision.refusal}`);
      const { closings, expenses, advances, memberships } = decision.changes;
      return (closings ?? expenses ?? advances ?? memberships)?.[0];
    }

    return { id, actor, tries, does, ...deeds(id, does, () => books) };
  }

  const owner = person('Selin');
  owner.does({ type: 'project.create', membershipId: owner.id, settings: settings(overrides) });

  function join(name) {
    const member = person(name);
    owner.does({ type: 'invitation.send', membershipId: member.id, email: member.actor.email });
    member.does({ type: 'invitation.answer', membershipId: member.id, accepted: true });
    return member;
  }

  return { books, owner, member: join('Emre'), join, person };
}

export const from = (advance) => ({ paidFrom: 'advance', advanceId: advance.id });
