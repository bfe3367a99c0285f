import { listTemplates } from '@set-defteri/domain/reports';
import Upload from 'lucide-react-native/icons/upload';
import { useStrings, useWording } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useEndpoint } from '../../core/services';
import { SECTION_ICONS, useOpenProject } from '../../core/shell';
import { Banner, Button, EmptyState, ErrorState, Group, LoadingState, Screen, Stack, Text } from '../../ui';
import { strings } from './strings';
import { TemplateRow } from './template-row';
import { useUpload } from './use-upload';

export default function TemplatesScreen({ projectId }: Route<'templates'>) {
  const t = useStrings(strings);
  const word = useWording();
  const { project } = useOpenProject();
  const { data: templates, error, refetch } = useEndpoint(listTemplates, { params: { projectId } });
  const { pick, hint, hovering, busy, refusal } = useUpload(projectId);

  const uploading = (
    <Stack gap={8}>
      <Button kind="primary" icon={Upload} label={t('upload')} onPress={pick} />
      <Text variant="caption" align="center">
        {hint}
      </Text>
    </Stack>
  );

  function content() {
    if (busy) return <LoadingState message={t('reading')} />;
    if (hovering) return <EmptyState icon={Upload} title={t('dropNow')} message={t('limits')} />;
    if (!templates) return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />;
    if (templates.length === 0) {
      return (
        <EmptyState icon={SECTION_ICONS.templates} title={t('emptyTitle')} message={t('emptyMessage')}>
          {uploading}
        </EmptyState>
      );
    }
    return (
      <>
        <Group>
          {templates.map((template) => (
            <TemplateRow key={template.id} projectId={projectId} template={template} />
          ))}
        </Group>
        {uploading}
      </>
    );
  }

  return (
    <Screen title={t('title')} subtitle={project.name} layout="form">
      {refusal && (
        <Banner tone="danger" title={t('refused', { name: refusal.fileName })} message={word(refusal.error)} />
      )}
      {content()}
    </Screen>
  );
}
