import { createContext, use } from 'react';
import type { DatePicker } from '../ports/date-picker';
import type { Feedback } from './overlays/feedback';

/** What the shell lends to the components of one screen. */
export interface Host {
  /** False while another screen lies on top. */
  active: boolean;
  /** The tabs then keep clear of the home bar, and the screen need not. */
  aboveTabs: boolean;
  /** Null on a screen with nothing behind it. */
  goBack: (() => void) | null;
  setTitle: (title: string) => void;
  /** Has the shell ask before leaving, until the returned function is called. */
  guardLeaving: () => () => void;
  /** How far its lists were scrolled. A browser unmounts a screen under another, and Back returns to the same place. */
  scrolls: Map<string, number>;
  feedback: Feedback;
  DatePicker: DatePicker;
}

export const HostContext = createContext<Host | null>(null);

export function useHost(): Host {
  const host = use(HostContext);
  if (!host) throw new Error('A component was drawn outside a screen root');
  return host;
}

export const useFeedback = (): Feedback => useHost().feedback;

export const useScreenActive = (): boolean => useHost().active;
