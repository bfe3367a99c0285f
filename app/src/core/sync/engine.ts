import type { User } from '@set-defteri/domain/accounts';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../../ports/device';
import type { Monitor } from '../../ports/monitor';
import type { OpenPhotoStore } from '../../ports/photo-store';
import type { Runtime } from '../../ports/runtime';
import type { OpenStorage } from '../../ports/storage';
import type { Tabs } from '../../ports/tabs';
import type { TokenVault } from '../../ports/token-vault';
import { ApiError } from '../api';
import { createSession } from '../session';
import { EMPTY_STORE, openStore, type StoreState } from '../store';
import type { Fault } from './fault';
import { sameJson } from './same-json';
import { openWorkspace, type Workspace } from './workspace';

export interface EnginePorts {
  /** With no slash at its end. */
  serverUrl: string;
  openStorage: OpenStorage;
  openPhotoStore: OpenPhotoStore;
  device: Device;
  tabs: Tabs;
  /** Null in a browser. */
  tokenVault: TokenVault | null;
  monitor: Monitor;
}

export interface EngineState extends StoreState {
  user: User | null;
  /** Why the last sync failed. */
  fault: Fault | null;
}

const SIGNED_OUT: EngineState = { ...EMPTY_STORE, user: null, fault: null };

/** A feature's background work for one person. It answers how to stop it. */
type Companion = (workspace: Workspace) => () => void;

export type Engine = ReturnType<typeof createEngine>;

/** The app without its screens: the session, and the workspace of whoever is signed in. */
export function createEngine(ports: EnginePorts, runtime: Runtime) {
  const { serverUrl, openStorage, openPhotoStore, tabs, device, monitor } = ports;
  const state = createStore(() => SIGNED_OUT);
  const storeName = (owner: string) => `${serverUrl.replace(/[^a-z0-9]+/gi, '-')}-${owner}`;
  const session = createSession({ ...ports, storage: openStorage(storeName('session')) }, runtime, follow);
  const companions = new Map<Companion, (() => void) | null>();
  let current: Workspace | null = null;

  function open(user: User): Workspace {
    const name = storeName(user.id);
    function onState(next: StoreState) {
      if (current !== workspace) return;
      const { account } = state.getState();
      state.setState(next);
      if (account && next.account && !sameJson(account.user, next.account.user))
        void session.updateUser(next.account.user);
    }
    function onFault(fault: Fault | null) {
      if (current === workspace && fault !== state.getState().fault) state.setState({ fault });
    }
    const store = openStore({ name, storage: openStorage(name), tabs, actor: user, deviceTime: runtime.now, onState });
    const [photos, api] = [openPhotoStore(name), session.apiOf(user.id)];
    const workspace = openWorkspace({ user, store, photos, api, device, monitor, runtime, onFault });
    return workspace;
  }

  function follow(user: User | null): void {
    if (sameJson(user, state.getState().user)) return;
    if (user?.id === current?.userId) return state.setState({ user });

    for (const stop of companions.values()) stop?.();
    current?.close();
    current = user && open(user);
    state.setState({ ...SIGNED_OUT, user });
    for (const start of companions.keys()) companions.set(start, current && start(current));
  }

  function workspace(): Workspace {
    if (!current) throw new ApiError({ code: 'session_expired' });
    return current;
  }

  const ready = session.restore().then(
    () => current?.opened,
    (error) => monitor.report(error, { kind: 'crash' }),
  );
  const stopWatching = device.watchOnline((isOnline) => isOnline && void session.finishLeaving());

  return {
    state,
    session,
    api: session.api,
    /** Resolves once the cached session and its projects have been read. It never waits for the network. */
    ready,
    /** That of whoever is signed in. Ask for it in a handler and not while rendering: it throws once they have left. */
    workspace,
    newId: runtime.newId,
    /** The time by the server's clock, however wrong the device's is. */
    now: () => (current ?? runtime).now(),

    /** Starts a feature's background work at each sign-in, and stops it at each sign-out. */
    whileSignedIn: (start: Companion) => void companions.set(start, current && start(current)),

    /** For a deleted account: signs out, and leaves nothing of the person's on the device. */
    signOutAndErase: async () => {
      const leaving = workspace();
      await session.signOut();
      await leaving.erase();
    },

    close: () => {
      stopWatching();
      session.close();
      follow(null);
    },
  };
}
