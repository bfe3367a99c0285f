import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { deleteAccount } from '@set-defteri/domain/accounts';
import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { adoptScannedReceipt, downloadReceipt, uploadReceipt } from '@set-defteri/domain/receipts';
import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import { newExpense } from '@set-defteri/domain/test/production';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const sample = (name) => readFile(new URL(`../../../../samples/receipts/${name}`, import.meta.url));
const [meal, taxi, invoice] = await Promise.all(['meal.jpg', 'taxi.jpg', 'invoice.pdf'].map(sample));
const heic = await readFile(new URL('../../adapters/reader/fixtures/meal.heic', import.meta.url));

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const receiptOf = (bytes) => ({ receipt: { hash: hashOf(bytes), mediaType: 'image/jpeg' } });
const stored = async (key) => buffer(await server.files.get(key));

/** A member's expense that names a file, which has not been sent yet. */
async function awaiting(bytes) {
  const crew = await production(server);
  const { member, projectId } = crew;
  const expense = await member.spends(lira(100), receiptOf(bytes));
  const paramsOf = (file) => ({ projectId, expenseId: expense.id, hash: hashOf(file) });
  return {
    ...crew,
    expense,
    params: paramsOf(bytes),
    key: `projects/${projectId}/receipts/${expense.id}`,
    upload: (body = bytes) => member.call(uploadReceipt, { params: paramsOf(body), body }),
    download: (as = 'original', file = bytes) =>
      member.call(downloadReceipt, { params: paramsOf(file), query: { as } }),
    current: async () => (await member.pulls()).expenses.get(expense.id),
  };
}

test("an upload is kept under the expense's key, and devices hear of it without a new revision", async () => {
  const { expense, key, upload, download, current } = await awaiting(meal);
  expect(await download()).toMatchObject({ status: 404 });
  expect(await upload()).toMatchObject({ status: 204 });

  expect(hashOf(await stored(`${key}.jpg`))).toBe(hashOf(meal));
  expect(hashOf((await download()).body)).toBe(hashOf(meal));
  expect(await current()).toEqual({ ...expense, receiptState: 'stored' });
});

test('other bytes, another kind of file and too large a file are each refused by name', async () => {
  const page = Buffer.from('<svg onload="alert(1)"/>');
  const { member, params, upload, current } = await awaiting(page);
  const send = async (body) => (await member.call(uploadReceipt, { params, body })).body.code;
  expect(await send(meal)).toBe('receipt_mismatch');
  expect(await send(page)).toBe('file_type_unsupported');
  expect(await send(Buffer.alloc(RECEIPT_LIMITS.bytes + 1))).toBe('request_too_large');
  expect((await upload(meal)).body.code).toBe('receipt_replaced');
  expect((await current()).receiptState).toBe('awaited');
});

test('an upload that the store fails stays awaited, and goes through when it is sent again', async () => {
  const { key, upload, download, current } = await awaiting(meal);
  vi.spyOn(server.files, 'put').mockRejectedValueOnce(new Error('The store is down'));
  vi.spyOn(server.log, 'error').mockReturnValueOnce();
  expect(await upload()).toMatchObject({ status: 500 });
  expect(await download()).toMatchObject({ status: 404 });
  expect((await current()).receiptState).toBe('awaited');

  expect(await Promise.all([upload(), upload()])).toMatchObject([{ status: 204 }, { status: 204 }]);
  expect(hashOf(await stored(`${key}.jpg`))).toBe(hashOf(meal));
});

test('a replacement gets a suffix, and going back to the first photo needs no upload', async () => {
  const { member, key, upload, download, current } = await awaiting(meal);
  await upload();
  await member.does(resave({ ...(await current()), ...receiptOf(taxi) }));
  await upload(taxi);
  expect(hashOf(await stored(`${key}.jpg`))).toBe(hashOf(meal));
  expect(hashOf(await stored(`${key}-${hashOf(taxi)}.jpg`))).toBe(hashOf(taxi));
  expect(hashOf((await download('original', taxi)).body)).toBe(hashOf(taxi));

  await member.does(resave({ ...(await current()), ...receiptOf(meal) }));
  await server.workers.drain();
  expect((await current()).receiptState).toBe('stored');
});

test('a file that a restored database has forgotten is not overwritten', async () => {
  const { key, upload, download } = await awaiting(meal);
  await server.files.put(`${key}.jpg`, taxi);
  await upload();
  expect(hashOf(await stored(`${key}.jpg`))).toBe(hashOf(taxi));
  expect(hashOf((await download()).body)).toBe(hashOf(meal));
});

test('only its member and the owners reach a receipt, and removal ends that at once', async () => {
  const { owner, member, join, invite, person, params, upload } = await awaiting(meal);
  await upload();
  const statusesFor = async (who) => [
    (await who.call(downloadReceipt, { params })).status,
    (await who.call(uploadReceipt, { params, body: meal })).status,
  ];
  expect(await statusesFor(owner)).toEqual([200, 204]);

  await owner.does({ type: 'crew.remove', membershipId: member.id });
  for (const other of [member, await join('Ayşe'), await invite('Can'), await person('Mert')]) {
    expect(await statusesFor(other)).toEqual([404, 404]);
  }
});

test("a scanned file becomes the receipt without a second upload, but never another person's", async () => {
  const { owner, member, params, download } = await awaiting(meal);
  await server.files.put(`users/${owner.user.id}/scans/${params.hash}`, meal);
  expect(await member.call(adoptScannedReceipt, { params })).toMatchObject({ body: { code: 'not_found' } });

  await server.files.put(`users/${member.user.id}/scans/${params.hash}`, meal);
  expect(await member.call(adoptScannedReceipt, { params })).toMatchObject({ status: 204 });
  expect(hashOf((await download()).body)).toBe(hashOf(meal));
});

test.each([
  ['a photo', meal],
  ["an iPhone's HEIC", heic],
  ['a PDF', invoice],
])('%s has a JPEG thumbnail, which is drawn once', async (_, file) => {
  const { upload, download } = await awaiting(file);
  await upload();
  const put = vi.spyOn(server.files, 'put').mockClear();
  const [first, second] = [await download('thumbnail'), await download('thumbnail')];
  expect(await sharp(first.body).metadata()).toMatchObject({ format: 'jpeg', height: expect.closeTo(240, -1) });
  expect(second.body).toEqual(first.body);
  expect(put).toHaveBeenCalledTimes(1);
  expect((await sharp((await download('picture')).body).metadata()).height).toBeGreaterThan(800);
});

test('a page dressed as a PDF is only ever offered for saving, and has no picture', async () => {
  const { upload, download } = await awaiting(Buffer.from('<script>alert(1)</script>%PDF-1.7'));
  await upload();
  expect((await download()).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  });
  expect(await download('picture')).toMatchObject({ status: 422, body: { code: 'file_damaged' } });
});

test("a deleted account's drafts lose their photos, and its entries keep theirs", async () => {
  const { owner, member, projectId, params, upload } = await awaiting(meal);
  await upload();
  const draft = await member.does({ ...newExpense(member.id, receiptOf(taxi)), asDraft: true });
  await member.call(uploadReceipt, { params: { projectId, expenseId: draft.id, hash: hashOf(taxi) }, body: taxi });
  const draftKey = `projects/${projectId}/receipts/${draft.id}.jpg`;
  expect(hashOf(await stored(draftKey))).toBe(hashOf(taxi));

  await member.call(deleteAccount, { body: { password: member.password } });
  await server.workers.drain();
  expect(await server.files.get(draftKey)).toBeNull();
  expect(await owner.call(downloadReceipt, { params })).toMatchObject({ status: 200 });
});
