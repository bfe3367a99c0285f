import { sync } from '@set-defteri/domain/sync';
import { newExpense } from '@set-defteri/domain/test/production';
import { settle } from '../../../test/memory-clock';
import { memoryProduction } from '../../../test/memory-production';
import { refusal, stalling, working } from '../../../test/memory-server';

const syncsOn = (server) => server.calls.filter(({ endpoint }) => endpoint === sync);

test("an open app shows a teammate's change within three seconds", async () => {
  const { owner, member, clock, phoneOf } = memoryProduction();
  const phone = await phoneOf(owner);
  const expense = member.spends();
  await clock.pass(3000);
  expect(phone.view().expenses()).toEqual([expense]);
});

test('an idle poll writes nothing and tells no screen', async () => {
  const { owner, server, clock, phoneOf } = memoryProduction();
  const phone = await phoneOf(owner);
  const listener = jest.fn();
  phone.app.state.subscribe(listener);
  const { writes } = phone.device.disk;
  server.calls.length = 0;

  await clock.pass(30_000);
  expect(syncsOn(server)).toHaveLength(10);
  expect(phone.device.disk.writes).toBe(writes);
  expect(listener).not.toHaveBeenCalled();
});

test('the app stops polling in the background, and syncs as it comes to the front', async () => {
  const { owner, member, clock, phoneOf } = memoryProduction();
  const phone = await phoneOf(owner);
  phone.device.foreground.set(false);
  await clock.pass(3000);
  member.spends();
  await clock.pass(600_000);
  expect(phone.view().expenses()).toHaveLength(0);

  phone.device.foreground.set(true);
  await settle();
  expect(phone.view().expenses()).toHaveLength(1);
});

test('a request is given up after 15 seconds, and its entry stays queued', async () => {
  const { member, server, clock, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  server.network = stalling;
  await phone.run(newExpense(member.id));
  await clock.pass(14_999);
  expect(phone.state().fault).toBeNull();
  await clock.pass(1);
  expect(phone.state()).toMatchObject({ fault: 'offline', pending: 1 });
});

test('a failing server is tried less and less often, for ever, and reported once', async () => {
  const { member, projectId, server, clock, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  const start = clock.now();
  const seconds = [];
  server.network = () => (seconds.push((clock.now() - start) / 1000), refusal(500, 'server_error'));
  await phone.run(newExpense(member.id));
  await clock.pass(3_600_000);
  expect(seconds.slice(0, 8)).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  expect(phone.device.reports).toMatchObject([{ kind: 'sync_failed', projectId }]);

  server.network = working;
  await clock.pass(30_000);
  expect(phone.state()).toMatchObject({ fault: null, pending: 0 });
});

test('a long queue gets through a signal too weak for a full request', async () => {
  const { member, books, server, clock, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  await phone.connect(false);
  for (let count = 0; count < 100; count++) await phone.run(newExpense(member.id));
  server.network = (deliver, request) => (request.body.length > 20_000 ? stalling : working)(deliver, request);
  await phone.connect();
  await clock.pass(120_000);
  expect(books().expenses.size).toBe(100);
});

test('many decisions go together, each with its own outcome', async () => {
  const { owner, member, projectId, server, phoneOf } = memoryProduction();
  const expenses = Array.from({ length: 600 }, () => member.spends());
  const phone = await phoneOf(owner);
  member.does({ type: 'expense.delete', expenseId: expenses[1].id });

  const approvals = expenses.map(({ id, revision }) => ({ type: 'expense.approve', expenseId: id, revision }));
  const outcomes = await phone.app.workspace().runAll(projectId, approvals);
  expect(outcomes).toEqual(expenses.map((_, index) => (index === 1 ? { ok: false, code: 'not_found' } : { ok: true })));
  expect(syncsOn(server).flatMap(({ body }) => body.commands.length || [])).toEqual([500, 100]);
  expect(
    phone
      .view()
      .expenses()
      .filter(({ status }) => status === 'approved'),
  ).toHaveLength(599);
});
