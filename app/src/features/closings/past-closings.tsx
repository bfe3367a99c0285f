import type { Closing } from '@set-defteri/domain/books';
import { closingsOf, closingTitle } from '@set-defteri/domain/closings';
import FileText from 'lucide-react-native/icons/file-text';
import Undo from 'lucide-react-native/icons/undo';
import { useFormat, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Fold, Group, ListRow, Section, Tag } from '../../ui';
import { strings } from './strings';

const IN_SIGHT = 2;

export function PastClosings({ membershipId }: { membershipId: string }) {
  const t = useStrings(strings);
  const format = useFormat();
  const { project, books } = useOpenProject();
  const { push } = useNavigation();
  const closings = closingsOf(books, membershipId);
  const older = closings.slice(IN_SIGHT);
  if (closings.length === 0) return null;

  const draw = (closing: Closing) => (
    <ListRow
      key={closing.id}
      icon={FileText}
      title={closingTitle(closing, format.language)}
      detail={format.instant(closing.closedAt)}
      trailing={closing.undone && <Tag icon={Undo} label={t('undone')} />}
      chevron
      onPress={() => push({ name: 'pastClosing', projectId: project.id, membershipId, closingId: closing.id })}
    />
  );
  return (
    <Section title={t('closings')}>
      <Group>
        {closings.slice(0, IN_SIGHT).map(draw)}
        {older.length > 0 && (
          <Fold title={t('olderClosings', { count: older.length })}>
            <Group>{older.map(draw)}</Group>
          </Fold>
        )}
      </Group>
    </Section>
  );
}
