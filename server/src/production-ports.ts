import { createGoogleDrive, GOOGLE_DRIVE } from './adapters/drive';
import { createAppleVerifier } from './adapters/purchases/apple';
import { createGoogleVerifier } from './adapters/purchases/google';
import { APNS_HOSTS, createApnsNotifier } from './adapters/push/apns';
import { createFcmNotifier } from './adapters/push/fcm';
import { createLocalReader } from './adapters/reader';
import { createS3FileStore } from './adapters/s3';
import { createSentryMonitor } from './adapters/sentry';
import { createSmtpSender } from './adapters/smtp';
import { createLogger } from './core/logging';
import type { Ports } from './ports';
import { DRIVE_CALLBACK_PATH } from './ports/drive';
import type { Settings } from './settings';

function driveOf({ drive, PUBLIC_URL }: Settings) {
  if (!drive) return undefined;
  const { DRIVE_CLIENT_ID: clientId, DRIVE_CLIENT_SECRET: clientSecret } = drive;
  return createGoogleDrive({ clientId, clientSecret, redirectUri: PUBLIC_URL + DRIVE_CALLBACK_PATH }, GOOGLE_DRIVE);
}

const storesOf = ({ appStore, play, APP_ID }: Settings) => ({
  apple:
    appStore &&
    createAppleVerifier(
      {
        rootCertificate: appStore.APP_STORE_ROOT_FILE,
        appAppleId: appStore.APP_STORE_APPLE_ID,
        bundleId: APP_ID,
        apiKey: {
          key: appStore.APP_STORE_KEY_FILE,
          keyId: appStore.APP_STORE_KEY_ID,
          issuerId: appStore.APP_STORE_ISSUER_ID,
        },
        onlineChecks: true,
      },
      fetch,
    ),
  google: play && createGoogleVerifier({ packageName: APP_ID, serviceAccount: play.PLAY_KEY_FILE }, fetch),
});

const notifiersOf = ({ apns, fcm, APP_ID }: Settings) => ({
  apns:
    apns &&
    createApnsNotifier(
      { key: apns.APNS_KEY_FILE, keyId: apns.APNS_KEY_ID, teamId: apns.APPLE_TEAM_ID, bundleId: APP_ID },
      APNS_HOSTS[apns.APNS_ENVIRONMENT],
    ),
  fcm: fcm && createFcmNotifier(fcm.FCM_KEY_FILE, fetch),
});

/** The real adapters. None connects before it is first used. */
export function createProductionPorts(settings: Settings): { ports: Ports; close: () => Promise<void> } {
  const reader = createLocalReader({ threads: settings.SCAN_WORKERS, modelFolder: settings.READER_MODEL_FOLDER });
  const sentry = settings.SENTRY_DSN ? createSentryMonitor(settings.SENTRY_DSN) : undefined;
  const notifiers = notifiersOf(settings);

  return {
    ports: {
      files: createS3FileStore({
        endpoint: settings.S3_ENDPOINT,
        region: settings.S3_REGION,
        bucket: settings.S3_BUCKET,
        accessKey: settings.S3_ACCESS_KEY,
        secretKey: settings.S3_SECRET_KEY,
      }),
      mail: createSmtpSender({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
      reader,
      monitor: sentry ?? { report() {} },
      log: createLogger(settings.LOG_LEVEL),
      now: Date.now,
      drive: driveOf(settings),
      stores: storesOf(settings),
      notifiers,
    },

    async close() {
      await Promise.all([reader.close(), notifiers.apns?.close(), sentry?.close()]);
    },
  };
}
