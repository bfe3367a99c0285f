import { getServices } from '@set-defteri/domain/services';
import type { Monitor } from '../../ports/monitor';
import { privacyOptions, standingTags, tagsOf } from '../sentry-privacy';

async function startSentry(serverUrl: string) {
  const response = await fetch(serverUrl + getServices.path);
  const dsn = getServices.reply.parse(await response.json()).browserSentryDsn;
  if (!dsn) return null;
  // Loaded apart, so that the first screen does not wait for it.
  const { init, captureException, setTags } = await import('@sentry/browser');
  init({
    dsn,
    ...privacyOptions,
    dataCollection: { userInfo: false, cookies: false, httpHeaders: false, httpBodies: [], urlQueryParams: false },
  });
  setTags(standingTags());
  return { captureException, setTags };
}

/** The server says where reports go. Where it names no place, nothing leaves the browser. */
export function createMonitor(serverUrl: string): Monitor {
  let started: ReturnType<typeof startSentry> | undefined;
  const start = () =>
    (started ??= startSentry(serverUrl).catch(() => {
      // With no signal now, the next report tries again.
      started = undefined;
      return null;
    }));
  void start();
  return {
    report: (error, incident) => void start().then((sentry) => sentry?.captureException(error, tagsOf(incident))),
    setProject: (projectId) => void started?.then((sentry) => sentry?.setTags(standingTags(projectId))),
  };
}
