import type { Navigator } from '../../ports/navigator';
import { pathOf, projectIdOf, screenKeyOf, type Route } from '../routes';
import type { Services } from '../services';
import { firstScreen, isOpenTo, parentOf } from './places';

/** What is kept about a screen for as long as it is in the stack. */
export interface Visit {
  pushed: boolean;
  scrolls: Map<string, number>;
}

export type Navigation = ReturnType<typeof createNavigation>;

/** Moves between screens, and keeps the screen in step with the session. */
export function createNavigation(navigator: Navigator, { state, ready }: Pick<Services, 'state' | 'ready'>) {
  const signedIn = () => state.getState().user !== null;
  const visits = new Map<string, Visit>();
  let launched = false;
  /** A screen that waits for the launch or for a sign-in. With a `userId`, only for that person's. */
  let waiting: { route: Route; userId?: string } | null = null;
  let askToLeave: (() => Promise<boolean>) | null = null;

  function isOnTop(route: Route) {
    const top = navigator.current();
    return top !== null && pathOf(top) === pathOf(route);
  }

  function beginVisit(route: Route, pushed: boolean): Visit {
    const visit = { pushed, scrolls: new Map() };
    visits.set(screenKeyOf(route), visit);
    return visit;
  }

  function startAt(wanted: Route | null) {
    const first = firstScreen(wanted, signedIn());
    waiting = wanted && first !== wanted && !signedIn() ? { route: wanted } : null;
    visits.clear();
    navigator.reset(first);
  }

  function switchTo(route: Route) {
    if (isOnTop(route)) return;
    visits.clear();
    navigator.switchTo(route);
  }

  function back() {
    const top = navigator.current();
    if (top) visits.delete(screenKeyOf(top));
    navigator.back(firstScreen(top && parentOf(top), signedIn()));
  }

  function leave(move: () => void) {
    if (askToLeave) void askToLeave().then((agreed) => agreed && move());
    else move();
  }

  state.subscribe(({ user }, { user: before }) => {
    if (!launched || user?.id === before?.id) return;
    const top = navigator.current();
    if (user) {
      const resumed = waiting && (waiting.userId ?? user.id) === user.id ? waiting.route : null;
      return startAt(resumed ?? (top?.name === 'signIn' ? top : null));
    }
    startAt(null);
    // Nobody signs out from inside a project, so the session has run out under them.
    if (top && projectIdOf(top)) waiting = { route: top, userId: before?.id };
  });

  return {
    /** A double tap opens one screen. */
    push: (route: Route) => {
      if (isOnTop(route)) return;
      beginVisit(route, true);
      navigator.push(route);
    },
    /** With only the query changed the screen stays mounted, so a filter can live in the address. */
    replace: (route: Route) => navigator.replace(route),
    /** Goes to a tab or a section. */
    switchTo,
    back,

    /** Follows a link or a notification, after the launch and a sign-in if need be. */
    open: (route: Route) => {
      if (!launched) waiting = { route };
      else leave(() => (signedIn() ? switchTo(firstScreen(route, true)) : startAt(route)));
    },

    launch: async () => {
      await ready;
      launched = true;
      startAt(waiting?.route ?? navigator.current());
    },

    /** A browser's history can lead to a screen that the session no longer allows. */
    enforceAccess: () => {
      const top = navigator.current();
      if (top && !isOpenTo(signedIn(), top)) startAt(top);
    },

    visitTo: (route: Route) => visits.get(screenKeyOf(route)) ?? beginVisit(route, false),

    /** Makes a move that the open screen did not ask for, once its guard has agreed. */
    leave,

    guard: (ask: () => Promise<boolean>) => {
      askToLeave = ask;
      const release = navigator.holdBack(() => leave(back));
      return () => {
        if (askToLeave === ask) askToLeave = null;
        release();
      };
    },
  };
}
