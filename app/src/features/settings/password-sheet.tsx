import { changePassword, MIN_PASSWORD_LENGTH, requestPasswordReset } from '@set-defteri/domain/accounts';
import { useStrings } from '../../core/i18n';
import { useServices } from '../../core/services';
import { Button, FormText, Sheet, Stack, SubmitButton, useFeedback, useForm } from '../../ui';
import { AccountAddress } from '../accounts/account-address';
import { strings } from './strings';

export function PasswordSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const t = useStrings(strings);
  const { api } = useServices();
  const { toast } = useFeedback();

  async function closeAfter(call: Promise<void>, news: string) {
    await call;
    onClose();
    toast(news);
  }
  const form = useForm({
    schema: changePassword.body,
    defaults: { currentPassword: '', password: '' },
    onSubmit: (body) => closeAfter(api.call(changePassword, { body }), t('passwordSaved')),
    fieldOf: { password_wrong: 'currentPassword' },
  });
  const mailLink = () => closeAfter(api.call(requestPasswordReset, { body: { email } }), t('linkSent', { email }));

  return (
    <Sheet
      title={t('changePassword')}
      unsaved={form.unsaved}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('save')}
          beside={<Button kind="quiet" label={t('forgot')} onPress={mailLink} />}
        />
      }
    >
      <Stack role="form" gap={16}>
        <AccountAddress email={email} />
        <FormText
          form={form}
          name="currentPassword"
          next="password"
          kind="password"
          autoFocus
          label={t('currentPassword')}
        />
        <FormText
          form={form}
          name="password"
          kind="newPassword"
          label={t('newPassword')}
          hint={t('newPasswordHint', { count: MIN_PASSWORD_LENGTH })}
        />
      </Stack>
    </Sheet>
  );
}
