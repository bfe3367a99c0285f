import * as z from 'zod';
import {
  accept,
  Amount,
  isHeldBy,
  isInCrew,
  lockCurrency,
  refuse,
  type Advance,
  type Decision,
  type Membership,
  type Notice,
  type Rules,
  type Situation,
} from '../books';
import { Id, optionalText, requiredText } from '../text';
import { freeToHandOver } from './holdings';
import { speaksFor, usesApp } from './parties';

const NewAdvance = z.object({ advanceId: Id, amount: Amount, reason: optionalText(200) });
type NewAdvance = z.infer<typeof NewAdvance>;

export const OpeningIntent = z.discriminatedUnion('type', [
  NewAdvance.extend({ type: z.literal('advance.request'), reason: requiredText(200) }),
  NewAdvance.extend({ type: z.literal('advance.give'), toMembershipId: Id }),
  NewAdvance.extend({
    type: z.literal('advance.handOver'),
    fromMembershipId: Id,
    toMembershipId: Id,
    sourceAdvanceId: Id.nullable(),
  }),
]);
export type OpeningIntent = z.infer<typeof OpeningIntent>;

export const aboutAdvance = {
  subject: ({ advanceId }: { advanceId: string }) => advanceId,
  needs: ({ advanceId }: { advanceId: string }) => ({ advanceIds: [advanceId] }),
};

const requested = ({ advanceId, amount, reason }: NewAdvance, { me, madeAt }: Situation): Advance => ({
  id: advanceId,
  kind: 'production',
  fromMembershipId: null,
  toMembershipId: me.id,
  sourceAdvanceId: null,
  amount,
  reason,
  state: 'requested',
  decisionNote: '',
  deleted: false,
  closingId: null,
  giverClosingId: null,
  createdAt: madeAt,
  decidedAt: null,
  sentAt: null,
});

/** A hand-over counts for nobody until it is confirmed, so whoever can confirm it is told. */
const noticeOfSending = ({ id: subjectId, kind }: Advance, recipient: Membership): Notice =>
  kind === 'handover' && !usesApp(recipient)
    ? { event: 'hand_over_to_confirm', to: 'owners', subjectId }
    : { event: 'advance_sent', to: { membershipId: recipient.id }, subjectId };

function sendAtOnce(advance: Advance, { books, now }: Situation): Decision {
  const recipient = books.memberships.get(advance.toMembershipId);
  if (books.advances.has(advance.id)) return refuse('already_exists');
  if (!recipient || !isInCrew(recipient)) return refuse('not_in_crew');
  return accept(
    { ...lockCurrency(books), advances: [{ ...advance, state: 'sent', decidedAt: now, sentAt: now }] },
    noticeOfSending(advance, recipient),
  );
}

export const openingRules: Rules<OpeningIntent> = {
  'advance.request': {
    ...aboutAdvance,
    worksOffline: true,
    decide(intent, situation) {
      if (situation.books.advances.has(intent.advanceId)) return refuse('already_exists');
      return accept(
        { ...lockCurrency(situation.books), advances: [requested(intent, situation)] },
        { event: 'advance_requested', to: 'owners', subjectId: intent.advanceId },
      );
    },
  },

  'advance.give': {
    ...aboutAdvance,
    ownersOnly: true,
    needs: ({ advanceId, toMembershipId }) => ({ advanceIds: [advanceId], membershipId: toMembershipId }),
    decide(intent, situation) {
      const parties = { fromMembershipId: situation.me.id, toMembershipId: intent.toMembershipId };
      return sendAtOnce({ ...requested(intent, situation), ...parties }, situation);
    },
  },

  'advance.handOver': {
    ...aboutAdvance,
    needs: ({ advanceId, fromMembershipId, toMembershipId }) => ({
      advanceIds: [advanceId],
      membershipId: toMembershipId,
      statementOf: fromMembershipId,
    }),
    decide(intent, situation) {
      const { fromMembershipId: giverId, toMembershipId, sourceAdvanceId } = intent;
      const { books, me } = situation;
      if (!speaksFor(books, me, giverId) || toMembershipId === giverId) return refuse('not_allowed');
      if (sourceAdvanceId && !isHeldBy(books.advances.get(sourceAdvanceId), giverId)) return refuse('advance_not_held');
      if (intent.amount > freeToHandOver(books, giverId)) return refuse('balance_too_low');
      const parties = { fromMembershipId: giverId, toMembershipId };
      return sendAtOnce({ ...requested(intent, situation), ...parties, kind: 'handover', sourceAdvanceId }, situation);
    },
  },
};
