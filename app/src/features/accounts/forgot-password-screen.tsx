import { requestPasswordReset } from '@set-defteri/domain/accounts';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useServices } from '../../core/services';
import { useNavigation } from '../../core/shell';
import { Banner, Button, FormText, SubmitButton, useForm } from '../../ui';
import { GuestScreen } from './guest-screen';
import { strings } from './strings';

export default function ForgotPasswordScreen({ email = '' }: Route<'forgotPassword'>) {
  const t = useStrings(strings);
  const { api } = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({
    schema: requestPasswordReset.body,
    defaults: { email },
    async onSubmit(body) {
      await api.call(requestPasswordReset, { body });
      setSentTo(body.email);
    },
  });
  const toSignIn = { label: t('backToSignIn'), onPress: useNavigation().back };

  return sentTo ? (
    <GuestScreen title={t('checkMail')} elsewhere={toSignIn}>
      <Banner icon={MailCheck} title={t('linkSent', { email: sentTo })} message={t('linkSentHint')} />
      <Button label={t('tryAgain')} onPress={() => setSentTo(null)} />
    </GuestScreen>
  ) : (
    <GuestScreen title={t('forgot')} lead={t('forgotLead')} elsewhere={toSignIn}>
      <FormText form={form} name="email" kind="email" autoComplete="username" enterKeyHint="send" label={t('email')} />
      <SubmitButton form={form} label={t('sendLink')} />
    </GuestScreen>
  );
}
