import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { NO_TOTALS, totalsAfter, totalSpent } from '@set-defteri/domain/projects';
import { from, handOver, newExpense, newId, settings } from '@set-defteri/domain/test/production';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createBookkeeper, snapshotOf } from '.';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const refusalsOf = ({ results }) => results.map(({ refusal }) => refusal);
const storedBooks = (projectId) => snapshotOf(server.db, projectId);

test('a command sent twice in a request, again later, and by two requests at once, is done once', async () => {
  const { member } = await production(server);
  const save = member.command(newExpense(member.id, { amount: lira(100) }));
  const replies = await Promise.all([member.syncs([save, save]), member.syncs([save])]);
  expect(replies.flatMap(refusalsOf)).toEqual([null, null, null]);

  await member.does({ type: 'expense.delete', expenseId: save.intent.expenseId });
  expect(refusalsOf(await member.syncs([save]))).toEqual([null]);
  expect([...member.books.expenses.values()]).toMatchObject([{ deleted: true }]);
});

test('a refusal is remembered, even once the command would pass', async () => {
  const { owner, member } = await production(server);
  await owner.does({ type: 'project.archive', archived: true });
  const save = member.command(newExpense(member.id));
  expect(refusalsOf(await member.syncs([save]))).toEqual(['project_archived']);

  await owner.does({ type: 'project.archive', archived: false });
  expect(refusalsOf(await member.syncs([save]))).toEqual(['project_archived']);
  expect(await member.tries(save.intent)).toBeNull();
});

test("someone else's command id is refused, so nobody can pass an edit off as the revision that an owner saw", async () => {
  const { owner, member } = await production(server);
  const reopened = await owner.reopens(await owner.approves(await member.spends(lira(100))));
  const edit = resave({ ...reopened, note: 'Değişti' });
  expect(await member.tries(edit, { id: reopened.revision })).toBe('command_invalid');
  expect(member.books.expenses.get(reopened.id).note).toBe('');
});

test('commands run in order, and a bad one blocks none of the others', async () => {
  const { member } = await production(server);
  const [first, last] = [newExpense(member.id), newExpense(member.id, { amount: lira(70) })];
  const reply = await member.syncs([
    member.command(first),
    member.command({ type: 'expense.shred' }),
    member.command(newExpense(member.id, { amount: -5 })),
    member.command(newExpense(member.id), { projectId: newId() }),
    member.command({ type: 'expense.delete', expenseId: first.expenseId }),
    member.command(last),
  ]);
  expect(refusalsOf(reply)).toEqual([null, 'command_invalid', 'command_invalid', null, null, 'not_a_member']);
  expect(totalSpent(member.totals)).toBe(lira(70));
});

test('a command that the database will not store is refused alone, and reported', async () => {
  const { member, projectId } = await production(server);
  await sql`alter table expenses add check (merchant <> 'Unstorable')`.execute(server.db);
  const commands = ['Büfe', 'Unstorable', 'Nalbur'].map((merchant) =>
    member.command(newExpense(member.id, { merchant })),
  );
  expect(refusalsOf(await member.syncs(commands))).toEqual([null, 'command_invalid', null]);
  expect(member.books.expenses.size).toBe(2);
  expect(JSON.stringify(server.monitor.reports)).toContain(projectId);
});

test('every field comes back as it was saved, and text that PostgreSQL refuses is cleaned', async () => {
  const episode = { id: newId(), name: '3. Bölüm', retired: false };
  const { member } = await production(server, { episodes: [episode], totalBudget: lira(250_000_000) });
  const fields = {
    amount: lira(11_200),
    vatAmount: lira(1000),
    vatLines: [{ rate: 10.25, amount: lira(11_200), vat: lira(1000) }],
    merchant: `Işık'ın "Oteli" \\ 🎬 $1`,
    date: '2026-05-15',
    episodeId: episode.id,
    receipt: { hash: 'a'.repeat(64), mediaType: 'image/jpeg' },
    scannedAmount: lira(11_000),
  };
  const saved = await member.spends(fields.amount, { ...fields, note: 'a\u0000b\ud83c' });
  expect(saved).toMatchObject({ ...fields, note: 'ab' });
  expect(await member.does(resave(saved))).toMatchObject(fields);
  expect(member.books.project.totalBudget).toBe(lira(250_000_000));
});

