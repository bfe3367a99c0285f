import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const data = { notificationId: 'c2f0-9f3a1c7', event: 'advance_rejected', projectId: 'p-1', subjectId: 'a-1' };
const message = { id: data.notificationId, title: 'Kayıp Şehir', body: 'Ayşe avans talebinizi reddetti.', data };

/** The library's JavaScript is the real one, and this is its native side. */
const native = (NativeModules.RNBridgeModule = {
  getInitialNotification: jest.fn(),
  isRegisteredForRemoteNotifications: jest.fn(),
  postLocalNotification: jest.fn(),
  finishPresentingNotification: jest.fn(),
  finishHandlingAction() {},
  requestPermissions: () => DeviceEventEmitter.emit('remoteNotificationsRegistrationDenied'),
});
NativeModules.RNEventEmitter = { addListener() {}, removeListeners() {} };

async function startApp({ allowed = true, tapped = null } = {}) {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
  native.isRegisteredForRemoteNotifications.mockResolvedValue(allowed);
  native.getInitialNotification.mockResolvedValue(tapped);
  const stored = {};
  const storage = { getMany: async () => stored, setMany: async (entries) => Object.assign(stored, entries) };
  const notifications = require('./notifications').createNotifications(storage);
  await new Promise(setImmediate);
  return notifications;
}

afterEach(() => (Platform.OS = 'ios'));

test('the tap that started the app reaches the first watcher, once', async () => {
  const notifications = await startApp({ tapped: { aps: {}, ...data } });
  const taps = [];

  notifications.watchTaps((tap) => taps.push(tap));
  expect(taps).toEqual([data]);

  DeviceEventEmitter.emit('notificationOpened', { notification: { pushNotification: data } });
  expect(taps).toEqual([data]);
});

test('on iOS a push that follows the synced copy is not shown again', async () => {
  const notifications = await startApp();

  await notifications.show(message);
  const [posted] = native.postLocalNotification.mock.lastCall;
  DeviceEventEmitter.emit('notificationReceived', { identifier: 'local', ...posted });
  DeviceEventEmitter.emit('notificationReceived', { identifier: 'remote', aps: {}, ...data });

  expect(native.finishPresentingNotification.mock.calls).toMatchObject([
    ['local', { alert: true }],
    ['remote', { alert: false }],
  ]);
});

test('on Android a push into the open app is shown, and the synced copy is not', async () => {
  Platform.OS = 'android';
  const notifications = await startApp();

  DeviceEventEmitter.emit('notificationReceived', { 'gcm.notification.title': 'Pushed', ...data });
  await notifications.show(message);

  expect(native.postLocalNotification.mock.calls).toMatchObject([[{ title: 'Pushed', ...data }, 0x9f3a1c7]]);
});

test('a refusal is remembered, and nothing is shown after it', async () => {
  const notifications = await startApp({ allowed: false });
  expect(await notifications.permission()).toBe('unasked');

  expect(await notifications.requestPermission()).toBe('denied');
  await notifications.show(message);

  expect(native.postLocalNotification).not.toHaveBeenCalled();
});
