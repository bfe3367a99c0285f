import { isOwner, signed, type Expense } from '@set-defteri/domain/books';
import { categoryLabel } from '@set-defteri/domain/projects';
import { useFormat } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { categoryIcon, ListRow, Money } from '../../ui';
import { ExpenseTag } from './expense-tag';

/** An expense of the open project, wherever one is listed. */
export function ExpenseRow({ expense }: { expense: Expense }) {
  const format = useFormat();
  const { project, me, books } = useOpenProject();
  const { push } = useNavigation();
  const category = categoryLabel(project, expense.category, format.language);
  const about = isOwner(me) ? books.memberships.get(expense.membershipId)?.name : expense.merchant && category;
  return (
    <ListRow
      icon={categoryIcon(expense.category)}
      title={expense.merchant || category}
      detail={[format.shortDay(expense.date), about].filter(Boolean).join(' · ')}
      trailing={
        <>
          <Money amount={signed(expense, expense.amount)} struck={expense.status === 'rejected'} />
          <ExpenseTag expense={expense} />
        </>
      }
      onPress={() => push({ name: 'expense', projectId: project.id, expenseId: expense.id })}
    />
  );
}
