import * as z from 'zod';
import {
  accept,
  refuse,
  type Decision,
  type Expense,
  type ExpenseStatus,
  type Rule,
  type Rules,
  type Situation,
} from '../books';
import { dayOf } from '../calendar';
import { Id, requiredText } from '../text';
import { aboutExpense } from './entry';
import { expenseProblems } from './problems';

/** A verdict names the revision that the owner saw. */
const Verdict = z.object({ expenseId: Id, revision: Id });
type Verdict = z.infer<typeof Verdict>;

export const ApprovalIntent = z.discriminatedUnion('type', [
  Verdict.extend({ type: z.literal('expense.approve') }),
  Verdict.extend({ type: z.literal('expense.reject'), reason: requiredText(500) }),
  /** Takes an approval or a rejection back. */
  Verdict.extend({ type: z.literal('expense.reopen') }),
]);
export type ApprovalIntent = z.infer<typeof ApprovalIntent>;

const verdictOn = <Intent extends Verdict>(
  statuses: ExpenseStatus[],
  judge: (expense: Expense, intent: Intent, situation: Situation) => Decision,
): Rule<Intent> => ({
  ...aboutExpense,
  ownersOnly: true,
  decide(intent, situation) {
    const expense = situation.books.expenses.get(intent.expenseId);
    if (!expense || expense.deleted) return refuse('not_found');
    if (expense.closingId) return refuse('covered_by_closing');
    if (expense.revision !== intent.revision) return refuse('expense_changed');
    if (!statuses.includes(expense.status)) return refuse('wrong_state');
    return judge({ ...expense, revision: situation.commandId }, intent, situation);
  },
});

export const approvalRules: Rules<ApprovalIntent> = {
  'expense.approve': verdictOn(['submitted'], (expense) => accept({ expenses: [{ ...expense, status: 'approved' }] })),

  'expense.reject': verdictOn(['submitted'], (expense, { reason }) =>
    accept(
      { expenses: [{ ...expense, status: 'rejected', rejectionReason: reason }] },
      { event: 'expense_rejected', to: { membershipId: expense.membershipId }, subjectId: expense.id },
    ),
  ),

  'expense.reopen': verdictOn(['approved', 'rejected'], (expense, _, { books, now }) => {
    // Its advance may have been cancelled while it stood rejected.
    const [problem] = expenseProblems(expense, books, expense.membershipId, dayOf(now));
    return problem
      ? refuse(problem.refusal)
      : accept({ expenses: [{ ...expense, status: 'submitted', rejectionReason: null }] });
  }),
};
