import { EMAIL_CODE_LENGTH, proveEmail, requestEmailCode } from '@set-defteri/domain/accounts';
import * as z from 'zod';
import { useStrings } from '../../../core/i18n';
import { useServices } from '../../../core/services';
import { Button, FormText, Sheet, SubmitButton, Text, useFeedback, useForm } from '../../../ui';
import { strings } from './strings';

/** One that is too short is stopped here, where it costs none of the day's few guesses. */
const Code = z
  .string()
  .overwrite((typed) => typed.replace(/\D/g, ''))
  .min(1, 'required')
  .length(EMAIL_CODE_LENGTH, 'code_wrong');
const Proof = z.object({ code: Code });

interface CodeSheetProps {
  email: string;
  /** The button's label. */
  action: string;
  onProved: () => Promise<void>;
  onClose: () => void;
}

export function CodeSheet({ email, action, onProved, onClose }: CodeSheetProps) {
  const t = useStrings(strings);
  const { api, session } = useServices();
  const { toast } = useFeedback();
  const form = useForm({
    schema: Proof,
    defaults: { code: '' },
    fieldOf: { code_wrong: 'code' },
    async onSubmit(body) {
      await session.updateUser(await api.call(proveEmail, { body }));
      await onProved();
    },
  });
  const sendAgain = () => api.call(requestEmailCode).then(() => toast(t('sentAgain')));

  return (
    <Sheet
      title={t('codeTitle')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} label={action} />
          <Button kind="quiet" label={t('sendAgain')} onPress={sendAgain} />
        </>
      }
    >
      <Text tone="muted">{t('codeLead', { email, count: EMAIL_CODE_LENGTH })}</Text>
      <FormText
        form={form}
        name="code"
        kind="code"
        autoFocus
        label={t('code')}
        hint={t('codeHint')}
        onChange={(typed) => Code.safeParse(typed).success && void form.submit()}
      />
    </Sheet>
  );
}
