import { notifyManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createApp } from '../src/create-app';
import { settle } from './memory-clock';
import { memoryDevice } from './memory-device';
import { memoryNavigator } from './memory-navigator';

// A screen is compiled when it first opens, and a query tells its screen at once rather than after a timer.
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setScheduler(queueMicrotask);

const nothingHappens = () => () => {};

/** Enough for any screen to open. A test hands in the ports that it is about. */
const idlePorts = {
  links: { watchIncoming: nothingHappens },
  notifications: {
    permission: async () => 'denied',
    show: async () => {},
    watchTaps: nothingHappens,
    watchPushAddress: nothingHappens,
  },
  transfers: { clear: async () => {} },
  filePicker: { watchDrops: null },
  purchases: null,
  shortcuts: null,
  DatePicker: () => null,
};

const opened = [];

afterEach(() => {
  for (const { services } of opened.splice(0)) {
    services.close();
    services.queries.clear();
  }
});

/** Does something outside the screens, and waits for all that follows from it. */
export const happen = (deed) =>
  act(async () => {
    await deed?.();
    await settle();
  });

export const NoInsets = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{children}</SafeAreaInsetsContext>
);

/** The whole app on a phone in memory, in Turkish, as someone from `memoryProduction` and about to open a route. */
export async function prepareApp(
  navigator,
  { server },
  { as, at, device = memoryDevice(server), ports, features } = {},
) {
  const platform = device.platform();
  const app = createApp({ ...idlePorts, ...platform.ports, navigator, ...ports }, platform.runtime, features);
  opened.push(app);

  await app.services.ready;
  if (as) await app.services.session.signIn({ email: as.user.email, password: 'any password' });
  await settle();
  if (at) app.navigation.open(at);
  return { ...app, device, navigator };
}

/** Launches that app and draws its top screen. */
export async function renderApp(production, options) {
  const navigator = memoryNavigator();
  const app = await prepareApp(navigator, production, options);
  await app.launch();

  const TopScreen = () => <app.ScreenRoot route={useStore(navigator.stack).routes.at(-1)} active />;
  render(<TopScreen />, { wrapper: NoInsets });
  await happen();
  return app;
}
