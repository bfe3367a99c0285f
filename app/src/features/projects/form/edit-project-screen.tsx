import Archive from 'lucide-react-native/icons/archive';
import { useStrings } from '../../../core/i18n';
import { useCommands } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Button, orThrow, Screen, useFeedback } from '../../../ui';
import { ArchivedBanner } from '../archived-banner';
import { SettingsForm } from './settings-form';
import { strings } from './strings';

export default function EditProjectScreen() {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const { run } = useCommands(project.id);
  const { switchTo } = useNavigation();
  const { confirm } = useFeedback();

  async function archive() {
    if (!(await confirm({ title: t('archiveTitle'), message: t('archiveMessage'), action: t('archiveAction') })))
      return;
    orThrow(await run({ type: 'project.archive', archived: true }));
    switchTo({ name: 'projects' });
  }

  if (project.archived) {
    return (
      <Screen title={t('editTitle')} layout="form">
        <ArchivedBanner />
      </Screen>
    );
  }
  return (
    <SettingsForm project={project} save={(settings) => run({ type: 'project.update', settings })}>
      <Button icon={Archive} label={t('archive')} onPress={archive} />
    </SettingsForm>
  );
}
