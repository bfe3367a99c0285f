import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { totalSpent } from '@set-defteri/domain/projects';
import { getLastSync, MAX_COMMANDS } from '@set-defteri/domain/sync';
import { from, newExpense, newId, settings } from '@set-defteri/domain/test/production';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { deviceOf, production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';
import { snapshotOf } from '../../core/commands';
import { addCredits } from '../credits';

const server = await startTestServer();
const HOUR_MS = 3_600_000;
const storedBooks = (projectId) => snapshotOf(server.db, projectId);
const secondDeviceOf = (person) => deviceOf(server, person, person.projectId, person.id);
const spendings = (person, length, fields) =>
  Array.from({ length }, () => person.command(newExpense(person.id, fields)));

/** Answers with the way to put the books back as they are now. */
async function backUp() {
  const tables = ['projects', 'commits', 'memberships', 'expenses', 'commands'];
  const schema = `backup_${newId().slice(-12)}`;
  const run = (first, forTable) => sql.raw([first, ...tables.map(forTable)].join(';')).execute(server.db);
  await run(`create schema ${schema}`, (table) => `create table ${schema}.${table} as table ${table}`);
  return () =>
    run(
      'delete from projects; delete from commands',
      (table) => `insert into ${table} overriding system value table ${schema}.${table}`,
    );
}

test('an idle sync brings no page and no inbox, and a change brings only its own row', async () => {
  const { owner, member, projectId } = await production(server);
  await member.spends(lira(10));
  await owner.pulls();
  expect(await owner.syncs()).toMatchObject({ projectIds: [projectId], pages: [], inbox: null });

  const expense = await member.spends(lira(20));
  expect((await owner.syncs()).pages.map(({ changes }) => changes)).toEqual([{ expenses: [expense] }]);
});

test('expenses are the same whether they come by row or by column', async () => {
  const { member } = await production(server);
  await member.spends(lira(10), { merchant: 'Kadıköy "Büfe"', vatLines: [] });
  await member.spends(lira(20), { receipt: { hash: 'a'.repeat(64), mediaType: 'image/png' } });
  const pagesWith = async (expensesByColumn) => (await member.syncs([], { cursors: {}, expensesByColumn })).pages;
  expect(await pagesWith(true)).toEqual(await pagesWith(false));
});

test('the account carries credits and the invitations to its address, also from before it signed up', async () => {
  const { owner, person, projectId } = await production(server);
  const invited = await owner.does({ type: 'invitation.send', membershipId: newId(), email: 'ISIK@example.com' });
  const latecomer = await person('Işık', { email: 'isik@example.com' });
  await addCredits(server.db, { userId: latecomer.user.id, change: 5, reason: 'gift', subjectId: null, createdAt: 0 });
  expect(await latecomer.syncs()).toMatchObject({
    projectIds: [],
    pages: [],
    account: {
      user: latecomer.user,
      credits: 5,
      driveConnected: false,
      invitations: [{ membershipId: invited.id, projectId, projectName: 'Kısa Film' }],
    },
  });
});

test("a member gets their own rows, the project's totals, and teammates' names without addresses", async () => {
  const { owner, member, join } = await production(server);
  const teammate = await join('Ayşe');
  const theirs = await owner.gives(teammate, lira(5000));
  await owner.approves(await teammate.spends(lira(700), from(theirs)));
  await owner.closes(teammate);
  const handed = await teammate.handsOver(member, lira(500));
  const own = await member.spends(lira(100));

  for (const books of [member.books, await secondDeviceOf(member).pulls()]) {
    expect([...books.expenses.keys(), ...books.advances.keys(), ...books.closings.keys()]).toEqual([own.id, handed.id]);
    const crew = Object.fromEntries([...books.memberships.values()].map(({ name, email }) => [name, email]));
    expect(crew).toEqual({ Selin: null, Ayşe: null, Emre: member.user.email });
  }
  expect(totalSpent(member.totals)).toBe(lira(800));
  expect(teammate.books.advances.has(handed.id)).toBe(true);
});

test('a member gets no part of an address that was invited, corrected or moved onto crew added by name', async () => {
  const { owner, member } = await production(server);
  const invite = (email, membershipId = newId()) => owner.does({ type: 'invitation.send', membershipId, email });
  await invite('gizli.oyuncu@example.com');
  const corrected = await invite('gizli.yazar@example.com', (await invite('gizli.yzar@example.com')).id);
  await owner.does({ type: 'invitation.withdraw', membershipId: (await invite('gizli.hasan@example.com')).id });
  const driver = await owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför' });
  await invite('gizli.hasan@example.com', driver.id);

  expect(corrected.name).toBe('gizli.yazar');
  expect(JSON.stringify(await member.syncs())).not.toContain('gizli');
  expect(member.books.memberships.get(driver.id).name).toBe('Şoför');
});

test("an owner's cursor opens nothing to a member or a stranger", async () => {
  const { owner, member, person } = await production(server);
  const cursors = { ...owner.cursors };
  const expense = await owner.spends(lira(100));
  for (const other of [member, await person('Mert')]) {
    expect(JSON.stringify(await other.syncs([], { cursors }))).not.toContain(expense.id);
  }
});

test('a changed role pulls from zero, both ways', async () => {
  const { owner, member } = await production(server);
  await owner.spends(lira(100));
  await member.pulls();
  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  expect((await member.syncs()).pages).toMatchObject([{ restart: 'role_changed' }]);
  expect(member.books.expenses.size).toBe(1);

  await member.gives(owner, lira(5000));
  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'member' });
  expect((await member.syncs()).pages).toMatchObject([{ restart: 'role_changed' }]);
  expect([member.books.expenses.size, member.books.advances.size]).toEqual([0, 0]);
});

