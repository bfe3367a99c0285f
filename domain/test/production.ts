import { applyChanges, emptyBooks } from '../src/books';
import { dayOf } from '../src/calendar';
import { closablePart, remainderAfter, statementOf } from '../src/closings';
import { Command, decide } from '../src/commands';
import { plainExpense } from '../src/expenses';
import { lira } from '../src/money';

/** 15 May 2026, noon in Istanbul. */
export const NOW = Date.parse('2026-05-15T09:00:00Z');

export const newId = () => crypto.randomUUID();

export const settings = (overrides = {}) => ({
  name: 'Kısa Film',
  currency: 'TRY',
  totalBudget: lira(100_000),
  categoryBudgets: {},
  customCategories: [],
  episodes: [],
  departments: [],
  driveBackup: true,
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

    function closing(member, cash = {}) {
      const intent = {
        type: 'closing.close',
        closingId: newId(),
        membershipId: member.id,
        cashReturned: 0,
        cashPaidOut: 0,
        ...cash,
      };
      return { ...intent, remainder: remainderAfter(closablePart(member.statement()), intent) };
    }

    const verdict = (type) => (expense) =>
      does({ type, expenseId: expense.id, revision: expense.revision, reason: 'Fiş okunmuyor' });

    return {
      id,
      actor,
      tries,
      does,
      closing,
      statement: () => statementOf(books, id),
      spends: (amount, fields = {}) => does(newExpense(id, { amount, ...fields })),
      gives: (member, amount) =>
        does({ type: 'advance.give', advanceId: newId(), toMembershipId: member.id, amount, reason: '' }),
      approves: verdict('expense.approve'),
      rejects: verdict('expense.reject'),
      closes: (member, cash) => does(closing(member, cash)),
    };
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
