import { getCredits, type CreditEntry, type CreditReason } from '@set-defteri/domain/credits';
import { getServices } from '@set-defteri/domain/services';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useFormat, useStrings } from '../../core/i18n';
import { useAccount, useEndpoint } from '../../core/services';
import { SECTION_ICONS } from '../../core/shell';
import { ErrorState, Frame, Group, ListRow, LoadingState, Screen, Section, Text, type Glyph } from '../../ui';
import { Packs } from './packs';
import { strings } from './strings';

const ICONS: Record<CreditReason, Glyph> = {
  purchase: Coins,
  refund: Undo,
  refund_reversed: Redo,
  gift: Gift,
  report: SECTION_ICONS.reports,
};

function Ledger({ entries }: { entries: CreditEntry[] }) {
  const t = useStrings(strings);
  const { instant } = useFormat();
  return (
    <Section title={t('ledger')}>
      <Group>
        {entries.length === 0 && <ListRow icon={Coins} title={t('noEntries')} detail={t('noEntriesDetail')} />}
        {entries.map(({ reason, change, createdAt }, index) => (
          <ListRow
            key={entries.length - index}
            testID="credit-entry"
            icon={ICONS[reason]}
            title={t(reason)}
            detail={instant(createdAt)}
            trailing={
              <Text variant="figure" tone={change > 0 ? 'good' : 'text'}>
                {[change > 0 ? '+' : '', change].join('')}
              </Text>
            }
          />
        ))}
      </Group>
    </Section>
  );
}

export default function CreditsScreen() {
  const t = useStrings(strings);
  const services = useEndpoint(getServices);
  const { data: credits, error: creditsError, refetch } = useEndpoint(getCredits);
  const error = creditsError ?? services.error;

  // A sync is what tells of a pack that was bought on another device.
  const synced = useAccount()?.credits;
  const fetched = credits?.balance;
  useEffect(() => {
    if (fetched !== undefined && synced !== fetched) void refetch();
  }, [synced, fetched, refetch]);
  const balance = fetched ?? synced ?? 0;

  return (
    <Screen title={t('title')} layout="form">
      <Frame gap={4} padY={20}>
        <Text variant="label">{t('balance')}</Text>
        <Text testID="credit-balance" variant="hero">
          {balance}
        </Text>
        <Text tone="muted">{t(balance < 0 ? 'owing' : 'worth')}</Text>
      </Frame>
      {credits && services.data ? (
        <>
          <Packs stores={services.data.stores} />
          <Ledger entries={credits.entries} />
        </>
      ) : error ? (
        <ErrorState error={error} onRetry={() => Promise.all([refetch(), services.refetch()])} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
