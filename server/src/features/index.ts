import { sql } from 'kysely';
import { createBookkeeper } from '../core/commands';
import type { Feature, Services } from '../core/feature';
import type { Authenticate } from '../core/http';
import { accounts } from './accounts';
import { credits } from './credits';
import { health } from './health';
import { history } from './history';
import { inboxCursorOf, inboxOf, notifications } from './notifications';
import { purchases } from './purchases';
import { receipts } from './receipts';
import { optionalServices } from './services';
import { sync } from './sync';

/** Every feature, and what each hands to another. */
export function createFeatures(services: Services): { features: Feature[]; authenticate: Authenticate } {
  const books = createBookkeeper(services);
  const account = accounts(services, books);
  const inbox = notifications(services, books, async () => {});
  const creditsOf = (userId: string) =>
    sql<number>`(select coalesce(sum(change), 0) from credit_entries where user_id = ${userId})`;
  return {
    features: [
      health(services),
      optionalServices(services),
      account,
      sync(services, books, { creditsOf, driveConnected: () => sql`false`, inboxCursorOf, inboxOf }),
      inbox,
      receipts(services, books),
      history(services),
      credits(services),
      purchases(services),
    ],
    authenticate: account.authenticate,
  };
}
