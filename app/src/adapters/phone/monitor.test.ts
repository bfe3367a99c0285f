import { NativeModules } from 'react-native';
import { PLANTED } from '../../../test/planted-secrets';

/** Stands where the native SDK would take each report for sending. */
function collectEnvelopes() {
  const envelopes = [];
  const answers = {
    initNativeSdk: async () => true,
    captureEnvelope: async (base64) => envelopes.push(Buffer.from(base64, 'base64').toString()),
    fetchNativeRelease: async () => ({ id: 'com.setdefteri.app', version: '1.0.0', build: '1' }),
    fetchNativeDeviceContexts: async () => ({
      user: { email: PLANTED.email },
      breadcrumbs: [{ type: 'http', data: { url: `/app/reset-password?token=${PLANTED.resetToken}` } }],
    }),
  };
  NativeModules.RNSentry = new Proxy(answers, { get: (known, name) => known[name] ?? (async () => null) });
  return envelopes;
}

// As it loads, the SDK looks for its native side and starts timers that never end.
jest.useFakeTimers({ advanceTimers: true });
const envelopes = collectEnvelopes();
const Sentry = require('@sentry/react-native');
const { createMonitor } = require('./monitor');
const monitor = createMonitor('http://key@127.0.0.1/1');

test('a report names the project and the fault, and holds no receipt text, password or token', async () => {
  Sentry.addBreadcrumb({ category: 'touch', message: PLANTED.amount });
  Sentry.setExtra('form', PLANTED);
  const refused = new TypeError(`Could not save ${PLANTED.merchant}`, { cause: new Error(PLANTED.refreshToken) });
  monitor.report(Object.assign(refused, PLANTED, { code: 'server_error' }), { kind: 'sync_failed', projectId: 'p-1' });
  monitor.report(PLANTED, { kind: 'crash' });
  monitor.report(PLANTED.password, { kind: 'crash' });
  await Sentry.flush();

  const events = envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  expect(events).toHaveLength(3);
  const failedSync = events.find(({ tags }) => tags.kind === 'sync_failed');
  expect(failedSync.tags.projectId).toBe('p-1');
  expect(failedSync.exception.values).toContainEqual(
    expect.objectContaining({ type: 'TypeError', value: 'server_error', stacktrace: expect.anything() }),
  );
  for (const secret of Object.values(PLANTED)) expect(envelopes.join()).not.toContain(secret);
});

test('a receipt line that looks like a frame is dropped, and the real frames stay', async () => {
  const error = new Error(`Could not read\n${PLANTED.merchant} 14/05/2026 12:30:05`);
  error.stack = `Error: ${error.message}\n    at save (address at main.jsbundle:1:2345)`;
  monitor.report(error, { kind: 'crash' });
  await Sentry.flush();
  const [{ stacktrace }] = JSON.parse(envelopes.at(-1).split('\n')[2]).exception.values;
  expect(stacktrace.frames).toMatchObject([{ function: 'save', filename: 'app:///main.jsbundle' }]);
});

test('a crash that the SDK catches by itself names the project on screen', async () => {
  monitor.setProject('p-2');
  Sentry.captureException(new RangeError());
  await Sentry.flush();
  expect(JSON.parse(envelopes.at(-1).split('\n')[2]).tags).toMatchObject({ kind: 'crash', projectId: 'p-2' });
});
