import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ApiError, useAccount, useProjects, useServices, type Services } from '../../../core/services';
import type { App } from '../../../core/shell';
import type { Draft } from './draft';
import { isConfirmed, openScanner, type Scanner } from './scanner';

/** Empty while nobody is signed in, and until their drafts have been read from the disk. */
type Scanning = { scanner?: Scanner; drafts?: Draft[] };

const stores = new WeakMap<Services, StoreApi<Scanning>>();

export function scanningIn(services: Services): StoreApi<Scanning> {
  const store = stores.get(services) ?? createStore<Scanning>(() => ({}));
  stores.set(services, store);
  return store;
}

export function startScanning(app: App): void {
  const store = scanningIn(app.services);
  app.services.whileSignedIn((workspace) => {
    const scanner = openScanner(app, workspace, (drafts) => {
      // A write can end after its person has left.
      if (store.getState().scanner === scanner) store.setState({ drafts });
    });
    store.setState({ scanner });
    return () => {
      scanner.close();
      store.setState({}, true);
    };
  });
}

/** A project's drafts, oldest first. */
export function useDrafts(projectId: string): Draft[] | undefined {
  const { drafts } = useStore(scanningIn(useServices()));
  const projects = useProjects();
  return useMemo(
    () => drafts?.filter((draft) => draft.projectId === projectId && !isConfirmed(draft, projects)),
    [drafts, projectId, projects],
  );
}

/** Those of projects that the person is no longer in. */
export function useStrandedDrafts(): Draft[] {
  const { drafts = [] } = useStore(scanningIn(useServices()));
  const projectIds = useProjects().map(({ project }) => project.id);
  return useAccount() ? drafts.filter(({ projectId }) => !projectIds.includes(projectId)) : [];
}

/** In all of the person's projects. */
export const useDraftCount = (): number => useStore(scanningIn(useServices()), ({ drafts }) => drafts?.length ?? 0);

/** Like `workspace`, to be asked for in a handler. */
export function useScanner(): () => Scanner {
  const store = scanningIn(useServices());
  return () => {
    const { scanner } = store.getState();
    if (!scanner) throw new ApiError({ code: 'session_expired' });
    return scanner;
  };
}
