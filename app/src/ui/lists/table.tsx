import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useHost } from '../host';
import { Icon } from '../icon';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { SIZE } from '../tokens';
import { Touchable } from '../touchable';
import { List, type ListProps } from './list';

export interface Column<Item, Key extends string = string> {
  key: Key;
  title: string;
  /** In the title's place, such as a box that ticks every row. */
  header?: ReactNode;
  /** In pixels. Columns without one share what is left. */
  width?: number;
  share?: number;
  align?: 'right';
  sortable?: boolean;
  /** Text is cut to one line. */
  cell: (item: Item) => ReactNode;
}

export interface Sort<Key extends string = string> {
  key: Key;
  descending: boolean;
}

interface TableProps<Item, Key extends string> extends Pick<ListProps<Item>, 'items' | 'keyOf' | 'empty' | 'ref'> {
  label: string;
  columns: Column<Item, Key>[];
  /** The table shows the order; the caller sorts the items. */
  sort?: Sort<Key>;
  onSort?: (sort: Sort<Key>) => void;
  onOpen: (item: Item) => void;
  isSelected?: (item: Item) => boolean;
}

const placeOf = ({ width, share = 1, align }: Omit<Column<unknown>, 'cell'>): ViewStyle => ({
  ...(width === undefined ? { flex: share } : { width }),
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: align === 'right' ? 'flex-end' : 'flex-start',
  paddingHorizontal: 8,
});

type HeadProps<Item, Key extends string> = Pick<TableProps<Item, Key>, 'sort' | 'onSort'> & {
  column: Column<Item, Key>;
};

function Head<Item, Key extends string>({ column, sort, onSort }: HeadProps<Item, Key>) {
  const styles = useStyles();
  const sorted = sort?.key === column.key ? sort : undefined;
  const title = (
    <Text variant="label" tone={sorted ? 'text' : 'muted'} lines={1}>
      {column.title}
    </Text>
  );
  return (
    <View
      role="columnheader"
      aria-sort={sorted && (sorted.descending ? 'descending' : 'ascending')}
      style={placeOf(column)}
    >
      {column.sortable ? (
        <Touchable
          aria-label={column.title}
          // Figures start from the largest, and words from A.
          onPress={() =>
            onSort?.({ key: column.key, descending: sorted ? !sorted.descending : column.align === 'right' })
          }
          style={styles.sorter}
        >
          {title}
          {sorted && <Icon icon={sorted.descending ? ArrowDown : ArrowUp} size={12} tone="accent" />}
        </Touchable>
      ) : (
        (column.header ?? title)
      )}
    </View>
  );
}

/** A desk's dense list, with a pinned head. Like `List`, it draws only the rows in sight. */
export function Table<Item, Key extends string>({
  label,
  columns,
  sort,
  onSort,
  onOpen,
  isSelected,
  ...list
}: TableProps<Item, Key>) {
  const styles = useStyles();
  const { scrolls } = useHost();
  if (list.items.length === 0) return list.empty;

  function sortFromTop(order: Sort<Key>) {
    scrolls.clear();
    onSort?.(order);
  }

  const renderRow = (item: Item) => (
    <Touchable role="row" onPress={() => onOpen(item)} style={[styles.row, isSelected?.(item) && styles.selected]}>
      {columns.map((column) => {
        const content = column.cell(item);
        return (
          <View key={column.key} role="cell" style={placeOf(column)}>
            {typeof content === 'string' ? <Text lines={1}>{content}</Text> : content}
          </View>
        );
      })}
    </Touchable>
  );

  return (
    <View role="table" aria-label={label} style={styles.table}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map((column) => (
          <Head key={column.key} {...{ column, sort }} onSort={sortFromTop} />
        ))}
      </View>
      {/* Recycled rows would keep their old order for the Tab key and for a screen reader. */}
      <List key={JSON.stringify(sort)} renderItem={renderRow} {...list} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  table: {
    flex: 1,
    marginBottom: 16,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', minHeight: SIZE.target, paddingHorizontal: 8 },
  head: { borderBottomWidth: 1, borderColor: colors.line },
  selected: { backgroundColor: colors.wash },
  sorter: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    minHeight: SIZE.target,
    marginHorizontal: -8,
    paddingHorizontal: 8,
  },
}));
