import { ProjectSettings } from '@set-defteri/domain/books';
import { getDriveStatus } from '@set-defteri/domain/drive';
import { resave } from '@set-defteri/domain/expenses';
import { expect, test } from 'vitest';
import { newPhoto, spendsWithReceipt, startServerWithDrive, uploads } from '../../../test/drive-production';
import { hurryJobs } from '../../../test/hurry-jobs';
import { production } from '../../../test/production';
import { defineJob } from '../../core/jobs';
import { createLogger } from '../../core/logging';

const { server, holdings, mishaps, connects } = await startServerWithDrive({ log: createLogger('silent') });
const { drain } = server.workers;

const foldersOf = (account) => holdings.itemsIn().filter((item) => item.account === account && !item.trashed);
const filesOf = (account) => foldersOf(account).flatMap(({ id }) => holdings.itemsIn(id));
const statesSeenBy = async (person) => [...(await person.pulls()).expenses.values()].map((one) => one.receiptState);
const setsBackup = async (owner, driveBackup) =>
  owner.does({ type: 'project.update', settings: { ...ProjectSettings.parse(owner.books.project), driveBackup } });

async function driveNewsOf(person) {
  await person.pulls();
  return person.inbox.map(({ event }) => event).filter((event) => event.startsWith('drive'));
}

async function syncsLater(person) {
  server.skip(60_000);
  await person.syncs();
  await drain();
}

async function connectedProduction(settings) {
  const crew = await production(server, settings);
  const account = await connects(crew.owner);
  await drain();
  return { ...crew, account };
}

test("a member's receipt appears in the owner's Drive, in the project's folder, under a name that says what it is", async () => {
  const { owner, member, account } = await connectedProduction({ name: 'Işıklar' });
  const { id, date, photo } = await spendsWithReceipt(member, { merchant: 'Kadıköy Büfe / Şube: 2' });
  await drain();

  const name = `${date} - Kadıköy Büfe Şube 2 - 1.200,00 TRY - Emre - ${id.slice(-6)}.jpg`;
  expect(foldersOf(account)).toMatchObject([{ name: 'Set Defteri - Işıklar' }]);
  expect(filesOf(account)).toMatchObject([{ name }]);
  expect(holdings.contentOf(filesOf(account)[0].id)).toEqual(photo);
  expect(await statesSeenBy(member)).toEqual(['backed_up']);

  const [folder] = (await owner.call(getDriveStatus)).body.folders;
  expect(await (await fetch(folder.url)).text()).toContain(name);
});

test('connecting backs up every earlier receipt but the deleted, and one lost file holds up no other', async () => {
  const { owner, member, projectId } = await production(server);
  const [deleted, lost] = [await spendsWithReceipt(member), await spendsWithReceipt(member)];
  for (let count = 0; count < 21; count++) await spendsWithReceipt(member);
  await member.does({ type: 'expense.delete', expenseId: deleted.id });
  await server.files.remove(`projects/${projectId}/receipts/${lost.id}`);

  const account = await connects(owner);
  await drain();
  expect(filesOf(account)).toHaveLength(21);
  expect((await statesSeenBy(owner)).filter((state) => state === 'backed_up')).toHaveLength(21);
});

test('an upload whose reply was lost, or that Drive turned away, ends as one copy', async () => {
  const { member, account } = await connectedProduction();
  await spendsWithReceipt(member);
  mishaps.push('reply lost', [503, 'backendError']);

  await drain();
  expect([filesOf(account).length, await statesSeenBy(member)]).toEqual([1, ['stored']]);
  await hurryJobs(server);
  await hurryJobs(server);
  expect([filesOf(account).length, await statesSeenBy(member)]).toEqual([1, ['backed_up']]);
});

test('a photo that replaces one in mid-upload does not pass for backed up', async () => {
  const { member, account } = await connectedProduction();
  const first = await spendsWithReceipt(member);
  const { photo, receipt } = await newPhoto();
  mishaps.push(async () => uploads(member, await member.does(resave({ ...first, receipt })), photo));

  await drain();
  expect(filesOf(account).map(({ id }) => holdings.contentOf(id))).toEqual([first.photo, photo]);
});

test('a full Drive is told once, stays connected, and is tried again on sync', async () => {
  const { owner, member, account } = await connectedProduction();
  holdings.setFull(account, true);
  await spendsWithReceipt(member);
  await drain();
  await syncsLater(member);

  expect([await driveNewsOf(owner), await driveNewsOf(member)]).toEqual([['drive_full'], []]);
  expect([owner.account.driveConnected, await statesSeenBy(owner)]).toEqual([true, ['stored']]);
  expect((await owner.call(getDriveStatus)).body.state).toBe('full');

  holdings.setFull(account, false);
  await syncsLater(member);
  expect(await statesSeenBy(owner)).toEqual(['backed_up']);
  expect((await owner.call(getDriveStatus)).body.state).toBe('connected');
});

test('a revoked grant disconnects and is told once, and connecting again carries on in the same folder', async () => {
  const { owner, member, account } = await connectedProduction();
  await spendsWithReceipt(member);
  await drain();
  holdings.revoke(account);
  await spendsWithReceipt(member);
  await drain();
  await syncsLater(member);

  expect(await driveNewsOf(owner)).toEqual(['drive_disconnected']);
  expect([owner.account.driveConnected, await statesSeenBy(owner)]).toEqual([false, ['backed_up', 'stored']]);

  await connects(owner, account);
  await drain();
  expect([foldersOf(account).length, filesOf(account).length]).toEqual([1, 2]);
});

test('a trashed folder is noticed overnight, told once, and filled again', async () => {
  const { owner, member, account } = await connectedProduction();
  const { photo } = await spendsWithReceipt(member);
  await drain();
  holdings.put({ ...foldersOf(account)[0], trashed: true });

  for (let night = 0; night < 2; night++) {
    await defineJob('check-drive-folders').enqueue(server.db, {});
    await drain();
  }
  expect(filesOf(account).map(({ id }) => holdings.contentOf(id))).toEqual([photo]);
  expect([await driveNewsOf(owner), await statesSeenBy(owner)]).toEqual([['drive_folder_lost'], ['backed_up']]);
});

test('nothing leaves while the backup is off, and the owner who turns it on gets everything', async () => {
  const { owner, member, account } = await connectedProduction();
  await spendsWithReceipt(member);
  await drain();
  await setsBackup(owner, false);
  await spendsWithReceipt(member);
  await syncsLater(member);

  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  const secondAccount = await connects(member);
  await setsBackup(member, true);
  await drain();
  expect([filesOf(account).length, filesOf(secondAccount).length]).toEqual([1, 2]);
});

test("someone who is no longer an owner is sent no more of the crew's receipts", async () => {
  const { owner, member, account } = await connectedProduction();
  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  await member.does({ type: 'crew.setRole', membershipId: owner.id, role: 'member' });
  await spendsWithReceipt(member);
  await syncsLater(member);
  expect([filesOf(account), await statesSeenBy(member)]).toEqual([[], ['stored']]);
});
