import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { lira } from '@set-defteri/domain/money';
import { adoptScannedReceipt, downloadReceipt } from '@set-defteri/domain/receipts';
import { downloadScanPicture, getScanResults, RECEIPT_LIMITS, retryScan, uploadScan } from '@set-defteri/domain/scans';
import { reading } from '@set-defteri/domain/test/reading';
import { beforeEach, expect, test, vi } from 'vitest';
import { SCANS_AN_HOUR } from '.';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';
import { scanKeyOf } from '../receipts';
import { SCAN_KEPT_MS, sweepScans } from './queue';

const readReceipt = vi.fn(async () => ({ ok: true, reading: reading() }));
const server = await startTestServer({ reader: { readReceipt } });

beforeEach(async () => {
  await server.workers.drain();
  readReceipt.mockReset();
});

const photo = () => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(crypto.randomUUID())]);
const paramsOf = ({ projectId }, file) => ({ projectId, hash: hash('sha256', file) });
const upload = (person, file) => person.call(uploadScan, { params: paramsOf(person, file), body: file });
const retry = (person, file) => person.call(retryScan, { params: paramsOf(person, file) });

async function resultOf(person, file) {
  const params = paramsOf(person, file);
  return (await person.call(getScanResults, { params, body: { hashes: [params.hash] } })).body.results[params.hash];
}

async function scan(person, file = photo()) {
  await upload(person, file);
  await server.workers.drain();
  return resultOf(person, file);
}

async function confirm(person, file) {
  const params = paramsOf(person, file);
  const { id } = await person.spends(lira(1320), { receipt: { hash: params.hash, mediaType: 'image/jpeg' } });
  await person.call(adoptScannedReceipt, { params: { ...params, expenseId: id } });
  return { ...params, expenseId: id };
}

test('a photo is read once, in a job, however often it is sent', async () => {
  const { member } = await production(server);
  const file = photo();
  await Promise.all([upload(member, file), upload(member, file)]);
  expect(await resultOf(member, file)).toEqual({ state: 'processing' });

  await server.workers.drain();
  expect(await scan(member, file)).toEqual({ state: 'ready', reading: reading() });
  expect(readReceipt.mock.calls).toEqual([[file]]);
});

test("a scan is its sender's alone", async () => {
  const { owner, member, person } = await production(server);
  const file = photo();
  await scan(member, file);

  expect(await resultOf(owner, file)).toBeUndefined();
  expect((await retry(owner, file)).status).toBe(404);
  expect((await owner.call(downloadScanPicture, { params: paramsOf(owner, file) })).status).toBe(404);
  expect((await upload(await person('Kaan'), file)).status).toBe(404);
});

test("a large batch does not hold up another person's single scan", async () => {
  const { owner, member } = await production(server);
  await Promise.all(Array.from({ length: RECEIPT_LIMITS.batch }, () => upload(owner, photo())));
  const single = photo();
  await scan(member, single);

  expect(readReceipt).toHaveBeenCalledTimes(RECEIPT_LIMITS.batch + 1);
  expect(readReceipt).toHaveBeenNthCalledWith(2, single);
});

test("an engine's error fails the scan at once and is reported, and a retry needs no second upload", async () => {
  const { member, projectId } = await production(server);
  const [file, error] = [photo(), new Error('The engine died')];
  readReceipt.mockRejectedValueOnce(error);

  expect(await scan(member, file)).toEqual({ state: 'failed', problem: 'reader_failed' });
  expect(server.monitor.reports).toContainEqual({ error, kind: 'ocr_failed', projectId });

  await retry(member, file);
  expect(await resultOf(member, file)).toEqual({ state: 'processing' });
  await server.workers.drain();
  expect(await resultOf(member, file)).toMatchObject({ state: 'ready' });
});

test('a picture that is no receipt says so', async () => {
  const { member } = await production(server);
  readReceipt.mockResolvedValueOnce({ ok: false, problem: 'not_a_receipt' });
  expect(await scan(member)).toEqual({ state: 'failed', problem: 'not_a_receipt' });
});

test('a file of another type, with another hash or past the limit is refused, and not kept', async () => {
  const { member } = await production(server);
  const [text, file] = [Buffer.from('TOPLAM 120,00'), photo()];
  const mismatched = await member.call(uploadScan, { params: paramsOf(member, file), body: photo() });

  expect(mismatched.body.code).toBe('receipt_mismatch');
  expect((await upload(member, text)).body.code).toBe('file_type_unsupported');
  expect((await upload(member, Buffer.alloc(RECEIPT_LIMITS.bytes + 1, file))).status).toBe(413);
  expect(await server.files.get(scanKeyOf(member.user.id, hash('sha256', text)))).toBeNull();
});

test("one person's rate limit leaves the others alone", async () => {
  const { owner, member } = await production(server);
  await upload(member, photo());
  await server.db.updateTable('rateLimits').set({ points: SCANS_AN_HOUR }).where('key', 'like', 'scans:%').execute();

  expect((await upload(member, photo())).body.code).toBe('rate_limited');
  expect((await upload(owner, photo())).status).toBe(204);
});

test('a project remembers the name and category last confirmed for a tax id', async () => {
  const { owner, member } = await production(server);
  const sellerTaxId = '4789650926';
  const asRead = reading({ sellerTaxId, merchant: 'Yılmaz İnşaat', confidence: { merchant: 0.4, category: 0.3 } });
  readReceipt.mockResolvedValue({ ok: true, reading: asRead });
  await owner.spends(lira(90), { sellerTaxId, merchant: 'Nalbur', category: 'other' });
  server.skip(60_000);
  await owner.spends(lira(90), { sellerTaxId, merchant: 'Yılmaz Hırdavat', category: 'art_equipment' });
  server.skip(60_000);
  await owner.rejects(await owner.spends(lira(90), { sellerTaxId, merchant: 'Yanlış', category: 'taxi' }));

  expect((await scan(member)).reading).toMatchObject({
    merchant: 'Yılmaz Hırdavat',
    category: 'art_equipment',
    confidence: { merchant: 1, category: 1 },
  });
  expect((await scan((await production(server)).member)).reading).toEqual(asRead);
});

test('a scanned PDF has a picture', async () => {
  const { member } = await production(server);
  const file = await readFile(new URL('../../../../samples/receipts/invoice.pdf', import.meta.url));
  await upload(member, file);

  const { body } = await member.call(downloadScanPicture, { params: paramsOf(member, file) });
  expect(body.toString('hex', 0, 3)).toBe('ffd8ff');
});

test('old scans are swept, and the receipts that were made of them stay', async () => {
  const { member } = await production(server);
  const [old, recent] = [photo(), photo()];
  await scan(member, old);
  const params = await confirm(member, old);
  server.skip(SCAN_KEPT_MS + 1);
  await scan(member, recent);

  await sweepScans.enqueue(server.db, {});
  await server.workers.drain();

  expect(await server.files.get(scanKeyOf(member.user.id, params.hash))).toBeNull();
  expect(await resultOf(member, old)).toBeUndefined();
  expect(await resultOf(member, recent)).toMatchObject({ state: 'ready' });
  expect((await member.call(downloadReceipt, { params })).body).toEqual(old);
});
