import { awaitsTeammate, countsAsHeld, isOwner, type Advance, type Books, type Membership } from '../books';
import { dayOf, type Day } from '../calendar';

export type Side = 'given' | 'received';

/** Before its money counts, while it stands in an open statement, and after. */
export type Stage = 'waiting' | 'open' | 'past';

export const dayOfAdvance = ({ sentAt, createdAt }: Advance): Day => dayOf(sentAt ?? createdAt);

/** An owner answers for all the production's money, wherever it has been handed on to. */
function isOn(side: Side, advance: Advance, me: Membership): boolean {
  if (side === 'received') return advance.toMembershipId === me.id;
  return isOwner(me) || (advance.kind === 'handover' && advance.fromMembershipId === me.id);
}

function stageOn(side: Side, advance: Advance, me: Membership): Stage {
  const { state, closingId, giverClosingId } = advance;
  const isUnconfirmed = side === 'received' ? state === 'sent' : awaitsTeammate(advance);
  if (state === 'requested' || state === 'approved' || isUnconfirmed) return 'waiting';
  const isClosed = side === 'given' && !isOwner(me) ? giverClosingId : closingId;
  return countsAsHeld(advance) && !isClosed ? 'open' : 'past';
}

/** What a person gave or received, newest first in each stage. */
export function advancesOn(
  side: Side,
  { advances }: Pick<Books, 'advances'>,
  me: Membership,
): Record<Stage, Advance[]> {
  const stages: Record<Stage, Advance[]> = { waiting: [], open: [], past: [] };
  const mine = [...advances.values()].filter((advance) => !advance.deleted && isOn(side, advance, me));
  for (const advance of mine.sort((a, b) => b.createdAt - a.createdAt))
    stages[stageOn(side, advance, me)].push(advance);
  return stages;
}
