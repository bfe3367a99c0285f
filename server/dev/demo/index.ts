import { DAY_MS, dayOf, type Instant } from '@set-defteri/domain/calendar';
import { sql } from 'kysely';
import type { Database } from '../../src/core/database';
import type { Api } from '../client';
import { CAST } from './cast';
import { DAYS, shoot } from './month';
import { buildSet, PROJECT_ID } from './set';

export { CAST, PASSWORD } from './cast';
export { PROJECT_ID };

const CREDITS = 20;

/** The server's clock, which the demo turns back in order to live through its month. */
export function createClock() {
  const clock = { daysBack: 0, now: (): Instant => Date.now() - clock.daysBack * DAY_MS };
  return clock;
}

/** Does nothing where the demo was once made whole. What an interrupted run has left is cleared first. */
export async function seedDemo(db: Database, api: Api, clock: ReturnType<typeof createClock>): Promise<void> {
  const { rows } = await sql`select where to_regclass('demo_is_whole') is not null`.execute(db);
  if (rows.length > 0) return;
  console.log('Making the demo production…');
  const addresses = Object.values(CAST).map(({ email }) => email);
  await db.deleteFrom('commands').where('projectId', '=', PROJECT_ID).execute();
  await db.deleteFrom('projects').where('id', '=', PROJECT_ID).execute();
  await db.deleteFrom('users').where('email', 'in', addresses).execute();

  clock.daysBack = DAYS;
  const set = await buildSet(api);
  for (let number = 0; number < DAYS; number++) {
    clock.daysBack--;
    await shoot(set, { number, date: dayOf(clock.now()) });
  }
  await api.grantCredits(CAST.selin.email, CREDITS);
  await sql`create table demo_is_whole ()`.execute(db);
}
