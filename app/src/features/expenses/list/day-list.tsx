import type { Expense } from '@set-defteri/domain/books';
import { addDays } from '@set-defteri/domain/calendar';
import { withDayTotals, type DayTotal } from '@set-defteri/domain/expenses';
import { memo, useMemo } from 'react';
import { useFormat, useStrings } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { List, Money, Row, SwipeRow, Text, type ListProps } from '../../../ui';
import { ExpenseRow } from '../expense-row';
import { useExpenseActions } from '../use-expense-actions';
import { PickBox, type Picking } from './picking';
import { strings } from './strings';

function DayHeading({ day, spent }: DayTotal) {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const near = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  return (
    <Row gap={8} padX={16} padY={8} justify="between" style={{ paddingTop: 20 }}>
      <Text variant="label" heading={2}>
        {near[day] ?? format.day(day)}
      </Text>
      <Money variant="digits" tone="muted" amount={spent} />
    </Row>
  );
}

// Only one's own: a slip of an owner's thumb should not delete a teammate's expense.
const DeletableRow = memo(function DeletableRow({ expense }: { expense: Expense }) {
  const { me } = useOpenProject();
  const { actionsOn } = useExpenseActions();
  return (
    <SwipeRow onDelete={expense.membershipId === me.id ? actionsOn(expense).remove : undefined}>
      <ExpenseRow expense={expense} undated />
    </SwipeRow>
  );
});

interface DayListProps extends Pick<ListProps<Expense>, 'header' | 'empty' | 'resetKey'> {
  /** Newest first. */
  expenses: readonly Expense[];
  picking: Picking;
}

/** A phone's list, day by day. While picking, it shows only what can be picked. */
export function DayList({ expenses, picking, ...rest }: DayListProps) {
  const shown = picking.isOn ? picking.candidates : expenses;
  const rows = useMemo(() => withDayTotals(shown), [shown]);

  function draw(row: DayTotal | Expense) {
    if ('day' in row) return <DayHeading {...row} />;
    if (!picking.isOn) return <DeletableRow expense={row} />;
    return (
      <ExpenseRow
        expense={row}
        undated
        icon={undefined}
        selected={picking.isPicked(row)}
        before={<PickBox picking={picking} expense={row} />}
        onPress={() => picking.toggle(row)}
      />
    );
  }

  return (
    <List
      items={rows}
      keyOf={(row) => ('day' in row ? `above ${row.firstId}` : row.id)}
      kindOf={(row) => ('day' in row ? 'day' : 'expense')}
      renderItem={draw}
      {...rest}
    />
  );
}
