import { runwayOf, type Pace, type Trends } from '@set-defteri/domain/analytics';
import { isOwner, vatSpentOn, type Expense } from '@set-defteri/domain/books';
import { crewCashOf } from '@set-defteri/domain/closings';
import { subtract, sumOf, type Kurus } from '@set-defteri/domain/money';
import { useMemo } from 'react';
import { useFormat, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Fact, Frame, Group, Money, Panes, Text, Touchable, useWide } from '../../ui';
import { BudgetFrame } from '../projects/home/spending';
import { strings } from './strings';
import { useOpenBehind } from './use-open-behind';

/** An end this near is worth a warning's colour. */
const SOON_DAYS = 7;

function RunwayFact({ left, pace }: { left: Kurus; pace: Pace }) {
  const t = useStrings(strings);
  const format = useFormat();
  const runway = runwayOf(left, pace);
  return (
    <Fact label={t('runway')} testID="runway">
      {runway.kind === 'ends' ? (
        <Text variant="strong" tone={runway.days <= SOON_DAYS ? 'warning' : 'text'}>
          {t('ends', { day: format.shortDay(runway.day), count: runway.days })}
        </Text>
      ) : (
        <Text variant="strong" tone={runway.kind === 'used_up' ? 'danger' : 'text'}>
          {t(runway.kind)}
        </Text>
      )}
    </Fact>
  );
}

function CrewCashFact() {
  const t = useStrings(strings);
  const { project, books } = useOpenProject();
  const { push } = useNavigation();
  const { held } = useMemo(() => crewCashOf(books), [books]);
  return (
    <Fact label={t('crewHolds')} onPress={() => push({ name: 'advances', projectId: project.id, tab: 'given' })}>
      <Money amount={held} />
    </Fact>
  );
}

/** The headline figures: the project's for an owner, and their own for a member. */
export function Overview({ expenses, trends: { total, pace } }: { expenses: readonly Expense[]; trends: Trends }) {
  const t = useStrings(strings);
  const open = useOpenBehind();
  const { project, me } = useOpenProject();
  const vat = useMemo(() => sumOf(expenses, vatSpentOn), [expenses]);
  const owner = isOwner(me);

  return (
    <Panes gap={useWide() ? 32 : 16} align="center">
      <Touchable onPress={() => open(total)}>
        {owner ? (
          <BudgetFrame />
        ) : (
          <Frame gap={4}>
            <Text variant="label">{t('ownSpending')}</Text>
            <Money variant="hero" amount={total.amount} />
          </Frame>
        )}
      </Touchable>
      <Group>
        {owner && project.totalBudget > 0 && (
          <RunwayFact left={subtract(project.totalBudget, total.amount)} pace={pace} />
        )}
        <Fact label={t('pace', { count: pace.days })} onPress={() => open(pace)}>
          <Money amount={pace.perDay} />
        </Fact>
        <Fact label={t('totalVat')} onPress={() => open(total)}>
          <Money testID="total-vat" amount={vat} />
        </Fact>
        {owner && <CrewCashFact />}
      </Group>
    </Panes>
  );
}
