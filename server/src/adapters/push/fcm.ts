import type { Notifier } from '../../ports/notifier';
import { googleAnswer, serviceAccountClient, type ServiceAccount } from '../google';

const DEFAULT_RETRY_SECONDS = 60;

export function createFcmNotifier(account: ServiceAccount, send: typeof fetch): Notifier {
  const auth = serviceAccountClient(account, 'firebase.messaging', send);
  const url = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;

  return {
    async push(token, { id, title, body, data }) {
      const android = { priority: 'HIGH', notification: { tag: id, channel_id: 'activity' } };
      try {
        await auth.request({
          method: 'POST',
          url,
          data: { message: { token, notification: { title, body }, data, android } },
        });
        return 'sent';
      } catch (error) {
        const { status = 0, reason, headers } = googleAnswer(error);
        // INVALID_ARGUMENT may be about the message, so it does not prove the token dead.
        if (reason === 'UNREGISTERED') return 'token_dead';
        if (status !== 429 && status < 500) throw error;
        return { retryInSeconds: Number(headers?.get('retry-after')) || DEFAULT_RETRY_SECONDS };
      }
    },
  };
}
