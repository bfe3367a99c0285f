import { DAY_MS, type Instant } from '@set-defteri/domain/calendar';
import { lockUntilCommit, type Database } from '../../core/database';

/** Testers pay nothing and accounts are free, so the whole server has a limit too. */
const CREDIT_LIMITS = { account: 100, server: 1000 };
const PERIOD_MS = 30 * DAY_MS;

/** Holds other test purchases back until the transaction ends. */
export async function fitsSandboxLimits(tx: Database, userId: string, worth: number, now: Instant): Promise<boolean> {
  await lockUntilCommit(tx, 'sandbox purchases');
  const granted = await tx
    .selectFrom('purchases')
    .select(['userId', 'worth'])
    .where('sandbox', '=', true)
    .where('createdAt', '>', now - PERIOD_MS)
    .where('worth', '>', 0)
    .execute();
  const total = (purchases: typeof granted) => purchases.reduce((sum, purchase) => sum + purchase.worth, worth);
  const own = granted.filter((purchase) => purchase.userId === userId);
  return total(own) <= CREDIT_LIMITS.account && total(granted) <= CREDIT_LIMITS.server;
}
