import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { SIZE } from '../tokens';
import { Touchable } from '../touchable';
import type { Controlled } from './field';

export interface ToggleProps extends Controlled<boolean> {
  label: string;
  hint?: string;
}

const Words = ({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>) => (
  <Stack gap={2} grow>
    <Text>{label}</Text>
    {hint ? <Text variant="caption">{hint}</Text> : null}
  </Stack>
);

/** A row for a `Group`. All of it is the target. */
export function Switch({ label, hint, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <Words label={label} hint={hint} />
      <View style={[styles.track, value && styles.on]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

/** With `bare` the label is only spoken, as at the start of a table's row. */
export function Checkbox({ label, hint, value, onChange, disabled, bare }: ToggleProps & { bare?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.checkRow, bare && styles.bare]}
    >
      <View style={[styles.box, value && styles.on]}>{value && <Icon icon={Check} size={15} tone="onAccent" />}</View>
      {!bare && <Words label={label} hint={hint} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => {
  const outlined = { borderWidth: 1, borderColor: colors.outline, borderRadius: SIZE.radius };
  return {
    switchRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 16,
      minHeight: SIZE.row,
      paddingHorizontal: SIZE.gutter,
      paddingVertical: 12,
    },
    track: { ...outlined, width: 44, padding: 3 },
    thumb: { width: 18, height: 18, borderRadius: 2, backgroundColor: colors.outline },
    thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
    checkRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: SIZE.target,
      borderRadius: SIZE.radius,
    },
    bare: { width: SIZE.target, justifyContent: 'center' },
    box: { ...outlined, width: 20, height: 20, alignItems: 'center', justifyContent: 'center' },
    on: { borderColor: colors.accent, backgroundColor: colors.accent },
  };
});
