import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { SIZE, type Space } from './tokens';

interface SectionProps {
  title: string;
  hint?: string;
  /** A quiet button at the end of the title's line. */
  action?: ReactNode;
  gap?: Space;
  children: ReactNode;
}

export function Section({ title, hint, action, gap = 12, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack gap={12}>
      <Stack gap={4}>
        <Row gap={8}>
          <Text variant="label" heading={2} grow>
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}

/** An outline around rows, or around cells side by side, with a hairline between each two. */
export function Group({ across, children }: { across?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <View style={across ? styles.cells : styles.rows}>
        {Children.map(children, (child) => child && <View style={across ? styles.cell : styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The button keeps its full target without making the title's line any taller.
  action: { marginVertical: -14, marginRight: -8 },
  outline: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // The first hairline slides out of sight, under the outline.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderColor: colors.line },
  cells: { flexDirection: 'row', marginLeft: -1 },
  cell: { flex: 1, borderLeftWidth: 1, borderColor: colors.line },
}));
