import { dayOf, type Day } from '@set-defteri/domain/calendar';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { EngineState, Fault } from '../sync';
import { useServices } from './services';

export const useEngineState = <Slice>(select: (state: EngineState) => Slice): Slice =>
  useStore(useServices().state, select);

/** Null while signed out. */
export const useUser = () => useEngineState(({ user }) => user);

/** Credits, Drive and invitations. Null until this device's first sync, when "no projects" is not yet known either. */
export const useAccount = () => useEngineState(({ account }) => account);

/** Newest first. */
export const useInbox = () => useEngineState(({ inbox }) => inbox);

/** The entries of Needs attention, oldest first, those of projects that the person has left included. */
export const useAttention = () => useEngineState(({ attention }) => attention);

/** In Istanbul, by the server's clock. */
export const useToday = (): Day => dayOf(useServices().now());

export interface SyncStatus {
  /** Being offline is no error: it is an ordinary day on a set. */
  badge: 'synced' | 'pending' | 'error';
  pending: number;
  needsAttention: number;
  fault: Fault | null;
}

function syncStatusOf({ pending, attention, fault }: EngineState): SyncStatus {
  const inTrouble = attention.length > 0 || (fault !== null && fault !== 'offline');
  const calm = pending > 0 ? 'pending' : 'synced';
  return { badge: inTrouble ? 'error' : calm, pending, needsAttention: attention.length, fault };
}

export const useSyncStatus = () => useEngineState(useShallow(syncStatusOf));

/** Whether the last sync got no answer. */
export const useOffline = () => useEngineState(({ fault }) => fault === 'offline');
