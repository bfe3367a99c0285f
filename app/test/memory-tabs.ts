import { createSingleTab } from '../src/adapters/phone/single-tab';

/** A browser: call the result for each of its tabs. */
export function memoryTabs() {
  const locks = createSingleTab();
  const listeners = new Map();

  return function openTab() {
    const tab = {
      withLock: (name, work) => locks.withLock(name, work),
      tellOthers(message) {
        for (const [listener, owner] of listeners) if (owner !== tab) queueMicrotask(() => listener(message));
      },
      listen(listener) {
        listeners.set(listener, tab);
        return () => void listeners.delete(listener);
      },
    };
    return tab;
  };
}
