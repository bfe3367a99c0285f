import { getServices } from '@set-defteri/domain/services';
import type { Monitor } from '../../ports/monitor';
import { privacyOptions } from '../sentry-privacy';

async function startSentry(serverUrl: string) {
  const response = await fetch(serverUrl + getServices.path);
  const dsn = getServices.reply.parse(await response.json()).browserSentryDsn;
  if (!dsn) return null;

  // Loaded apart, so that the first screen does not wait for it.
  const { init, captureException, dedupeIntegration, linkedErrorsIntegration } = await import('@sentry/browser');
  init({
    dsn,
    ...privacyOptions,
    defaultIntegrations: [dedupeIntegration(), linkedErrorsIntegration()],
    dataCollection: { userInfo: false, cookies: false, httpHeaders: false, httpBodies: [], urlQueryParams: false },
  });
  return captureException;
}

/** The server says where reports go. Where it names no place, nothing leaves the browser. */
export function createMonitor(serverUrl: string): Monitor {
  let started: ReturnType<typeof startSentry> | undefined;
  let projectOnScreen: string | undefined;

  const start = () =>
    (started ??= startSentry(serverUrl).catch(() => {
      // With no signal now, the next report tries again.
      started = undefined;
      return null;
    }));
  void start();

  const report: Monitor['report'] = (error, { kind, projectId = projectOnScreen }) =>
    void start().then((capture) => capture?.(error, { tags: { kind, projectId } }));

  // Sentry's own listeners would miss all that happens before its code has loaded.
  addEventListener('error', ({ error }) => error && report(error, { kind: 'crash' }));
  addEventListener('unhandledrejection', ({ reason }) => report(reason, { kind: 'crash' }));

  return { report, setProject: (projectId) => void (projectOnScreen = projectId) };
}
