import { isOwner } from '@set-defteri/domain/books';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '../../ui';
import { CurrencyContext, useStrings } from '../i18n';
import { useProject, useSyncStatus, type ProjectView } from '../services';
import { useApp, useNavigation } from './app-context';
import { APP_NAME, strings } from './strings';

const ProjectContext = createContext<ProjectView | null>(null);

/** The project of a screen that is inside one. Such a screen is drawn only while the person is in it. */
export function useOpenProject(): ProjectView {
  const view = use(ProjectContext);
  if (!view) throw new Error('This screen is not inside a project');
  return view;
}

/** A link can name a project that has yet to reach this device, so the server is asked before giving up. */
function MissingProject() {
  const t = useStrings(strings);
  const { services, navigation } = useApp();
  const { fault } = useSyncStatus();
  const [asked, setAsked] = useState(false);

  useEffect(
    () =>
      void services
        .workspace()
        .syncNow()
        .then(() => setAsked(true)),
    [services],
  );

  return (
    <Screen title={APP_NAME}>
      {!asked && <LoadingState />}
      {asked && fault && <ErrorState error={fault} onRetry={() => services.workspace().syncNow()} />}
      {asked && !fault && (
        <EmptyState icon={DoorOpen} title={t('goneTitle')} message={t('goneMessage')}>
          <Button kind="primary" label={t('toProjects')} onPress={() => navigation.switchTo({ name: 'projects' })} />
        </EmptyState>
      )}
    </Screen>
  );
}

function OwnersOnly({ view: { project } }: { view: ProjectView }) {
  const t = useStrings(strings);
  const { switchTo } = useNavigation();
  return (
    <Screen title={project.name}>
      <EmptyState icon={Lock} title={t('ownersTitle')} message={t('ownersMessage')}>
        <Button kind="primary" label={t('toHome')} onPress={() => switchTo({ name: 'home', projectId: project.id })} />
      </EmptyState>
    </Screen>
  );
}

export function ProjectGate({
  projectId,
  ownersOnly,
  children,
}: {
  projectId: string;
  ownersOnly: boolean;
  children: ReactNode;
}) {
  const view = useProject(projectId);
  if (!view) return <MissingProject />;
  if (ownersOnly && !isOwner(view.me)) return <OwnersOnly view={view} />;
  return (
    <ProjectContext value={view}>
      <CurrencyContext value={view.project.currency}>{children}</CurrencyContext>
    </ProjectContext>
  );
}
