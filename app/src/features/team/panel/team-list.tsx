import type { Kurus } from '@set-defteri/domain/money';
import type { Teammate } from '@set-defteri/domain/team';
import type { ReactElement } from 'react';
import { useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { List, Money, Row, Stack, Text, Touchable } from '../../../ui';
import { StandingTag, useSettlement } from './standing';
import { strings } from './strings';

export interface TeamListProps {
  teammates: Teammate[];
  onOpen: (teammate: Teammate) => void;
  header: ReactElement;
  empty: ReactElement;
}

const Figure = ({ label, amount }: { label: string; amount: Kurus }) => (
  <Row gap={4} align="baseline">
    <Text variant="caption">{label}</Text>
    <Money variant="digits" tone="muted" amount={amount} />
  </Row>
);

function TeammateRow({ teammate, onPress }: { teammate: Teammate; onPress: () => void }) {
  const { name, email, spent, advanceBalance, hasBooks } = teammate;
  const t = useStrings(strings);
  const { complete } = useOpenProject();
  const settlement = useSettlement(teammate);
  return (
    <Touchable onPress={onPress}>
      <Stack gap={8} padX={16} padY={12}>
        <Row gap={12}>
          <Stack gap={2} grow>
            <Text variant="strong" lines={2}>
              {hasBooks ? name : email}
            </Text>
            <StandingTag teammate={teammate} />
          </Stack>
          {complete && hasBooks && (
            <Stack gap={2} align="end">
              {settlement.amount > 0 && <Money amount={settlement.amount} />}
              <Text variant="caption">{settlement.label}</Text>
            </Stack>
          )}
        </Row>
        {complete && (spent !== 0 || advanceBalance !== 0) && (
          <Row gap={4} justify="between" wrap>
            <Figure label={t('spent')} amount={spent} />
            <Figure label={t('advanceBalance')} amount={advanceBalance} />
          </Row>
        )}
      </Stack>
    </Touchable>
  );
}

export const TeamList = ({ teammates, onOpen, ...list }: TeamListProps) => (
  <List
    items={teammates}
    keyOf={({ id }) => id}
    renderItem={(teammate) => <TeammateRow teammate={teammate} onPress={() => onOpen(teammate)} />}
    {...list}
  />
);
