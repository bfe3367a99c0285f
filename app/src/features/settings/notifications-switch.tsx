import { getServices } from '@set-defteri/domain/services';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Linking, Platform } from 'react-native';
import { useStrings } from '../../core/i18n';
import { useEndpoint } from '../../core/services';
import { ListRow, Switch, Text, useFeedback } from '../../ui';
import { strings } from './strings';
import { useNotificationChoice } from './use-notification-choice';

// A page cannot open its browser's settings.
const TO_SYSTEM_SETTINGS = Platform.OS !== 'web' && { chevron: true, onPress: () => Linking.openSettings() };
const PUSH_SERVICE = Platform.select({ ios: 'apns', android: 'fcm' });

export function NotificationsSwitch() {
  const t = useStrings(strings);
  const { showFailure } = useFeedback();
  const { data, choose } = useNotificationChoice();
  const pushIsOff = useEndpoint(getServices).data?.push.every((service) => service !== PUSH_SERVICE);

  return data?.permission === 'denied' ? (
    <ListRow icon={BellOff} title={t('notifications')} {...TO_SYSTEM_SETTINGS}>
      <Text variant="caption">{t('notificationsBlocked')}</Text>
    </ListRow>
  ) : (
    <Switch
      label={t('notifications')}
      hint={[t('notificationsHint'), pushIsOff && t('pushOff')].filter(Boolean).join(' ')}
      value={data?.permission === 'granted' && data.wanted}
      disabled={!data}
      onChange={(on) => void choose(on).catch(showFailure)}
    />
  );
}
