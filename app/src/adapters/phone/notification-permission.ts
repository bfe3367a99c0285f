import { PermissionsAndroid, Platform } from 'react-native';
import { Notifications } from 'react-native-notifications';
import type { NotificationPermission } from '../../ports/notifications';
import type { Storage } from '../../ports/storage';

const ASKED = 'notifications-asked';
const FIRST_ANDROID_THAT_ASKS = 33;
const POLL_MS = 500;

async function askAndroid() {
  if (Number(Platform.Version) < FIRST_ANDROID_THAT_ASKS) return;
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}

/** A refusal is an event. Consent is one only once Apple has sent a token, which never happens with no signal. */
async function askIos() {
  let denied = false;
  const denial = Notifications.events().registerRemoteNotificationsRegistrationDenied(() => (denied = true));
  const isAnswered = async () => denied || Notifications.isRegisteredForRemoteNotifications();
  Notifications.registerRemoteNotifications();
  while (!(await isAnswered())) await new Promise<void>((resolve) => setTimeout(resolve, POLL_MS));
  denial.remove();
}

/** The library tells only whether notifications are allowed, so we remember having asked. */
export function createNotificationPermission(storage: Storage) {
  async function permission(): Promise<NotificationPermission> {
    if (await Notifications.isRegisteredForRemoteNotifications()) return 'granted';
    return (await storage.getMany([ASKED]))[ASKED] ? 'denied' : 'unasked';
  }

  async function requestPermission() {
    if (Platform.OS === 'android') await askAndroid();
    else if ((await permission()) === 'unasked') await askIos();
    await storage.setMany({ [ASKED]: 'yes' });
    return permission();
  }

  return { permission, requestPermission };
}
