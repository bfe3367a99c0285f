import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n, I18nProvider, languageOf } from './core/i18n';
import { BASE_PATH, routeOf } from './core/routes';
import { createServices, ServicesProvider } from './core/services';
import { AppContext, type App } from './core/shell';
import { Chrome } from './core/shell/chrome';
import { createNavigation } from './core/shell/navigation';
import { FEATURES } from './features';
import type { Ports } from './ports';
import type { ScreenRoot } from './ports/navigator';
import type { Runtime } from './ports/runtime';
import { createFeedback, Theme } from './ui';

/** The entry point has its navigator mount `ScreenRoot` for each screen, and then calls `launch`. */
export function createApp(ports: Ports, runtime?: Runtime, features = FEATURES) {
  const services = createServices(ports, runtime);
  const navigation = createNavigation(ports.navigator, services);
  const feedback = createFeedback((error) => ports.monitor.report(error, { kind: 'crash' }));
  const codes = features.map((feature) => feature.codes ?? {});
  const i18n = createI18n(languageOf(ports.device.locale), codes);
  const app: App = { ports, services, navigation, feedback, i18n, features };

  services.state.subscribe(({ user }, { user: before }) => {
    if (user && user.language !== before?.language) void i18n.changeLanguage(user.language);
    // An open question or an Undo was meant for the person who has left.
    if (before && user?.id !== before.id) feedback.clear();
  });
  services.whileSignedIn(() => () => void ports.transfers.clear());
  ports.links.watchIncoming((path) => {
    const route = routeOf(BASE_PATH + path);
    if (route) navigation.open(route);
  });
  for (const feature of features) feature.start?.(app);

  const Root: ScreenRoot = (screen) => (
    <AppContext value={app}>
      <ServicesProvider services={services}>
        <I18nProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Theme>
              <Chrome {...screen} />
            </Theme>
          </SafeAreaProvider>
        </I18nProvider>
      </ServicesProvider>
    </AppContext>
  );

  return { ...app, ScreenRoot: Root, launch: navigation.launch };
}
