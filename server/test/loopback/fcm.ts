import { createFcmNotifier } from '../../src/adapters/push/fcm';
import { serveGoogleApi } from './google';

const STATUSES = { UNREGISTERED: 404, INVALID_ARGUMENT: 400, QUOTA_EXCEEDED: 429, UNAVAILABLE: 503 };

/** FCM, and the real notifier pointed at it. `refusals` holds an error code for each token that is to get one. */
export async function startLoopbackFcm() {
  const delivered = [];
  const refusals = new Map();

  const { serviceAccount, fetch } = await serveGoogleApi('firebase.messaging', (http) =>
    http.post('/v1/projects/set-defteri/messages::send', ({ body: { message } }, reply) => {
      const isText = Object.values(message.data).every((value) => typeof value === 'string');
      const errorCode = isText ? refusals.get(message.token) : 'INVALID_ARGUMENT';
      if (!errorCode) return { name: `projects/set-defteri/messages/${delivered.push(message)}` };

      if (errorCode === 'QUOTA_EXCEEDED') reply.header('retry-after', '120');
      const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
      return reply.code(STATUSES[errorCode]).send({ error: { code: STATUSES[errorCode], message: 'No', details } });
    }),
  );
  return { notifier: createFcmNotifier(serviceAccount, fetch), delivered, refusals };
}
