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
  type Rules,
  type Situation,
} from '../books';
import { Id, optionalText, requiredText } from '../text';
import { freeToHandOver } from './holdings';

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

function sendAtOnce(advance: Advance, { books, me, now }: Situation): Decision {
  const recipient = books.memberships.get(advance.toMembershipId);
  if (books.advances.has(advance.id)) return refuse('already_exists');
  if (!recipient || !isInCrew(recipient)) return refuse('not_in_crew');
  return accept(
    {
      ...lockCurrency(books),
      advances: [{ ...advance, fromMembershipId: me.id, state: 'sent', decidedAt: now, sentAt: now }],
    },
    { event: 'advance_sent', to: { membershipId: recipient.id }, subjectId: advance.id },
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
    decide: (intent, situation) =>
      sendAtOnce({ ...requested(intent, situation), toMembershipId: intent.toMembershipId }, situation),
  },

  'advance.handOver': {
    ...aboutAdvance,
    needs: ({ advanceId, fromMembershipId, toMembershipId }) => ({
      advanceIds: [advanceId],
      membershipId: toMembershipId,
      statementOf: fromMembershipId,
    }),
    decide(intent, situation) {
      const { fromMembershipId, toMembershipId, sourceAdvanceId } = intent;
      const { books, me } = situation;
      if (fromMembershipId !== me.id || toMembershipId === me.id) return refuse('not_allowed');
      if (sourceAdvanceId && !isHeldBy(books.advances.get(sourceAdvanceId), me.id)) return refuse('advance_not_held');
      if (intent.amount > freeToHandOver(books, me.id)) return refuse('balance_too_low');
      return sendAtOnce(
        { ...requested(intent, situation), kind: 'handover', toMembershipId, sourceAdvanceId },
        situation,
      );
    },
  },
};
