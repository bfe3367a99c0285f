import { vatByRate } from '@set-defteri/domain/analytics';
import { useMemo } from 'react';
import { useStrings } from '../../core/i18n';
import { Fact, Group, ListRow, Money, Section } from '../../ui';
import { useRateName } from '../expenses/filter-names';
import type { InPeriod } from './breakdown';
import { strings } from './strings';
import { useOpenBehind } from './use-open-behind';

export function VatSection({ expenses, period, periodChip }: InPeriod) {
  const t = useStrings(strings);
  const rateName = useRateName();
  const open = useOpenBehind();
  const { total, rates } = useMemo(() => vatByRate(expenses, period), [expenses, period]);
  return (
    <Section title={t('vatByRate')} action={periodChip}>
      <Group>
        {rates.map((rate) => (
          <ListRow
            key={rate.key}
            title={rateName(rate.key)}
            detail={t('count', { count: rate.count })}
            trailing={<Money amount={rate.amount} />}
            onPress={() => open(rate)}
          />
        ))}
        <Fact strong label={t('allRates')} onPress={() => open(total)}>
          <Money amount={total.amount} />
        </Fact>
      </Group>
    </Section>
  );
}
