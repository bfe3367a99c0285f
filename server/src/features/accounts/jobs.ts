import type { Services } from '../../core/feature';
import { defineJob, type JobHandler } from '../../core/jobs';
import { IDLE_LIMIT_MS } from './refresh-tokens';

export const removeFiles = defineJob<{ prefixes: string[] }>('remove-account-files');
const sweepSessions = defineJob('sweep-sessions', { cron: '17 1 * * *' });

export const accountJobs = ({ db, files, now }: Services): JobHandler[] => [
  removeFiles.handle(async ({ prefixes }) => {
    for (const prefix of prefixes) await files.remove(prefix);
  }),

  sweepSessions.handle(async () => {
    await db
      .deleteFrom('sessions')
      .where('rotatedAt', '<=', now() - IDLE_LIMIT_MS)
      .execute();
  }),
];
