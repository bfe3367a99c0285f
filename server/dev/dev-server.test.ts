import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getCredits } from '@set-defteri/domain/credits';
import { finishDriveConnection, getDriveStatus, startDriveConnection } from '@set-defteri/domain/drive';
import { redeemPurchase } from '@set-defteri/domain/purchases';
import { afterAll, expect, inject, test } from 'vitest';
import { newPhoto } from '../test/drive-production';
import { freeAddress } from './address';
import { apiAt, createProject, signUp } from './client';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from './database';
import { createDevServer } from './dev-server';

const databaseUrl = scratchDatabaseUrl();
await createDatabase(databaseUrl, inject('templateUrl'));
const folder = await mkdtemp(join(tmpdir(), 'set-defteri-dev-'));
const { url, ...address } = await freeAddress(0);
const server = await createDevServer({ databaseUrl, publicUrl: url, folder });
await server.http.listen(address);
afterAll(async () => {
  await server.close();
  await Promise.all([dropDatabase(databaseUrl), rm(folder, { recursive: true })]);
});

const selin = await signUp(apiAt(url), { name: 'Selin', email: 'selin@example.com', password: 'motor-kayit-7' });
const pageAt = async (path) => (await fetch(new URL(path, url))).text();

test("the local Drive takes consent, and shows a project's folder with its receipts", async () => {
  const consent = await selin.call(startDriveConnection, { body: { from: 'browser' } });
  const back = await fetch(`${consent.url.replace('/consent', '/answer')}&answer=allow&account=yapim@example.com`);
  await selin.call(finishDriveConnection, { body: { handle: new URL(back.url).searchParams.get('drive') } });
  const { photo } = await newPhoto();
  await (await createProject(selin, { name: '<Işık>', driveBackup: true })).addExpense({ file: photo });
  await server.workers.drain();

  const page = await pageAt((await selin.call(getDriveStatus)).folders[0].url);
  expect(page).toContain('Set Defteri - &lt;Işık&gt;');
  const shown = await fetch(url + /\/dev\/drive\/files\/[^"]+/.exec(page)[0]);
  expect(Buffer.from(await shown.arrayBuffer())).toEqual(photo);
});

test('the test store sells a pack that the real verifier accepts, and its page refunds it', async () => {
  const sale = await fetch(`${url}/dev/store/purchases`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ productId: 'credits_5', accountToken: selin.id }),
  });
  expect((await selin.call(redeemPurchase, { body: { store: 'apple', ...(await sale.json()) } })).balance).toBe(5);

  await fetch(url + /\/dev\/store\/refunds\/\d+/.exec(await pageAt('/dev/store'))[0], { method: 'POST' });
  expect((await selin.call(getCredits)).balance).toBe(0);
});
