import { isOwner, signed, type Expense } from '@set-defteri/domain/books';
import { categoryLabel } from '@set-defteri/domain/projects';
import { useFormat } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { categoryIcon, ListRow, Money, Row, type ListRowProps } from '../../ui';
import { ExpenseTag } from './expense-tag';
import { BackupMark } from './receipt/backup-state';

interface ExpenseRowProps extends Partial<ListRowProps> {
  expense: Expense;
  /** For a row that stands under its day's heading. */
  undated?: boolean;
}

/** An expense of the open project, wherever one is listed. */
export function ExpenseRow({ expense, undated, ...row }: ExpenseRowProps) {
  const format = useFormat();
  const { project, me, books } = useOpenProject();
  const { push } = useNavigation();
  const category = categoryLabel(project, expense.category, format.language);
  const details = [
    !undated && format.shortDay(expense.date),
    isOwner(me) && books.memberships.get(expense.membershipId)?.name,
    expense.merchant && category,
  ];
  return (
    <ListRow
      strong
      icon={categoryIcon(expense.category)}
      title={expense.merchant || category}
      detail={details.filter(Boolean).slice(0, 2).join(' · ')}
      trailing={
        <>
          <Money amount={signed(expense, expense.amount)} struck={expense.status === 'rejected'} />
          <Row gap={4}>
            <BackupMark expense={expense} />
            <ExpenseTag expense={expense} />
          </Row>
        </>
      }
      onPress={() => push({ name: 'expense', projectId: project.id, expenseId: expense.id })}
      {...row}
    />
  );
}
