import type { Expense } from '@set-defteri/domain/books';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useStrings, useWording } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useOpenProject } from '../../../core/shell';
import { Banner, EmptyState, Screen } from '../../../ui';
import { statusStrings } from '../expense-tag';
import { MissingExpense } from '../missing-expense';
import { ExpenseFormScreen } from './form-screen';
import { strings } from './strings';

function Editor({ expense }: { expense: Expense }) {
  const t = useStrings(strings);
  const status = useStrings(statusStrings);
  const locked = useWording()('expense_locked');
  // An edit names the revision that the person saw, whatever arrives while they type. A rejection is shown, so seen.
  const [seen] = useState(expense);

  if (seen.deleted) return <MissingExpense />;
  if (seen.status === 'approved' && expense.status === 'approved') {
    return (
      <Screen title={t('editTitle')}>
        <EmptyState icon={Lock} title={status('approved')} message={locked} />
      </Screen>
    );
  }
  return (
    <ExpenseFormScreen
      title={t('editTitle')}
      expenseId={seen.id}
      baseRevision={(expense.status === 'rejected' && !expense.deleted ? expense : seen).revision}
      membershipId={seen.membershipId}
      start={seen}
    >
      {expense.status === 'approved' && <Banner tone="warning" icon={Lock} message={locked} />}
      {expense.rejectionReason ? (
        <Banner tone="danger" title={status('rejected')} message={expense.rejectionReason} />
      ) : null}
    </ExpenseFormScreen>
  );
}

export default function EditExpenseScreen({ expenseId }: Route<'editExpense'>) {
  const expense = useOpenProject().books.expenses.get(expenseId);
  return expense ? <Editor expense={expense} /> : <MissingExpense />;
}
