import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { SIZE, Tag, Touchable, useAction, type TagProps } from '../../ui';
import { useStrings } from '../i18n';
import { useSyncStatus } from '../services';
import { useApp } from './app-context';
import { strings } from './strings';

/** Synced, pending or in error. A tap syncs now and says how that went, or opens what was refused. */
export function SyncBadge() {
  const t = useStrings(strings);
  const { services, navigation, feedback } = useApp();
  const { badge, pending, needsAttention, fault } = useSyncStatus();
  const offline = fault === 'offline';
  const tags: Record<typeof badge, TagProps> = {
    synced: offline ? { label: t('offline'), icon: CloudOff } : { label: t('synced'), icon: CloudCheck },
    pending: { label: t('pending', { count: pending }), icon: offline ? CloudOff : CloudUpload, tone: 'warning' },
    error: { label: t('syncError'), icon: CircleAlert, tone: 'danger' },
  };

  const [explain, busy] = useAction(async () => {
    if (needsAttention > 0) return navigation.push({ name: 'attention' });
    await services.workspace().syncNow();
    const latest = services.state.getState().fault;
    if (latest && latest !== 'offline') feedback.showFailure(latest);
    else feedback.toast(t(latest ? 'keptOffline' : 'upToDate'));
  });

  return (
    <Touchable testID="sync-badge" aria-busy={busy} onPress={explain} style={styles.target}>
      <Tag {...tags[badge]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, justifyContent: 'center', paddingHorizontal: 8, borderRadius: SIZE.radius },
});
