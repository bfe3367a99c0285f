import { signed } from '@set-defteri/domain/books';
import { categoryLabel } from '@set-defteri/domain/projects';
import type { Queued } from '@set-defteri/domain/review';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { Icon, List, makeStyles, Money, Row, SIZE, Text, Touchable, type ListRef } from '../../ui';
import { FLAG_LOOKS, useFlagName } from './flags';
import type { Place } from './sitting';
import { strings } from './strings';
import type { Queue } from './use-queue';

interface QueueRowProps extends Queued {
  index: number;
  isOpen: boolean;
  onOpen: (place: Place) => void;
}

// An arrow key then draws two rows again, and not all in sight.
const QueueRow = memo(function QueueRow({ expense, flags, index, isOpen, onOpen }: QueueRowProps) {
  const styles = useStyles();
  const format = useFormat();
  const flagName = useFlagName();
  const { project, books } = useOpenProject();
  return (
    <Touchable
      aria-current={isOpen}
      // The arrow keys walk the list, so Tab need not.
      tabIndex={isOpen ? 0 : -1}
      onPress={() => onOpen({ id: expense.id, index })}
      style={[styles.row, isOpen && styles.open]}
      pressedStyle={isOpen && styles.open}
    >
      <Row gap={8}>
        <Text variant={isOpen ? 'strong' : 'body'} lines={1} grow>
          {expense.merchant || categoryLabel(project, expense.category, format.language)}
        </Text>
        <Money variant="digits" amount={signed(expense, expense.amount)} />
      </Row>
      <Row gap={4}>
        <Text variant="caption" lines={1} grow>
          {[format.shortDay(expense.date), books.memberships.get(expense.membershipId)?.name].join(' · ')}
        </Text>
        {flags.map(({ kind }) => (
          <View key={kind} role="img" aria-label={flagName(kind)}>
            <Icon icon={FLAG_LOOKS[kind].icon} size={16} tone="warning" />
          </View>
        ))}
      </Row>
    </Touchable>
  );
});

/** Scrolls only once the row has no neighbour in sight, so that a click does not move the list under the pointer. */
function bringIntoSight(list: ListRef<Queued> | null, index: number) {
  const row = list?.getLayout(index);
  if (!list || !row) return;
  const offset = list.getAbsoluteLastScrollOffset();
  const [lowest, highest] = [row.y + 2 * row.height - list.getWindowSize().height, row.y - row.height];
  list.scrollToOffset({ offset: Math.min(highest, Math.max(lowest, offset)), animated: false });
}

/** The whole queue, beside the item in hand. */
export function QueueList({ queue: { items, index, sitting } }: { queue: Queue }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const list = useRef<ListRef<Queued>>(null);
  useEffect(() => bringIntoSight(list.current, index), [index]);

  return (
    <View role="group" aria-label={t('queue')} style={styles.pane} onLayout={() => bringIntoSight(list.current, index)}>
      <List
        ref={list}
        items={items}
        keyOf={({ expense }) => expense.id}
        renderItem={(item, at) => <QueueRow {...item} index={at} isOpen={at === index} onOpen={sitting.goTo} />}
        empty={<View />}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pane: {
    width: '25%',
    maxWidth: 340,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { justifyContent: 'center', minHeight: SIZE.row, paddingHorizontal: 12 },
  open: { backgroundColor: colors.wash },
}));
