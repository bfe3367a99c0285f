import { isOwner } from '@set-defteri/domain/books';
import { useStrings } from '../../../core/i18n';
import { Slot, SyncBadge, useOpenProject } from '../../../core/shell';
import { Banner, Panes, ProgressBar, Screen, Stack, useWide } from '../../../ui';
import { AttentionBanner } from '../../attention/attention-banner';
import { ArchivedBanner } from '../archived-banner';
import { CashFrame, CashRows } from './cash';
import { LatestExpenses } from './latest-expenses';
import { QuickActions } from './quick-actions';
import { BudgetFrame, ProjectSpending, RecentSpending } from './spending';
import { strings } from './strings';
import { TopCategories } from './top-categories';
import { WaitingForYou } from './waiting-for-you';

/** An owner's home is about the budget, and a member's about the cash in their pocket. */
export default function HomeScreen() {
  const t = useStrings(strings);
  const wide = useWide();
  const { project, me, progress } = useOpenProject();
  const owner = isOwner(me);
  const waiting = (
    <>
      <AttentionBanner />
      <WaitingForYou />
      <Slot name="homeNotices" props={{ projectId: project.id }} />
    </>
  );

  return (
    <Screen title={project.name} actions={<SyncBadge />}>
      <ArchivedBanner />
      {progress && (
        <Banner message={t('downloading')}>
          <ProgressBar label={t('downloading')} {...progress} />
        </Banner>
      )}
      <Panes>
        <Stack gap={24}>
          <Stack gap={16}>
            {owner ? <BudgetFrame /> : <CashFrame />}
            <Stack gap={8}>
              {owner && <RecentSpending />}
              {owner && <CashRows />}
              <QuickActions />
            </Stack>
          </Stack>
          {!wide && waiting}
          {owner ? <TopCategories count={wide ? 5 : 3} /> : <ProjectSpending />}
        </Stack>
        <Stack gap={24}>
          {wide && waiting}
          <LatestExpenses count={wide ? 7 : 5} />
        </Stack>
      </Panes>
    </Screen>
  );
}
