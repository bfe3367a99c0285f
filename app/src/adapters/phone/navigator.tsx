import { useState } from 'react';
import { BackHandler } from 'react-native';
import { Navigation, type NavigationProps } from 'react-native-navigation';
import { createStore, useStore } from 'zustand';
import type { Route } from '../../core/routes';
import { parentOf } from '../../core/shell/places';
import type { Navigator, ScreenRoot } from '../../ports/navigator';
import { followAppearance, UNANIMATED } from './screen-options';

const SCREEN = 'Screen';

/** A native screen, and the route that it shows now. Swapping the route needs no native command. */
interface Slot {
  id: string;
  route: Route;
}

const layoutOf = ({ id }: Slot) => ({ component: { id, name: SCREEN } });

export function createNavigator() {
  const stack = createStore<{ id: string; slots: Slot[] }>(() => ({ id: '', slots: [] }));
  const slots = () => stack.getState().slots;
  const top = () => slots().at(-1);
  let count = 0;
  const slotFor = (route: Route): Slot => ({ id: `screen-${++count}`, route });
  let commands: Promise<unknown> = Promise.resolve();

  function mount(routes: Route[]) {
    const id = `stack-${++count}`;
    stack.setState({ id, slots: routes.map(slotFor) });
    commands = Navigation.setRoot({ root: { stack: { id, children: slots().map(layoutOf) } } });
  }
  const remount = () => mount(slots().map((slot) => slot.route));

  /** One at a time, since iOS drops a move that is made during another. After a failure the stack is built anew. */
  function command(run: (stackId: string) => Promise<unknown>) {
    const { id } = stack.getState();
    const isCurrent = () => id === stack.getState().id;
    commands = commands.then(() => isCurrent() && run(id)).catch(() => isCurrent() && remount());
  }

  function replace(route: Route) {
    const swapped = top();
    if (swapped) stack.setState({ slots: [...slots().slice(0, -1), { ...swapped, route }] });
    else mount([route]);
  }

  function showAlone(route: Route) {
    const [root] = slots();
    const leaving = top();
    if (!root || !leaving) return mount([route]);
    stack.setState({ slots: [{ ...root, route }] });
    // On iOS the options stick to whatever the command names, so it names a screen that is leaving.
    if (leaving !== root) command(() => Navigation.popToRoot(leaving.id, UNANIMATED));
  }

  /** A tab or a linked screen has nothing under it, so Android's Back would leave the app. */
  function goUpFromOnlyScreen(): boolean {
    const [only, above] = slots();
    const parent = only && !above && parentOf(only.route);
    if (parent) replace(parent);
    return Boolean(parent);
  }

  const navigator: Navigator = {
    current: () => top()?.route ?? null,
    replace,
    switchTo: showAlone,
    reset: showAlone,

    push(route) {
      if (!top()) return mount([route]);
      const slot = slotFor(route);
      stack.setState({ slots: [...slots(), slot] });
      command((stackId) => Navigation.push(stackId, layoutOf(slot)));
    },

    back(fallback) {
      if (slots().length < 2) return replace(fallback);
      stack.setState({ slots: slots().slice(0, -1) });
      command((stackId) => Navigation.pop(stackId));
    },

    holdBack(onAttempt) {
      const heldId = top()?.id;
      // iOS's swipe cannot be questioned, only turned off. The header's button still asks.
      const allowSwipe = (popGesture: boolean) => {
        if (heldId && slots().some(({ id }) => id === heldId)) Navigation.mergeOptions(heldId, { popGesture });
      };
      const button = BackHandler.addEventListener('hardwareBackPress', () => {
        if (top()?.id !== heldId) return false;
        onAttempt();
        return true;
      });
      allowSwipe(false);
      return () => {
        button.remove();
        allowSwipe(true);
      };
    },
  };

  function start(app: { ScreenRoot: ScreenRoot; launch: () => unknown }) {
    function Screen({ componentId }: NavigationProps) {
      const route = useStore(stack, (state) => state.slots.find(({ id }) => id === componentId)?.route);
      const active = useStore(stack, (state) => state.slots.at(-1)?.id === componentId);
      // A closed screen keeps its last route while it slides away.
      const [shown, setShown] = useState(route);
      if (route && route !== shown) setShown(route);
      return shown && <app.ScreenRoot route={shown} active={active} />;
    }

    // Later listeners are asked first, so a held screen still has its say.
    BackHandler.addEventListener('hardwareBackPress', goUpFromOnlyScreen);
    Navigation.registerComponent(SCREEN, () => Screen);
    Navigation.events().registerScreenPoppedListener(({ componentId }) =>
      stack.setState({ slots: slots().filter(({ id }) => id !== componentId) }),
    );
    const applyOptions = followAppearance(() => top()?.id);
    // Android makes a new activity under the running app, as when a notification is tapped.
    Navigation.events().registerAppLaunchedListener(() => {
      applyOptions();
      if (top()) remount();
      else app.launch();
    });
  }

  return { navigator, start };
}
