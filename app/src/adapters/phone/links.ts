import { Linking } from 'react-native';
import { BASE_PATH } from '../../core/routes';
import type { Links } from '../../ports/links';

/** React Native's `URLSearchParams` throws on a broken escape, such as a link that was cut short may end with. */
function unlessBroken(pair: string): string {
  try {
    decodeURIComponent(pair);
    return pair;
  } catch {
    return '';
  }
}

/** The app opens the browser app's own addresses, and the same paths under `setdefteri://app`. */
export function createLinks(serverUrl: string): Links {
  const bases = [serverUrl + BASE_PATH, `setdefteri:/${BASE_PATH}`];
  return {
    open: (url) => Linking.openURL(url),
    watchIncoming(listener) {
      const receive = (url: string | null) => {
        const base = bases.find((each) => url?.startsWith(`${each}/`));
        if (url && base) listener(url.slice(base.length).replace(/[^?&]+/g, unlessBroken));
      };
      // Android names the link that started the app. iOS sends it as an event once the first screen is up.
      void Linking.getInitialURL().then(receive);
      const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
      return () => subscription.remove();
    },
  };
}
