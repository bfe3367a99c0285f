import { trendsOf } from '@set-defteri/domain/analytics';
import { isOwner } from '@set-defteri/domain/books';
import { useMemo } from 'react';
import { useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useExpenses, useToday } from '../../core/services';
import { SECTION_ICONS, SyncBadge, useNavigation, useOpenProject } from '../../core/shell';
import { Banner, Button, EmptyState, Panes, Screen, Stack, Text } from '../../ui';
import { WholeBooks } from '../advances/whole-books';
import { PeriodChip } from '../expenses/list/period-chip';
import { Breakdown } from './breakdown';
import { CategoryBudgets } from './category-budgets';
import { Bars, Line } from './charts/marks';
import { Overview } from './overview';
import { strings } from './strings';
import { TrendSection } from './trend-section';
import { VatSection } from './vat-section';

function NothingSpent() {
  const t = useStrings(strings);
  const { project, me } = useOpenProject();
  const { push } = useNavigation();
  const add = () => push({ name: 'newExpense', projectId: project.id });
  return (
    <EmptyState
      icon={SECTION_ICONS.analytics}
      title={t('emptyTitle')}
      message={t(isOwner(me) ? 'emptyMessage' : 'ownEmptyMessage')}
    >
      {!project.archived && <Button kind="primary" label={t('add')} onPress={add} />}
    </EmptyState>
  );
}

function Figures({ route }: { route: Route<'analytics'> }) {
  const { projectId, by, from, to } = route;
  const t = useStrings(strings);
  const { me } = useOpenProject();
  const { replace } = useNavigation();
  const expenses = useExpenses(projectId);
  const today = useToday();
  const trends = useMemo(() => trendsOf(expenses, today), [expenses, today]);
  const period = useMemo(() => ({ from, to }), [from, to]);
  if (trends.total.count === 0) {
    return (
      <>
        <NothingSpent />
        <CategoryBudgets />
      </>
    );
  }

  // The padding gives back the room that a section takes from a quiet button.
  const periodChip = (
    <Stack padX={8} padY={12}>
      <PeriodChip {...period} onChange={(change) => replace({ ...route, ...change })} />
    </Stack>
  );
  const inPeriod = { expenses, period, periodChip };

  return (
    <>
      {!isOwner(me) && <Banner tone="muted" message={t('onlyOwn')} />}
      <Overview {...{ expenses, trends }} />
      <Panes>
        <TrendSection unit="Day" trend={trends.daily} Marks={Line} />
        <TrendSection unit="Week" trend={trends.weekly} Marks={Bars} />
      </Panes>
      <Panes>
        <Breakdown {...inPeriod} by={by} onChange={(dimension) => replace({ ...route, by: dimension })} />
        <Stack gap={24}>
          <VatSection {...inPeriod} />
          <CategoryBudgets offered />
        </Stack>
      </Panes>
      <Text variant="caption">{t('rule')}</Text>
    </>
  );
}

export default function AnalyticsScreen(route: Route<'analytics'>) {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  return (
    <WholeBooks title={t('title')}>
      <Screen title={t('title')} subtitle={project.name} actions={<SyncBadge />}>
        <Figures route={route} />
      </Screen>
    </WholeBooks>
  );
}
