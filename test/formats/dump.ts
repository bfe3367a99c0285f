import { execFileSync } from 'node:child_process';

const LEFT_OUT = [
  // psql's own commands, a setting that PostgreSQL 15 and 16 lack, and pg_dump's headings.
  /^\\(un)?restrict .*\n/gm,
  /^SET transaction_timeout .*\n/m,
  /^(--\n-- .*\n--|-- Dumped .*)\n/gm,
];

/** SQL that any client can run on PostgreSQL 15 or newer, whichever version wrote it. */
export function dumpOf(databaseUrl) {
  const flags = ['--no-owner', '--no-privileges', '--rows-per-insert=1000'];
  const dump = execFileSync('pg_dump', [...flags, databaseUrl], { encoding: 'utf8' });
  return LEFT_OUT.reduce((text, pattern) => text.replace(pattern, ''), dump).replace(/\n{3,}/g, '\n\n');
}
