import type { Ports } from '../../ports';
import { camera } from './camera';
import { DatePicker } from './date-picker';
import { device } from './device';
import { filePicker } from './file-picker';
import { links } from './links';
import { createMonitor } from './monitor';
import { createNavigator } from './navigator';
import { notifications } from './notifications';
import { openPhotoStore } from './photo-store';
import { shortcuts } from './shortcuts';
import { openStorage } from './storage';
import { createTabs } from './tabs';
import { transfers } from './transfers';

export const browserPorts = (serverUrl: string): Ports => ({
  serverUrl,
  navigator: createNavigator(),
  device,
  openStorage,
  openPhotoStore,
  tokenVault: null,
  tabs: createTabs(),
  camera,
  filePicker,
  transfers,
  notifications,
  purchases: null,
  links,
  shortcuts,
  DatePicker,
  monitor: createMonitor(serverUrl),
});
