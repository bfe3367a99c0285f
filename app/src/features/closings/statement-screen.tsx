import { actsFor, isInCrew, isOwner, type Membership } from '@set-defteri/domain/books';
import { statementOf, sumsOf, unapprovedIn, type Statement } from '@set-defteri/domain/closings';
import { negate } from '@set-defteri/domain/money';
import { useMemo } from 'react';
import { useLanguage, useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useNavigation, useOpenProject } from '../../core/shell';
import { ButtonBar, Frame, Money, Screen, SummaryList, Text, type ButtonProps } from '../../ui';
import { NotHere } from '../advances/not-here';
import { advanceStrings } from '../advances/strings';
import { WholeBooks } from '../advances/whole-books';
import { ArchivedBanner } from '../projects/archived-banner';
import { entryLines } from './entry-lines';
import { HandOverBanners } from './hand-over-banners';
import { PastClosings } from './past-closings';
import { strings } from './strings';
import { Sums } from './sums';

function ToSettle({ statement, isMine }: { statement: Statement; isMine: boolean }) {
  const t = useStrings(strings);
  const { toSettle } = statement;
  const count = unapprovedIn(statement).length;
  const [toReturn, owed] = isMine ? [t('youReturn'), t('owedToYou')] : [t('theyReturn'), t('owedToThem')];
  const direction = toSettle > 0 ? toReturn : owed;
  return (
    <Frame testID="to-settle" gap={4} padY={20}>
      <Text variant="label">{toSettle === 0 ? t('even') : direction}</Text>
      <Money variant="hero" amount={toSettle < 0 ? negate(toSettle) : toSettle} />
      {count > 0 && <Text variant="caption">{t('includesWaiting', { count })}</Text>}
    </Frame>
  );
}

function OpenStatement({ person }: { person: Membership }) {
  const t = useStrings(strings);
  const name = useStrings(advanceStrings);
  const language = useLanguage();
  const { project, books, me } = useOpenProject();
  const { push } = useNavigation();
  const statement = useMemo(() => statementOf(books, person.id), [books, person.id]);
  const lines = useMemo(() => entryLines(statement, language), [statement, language]);
  const isMine = person.id === me.id;
  const projectId = project.id;

  const give = () => push({ name: 'newAdvance', projectId, kind: 'give', toMembershipId: person.id });
  const close = () => push({ name: 'closing', projectId, membershipId: person.id });
  const buttons: ButtonProps[] = [];
  if (isInCrew(person)) buttons.push({ label: name('give'), onPress: give });
  if (lines.length > 0 || statement.toSettle !== 0)
    buttons.push({ kind: 'primary', label: t('close'), onPress: close });

  return (
    <Screen
      title={isMine ? t('myStatement') : person.name}
      subtitle={isMine ? project.name : t('statement')}
      layout="list"
      footer={isOwner(me) && !project.archived && buttons.length > 0 && <ButtonBar buttons={buttons} />}
    >
      <SummaryList lines={lines} emptyMessage={t('noEntries')}>
        <ToSettle {...{ statement, isMine }} />
        <ArchivedBanner />
        <HandOverBanners membershipId={person.id} />
        <Sums sums={sumsOf(statement)} statement={statement} />
        <PastClosings membershipId={person.id} />
      </SummaryList>
    </Screen>
  );
}

export default function StatementScreen({ membershipId }: Route<'statement'>) {
  const title = useStrings(strings)('statement');
  const { books, me } = useOpenProject();
  const person = actsFor(me, membershipId) && books.memberships.get(membershipId);
  return (
    <WholeBooks title={title}>{person ? <OpenStatement person={person} /> : <NotHere title={title} />}</WholeBooks>
  );
}
