import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useStrings } from '../../core/i18n';
import { useAttention } from '../../core/services';
import { EmptyState, Screen, Text } from '../../ui';
import { RefusedCard } from './refused-card';
import { strings } from './strings';

export default function AttentionScreen() {
  const t = useStrings(strings);
  const entries = useAttention();
  return (
    <Screen title={t('title')} layout="form">
      {entries.length === 0 ? (
        <EmptyState icon={CloudCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <Text tone="muted">{t('intro')}</Text>
      )}
      {entries.map((entry) => (
        <RefusedCard key={entry.command.id} entry={entry} />
      ))}
    </Screen>
  );
}
