import * as z from 'zod';
import {
  accept,
  actsFor,
  awaitsTeammate,
  isInCrew,
  isOwner,
  refuse,
  type Advance,
  type AdvanceState,
  type Books,
  type Decision,
  type NoticeEvent,
  type Rule,
  type Rules,
  type Situation,
} from '../books';
import { Id, optionalText, requiredText } from '../text';
import { isDrawnOn } from './holdings';
import { aboutAdvance } from './opening';
import { speaksFor } from './parties';

const Step = z.object({ advanceId: Id });
type Step = z.infer<typeof Step>;

export const StepIntent = z.discriminatedUnion('type', [
  Step.extend({ type: z.literal('advance.approve') }),
  Step.extend({ type: z.literal('advance.reject'), reason: optionalText(500) }),
  Step.extend({ type: z.literal('advance.send') }),
  Step.extend({ type: z.literal('advance.receive') }),
  Step.extend({ type: z.literal('advance.decline') }),
  Step.extend({ type: z.literal('advance.cancel'), reason: requiredText(500) }),
  Step.extend({ type: z.literal('advance.delete') }),
]);
export type StepIntent = z.infer<typeof StepIntent>;

const stepFrom = <Intent extends Step>(
  states: AdvanceState[],
  mayTake: (advance: Advance, situation: Situation) => boolean,
  take: (advance: Advance, situation: Situation, intent: Intent) => Decision,
): Rule<Intent> => ({
  subject: aboutAdvance.subject,
  needs: ({ advanceId }) => ({ advanceIds: [advanceId], drawnOn: advanceId, wholeCrew: true }),
  decide(intent, situation) {
    const advance = situation.books.advances.get(intent.advanceId);
    if (!advance || advance.deleted) return refuse('not_found');
    if (!mayTake(advance, situation)) return refuse('not_allowed');
    return states.includes(advance.state) ? take(advance, situation, intent) : refuse('wrong_state');
  },
});

const anOwner = (_: Advance, { me }: Situation) => isOwner(me);

const theRequester = (advance: Advance, { me }: Situation) => actsFor(me, advance.toMembershipId);

const theRecipient = (advance: Advance, { books, me }: Situation) => speaksFor(books, me, advance.toMembershipId);

/** Until it is confirmed a hand-over is in nobody's books, so its giver may take a slip back too. */
const anOwnerOrTheGiver = (advance: Advance, { me }: Situation) =>
  isOwner(me) || (awaitsTeammate(advance) && advance.fromMembershipId === me.id);

function isForCrew({ toMembershipId }: Advance, books: Books): boolean {
  const recipient = books.memberships.get(toMembershipId);
  return recipient !== undefined && isInCrew(recipient);
}

/** The teammate out of whose advance it came, if any. */
const giversOf = ({ kind, fromMembershipId }: Advance) =>
  kind === 'handover' && fromMembershipId ? [fromMembershipId] : [];

const announce = (event: NoticeEvent, advance: Advance, told = [advance.toMembershipId]): Decision =>
  accept(
    { advances: [advance] },
    ...told.map((membershipId) => ({ event, to: { membershipId }, subjectId: advance.id })),
  );

export const stepRules: Rules<StepIntent> = {
  'advance.approve': stepFrom(['requested'], anOwner, (advance, { books, now }) => {
    if (!isForCrew(advance, books)) return refuse('not_in_crew');
    return announce('advance_approved', { ...advance, state: 'approved', decidedAt: now });
  }),

  'advance.reject': stepFrom(['requested'], anOwner, (advance, { now }, { reason }) =>
    announce('advance_rejected', { ...advance, state: 'rejected', decisionNote: reason, decidedAt: now }),
  ),

  'advance.send': stepFrom(['approved'], anOwner, (advance, { books, me, now }) => {
    if (!isForCrew(advance, books)) return refuse('not_in_crew');
    return announce('advance_sent', { ...advance, state: 'sent', fromMembershipId: me.id, sentAt: now });
  }),

  'advance.receive': stepFrom(['sent'], theRecipient, (advance) =>
    accept({ advances: [{ ...advance, state: 'received' }] }),
  ),

  'advance.decline': stepFrom(['sent'], theRecipient, (advance) =>
    awaitsTeammate(advance)
      ? announce('advance_declined', { ...advance, state: 'declined' }, giversOf(advance))
      : refuse('wrong_state'),
  ),

  'advance.cancel': stepFrom(['approved', 'sent', 'received'], anOwnerOrTheGiver, (advance, { books }, { reason }) => {
    if (advance.closingId || advance.giverClosingId) return refuse('covered_by_closing');
    if (isDrawnOn(books, advance.id)) return refuse('advance_drawn_on');
    const told = [advance.toMembershipId, ...giversOf(advance)];
    return announce('advance_cancelled', { ...advance, state: 'cancelled', decisionNote: reason }, told);
  }),

  'advance.delete': {
    ...stepFrom(['requested'], theRequester, (advance) => accept({ advances: [{ ...advance, deleted: true }] })),
    worksOffline: true,
  },
};
