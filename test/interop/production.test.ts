import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { statementOf } from '@set-defteri/domain/closings';
import { getCredits } from '@set-defteri/domain/credits';
import { lira } from '@set-defteri/domain/money';
import { downloadReceipt } from '@set-defteri/domain/receipts';
import { downloadReport, downloadReportReceipts, isUnderWay, orderReport } from '@set-defteri/domain/reports';
import { downloadScanPicture, getScanResults, uploadScan } from '@set-defteri/domain/scans';
import { getServices } from '@set-defteri/domain/services';
import { unzipSync } from 'fflate';
import pg from 'pg';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { PLANTED } from '../../app/test/planted-secrets';
import { freeAddress } from '../../server/dev/address';
import { addTemplate, apiAt, createProject, signUp } from '../../server/dev/client';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../server/dev/database';
import { createS3FileStore } from '../../server/src/adapters/s3';
import { readXlsx } from '../../server/test/forms/read-xlsx';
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
const browserSentry = await startLoopbackSentry();
const { start, resolve } = await deploy();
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
  BROWSER_SENTRY_DSN: browserSentry.dsn,
};

const api = apiAt(url, async (address) => smtp.mails.filter(({ to }) => to === address));
const ownFile = (path) => readFile(new URL(`../../${path}`, import.meta.url));
const HEIC = 'server/src/adapters/reader/fixtures/meal.heic';
const PATIENTLY = { timeout: 100_000, interval: 250 };
const password = 'motor-kayit-7';
let web, worker, selin, owner;

beforeAll(async () => {
  // Both migrate the empty database at once.
  [web, worker] = ['api', 'worker'].map((ROLE) => start({ ...settings, ROLE }));
  await Promise.all([web.says('Started'), worker.says('Started')]);
  selin = await signUp(api, { name: 'Selin', email: 'selin@example.com', password });
  owner = await createProject(selin, { name: 'Işıklar Şehri' });
}, 120_000);

test('the server that runs here has neither source nor a development dependency within reach', () => {
  expect(resolve('fastify')).toContain('set-defteri-deployment-');
  for (const name of ['@set-defteri/domain/money', 'tsx', 'esbuild', 'vite', 'smtp-server', 'react-native'])
    expect(() => resolve(name), name).toThrow('Cannot find module');
});

test('a crew member is invited by mail, spends an advance, and the receipt lands in the bucket', async () => {
  const emre = await signUp(api, { name: 'Emre', email: 'emre@example.com', password });
  const member = await owner.addToCrew(emre);
  expect(await api.readMail(emre.email, /http\S+/)).toContain(`${url}/app/`);

  const file = await ownFile('samples/receipts/meal.jpg');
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

test.each([
  [HEIC, { amount: lira(1320), merchant: 'Kadıköy Büfe' }],
  ['samples/receipts/invoice.pdf', { amount: lira(29_400), date: '2026-05-21' }],
])('the worker reads %s, and the API draws it', async (path, reading) => {
  const body = await ownFile(path);
  const params = { projectId: owner.projectId, hash: hash('sha256', body) };
  await selin.call(uploadScan, { params, body });

  const result = async () =>
    (await selin.call(getScanResults, { params, body: { hashes: [params.hash] } })).results[params.hash];
  await expect.poll(result, PATIENTLY).not.toEqual({ state: 'processing' });
  expect(await result()).toMatchObject({ state: 'ready', reading });
  expect((await sharp(await selin.call(downloadScanPicture, { params })).metadata()).format).toBe('jpeg');
});

/** By the very statement that the manual gives an operator. */
async function giveCredits() {
  const [statement] = /insert into credit_entries[^;]+/.exec(await ownFile('docs/operating.md'));
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query(statement).finally(() => pool.end());
}

test("a credit buys a report on the company's form, with its receipts", async () => {
  const project = await createProject(selin, { name: 'Kısa Film A' });
  const { projectId } = project;
  const file = await ownFile(HEIC);
  await project.addExpense({ amount: lira(1320), merchant: 'Kadıköy Büfe', date: '2026-05-14', file });
  await project.addExpense({ amount: lira(465), date: '2026-05-15' });
  const templateId = await addTemplate(selin, projectId, 'Form', await ownFile('samples/forms/masraf-formu.xlsx'));
  await giveCredits();

  const body = { orderId: randomUUID(), projectId, templateId };
  const ordered = () => selin.call(orderReport, { body });
  await expect.poll(() => ordered().then(isUnderWay), PATIENTLY).toBe(false);

  const params = { projectId, reportId: (await ordered()).id };
  const sheet = readXlsx(await selin.call(downloadReport, { params })).sheet('Masraf Formu');
  expect(['B3', 'D7', 'I19'].map(sheet.value)).toEqual(['Kısa Film A', 'Kadıköy Büfe', 1785]);
  const receipts = unzipSync(await selin.call(downloadReportReceipts, { params }));
  expect(file.equals(receipts['1 - 2026-05-14 - Kadıköy Büfe - 1.320,00.heic'])).toBe(true);
  expect((await selin.call(getCredits)).entries.map(({ change }) => change)).toEqual([-1, 5]);
});

test('services without settings are off, and no stand-in is served', async () => {
  expect(await api.call(getServices)).toEqual({
    drive: false,
    stores: [],
    push: [],
    browserSentryDsn: browserSentry.dsn,
  });
  for (const path of ['/dev/mail', '/dev/store', '/dev/drive']) expect((await fetch(url + path)).status).toBe(404);
});

async function newPage() {
  const browser = await chromium.launch({ executablePath: installedChromium() });
  onTestFinished(() => browser.close());
  return browser.newPage();
}

async function signInAt(page, path) {
  await page.goto(url + path);
  await page.locator('[autocomplete=username]:visible').fill(selin.email);
  await page.locator('[autocomplete=current-password]:visible').fill(password);
  await page.keyboard.press('Enter');
  await page.getByText('Işıklar Şehri').filter({ visible: true }).first().waitFor();
}

test('the browser app works under the content security policy, which stops an injected script', async () => {
  const page = await newPage();
  const complaints = createConsoleWatch();
  complaints.watch(page.context());

  await signInAt(page, '/');
  expect(complaints.unexpected()).toEqual([]);
  await expect(page.addScriptTag({ content: 'document.title = "Injected"' })).rejects.toThrow(
    'Content Security Policy',
  );
});

test("a crash in the browser reaches Sentry with nothing that was typed, logged or in the page's address", async () => {
  const page = await newPage();
  await signInAt(page, `/app/projects/${owner.projectId}/reports`);

  function crash(planted) {
    history.replaceState(history.state, '', `?token=${planted.resetToken}`);
    console.log(planted.amount);
    reportError(
      new TypeError(`Could not save\n${planted.merchant} 14/05/2026`, { cause: new Error(planted.refreshToken) }),
    );
  }
  await page.evaluate(crash, PLANTED);
  const tagsOfCrash = () => browserSentry.events()[0]?.tags;
  await expect.poll(tagsOfCrash, PATIENTLY).toEqual({ kind: 'crash', projectId: owner.projectId });

  const sent = browserSentry.envelopes.join();
  expect([...Object.values(PLANTED), selin.email, password].filter((secret) => sent.includes(secret))).toEqual([]);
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
