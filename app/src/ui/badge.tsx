import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, useColors } from './theme';
import { SIZE, type Tone } from './tokens';

const MAX_SHOWN = 99;

/** How many things wait. It draws nothing for none. */
export function Badge({ count, tone = 'accent' }: { count: number; tone?: 'accent' | 'warning' | 'danger' }) {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="count" tone="onAccent" lines={1} maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN ? [MAX_SHOWN, '+'].join('') : count}
      </Text>
    </View>
  );
}

export interface TagProps {
  label: string;
  icon: Glyph;
  tone?: Tone;
}

/** A status. It demands an icon and a word, so that colour is never its only sign. */
export function Tag({ label, icon, tone = 'muted' }: TagProps) {
  const styles = useStyles();
  const faint = `${useColors()[tone]}66`;
  return (
    <View style={styles.hug}>
      <View style={[styles.tag, { borderColor: faint }]}>
        <Icon icon={icon} size={12} tone={tone} />
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  badge: { minWidth: 18, paddingHorizontal: 4, paddingVertical: 1, alignItems: 'center', borderRadius: SIZE.radius },
  // A row around the tag keeps a column from stretching it.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: SIZE.radius,
  },
}));
