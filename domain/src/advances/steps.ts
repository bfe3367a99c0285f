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
  type Decision,
  type NoticeEvent,
  type Rule,
  type Rules,
  type Situation,
} from '../books';
import { Id, optionalText, requiredText } from '../text';
import { isDrawnOn } from './holdings';
import { aboutAdvance } from './opening';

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

/** An owner answers for someone who cannot: crew without an account, or a person who has left. */
function theRecipient(advance: Advance, { books, me }: Situation): boolean {
  const recipient = books.memberships.get(advance.toMembershipId);
  return recipient?.userId && recipient.status === 'active' ? recipient.id === me.id : isOwner(me);
}

const announce = (event: NoticeEvent, advance: Advance, membershipId = advance.toMembershipId): Decision =>
  accept({ advances: [advance] }, { event, to: { membershipId }, subjectId: advance.id });

export const stepRules: Rules<StepIntent> = {
  'advance.approve': stepFrom(['requested'], anOwner, (advance, { now }) =>
    announce('advance_approved', { ...advance, state: 'approved', decidedAt: now }),
  ),

  'advance.reject': stepFrom(['requested'], anOwner, (advance, { now }, { reason }) =>
    announce('advance_rejected', { ...advance, state: 'rejected', decisionNote: reason, decidedAt: now }),
  ),

  'advance.send': stepFrom(['approved'], anOwner, (advance, { books, me, now }) => {
    const recipient = books.memberships.get(advance.toMembershipId);
    if (!recipient || !isInCrew(recipient)) return refuse('not_in_crew');
    return announce('advance_sent', { ...advance, state: 'sent', fromMembershipId: me.id, sentAt: now });
  }),

  'advance.receive': stepFrom(['sent'], theRecipient, (advance) =>
    accept({ advances: [{ ...advance, state: 'received' }] }),
  ),

  'advance.decline': stepFrom(['sent'], theRecipient, (advance) =>
    awaitsTeammate(advance) && advance.fromMembershipId
      ? announce('advance_declined', { ...advance, state: 'declined' }, advance.fromMembershipId)
      : refuse('wrong_state'),
  ),

  'advance.cancel': stepFrom(['approved', 'sent', 'received'], anOwner, (advance, { books }, { reason }) => {
    if (advance.closingId || advance.giverClosingId) return refuse('covered_by_closing');
    if (isDrawnOn(books, advance.id)) return refuse('advance_drawn_on');
    return announce('advance_cancelled', { ...advance, state: 'cancelled', decisionNote: reason });
  }),

  'advance.delete': {
    ...stepFrom(['requested'], theRequester, (advance) => accept({ advances: [{ ...advance, deleted: true }] })),
    worksOffline: true,
  },
};
