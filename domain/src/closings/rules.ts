import * as z from 'zod';
import { accept, Cash, lockCurrency, refuse, type Changes, type Closing, type Rules } from '../books';
import { atLeastZero, kurus, Kurus, negate } from '../money';
import { Id } from '../text';
import { closablePart, statementClosedBy, statementOf, type MoneyRows, type Statement } from './statement';

const OfClosing = z.object({ closingId: Id, membershipId: Id });
type OfClosing = z.infer<typeof OfClosing>;

export const ClosingIntent = z.discriminatedUnion('type', [
  OfClosing.extend({
    type: z.literal('closing.close'),
    cashReturned: Cash,
    cashPaidOut: Cash,
    /** The remainder that the owner saw, so that nobody settles books that have moved since. */
    remainder: Kurus,
  }),
  OfClosing.extend({ type: z.literal('closing.undo') }),
]);
export type ClosingIntent = z.infer<typeof ClosingIntent>;

export type ClosingCash = Pick<Closing, 'cashReturned' | 'cashPaidOut'>;

/** The cash that leaves nothing to settle, allowing for expenses that still await approval. */
export const suggestedCash = ({ toSettle }: Statement): ClosingCash => ({
  cashReturned: atLeastZero(toSettle),
  cashPaidOut: atLeastZero(negate(toSettle)),
});

/** What a closing of `covered` carries forward. */
export const remainderAfter = (covered: Statement, cash: ClosingCash): Kurus =>
  kurus(covered.toSettle - cash.cashReturned + cash.cashPaidOut);

/** One person's closings, undone ones included, newest first. */
export const closingsOf = ({ closings }: MoneyRows, membershipId: string): Closing[] =>
  [...closings.values()].filter((closing) => closing.membershipId === membershipId).sort((a, b) => b.number - a.number);

const cover = ({ entries }: Statement, closingId: string | null): Changes => ({
  expenses: entries.expenses.map((expense) => ({ ...expense, closingId })),
  advances: [
    ...entries.received.map((advance) => ({ ...advance, closingId })),
    ...entries.handedOn.map((advance) => ({ ...advance, giverClosingId: closingId })),
  ],
});

const aboutClosing = {
  subject: ({ closingId }: OfClosing) => closingId,
  needs: ({ closingId, membershipId }: OfClosing) => ({ closingId, statementOf: membershipId }),
  ownersOnly: true,
} as const;

export const closingRules: Rules<ClosingIntent> = {
  'closing.close': {
    ...aboutClosing,
    decide(intent, { books, me, now }) {
      const { closingId: id, membershipId, cashReturned, cashPaidOut } = intent;
      if (books.closings.has(id)) return refuse('already_exists');
      if (!books.memberships.has(membershipId)) return refuse('not_found');

      const covered = closablePart(statementOf(books, membershipId));
      const coversRows = Object.values(covered.entries).some((rows: unknown[]) => rows.length > 0);
      if (!coversRows && cashReturned === cashPaidOut) return refuse('nothing_to_close');
      if (remainderAfter(covered, intent) !== intent.remainder) return refuse('statement_changed');

      const number = closingsOf(books, membershipId).length + 1;
      const closing: Closing = {
        id,
        membershipId,
        number,
        cashReturned,
        cashPaidOut,
        closedByMembershipId: me.id,
        closedAt: now,
        undone: false,
      };
      return accept({ ...lockCurrency(books), ...cover(covered, id), closings: [closing] });
    },
  },

  'closing.undo': {
    ...aboutClosing,
    decide({ closingId, membershipId }, { books }) {
      const latest = closingsOf(books, membershipId).find((closing) => !closing.undone);
      if (latest?.id !== closingId) return refuse('closing_not_latest');
      return accept({ ...cover(statementClosedBy(books, latest), null), closings: [{ ...latest, undone: true }] });
    },
  },
};
