import { View } from 'react-native';
import { Badge } from '../badge';
import { Text } from '../text';
import { makeStyles, useWide } from '../theme';
import { SIZE } from '../tokens';
import { Touchable } from '../touchable';
import { choiceError, type ChoiceProps } from './chips';
import { Field, useFocusTarget, type Option } from './field';

/** One of two to five short choices, on one line. */
export function Segmented<Value extends string | number>({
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
      <View role="radiogroup" aria-label={notes.label} style={styles.track}>
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              ref={index === 0 ? first : undefined}
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, chosen && styles.chosen]}
              pressedStyle={chosen && styles.chosen}
            >
              <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'accent' : 'text'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

interface TabsProps<Value> {
  label: string;
  options: (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. */
export function Tabs<Value extends string>({ label, options, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, !wide && styles.shared, option.value === value && styles.open]}
        >
          <Text variant="strong" tone={option.value === value ? 'text' : 'muted'}>
            {option.label}
          </Text>
          <Badge count={option.count ?? 0} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.control,
    minWidth: SIZE.target,
    margin: -1,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: SIZE.radius,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.wash },
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZE.target,
    marginBottom: -1,
    paddingHorizontal: 16,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  shared: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  open: { borderColor: colors.accent },
}));
