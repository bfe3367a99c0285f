import { resave } from '@set-defteri/domain/expenses';
import { editsIn, getHistory } from '@set-defteri/domain/history';
import { lira } from '@set-defteri/domain/money';
import { newExpense, newId } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const ask = (person, { id }) => person.call(getHistory, { params: { projectId: person.projectId, subjectId: id } });
const storyOf = async (person, row) =>
  (await ask(person, row)).body.map(({ membershipId, intent, conflict }) =>
    [person.books.memberships.get(membershipId).name, intent.type, conflict].filter(Boolean).join(' '),
  );

test("an expense's history says who changed what and when, with the edits that lost", async () => {
  const { owner, member } = await production(server);
  const first = await member.spends(lira(100));
  const offlineAt = server.now();
  server.skip(60_000);
  await owner.approves(await owner.does(resave({ ...first, merchant: 'Kadıköy Büfe' })));
  await member.tries(resave({ ...first, note: 'Gece' }));
  await owner.reopens(owner.books.expenses.get(first.id));
  await member.tries(resave({ ...first, merchant: 'Büfe' }), { madeAt: offlineAt });

  expect(await storyOf(member, first)).toEqual([
    'Emre expense.save',
    'Selin expense.save',
    'Selin expense.approve',
    'Emre expense.save expense_locked',
    'Selin expense.reopen',
    'Emre expense.save edit_superseded',
  ]);
  const { body: history } = await ask(owner, first);
  const loser = history.at(-1);
  expect(loser.receivedAt - loser.madeAt).toBeGreaterThanOrEqual(60_000);
  expect(editsIn(history).get(loser.id)).toMatchObject({
    changed: ['merchant'],
    before: { merchant: 'Kadıköy Büfe' },
    after: { merchant: 'Büfe' },
  });
});

test("an advance's history holds its steps, and not what was refused", async () => {
  const { owner, member } = await production(server);
  const advance = await member.requests(lira(5000));
  await member.tries({ type: 'advance.approve', advanceId: advance.id });
  await owner.does({ type: 'advance.reject', advanceId: advance.id, reason: 'Bütçe yok' });
  expect(await storyOf(member, advance)).toEqual(['Emre advance.request', 'Selin advance.reject']);
});

test('someone who is invited back keeps one history', async () => {
  const { owner, member } = await production(server);
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  await owner.does({ type: 'invitation.send', membershipId: newId(), email: member.user.email });
  expect(await storyOf(owner, member)).toEqual([
    'Selin invitation.send',
    'Emre invitation.answer',
    'Selin crew.remove',
    'Selin invitation.send',
  ]);
});

test("a member reads no teammate's history, not even through a row of their own with the same id", async () => {
  const { member, join, person } = await production(server);
  const [teammate, stranger] = [await join('Ayşe'), await person('Mert')];
  const expense = await member.spends(lira(100));
  for (const other of [teammate, stranger]) {
    expect([await ask(other, expense), await ask(other, member)]).toMatchObject([{ status: 404 }, { status: 404 }]);
  }

  await teammate.does({ type: 'advance.request', advanceId: expense.id, amount: lira(1), reason: 'Çay' });
  await teammate.does({ ...newExpense(teammate.id), expenseId: member.id });
  expect(await storyOf(teammate, expense)).toEqual(['Ayşe advance.request']);
  expect(await storyOf(teammate, member)).toEqual(['Ayşe expense.save']);
});

test('a member does not learn an address that was invited onto their row by mistake', async () => {
  const { owner, person, projectId } = await production(server);
  const [driver, membershipId] = [await person('Hasan'), newId()];
  await owner.does({ type: 'crew.add', membershipId, name: 'Hasan' });
  for (const email of ['baskasi@example.com', driver.user.email])
    await owner.does({ type: 'invitation.send', membershipId, email });
  await driver.does({ type: 'invitation.answer', membershipId, accepted: true }, { projectId });

  const addressesFor = async (one) =>
    (await ask(one, { id: membershipId })).body.flatMap(({ intent }) => intent.email ?? []);
  expect(await addressesFor(driver)).toEqual([driver.user.email]);
  expect(await addressesFor(owner)).toEqual(['baskasi@example.com', driver.user.email]);
});
