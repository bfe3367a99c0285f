import type { Side } from '@set-defteri/domain/advances';
import { cashOf, type CashPosition } from '@set-defteri/domain/closings';
import type { Kurus } from '@set-defteri/domain/money';
import { useStrings } from '../../../core/i18n';
import { Frame, Money, Row, Text } from '../../../ui';
import type { Balances } from './balances';
import { strings } from './strings';

type Label = keyof typeof strings.tr;
type Figure = [label: Label, amount: Kurus];

/** What is owed leads once no cash is left. */
function inOrder({ held, owed }: CashPosition, heldLabel: Label, owedLabel: Label): [Figure, Figure?] {
  if (owed === 0) return [[heldLabel, held]];
  const owing: Figure = [owedLabel, owed];
  return held === 0 ? [owing] : [[heldLabel, held], owing];
}

function figuresOn(side: Side, { own, crew }: NonNullable<Balances>): [Figure, Figure?] {
  if (side === 'received') return inOrder(cashOf(own), 'youHold', 'owedToYou');
  return crew ? inOrder(crew, 'crewHolds', 'owedToCrew') : [['handedOn', own.handedOn]];
}

export function BalanceFrame({ side, balances }: { side: Side; balances: Balances }) {
  const t = useStrings(strings);
  if (!balances) {
    return (
      <Frame tone="muted" padY={32}>
        <Text tone="muted">{t('arriving')}</Text>
      </Frame>
    );
  }
  const [[label, amount], second] = figuresOn(side, balances);
  return (
    <Frame gap={4} padY={20}>
      <Text variant="label">{t(label)}</Text>
      <Money testID={`${side}-balance`} variant="hero" amount={amount} />
      {second && (
        <Row gap={8} wrap>
          <Text tone="muted">{t(second[0])}</Text>
          <Money amount={second[1]} />
        </Row>
      )}
    </Frame>
  );
}
