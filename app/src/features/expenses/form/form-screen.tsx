import type { ExpenseFields } from '@set-defteri/domain/books';
import type { SaveExpense } from '@set-defteri/domain/expenses';
import type { ReactNode } from 'react';
import { useStrings } from '../../../core/i18n';
import { useCommands, useServices } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { orThrow, useFeedback, useWide } from '../../../ui';
import { DuplicateWarning } from '../../duplicates/duplicate-warning';
import { ArchivedBanner } from '../../projects/archived-banner';
import { ReceiptScreen } from '../receipt/receipt-screen';
import { ExpenseInputs, SaveButtons } from './expense-inputs';
import { ReceiptInput } from './receipt-input';
import { strings } from './strings';
import { useExpenseForm } from './use-expense-form';

interface FormScreenProps extends Pick<SaveExpense, 'expenseId' | 'baseRevision'> {
  title: string;
  start: Partial<ExpenseFields>;
  membershipId?: string;
  /** The command in Needs attention that this save corrects. */
  replaces?: string;
  /** Above the inputs: why the expense is back here. */
  children?: ReactNode;
}

/** Saves an expense of the open project and says so. It throws a refusal. */
export function useSaveExpense(): (intent: SaveExpense, replaces?: string) => Promise<void> {
  const t = useStrings(strings);
  const { state } = useServices();
  const { run } = useCommands(useOpenProject().project.id);
  const { toast } = useFeedback();
  return async (intent, replaces) => {
    orThrow(await run(intent, { replaces }));
    const saved = state.getState().fault === 'offline' ? 'savedOffline' : 'saved';
    toast(t(intent.asDraft ? 'savedAsDraft' : saved));
  };
}

/** The whole screen for adding, editing or correcting an expense. */
export function ExpenseFormScreen(props: FormScreenProps) {
  const { title, start, membershipId, expenseId, baseRevision, replaces, children } = props;
  const wide = useWide();
  const { project } = useOpenProject();
  const { back } = useNavigation();
  const save = useSaveExpense();
  const form = useExpenseForm({
    start,
    membershipId,
    onSave: (entered) => save({ type: 'expense.save', expenseId, baseRevision, ...entered }, replaces).then(back),
  });
  const receipt = <ReceiptInput form={form} expenseId={expenseId} />;
  // A correction is made against the receipt, so on a phone one that is already there comes first.
  const receiptLeads = !!start.receipt;

  return (
    <ReceiptScreen
      picture={receipt}
      title={title}
      subtitle={project.name}
      unsaved={form.unsaved}
      footer={
        <>
          <DuplicateWarning form={form} expenseId={expenseId} />
          <SaveButtons form={form} />
        </>
      }
    >
      <ArchivedBanner />
      {children}
      {!wide && receiptLeads && receipt}
      <ExpenseInputs
        form={form}
        isNew={baseRevision === null}
        autoFocus={wide || !start.amount}
        receipt={!wide && !receiptLeads && receipt}
      />
    </ReceiptScreen>
  );
}
