import type { Teammate } from '@set-defteri/domain/team';
import { useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Fact, Group, Money } from '../../../ui';
import { useSettlement } from '../panel/standing';
import { strings } from '../panel/strings';

export function SettlementFact({ teammate }: { teammate: Teammate }) {
  const t = useStrings(strings);
  const { label, amount } = useSettlement(teammate);
  if (!useOpenProject().complete) return <Fact label={t('toSettle')}>{t('arriving')}</Fact>;
  return (
    <Fact label={label} strong>
      <Money amount={amount} />
    </Fact>
  );
}

export function Figures({ teammate }: { teammate: Teammate }) {
  const t = useStrings(strings);
  const { complete } = useOpenProject();
  return (
    <Group>
      {complete &&
        (['spent', 'advanceBalance'] as const).map((key) => (
          <Fact key={key} label={t(key)}>
            <Money amount={teammate[key]} />
          </Fact>
        ))}
      <SettlementFact teammate={teammate} />
    </Group>
  );
}
