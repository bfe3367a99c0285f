import { kurus, type Kurus } from '@set-defteri/domain/money';
import { percentSpent, totalSpent } from '@set-defteri/domain/projects';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '../../core/i18n';
import type { ProjectView } from '../../core/services';
import { Meter, Money, Row, Stack, Text } from '../../ui';
import { strings } from './strings';

interface BudgetGaugeProps {
  view: ProjectView;
  large?: boolean;
  tag?: ReactNode;
}

/** What a project has spent, on a meter between its budget and what is left. */
export function BudgetGauge({ view: { project, totals }, large, tag }: BudgetGaugeProps) {
  const t = useStrings(strings);
  const format = useFormat();
  const { totalBudget: budget, currency } = project;
  const spent = totalSpent(totals);
  const percent = percentSpent(spent, budget);
  const over = spent > budget;

  const end = (label: string, amount: Kurus, align: 'start' | 'end', alarming?: boolean) => (
    <Stack align={align}>
      <Text variant="caption">{label}</Text>
      <Money variant="digits" amount={amount} currency={currency} tone={alarming ? 'danger' : 'text'} />
    </Stack>
  );

  return (
    <Stack gap={8}>
      <Stack gap={large ? 4 : 0}>
        <Row justify="between" wrap>
          <Text variant={large ? 'label' : 'caption'}>
            {percent === null ? t('spent') : t('spentShare', { percent: format.percent(percent) })}
          </Text>
          {tag}
        </Row>
        <Money testID="project-spent" variant={large ? 'hero' : 'figure'} amount={spent} currency={currency} />
      </Stack>
      {percent !== null && (
        <>
          <Meter label={t('budgetUsed')} spent={spent} budget={budget} tickHeight={large ? 18 : 10} />
          <Row justify="between" wrap>
            {end(t(over ? 'over' : 'left'), kurus(Math.abs(budget - spent)), 'start', over)}
            {end(t('budget'), budget, 'end')}
          </Row>
        </>
      )}
    </Stack>
  );
}
