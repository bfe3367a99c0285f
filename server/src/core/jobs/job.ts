import type { Instant } from '@set-defteri/domain/calendar';
import type { Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { Database } from '../database';

/** Each lane has workers of its own, so that a large report never holds up a scan, nor a scan a mail. */
export type Lane = 'errands' | 'scans' | 'reports';

interface JobSettings {
  lane?: Lane;
  /** A job that throws is tried again, after a wait that grows. */
  maxAttempts?: number;
  /** For a job that runs by itself, in UTC. */
  cron?: string;
}

interface Timing {
  runAt?: Instant;
  /** Lower runs first. */
  priority?: number;
  /** Joins the waiting job that has this key instead of adding another, and waits for a running one to end. */
  key?: string;
}

export interface JobHandler {
  name: string;
  lane: Lane;
  cron?: string;
  task: Task;
}

/** A job runs at least once, and so must do no harm when it runs twice. */
export function defineJob<Payload>(name: string, { lane = 'errands', maxAttempts = 25, cron }: JobSettings = {}) {
  return {
    /** In a transaction, the job commits with its data. */
    async enqueue(db: Database, payload: Payload, { runAt, priority = 0, key }: Timing = {}): Promise<void> {
      const jobKey = key === undefined ? null : `${name}:${key}`;
      await sql`select graphile_worker.add_job(
        ${name}, ${JSON.stringify(payload)}, run_at => ${runAt === undefined ? null : new Date(runAt)},
        max_attempts => ${maxAttempts}, priority => ${priority}, job_key => ${jobKey}, queue_name => ${jobKey}
      )`.execute(db);
    },

    handle: (run: (payload: Payload, attempt: { isLast: boolean }) => Promise<void>): JobHandler => ({
      name,
      lane,
      cron,
      task: (payload, { job }) => run(payload as Payload, { isLast: job.attempts >= job.max_attempts }),
    }),
  };
}
