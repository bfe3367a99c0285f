import { subjectOf } from '@set-defteri/domain/commands';
import { useStrings } from '../../core/i18n';
import { useAttention } from '../../core/services';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Banner, Button } from '../../ui';
import { strings } from './strings';

/** A refused entry drops out of the books, so this says where it went: for the open project, or for one of its rows. */
export function AttentionBanner({ rowId }: { rowId?: string }) {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const { push } = useNavigation();
  const count = useAttention().filter(
    ({ command }) => command.projectId === project.id && (!rowId || subjectOf(command.intent) === rowId),
  ).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      message={rowId ? t('changeRefused') : t('refused', { count })}
      action={<Button kind="quiet" label={t('look')} onPress={() => push({ name: 'attention' })} />}
    />
  );
}
