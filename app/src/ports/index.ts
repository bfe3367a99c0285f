import type { Camera } from './camera';
import type { DatePicker } from './date-picker';
import type { Device } from './device';
import type { FilePicker } from './file-picker';
import type { Links } from './links';
import type { Monitor } from './monitor';
import type { Navigator } from './navigator';
import type { Notifications } from './notifications';
import type { OpenPhotoStore } from './photo-store';
import type { Purchases } from './purchases';
import type { Shortcuts } from './shortcuts';
import type { OpenStorage } from './storage';
import type { Tabs } from './tabs';
import type { TokenVault } from './token-vault';
import type { Transfers } from './transfers';

/** All that the app needs of its platform, handed in by an entry point. Null is "this platform has none". */
export interface Ports {
  /** The API's origin, with no trailing slash. */
  serverUrl: string;
  navigator: Navigator;
  device: Device;
  openStorage: OpenStorage;
  openPhotoStore: OpenPhotoStore;
  tokenVault: TokenVault | null;
  tabs: Tabs;
  camera: Camera;
  filePicker: FilePicker;
  transfers: Transfers;
  notifications: Notifications;
  purchases: Purchases | null;
  links: Links;
  shortcuts: Shortcuts | null;
  DatePicker: DatePicker;
  monitor: Monitor;
}
