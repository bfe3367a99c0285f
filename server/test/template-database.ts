import { pino } from 'pino';
import { createDatabase, dropDatabase, fixFor, scratchDatabaseUrl } from '../dev/database';
import { migrate, openPool } from '../src/core/database';

/** Migrates once for the whole run. Each test server then starts from a copy. */
export default async function setup(project) {
  const url = scratchDatabaseUrl();
  await createDatabase(url).catch((error) => {
    console.error(fixFor(error) ?? error);
    process.exit(1);
  });
  const pool = openPool({ connectionString: url }, pino());
  await migrate(pool).finally(() => pool.end());
  project.provide('templateUrl', url);
  return () => dropDatabase(url);
}
