import { markNotificationsRead } from '@set-defteri/domain/notifications';
import type { App } from '../../core/shell';
import { destinationOf } from './destination';

/** A tap opens its screen and counts as reading. Both wait for the launch and a sign-in, if they must. */
export function followTaps({ ports, services, navigation }: App): void {
  const tapped = new Set<string>();
  let markSoon = async () => {};

  services.whileSignedIn((workspace) => {
    const marking = workspace.loop(async () => {
      const ids = [...tapped];
      if (ids.length > 0) await workspace.api.call(markNotificationsRead, { body: { ids } });
      for (const id of ids) tapped.delete(id);
      return null;
    });
    markSoon = marking.wake;
    void markSoon();
    return marking.stop;
  });

  ports.notifications.watchTaps((tap) => {
    navigation.open(destinationOf(tap));
    tapped.add(tap.notificationId);
    void markSoon();
  });
}
