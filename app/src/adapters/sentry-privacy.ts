/** The parts of an event that matter here. The phone's SDK and the browser's are a major version apart. */
interface SentryEvent {
  exception?: { values?: { value?: string; stacktrace?: { frames?: { filename?: string }[] } }[] };
  contexts?: object;
}

const KEPT_FIELDS = new Set(
  'event_id timestamp platform level release dist environment sdk debug_meta tags contexts exception'.split(' '),
);
const KEPT_CONTEXTS = new Set(['app', 'device', 'os', 'react_native_context']);

const SCRIPT = /\.(js|jsbundle|bundle)$/;

function keepOnly(record: object, names: Set<string>) {
  for (const name of Object.keys(record)) if (!names.has(name)) Reflect.deleteProperty(record, name);
}

function codeOf(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return /^[a-z_-]{1,40}$/i.test(code) ? code : 'no_code';
}

/** Fields are kept by name, so that whatever a later SDK adds stays on the device. */
function withoutContent<Event extends SentryEvent>(event: Event, hint: { originalException?: unknown }): Event {
  keepOnly(event, KEPT_FIELDS);
  keepOnly(event.contexts ?? {}, KEPT_CONTEXTS);
  for (const exception of event.exception?.values ?? []) {
    exception.value = codeOf(hint.originalException);
    // Sentry takes any line of a message that has a slash for a frame, and the page's address can hold a reset token.
    const { stacktrace = {} } = exception;
    stacktrace.frames = stacktrace.frames?.filter(({ filename = '' }) => SCRIPT.test(filename));
  }
  return event;
}

export const privacyOptions = { maxBreadcrumbs: 0, beforeSend: withoutContent };
