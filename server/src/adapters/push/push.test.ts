import { describe, expect, test } from 'vitest';
import { startLoopbackApns } from '../../../test/loopback/apns';
import { startLoopbackFcm } from '../../../test/loopback/fcm';

const alert = { title: 'Işıklar', body: 'Ayşe avans istedi.' };
const data = { notificationId: 'n1', event: 'advance_requested', projectId: 'p1', subjectId: '' };
const message = { id: 'n1', ...alert, data };

describe('FCM', async () => {
  const { notifier, delivered, refusals } = await startLoopbackFcm();

  test("carries the text and the tap's data, tagged so that a copy replaces it", async () => {
    expect(await notifier.push('phone', message)).toBe('sent');
    expect(delivered).toMatchObject([
      { token: 'phone', notification: alert, data, android: { notification: { tag: 'n1' } } },
    ]);
  });

  test.each([
    ['UNREGISTERED', 'token_dead'],
    ['QUOTA_EXCEEDED', { retryInSeconds: 120 }],
    ['UNAVAILABLE', { retryInSeconds: 60 }],
  ])('%s means %j', async (code, outcome) => {
    refusals.set('refused', code);
    expect(await notifier.push('refused', message)).toEqual(outcome);
  });

  test('a refused message does not cost the token', async () => {
    refusals.set('refused', 'INVALID_ARGUMENT');
    await expect(notifier.push('refused', message)).rejects.toMatchObject({ status: 400 });
  });
});

describe('APNs', async () => {
  const { notifier, delivered, refusals } = await startLoopbackApns();

  test("carries the text and the tap's data, tagged so that a copy replaces it", async () => {
    expect(await notifier.push('a1b2', message)).toBe('sent');
    const headers = { 'apns-topic': 'test.setdefteri', 'apns-push-type': 'alert', 'apns-collapse-id': 'n1' };
    expect(delivered).toMatchObject([{ token: 'a1b2', headers, payload: { aps: { alert }, ...data } }]);
  });

  test.each([
    ['Unregistered', 'token_dead'],
    ['ExpiredToken', 'token_dead'],
    ['BadDeviceToken', 'token_dead'],
    ['TooManyRequests', { retryInSeconds: 60 }],
    ['ServiceUnavailable', { retryInSeconds: 900 }],
  ])('%s means %j', async (reason, outcome) => {
    refusals.set('dead', reason);
    expect(await notifier.push('dead', message)).toEqual(outcome);
  });

  test('a fault in the settings is named, and does not cost the token', async () => {
    refusals.set('dead', 'DeviceTokenNotForTopic');
    await expect(notifier.push('dead', message)).rejects.toMatchObject({ code: 'DeviceTokenNotForTopic' });
  });
});
