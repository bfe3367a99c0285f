import apn from '@parse/node-apn';
import type { Notifier } from '../../ports/notifier';

export interface ApnsSettings {
  /** The text of the `.p8` file. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
}

export type ApnsHost = Pick<apn.ProviderOptions, 'port' | 'ca'> & { address: string };

/** A build from Xcode gets its tokens from the sandbox; TestFlight and the App Store use production. */
export const APNS_HOSTS = {
  production: { address: 'api.push.apple.com' },
  sandbox: { address: 'api.sandbox.push.apple.com' },
} satisfies Record<string, ApnsHost>;

export function createApnsNotifier(
  { bundleId, key, ...ids }: ApnsSettings,
  host: ApnsHost,
): Notifier & { close(): Promise<void> } {
  const provider = new apn.Provider({ ...host, token: { ...ids, key: Buffer.from(key) }, requestTimeout: 30_000 });

  return {
    async push(token, { id, title, body, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: id,
        threadId: data.projectId,
        alert: { title, body },
        sound: 'default',
        payload: data,
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';

      const { status = 0, response, error } = failure;
      if (status === 410 || response?.reason === 'BadDeviceToken') return 'token_dead';
      if (status === 429) return { retryInSeconds: 60 };
      if (status >= 500) return { retryInSeconds: 15 * 60 };
      throw Object.assign(new Error('APNs did not take a push', { cause: error }), { code: response?.reason });
    },

    close: () => provider.shutdown(),
  };
}
