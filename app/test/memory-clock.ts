import { setImmediate } from 'node:timers/promises';
import { NOW } from '@set-defteri/domain/test/production';

/** Lets everything that waits only on memory run to its end. */
export const settle = () => setImmediate();

/** Time that passes only when a test says so. */
export function memoryClock(start = NOW) {
  let time = start;
  const timers = new Set();

  return {
    now: () => time,

    after: (delayMs, callback) => {
      const timer = { at: time + Math.ceil(delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    async pass(ms) {
      const end = time + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        time = Math.max(time, next.at);
        next.callback();
      }
      time = end;
    },

    /** As for a device that was asleep: no timer fires on the way. */
    skip: (ms) => void (time += ms),
  };
}
