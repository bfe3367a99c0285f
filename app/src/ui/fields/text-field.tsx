import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useId, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useStrings } from '../../core/i18n';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { strings } from '../strings';
import { Field, type FieldNotes } from './field';
import { Input, type InputProps } from './input';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and the autofill for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  digits: { ...verbatim, inputMode: 'numeric' },
  decimal: { ...verbatim, inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldNotes, Omit<InputProps, 'state'> {
  kind?: keyof typeof KINDS;
  understood?: string;
}

export function TextField({
  kind = 'text',
  labelHidden,
  optional,
  hint,
  warning,
  error,
  understood,
  ...input
}: TextFieldProps) {
  const t = useStrings(strings);
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const reveal = secret && (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={t(revealed ? 'conceal' : 'reveal')}
      tone="muted"
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Field label={input.label} {...{ labelHidden, optional, hint, warning, error, understood, noteId }}>
      <Input
        state={error ? 'refused' : warning ? 'warned' : undefined}
        aria-describedby={error || warning || hint ? noteId : undefined}
        autoComplete="off"
        secureTextEntry={secret && !revealed}
        trailing={reveal}
        {...KINDS[kind]}
        {...input}
      />
    </Field>
  );
}

export function SearchField(props: Pick<InputProps, 'label' | 'value' | 'onChange' | 'autoFocus' | 'ref'>) {
  const t = useStrings(strings);
  return (
    <Input
      role="searchbox"
      enterKeyHint="search"
      placeholder={props.label}
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label={t('clearSearch')} tone="muted" onPress={() => props.onChange('')} />
        )
      }
      {...verbatim}
      {...props}
    />
  );
}
