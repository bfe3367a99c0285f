import { PersonName } from '@set-defteri/domain/books';
import * as z from 'zod';
import { useStrings } from '../../core/i18n';
import { FormSheet, FormText, useFeedback, useForm } from '../../ui';
import { strings } from './strings';
import { useUpdateAccount } from './use-update-account';

const Naming = z.object({ name: PersonName });

export function NameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const t = useStrings(strings);
  const { toast } = useFeedback();
  const update = useUpdateAccount();
  const form = useForm({
    schema: Naming,
    defaults: { name },
    async onSubmit(naming) {
      await update(naming);
      onClose();
      toast(t('nameSaved'));
    },
  });

  return (
    <FormSheet form={form} title={t('changeName')} action={t('save')} onClose={onClose}>
      <FormText
        form={form}
        name="name"
        kind="name"
        autoComplete="name"
        autoFocus
        label={t('name')}
        hint={t('nameHint')}
      />
    </FormSheet>
  );
}
