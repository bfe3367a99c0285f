import { useStrings } from '../../../core/i18n';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Button } from '../../../ui';
import { strings } from './strings';

export function AnalyticsLink() {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const { push } = useNavigation();
  return (
    <Button kind="quiet" label={t('analytics')} onPress={() => push({ name: 'analytics', projectId: project.id })} />
  );
}
