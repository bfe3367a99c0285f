import { signIn } from '@set-defteri/domain/accounts';
import { useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useServices } from '../../core/services';
import { useNavigation } from '../../core/shell';
import { Button, FormText, SubmitButton, useForm } from '../../ui';
import { GuestScreen } from './guest-screen';
import { strings } from './strings';

export default function SignInScreen({ email = '', invitation }: Route<'signIn'>) {
  const t = useStrings(strings);
  const { session } = useServices();
  const navigation = useNavigation();
  const form = useForm({
    schema: signIn.body.omit({ cookie: true }),
    defaults: { email, password: '' },
    onSubmit: session.signIn,
  });

  return (
    <GuestScreen
      title={t('signIn')}
      lead={invitation ? t('invitedToSignIn') : undefined}
      isFirst
      elsewhere={{
        question: t('noAccount'),
        label: t('signUp'),
        onPress: () =>
          navigation.push({ name: 'signUp', email: invitation ? email : form.getValues('email'), invitation }),
      }}
    >
      <FormText form={form} name="email" next="password" kind="email" autoComplete="username" label={t('email')} />
      <FormText form={form} name="password" kind="password" enterKeyHint="go" label={t('password')} />
      <SubmitButton form={form} label={t('signIn')} />
      <Button
        kind="quiet"
        label={t('forgot')}
        onPress={() => navigation.push({ name: 'forgotPassword', email: form.getValues('email') })}
      />
    </GuestScreen>
  );
}
