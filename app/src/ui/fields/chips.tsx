import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import { makeStyles, useWide } from '../theme';
import { SIZE } from '../tokens';
import { Touchable, type TouchableProps } from '../touchable';
import { Field, useFocusTarget, type Controlled, type FieldNotes, type Option } from './field';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  /** After the label: a cross that removes it, or an arrow that opens a choice. */
  endIcon?: Glyph;
  selected?: boolean;
}

export function Chip({ label, icon, endIcon, selected, style, ...rest }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, selected && styles.selected, style]}
      pressedStyle={selected && styles.selected}
      {...rest}
    >
      {icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text tone={selected ? 'accent' : 'text'} lines={1}>
        {label}
      </Text>
      {endIcon && <Icon icon={endIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

/** Chips that wrap. With `scroll` a phone keeps them on one line, as filters above a list. */
export function ChipRow({ scroll, children }: { scroll?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const wide = useWide();
  if (!scroll || wide) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

export interface ChoiceProps<Value> extends FieldNotes, Controlled<Value | null | undefined> {
  options: Option<NonNullable<Value>>[];
}

/** Whatever a schema holds against no choice at all, the remedy is the same. */
export const choiceError = (error: string | undefined, value: unknown) =>
  error && (value ?? '') === '' ? 'choose_one' : error;

/** One of a dozen or so, all in sight and one tap away. */
export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ref,
  ...notes
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const first = useFocusTarget<View>(ref);
  return (
    <Field {...notes} error={choiceError(notes.error, value)}>
      <View role="radiogroup" aria-label={notes.label} style={styles.wrapping}>
        {options.map((option, index) => (
          <Chip
            key={option.value}
            ref={index === 0 ? first : undefined}
            role="radio"
            style={styles.justified}
            aria-checked={option.value === value}
            selected={option.value === value}
            disabled={disabled}
            label={option.label}
            icon={option.icon && option.value === value ? Check : option.icon}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.wash },
  justified: { flexGrow: 1, paddingHorizontal: 6 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  bleed: { flexGrow: 0, marginHorizontal: -SIZE.gutter },
  line: { gap: 8, paddingHorizontal: SIZE.gutter },
}));
