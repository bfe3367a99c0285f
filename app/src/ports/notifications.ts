import type { PushAddress, PushMessage } from '@set-defteri/domain/push';

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

/** What a notification carries to its tap, whether it was local or a remote push. */
export type NotificationData = PushMessage['data'];

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Shows each id once, even where it also comes by remote push while the app is open, and nothing without
   * permission. A push that came while the app was away was shown by the system, so the caller leaves those out.
   */
  show(message: PushMessage): Promise<void>;
  /** Also calls back with a tap that came before anyone watched, such as the one that started the app. */
  watchTaps(listener: (data: NotificationData) => void): () => void;
  /** Once there is permission, calls back with this device's address and each new one. A browser has none. */
  watchPushAddress(listener: (address: PushAddress) => void): () => void;
}
