import type { Expense } from '@set-defteri/domain/books';
import type { Intent } from '@set-defteri/domain/commands';
import { resave } from '@set-defteri/domain/expenses';
import { defineStrings, useStrings, useWording } from '../../core/i18n';
import { useCan, useCommands } from '../../core/services';
import { useNavigation, useOpenProject } from '../../core/shell';
import { orThrow, useFeedback } from '../../ui';
import { useRejectionReason } from './use-rejection-reason';

const strings = defineStrings({
  tr: {
    deleted: 'Harcama silindi.',
    restored: 'Harcama geri getirildi.',
    submitted: 'Onaya gönderildi.',
    drafted: 'Taslağa alındı.',
    approved: '{{count}} harcama onaylandı.',
    notApproved: '{{count}} tanesi onaylanamadı.',
    rejected: 'Harcama reddedildi.',
    reopened: 'Harcama yeniden onay bekliyor.',
  },
  en: {
    deleted: 'Expense deleted.',
    restored: 'Expense restored.',
    submitted: 'Submitted for approval.',
    drafted: 'Taken back to draft.',
    approved: '{{count}} expenses approved.',
    approved_one: 'Expense approved.',
    notApproved: '{{count}} could not be approved.',
    rejected: 'Expense rejected.',
    reopened: 'The expense awaits approval again.',
  },
});

/** A verdict names the revision that was on the screen. */
const seen = ({ id, revision }: Expense) => ({ expenseId: id, revision });
export const approval = (expense: Expense): Intent => ({ type: 'expense.approve', ...seen(expense) });
export const reopening = (expense: Expense): Intent => ({ type: 'expense.reopen', ...seen(expense) });
export const rejection = (expense: Expense, reason = ''): Intent => ({
  type: 'expense.reject',
  ...seen(expense),
  reason,
});

/** What can be done to the open project's expenses. Each deed says how it went, and offers Undo where there is one. */
export function useExpenseActions() {
  const t = useStrings(strings);
  const word = useWording();
  const { project, books, pendingIds } = useOpenProject();
  const can = useCan(project.id);
  const { run, runAll } = useCommands(project.id);
  const { push } = useNavigation();
  const { toast } = useFeedback();
  const askReason = useRejectionReason();
  const latest = (expense: Expense) => books.expenses.get(expense.id) ?? expense;

  async function approveAll(expenses: readonly Expense[]): Promise<void> {
    const outcomes = await runAll(expenses.map(approval));
    const approved = expenses.filter((_, index) => outcomes[index]?.ok).map(latest);
    const failed = outcomes.filter(({ ok }) => !ok);
    if (approved.length === 0) return orThrow(failed[0]);

    const rest = failed.length > 0 ? [t('notApproved', { count: failed.length }), word(failed[0])] : [];
    const undo = async () => (await runAll(approved.map(reopening))).find(({ ok }) => !ok);
    toast([t('approved', { count: approved.length }), ...rest].join(' '), { undo });
  }

  /** A deed is absent where the rules would refuse it. */
  function actionsOn(expense: Expense) {
    async function perform(intent: Intent, message: string, undoing?: (after: Expense) => Intent) {
      orThrow(await run(intent));
      const reverse = undoing?.(latest(expense));
      toast(message, reverse && { undo: () => run(reverse) });
    }
    const offer = (...deed: Parameters<typeof perform>) => (can(deed[0]) ? () => perform(...deed) : undefined);

    async function reject() {
      const reason = await askReason();
      if (reason) await perform(rejection(expense, reason), t('rejected'), reopening);
    }

    const { id: expenseId, status } = expense;
    const again = resave(expense);
    if (expense.deleted) return { restore: offer(again, t('restored')) };
    // The server cannot judge a revision that it has yet to see.
    const isSent = !pendingIds.has(expenseId);
    return {
      edit: can(again) ? () => push({ name: 'editExpense', projectId: project.id, expenseId }) : undefined,
      remove: offer({ type: 'expense.delete', expenseId }, t('deleted'), resave),
      submit: status === 'draft' ? offer({ ...again, asDraft: false }, t('submitted')) : undefined,
      backToDraft: status === 'draft' ? undefined : offer({ ...again, asDraft: true }, t('drafted')),
      approve: isSent && can(approval(expense)) ? () => approveAll([expense]) : undefined,
      reject: isSent && can(rejection(expense)) ? reject : undefined,
      reopen: offer(reopening(expense), t('reopened')),
    };
  }

  return { actionsOn, approveAll };
}

export type ExpenseActions = ReturnType<ReturnType<typeof useExpenseActions>['actionsOn']>;
