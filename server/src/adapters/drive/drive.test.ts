import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createGoogleDrive } from '.';
import { startLoopbackDrive } from '../../../test/loopback/drive';
import { DriveTrouble } from '../../ports/drive';

const { drive, holdings, mishaps, answerConsent, client, host } = await startLoopbackDrive();

async function consent(answers) {
  const { url, verifier } = await drive.startConsent('state');
  return { ...(await answerConsent(url, answers)), verifier };
}

async function connected(account = `${randomUUID()}@example.com`) {
  const { code, verifier } = await consent({ account });
  const grant = await drive.finishConsent(code, verifier);
  const space = drive.open(grant.refreshToken);
  const [folderId, id] = await space.newIds(2);
  await space.createFolder(folderId, 'Işıklar');
  const file = { id, folderId, name: 'Kadıköy Büfe.jpg', mediaType: 'image/jpeg', bytes: randomBytes(2000) };
  return { ...grant, space, file, folderId };
}

test("consent names the account, and yields a refresh token also when it is not the account's first", async () => {
  await connected('twice@example.com');
  expect(await connected('twice@example.com')).toMatchObject({ account: 'twice@example.com' });
});

test('a code works once, and only with its verifier', async () => {
  const [first, second] = [await consent({ account: 'a@example.com' }), await consent({ account: 'a@example.com' })];
  expect(await drive.finishConsent(first.code, second.verifier)).toBe('expired');
  expect(await drive.finishConsent(second.code, second.verifier)).toHaveProperty('refreshToken');
  expect(await drive.finishConsent(second.code, second.verifier)).toBe('expired');
});

test('consent that leaves Drive out is a refusal', async () => {
  const { code, verifier } = await consent({ account: 'a@example.com', scope: 'openid' });
  expect(await drive.finishConsent(code, verifier)).toBe('denied');
});

test.each([2000, 6_000_000])('a file of %i bytes is created once, however often it is sent', async (size) => {
  const { space, file, folderId } = await connected();
  const bytes = randomBytes(size);
  await space.upload({ ...file, bytes });
  await space.upload({ ...file, bytes });
  await space.createFolder(folderId, 'Işıklar');

  expect(holdings.itemsIn(folderId)).toMatchObject([{ name: file.name, mimeType: 'image/jpeg' }]);
  expect(holdings.contentOf(file.id).equals(bytes)).toBe(true);
});

test('an access token that dies early is renewed, and the upload sent again', async () => {
  const { space, file } = await connected();
  holdings.accessTokens.clear();
  await space.upload(file);
  expect(holdings.contentOf(file.id)).toEqual(file.bytes);
});

test.each([
  ['a revoked grant', ({ account }) => holdings.revoke(account), 'revoked'],
  ['a second 401', () => mishaps.push([401, 'authError'], [401, 'authError']), 'revoked'],
  ['a full quota', ({ account }) => holdings.setFull(account, true), 'full'],
  ['a vanished folder', ({ folderId }) => delete holdings.state.items[folderId], 'folder_lost'],
])('%s is named', async (_, cause, code) => {
  const connection = await connected();
  cause(connection);
  await expect(connection.space.upload(connection.file)).rejects.toEqual(new DriveTrouble(code));
});

test.each([
  [403, 'userRateLimitExceeded'],
  [429, 'rateLimitExceeded'],
  [503, 'backendError'],
])('%i %s is left for a later try', async (status, reason) => {
  const { space, file } = await connected();
  mishaps.push([status, reason]);
  await expect(space.upload(file)).rejects.toMatchObject({ status });
});

test('a wrong client secret is not taken for a revoked grant', async () => {
  const { refreshToken } = await connected();
  const misconfigured = createGoogleDrive({ ...client, clientSecret: 'wrong' }, host);
  await expect(misconfigured.open(refreshToken).newIds(1)).rejects.toMatchObject({ status: 401 });
});

test('a folder in the trash counts as gone', async () => {
  const { space, folderId } = await connected();
  expect([await space.hasFolder(folderId), await space.hasFolder('unknown')]).toEqual([true, false]);
  holdings.put({ ...holdings.state.items[folderId], trashed: true });
  expect(await space.hasFolder(folderId)).toBe(false);
});

test('revoking ends the grant, and may be repeated', async () => {
  const { space, refreshToken } = await connected();
  await drive.revoke(refreshToken);
  await drive.revoke(refreshToken);
  await expect(space.newIds(1)).rejects.toEqual(new DriveTrouble('revoked'));
});
