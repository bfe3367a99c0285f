import Plus from 'lucide-react-native/icons/plus';
import { useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useAccount, useProjects, useSyncStatus, type ProjectView } from '../../../core/services';
import { AwaitingSync, SECTION_ICONS, Slot, useNavigation, useSections } from '../../../core/shell';
import {
  Banner,
  Button,
  EmptyState,
  Group,
  IconButton,
  Screen,
  Section,
  Stack,
  useWide,
  type ButtonProps,
} from '../../../ui';
import { strings } from '../strings';
import { ProjectTile } from './project-tile';

function NewProjectButton({ kind }: Pick<ButtonProps, 'kind'>) {
  const t = useStrings(strings);
  const { push } = useNavigation();
  return <Button kind={kind} icon={Plus} label={t('newProject')} onPress={() => push({ name: 'newProject' })} />;
}

/** Until the first sync, nobody knows whether there are any. */
function NoProjects() {
  const t = useStrings(strings);
  if (!useAccount()) return <AwaitingSync />;
  return (
    <EmptyState icon={SECTION_ICONS.projects} title={t('emptyTitle')} message={t('emptyMessage')}>
      <NewProjectButton kind="primary" />
    </EmptyState>
  );
}

/** A phone has no sidebar, and no tabs outside a project. */
function AccountButtons() {
  const { push } = useNavigation();
  return useSections(undefined)
    .general.filter(({ route }) => route.name === 'inbox' || route.name === 'settings')
    .map(({ route, ...button }) => <IconButton key={route.name} {...button} onPress={() => push(route)} />);
}

const tile = (view: ProjectView) => (
  <Group key={view.project.id}>
    <ProjectTile view={view} />
  </Group>
);

export default function ProjectsScreen({ invitation }: Route<'projects'>) {
  const t = useStrings(strings);
  const wide = useWide();
  const { push } = useNavigation();
  const { needsAttention } = useSyncStatus();
  const views = useProjects();
  const live = views.filter(({ project }) => !project.archived);
  const archived = views.filter(({ project }) => project.archived);
  const isEmpty = !useAccount()?.invitations.length && views.length === 0;
  const newProject = !isEmpty && <NewProjectButton />;

  return (
    <Screen title={t('projects')} actions={wide ? newProject : <AccountButtons />} footer={!wide && newProject}>
      <Slot name="projectsTop" props={{ invitation }} />
      {needsAttention > 0 && (
        <Banner
          tone="warning"
          message={t('refused', { count: needsAttention })}
          action={<Button kind="quiet" label={t('look')} onPress={() => push({ name: 'attention' })} />}
        />
      )}
      {isEmpty && <NoProjects />}
      {live.length > 0 && <Stack gap={12}>{live.map(tile)}</Stack>}
      {archived.length > 0 && <Section title={t('archive')}>{archived.map(tile)}</Section>}
    </Screen>
  );
}
