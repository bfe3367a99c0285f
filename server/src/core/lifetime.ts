import type { Ports } from '../ports';

/** Inside the 30 seconds that Kubernetes allows. A job that is cut off runs again on another worker. */
const PATIENCE_MS = 25_000;

interface Steps {
  /** Finishes the requests and jobs in hand. */
  drain: () => Promise<void>;
  /** Sends what the monitor still holds, and ends child processes and connections. */
  release: () => Promise<void>;
}

/** A signal lets the work in hand finish. A crash is reported and ends the process without it. */
export function endCleanly({ log, monitor }: Pick<Ports, 'log' | 'monitor'>, { drain, release }: Steps): void {
  let ending: Promise<void> | undefined;

  function end(steps: () => Promise<void>) {
    setTimeout(() => {
      log.error('Gave up waiting for the work in hand');
      process.exit(1);
    }, PATIENCE_MS);
    ending ??= steps().then(() => process.exit());
  }

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      log.info({ signal }, 'Stopping');
      end(() => drain().then(release));
    });
  }

  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'Crashed');
    monitor.report(err, { kind: 'crash' });
    process.exitCode = 1;
    end(release);
  });
}
