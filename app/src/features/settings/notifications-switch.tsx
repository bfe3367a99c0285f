import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import { useStrings } from '../../core/i18n';
import { useServices } from '../../core/services';
import { usePorts } from '../../core/shell';
import { Switch, useFeedback } from '../../ui';
import { notificationChoice } from './notification-choice';
import { strings } from './strings';

export function NotificationsSwitch() {
  const t = useStrings(strings);
  const { workspace } = useServices();
  const { notifications } = usePorts();
  const { showFailure } = useFeedback();
  // As a query, it is read again when the person comes back from the system's settings.
  const { data, refetch } = useQuery({
    queryKey: ['notification-choice'],
    queryFn: async () => ({
      permission: await notifications.permission(),
      wanted: await notificationChoice(workspace()).isOn(),
    }),
  });
  const blocked = data?.permission === 'denied';

  async function choose(on: boolean) {
    if (on) await (blocked ? Linking.openSettings() : notifications.requestPermission());
    await notificationChoice(workspace()).set(on);
    await refetch();
  }

  return (
    <Switch
      label={t('notifications')}
      hint={t(blocked ? 'notificationsBlocked' : 'notificationsHint')}
      value={data?.permission === 'granted' && data.wanted}
      // A page cannot open its browser's settings.
      disabled={!data || (blocked && Platform.OS === 'web')}
      onChange={(on) => void choose(on).catch(showFailure)}
    />
  );
}
