import { useCallback, useEffect, useMemo, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import {
  ErrorState,
  HostContext,
  Row,
  Screen,
  Stack,
  useColors,
  useDiscardQuestion,
  useWide,
  type Host,
} from '../../ui';
import { useLanguage } from '../i18n';
import { projectIdOf, screenKeyOf, type Route } from '../routes';
import { useProject, useUser, type ProjectView } from '../services';
import { useApp } from './app-context';
import { isOpenTo, parentOf } from './places';
import { RoutedScreen } from './routed-screen';
import { useSections } from './sections';
import { Sidebar } from './sidebar';
import { Slot } from './slot';
import { APP_NAME } from './strings';
import { TAB_SCREENS, TabBar } from './tab-bar';

const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => (
  <Screen title={APP_NAME}>
    <ErrorState error={error} onRetry={() => resetErrorBoundary()} />
  </Screen>
);

/** The sidebar keeps a project's sections while the person looks into the inbox or the settings. */
function useProjectAround(route: Route): ProjectView | undefined {
  const [last, setLast] = useState('');
  const projectId = projectIdOf(route) ?? (route.name === 'projects' || route.name === 'newProject' ? '' : last);
  if (projectId !== last) setLast(projectId);
  return useProject(projectId);
}

type Standing = Pick<Host, 'active' | 'aboveTabs' | 'scrolls'> & { hasBack: boolean };

function useHostFor({ active, aboveTabs, scrolls, hasBack }: Standing): Host {
  const { ports, navigation, feedback } = useApp();
  const language = useLanguage();
  const discard = useDiscardQuestion();
  const guardLeaving = useCallback(
    () => navigation.guard(() => feedback.confirm(discard)),
    [navigation, feedback, discard],
  );
  return useMemo(
    () => ({
      active,
      aboveTabs,
      scrolls,
      feedback,
      guardLeaving,
      DatePicker: ports.DatePicker,
      goBack: hasBack ? () => navigation.leave(navigation.back) : null,
      setTitle: (title) => ports.navigator.setTitle?.([...new Set([title, APP_NAME])].join(' · '), language),
    }),
    [active, aboveTabs, scrolls, hasBack, guardLeaving, language, ports, navigation, feedback],
  );
}

/** All that stands around a screen: the tabs on a phone, and the sidebar on a desk. */
export function Chrome({ route, active }: { route: Route; active: boolean }) {
  const { ports, navigation } = useApp();
  const wide = useWide();
  const { ground } = useColors();
  const signedIn = useUser() !== null;
  const allowed = isOpenTo(signedIn, route);
  const view = useProjectAround(route);
  const sections = Object.values(useSections(view)).flat();

  const hasTabs = !wide && view !== undefined && TAB_SCREENS.includes(route.name);
  // A phone's Home is a tab, and still leads back to Projects.
  const isSection = wide
    ? sections.some((section) => section.route.name === route.name)
    : hasTabs && route.name !== 'home';
  const { pushed, scrolls } = navigation.visitTo(route);
  const hasBack = isSection ? pushed : parentOf(route) !== null;
  const host = useHostFor({ active, aboveTabs: hasTabs, scrolls, hasBack });

  useEffect(() => {
    if (active && !allowed) navigation.enforceAccess();
  }, [active, allowed, navigation]);

  const projectId = projectIdOf(route);
  useEffect(() => {
    if (active) ports.monitor.setProject(projectId);
  }, [active, projectId, ports]);

  return (
    <HostContext value={host}>
      <Row grow align="stretch" style={{ backgroundColor: ground }}>
        {wide && signedIn && <Sidebar view={view} open={route.name} />}
        <Stack grow>
          <ErrorBoundary
            key={screenKeyOf(route)}
            FallbackComponent={Crashed}
            onError={(error) => ports.monitor.report(error, { kind: 'crash', projectId })}
          >
            {allowed && <RoutedScreen route={route} />}
            {active && signedIn && <Slot name="overlay" props={{ route }} />}
          </ErrorBoundary>
          {hasTabs && <TabBar view={view} open={route.name} />}
        </Stack>
      </Row>
    </HostContext>
  );
}
