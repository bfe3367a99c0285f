import { dayOf } from '@set-defteri/domain/calendar';
import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { totalSpent } from '@set-defteri/domain/projects';
import { newExpense, newId, NOW } from '@set-defteri/domain/test/production';
import { photoFile } from '../../../test/memory-disk';
import { memoryProduction } from '../../../test/memory-production';
import { losingReplies, working } from '../../../test/memory-server';

const HOUR_MS = 3_600_000;

async function offlineMember() {
  const production = memoryProduction();
  const phone = await production.phoneOf(production.member);
  await phone.connect(false);
  return { ...production, phone };
}

test('two expenses entered offline show at once, and reach the server when the signal returns', async () => {
  const { phone, member, books } = await offlineMember();
  await phone.run(newExpense(member.id, { amount: lira(100) }));
  await phone.run(newExpense(member.id, { amount: lira(250) }));
  expect(phone.state()).toMatchObject({ pending: 2, fault: 'offline' });
  expect(totalSpent(phone.view().totals)).toBe(lira(350));

  await phone.connect();
  expect(phone.state()).toMatchObject({ pending: 0, fault: null });
  expect(totalSpent(phone.view().totals)).toBe(lira(350));
  expect(phone.view().books.expenses).toEqual(books().expenses);
  expect(books().expenses.size).toBe(2);
});

test('a save whose reply is lost is retried, and makes one expense', async () => {
  const { phone, member, books, server, clock } = await offlineMember();
  await phone.run(newExpense(member.id));
  server.network = losingReplies;
  await phone.connect();
  const [stored] = books().expenses.values();
  expect(phone.state().pending).toBe(1);

  server.network = working;
  await clock.pass(30_000);
  expect(phone.state().pending).toBe(0);
  expect([...books().expenses.values()]).toEqual([stored]);
});

test.each([
  ['an expense', (member) => newExpense(member.id)],
  ['an advance request', () => ({ type: 'advance.request', advanceId: newId(), amount: lira(500), reason: 'Boya' })],
])('tapping Save twice on %s queues one command', async (_, intentOf) => {
  const { phone, member, server } = await offlineMember();
  const intent = intentOf(member);
  expect(await Promise.all([phone.run(intent), phone.run(intent)])).toEqual([{ ok: true }, { ok: true }]);
  await phone.connect();
  expect(server.calls.flatMap(({ body }) => body.commands ?? [])).toHaveLength(1);
});

test('a photo taken offline outlives the app, and the server gets the same bytes', async () => {
  const { phone, member, server } = await offlineMember();
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile('a taxi receipt'));
  await phone.run(newExpense(member.id, { receipt }));

  await phone.restart();
  expect(phone.state().pending).toBe(1);
  await phone.connect();
  expect(String(server.files.get(receipt.hash))).toBe('a taxi receipt');
  expect(phone.view().expenses()).toMatchObject([{ receiptState: 'stored' }]);
  expect(phone.state().pending).toBe(0);
});

test('whichever write the app dies before, an entry that was saved arrives once, with its photo', async () => {
  let died = true;
  for (let writes = 0; died; writes++) {
    const { phone, member, books } = await offlineMember();
    const { receipt } = await phone.app.workspace().keepPhoto(photoFile('a receipt'));
    await phone.run(newExpense(member.id, { receipt }));
    phone.device.killAfterWrites(writes);
    await phone.connect();
    died = phone.device.isKilled();

    await phone.restart();
    expect([...books().expenses.values()]).toMatchObject([{ receiptState: 'stored' }]);
    expect(phone.view().books.expenses).toEqual(books().expenses);
    expect(phone.state()).toMatchObject({ pending: 0, attention: [] });
  }
});

