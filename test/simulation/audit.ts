import assert from 'node:assert/strict';

// What a device must show, worked out from the database's raw rows with none of the product's code.

const sum = (rows, amountOf) => rows.reduce((total, row) => total + amountOf(row), 0);

const spent = ({ deleted, status, kind, amount }) =>
  deleted || status === 'draft' || status === 'rejected' ? 0 : amount * (kind === 'refund' ? -1 : 1);

const held = ({ kind, state, amount }) =>
  state === 'received' || (state === 'sent' && kind === 'production') ? amount : 0;

const paidOut = (closing) => (closing.undone ? 0 : closing.cash_paid_out - closing.cash_returned);

const handedOnBy = (id, advance) => advance.kind === 'handover' && advance.from_membership_id === id;

const concerns = (id, row) => row.membership_id === id || row.to_membership_id === id || handedOnBy(id, row);

/** The production's cash that a person has had and not accounted for, whatever the closings cover. */
const cashWith = (id, { expenses, advances, closings }) =>
  sum(advances, (advance) => (advance.to_membership_id === id ? held(advance) : 0)) -
  sum(advances, (advance) => (handedOnBy(id, advance) ? held(advance) : 0)) +
  sum(closings, (closing) => (closing.membership_id === id ? paidOut(closing) : 0)) -
  sum(expenses, (expense) => (expense.membership_id === id && expense.paid_from !== 'company' ? spent(expense) : 0));

function asOnDevice({ project_id: _project, position: _position, ...columns }) {
  const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
  return Object.fromEntries(Object.entries(columns).map(([name, value]) => [camelCase(name), value]));
}

const asTeammate = (row) => ({ ...row, email: null, name: row.user_id || row.added_by_name ? row.name : '?' });

/** The device holds exactly the rows that its person may see, and the project's true total. */
export function checkConverged({ user, projects: [view], pending, fault }, tables) {
  assert.deepEqual({ pending, fault }, { pending: 0, fault: null });
  const me = tables.memberships.find(({ user_id, status }) => user_id === user.id && status === 'active');
  assert.equal(view?.me.id, me?.id, 'It is wrong about being in the project');
  if (!me) return;

  const seesAll = me.role === 'owner';
  const open = {
    memberships: tables.memberships.map((one) => (seesAll || one === me ? one : asTeammate(one))),
  };
  for (const table of ['expenses', 'advances', 'closings'])
    open[table] = tables[table].filter((row) => seesAll || concerns(me.id, row));
  for (const [table, rows] of Object.entries(open))
    assert.deepEqual(
      Object.fromEntries(view.books[table]),
      Object.fromEntries(rows.map((row) => [row.id, asOnDevice(row)])),
    );

  const rank = (row) => `${row.date} ${row.created_at} ${row.id}`;
  const listed = open.expenses.filter(({ deleted }) => !deleted).sort((a, b) => (rank(a) < rank(b) ? 1 : -1));
  assert.deepEqual(view.expenses(), listed.map(asOnDevice), 'Its list is wrong');
  assert.equal(sum(Object.values(view.totals.byCategory), Number), sum(tables.expenses, spent), 'Its total is wrong');
}

/** `toSettleOf` is what an owner's screen shows for a membership. */
export function checkMoneyIsConserved(toSettleOf, tables) {
  const { memberships, expenses, advances, closings } = tables;
  const cashOut =
    sum(advances, (advance) => (advance.kind === 'production' ? held(advance) : 0)) + sum(closings, paidOut);
  const spentByCrew = sum(expenses, (expense) => (expense.paid_from === 'company' ? 0 : spent(expense)));
  assert.equal(spentByCrew + sum(memberships, ({ id }) => toSettleOf(id)), cashOut, 'Money is not conserved');
  for (const { id, name } of memberships)
    assert.equal(toSettleOf(id), cashWith(id, tables), `${name}'s balance is wrong`);
}
