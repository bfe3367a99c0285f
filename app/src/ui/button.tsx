import { ActivityIndicator, View } from 'react-native';
import { Badge } from './badge';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, useColors, useWide } from './theme';
import { SIZE, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useAction, type Action } from './use-action';

const TONES = { primary: 'onAccent', secondary: 'text', quiet: 'accent', danger: 'danger' } as const;

interface Pressing {
  label: string;
  onPress: Action;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export interface ButtonProps extends Pressing {
  /** One primary button a screen. */
  kind?: keyof typeof TONES;
  icon?: Glyph;
  /** The key that does the same, shown on a desk. */
  shortcut?: string;
}

function Spinner({ tone }: { tone: Tone }) {
  return <ActivityIndicator aria-hidden color={useColors()[tone]} />;
}

export function Button({ label, onPress, kind = 'secondary', icon, shortcut, busy, ...rest }: ButtonProps) {
  const styles = useStyles();
  const wide = useWide();
  const [run, running] = useAction(onPress);
  const working = busy || running;
  const tone = TONES[kind];
  const borderColor = useColors()[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={working}
      onPress={() => !busy && run()}
      style={[styles.button, styles[kind]]}
      pressedStyle={kind === 'primary' && styles.primaryPressed}
      {...rest}
    >
      {working ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
      {wide && shortcut ? (
        <Text aria-hidden variant="count" tone={tone} style={[styles.key, { borderColor }]}>
          {shortcut}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface IconButtonProps extends Pressing {
  icon: Glyph;
  tone?: Tone;
  count?: number;
}

/** Its label is what a screen reader says. */
export function IconButton({ label, onPress, icon, tone = 'text', count = 0, busy, ...rest }: IconButtonProps) {
  const styles = useStyles();
  const [run, running] = useAction(onPress);
  const working = busy || running;
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-busy={working}
      onPress={() => !busy && run()}
      style={styles.square}
      {...rest}
    >
      {working ? <Spinner tone={tone} /> : <Icon icon={icon} size={22} tone={tone} />}
      <View style={styles.count}>
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

interface TileButtonProps extends Pick<Pressing, 'label' | 'onPress'> {
  icon: Glyph;
  primary?: boolean;
}

/** An icon over a word, for a `Group across` of three or four shortcuts. */
export function TileButton({ label, icon, primary, onPress }: TileButtonProps) {
  const styles = useStyles();
  const [run] = useAction(onPress);
  return (
    <Touchable onPress={run} style={[styles.tile, primary && styles.washed]}>
      <Icon icon={icon} size={22} tone="accent" />
      <Text variant="small" tone={primary ? 'accent' : 'text'} align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZE.control,
    minWidth: SIZE.target,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: SIZE.radius,
  },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingVertical: 14 },
  washed: { backgroundColor: colors.wash },
  primary: { backgroundColor: colors.accent, outlineOffset: 2 },
  primaryPressed: { backgroundColor: colors.accentPressed },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger },
  quiet: { minHeight: SIZE.target, paddingHorizontal: 8 },
  key: { borderWidth: 1, borderRadius: 2, paddingHorizontal: 4, flexShrink: 0 },
  square: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.radius,
  },
  count: { position: 'absolute', top: 2, right: 0 },
}));