test('a removed member gets nothing, and once invited back finds their rows and can resend', async () => {
  const { owner, member } = await production(server);
  await member.spends(lira(100));
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  const late = newExpense(member.id);
  expect(await member.syncs([member.command(late)])).toMatchObject({
    results: [{ refusal: 'not_a_member' }],
    projectIds: [],
    forgottenProjectIds: [],
    pages: [],
  });

  await owner.does({ type: 'invitation.send', membershipId: newId(), email: member.user.email });
  await member.does({ type: 'invitation.answer', membershipId: member.id, accepted: true });
  await member.does(late);
  expect(member.books.expenses.size).toBe(2);
});

test('a long pull comes in pages, starts with the whole crew, and misses nothing that changes meanwhile', async () => {
  const { owner, member, projectId } = await production(server);
  const first = await member.spends(lira(1));
  for (let batch = 0; batch < 5; batch++) await member.syncs(spendings(member, MAX_COMMANDS));
  await owner.gives(member, lira(5000));
  await owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför' });

  const laptop = secondDeviceOf(owner);
  const [page] = (await laptop.syncs()).pages;
  expect([page.changes.expenses.length, page.remaining, page.changes.memberships.length]).toEqual([2000, 502, 3]);

  await member.does(resave({ ...first, note: 'Sonradan' }));
  await owner.does({ type: 'crew.add', membershipId: newId(), name: 'Işıkçı' });
  expect(await laptop.pulls()).toEqual(await storedBooks(projectId));
});

test('a device that pulls while a crew pushes skips no row', async () => {
  const { owner, member, join, projectId } = await production(server);
  const crew = [member, await join('Ayşe'), await join('Can')];
  let pushing = crew.length;
  const pushes = crew.map(async (person) => {
    for (let round = 0; round < 10; round++) await person.syncs(spendings(person, 3));
  });
  const pushed = Promise.all(pushes.map((push) => push.finally(() => pushing--)));
  while (pushing > 0) await owner.syncs();
  await pushed;
  expect(await owner.pulls()).toEqual(await storedBooks(projectId));
  expect(owner.books.expenses.size).toBe(90);
});

