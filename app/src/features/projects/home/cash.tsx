import { cashOf, statementOf } from '@set-defteri/domain/closings';
import { useStrings } from '../../../core/i18n';
import { useBooks, type ProjectView } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Fact, Frame, Group, Money, Row, Text } from '../../../ui';
import { strings } from './strings';

const UNKNOWN = '…';

/** Null until every row is here: part of the books would give a wrong balance. */
const ownCash = ({ books, me, complete }: ProjectView) => (complete ? cashOf(statementOf(books, me.id)) : null);

export function CashFrame() {
  const t = useStrings(strings);
  const cash = useBooks(useOpenProject().project.id, ownCash);
  // What is owed leads once no cash is left.
  const lead = cash?.owed && !cash.held ? 'owed' : 'held';
  return (
    <Frame gap={4} padY={20}>
      <Text variant="label">{t(lead === 'held' ? 'cashHeld' : 'owedToYou')}</Text>
      {cash ? (
        <Money testID={`cash-${lead}`} variant="hero" amount={cash[lead]} />
      ) : (
        <Text variant="hero" tone="muted">
          {UNKNOWN}
        </Text>
      )}
      {cash && cash.owed > 0 && lead === 'held' && (
        <Row gap={8} wrap>
          <Text tone="muted">{t('owedToYou')}</Text>
          <Money testID="cash-owed" amount={cash.owed} />
        </Row>
      )}
    </Frame>
  );
}

/** For an owner, who seldom holds any. */
export function CashRows() {
  const t = useStrings(strings);
  const { project, me } = useOpenProject();
  const { push } = useNavigation();
  const cash = useBooks(project.id, ownCash);
  if (!cash?.held && !cash?.owed) return null;
  const openStatement = () => push({ name: 'statement', projectId: project.id, membershipId: me.id });
  return (
    <Group>
      {cash.held > 0 && (
        <Fact label={t('cashHeld')} onPress={openStatement}>
          <Money testID="cash-held" amount={cash.held} />
        </Fact>
      )}
      {cash.owed > 0 && (
        <Fact label={t('owedToYou')} onPress={openStatement}>
          <Money testID="cash-owed" amount={cash.owed} />
        </Fact>
      )}
    </Group>
  );
}
