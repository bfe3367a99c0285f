import { MIN_PASSWORD_LENGTH, signUp } from '@set-defteri/domain/accounts';
import { Email } from '@set-defteri/domain/text';
import { useLanguage, useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useServices } from '../../core/services';
import { useNavigation } from '../../core/shell';
import { FormText, SubmitButton, useForm } from '../../ui';
import { GuestScreen } from './guest-screen';
import { strings } from './strings';

const Details = signUp.body.pick({ name: true, email: true, password: true }).required();

export default function SignUpScreen({ email = '', invitation }: Route<'signUp'>) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { session } = useServices();
  const navigation = useNavigation();
  const form = useForm({
    schema: Details,
    defaults: { name: '', email, password: '' },
    onSubmit: (details) => session.signUp({ ...details, language, invitationToken: invitation }),
    fieldOf: { email_taken: 'email' },
  });
  const typedEmail = form.watch('email');
  const missesInvitation = invitation && email && Email.safeParse(typedEmail).data !== email;

  return (
    <GuestScreen
      title={t('signUp')}
      lead={t(invitation ? 'invitedToSignUp' : 'free')}
      elsewhere={{
        question: t('hasAccount'),
        label: t('signIn'),
        onPress: () => navigation.switchTo({ name: 'signIn', email: invitation ? email : typedEmail, invitation }),
      }}
    >
      <FormText
        form={form}
        name="name"
        next="email"
        kind="name"
        autoComplete="name"
        label={t('name')}
        hint={t('nameHint')}
      />
      <FormText
        form={form}
        name="email"
        next="password"
        kind="email"
        autoComplete="username"
        label={t('email')}
        warning={missesInvitation ? t('otherAddress', { email }) : undefined}
      />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        enterKeyHint="go"
        label={t('password')}
        hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
      />
      <SubmitButton form={form} label={t('signUp')} />
    </GuestScreen>
  );
}
