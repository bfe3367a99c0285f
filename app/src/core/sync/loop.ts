import type { Runtime } from '../../ports/runtime';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface Loop {
  /** Runs a round now, or straight after the one under way. Resolves once the loop rests, and never rejects. */
  wake: () => Promise<void>;
  stop: () => void;
}

/** Repeats `round`, which answers how long to rest, or null to rest until woken. A failed one is retried for ever. */
export function createLoop({ after, random }: Runtime, round: () => Promise<number | null>): Loop {
  let running: Promise<void> | null = null;
  let cancelTimer = () => {};
  let failures = 0;
  let woken = false;
  let stopped = false;

  async function attempt(): Promise<number | null> {
    try {
      const restMs = await round();
      failures = 0;
      return restMs;
    } catch {
      // The jitter keeps a whole crew from coming back in the same instant.
      return Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (1 - random() / 2);
    }
  }

  async function run() {
    let restMs: number | null;
    do {
      woken = false;
      restMs = await attempt();
    } while (!stopped && (woken || restMs === 0));
    running = null;
    if (!stopped && restMs !== null) cancelTimer = after(restMs, () => void wake());
  }

  async function wake() {
    if (stopped) return;
    cancelTimer();
    woken = true;
    await (running ??= run());
  }

  function stop() {
    stopped = true;
    cancelTimer();
  }

  return { wake, stop };
}
