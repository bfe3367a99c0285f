import { advancesOn, type Side } from '@set-defteri/domain/advances';
import { actsFor, countsAsHeld, type Advance } from '@set-defteri/domain/books';
import type { Holder } from '@set-defteri/domain/closings';
import { useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { linesOf, titled, type Line } from '../../../ui';
import { AdvanceRow } from '../advance-row';
import { useAdvanceTexts } from '../use-advance-texts';
import type { Balances } from './balances';
import { HolderRow, WaitingRow } from './rows';
import { strings } from './strings';

/** What waits, what is open and what is past. An owner sees the open advances under the people who hold them. */
export function useLines(side: Side, balances: Balances): Line[] {
  const t = useStrings(strings);
  const { books, me } = useOpenProject();
  const { remainderText, cashText } = useAdvanceTexts();
  const { waiting, open, past } = advancesOn(side, books, me);
  const named = side === 'given';
  const holders = named ? balances?.crew?.holders : undefined;

  // A member does not see what a teammate spends.
  const whatRemains = (advance: Advance) =>
    balances && actsFor(me, advance.toMembershipId) ? remainderText(balances.remainderOf(advance)) : undefined;

  function whatTheyHold({ toMembershipId }: Advance) {
    const holder = holders?.find(({ id }) => id === toMembershipId);
    return holder && cashText(holder);
  }

  function heldBy(holder: Holder): Line[] {
    const theirs = open.filter(({ toMembershipId }) => toMembershipId === holder.id);
    if (theirs.length === 0 && !holder.held && !holder.owed) return [];
    return [
      ...linesOf('holder', [holder], () => <HolderRow holder={holder} />),
      ...linesOf('open', theirs, (one) => <AdvanceRow advance={one} nested note={whatRemains(one)} />),
    ];
  }

  const drawWaiting = (one: Advance) => <WaitingRow advance={one} named={named} note={whatTheyHold(one)} />;
  const drawOpen = (one: Advance) => <AdvanceRow advance={one} named={named} note={whatRemains(one)} />;
  const drawPast = (one: Advance) => (
    <AdvanceRow advance={one} named={named} note={countsAsHeld(one) ? t('closed') : ''} />
  );

  return [
    ...titled(t('waiting'), linesOf('waiting', waiting, drawWaiting)),
    ...(holders ? titled(t('byPerson'), holders.flatMap(heldBy)) : titled(t('open'), linesOf('open', open, drawOpen))),
    ...titled(t('past'), linesOf('past', past, drawPast)),
  ];
}
