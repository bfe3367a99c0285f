import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Linking, Platform } from 'react-native';
import { useStrings } from '../../core/i18n';
import { useServices } from '../../core/services';
import { usePorts } from '../../core/shell';
import { ListRow, Switch, Text, useFeedback } from '../../ui';
import { notificationChoice } from './notification-choice';
import { strings } from './strings';

// A page cannot open its browser's settings.
const TO_SYSTEM_SETTINGS = Platform.OS !== 'web' && { chevron: true, onPress: () => Linking.openSettings() };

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

  async function choose(on: boolean) {
    if (on) await notifications.requestPermission();
    await notificationChoice(workspace()).set(on);
    await refetch();
  }

  return data?.permission === 'denied' ? (
    <ListRow icon={BellOff} title={t('notifications')} {...TO_SYSTEM_SETTINGS}>
      <Text variant="caption">{t('notificationsBlocked')}</Text>
    </ListRow>
  ) : (
    <Switch
      label={t('notifications')}
      hint={t('notificationsHint')}
      value={data?.permission === 'granted' && data.wanted}
      disabled={!data}
      onChange={(on) => void choose(on).catch(showFailure)}
    />
  );
}
