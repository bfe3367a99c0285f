import type { ComponentType } from 'react';
import type { Ports } from '../../ports';
import type { Feedback } from '../../ui';
import type { Codes, I18n } from '../i18n';
import type { Route, RouteName } from '../routes';
import type { Services } from '../services';
import type { Navigation } from './navigation';

/** All that outlives a screen. A phone mounts each screen as a root of its own, so none of it is React's. */
export interface App {
  ports: Ports;
  services: Services;
  navigation: Navigation;
  feedback: Feedback;
  i18n: I18n;
  features: Feature[];
}

/** The places where a feature can draw on a screen that is not its own, and the props that it gets there. */
export interface Slots {
  /** Over the top screen, while someone is signed in. */
  overlay: { route: Route };
  /** Above the list of projects. `invitation` is the token of the mailed link that led here. */
  projectsTop: { invitation?: string };
  /** On Project Home, under its buttons, so that Scan never moves. */
  homeNotices: { projectId: string };
  /** On the Scan tab: a `Badge`. */
  scanBadge: { projectId: string };
}

export interface Feature {
  /** A screen is the default export of a module that loads when it is needed. Its props are its route. */
  screens?: { [Name in RouteName]?: () => Promise<{ default: ComponentType<Route<Name>> }> };
  slots?: { [Name in keyof Slots]?: ComponentType<Slots[Name]> };
  codes?: Codes;
  /** Starts background work, once. For work that belongs to a person, use `services.whileSignedIn`. */
  start?: (app: App) => void;
}
