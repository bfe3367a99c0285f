import type { Membership } from '@set-defteri/domain/books';
import { Email } from '@set-defteri/domain/text';
import * as z from 'zod';
import { useStrings } from '../../../core/i18n';
import { useCommands } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { FormSheet, FormText, orThrow, Text, useFeedback, useForm } from '../../../ui';
import { strings } from './strings';

const Addressing = z.object({ email: Email });

/** Invites an address onto the membership of crew who were added by name. */
export function AddressSheet({ membership: { id, name }, onClose }: { membership: Membership; onClose: () => void }) {
  const t = useStrings(strings);
  const { run } = useCommands(useOpenProject().project.id);
  const { toast } = useFeedback();
  const form = useForm({
    schema: Addressing,
    defaults: { email: '' },
    fieldOf: { already_invited: 'email', already_a_member: 'email', address_on_another: 'email' },
    async onSubmit({ email }) {
      orThrow(await run({ type: 'invitation.send', membershipId: id, email }));
      onClose();
      toast(t('sent'));
    },
  });

  return (
    <FormSheet form={form} title={t('addressTitle')} action={t('send')} onClose={onClose}>
      <Text tone="muted">{t('addressLead', { name })}</Text>
      <FormText form={form} name="email" kind="email" autoComplete="off" autoFocus label={t('email')} />
    </FormSheet>
  );
}
