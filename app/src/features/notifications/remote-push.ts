import { forgetPushDevice, registerPushDevice, type PushAddress } from '@set-defteri/domain/push';
import { getServices } from '@set-defteri/domain/services';
import type { Workspace } from '../../core/services';
import type { Notifications } from '../../ports/notifications';
import { notificationChoice } from '../settings/notification-choice';

const pushShelf = (workspace: Workspace) => workspace.shelf<boolean>('notifications-pushed');

/** Whether the server pushes to this device. It is kept on disk, since it matters most at a cold start. */
export const getsPushes = async (workspace: Workspace) => (await pushShelf(workspace).readAll())[0] ?? false;

async function tellServer(workspace: Workspace, address: PushAddress): Promise<boolean> {
  const { api } = workspace;
  if (!(await notificationChoice(workspace).isOn())) {
    await api.call(forgetPushDevice);
    return false;
  }
  const { push } = await api.call(getServices);
  await api.call(registerPushDevice, { body: address });
  return push.includes(address.service);
}

/** The server has this phone's address for as long as the person wants notifications. Signing out drops it there. */
export function keepPushRegistered(notifications: Notifications, workspace: Workspace): () => void {
  let address: PushAddress | undefined;
  const registration = workspace.loop(async () => {
    if (address) await pushShelf(workspace).put('here', await tellServer(workspace, address));
    return null;
  });

  const stops = [
    registration.stop,
    notificationChoice(workspace).watch(() => void registration.wake()),
    notifications.watchPushAddress((latest) => {
      address = latest;
      void registration.wake();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
