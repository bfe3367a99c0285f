import { drawnOn, freeToHandOver, speaksFor } from '@set-defteri/domain/advances';
import { actsFor, cameToNothing, countsAsHeld, isOwner, type Advance } from '@set-defteri/domain/books';
import { useMemo } from 'react';
import { useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Button, ButtonBar, Frame, Money, Screen, SummaryList, Text, type ButtonProps } from '../../../ui';
import { AttentionBanner } from '../../attention/attention-banner';
import { useAdvanceName } from '../../expenses/field-texts';
import { History } from '../../history';
import { ArchivedBanner } from '../../projects/archived-banner';
import { AdvanceTag } from '../advance-tag';
import { advanceLines, expenseLines } from '../money-lines';
import { NeedsConnection } from '../needs-connection';
import { NotHere } from '../not-here';
import { advanceStrings } from '../strings';
import { NEXT_STEPS, useAdvanceSteps } from '../use-advance-steps';
import { useAdvanceTexts } from '../use-advance-texts';
import { WholeBooks } from '../whole-books';
import { AdvanceFacts, StandingBanner } from './advance-facts';
import { strings } from './strings';

/** What its holder can do with an open advance. An owner can also enter for them. */
function useWaysToDraw(advance: Advance): ButtonProps[] {
  const t = useStrings(strings);
  const name = useStrings(advanceStrings);
  const { project, books, me } = useOpenProject();
  const { push } = useNavigation();
  const { id: advanceId, toMembershipId: membershipId } = advance;
  const projectId = project.id;
  const hasCash = useMemo(
    () => speaksFor(books, me, membershipId) && freeToHandOver(books, membershipId) > 0,
    [books, me, membershipId],
  );
  if (project.archived || advance.closingId || !countsAsHeld(advance) || !actsFor(me, membershipId)) return [];

  const handOver = () => push({ name: 'newAdvance', projectId, kind: 'hand-over', sourceAdvanceId: advanceId });
  const spend = () => push({ name: 'newExpense', projectId, membershipId, advanceId });
  return [
    ...(hasCash ? [{ label: name('hand-over'), onPress: handOver }] : []),
    { kind: 'primary', label: t('addExpense'), onPress: spend },
  ];
}

function Details({ advance }: { advance: Advance }) {
  const t = useStrings(strings);
  const { books, me } = useOpenProject();
  const { back } = useNavigation();
  const { nameOf } = useAdvanceTexts();
  const titleOf = useAdvanceName();
  const stepsAmong = useAdvanceSteps(advance);
  const waysToDraw = useWaysToDraw(advance);
  const { expenses, handOvers } = useMemo(() => drawnOn(books, advance.id), [books, advance.id]);

  const nextSteps = stepsAmong(NEXT_STEPS);
  const buttons = nextSteps.length > 0 ? nextSteps : waysToDraw;
  // A member does not see what a teammate spends.
  const showsSpending = countsAsHeld(advance) && actsFor(me, advance.toMembershipId);
  const lines = [...advanceLines(t('handOvers'), handOvers, { named: true }), ...expenseLines(t('expenses'), expenses)];

  const summary = (
    <>
      <Frame gap={8} padY={20} align="center">
        <Money variant="hero" amount={advance.amount} struck={cameToNothing(advance)} />
        <AdvanceTag advance={advance} />
      </Frame>
      <ArchivedBanner />
      <AttentionBanner rowId={advance.id} />
      <StandingBanner advance={advance} />
      {nextSteps.length > 0 && <NeedsConnection message={t('offline')} />}
      <AdvanceFacts advance={advance} />
    </>
  );
  const last = (
    <>
      <History subjectId={advance.id} version={advance.state} />
      {[...stepsAmong(['cancel']), ...stepsAmong(['delete'], back)].map((step) => (
        <Button key={step.label} {...step} />
      ))}
      {isOwner(me) && lines.length > 0 && !advance.closingId && <Text variant="caption">{t('toCancel')}</Text>}
    </>
  );

  return (
    <Screen
      title={titleOf(advance)}
      subtitle={nameOf(advance.toMembershipId)}
      layout={showsSpending ? 'list' : 'form'}
      footer={buttons.length > 0 && <ButtonBar buttons={buttons} fill={!showsSpending} />}
    >
      {showsSpending ? (
        <SummaryList emptyMessage={t('nothingDrawn')} {...{ lines, last }}>
          {summary}
        </SummaryList>
      ) : (
        <>
          {summary}
          {last}
        </>
      )}
    </Screen>
  );
}

export default function AdvanceScreen({ advanceId }: Route<'advance'>) {
  const title = useStrings(strings)('title');
  const advance = useOpenProject().books.advances.get(advanceId);
  return (
    <WholeBooks title={title}>
      {advance && !advance.deleted ? <Details advance={advance} /> : <NotHere title={title} />}
    </WholeBooks>
  );
}
