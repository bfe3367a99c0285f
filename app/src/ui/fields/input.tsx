import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useColors, useScheme } from '../theme';
import { SIZE, TYPE } from '../tokens';
import { useFieldStyles, useFocusTarget, type Controlled } from './field';

export interface InputProps
  extends Controlled<string>, Omit<TextInputProps, 'value' | 'onChange' | 'onBlur' | 'style'> {
  label: string;
  variant?: 'body' | 'figure' | 'hero';
  state?: 'warned' | 'refused';
  onBlur?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined box that all typing goes into. */
export function Input(props: InputProps) {
  const {
    label,
    variant = 'body',
    state,
    onChange,
    onFocus,
    onBlur,
    disabled,
    leading,
    trailing,
    ref,
    ...rest
  } = props;
  const field = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const input = useFocusTarget<TextInput>(ref);

  return (
    <View style={[field.box, focused && field.focused, state && field[state], disabled && field.disabled]}>
      {leading}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={state === 'refused'}
        readOnly={disabled}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={useScheme()}
        style={[styles.input, styles[variant], rest.multiline && styles.multiline, !trailing && styles.padded]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

// With a line height, iOS sets an input's text below its middle.
const useStyles = makeStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  body: { ...TYPE.body, lineHeight: undefined },
  figure: { ...TYPE.figure, lineHeight: undefined },
  hero: { ...TYPE.hero, lineHeight: undefined, minHeight: 64 },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  padded: { paddingRight: 12 },
}));
