import type { Instant } from '@set-defteri/domain/calendar';

/** Time, chance and the network, which a simulation takes into its own hands. */
export interface Runtime {
  /** The device's own clock, which may be wrong. */
  now: () => Instant;
  newId: () => string;
  /** From 0 up to 1. */
  random: () => number;
  /** Calls back once, unless the returned function is called first. */
  after: (delayMs: number, callback: () => void) => () => void;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}
