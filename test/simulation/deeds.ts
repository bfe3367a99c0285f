import { dayOf } from '@set-defteri/domain/calendar';
import { closablePart, remainderAfter, statementOf, suggestedCash } from '@set-defteri/domain/closings';
import { resave } from '@set-defteri/domain/expenses';
import { expenseFields } from '@set-defteri/domain/test/production';
import { photoFile } from '../../app/test/memory-disk';
import { PEOPLE } from './world';

// What people do. Each deed looks at one device's screen and lists the intents that it might tap; of those that the
// device would allow, one is run. Every entry carries a mark of its own, by which the model knows it.

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

async function typeFields({ chance, books, workspace, mark }, membershipId, receipt = null) {
  const held = [...books.advances.values()].filter(({ toMembershipId }) => toMembershipId === membershipId);
  const advanceId = chance.pick([...held, undefined])?.id ?? null;
  const photo = chance.happens(0.3) && photoFile(Buffer.concat([JPEG_START, Buffer.from(`A photo of ${mark}`)]));
  return expenseFields({
    amount: 1 + chance.below(300_000),
    date: dayOf(workspace.now() - chance.below(3) * 86_400_000),
    kind: chance.happens(0.1) ? 'refund' : 'purchase',
    paidFrom: advanceId ? 'advance' : chance.pick(['advance', 'pocket', 'company']),
    advanceId,
    note: mark,
    source: chance.happens(0.2) ? 'scan' : 'manual',
    receipt: photo ? ((await workspace.keepPhoto(photo)).receipt ?? null) : receipt,
  });
}

async function addExpense(screen) {
  const { chance, books, me } = screen;
  const { id: membershipId } = me.role === 'owner' ? chance.pick(books.memberships.values()) : me;
  const fields = await typeFields(screen, membershipId);
  const asDraft = chance.happens(0.1);
  return [{ type: 'expense.save', expenseId: chance.newId(), membershipId, baseRevision: null, fields, asDraft }];
}

async function editExpense(screen) {
  const expense = screen.chance.pick(screen.books.expenses.values());
  return expense
    ? [{ ...resave(expense), fields: await typeFields(screen, expense.membershipId, expense.receipt) }]
    : [];
}

const each =
  (table, ...intentsOf) =>
  ({ books }) =>
    [...books[table].values()].flatMap((row) => intentsOf.map((intentOf) => intentOf(row, books)));

const onExpense = (type) => (expense) => ({
  type,
  expenseId: expense.id,
  revision: expense.revision,
  reason: 'Okunmuyor',
});
const onAdvance = (step) => (advance) => ({ type: `advance.${step}`, advanceId: advance.id, reason: 'Yanlış tutar' });

const newAdvance =
  (type) =>
  ({ chance, books, me, mark }) => {
    const advance = { type, advanceId: chance.newId(), amount: 1 + chance.below(500_000), reason: mark };
    const giving = { ...advance, fromMembershipId: me.id, sourceAdvanceId: null };
    return [...books.memberships.keys()].map((toMembershipId) => ({ ...giving, toMembershipId }));
  };

function close({ chance, books }) {
  const closingId = chance.newId();
  return [...books.memberships.keys()].map((membershipId) => {
    const statement = statementOf(books, membershipId);
    const cash = chance.pick([suggestedCash(statement), { cashReturned: chance.below(50_000), cashPaidOut: 0 }]);
    const remainder = remainderAfter(closablePart(statement), cash);
    return { type: 'closing.close', closingId, membershipId, ...cash, remainder };
  });
}

const undoClosing = ({ id, membershipId }) => ({ type: 'closing.undo', closingId: id, membershipId });
const remove = ({ id }) => ({ type: 'crew.remove', membershipId: id });
const changeRole = ({ id, role }) => ({
  type: 'crew.setRole',
  membershipId: id,
  role: role === 'owner' ? 'member' : 'owner',
});
const invite = ({ chance }) =>
  PEOPLE.map((email) => ({ type: 'invitation.send', membershipId: chance.newId(), email }));

/** By name: a weight, and the deed. */
export const DEEDS = {
  addExpense: [16, addExpense],
  editExpense: [14, editExpense],
  deleteExpense: [3, each('expenses', onExpense('expense.delete'))],
  approve: [14, each('expenses', onExpense('expense.approve'))],
  rejectOrReopen: [6, each('expenses', onExpense('expense.reject'), onExpense('expense.reopen'))],
  request: [3, newAdvance('advance.request')],
  give: [7, newAdvance('advance.give')],
  handOver: [10, newAdvance('advance.handOver')],
  moveAdvance: [12, each('advances', ...['approve', 'send', 'receive'].map(onAdvance))],
  stopAdvance: [3, each('advances', ...['reject', 'decline', 'cancel', 'delete'].map(onAdvance))],
  close: [7, close],
  undoClosing: [3, each('closings', undoClosing)],
  remove: [3, each('memberships', remove)],
  changeRole: [3, each('memberships', changeRole)],
  invite: [8, invite],
};
