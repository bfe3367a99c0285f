import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { databaseOn } from './connection';

// Found through the package, because this file lies elsewhere once it is compiled.
const FOLDER = join(createRequire(import.meta.url).resolve('@set-defteri/server/package.json'), '../migrations');

const migrationIn = (file: string): [string, Migration] => [
  basename(file, '.sql'),
  {
    async up(db) {
      await sql.raw(await readFile(join(FOLDER, file), 'utf8')).execute(db);
    },
  },
];

async function getMigrations() {
  const files = await readdir(FOLDER);
  return Object.fromEntries(files.filter((file) => file.endsWith('.sql')).map(migrationIn));
}

/** Processes that start together take turns. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const turn = await pool.connect();
  try {
    await turn.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await runMigrations({ pgPool: pool });
    const { error } = await new Migrator({ db: databaseOn(pool), provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
  } finally {
    // Closing the connection frees its lock.
    turn.release(true);
  }
}
