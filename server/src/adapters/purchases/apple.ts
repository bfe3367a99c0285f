import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import type { AppleVerifier, StorePurchase } from '../../ports/purchase-verifier';
import { sentNotifications, type AppleKey } from './apple-history';

export interface AppleSettings {
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
  apiKey: AppleKey;
  /** Ask the certificates' issuer whether they were revoked. */
  onlineChecks: boolean;
}

/** 100%, in Apple's thousandths of a percent. */
const WHOLE = 100_000;

const RELEVANT: unknown[] = [
  NotificationTypeV2.ONE_TIME_CHARGE,
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REFUND_REVERSED,
];

const hasStatus = (error: unknown, status: VerificationStatus) =>
  error instanceof VerificationException && error.status === status;

function nullIfForged(error: unknown): null {
  if (error instanceof VerificationException && !hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE))
    return null;
  throw error;
}

function toPurchase(transaction: Transaction): StorePurchase | null {
  const { environment, transactionId, productId, type, revocationDate, signedDate = 0 } = transaction;
  if (!transactionId || !productId || type !== Type.CONSUMABLE) return null;
  return {
    id: `${environment}:${transactionId}`,
    productId,
    quantity: transaction.quantity ?? 1,
    accountToken: transaction.appAccountToken?.toLowerCase() || null,
    sandbox: environment !== Environment.PRODUCTION,
    awaitingPayment: false,
    refund: revocationDate ? { share: (transaction.revocationPercentage ?? WHOLE) / WHOLE, at: signedDate } : null,
  };
}

export function createAppleVerifier(settings: AppleSettings, send: typeof fetch): AppleVerifier {
  const { rootCertificate, onlineChecks, bundleId, appAppleId, apiKey } = settings;
  // Never Xcode or LocalTesting, for which the library checks no signature.
  const verifiers = {
    production: new SignedDataVerifier([rootCertificate], onlineChecks, Environment.PRODUCTION, bundleId, appAppleId),
    sandbox: new SignedDataVerifier([rootCertificate], onlineChecks, Environment.SANDBOX, bundleId),
  };

  async function readNotification(signedPayload: string, environment: keyof typeof verifiers) {
    const verifier = verifiers[environment];
    try {
      const { notificationType, data, signedDate = 0 } = await verifier.verifyAndDecodeNotification(signedPayload);
      if (!RELEVANT.includes(notificationType) || !data?.signedTransactionInfo) return 'irrelevant';
      // The library leaves the transaction inside a notification unchecked.
      const purchase = toPurchase(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
      if (!purchase) return 'irrelevant';
      const reversed = notificationType === NotificationTypeV2.REFUND_REVERSED;
      return reversed ? { ...purchase, refund: { share: 0, at: signedDate } } : purchase;
    } catch (error) {
      return nullIfForged(error);
    }
  }

  return {
    verify: (proof) =>
      verifiers.production
        .verifyAndDecodeTransaction(proof)
        .catch((error: unknown) => {
          // TestFlight and App Review buy in the sandbox.
          if (!hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
          return verifiers.sandbox.verifyAndDecodeTransaction(proof);
        })
        .then(toPurchase, nullIfForged),

    readNotification,

    async *listNotified() {
      for await (const signedPayload of sentNotifications(apiKey, bundleId, send)) {
        const purchase = await readNotification(signedPayload, 'production');
        if (purchase && purchase !== 'irrelevant') yield purchase;
      }
    },
  };
}
