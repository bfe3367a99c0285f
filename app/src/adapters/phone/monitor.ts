import { captureException, init, setTags } from '@sentry/react-native';
import type { Monitor } from '../../ports/monitor';
import { privacyOptions } from '../sentry-privacy';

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
  // For what the SDK catches by itself.
  const setProject = (projectId = 'none') => setTags({ kind: 'crash', projectId });
  setProject();
  return {
    report: (error, { kind, projectId }) =>
      void captureException(error, { tags: projectId ? { kind, projectId } : { kind } }),
    setProject,
  };
}
