import { PersonName } from '@set-defteri/domain/books';
import { fold } from '@set-defteri/domain/text';
import { useState } from 'react';
import * as z from 'zod';
import { useStrings } from '../../../core/i18n';
import { useCommands, useServices } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { FormSheet, FormText, orThrow, Text, useFeedback, useForm } from '../../../ui';
import { strings } from './strings';

const Naming = z.object({ name: PersonName });

export function AddByNameSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings(strings);
  const { project, books } = useOpenProject();
  const { run } = useCommands(project.id);
  const { toast } = useFeedback();
  // One id for every try, so that a lost reply cannot add the person twice.
  const [membershipId] = useState(useServices().newId);
  const form = useForm({
    schema: Naming,
    defaults: { name: '' },
    async onSubmit({ name }) {
      orThrow(await run({ type: 'crew.add', membershipId, name }));
      onClose();
      toast(t('added', { name }));
    },
  });
  const typed = fold(form.watch('name').trim());
  const hasNamesake = [...books.memberships.values()].some(
    ({ id, name }) => id !== membershipId && fold(name) === typed,
  );

  return (
    <FormSheet form={form} title={t('addTitle')} action={t('add')} onClose={onClose}>
      <Text tone="muted">{t('addLead')}</Text>
      <FormText
        form={form}
        name="name"
        kind="name"
        autoFocus
        label={t('name')}
        warning={hasNamesake ? t('namesake') : undefined}
      />
    </FormSheet>
  );
}
