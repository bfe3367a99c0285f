import { createEngine } from '../src/core/sync';
import { diskPorts, memoryDisk } from './memory-disk';
import { memoryTabs } from './memory-tabs';

const never = () => new Promise(() => {});

function signal(value) {
  const listeners = new Set();
  const self = {
    value,
    set(next) {
      self.value = next;
      for (const listener of listeners) listener(next);
    },
    watch: (listener) => {
      listeners.add(listener);
      listener(self.value);
      return () => void listeners.delete(listener);
    },
  };
  return self;
}

/** A phone or a browser in memory, whose app can be started, killed and started again. */
export function memoryDevice({ url, fetch, clock }, { newId = () => crypto.randomUUID(), random = () => 0 } = {}) {
  const newLife = () => ({ openTab: memoryTabs(), writesLeft: Infinity, ended: false });
  let life = newLife();

  const device = {
    disk: memoryDisk(),
    online: signal(true),
    foreground: signal(true),
    clockErrorMs: 0,
    reports: [],

    /** What an entry point would hand in. Each call is another tab. */
    platform() {
      const mine = life;
      async function gate(isWrite) {
        if (isWrite && mine.writesLeft-- === 0) mine.ended = true;
        if (mine.ended) await never();
      }
      async function reach(address, request) {
        await gate(false);
        if (!device.online.value) throw new TypeError('Network request failed');
        return fetch(address, request).finally(() => gate(false));
      }
      const ports = {
        ...diskPorts(device.disk, reach, gate),
        serverUrl: url,
        tabs: mine.openTab(),
        device: { locale: 'tr-TR', watchOnline: device.online.watch, watchForeground: device.foreground.watch },
        monitor: { report: (error, incident) => void device.reports.push({ error, ...incident }), setProject() {} },
      };
      const now = () => clock.now() + device.clockErrorMs;
      return { ports, runtime: { now, after: clock.after, newId, random, fetch: reach } };
    },

    /** Opens the app, or another tab of it. */
    async start() {
      if (life.ended) life = newLife();
      const { ports, runtime } = device.platform();
      const engine = createEngine(ports, runtime);
      await engine.ready;
      return engine;
    },

    /** From now on, no tab gets anything to the disk or the network. */
    kill: () => void (life.ended = true),
    killAfterWrites: (count) => void (life.writesLeft = count),
    isKilled: () => life.ended,
  };
  return device;
}
