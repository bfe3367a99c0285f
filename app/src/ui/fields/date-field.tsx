import { dayOf, formatNumericDay, parseDay, type Day } from '@set-defteri/domain/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '../../core/i18n';
import { IconButton } from '../button';
import { useHost } from '../host';
import { strings } from '../strings';
import { TextField, type TextFieldProps } from './text-field';

export interface DateFieldProps extends TextFieldProps {
  /** The last day that the calendar offers. */
  latest?: Day;
}

/** Its value is the typed text, which `TypedDay` reads. The platform's calendar types it for you. */
export function DateField({ latest, onBlur, ...rest }: DateFieldProps) {
  const t = useStrings(strings);
  const format = useFormat();
  const { DatePicker } = useHost();
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  const day = parseDay(rest.value);
  const untidy = day !== null && formatNumericDay(day) !== rest.value;

  function close(picked: Day | null) {
    setOpenedAt(null);
    if (picked) rest.onChange(formatNumericDay(picked));
  }

  return (
    <TextField
      variant="figure"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      placeholder={t('dayPattern')}
      understood={untidy ? format.day(day) : undefined}
      onBlur={() => {
        if (untidy) rest.onChange(formatNumericDay(day));
        onBlur?.();
      }}
      trailing={
        <View style={{ marginLeft: -8 }}>
          <IconButton
            icon={Calendar}
            label={t('calendar')}
            tone="muted"
            disabled={rest.disabled}
            onPress={() => setOpenedAt(Date.now())}
          />
          {openedAt !== null && (
            <DatePicker
              key={openedAt}
              value={day ?? dayOf(openedAt)}
              latest={latest}
              language={format.language}
              labels={{ done: t('done'), cancel: t('cancel') }}
              onClose={close}
            />
          )}
        </View>
      }
      {...rest}
    />
  );
}
