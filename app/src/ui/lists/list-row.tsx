import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { SIZE, type Tone } from '../tokens';
import { Touchable } from '../touchable';
import { useAction, type Action } from '../use-action';

/** A box that can be pressed only where it has something to do. */
function Cell({ onPress, ...rest }: ViewProps & { onPress?: Action }) {
  const [run] = useAction(() => onPress?.());
  return onPress ? <Touchable onPress={run} {...rest} /> : <View {...rest} />;
}

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-checked' | 'aria-label' | 'testID'> {
  title: string;
  detail?: string;
  /** A title is strong over a detail. A list in which only some rows have one settles it for all. */
  strong?: boolean;
  icon?: Glyph;
  /** The icon's. */
  tone?: Tone;
  /** In the icon's place: initials or a thumbnail. */
  leading?: ReactNode;
  /** Stacked at the right: money above a tag. */
  trailing?: ReactNode;
  /** For a row that leads to another screen and has no figure to say so. */
  chevron?: boolean;
  selected?: boolean;
  onPress?: Action;
  /** Controls at either end, outside the row's own target. */
  before?: ReactNode;
  after?: ReactNode;
  /** Under the detail: tags or a meter, never a control. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    detail,
    strong = !!detail,
    icon,
    tone = 'muted',
    leading,
    trailing,
    chevron,
    selected,
    before,
    after,
    children,
    ...rest
  } = props;
  const styles = useStyles();
  return (
    <Row style={selected && styles.selected}>
      {before && <Row style={styles.before}>{before}</Row>}
      <Cell style={[styles.row, !!before && styles.tucked]} {...rest}>
        {leading ?? (icon && <Icon icon={icon} tone={tone} />)}
        <Stack gap={2} grow>
          <Text variant={strong ? 'strong' : 'body'} lines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" lines={2}>
              {detail}
            </Text>
          ) : null}
          {children}
        </Stack>
        {trailing && (
          <Stack gap={2} align="end">
            {trailing}
          </Stack>
        )}
        {chevron && <Icon icon={ChevronRight} size={16} tone="muted" />}
      </Cell>
      {after && <Row style={styles.after}>{after}</Row>}
    </Row>
  );
}

interface FactProps {
  label: string;
  /** Text, or `Money` or a `Tag`. */
  children: ReactNode;
  onPress?: Action;
  testID?: string;
}

/** A label and its value on one line, for a `Group`. `strong` marks a total. */
export function Fact({ label, strong, children, ...rest }: FactProps & { strong?: boolean }) {
  const styles = useStyles();
  return (
    <Cell style={styles.fact} {...rest}>
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text selectable>{children}</Text>
      ) : (
        <View style={styles.figure}>{children}</View>
      )}
    </Cell>
  );
}

/** A small label over a figure, for a `Group across`. */
export function Stat({ label, children, ...rest }: FactProps) {
  return (
    <Cell style={useStyles().stat} {...rest}>
      <Text variant="caption">{label}</Text>
      {typeof children === 'string' ? <Text variant="figure">{children}</Text> : children}
    </Cell>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZE.row,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 8,
  },
  selected: { backgroundColor: colors.wash },
  before: { paddingLeft: 4 },
  tucked: { paddingLeft: 4 },
  after: { paddingRight: 4 },
  // A long value drops under its label.
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 11,
  },
  figure: { marginLeft: 'auto', maxWidth: '100%' },
  stat: { flexGrow: 1, gap: 4, paddingHorizontal: SIZE.gutter, paddingVertical: 12 },
}));
