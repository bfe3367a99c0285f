import { createStore } from 'zustand';

/** A phone's stack of screens. */
export function memoryNavigator() {
  const stack = createStore(() => ({ routes: [] }));
  const routes = () => stack.getState().routes;
  const show = (...next) => stack.setState({ routes: next });
  let hold = null;

  return {
    stack,
    current: () => routes().at(-1) ?? null,
    push: (route) => show(...routes(), route),
    replace: (route) => show(...routes().slice(0, -1), route),
    switchTo: show,
    reset: show,
    back: (fallback) => (routes().length > 1 ? show(...routes().slice(0, -1)) : show(fallback)),
    holdBack(onAttempt) {
      hold = onAttempt;
      return () => void (hold = null);
    },
    pressSystemBack: () => (hold ? hold() : show(...routes().slice(0, -1))),
  };
}
