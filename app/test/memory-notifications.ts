import { markNotificationsRead } from '@set-defteri/domain/notifications';
import { forgetPushDevice, registerPushDevice } from '@set-defteri/domain/push';
import { getServices } from '@set-defteri/domain/services';

/** A device's notification centre. It remembers nothing for the app: what is shown twice is listed twice. */
export function memoryNotifications({
  permission = 'granted',
  answer = 'granted',
  address = null,
  startedBy = null,
} = {}) {
  const centre = {
    shown: [],
    timesAsked: 0,
    permission: async () => (centre.timesAsked > 0 ? answer : permission),
    requestPermission: async () => (centre.timesAsked++, answer),
    show: async (message) => void centre.shown.push(message),
    watchTaps(listener) {
      centre.tap = ({ data }) => listener(data);
      if (startedBy) centre.tap(startedBy);
      return () => {};
    },
    watchPushAddress(listener) {
      if (address) listener(address);
      return () => {};
    },
  };
  return centre;
}

/** Gives a production's stand-in server an inbox, and a place for one push address. */
export function serveInbox({ server, projectId }, { push = [] } = {}) {
  const inbox = {
    pushAddress: null,
    add(event = 'advance_sent', fields = {}) {
      const about = { event, projectId, projectName: 'Kısa Film', subjectId: null, actorName: 'Selin' };
      const notification = { id: crypto.randomUUID(), createdAt: server.clock.now(), read: false, ...about, ...fields };
      server.notifications = [notification, ...server.notifications];
      return notification;
    },
  };
  server.serve(getServices, () => ({ drive: false, stores: [], push, browserSentryDsn: null }));
  server.serve(registerPushDevice, ({ body }) => void (inbox.pushAddress = body));
  server.serve(forgetPushDevice, () => void (inbox.pushAddress = null));
  server.serve(markNotificationsRead, ({ body: { ids } }) => {
    server.notifications = server.notifications.map((one) => ({ ...one, read: one.read || ids.includes(one.id) }));
  });
  return inbox;
}
