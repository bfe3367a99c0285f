import { deleteAccount, refreshSession, signIn, updateAccount } from '@set-defteri/domain/accounts';
import { lira } from '@set-defteri/domain/money';
import { from, newExpense, newId, settings } from '@set-defteri/domain/test/production';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();

const deletes = (person, password = person.password) => person.call(deleteAccount, { body: { password } });

async function tablesHolding(text) {
  const { rows } = await sql`select tablename from pg_tables
    where schemaname = 'public' and strpos(table_to_xml(tablename::regclass, false, false, '')::text, ${text}) > 0`.execute(
    server.db,
  );
  return rows.map((row) => row.tablename);
}

async function isStored(key) {
  const file = await server.files.get(key);
  file?.destroy();
  return file !== null;
}

test("a new name reaches the person's teammates", async () => {
  const { owner, member } = await production(server);
  const { body: user } = await member.call(updateAccount, { body: { name: ' Emre Işık ', language: 'en' } });

  expect(user).toMatchObject({ name: 'Emre Işık', language: 'en' });
  expect((await member.syncs()).account.user).toEqual(user);
  expect((await owner.pulls()).memberships.get(member.id).name).toBe('Emre Işık');
});

test('someone who was removed cannot put another name on their entries', async () => {
  const { owner, member } = await production(server);
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  await member.call(updateAccount, { body: { name: 'Selin' } });
  expect((await owner.pulls()).memberships.get(member.id).name).toBe('Emre');
});

test("a deleted account loses its login, address and drafts, and its entries stay in the company's books", async () => {
  const { owner, member } = await production(server);
  const { email } = member.user;
  const entry = await member.spends(lira(450));
  const draft = await member.does({ ...newExpense(member.id, { merchant: 'Gizli Eczane' }), asDraft: true });
  expect(await tablesHolding(email)).toContain('users');

  expect((await deletes(member, 'wrong')).body.code).toBe('password_wrong');
  expect((await deletes(member)).status).toBe(204);

  expect((await member.call(updateAccount, { body: {} })).status).toBe(401);
  expect((await server.call(refreshSession, { body: { refreshToken: member.refreshToken } })).status).toBe(401);
  expect((await server.call(signIn, { body: { email, password: member.password } })).status).toBe(401);
  for (const secret of [email, 'Gizli Eczane']) expect(await tablesHolding(secret)).toEqual([]);

  const { expenses, memberships } = await owner.pulls();
  expect([expenses.get(entry.id), expenses.get(draft.id)]).toMatchObject([entry, { deleted: true }]);
  expect(memberships.get(member.id)).toMatchObject({ name: 'Emre', status: 'removed', userId: null });
  expect((await server.signUp({ email })).user.id).not.toBe(member.user.id);
});

test('a sole owner with a crew hands the project over first, and until then loses nothing', async () => {
  const { owner, member } = await production(server);
  // Its id comes first, so it has already been deleted when the other project refuses.
  const alone = { projectId: '00000000-0000-4000-8000-000000000000' };
  await owner.does({ type: 'project.create', membershipId: newId(), settings: settings() }, alone);
  expect((await deletes(owner)).body.code).toBe('hand_over_first');
  expect((await owner.syncs()).projectIds).toHaveLength(2);

  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  expect((await deletes(owner)).status).toBe(204);
  expect((await member.pulls()).memberships.get(owner.id).status).toBe('removed');
});

test("a project that nobody else is in goes with the account, and so do its files and the person's own", async () => {
  const [{ owner, member, projectId }, other] = [await production(server), await production(server)];
  await owner.approves(await member.spends(lira(90), from(await owner.gives(member, lira(500)))));
  await owner.closes(member);
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  const keys = [
    `projects/${projectId}/receipts/a.jpg`,
    `users/${owner.user.id}/scans/a`,
    `projects/${other.projectId}/receipts/a.jpg`,
  ];
  for (const key of keys) await server.files.put(key, Buffer.from('fiş'));

  await deletes(owner);
  await server.workers.drain();
  expect(await tablesHolding(projectId)).toEqual([]);
  expect(await Promise.all(keys.map(isStored))).toEqual([false, false, true]);
});