test("an id taken from another project makes a row of its own, and never touches that project's", async () => {
  const [ours, theirs] = [await production(server), await production(server)];
  const advance = await theirs.owner.gives(theirs.member, lira(5000));
  const expense = await theirs.member.spends(lira(100));
  const before = await storedBooks(theirs.projectId);

  const { owner } = ours;
  await owner.does({ ...newExpense(owner.id), expenseId: expense.id }, { id: expense.revision });
  await owner.does({ type: 'crew.add', membershipId: theirs.member.id, name: 'Şoför' });
  expect(await owner.tries({ type: 'advance.cancel', advanceId: advance.id, reason: 'Yanlış' })).toBe('not_found');
  expect(await owner.tries(newExpense(theirs.member.id, from(advance)))).toBe('advance_not_held');
  const takeover = { type: 'project.create', membershipId: newId(), settings: settings() };
  expect(await owner.tries(takeover, { projectId: theirs.projectId })).toBe('already_exists');
  expect(await storedBooks(theirs.projectId)).toEqual(before);
});

test('two server processes take turns: the same cash is handed over once, and a project is created once', async () => {
  const { owner, member, projectId } = await production(server);
  await owner.gives(member, lira(1000));
  const race = async (commandOf) => {
    const results = await Promise.all([1, 2, 3].map(() => createBookkeeper(server).run(member.user, [commandOf()])));
    return results.flat().flatMap(({ refusal }) => refusal ?? []);
  };

  const handing = () => member.command(handOver(member.id, owner.id, lira(800)));
  expect(await race(handing)).toEqual(['balance_too_low', 'balance_too_low']);
  expect((await storedBooks(projectId)).advances.size).toBe(2);

  const elsewhere = { projectId: newId() };
  const creating = () =>
    member.command({ type: 'project.create', membershipId: newId(), settings: settings() }, elsewhere);
  expect(await race(creating)).toEqual(['already_exists', 'already_exists']);
});

test('a stalled project holds one connection however many wait for it, so other projects go on', async () => {
  const [busy, other] = [await production(server), await production(server)];
  const books = createBookkeeper(server);
  const spend = ({ member }) => books.run(member.user, [member.command(newExpense(member.id))]);

  let waiting;
  await books.amend(busy.projectId, {}, async () => {
    waiting = Array.from({ length: 30 }, () => spend(busy));
    expect(await spend(other)).toMatchObject([{ refusal: null }]);
    return {};
  });
  await Promise.all(waiting);
  expect((await busy.owner.pulls()).expenses.size).toBe(30);
});

test("batches that wait for a project share a commit, and each keeps its own person's results", async () => {
  const { owner, member, projectId } = await production(server);
  const books = createBookkeeper(server);
  const heard = [];
  books.afterChange(async ({ actor, changes }) => void heard.push([actor.name, changes.expenses[0].status]));
  const commits = () => server.db.selectFrom('commits').selectAll().where('projectId', '=', projectId).execute();
  const before = await commits();

  const save = member.command(newExpense(member.id));
  const approving = { type: 'expense.approve', expenseId: save.intent.expenseId, revision: save.id };
  const results = await Promise.all([
    books.run(member.user, [save]),
    books.run(member.user, [member.command(approving)]),
    books.run(owner.user, [owner.command(approving)]),
  ]);
  expect(results.map(([{ refusal }]) => refusal)).toEqual([null, 'not_allowed', null]);
  expect(heard).toEqual([
    ['Emre', 'submitted'],
    ['Selin', 'approved'],
  ]);
  expect(await commits()).toHaveLength(before.length + 1);
});

test('a hook that fails undoes its batch, which can then be sent again', async () => {
  const { member, projectId } = await production(server);
  const books = createBookkeeper(server);
  books.afterChange(() => Promise.reject(new Error('The connection was cut')));
  const save = member.command(newExpense(member.id));
  await expect(books.run(member.user, [save])).rejects.toThrow('cut');
  expect((await storedBooks(projectId)).expenses.size).toBe(0);

  expect(refusalsOf(await member.syncs([save]))).toEqual([null]);
  expect(member.books.expenses.size).toBe(1);
});

test('the totals follow edits, refunds, drafts, rejections and deletes', async () => {
  const { owner, member } = await production(server);
  const moved = await member.spends(lira(100));
  await member.does(resave({ ...moved, category: 'art_equipment', date: '2026-05-01' }));
  await member.spends(lira(30), { kind: 'refund', category: 'art_equipment' });
  await member.does({ ...newExpense(member.id), asDraft: true });
  await owner.rejects(await member.spends(lira(500)));
  await owner.does({ type: 'expense.delete', expenseId: (await owner.spends(lira(900))).id });

  expect(owner.totals.byCategory).toEqual({ art_equipment: lira(70) });
  expect(owner.totals).toEqual(totalsAfter(NO_TOTALS, [], owner.books.expenses.values()));
});