test('after a restored backup a device pulls from zero, even once the counter has caught up', async () => {
  const { owner, member } = await production(server);
  const kept = await member.spends(lira(1));
  await owner.pulls();
  const restore = await backUp();
  await member.spends(lira(2));
  await restore();

  expect((await owner.syncs(spendings(owner, 1))).pages).toMatchObject([{ restart: null }]);
  expect((await member.syncs()).pages).toMatchObject([{ restart: 'server_restored' }]);
  expect([...member.books.expenses.keys()]).toEqual([kept.id]);
});

test('a restore is told apart from a change of role and from a removal', async () => {
  const { owner, member, join, projectId } = await production(server);
  const restore = await backUp();
  const newcomer = await join('Ayşe');
  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  const lostId = newId();
  await member.does({ type: 'project.create', membershipId: newId(), settings: settings() }, { projectId: lostId });
  await restore();

  expect(await member.syncs()).toMatchObject({
    pages: [{ restart: 'server_restored' }],
    forgottenProjectIds: [lostId],
  });
  expect(await newcomer.syncs()).toMatchObject({ projectIds: [], forgottenProjectIds: [projectId] });
});

test.each(['x', '\u0000', `${'9'.repeat(30)}.1.a.owner`])('a damaged cursor %j starts from zero', async (cursor) => {
  const { owner, projectId } = await production(server);
  const { pages } = await owner.syncs([], { cursors: { [projectId]: cursor, [newId()]: cursor } });
  expect(pages).toMatchObject([{ restart: 'server_restored', changes: { project: { id: projectId } } }]);
});

test.each([
  ['an hour fast', HOUR_MS],
  ['a year slow', -365 * 24 * HOUR_MS],
])('on a phone whose clock is %s, an edit wins only where it really is the newer', async (_, errorMs) => {
  const { owner, member } = await production(server);
  const expense = await member.spends(lira(100));
  server.skip(HOUR_MS);
  await owner.does(resave({ ...expense, note: 'Masadan' }), { madeAt: server.now() - 600_000 });

  async function editMade(agoMs) {
    const deviceTime = server.now() + errorMs;
    const edit = member.command(resave({ ...expense, note: 'Setten' }), { madeAt: deviceTime - agoMs });
    return (await member.syncs([edit], { deviceTime })).results[0].refusal;
  }
  expect([await editMade(1_200_000), await editMade(0)]).toEqual(['edit_superseded', null]);
});

test('an approval stands against an edit that arrives after it, and an edit against an approval', async () => {
  const { owner, member } = await production(server);
  const [approved, edited] = [await member.spends(lira(100)), await member.spends(lira(200))];
  await owner.approves(approved);
  expect(await member.tries(resave({ ...approved, note: 'Geç kaldı' }))).toBe('expense_locked');
  expect(member.books.expenses.get(approved.id)).toMatchObject({ status: 'approved', note: '' });

  await member.does(resave({ ...edited, note: 'Önce geldi' }));
  await expect(owner.approves(edited)).rejects.toThrow('expense_changed');
});

test('a full request of expenses with eight VAT rates is taken, and one command more is refused by name', async () => {
  const { member } = await production(server);
  const vatLines = Array.from({ length: 8 }, (_, rate) => ({ rate, amount: 1, vat: 0 }));
  const fields = { amount: 8, vatAmount: 0, vatLines, receipt: { hash: 'a'.repeat(64), mediaType: 'image/png' } };
  await member.syncs(spendings(member, MAX_COMMANDS, fields));
  expect(member.books.expenses.size).toBe(MAX_COMMANDS);
  await expect(member.syncs(spendings(member, MAX_COMMANDS + 1))).rejects.toThrow('too_many_commands');
});

test('only an owner sees when a member last synced, and not once they have left', async () => {
  const { owner, member, projectId } = await production(server);
  const askedBy = async (person) =>
    (await person.call(getLastSync, { params: { projectId, membershipId: member.id } })).body;
  server.skip(HOUR_MS);
  const { serverTime } = await member.syncs();
  expect(await askedBy(owner)).toEqual({ syncedAt: serverTime });
  expect(await askedBy(member)).toEqual({ code: 'not_allowed' });

  await owner.does({ type: 'crew.remove', membershipId: member.id });
  expect(await askedBy(owner)).toEqual({ syncedAt: null });
});
