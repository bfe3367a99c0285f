import { Addresses } from '@set-defteri/domain/team';
import * as z from 'zod';
import { useStrings } from '../../../core/i18n';
import { useCommands, useServices } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { FormSheet, FormText, Text, useFeedback, useForm } from '../../../ui';
import { strings } from './strings';

const Inviting = z.object({ emails: Addresses });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings(strings);
  const { newId } = useServices();
  const { runAll } = useCommands(useOpenProject().project.id);
  const { toast } = useFeedback();

  /** Those that were refused stay in the field, with the first one's reason. */
  async function invite({ emails }: z.infer<typeof Inviting>): Promise<unknown> {
    const outcomes = await runAll(emails.map((email) => ({ type: 'invitation.send', membershipId: newId(), email })));
    const unsent = emails.filter((_, index) => !outcomes[index]?.ok);
    const count = emails.length - unsent.length;
    if (count > 0) toast(emails.length === 1 ? t('sent') : t('sentMany', { count }));
    if (unsent.length === 0) return onClose();
    form.setValue('emails', unsent.join(', '));
    return outcomes.find(({ ok }) => !ok);
  }

  const form = useForm({
    schema: Inviting,
    defaults: { emails: '' },
    fieldOf: { already_invited: 'emails', already_a_member: 'emails', address_on_another: 'emails' },
    onSubmit: invite,
  });

  return (
    <FormSheet form={form} title={t('inviteTitle')} action={t('send')} onClose={onClose}>
      <Text tone="muted">{t('inviteLead')}</Text>
      <FormText
        form={form}
        name="emails"
        kind="email"
        autoComplete="off"
        autoFocus
        label={t('email')}
        hint={t('emailsHint')}
      />
    </FormSheet>
  );
}
