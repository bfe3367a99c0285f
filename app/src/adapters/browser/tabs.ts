import type { Tabs } from '../../ports/tabs';

export function createTabs(): Tabs {
  const channel = new BroadcastChannel('set-defteri');
  return {
    withLock: async (name, work) => navigator.locks.request(name, work),
    tellOthers: (message) => channel.postMessage(message),
    listen(listener) {
      const hear = ({ data }: MessageEvent<string>) => listener(data);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  };
}
