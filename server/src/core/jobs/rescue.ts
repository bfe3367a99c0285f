import type pg from 'pg';

/**
 * graphile-worker would hold a killed worker's job for four hours. So each living process keeps a lock for each of its
 * worker pools, which PostgreSQL frees when the connection ends, and frees the jobs of pools that have none.
 */
export async function rescueAbandonedJobs(connection: pg.Pool, ownPoolIds: string[]): Promise<void> {
  // The connections of a machine that lost power stay open for hours, so PostgreSQL is to end this one if it goes quiet.
  await connection.query(`set idle_session_timeout = '10s'`);
  await connection.query('select pg_advisory_lock_shared(hashtextextended(id, 0)) from unnest($1::text[]) id', [
    ownPoolIds,
  ]);
  // A new pool takes its first job before its lock, hence the few seconds' grace.
  await connection.query(
    `with busy as materialized (
       select distinct locked_by from graphile_worker.jobs
       where locked_at < now() - interval '5 seconds' and locked_by <> all($1)
     )
     select graphile_worker.force_unlock_workers(array[locked_by])
     from busy where pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`,
    [ownPoolIds],
  );
}
