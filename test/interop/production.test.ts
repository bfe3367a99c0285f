import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { statementOf } from '@set-defteri/domain/closings';
import { lira } from '@set-defteri/domain/money';
import { downloadReceipt } from '@set-defteri/domain/receipts';
import { getServices } from '@set-defteri/domain/services';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { freeAddress } from '../../server/dev/address';
import { apiAt, createProject, signUp } from '../../server/dev/client';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../server/dev/database';
import { createS3FileStore } from '../../server/src/adapters/s3';
import { startLoopbackSentry } from '../../server/test/loopback/sentry';
import { startSmtpListener } from '../../server/test/loopback/smtp';
import { installedChromium } from '../acceptance/harness/chromium';
import { createConsoleWatch } from '../acceptance/harness/console-watch';
import { deploy } from './deployment';
import { startSeaweedFs } from './seaweedfs';

const databaseUrl = scratchDatabaseUrl();
await createDatabase(databaseUrl);
afterAll(() => dropDatabase(databaseUrl), 120_000);

const [s3, smtp, sentry] = await Promise.all([startSeaweedFs(), startSmtpListener(), startLoopbackSentry()]);
const start = await deploy();
const { port, url } = await freeAddress(0);
const settings = {
  PUBLIC_URL: url,
  PORT: port,
  SECRET: randomUUID(),
  DATABASE_URL: databaseUrl,
  S3_ENDPOINT: s3.endpoint,
  S3_REGION: s3.region,
  S3_BUCKET: s3.bucket,
  S3_ACCESS_KEY: s3.accessKey,
  S3_SECRET_KEY: s3.secretKey,
  SMTP_URL: smtp.url,
  MAIL_FROM: 'Set Defteri <posta@example.com>',
  SENTRY_DSN: sentry.dsn,
  BROWSER_SENTRY_DSN: sentry.dsn,
};

const mailText = (address, pattern) =>
  smtp.mails.findLast(({ to, text }) => to === address && pattern.test(text))?.text;
const api = {
  ...apiAt(url),
  readMail: (address, pattern) =>
    vi.waitUntil(() => mailText(address, pattern)?.match(pattern)[0], { timeout: 60_000 }),
};
const password = 'motor-kayit-7';
let web, worker, selin, owner;

beforeAll(async () => {
  // Both migrate the empty database at once.
  [web, worker] = ['api', 'worker'].map((ROLE) => start({ ...settings, ROLE }));
  await Promise.all([web.says('Started'), worker.says('Started')]);
  selin = await signUp(api, { name: 'Selin', email: 'selin@example.com', password });
  owner = await createProject(selin, { name: 'Işıklar Şehri' });
}, 120_000);

test('a crew member is invited by mail, spends an advance, and the receipt lands in the bucket', async () => {
  const emre = await signUp(api, { name: 'Emre', email: 'emre@example.com', password });
  const member = await owner.addToCrew(emre);
  expect(await api.readMail(emre.email, /http\S+/)).toContain(`${url}/app/`);

  const file = await readFile(new URL('../../samples/receipts/meal.jpg', import.meta.url));
  const advanceId = await owner.giveAdvance(member, lira(5000));
  const expense = await member.addExpense({ amount: lira(1320), merchant: 'Kadıköy Büfe', advanceId, file });
  expect(statementOf(await owner.run(), member.membershipId).advanceBalance).toBe(lira(3680));

  const { projectId } = owner;
  const stored = await createS3FileStore(s3).get(`projects/${projectId}/receipts/${expense.id}.jpg`);
  expect((await buffer(stored)).equals(file)).toBe(true);
  const params = { projectId, expenseId: expense.id, hash: expense.receipt.hash };
  const thumbnail = await selin.call(downloadReceipt, { params, query: { as: 'thumbnail' } });
  expect((await sharp(thumbnail).metadata()).height).toBeLessThan((await sharp(file).metadata()).height);
});

test('services without settings are off, and no stand-in is served', async () => {
  expect(await api.call(getServices)).toEqual({ drive: false, stores: [], push: [], browserSentryDsn: sentry.dsn });
  for (const path of ['/dev/mail', '/dev/store', '/dev/drive']) expect((await fetch(url + path)).status).toBe(404);
});

test('the browser app works under the content security policy, which stops an injected script', async () => {
  const browser = await chromium.launch({ executablePath: installedChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const complaints = createConsoleWatch();
  complaints.watch(page.context());

  await page.goto(url);
  await page.locator('[autocomplete=username]:visible').fill(selin.email);
  await page.locator('[autocomplete=current-password]:visible').fill(password);
  await page.keyboard.press('Enter');
  await page.getByText('Işıklar Şehri').first().waitFor();
  expect(complaints.unexpected()).toEqual([]);
  await expect(page.addScriptTag({ content: 'document.title = "Injected"' })).rejects.toThrow(
    'Content Security Policy',
  );
});

test('a wrong bucket stops the start, and is named', async () => {
  const misconfigured = start({ ...settings, S3_BUCKET: 'elsewhere' });
  expect([await misconfigured.exitCode, misconfigured.output()]).toEqual([1, expect.stringContaining('S3_')]);
});

test('a signal lets the request in hand finish, and all that was logged is JSON without personal data', async () => {
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const signIn = request(`${url}/auth/login`, { method: 'POST', headers, agent: new Agent({ keepAlive: true }) });
  await once(signIn, 'continue');
  for (const { child } of [web, worker]) child.kill('SIGTERM');
  await web.says('Stopping');

  const [reply] = await once(signIn.end(JSON.stringify({ email: selin.email, password })), 'response');
  expect(await json(reply)).toMatchObject({ user: { name: 'Selin' } });
  expect(await Promise.all([web.exitCode, worker.exitCode])).toEqual([0, 0]);

  const logged = web.output() + worker.output();
  const lines = logged.trim().split('\n');
  expect(lines.filter((line) => JSON.parse(line).level !== 'info')).toEqual([]);
  expect(logged).not.toMatch(/Kadıköy|Işıklar|example\.com|motor-kayit/);
  expect(sentry.events()).toEqual([]);
});
