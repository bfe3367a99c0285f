import { fixFor } from './database';

/** A set-up fault gets its one-line fix, and anything else its stack. */
export function giveUp(error: unknown): never {
  console.error(fixFor(error) ?? error);
  process.exit(1);
}

export function stopOnSignal(stop: () => Promise<unknown>): void {
  // Ctrl-C arrives more than once, since npm and tsx each pass it on.
  let stopping: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= stop().finally(() => process.exit());
    });
  }
}
