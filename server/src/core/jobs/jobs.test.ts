import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createWorkers, defineJob } from '.';
import { losesReplyTo, passes, startDatabaseRelay } from '../../../test/relay';
import { startTestServer } from '../../../test/test-server';

const { db, monitor, settings } = await startTestServer();
const relay = await startDatabaseRelay(settings.databaseUrl);
const log = pino({ level: 'silent' });

function recorded(name, work = () => {}) {
  const job = defineJob(name, { maxAttempts: 2 });
  const runs = [];
  const handler = job.handle(async (payload) => work(runs.push(payload)));
  const workers = createWorkers(relay.url, [handler], { log, monitor });
  onTestFinished(() => workers.close());
  return { job, runs, workers };
}

test('a job commits or rolls back with its transaction', async () => {
  const { job, runs, workers } = recorded('atomic');
  const abandoned = await db.startTransaction().execute();
  await job.enqueue(abandoned, { n: 1 });
  await abandoned.rollback().execute();
  await db.transaction().execute((tx) => job.enqueue(tx, { n: 2 }));

  await workers.drain();
  expect(runs).toEqual([{ n: 2 }]);
});

test('waiting jobs with one key run once', async () => {
  const { job, runs, workers } = recorded('keyed');
  for (const key of ['a', 'a', 'b']) await job.enqueue(db, { key }, { key });

  await workers.drain();
  expect(runs).toEqual([{ key: 'a' }, { key: 'b' }]);
});

test('a failed job is reported', async () => {
  const error = new Error('No luck');
  const { job, workers } = recorded('failing', () => Promise.reject(error));
  await job.enqueue(db, {});

  await workers.drain();
  expect(monitor.reports).toEqual([{ kind: 'job_failed', error }]);
});

test("a dead worker's job runs again, and a living one's is left alone", async () => {
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const { job, runs, workers } = recorded('slow', () => finished);
  onTestFinished(() => finish());
  await workers.start();

  await job.enqueue(db, { worker: 'living' });
  await expect.poll(() => runs).toHaveLength(1);
  await db.transaction().execute(async (tx) => {
    await job.enqueue(tx, { worker: 'dead' });
    await sql`update graphile_worker._private_jobs set locked_by = 'gone', locked_at = now()
      where payload->>'worker' = 'dead'`.execute(tx);
  });

  await expect.poll(() => runs).toContainEqual({ worker: 'dead' });
  expect(runs).toEqual([{ worker: 'living' }, { worker: 'dead' }]);
});

const jobsNamed = async (name) =>
  (await sql`select locked_by from graphile_worker.jobs where task_identifier = ${name}`.execute(db)).rows;

test('a job runs though the reply that handed it to a worker was lost', async () => {
  const { job, runs, workers } = recorded('unheard');
  await workers.start({ errands: 1 });
  relay.fromNowOn(losesReplyTo(/get_job/));
  await job.enqueue(db, {});
  await expect.poll(() => jobsNamed('unheard')).toEqual([{ lockedBy: expect.any(String) }]);

  relay.fromNowOn(passes);
  await expect.poll(() => runs).toEqual([{}]);
});

test("workers carry on after the connection is lost with a job's outcome", async () => {
  const { job, runs, workers } = recorded('outcome');
  await workers.start();
  const lost = new Promise((resolve) => relay.fromNowOn(losesReplyTo(/complete_job/, resolve)));
  await job.enqueue(db, { n: 1 });
  await lost;

  relay.fromNowOn(passes);
  await job.enqueue(db, { n: 2 }, { runAt: Date.now() + 500 });
  await expect.poll(() => runs).toEqual([{ n: 1 }, { n: 2 }]);
});

test('closing in the middle of a search for abandoned jobs lets it finish', async () => {
  const warnings = [];
  const workers = createWorkers(relay.url, [], { log: pino({}, { write: (line) => warnings.push(line) }), monitor });
  await workers.start();
  const held = await new Promise((hold) =>
    relay.fromNowOn((piece) => (piece.bytes.includes('idle_session_timeout') ? hold(piece) : passes(piece))),
  );
  relay.fromNowOn(passes);
  setTimeout(passes, 1000, held);

  await workers.close();
  expect(warnings).toEqual([]);
});
