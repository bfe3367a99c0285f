import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, runOnce, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Ports } from '../../ports';
import { openPool } from '../database';
import type { JobHandler, Lane } from './job';
import { rescueAbandonedJobs } from './rescue';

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
  const poolIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
  let started = 0;
  events.on('job:start', () => started++);
  events.on('job:error', ({ job, error }) => {
    log.error({ err: error, job: job.task_identifier, attempt: job.attempts }, 'A job failed');
    monitor.report(error, { kind: 'job_failed', projectId: (job.payload as { projectId?: string }).projectId });
  });

  const pgPool = openPool({ connectionString: databaseUrl }, log);
  const lifeline = openPool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 0 }, log);
  // Only in batches does a stopping pool wait for its jobs' outcomes to be written.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  // The library's own log lines quote error messages, which may quote a receipt.
  const options = { pgPool, events, preset, logger: new Logger(() => () => {}), noHandleSignals: true };

  function startLane([lane, concurrency]: [string, number]): Promise<Runner> {
    const ofLane = handlers.filter((handler) => handler.lane === lane);
    return run({ ...options, concurrency, taskList: taskListOf(ofLane), parsedCronItems: scheduleOf(ofLane) });
  }

  const rescue = () =>
    rescueAbandonedJobs(lifeline, poolIds).catch((err) => log.warn({ err }, 'Could not look for abandoned jobs'));

  let runners: Runner[] = [];
  let rescuing: NodeJS.Timeout | undefined;

  return {
    async start(concurrency: Partial<Record<Lane, number>> = {}): Promise<void> {
      rescuing = setInterval(rescue, RESCUE_EVERY_MS);
      runners = await Promise.all(Object.entries({ errands: 4, scans: 1, reports: 1, ...concurrency }).map(startLane));
    },

    /** Runs the jobs that are due, one by one, and returns. */
    async drain(): Promise<void> {
      // A pass does not wait for a job's key to be freed, and so can miss the next job with that key.
      let startedBefore: number;
      do {
        startedBefore = started;
        await runOnce({ ...options, taskList: taskListOf(handlers) });
      } while (started > startedBefore);
    },

    /** Waits for the jobs in hand. */
    async close(): Promise<void> {
      await Promise.all(runners.map((runner) => runner.stop()));
      clearInterval(rescuing);
      await Promise.all([pgPool.end(), lifeline.end()]);
    },
  };
}
