import type { Tabs } from '../../ports/tabs';

export function createSingleTab(): Tabs {
  const released = new Map<string, Promise<unknown>>();
  return {
    withLock(name, work) {
      const result = Promise.resolve(released.get(name)).then(work);
      released.set(name, Promise.allSettled([result]));
      return result;
    },
    tellOthers() {},
    listen: () => () => {},
  };
}
