import { lira } from '@set-defteri/domain/money';
import { deleteTemplate, downloadReport } from '@set-defteri/domain/reports';
import { newId } from '@set-defteri/domain/test/production';
import { pino } from 'pino';
import { afterEach, expect, test } from 'vitest';
import { hurryJobs } from '../../../test/hurry-jobs';
import { formReader, reporting } from '../../../test/reporting';
import { startTestServer } from '../../../test/test-server';
import { making } from './making';

const server = await startTestServer({ reader: formReader, log: pino({ level: 'silent' }) });

const workingStore = { ...server.files };
afterEach(() => void Object.assign(server.files, workingStore));
const breakStore = () => (server.files.put = () => Promise.reject(new Error('The store is down')));

async function eventsOf(owner) {
  await owner.pulls();
  return owner.inbox.map(({ event }) => event).filter((event) => event.startsWith('report_'));
}

/** Another worker takes the job and stops dead before storing its file. Answers with a way to wake it. */
function stalledWorker(reportId) {
  return new Promise((stalled) => {
    let wake;
    const woken = new Promise((resolve) => (wake = resolve));
    async function put(key, bytes) {
      stalled(() => Promise.all([wake(), running]));
      await woken;
      await workingStore.put(key, bytes);
    }
    const { task } = making({ ...server, files: { ...workingStore, put } }, async () => {});
    const running = task({ reportId }, { job: {} });
  });
}

test('the credit goes when the file is ready, its owner is told, and fetching it again is free', async () => {
  const { owner, call, grant, order, balance } = await reporting(server);
  await grant(2);

  const { id: reportId } = (await order()).body;
  expect(await balance()).toBe(2);
  expect((await call(downloadReport, { reportId })).status).toBe(404);

  await server.workers.drain();
  for (let count = 0; count < 2; count++) expect((await call(downloadReport, { reportId })).status).toBe(200);
  expect(await balance()).toBe(1);
  expect(await eventsOf(owner)).toEqual(['report_ready']);
});

test('with no credit nothing is ordered', async () => {
  const { order, listed } = await reporting(server);
  expect(await order()).toMatchObject({ status: 402, body: { code: 'no_credits' } });
  expect(await listed()).toEqual([]);
});

test('a misspelt field or a period that ends before it starts costs no credit', async () => {
  const { grant, order, listed } = await reporting(server);
  await grant(3);
  const slips = [
    { template: newId() },
    { scope: { member: newId() } },
    { scope: { from: '2026-05-15', to: '2026-05-01' } },
  ];
  for (const slip of slips) expect(await order(slip)).toMatchObject({ status: 400 });
  expect(await listed()).toEqual([]);
});

test('an order needs nothing but its project', async () => {
  const { grant, generate } = await reporting(server);
  await grant(1);
  expect(await generate({ orderId: undefined })).toMatchObject({ state: 'ready' });
});

test.for([1, 5])('tapped twice and on a second device, with %i credits, Generate costs one', async (credits) => {
  const { grant, order, listed, balance } = await reporting(server);
  await grant(credits);
  const [phone, laptop] = [{ orderId: newId() }, { orderId: newId() }];

  const replies = await Promise.all([order(phone), order(phone), order(laptop)]);
  await server.workers.drain();
  replies.push(await order(phone), await order(laptop));
  await server.workers.drain();

  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(await listed()).toMatchObject([{ id: replies[0].body.id, state: 'ready' }]);
  expect(await balance()).toBe(credits - 1);
});

test('of two different orders for the last credit, one is refused', async () => {
  const { grant, order, listed, balance } = await reporting(server);
  await grant(1);

  const replies = await Promise.all([order(), order({ scope: { approvedOnly: true } })]);
  await server.workers.drain();

  expect(replies.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 402]);
  expect(await listed()).toMatchObject([{ state: 'ready' }]);
  expect(await balance()).toBe(0);
});

test('a credit that is refunded while the report is written gives no free report', async () => {
  const { call, grant, order, listed, balance } = await reporting(server);
  await grant(1);
  const { id: reportId } = (await order()).body;

  await grant(-1);
  await server.workers.drain();

  expect(await listed()).toMatchObject([{ state: 'failed', failure: 'no_credits' }]);
  expect((await call(downloadReport, { reportId })).status).toBe(404);
  expect(await balance()).toBe(0);
});

test('a fault that passes is tried again, for one credit', async () => {
  const { grant, generate, listed, balance } = await reporting(server);
  await grant(2);
  breakStore();
  await generate();
  expect(await balance()).toBe(2);

  Object.assign(server.files, workingStore);
  await hurryJobs(server);

  expect(await listed()).toMatchObject([{ state: 'ready' }]);
  expect(await balance()).toBe(1);
});

test('a fault that stays ends in a failure that costs nothing and frees the credit', async () => {
  const { owner, grant, generate, listed, balance } = await reporting(server);
  await grant(1);
  breakStore();
  await generate();
  for (let count = 0; count < 2; count++) await hurryJobs(server);

  expect(await listed()).toMatchObject([{ state: 'failed', failure: 'report_failed' }]);
  expect(await eventsOf(owner)).toEqual(['report_failed']);
  expect(await balance()).toBe(1);

  Object.assign(server.files, workingStore);
  expect((await generate()).state).toBe('ready');
});

test('a worker that was taken for dead neither charges again nor changes the finished report', async () => {
  const { member, call, grant, order, listed, balance } = await reporting(server);
  await grant(2);
  const { id: reportId } = (await order()).body;
  const wake = await stalledWorker(reportId);
  expect(await listed()).toMatchObject([{ state: 'storing' }]);
  expect(await balance()).toBe(2);

  await member.spends(lira(100));
  await server.workers.drain();
  const { body: finished } = await call(downloadReport, { reportId });
  await wake();

  expect(await listed()).toMatchObject([{ state: 'ready', tally: { lines: 1 } }]);
  expect(finished.equals((await call(downloadReport, { reportId })).body)).toBe(true);
  expect(await balance()).toBe(1);
});

test('a report that kills every worker that takes it fails, and costs nothing', async () => {
  const { grant, order, listed, balance } = await reporting(server);
  await grant(1);
  const { id } = (await order()).body;

  for (let count = 0; count < 3; count++) await stalledWorker(id);
  await server.workers.drain();

  expect(await listed()).toMatchObject([{ state: 'failed', failure: 'report_failed' }]);
  expect(await balance()).toBe(1);
});

test('a report whose template is deleted first costs nothing', async () => {
  const { call, grant, confirmedForm, order, listed, balance } = await reporting(server);
  await grant(1);
  const templateId = await confirmedForm();
  await order({ templateId });

  await call(deleteTemplate, { templateId });
  await server.workers.drain();

  expect(await listed()).toMatchObject([{ state: 'failed', failure: 'template_missing' }]);
  expect(await balance()).toBe(1);
});
