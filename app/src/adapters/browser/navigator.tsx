import { useMemo } from 'react';
import { navigate, useLocationProperty } from 'wouter/use-browser-location';
import { pathOf, routeOf, type Route } from '../../core/routes';
import type { Navigator, ScreenRoot } from '../../ports/navigator';

/** The state of a history entry that has one of our screens under it. */
const STACKED = 'stacked';

const address = () => location.pathname + location.search;

/** Make it before anything is drawn, so that it hears the browser's Back before wouter does. */
export function createNavigator(): Navigator {
  let hold: (() => void) | null = null;
  let shown = address();

  function go(route: Route, options: { replace?: boolean; state?: unknown }) {
    shown = pathOf(route);
    navigate(shown, options);
  }

  addEventListener('beforeunload', (event) => hold && event.preventDefault());
  addEventListener('popstate', (event) => {
    if (!hold) return void (shown = address());
    // A browser's Back cannot be refused, only undone.
    event.stopImmediatePropagation();
    navigate(shown, { state: STACKED });
    hold();
  });

  return {
    current: () => routeOf(address()),
    push: (route) => go(route, { state: STACKED }),
    replace: (route) => go(route, { replace: true, state: history.state }),
    switchTo: (route) => go(route, {}),
    reset: (route) => go(route, { replace: true }),
    back(fallback) {
      hold = null;
      if (history.state === STACKED) history.back();
      else go(fallback, { replace: true });
    },
    holdBack(onAttempt) {
      hold = onAttempt;
      return () => {
        if (hold === onAttempt) hold = null;
      };
    },
    reload: () => location.reload(),
    setTitle(title, language) {
      document.title = title;
      document.documentElement.lang = language;
    },
  };
}

/** Draws the screen that the address names. */
export function AddressedScreen({ Root }: { Root: ScreenRoot }) {
  const current = useLocationProperty(address);
  const route = useMemo(() => routeOf(current), [current]);
  return route && <Root route={route} active />;
}
