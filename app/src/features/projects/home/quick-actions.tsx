import { isOwner } from '@set-defteri/domain/books';
import Plus from 'lucide-react-native/icons/plus';
import { useStrings } from '../../../core/i18n';
import { SECTION_ICONS, useNavigation, useOpenProject } from '../../../core/shell';
import { Group, TileButton } from '../../../ui';
import { strings } from './strings';

export function QuickActions() {
  const t = useStrings(strings);
  const { project, me } = useOpenProject();
  const { push, switchTo } = useNavigation();
  const projectId = project.id;
  return (
    <Group across>
      {!project.archived && (
        <TileButton
          primary
          icon={SECTION_ICONS.scan}
          label={t('scan')}
          onPress={() => push({ name: 'scan', projectId })}
        />
      )}
      {!project.archived && (
        <TileButton icon={Plus} label={t('addExpense')} onPress={() => push({ name: 'newExpense', projectId })} />
      )}
      <TileButton
        icon={SECTION_ICONS.advances}
        label={t('advances')}
        onPress={() => switchTo({ name: 'advances', projectId })}
      />
      {isOwner(me) ? (
        <TileButton
          icon={SECTION_ICONS.reports}
          label={t('report')}
          onPress={() => push({ name: 'reports', projectId })}
        />
      ) : (
        <TileButton
          icon={SECTION_ICONS.statement}
          label={t('statement')}
          onPress={() => push({ name: 'statement', projectId, membershipId: me.id })}
        />
      )}
    </Group>
  );
}
