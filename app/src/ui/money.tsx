import { formatMoney, type Currency, type Kurus } from '@set-defteri/domain/money';
import { Text as NativeText } from 'react-native';
import { useFormat } from '../core/i18n';
import { Text, type TextProps } from './text';
import { useColors } from './theme';
import { TYPE } from './tokens';

/** As many characters as a framed hero figure holds on the narrowest phone. */
const HERO_LENGTH = 15;

interface MoneyProps extends Pick<TextProps, 'tone' | 'align' | 'testID'> {
  amount: Kurus;
  variant?: 'hero' | 'figure' | 'digits';
  /** The open project's, unless given. */
  currency?: Currency;
  /** For an amount that does not count. */
  struck?: boolean;
}

/** An amount is never cut short: its neighbours give way. */
export function Money({ amount, variant = 'figure', currency, struck, tone, ...rest }: MoneyProps) {
  const format = useFormat();
  const colors = useColors();
  const text = formatMoney(amount, format.language, currency ?? format.currency);
  const isHero = variant === 'hero';
  return (
    <Text
      variant={variant}
      tone={struck ? 'muted' : tone}
      maxFontSizeMultiplier={isHero ? 1 : 1.5}
      style={[
        { flexShrink: 0 },
        isHero && { fontSize: TYPE.hero.fontSize * Math.min(1, HERO_LENGTH / text.length) },
        struck && { textDecorationLine: 'line-through' },
      ]}
      {...rest}
    >
      {text.slice(0, -3)}
      <NativeText style={(tone ?? 'text') === 'text' && { color: colors.muted }}>{text.slice(-3)}</NativeText>
    </Text>
  );
}
