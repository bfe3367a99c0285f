import type { Incident, Monitor } from '../../src/ports/monitor';

export interface CollectingMonitor extends Monitor {
  readonly reports: (Incident & { error: unknown })[];
}

/** Keeps what would have gone to Sentry. */
export function createCollectingMonitor(): CollectingMonitor {
  const reports: CollectingMonitor['reports'] = [];
  return {
    reports,
    report(error, incident) {
      reports.push({ ...incident, error });
    },
  };
}
