import { remaindersOf } from '@set-defteri/domain/advances';
import { actsFor, countsAsHeld, type Advance } from '@set-defteri/domain/books';
import { negate } from '@set-defteri/domain/money';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useStrings } from '../../../core/i18n';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Banner, Button, Fact, Group, Money } from '../../../ui';
import { useAdvanceTexts } from '../use-advance-texts';
import { strings } from './strings';

/** Why an advance does not count, or not yet. It draws nothing where there is nothing to explain. */
export function StandingBanner({ advance: { state, kind, decisionNote, closingId } }: { advance: Advance }) {
  const t = useStrings(strings);
  const { project, books } = useOpenProject();
  const { push } = useNavigation();
  const closing = books.closings.get(closingId ?? '');
  if (closing) {
    const { id, membershipId, number } = closing;
    const open = () => push({ name: 'pastClosing', projectId: project.id, membershipId, closingId: id });
    const action = <Button kind="quiet" label={t('openClosing')} onPress={open} />;
    return <Banner tone="muted" icon={Lock} message={t('closed', { number })} action={action} />;
  }
  if (state === 'rejected' && decisionNote) return <Banner tone="danger" title={t(state)} message={decisionNote} />;
  if (state === 'cancelled') return <Banner tone="muted" title={t(state)} message={decisionNote} />;
  if (state === 'approved') return <Banner tone="muted" message={t(state)} />;
  return state === 'sent' && <Banner tone="muted" message={t(`${kind}Sent`)} />;
}

function Remainder({ advance }: { advance: Advance }) {
  const t = useStrings(strings);
  const { books } = useOpenProject();
  const left = useMemo(() => remaindersOf(books)(advance), [books, advance]);
  return (
    <Fact strong label={t(left < 0 ? 'overdrawn' : 'left')}>
      <Money testID="advance-left" amount={left < 0 ? negate(left) : left} />
    </Fact>
  );
}

export function AdvanceFacts({ advance }: { advance: Advance }) {
  const t = useStrings(strings);
  const { me } = useOpenProject();
  const { nameOf } = useAdvanceTexts();
  const { toMembershipId, fromMembershipId, kind, reason, closingId } = advance;
  return (
    <Group>
      <Fact label={t(fromMembershipId ? 'recipient' : 'requester')}>{nameOf(toMembershipId)}</Fact>
      {fromMembershipId ? <Fact label={t(kind)}>{nameOf(fromMembershipId)}</Fact> : null}
      {reason ? <Fact label={t('reason')}>{reason}</Fact> : null}
      {countsAsHeld(advance) && actsFor(me, toMembershipId) && !closingId && <Remainder advance={advance} />}
    </Group>
  );
}
