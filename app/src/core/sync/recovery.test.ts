import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { from, newExpense, newId } from '@set-defteri/domain/test/production';
import { photoFile } from '../../../test/memory-disk';
import { memoryProduction } from '../../../test/memory-production';
import { memoryServer } from '../../../test/memory-server';

const offers = (phone) => phone.state().attention.map(({ problem, command }) => `${problem}: ${command.intent.type}`);

async function resendAll(phone) {
  for (const entry of phone.state().attention) expect(await phone.resend(entry)).toEqual({ ok: true });
  expect(phone.state()).toMatchObject({ pending: 0, attention: [] });
}

test('a removed member loses the books but keeps their unsent entry, and can resend it once invited back', async () => {
  const { owner, member, books, server, invite, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  await phone.connect(false);
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile('paint'));
  await phone.run(newExpense(member.id, { receipt }));
  owner.does({ type: 'crew.remove', membershipId: member.id });

  await phone.connect();
  await phone.restart();
  expect(phone.state().projects).toEqual([]);
  expect(offers(phone)).toEqual(['not_a_member: expense.save']);

  invite(member);
  await phone.sync();
  await resendAll(phone);
  expect(books().expenses.size).toBe(1);
  expect(String(server.files.get(receipt.hash))).toBe('paint');
});

test("a change of role brings or takes away other people's rows, and raises no alarm", async () => {
  const { owner, member, phoneOf } = memoryProduction();
  const own = member.spends();
  owner.spends();
  const phone = await phoneOf(member);

  owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  await phone.sync();
  await phone.run(newExpense(owner.id));
  expect(phone.view().expenses()).toHaveLength(3);

  owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'member' });
  await phone.sync();
  await phone.restart();
  expect(phone.view().expenses()).toEqual([own]);
  expect(offers(phone)).toEqual([]);
});

test('what others did to an expense since is not mistaken for a loss', async () => {
  const { owner, member, phoneOf } = memoryProduction();
  const [rejected, deleted, edited] = [member.spends(), member.spends(), member.spends()];
  const phone = await phoneOf(member);
  owner.does({ type: 'expense.reject', expenseId: rejected.id, revision: rejected.revision, reason: 'Okunmuyor' });
  owner.does({ type: 'expense.delete', expenseId: deleted.id });
  owner.does(resave({ ...edited, note: 'Düzeltildi' }));
  owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  await phone.sync();
  expect(offers(phone)).toEqual([]);
});

test('after a restore the device shows the server as it is, and offers what the server forgot', async () => {
  const { owner, member, books, server, clock, phoneOf } = memoryProduction();
  const [edited, deleted] = [owner.spends(), owner.spends(), owner.spends()];
  const restore = server.books.backUp();
  const phone = await phoneOf(owner);
  const advanceId = newId();
  for (const intent of [
    { type: 'expense.delete', expenseId: deleted.id },
    { type: 'advance.give', advanceId, toMembershipId: member.id, amount: lira(5000), reason: '' },
    newExpense(member.id, from({ id: advanceId })),
    resave({ ...edited, note: 'Düzeltildi' }),
  ]) {
    await clock.pass(1000);
    await phone.run(intent);
  }
  const contents = () => [...books().expenses.values()].map(({ id, note, deleted }) => ({ id, note, deleted }));
  const before = contents();

  restore();
  await phone.sync();
  expect(phone.view().books.expenses).toEqual(books().expenses);
  expect(offers(phone)).toEqual(
    ['expense.delete', 'advance.give', 'expense.save', 'expense.save'].map((type) => `server_restored: ${type}`),
  );
  await resendAll(phone);
  expect(contents()).toEqual(before);
});

test('a row resent from one device is no longer offered on the other, which sends the photo that only it has', async () => {
  const { member, books, server, phoneOf } = memoryProduction();
  const restore = server.books.backUp();
  const phone = await phoneOf(member);
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile('paint'));
  await phone.run(newExpense(member.id, { receipt }));
  const laptop = await phoneOf(member);

  restore();
  await Promise.all([phone.sync(), laptop.sync()]);
  expect([offers(phone), offers(laptop)].flat()).toHaveLength(2);
  await resendAll(laptop);
  await phone.sync();
  expect(offers(phone)).toEqual([]);
  expect([...books().expenses.values()]).toMatchObject([{ receiptState: 'stored' }]);
});

test('a photo that a restore lost goes up again by itself', async () => {
  const { member, books, server, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  let restore;
  server.network = (deliver, { method }) => {
    if (method === 'PUT') restore ??= server.books.backUp();
    return deliver();
  };
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile('paint'));
  await phone.run(newExpense(member.id, { receipt }));

  restore();
  expect([...books().expenses.values()]).toMatchObject([{ receiptState: 'awaited' }]);
  await phone.sync();
  expect([...books().expenses.values()]).toMatchObject([{ receiptState: 'stored' }]);
  expect(offers(phone)).toEqual([]);
});

test('a photo goes up again though the device never heard of the commit that the restore lost', async () => {
  const { member, books, server, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  let uploads = 0;
  server.network = async (deliver, { method }) => {
    if (method !== 'PUT' || uploads++ > 0) return deliver();
    const restore = server.books.backUp();
    const reply = await deliver();
    restore();
    return reply;
  };
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile('paint'));
  await phone.run(newExpense(member.id, { receipt }));
  await phone.sync();
  expect([...books().expenses.values()]).toMatchObject([{ receiptState: 'stored' }]);
  expect([uploads, phone.state().pending]).toEqual([2, 0]);
});

test("deleting another's expense needs attention where the person was no longer an owner", async () => {
  const { owner, member, phoneOf } = memoryProduction();
  const { id: expenseId } = owner.spends();
  owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  const phone = await phoneOf(member);
  await phone.connect(false);
  await phone.run({ type: 'expense.delete', expenseId });
  owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'member' });
  await phone.connect();
  expect(offers(phone)).toEqual(['not_allowed: expense.delete']);
});

test('a project newer than the backup is offered to its owner, ahead of its entries', async () => {
  const server = memoryServer();
  const restore = server.books.backUp();
  const { owner, books, phoneOf } = memoryProduction(server);
  owner.spends();
  const phone = await phoneOf(owner);

  restore();
  await phone.sync();
  expect(offers(phone)).toEqual(['server_restored: project.create', 'server_restored: expense.save']);
  await resendAll(phone);
  expect(books().expenses.size).toBe(1);
});

test('of several refused edits to one expense, only the latest waits, until it is discarded', async () => {
  const { owner, member, phoneOf } = memoryProduction();
  const phone = await phoneOf(member);
  await phone.connect(false);
  await phone.run(newExpense(member.id, { note: 'ilk' }));
  await phone.run(resave({ ...phone.view().expenses()[0], note: 'son' }));
  owner.does({ type: 'project.archive', archived: true });

  await phone.connect();
  expect(phone.state().attention).toMatchObject([{ command: { intent: { fields: { note: 'son' } } } }]);
  expect(phone.view().expenses()).toEqual([]);
  await phone.app.workspace().discard(phone.state().attention[0].command.id);
  await phone.restart();
  expect(phone.state().attention).toEqual([]);
});
