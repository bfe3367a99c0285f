import { endpoint } from '@set-defteri/domain/api';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Feature, Services } from '../../core/feature';
import { Refused, route } from '../../core/http';

const probe = (path: string, summary: string) =>
  endpoint({ method: 'GET', path, summary, public: true, reply: z.object({ status: z.literal('ok') }) });

const OK = { status: 'ok' } as const;

export const health = ({ db }: Services): Feature => ({
  routes: [
    route(probe('/health', 'Whether the process is alive'), async () => OK),
    route(probe('/ready', 'Whether it can reach its database'), async () => {
      await sql`select`.execute(db).catch(() => Promise.reject(new Refused(503, 'server_error')));
      return OK;
    }),
  ],
});
