import { upperCase } from '@set-defteri/domain/text';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '../core/i18n';
import { useColors } from './theme';
import { TYPE, type Tone } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Cuts the text with an ellipsis after this many lines. */
  lines?: number;
  /** Takes the room that its row has left. */
  grow?: boolean;
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, align, lines, grow, heading, style, children, ...rest }: TextProps) {
  const language = useLanguage();
  const quiet = variant === 'label' || variant === 'caption';
  const color = useColors()[tone ?? (quiet ? 'muted' : 'text')];
  return (
    <NativeText
      numberOfLines={lines}
      style={[variants[variant], grow ? styles.grow : styles.fit, { color, textAlign: align }, style]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
    >
      {variant === 'label' && typeof children === 'string' ? upperCase(children, language) : children}
    </NativeText>
  );
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ grow: { flex: 1 }, fit: { flexShrink: 1 } });
