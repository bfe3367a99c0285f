import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, type ComponentType } from 'react';
import { ErrorState, LoadingState, Screen } from '../../ui';
import { projectIdOf, ROUTE_NAMES, ROUTES, type Route, type RouteName } from '../routes';
import { useOffline, useUser } from '../services';
import { useApp, usePorts } from './app-context';
import type { Feature } from './feature';
import { ProjectGate } from './project-gate';
import { APP_NAME } from './strings';

/** Long enough for the first screen to have been painted. */
const PRELOAD_AFTER_MS = 100;

// Not `React.lazy`, which holds its fallback for 300 ms even where the code is already here.
const screenQuery = (features: Feature[], name: RouteName) =>
  queryOptions({
    queryKey: ['screen', name],
    async queryFn() {
      const load = features.map(({ screens }) => screens?.[name]).find(Boolean);
      if (!load) throw new Error(`No feature draws ${name}`);
      return { Component: (await load()).default as ComponentType<Route> };
    },
    staleTime: 'static',
    gcTime: Infinity,
  });

function NotLoaded({ retry }: { retry: () => Promise<boolean> }) {
  const { navigator } = usePorts();
  const offline = useOffline();
  async function tryAgain() {
    if (!(await retry()) && !offline) navigator.reload?.();
  }
  return (
    <Screen title={APP_NAME}>
      <ErrorState error={offline ? 'offline' : 'unexpected'} onRetry={tryAgain} />
    </Screen>
  );
}

/** Fetches the other screens once one is up, so that they open offline too. It draws nothing. */
function Preload() {
  const { features, services } = useApp();
  const signedIn = useUser() !== null;

  useEffect(() => {
    if (!signedIn) return;
    const timer = setTimeout(() => {
      for (const name of ROUTE_NAMES) void services.queries.prefetchQuery(screenQuery(features, name));
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [signedIn, features, services]);
  return null;
}

/** Loads and draws a route's screen. */
export function RoutedScreen({ route }: { route: Route }) {
  const { data, isError, refetch } = useQuery(screenQuery(useApp().features, route.name));

  if (isError) return <NotLoaded retry={async () => (await refetch()).isSuccess} />;
  if (!data)
    return (
      <Screen title={APP_NAME} bare>
        <LoadingState />
      </Screen>
    );

  const projectId = projectIdOf(route);
  const screen = (
    <>
      <data.Component {...route} />
      <Preload />
    </>
  );
  if (!projectId) return screen;
  return (
    <ProjectGate projectId={projectId} ownersOnly={ROUTES[route.name].access === 'owner'}>
      {screen}
    </ProjectGate>
  );
}
