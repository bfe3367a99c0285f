import { deleteAccount, updateAccount } from '@set-defteri/domain/accounts';
import { lira } from '@set-defteri/domain/money';
import { from, newExpense, newId, settings } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { loadBooks } from '.';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const leaves = (person) => person.call(deleteAccount, { body: { password: person.password } });

async function everythingStored() {
  const tables = [
    'projects',
    'commits',
    'memberships',
    'expenses',
    'advances',
    'closings',
    'commands',
    'notifications',
  ];
  return JSON.stringify(await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())));
}

test("a new name reaches teammates' devices", async () => {
  const { owner, member } = await production(server);
  await owner.pulls();
  await member.call(updateAccount, { body: { name: 'Emre Işık' } });
  expect((await owner.pulls()).memberships.get(member.id).name).toBe('Emre Işık');
});

test('someone who was removed cannot put another name on their entries', async () => {
  const { owner, member } = await production(server);
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  await member.call(updateAccount, { body: { name: 'Selin' } });
  expect((await owner.pulls()).memberships.get(member.id).name).toBe('Emre');
});

test("a deleted account's name and entries stay in the books, and its address and drafts go", async () => {
  const { owner, member } = await production(server);
  const entry = await member.spends(lira(100));
  const draft = await member.does({ ...newExpense(member.id, { merchant: 'Gizli Eczane' }), asDraft: true });
  expect(await leaves(member)).toMatchObject({ status: 204 });

  const { memberships, expenses } = await owner.pulls();
  expect(memberships.get(member.id)).toMatchObject({ name: 'Emre', status: 'removed', userId: null });
  expect([expenses.get(entry.id), expenses.get(draft.id)]).toMatchObject([entry, { deleted: true }]);
  expect(await everythingStored()).not.toMatch(new RegExp(`${member.user.email}|Gizli Eczane`));
});

test('a sole owner with a crew must hand over first, and until then loses nothing', async () => {
  const { owner, member } = await production(server);
  const alone = { projectId: '00000000-0000-4000-8000-000000000000' };
  await owner.does({ type: 'project.create', membershipId: newId(), settings: settings() }, alone);
  expect(await leaves(owner)).toMatchObject({ status: 409, body: { code: 'hand_over_first' } });
  expect((await owner.syncs()).projectIds).toHaveLength(2);

  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  expect(await leaves(owner)).toMatchObject({ status: 204 });
  expect(await loadBooks(server.db, alone.projectId, {})).toBeNull();
  expect((await member.pulls()).memberships.get(owner.id).status).toBe('removed');
});

test('a project that nobody else is in goes with the account, to its last row', async () => {
  const { owner, member, projectId } = await production(server);
  await owner.approves(await member.spends(lira(100), from(await owner.gives(member, lira(500)))));
  await owner.closes(member);
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  expect(await leaves(owner)).toMatchObject({ status: 204 });
  expect(await everythingStored()).not.toContain(projectId);
});
