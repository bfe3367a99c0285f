import { signed, type Expense } from '@set-defteri/domain/books';
import { formatNumericDay } from '@set-defteri/domain/calendar';
import type { SortKey } from '@set-defteri/domain/expenses';
import { categoryLabel } from '@set-defteri/domain/projects';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage, useStrings } from '../../../core/i18n';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Money, Row, Table, Text, type Column, type ListProps, type Sort } from '../../../ui';
import { ExpenseTag } from '../expense-tag';
import { fieldNames } from '../field-names';
import { BackupMark } from '../receipt/backup-state';
import { PickAllBox, PickBox, type Picking } from './picking';
import { strings } from './strings';

/** In a narrower window these columns give their room to the names. */
const ROOMY_PX = 1200;
const SPARED: SortKey[] = ['category', 'vatAmount'];

/** A box keeps its full target by reaching into its cell's padding. */
const tucked = (box: ReactElement) => <Row style={{ marginHorizontal: -12 }}>{box}</Row>;

const dateCell = ({ date }: Expense) => (
  <Text variant="digits" tone="muted">
    {formatNumericDay(date)}
  </Text>
);

const statusCell = (expense: Expense) => (
  <Row gap={4}>
    <ExpenseTag expense={expense} />
    <BackupMark expense={expense} />
  </Row>
);

const vatCell = (expense: Expense) => (
  <Money variant="digits" tone="muted" amount={signed(expense, expense.vatAmount)} />
);

const amountCell = (expense: Expense) => (
  <Money variant="digits" amount={signed(expense, expense.amount)} struck={expense.status === 'rejected'} />
);

function useSortableColumns(): Column<Expense, SortKey>[] {
  const name = useStrings(fieldNames);
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const { project, books } = useOpenProject();
  const columns: Omit<Column<Expense, SortKey>, 'title'>[] = [
    { key: 'date', width: 100, cell: dateCell },
    { key: 'merchant', share: 3, cell: ({ merchant }) => merchant },
    { key: 'membershipId', share: 2, cell: ({ membershipId }) => books.memberships.get(membershipId)?.name },
    { key: 'category', width: 148, cell: ({ category }) => categoryLabel(project, category, language) },
    { key: 'status', width: 138, cell: statusCell },
    { key: 'vatAmount', width: 120, align: 'right', cell: vatCell },
    { key: 'amount', width: 132, align: 'right', cell: amountCell },
  ];
  return columns
    .filter(({ key }) => width >= ROOMY_PX || !SPARED.includes(key))
    .map((column) => ({ ...column, title: name(column.key), sortable: true }));
}

interface ExpenseTableProps extends Pick<ListProps<Expense>, 'empty' | 'resetKey'> {
  expenses: readonly Expense[];
  picking: Picking;
  sort: Sort<SortKey>;
  onSort: (sort: Sort<SortKey>) => void;
}

/** The desk's view of the list. */
export function ExpenseTable({ expenses, picking, sort, onSort, ...list }: ExpenseTableProps) {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const { push } = useNavigation();
  const columns = useSortableColumns();
  const ticks: Column<Expense, 'pick'> = {
    key: 'pick',
    title: t('approveMany'),
    width: 36,
    header: tucked(<PickAllBox picking={picking} bare />),
    cell: (expense) => picking.canPick(expense) && tucked(<PickBox picking={picking} expense={expense} />),
  };

  return (
    <Table<Expense, SortKey | 'pick'>
      label={t('title')}
      items={expenses}
      keyOf={({ id }) => id}
      columns={picking.isOffered ? [ticks, ...columns] : columns}
      sort={sort}
      onSort={({ key, descending }) => key !== 'pick' && onSort({ key, descending })}
      onOpen={({ id }) => push({ name: 'expense', projectId: project.id, expenseId: id })}
      isSelected={picking.isPicked}
      {...list}
    />
  );
}
