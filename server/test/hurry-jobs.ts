import { sql } from 'kysely';

/** Runs every waiting job now, also those that wait for a later try. */
export async function hurryJobs({ db, workers }) {
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    db,
  );
  await workers.drain();
}
