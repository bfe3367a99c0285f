import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, runOnce, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Ports } from '../../ports';
import { openPool } from '../database';
import type { JobHandler, Lane } from './job';
import { rescueAbandonedJobs } from './rescue';
import { workInShifts, type ShiftOptions } from './shifts';

const RESCUE_EVERY_MS = 2000;

const taskListOf = (handlers: JobHandler[]): TaskList =>
  Object.fromEntries(handlers.map(({ name, task }) => [name, task]));

const scheduleOf = (handlers: JobHandler[]) =>
  parseCronItems(handlers.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])));

export function createWorkers(
  databaseUrl: string,
  handlers: JobHandler[],
  { log, monitor }: Pick<Ports, 'log' | 'monitor'>,
) {
  const pgPool = openPool({ connectionString: databaseUrl }, log);
  const lifeline = openPool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 0 }, log);
  const livingPoolIds = new Set<string>();
  const closing = new AbortController();
  let started = 0;

  function optionsFor(chosen: JobHandler[]): ShiftOptions {
    const events: WorkerEvents = new EventEmitter();
    events.on('job:start', () => started++);
    events.on('job:error', ({ job, error }) => {
      log.error({ err: error, job: job.task_identifier, attempt: job.attempts }, 'A job failed');
      monitor.report(error, { kind: 'job_failed', projectId: (job.payload as { projectId?: string }).projectId });
    });
    return {
      pgPool,
      events,
      taskList: taskListOf(chosen),
      // Only in batches does a stopping pool wait for its jobs' outcomes to be written.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      // The library's own log lines quote error messages, which may quote a receipt.
      logger: new Logger(() => () => {}),
      noHandleSignals: true,
    };
  }

  function startLane([lane, concurrency]: [string, number]) {
    const ofLane = handlers.filter((handler) => handler.lane === lane);
    const newOptions = () => ({ ...optionsFor(ofLane), concurrency, parsedCronItems: scheduleOf(ofLane) });
    return workInShifts(newOptions, livingPoolIds, closing.signal);
  }

  let rescueInHand: Promise<void> | undefined;
  function rescue() {
    rescueInHand ??= rescueAbandonedJobs(lifeline, [...livingPoolIds])
      .catch((err) => log.warn({ err }, 'Could not look for abandoned jobs'))
      .finally(() => (rescueInHand = undefined));
  }

  let lanes: { ended: Promise<void> }[] = [];
  let rescuing: NodeJS.Timeout | undefined;

  return {
    async start(concurrency: Partial<Record<Lane, number>> = {}): Promise<void> {
      rescuing = setInterval(rescue, RESCUE_EVERY_MS);
      lanes = await Promise.all(Object.entries({ errands: 4, scans: 1, reports: 1, ...concurrency }).map(startLane));
    },

    /** Runs the jobs that are due, one by one, and returns. */
    async drain(): Promise<void> {
      // A pass does not wait for a job's key to be freed, and so can miss the next job with that key.
      let startedBefore: number;
      do {
        startedBefore = started;
        await runOnce(optionsFor(handlers));
      } while (started > startedBefore);
    },

    /** Waits for the jobs in hand. */
    async close(): Promise<void> {
      closing.abort();
      await Promise.all(lanes.map(({ ended }) => ended));
      clearInterval(rescuing);
      await rescueInHand;
      await Promise.all([pgPool.end(), lifeline.end()]);
    },
  };
}
