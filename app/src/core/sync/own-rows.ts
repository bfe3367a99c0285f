import type { Advance, Expense } from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import type { Intent } from '@set-defteri/domain/commands';
import { resave } from '@set-defteri/domain/expenses';
import { shelfKey, type Replica, type Row, type Shelved, type Table } from '../store';

// A server that is restored from a backup forgets what it had confirmed. So a device keeps copies of its own rows,
// with their photos, and after every pull from zero it offers those that the server lacks.

const KEPT_MS = 35 * 86_400_000;

export type OwnRow = { expense: Expense } | { advance: Advance };

/** The confirmed rows of one project. */
export type Lookup = <Name extends Table>(table: Name, id: string) => Row<Name> | undefined;

export const idOf = (own: OwnRow): string => ('expense' in own ? own.expense : own.advance).id;

export const copyKey = (projectId: string, rowId?: string) => shelfKey(`own/${projectId}`, rowId);

export const copyOf = (own: OwnRow, now: Instant): Shelved<OwnRow> => ({
  value: own,
  photos: 'expense' in own && own.expense.receipt ? [own.expense.receipt.hash] : [],
  until: now + KEPT_MS,
});

export function findRow(confirmed: Lookup, id: string): OwnRow | undefined {
  const expense = confirmed('expenses', id);
  const advance = confirmed('advances', id);
  return expense ? { expense } : advance && { advance };
}

/** The rows that are this person's whichever device entered them: their expenses, their requests and what they gave. */
export function rowsOf(replica: Replica, userId: string): OwnRow[] {
  const isMe = (membershipId: string) => replica.row('memberships', membershipId)?.userId === userId;
  const expenses = replica.rows('expenses').filter((expense) => isMe(expense.membershipId));
  const advances = replica
    .rows('advances')
    .filter((advance) => isMe(advance.fromMembershipId ?? advance.toMembershipId));
  return [...advances.map((advance) => ({ advance })), ...expenses.map((expense) => ({ expense }))];
}

function redoExpense(copy: Expense, stored: Expense | undefined): Intent | null {
  if (!copy.deleted) return !stored || stored.editedAt < copy.editedAt ? resave(copy) : null;
  const cameBack = stored && !stored.deleted && stored.editedAt <= copy.editedAt;
  return cameBack ? { type: 'expense.delete', expenseId: copy.id } : null;
}

function redoAdvance(copy: Advance, stored: Advance | undefined, isGiver: boolean): Intent | null {
  const { id: advanceId, amount, reason, fromMembershipId, toMembershipId, sourceAdvanceId } = copy;
  if (copy.deleted)
    return stored?.state === 'requested' && !stored.deleted ? { type: 'advance.delete', advanceId } : null;
  if (stored || ['rejected', 'declined', 'cancelled'].includes(copy.state)) return null;
  if (!fromMembershipId || !isGiver) return { type: 'advance.request', advanceId, amount, reason };
  return copy.kind === 'handover'
    ? { type: 'advance.handOver', advanceId, amount, reason, fromMembershipId, toMembershipId, sourceAdvanceId }
    : { type: 'advance.give', advanceId, amount, reason, toMembershipId };
}

/** What would bring the server back to the copy, or null where it has lost nothing. */
export function intentToRedo(own: OwnRow, confirmed: Lookup, userId: string): Intent | null {
  if ('expense' in own) return redoExpense(own.expense, confirmed('expenses', own.expense.id));
  const { id, fromMembershipId, toMembershipId } = own.advance;
  const isGiver = fromMembershipId === toMembershipId || confirmed('memberships', toMembershipId)?.userId !== userId;
  return redoAdvance(own.advance, confirmed('advances', id), isGiver);
}
