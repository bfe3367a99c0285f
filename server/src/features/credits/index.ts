import { CREDIT_HISTORY_LENGTH, getCredits } from '@set-defteri/domain/credits';
import type { Feature, Services } from '../../core/feature';
import { route } from '../../core/http';
import { creditBalance } from './ledger';

export * from './ledger';

export const credits = ({ db }: Services): Feature => ({
  routes: [
    route(getCredits, async ({ user }) => ({
      balance: await creditBalance(db, user.id),
      entries: await db
        .selectFrom('creditEntries')
        .select(['change', 'reason', 'createdAt'])
        .where('userId', '=', user.id)
        .orderBy('id', 'desc')
        .limit(CREDIT_HISTORY_LENGTH)
        .execute(),
    })),
  ],
});
