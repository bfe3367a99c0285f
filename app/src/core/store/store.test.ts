import { addDays, dayOf } from '@set-defteri/domain/calendar';
import { newestFirst, resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { totalSpent } from '@set-defteri/domain/projects';
import { newExpense, NOW } from '@set-defteri/domain/test/production';
import { memoryDevice } from '../../../test/memory-device';
import { memoryProduction } from '../../../test/memory-production';
import { stalling, working } from '../../../test/memory-server';

/** 2,000 expenses of 100 lira each. */
function season() {
  const production = memoryProduction();
  const spend = (_, index) => production.member.spends({ amount: lira(100), date: addDays(dayOf(NOW), -(index % 90)) });
  return { ...production, expenses: Array.from({ length: 2000 }, spend) };
}

const recordsOf = ({ device }, { user }) => [...device.disk.stores].find(([name]) => name.endsWith(user.id))[1];

test('a first pull shows its progress and the true total, takes entries meanwhile, and resumes after a crash', async () => {
  const { owner, books, server, phoneOf } = season();
  server.commitsPerPage = 500;
  server.network = (deliver, request) => (server.calls.length > 2 ? stalling : working)(deliver, request);
  const phone = await phoneOf(owner);
  expect(await phone.run(newExpense(owner.id, { amount: lira(7) }))).toEqual({ ok: true });
  const { progress, complete, totals } = phone.view();
  expect(progress.done / progress.total).toBeCloseTo(0.5, 1);
  expect([complete, totalSpent(totals)]).toEqual([false, lira(200_007)]);

  server.network = (deliver, request) => (server.calls.length > 3 ? stalling : working)(deliver, request);
  await phone.restart();
  expect(phone.view().progress.done).toBeGreaterThan(progress.done);
  expect(totalSpent(phone.view().totals)).toBe(lira(200_007));
  expect(
    phone
      .view()
      .expenses()
      .filter(({ amount }) => amount === lira(7)),
  ).toHaveLength(1);

  server.network = working;
  await phone.restart();
  expect(phone.view()).toMatchObject({ complete: true, progress: null });
  expect(phone.view().expenses()).toEqual([...books().expenses.values()].sort(newestFirst));
});

test('a cold start shows the project and its total before the bulk of expenses is read', async () => {
  const { owner, expenses, phoneOf } = season();
  const phone = await phoneOf(owner);
  await phone.connect(false);
  await phone.run(resave({ ...expenses[0], note: 'An edit to a row that is read last' }));
  phone.device.kill();

  phone.app = await phone.device.start();
  expect(phone.view().complete).toBe(false);
  expect(phone.view().books.expenses.size).toBeLessThan(1000);
  expect(totalSpent(phone.view().totals)).toBe(lira(200_000));
  await phone.sync();
  expect([phone.view().complete, phone.view().books.expenses.size]).toEqual([true, 2000]);
});

test('a change rewrites one bucket, and the list stays in order', async () => {
  const { owner, books, expenses, phoneOf } = season();
  const phone = await phoneOf(owner);
  const changes = [
    resave({ ...expenses[5], date: dayOf(NOW) }),
    { type: 'expense.delete', expenseId: expenses[900].id },
    newExpense(owner.id, { date: addDays(dayOf(NOW), -40) }),
  ];
  for (const intent of changes) {
    const [list, records] = [phone.view().expenses(), new Map(recordsOf(phone, owner))];
    await phone.run(intent);
    const rewritten = [...recordsOf(phone, owner)].filter(([key, text]) => records.get(key) !== text);
    expect(rewritten.filter(([key]) => key.includes('/expenses/'))).toHaveLength(1);
    expect(phone.view().expenses()).not.toBe(list);
    expect(phone.view().expenses()).toEqual(
      [...books().expenses.values()].filter((each) => !each.deleted).sort(newestFirst),
    );
  }
});

test('a reply that a full disk cannot take changes nothing, and comes again', async () => {
  const { owner, member, phoneOf } = memoryProduction();
  const phone = await phoneOf(owner);
  const expense = member.spends();
  phone.device.disk.full = true;
  await phone.sync();
  expect([phone.state().fault, phone.view().expenses()]).toEqual(['storage_full', []]);

  phone.device.disk.full = false;
  await phone.sync();
  expect([phone.state().fault, phone.view().expenses()]).toEqual([null, [expense]]);
});

test("tabs show each other's entries offline, and send each once", async () => {
  const { member, server, phoneOf } = memoryProduction();
  const first = await phoneOf(member);
  const second = await phoneOf(member, first.device);
  await first.connect(false);
  await Promise.all([first.run(newExpense(member.id)), second.run(newExpense(member.id))]);
  expect([first.state().pending, second.state().pending]).toEqual([2, 2]);

  await first.connect();
  expect(server.calls.flatMap(({ body }) => body.commands ?? [])).toHaveLength(2);
  expect([first.state().pending, second.state().pending]).toEqual([0, 0]);
  expect(second.view().expenses()).toEqual(first.view().expenses());
});

test('another server has a store of its own', async () => {
  const { member, server, phoneOf } = memoryProduction();
  const { device } = await phoneOf(member);
  const elsewhere = Object.assign(memoryDevice({ ...server, url: 'https://other.test' }), { disk: device.disk });
  expect((await elsewhere.start()).state.getState().user).toBeNull();
});

test('a store that a newer app wrote is left untouched', async () => {
  const { member, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  const records = new Map(recordsOf(phone, member).set('mark', JSON.stringify({ format: 2, version: 9 })));
  await phone.restart();
  expect(await phone.run(newExpense(member.id))).toEqual({ ok: false, code: 'app_outdated' });
  expect(phone.state().fault).toBe('app_outdated');
  expect(recordsOf(phone, member)).toEqual(records);
});
