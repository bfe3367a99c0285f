import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { makeStyles, useWide } from '../theme';
import { SIZE } from '../tokens';
import { List } from './list';

/** A row of a list that mixes shapes. It is drawn only while it is in sight. */
export interface Line {
  key: string;
  kind: string;
  draw: () => ReactElement;
}

export const linesOf = <Item extends { id: string }>(
  kind: string,
  items: readonly Item[],
  draw: (item: Item) => ReactElement,
): Line[] => items.map((item) => ({ key: `${kind} ${item.id}`, kind, draw: () => draw(item) }));

function Heading({ title, aside }: { title: string; aside: ReactNode }) {
  return (
    <Row gap={8} justify="between" style={useStyles().heading}>
      <Text variant="label" heading={2}>
        {title}
      </Text>
      {aside}
    </Row>
  );
}

/** The lines under a heading, or nothing where there are none. */
export function titled(title: string, lines: Line[], aside?: ReactNode): Line[] {
  const draw = () => <Heading {...{ title, aside }} />;
  return lines[0] ? [{ key: `above ${lines[0].key}`, kind: 'heading', draw }, ...lines] : [];
}

interface SummaryListProps {
  lines: Line[];
  /** What to say where there are none. */
  emptyMessage: string;
  /** The summary. */
  children: ReactNode;
  /** What matters least: it ends the summary on a desk, and the list on a phone. */
  last?: ReactNode;
}

/** Figures, and the rows behind them: beside them on a desk, and under them on a phone. For a `list` screen. */
export function SummaryList({ lines, emptyMessage, children, last }: SummaryListProps) {
  const styles = useStyles();
  const wide = useWide();
  const inList = (part: ReactNode) =>
    part && !wide ? <View style={[styles.part, styles.inset]}>{part}</View> : undefined;
  const list = (
    <List
      items={lines}
      keyOf={({ key }) => key}
      kindOf={({ kind }) => kind}
      renderItem={({ draw }) => draw()}
      header={inList(children)}
      footer={inList(last)}
      empty={
        <>
          <Stack pad={32} justify="center" grow={wide}>
            <Text tone="muted" align="center">
              {emptyMessage}
            </Text>
          </Stack>
          {inList(last)}
        </>
      }
    />
  );
  if (!wide) return list;
  return (
    <Row gap={32} align="stretch" grow>
      <View style={styles.summary}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.part}>
          {children}
          {last}
        </ScrollView>
      </View>
      <View style={styles.pane}>{list}</View>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { paddingHorizontal: SIZE.gutter, paddingTop: 20, paddingBottom: 8 },
  part: { gap: 16, paddingVertical: 8 },
  inset: { paddingHorizontal: SIZE.gutter },
  summary: { flex: 2, minWidth: 296 },
  pane: {
    flex: 3,
    marginTop: 8,
    marginBottom: 16,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
