import { MIN_PASSWORD_LENGTH, resetPassword } from '@set-defteri/domain/accounts';
import { useStrings, useWording } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useServices, useUser } from '../../core/services';
import { useNavigation } from '../../core/shell';
import { Banner, Button, FormText, SubmitButton, useForm } from '../../ui';
import { AccountAddress } from './account-address';
import { GuestScreen } from './guest-screen';
import { strings } from './strings';

function ResetPassword({ token = '', email }: Route<'resetPassword'>) {
  const t = useStrings(strings);
  const word = useWording();
  const { session } = useServices();
  const navigation = useNavigation();
  const signedIn = useUser();
  const leave = () => navigation.replace({ name: signedIn ? 'projects' : 'signIn' });
  const form = useForm({
    schema: resetPassword.body.pick({ password: true }),
    defaults: { password: '' },
    async onSubmit({ password }) {
      const user = await session.resetPassword({ token, password });
      // A change of person moves on by itself.
      if (user.id === signedIn?.id) leave();
    },
  });
  const cancel = { label: t('cancel'), onPress: leave };

  return !token || form.formState.errors.root?.message === 'link_expired' ? (
    <GuestScreen title={t('linkDead')} elsewhere={cancel}>
      <Banner tone="warning" message={word('link_expired')} />
      {!signedIn && (
        <Button
          kind="primary"
          label={t('askAgain')}
          onPress={() => navigation.replace({ name: 'forgotPassword', email })}
        />
      )}
    </GuestScreen>
  ) : (
    <GuestScreen title={t('reset')} lead={t('resetLead')} elsewhere={cancel}>
      {email ? <AccountAddress email={email} /> : null}
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        autoFocus
        enterKeyHint="go"
        label={t('newPassword')}
        hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
      />
      <SubmitButton form={form} label={t('savePassword')} />
    </GuestScreen>
  );
}

/** On a phone a newer link can arrive while the screen still shows that the older one has expired. */
export default function ResetPasswordScreen(route: Route<'resetPassword'>) {
  return <ResetPassword key={route.token} {...route} />;
}
