import type { Device, Watch } from '../../ports/device';

const watch =
  (target: EventTarget, events: string[], read: () => boolean): Watch<boolean> =>
  (listener) => {
    const tell = () => listener(read());
    for (const event of events) target.addEventListener(event, tell);
    tell();
    return () => events.forEach((event) => target.removeEventListener(event, tell));
  };

export const device: Device = {
  locale: navigator.language,
  watchOnline: watch(window, ['online', 'offline'], () => navigator.onLine),
  watchForeground: watch(document, ['visibilitychange'], () => !document.hidden),
};
