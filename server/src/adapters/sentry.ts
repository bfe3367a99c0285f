import { defaultStackParser, makeNodeTransport, NodeClient } from '@sentry/node';
import { outlineError } from '../core/logging';
import type { Monitor } from '../ports/monitor';

const FLUSH_TIMEOUT_MS = 5000;

/** A bare client: Sentry's integrations would add request bodies, addresses and console output to each event. */
export function createSentryMonitor(dsn: string): Monitor & { close(): Promise<void> } {
  const client = new NodeClient({
    dsn,
    integrations: [],
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
  });

  return {
    report(error, incident) {
      const { type, code, stack } = outlineError(error);
      client.captureEvent({
        level: incident.kind === 'crash' ? 'fatal' : 'error',
        tags: { ...incident },
        exception: {
          values: [{ type, value: code ?? incident.kind, stacktrace: { frames: defaultStackParser(stack) } }],
        },
      });
    },

    async close() {
      await client.close(FLUSH_TIMEOUT_MS);
    },
  };
}
