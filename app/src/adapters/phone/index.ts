import type { Ports } from '../../ports';
import { camera } from './camera';
import { DatePicker } from './date-picker';
import { createDevice } from './device';
import { filePicker } from './file-picker';
import { createLinks } from './links';
import { createMonitor } from './monitor';
import { createNotifications } from './notifications';
import { openPhotoStore } from './photo-store';
import { createPurchases } from './purchases';
import { createSingleTab } from './single-tab';
import { openStorage } from './storage';
import { createTokenVault } from './token-vault';
import { transfers } from './transfers';

export { createNavigator } from './navigator';

export function createPhonePorts({
  serverUrl,
  sentryDsn,
}: {
  serverUrl: string;
  sentryDsn: string;
}): Omit<Ports, 'navigator'> {
  return {
    // First, so that it hears of a fault in starting the others.
    monitor: createMonitor(sentryDsn),
    serverUrl,
    device: createDevice(),
    openStorage,
    openPhotoStore,
    tokenVault: createTokenVault(serverUrl),
    tabs: createSingleTab(),
    camera,
    filePicker,
    transfers,
    notifications: createNotifications(openStorage('phone')),
    purchases: createPurchases(),
    links: createLinks(serverUrl),
    shortcuts: null,
    DatePicker,
  };
}
