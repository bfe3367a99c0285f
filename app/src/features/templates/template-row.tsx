import { deleteTemplate, getTemplate, listTemplates, renameTemplate, type Template } from '@set-defteri/domain/reports';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFormat, useStrings } from '../../core/i18n';
import { useEndpointMutation } from '../../core/services';
import { useNavigation } from '../../core/shell';
import { FormSheet, FormText, IconButton, ListRow, Row, Tag, Text, useFeedback, useForm } from '../../ui';
import { strings } from './strings';

interface RenameProps {
  params: { projectId: string; templateId: string };
  name: string;
  onClose: () => void;
}

function RenameSheet({ params, name, onClose }: RenameProps) {
  const t = useStrings(strings);
  const renaming = useEndpointMutation(renameTemplate, [listTemplates, getTemplate]);
  const form = useForm({
    schema: renameTemplate.body,
    defaults: { name },
    onSubmit: (body) => renaming.mutateAsync({ params, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('rename')} action={t('save')} onClose={onClose}>
      <FormText form={form} name="name" autoFocus label={t('name')} />
    </FormSheet>
  );
}

export function TemplateRow({ projectId, template }: { projectId: string; template: Template }) {
  const t = useStrings(strings);
  const { instant } = useFormat();
  const { push } = useNavigation();
  const { confirm, toast } = useFeedback();
  const [renaming, setRenaming] = useState(false);
  const deleting = useEndpointMutation(deleteTemplate, [listTemplates]);
  const { id: templateId, name, confirmed, createdAt } = template;
  const params = { projectId, templateId };

  async function remove() {
    const question = { title: t('deleteTitle', { name }), message: t('deleteMessage'), action: t('delete') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await deleting.mutateAsync({ params });
    toast(t('deleted'));
  }

  return (
    <>
      <ListRow
        strong
        title={name}
        onPress={() => push({ name: 'template', ...params })}
        after={
          <>
            <IconButton
              icon={Pencil}
              tone="muted"
              label={[t('rename'), name].join(': ')}
              onPress={() => setRenaming(true)}
            />
            <IconButton icon={Trash} tone="muted" label={[t('delete'), name].join(': ')} onPress={remove} />
          </>
        }
      >
        <Row wrap gap={8}>
          {confirmed ? (
            <Tag tone="good" icon={Check} label={t('confirmed')} />
          ) : (
            <Tag tone="warning" icon={Clock} label={t('unconfirmed')} />
          )}
          <Text variant="caption">{instant(createdAt)}</Text>
        </Row>
      </ListRow>
      {renaming && <RenameSheet params={params} name={name} onClose={() => setRenaming(false)} />}
    </>
  );
}
