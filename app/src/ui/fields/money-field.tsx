import { CURRENCY_SIGNS, formatMoney, parseMoney, ZERO, type Currency } from '@set-defteri/domain/money';
import { useFormat } from '../../core/i18n';
import { Text } from '../text';
import { TextField, type TextFieldProps } from './text-field';

export interface MoneyFieldProps extends TextFieldProps {
  /** The open project's, unless given. */
  currency?: Currency;
}

/** Its value is the typed text, which `typedMoney` reads. It shows what it understood, and tidies the text on leaving. */
export function MoneyField({ currency: given, variant = 'figure', onBlur, ...rest }: MoneyFieldProps) {
  const { language, currency: usual } = useFormat();
  const currency = given ?? usual;
  const parsed = parseMoney(rest.value, language);
  const untidy = parsed.ok && formatMoney(parsed.amount, language) !== rest.value;
  return (
    <TextField
      kind="decimal"
      variant={variant}
      placeholder={formatMoney(ZERO, language)}
      understood={untidy ? formatMoney(parsed.amount, language, currency) : undefined}
      leading={
        <Text aria-hidden variant={variant} tone="muted">
          {currency && CURRENCY_SIGNS[currency]}
        </Text>
      }
      onBlur={() => {
        if (untidy) rest.onChange(formatMoney(parsed.amount, language));
        onBlur?.();
      }}
      {...rest}
    />
  );
}
