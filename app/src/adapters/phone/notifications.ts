import { NotificationEvent } from '@set-defteri/domain/notifications';
import type { PushMessage } from '@set-defteri/domain/push';
import { Platform } from 'react-native';
import { Notifications as Native, type Notification } from 'react-native-notifications';
import * as z from 'zod';
import type { NotificationData, Notifications } from '../../ports/notifications';
import type { Storage } from '../../ports/storage';
import { createNotificationPermission } from './notification-permission';

/** MainApplication.kt creates it, with its name in the phone's language. */
const ANDROID_CHANNEL = 'activity';

const Data = z.object({
  notificationId: z.string(),
  event: NotificationEvent,
  projectId: z.string(),
  subjectId: z.string(),
});

/** Android nests a local notification's payload when its tap reaches a running activity. */
const dataOf = ({ payload }: Notification) => Data.safeParse(payload.pushNotification ?? payload).data;

function post({ id, title, body, data }: PushMessage) {
  const payload = { ...data, title, body, local: true, android_channel_id: ANDROID_CHANNEL };
  // The native side reads a flat payload, whatever the types say, and wants an id that fits 32 bits.
  Native.postLocalNotification(payload as unknown as Notification, Number.parseInt(id.slice(-7), 16));
}

function collectTaps(): Notifications['watchTaps'] {
  const listeners = new Set<(data: NotificationData) => void>();
  let latestId: string | undefined;
  let unheard: NotificationData | undefined;

  const tapped = (notification: Notification | undefined) => {
    const data = notification && dataOf(notification);
    // The tap that starts the app can arrive both ways.
    if (!data || data.notificationId === latestId) return;
    latestId = data.notificationId;
    if (listeners.size === 0) unheard = data;
    for (const listener of listeners) listener(data);
  };
  void Native.getInitialNotification().then(tapped);
  Native.events().registerNotificationOpened((notification, complete) => {
    complete();
    tapped(notification);
  });

  return (listener) => {
    listeners.add(listener);
    if (unheard) listener(unheard);
    unheard = undefined;
    return () => listeners.delete(listener);
  };
}

export function createNotifications(storage: Storage): Notifications {
  const { permission, requestPermission } = createNotificationPermission(storage);
  const shownIds = new Set<string>();
  const claim = (id: string) => shownIds.size < shownIds.add(id).size;

  // In an open app iOS asks whether to show each notification, our own too, and Android shows no push.
  Native.events().registerNotificationReceivedForeground((notification, present) => {
    const { local, 'gcm.notification.title': title, 'gcm.notification.body': body } = notification.payload;
    const data = dataOf(notification);
    const isNewPush = data !== undefined && claim(data.notificationId);
    if (isNewPush && Platform.OS === 'android') post({ id: data.notificationId, title, body, data });
    present({ alert: isNewPush || Boolean(local), sound: false, badge: false });
  });

  async function fetchAddress() {
    // On iOS registering would itself ask for permission.
    if ((await permission()) === 'granted') Native.registerRemoteNotifications();
  }

  return {
    permission,
    requestPermission: () => requestPermission().finally(fetchAddress),
    async show(message) {
      if ((await permission()) === 'granted' && claim(message.id)) post(message);
    },
    watchTaps: collectTaps(),
    watchPushAddress(listener) {
      const subscription = Native.events().registerRemoteNotificationsRegistered(({ deviceToken }) =>
        listener({ service: Platform.OS === 'ios' ? 'apns' : 'fcm', token: deviceToken }),
      );
      void fetchAddress();
      return () => subscription.remove();
    },
  };
}
