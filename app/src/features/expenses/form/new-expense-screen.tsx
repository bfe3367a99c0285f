import { actsFor } from '@set-defteri/domain/books';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useServices } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { ExpenseFormScreen } from './form-screen';
import { strings } from './strings';

export default function NewExpenseScreen({ membershipId, advanceId = '' }: Route<'newExpense'>) {
  const t = useStrings(strings);
  const { books, me } = useOpenProject();
  // One id for the form's whole life, so that saving twice can never make two expenses.
  const [expenseId] = useState(useServices().newId);
  const advance = books.advances.get(advanceId);
  const spenderId = advance?.toMembershipId ?? membershipId ?? me.id;
  return (
    <ExpenseFormScreen
      title={t('newTitle')}
      expenseId={expenseId}
      baseRevision={null}
      membershipId={actsFor(me, spenderId) ? spenderId : me.id}
      start={advance ? { paidFrom: 'advance', advanceId } : {}}
    />
  );
}
