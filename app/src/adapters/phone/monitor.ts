import { captureException, init, setTags } from '@sentry/react-native';
import type { Monitor } from '../../ports/monitor';
import { privacyOptions, standingTags, tagsOf } from '../sentry-privacy';

/** With no DSN, nothing leaves the phone. */
export function createMonitor(dsn: string): Monitor {
  if (!dsn) return { report() {}, setProject() {} };
  init({
    dsn,
    ...privacyOptions,
    // A native crash passes by `beforeSend`, so the native side must collect nothing to begin with.
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
  });
  setTags(standingTags());
  return {
    report: (error, incident) => void captureException(error, tagsOf(incident)),
    setProject: (projectId) => setTags(standingTags(projectId)),
  };
}
