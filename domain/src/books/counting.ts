import { negate, ZERO, type Kurus } from '../money';
import type { Advance } from './advance';
import type { Expense } from './expense';

// Which rows count as money. Screens, analytics, statements and reports all ask here.

export const countsAsSpent = ({ status, deleted }: Pick<Expense, 'status' | 'deleted'>): boolean =>
  !deleted && (status === 'submitted' || status === 'approved');

/** One of an expense's figures, negative for a refund. */
export const signed = ({ kind }: Pick<Expense, 'kind'>, amount: Kurus): Kurus =>
  kind === 'refund' ? negate(amount) : amount;

export const spentOn = (expense: Expense): Kurus => (countsAsSpent(expense) ? signed(expense, expense.amount) : ZERO);

export const vatSpentOn = (expense: Expense): Kurus =>
  countsAsSpent(expense) ? signed(expense, expense.vatAmount) : ZERO;

/** The production's money counts once it is sent; a teammate's only once it is confirmed. */
export const countsAsHeld = ({ kind, state }: Pick<Advance, 'kind' | 'state'>): boolean =>
  state === 'received' || (state === 'sent' && kind === 'production');

export const cameToNothing = ({ state }: Advance): boolean => ['rejected', 'declined', 'cancelled'].includes(state);

export const isHeldBy = (advance: Advance | undefined, membershipId: string): boolean =>
  advance?.toMembershipId === membershipId && countsAsHeld(advance);

export const awaitsTeammate = ({ kind, state }: Advance): boolean => kind === 'handover' && state === 'sent';
