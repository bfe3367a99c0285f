import Archive from 'lucide-react-native/icons/archive';
import { useStrings } from '../../core/i18n';
import { useCan, useCommands } from '../../core/services';
import { useOpenProject } from '../../core/shell';
import { Banner, Button, Row } from '../../ui';
import { strings } from './strings';

const RESTORE = { type: 'project.archive', archived: false } as const;

/** Says why nothing in the open project can change. It draws nothing while the project is live. */
export function ArchivedBanner() {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const can = useCan(project.id);
  const { run } = useCommands(project.id);
  if (!project.archived) return null;
  return (
    <Banner tone="muted" icon={Archive} message={t('archivedNotice')}>
      {can(RESTORE) && (
        <Row>
          <Button label={t('restore')} onPress={() => run(RESTORE)} />
        </Row>
      )}
    </Banner>
  );
}
