import { sql } from 'kysely';
import type { Bookkeeper } from '../../core/commands';
import type { Services } from '../../core/feature';
import { defineJob, type JobHandler } from '../../core/jobs';
import { NOT_BACKED_UP, queueBackups } from './targets';

const RETRY_EVERY_MS = 60_000;

const HAS_WAITING = sql<boolean>`exists (select from expenses where project_id = projects.id and ${NOT_BACKED_UP})`;

/** A backup runs when a receipt arrives or the project changes, and again on sync while anything still waits. */
export function triggerBackups({ db, now }: Services, books: Bookkeeper): void {
  books.afterChange(async ({ tx, books: { project }, changes }) => {
    if (changes.project || changes.expenses?.some(({ receiptState }) => receiptState === 'stored'))
      await queueBackups(tx, (targets) => targets.where('projects.id', '=', project.id));
  });

  // A crew syncs hundreds of times a minute, and this spares the database all but the first.
  let round = { startedAt: 0, tried: new Set<string>() };
  books.onSync(async ({ projectIds }) => {
    if (now() - round.startedAt >= RETRY_EVERY_MS) round = { startedAt: now(), tried: new Set() };
    const due = projectIds.filter((id) => !round.tried.has(id));
    for (const id of due) round.tried.add(id);
    if (due.length > 0) await queueBackups(db, (targets) => targets.where('projects.id', 'in', due).where(HAS_WAITING));
  });
}

/** Notices a trashed folder or a revoked grant in a project that gets no new receipts. */
export const nightlyCheck = ({ db }: Services): JobHandler =>
  defineJob('check-drive-folders', { cron: '40 0 * * *' }).handle(() =>
    queueBackups(db, (targets) => targets.where('archived', '=', false)),
  );
