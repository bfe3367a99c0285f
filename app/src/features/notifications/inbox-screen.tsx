import { markNotificationsRead, type Notification } from '@set-defteri/domain/notifications';
import { useEffect, useMemo, useState } from 'react';
import { useStrings } from '../../core/i18n';
import { useAccount, useEndpointMutation, useInbox, useOffline } from '../../core/services';
import { AwaitingSync, SECTION_ICONS } from '../../core/shell';
import { EmptyState, Group, OfflineBanner, Screen, useScreenActive } from '../../ui';
import { NotificationRow } from './notification-row';
import { strings } from './strings';

/** Looking at the inbox reads it. Answers with the ids that were unread, which keep their mark for this visit. */
function useReading(inbox: Notification[], isConnected: boolean): string[] {
  const { mutate } = useEndpointMutation(markNotificationsRead);
  const active = useScreenActive();
  const unread = useMemo(() => inbox.filter(({ read }) => !read).map(({ id }) => id), [inbox]);
  const [marked, setMarked] = useState(unread);
  if (unread.some((id) => !marked.includes(id))) setMarked([...marked, ...unread]);

  useEffect(() => {
    if (active && isConnected && unread.length > 0) mutate({ body: { ids: unread } });
  }, [active, isConnected, unread, mutate]);
  return marked;
}

function NoNotifications() {
  const t = useStrings(strings);
  if (useAccount())
    return <EmptyState icon={SECTION_ICONS.inbox} title={t('emptyTitle')} message={t('emptyMessage')} />;
  return <AwaitingSync />;
}

export default function InboxScreen() {
  const t = useStrings(strings);
  const inbox = useInbox();
  const offline = useOffline();
  const newIds = useReading(inbox, !offline);

  return (
    <Screen title={t('title')} layout="form">
      {inbox.length === 0 ? (
        <NoNotifications />
      ) : (
        <>
          {offline && <OfflineBanner message={t('offline')} />}
          <Group>
            {inbox.map((notification) => (
              <NotificationRow
                key={notification.id}
                notification={notification}
                isNew={newIds.includes(notification.id)}
              />
            ))}
          </Group>
        </>
      )}
    </Screen>
  );
}
