import { createBookkeeper } from '../core/commands';
import type { Feature, Services } from '../core/feature';
import type { Authenticate } from '../core/http';
import { accounts } from './accounts';
import { closings } from './closings';
import { credits, creditsOf } from './credits';
import { driveBackup, driveConnected, endDriveConnection } from './drive';
import { duplicates } from './duplicates';
import { health } from './health';
import { history } from './history';
import { inboxCursorOf, inboxOf, notifications } from './notifications';
import { purchases } from './purchases';
import { remotePush } from './push';
import { receipts } from './receipts';
import { reports } from './reports';
import { scans } from './scans';
import { optionalServices } from './services';
import { sync } from './sync';
import { templates } from './templates';

/** Every feature, and what each hands to another. */
export function createFeatures(services: Services): { features: Feature[]; authenticate: Authenticate } {
  const books = createBookkeeper(services);
  const account = accounts(services, {
    renameAccount: books.renameAccount,
    reclaimAccount: endDriveConnection,
    async closeAccount(tx, user) {
      await endDriveConnection(tx, user.id);
      return books.closeAccount(tx, user);
    },
  });
  const devices = remotePush(services);
  const inbox = notifications(services, books, devices.push);
  return {
    features: [
      health(services),
      optionalServices(services),
      account,
      sync(services, books, { creditsOf, driveConnected, inboxCursorOf, inboxOf }),
      inbox,
      devices,
      receipts(services, books),
      scans(services),
      duplicates(services),
      driveBackup(services, books, inbox.notify),
      history(services),
      closings(services),
      credits(services),
      purchases(services),
      templates(services),
      reports(services, inbox.notify),
    ],
    authenticate: account.authenticate,
  };
}
