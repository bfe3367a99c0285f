import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { makeStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** In place of the usual tint, while pressed or under the pointer. */
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed. */
export function Touchable({ style, pressedStyle, role = 'button', ...rest }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.focusRing,
        style,
        (pressed || hovered) && !rest.disabled && (pressedStyle || styles.pressed),
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  // The browser's style sheet gives the ring its width, for keyboard focus only.
  focusRing: { outlineColor: colors.accent, outlineOffset: -2 },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
}));
