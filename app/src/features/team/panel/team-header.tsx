import { rosterTotals, type Teammate } from '@set-defteri/domain/team';
import { useStrings } from '../../../core/i18n';
import { useOffline } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { Banner, Fact, Group, Money, OfflineBanner, ProgressBar, Stack, Stat, useWide } from '../../../ui';
import { ArchivedBanner } from '../../projects/archived-banner';
import { strings } from './strings';

function Totals({ teammates }: { teammates: Teammate[] }) {
  const t = useStrings(strings);
  const wide = useWide();
  const Total = wide ? Stat : Fact;
  const totals = rosterTotals(teammates);
  return (
    <Group across={wide}>
      {(['spent', 'dueFromCrew', 'owedToCrew'] as const).map((key) => (
        <Total key={key} label={key === 'spent' ? t('spentBy', totals) : t(key)}>
          <Money amount={totals[key]} />
        </Total>
      ))}
    </Group>
  );
}

/** What holds for the whole panel, and the totals of those who are listed. */
export function TeamHeader({ teammates }: { teammates: Teammate[] }) {
  const t = useStrings(strings);
  const { complete, progress } = useOpenProject();
  const offline = useOffline();
  return (
    <Stack gap={12} padX={useWide() ? 0 : 16} style={{ paddingBottom: 12 }}>
      <ArchivedBanner />
      {offline && <OfflineBanner message={t('offline')} />}
      {progress && (
        <Banner message={t('arriving')}>
          <ProgressBar label={t('arriving')} {...progress} />
        </Banner>
      )}
      {complete && teammates.some(({ hasBooks }) => hasBooks) && <Totals teammates={teammates} />}
    </Stack>
  );
}
