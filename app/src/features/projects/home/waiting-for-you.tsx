import { isOwner } from '@set-defteri/domain/books';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { SECTION_ICONS, useNavigation, useOpenProject, waitingIn, type Waiting } from '../../../core/shell';
import { Group, ListRow, Section, type Glyph } from '../../../ui';
import { strings } from './strings';

interface Task {
  title: string;
  icon: Glyph;
  route: Route;
}

export function WaitingForYou() {
  const t = useStrings(strings);
  const view = useOpenProject();
  const { push } = useNavigation();
  const { project, me, books } = view;
  const projectId = project.id;
  const waiting = waitingIn(view);

  const task = (kind: keyof Waiting, icon: Glyph, route: Route): Task[] =>
    waiting[kind] > 0 ? [{ title: t(kind, { count: waiting[kind] }), icon, route }] : [];
  const tasks = [
    ...task('expensesToCorrect', CircleX, { name: 'expenses', projectId, status: 'rejected', membershipId: me.id }),
    ...task('advancesToConfirm', SECTION_ICONS.advances, { name: 'advances', projectId, tab: 'received' }),
    ...task('advancesToDecide', SECTION_ICONS.advances, { name: 'advances', projectId, tab: 'given' }),
    ...task('advancesToSend', SECTION_ICONS.advances, { name: 'advances', projectId, tab: 'given' }),
    ...task('expensesToReview', SECTION_ICONS.review, { name: 'review', projectId }),
  ];
  if (isOwner(me) && books.memberships.size === 1 && !project.archived)
    tasks.push({ title: t('inviteCrew'), icon: UserPlus, route: { name: 'team', projectId } });

  if (tasks.length === 0) return null;
  return (
    <Section title={t('waiting')}>
      <Group>
        {tasks.map(({ route, ...row }) => (
          <ListRow key={row.title} {...row} tone="accent" chevron onPress={() => push(route)} />
        ))}
      </Group>
    </Section>
  );
}
