import * as z from 'zod';
import {
  accept,
  actsFor,
  ExpenseFields,
  lockCurrency,
  refuse,
  type Decision,
  type Expense,
  type Refusal,
  type Rules,
  type Situation,
} from '../books';
import { dayOf } from '../calendar';
import { Id } from '../text';
import { expenseProblems } from './problems';

/** Adds an expense or replaces its fields. Saving also submits a draft, resubmits a rejected one and undoes a delete. */
export const SaveExpense = z.object({
  type: z.literal('expense.save'),
  expenseId: Id,
  membershipId: Id,
  /** The revision that the person edited, or null for a new expense. */
  baseRevision: Id.nullable(),
  fields: ExpenseFields,
  asDraft: z.boolean(),
});
export type SaveExpense = z.infer<typeof SaveExpense>;

export const EntryIntent = z.discriminatedUnion('type', [
  SaveExpense,
  z.object({ type: z.literal('expense.delete'), expenseId: Id }),
]);
export type EntryIntent = z.infer<typeof EntryIntent>;

/** Saves an expense again as it stands. A rejected one goes back to draft, so that it does not start to count. */
export const resave = (expense: Expense): SaveExpense => ({
  type: 'expense.save',
  expenseId: expense.id,
  membershipId: expense.membershipId,
  baseRevision: expense.revision,
  fields: ExpenseFields.parse(expense),
  asDraft: expense.status === 'draft' || expense.status === 'rejected',
});

export const aboutExpense = {
  subject: ({ expenseId }: { expenseId: string }) => expenseId,
  needs: ({ expenseId }: { expenseId: string }) => ({ expenseId }),
};

function editRefusal(stored: Expense, edit: SaveExpense, { madeAt }: Situation): Refusal | undefined {
  if (stored.membershipId !== edit.membershipId) return 'not_allowed';
  if (stored.status === 'approved') return 'expense_locked';
  if (stored.revision === edit.baseRevision) return undefined;
  // The person has not seen the latest change. Only between two edits does the newest win.
  if (stored.deleted || stored.status === 'rejected') return 'expense_changed';
  return madeAt < stored.editedAt ? 'edit_superseded' : undefined;
}

function receiptStateAfter(stored: Expense | undefined, { receipt }: ExpenseFields): Expense['receiptState'] {
  if (!receipt) return 'none';
  return stored?.receipt?.hash === receipt.hash ? stored.receiptState : 'awaited';
}

function save(intent: SaveExpense, situation: Situation): Decision {
  const { expenseId, membershipId, fields } = intent;
  const { books, me, commandId, madeAt, now } = situation;
  if (!actsFor(me, membershipId)) return refuse('not_allowed');
  // Someone who has left still hands in receipts, so any membership will do.
  if (!books.memberships.has(membershipId)) return refuse('not_in_crew');

  const stored = books.expenses.get(expenseId);
  const refusal =
    (stored && editRefusal(stored, intent, situation)) ??
    expenseProblems(fields, books, membershipId, dayOf(now))[0]?.refusal;
  if (refusal) return refuse(refusal);

  const expense: Expense = {
    id: expenseId,
    membershipId,
    status: intent.asDraft ? 'draft' : 'submitted',
    rejectionReason: null,
    deleted: false,
    closingId: null,
    receiptState: receiptStateAfter(stored, fields),
    revision: commandId,
    // It always moves on, whatever the clocks say, so that a device can tell the older of two versions.
    editedAt: stored ? Math.max(madeAt, stored.editedAt + 1) : madeAt,
    createdAt: stored?.createdAt ?? madeAt,
    ...fields,
  };
  return accept({ ...lockCurrency(books), expenses: [expense] });
}

export const entryRules: Rules<EntryIntent> = {
  'expense.save': {
    ...aboutExpense,
    worksOffline: true,
    needs: ({ expenseId, membershipId, fields }) => ({
      expenseId,
      membershipId,
      advanceIds: fields.advanceId ? [fields.advanceId] : [],
    }),
    decide: save,
  },

  'expense.delete': {
    ...aboutExpense,
    worksOffline: true,
    decide({ expenseId }, { books, me, commandId }) {
      const expense = books.expenses.get(expenseId);
      if (!expense) return refuse('not_found');
      if (!actsFor(me, expense.membershipId)) return refuse('not_allowed');
      if (expense.status === 'approved') return refuse('expense_locked');
      return accept({ expenses: [{ ...expense, deleted: true, revision: commandId }] });
    },
  },
};
