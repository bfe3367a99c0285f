import { INBOX_LENGTH, type Notification } from '@set-defteri/domain/notifications';
import { pushMessage } from '@set-defteri/domain/push';
import type { Workspace } from '../../core/services';
import type { App } from '../../core/shell';
import { notificationChoice } from '../settings/notification-choice';
import { getsPushes } from './remote-push';

/** After a long absence, the rest wait in the inbox. */
const MOST_AT_ONCE = 3;
/** The device knows the server's clock only to within this. */
const CLOCK_DOUBT_MS = 30_000;
const HIDDEN_POLL_MS = 60_000;

/** Those that no tab of this device has met before. The inbox that a device first finds is history, not news. */
async function claimNew(workspace: Workspace, inbox: Notification[]): Promise<Notification[]> {
  let claimed: Notification[] = [];
  await workspace.shelf<string[]>('notifications-met').update('here', (met) => {
    if (!met) return inbox.map(({ id }) => id);
    claimed = inbox.filter(({ id }) => !met.includes(id));
    // More than one inbox's worth, because another tab may still hold an older one.
    return claimed.length === 0 ? met : [...claimed.map(({ id }) => id), ...met].slice(0, 2 * INBOX_LENGTH);
  });
  return claimed;
}

/** Shows what sync brings to the inbox as local notifications, each once. */
export function announceNews({ ports: { notifications, device }, services: { state } }: App, workspace: Workspace) {
  let inFrontSince = Infinity;
  const cameWhileAway = ({ createdAt }: Notification) => createdAt < inFrontSince + CLOCK_DOUBT_MS;
  const mayShow = async () =>
    (await notifications.permission()) === 'granted' && (await notificationChoice(workspace).isOn());

  const announcer = workspace.loop(async () => {
    const { user, account, inbox } = state.getState();
    if (!user || !account) return null;
    const unread = (await claimNew(workspace, inbox)).filter(({ read }) => !read);
    if (unread.length === 0 || !(await mayShow())) return null;

    // The system has shown those that were pushed to a closed app.
    const unshown = (await getsPushes(workspace)) ? unread.filter((one) => !cameWhileAway(one)) : unread;
    for (const one of unshown.slice(0, MOST_AT_ONCE).reverse())
      await notifications.show(pushMessage(one, user.language));
    return null;
  });

  // Sync rests in a hidden tab, which is when a notification is of most use, and a browser gets no push.
  const lookout = workspace.loop(async () => {
    if (inFrontSince < Infinity || !(await mayShow()) || (await getsPushes(workspace))) return null;
    await workspace.syncNow();
    return HIDDEN_POLL_MS;
  });

  async function noteForeground(isInFront: boolean) {
    // The clock's correction is on disk.
    await workspace.opened;
    inFrontSince = isInFront ? workspace.now() : Infinity;
    await lookout.wake();
  }

  const stops = [
    announcer.stop,
    lookout.stop,
    device.watchForeground((isInFront) => void noteForeground(isInFront)),
    state.subscribe((now, before) => now.inbox !== before.inbox && void announcer.wake()),
  ];
  return () => stops.forEach((stop) => stop());
}
