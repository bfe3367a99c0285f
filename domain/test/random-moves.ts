import fc from 'fast-check';
import { resave } from '../src/expenses';
import { handOver, newExpense, newId } from './production';

/** From the end, so that small numbers find the rows that are still in play. */
const pickFrom = (rows, pick) => rows.at(-1 - (pick % rows.length));
const rowsOf = (table, fits = () => true) => [...table.values()].filter(fits);

function entry({ books, person, amount, pick, paidFrom, kind, asDraft }) {
  const own = rowsOf(books.advances, (advance) => advance.toMembershipId === person.id);
  const advanceId = (paidFrom === 'advance' && pick > 0 && pickFrom(own, pick)?.id) || null;
  return { ...newExpense(person.id, { amount, paidFrom, advanceId, kind }), asDraft };
}

const onExpense = (intentOf) => (move) => {
  const expense = pickFrom(rowsOf(move.books.expenses), move.pick);
  const person = move.people.find(({ id }) => id === expense?.membershipId);
  return expense && intentOf(expense, { ...move, person });
};

const verdict = (type) =>
  onExpense(({ id, revision }, { owner }) => [owner, { type, expenseId: id, revision, reason: 'Fiş yok' }]);

const step =
  (type, state) =>
  ({ books, people, owner, pick }) => {
    const advance = pickFrom(
      rowsOf(books.advances, (one) => pick > 3 || !state || one.state === state),
      pick,
    );
    const recipient = people.find(({ id }) => id === advance?.toMembershipId);
    return advance && [state === 'sent' ? recipient : owner, { type, advanceId: advance.id, reason: 'Yanlış' }];
  };

/** Each answers with who acts and their intent, or with nothing where the books hold no row for it. */
const MOVES = {
  spend: (move) => [move.person, entry(move)],
  edit: onExpense(({ id, revision }, move) => [move.person, { ...entry(move), expenseId: id, baseRevision: revision }]),
  resubmit: onExpense((expense, { person }) => [person, { ...resave(expense), asDraft: false }]),
  delete: onExpense(({ id }, { person }) => [person, { type: 'expense.delete', expenseId: id }]),
  approve: verdict('expense.approve'),
  reject: verdict('expense.reject'),
  reopen: verdict('expense.reopen'),

  request: ({ person, amount }) => [person, { type: 'advance.request', advanceId: newId(), amount, reason: 'Boya' }],
  give: ({ owner, person, amount }) => [
    owner,
    { type: 'advance.give', advanceId: newId(), toMembershipId: person.id, amount: amount * 3, reason: '' },
  ],
  handOver(move) {
    const { people, person, amount, pick } = move;
    return [person, handOver(person.id, pickFrom(people, pick).id, amount, entry(move).fields.advanceId)];
  },
  grant: step('advance.approve', 'requested'),
  deny: step('advance.reject', 'requested'),
  withdraw: step('advance.delete', 'requested'),
  send: step('advance.send', 'approved'),
  receive: step('advance.receive', 'sent'),
  decline: step('advance.decline', 'sent'),
  cancel: step('advance.cancel'),

  close: ({ owner, person, amount, pick }) => [
    owner,
    owner.closing(person, pickFrom([{}, { cashReturned: amount }, { cashPaidOut: amount }], pick)),
  ],
  undo({ books, owner, pick }) {
    const closing = pickFrom(rowsOf(books.closings), pick);
    return closing && [owner, { type: 'closing.undo', closingId: closing.id, membershipId: closing.membershipId }];
  },
  setRole: ({ owner, person, pick }) =>
    person !== owner && [
      owner,
      { type: 'crew.setRole', membershipId: person.id, role: pickFrom(['owner', 'member'], pick) },
    ],
};

export const randomMove = fc.noBias(
  fc.record({
    name: fc.constantFrom(...Object.keys(MOVES), 'spend', 'spend', 'approve', 'handOver', 'receive'),
    who: fc.nat(5),
    pick: fc.nat(5),
    amount: fc.integer({ min: 1, max: 1_000_000 }),
    paidFrom: fc.constantFrom('advance', 'advance', 'pocket', 'company'),
    kind: fc.constantFrom('purchase', 'purchase', 'purchase', 'refund'),
    asDraft: fc.constantFrom(false, false, false, true),
  }),
);

/** The first of `people` is an owner and stays one, and `books` are the whole project's. */
export const actOut = (move, books, people) =>
  MOVES[move.name]({ ...move, books, people, owner: people[0], person: pickFrom(people, move.who) }) || [];
