import { useStrings } from '../../core/i18n';
import { TextField } from '../../ui';
import { strings } from './strings';

/** Beside a password, it tells the person and their password manager which account is meant. */
export function AccountAddress({ email }: { email: string }) {
  const t = useStrings(strings);
  return (
    <TextField kind="email" autoComplete="username" disabled label={t('email')} value={email} onChange={() => {}} />
  );
}