test("one person's unsent work waits for them, and the next person on the phone neither sees nor sends it", async () => {
  const { phone, member, owner, books } = await offlineMember();
  await phone.run(newExpense(member.id));
  await phone.run(newExpense(member.id));
  await phone.app.session.signOut();
  expect(phone.state()).toMatchObject({ user: null, projects: [], pending: 0 });

  await phone.connect();
  await phone.signIn(owner);
  await phone.run(newExpense(owner.id));
  expect(phone.view().expenses()).toHaveLength(1);
  expect(books().expenses.size).toBe(1);

  await phone.app.session.signOut();
  await phone.signIn(member);
  expect(books().expenses.size).toBe(3);
});

test.each([
  ['an hour fast', HOUR_MS],
  ['a year slow', -365 * 24 * HOUR_MS],
])("a phone whose clock is %s knows today's date, and syncs", async (_, errorMs) => {
  const { member, books, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  phone.device.clockErrorMs = errorMs;
  await phone.sync();
  await phone.connect(false);
  await phone.restart();

  expect(phone.app.now()).toBe(NOW);
  expect(await phone.run(newExpense(member.id, { date: dayOf(NOW) }))).toEqual({ ok: true });
  await phone.connect();
  expect([...books().expenses.values()]).toMatchObject([{ createdAt: NOW }]);
});

test('an approval stands against an offline edit, which waits in Needs attention until it is resent', async () => {
  const { owner, member, books, phoneOf } = memoryProduction();
  const expense = member.spends();
  const phone = await phoneOf(member);
  await phone.connect(false);
  await phone.run(resave({ ...expense, note: 'Gece çekimi' }));
  const approved = owner.does({ type: 'expense.approve', expenseId: expense.id, revision: expense.revision });

  await phone.connect();
  await phone.restart();
  const [entry] = phone.state().attention;
  expect(phone.view().expenses()).toEqual([approved]);
  expect(entry).toMatchObject({ problem: 'expense_locked', command: { intent: { fields: { note: 'Gece çekimi' } } } });
  expect(await phone.resend(entry)).toEqual({ ok: false, code: 'expense_locked' });
  expect(phone.state().attention).toEqual([entry]);

  owner.does({ type: 'expense.reopen', expenseId: expense.id, revision: approved.revision });
  await phone.sync();
  await phone.resend(entry);
  expect(books().expenses.get(expense.id).note).toBe('Gece çekimi');
  expect(phone.state().attention).toEqual([]);
});

test('full storage is told to the form, and nothing shows as saved', async () => {
  const { phone, member } = await offlineMember();
  const intent = newExpense(member.id);
  phone.device.disk.full = true;
  expect(await phone.run(intent)).toEqual({ ok: false, code: 'storage_full' });
  expect(await phone.app.workspace().keepPhoto(photoFile('a receipt'))).toEqual({ ok: false, code: 'storage_full' });
  expect(phone.view().expenses()).toEqual([]);

  phone.device.disk.full = false;
  expect(await phone.run(intent)).toEqual({ ok: true });
});

test('a decision needs a connection, says so, and is never sent later', async () => {
  const { owner, member, books, clock, phoneOf } = memoryProduction();
  const { id, revision } = member.spends();
  const phone = await phoneOf(owner);
  await phone.connect(false);
  expect(await phone.run({ type: 'expense.approve', expenseId: id, revision })).toEqual({ ok: false, code: 'offline' });

  await phone.connect();
  await clock.pass(60_000);
  expect(books().expenses.get(id).status).toBe('submitted');
});

test('giving an advance again after a lost reply succeeds, and gives it once', async () => {
  const { owner, member, books, server, phoneOf } = memoryProduction();
  const phone = await phoneOf(owner);
  const gift = { type: 'advance.give', advanceId: newId(), toMembershipId: member.id, amount: lira(5000), reason: '' };
  server.network = losingReplies;
  expect(await phone.run(gift)).toEqual({ ok: false, code: 'offline' });

  server.network = working;
  expect(await phone.run(gift)).toEqual({ ok: true });
  expect(books().advances.size).toBe(1);
});
