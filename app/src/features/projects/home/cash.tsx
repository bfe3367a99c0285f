import { statementOf } from '@set-defteri/domain/closings';
import { kurus, negate } from '@set-defteri/domain/money';
import { useStrings } from '../../../core/i18n';
import { useBooks, type ProjectView } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Fact, Frame, Group, Money, Row, Text } from '../../../ui';
import { strings } from './strings';

const UNKNOWN = '…';

/** Null until every row is here: part of the books would give a wrong balance. */
function cashOf({ books, me, complete }: ProjectView) {
  if (!complete) return null;
  const { advanceBalance, toSettle } = statementOf(books, me.id);
  return { held: kurus(Math.max(0, advanceBalance)), owed: kurus(Math.max(0, negate(toSettle))) };
}

export function CashFrame() {
  const t = useStrings(strings);
  const cash = useBooks(useOpenProject().project.id, cashOf);
  return (
    <Frame gap={4} padY={24}>
      <Text variant="label">{t('cashHeld')}</Text>
      {cash ? (
        <Money testID="cash-held" variant="hero" amount={cash.held} />
      ) : (
        <Text variant="hero" tone="muted">
          {UNKNOWN}
        </Text>
      )}
      {cash && cash.owed > 0 && (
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
  const cash = useBooks(project.id, cashOf);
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
