import { countsAsHeld, spentOn, type Advance, type Expense } from '@set-defteri/domain/books';
import { newestFirst } from '@set-defteri/domain/expenses';
import { sumOf, type Kurus } from '@set-defteri/domain/money';
import { categoryLabel } from '@set-defteri/domain/projects';
import { useFormat } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { linesOf, Money, titled, type Line } from '../../ui';
import { ExpenseRow } from '../expenses/expense-row';
import { AdvanceRow } from './advance-row';

const total = (amount: Kurus) => <Money variant="digits" tone="muted" amount={amount} />;

/** These lists are one person's, so a row does not repeat the name. */
function OwnExpenseRow({ expense }: { expense: Expense }) {
  const { language, shortDay } = useFormat();
  const { project } = useOpenProject();
  const details = [shortDay(expense.date), expense.merchant && categoryLabel(project, expense.category, language)];
  return <ExpenseRow expense={expense} detail={details.filter(Boolean).join(' · ')} />;
}

/** Newest first, under a heading with their total. */
export function expenseLines(title: string, expenses: Expense[]): Line[] {
  const lines = linesOf('expense', expenses.toSorted(newestFirst), (expense) => <OwnExpenseRow expense={expense} />);
  return titled(title, lines, total(sumOf(expenses, spentOn)));
}

export function advanceLines(title: string, advances: Advance[], { named = false } = {}): Line[] {
  const sorted = advances.toSorted((a, b) => b.createdAt - a.createdAt);
  const lines = linesOf('advance', sorted, (advance) => <AdvanceRow {...{ advance, named }} />);
  const counted = sumOf(advances.filter(countsAsHeld), ({ amount }) => amount);
  return titled(title, lines, counted > 0 && total(counted));
}
