import { isOwner } from '@set-defteri/domain/books';
import { addDays, startOfWeek, type Day } from '@set-defteri/domain/calendar';
import { lira } from '@set-defteri/domain/money';
import { spentInWeekOf, spentOnDay } from '@set-defteri/domain/projects';
import { useStrings } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Frame, Group, Money, Section, Stack, Stat } from '../../../ui';
import { BudgetGauge } from '../budget-gauge';
import { StatusTag } from '../status-tag';
import { AnalyticsLink } from './analytics-link';
import { strings } from './strings';

/** From here on, two figures side by side fit a phone only in the smaller type. */
const LONG_AMOUNT = lira(10_000_000);

function Budget({ large }: { large?: boolean }) {
  const view = useOpenProject();
  return <BudgetGauge view={view} large={large} tag={<StatusTag view={view} />} />;
}

export const BudgetFrame = () => (
  <Frame>
    <Budget large />
  </Frame>
);

export function RecentSpending() {
  const t = useStrings(strings);
  const { project, me, totals } = useOpenProject();
  const { push } = useNavigation();
  const today = useToday();
  const monday = startOfWeek(today);
  const thisWeek = spentInWeekOf(totals, today);
  const variant = thisWeek < LONG_AMOUNT ? 'figure' : 'digits';
  // A member's list holds only their own rows, which would not add up to these figures.
  const opening = (from: Day, to: Day) =>
    isOwner(me) ? () => push({ name: 'expenses', projectId: project.id, from, to }) : undefined;

  return (
    <Group across>
      <Stat label={t('today')} onPress={opening(today, today)}>
        <Money testID="spent-today" variant={variant} amount={spentOnDay(totals, today)} />
      </Stat>
      <Stat label={t('thisWeek')} onPress={opening(monday, addDays(monday, 6))}>
        <Money testID="spent-this-week" variant={variant} amount={thisWeek} />
      </Stat>
    </Group>
  );
}

export function ProjectSpending() {
  const t = useStrings(strings);
  return (
    <Section title={t('wholeProject')} action={<AnalyticsLink />} gap={8}>
      <Group>
        <Stack pad={16}>
          <Budget />
        </Stack>
      </Group>
      <RecentSpending />
    </Section>
  );
}
