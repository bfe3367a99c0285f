import type { NotificationData, Notifications } from '../../ports/notifications';

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' } as const;

const tapListeners = new Set<(data: NotificationData) => void>();

// Browsers on phones show notifications only from a service worker. There the inbox and the phone app do the job.
const isSupported = () => 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

export const notifications: Notifications = {
  permission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'denied'),
  requestPermission: async () => (isSupported() ? PERMISSIONS[await Notification.requestPermission()] : 'denied'),

  async show({ id, title, body, data }) {
    if (!isSupported() || Notification.permission !== 'granted') return;
    const shown = new Notification(title, { body, tag: id });
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      for (const listener of tapListeners) listener(data);
    });
  },

  watchTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  watchPushAddress: () => () => {},
};
