export type NotificationPermission = 'granted' | 'denied' | 'unasked';

/** What a notification carries to its tap. A remote push carries the same, and FCM allows only text. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing the same id again replaces the first, in any tab. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface PushAddress {
  service: 'apns' | 'fcm';
  token: string;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Does nothing without permission. */
  show(notification: LocalNotification): Promise<void>;
  /** Also calls back with the tap that started the app. */
  watchTaps(listener: (data: NotificationData) => void): () => void;
  /** Calls back with this device's address for remote push, and again when it changes. A browser has none. */
  watchPushAddress(listener: (address: PushAddress) => void): () => void;
}
