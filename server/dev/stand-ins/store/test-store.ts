import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import type { JWSTransactionDecodedPayload as Transaction } from '@apple/app-store-server-library';
import { SignJWT } from 'jose';
import { createAppleVerifier } from '../../../src/adapters/purchases/apple';
import { certify, Extension } from '../certificates';

const APP = { bundleId: 'test.setdefteri', appAppleId: 1 };

/** Apple marks its intermediate and its signing certificate with an extension whose value is ASN.1 NULL. */
const appleMark = (oid: string) => [new Extension(oid, false, new Uint8Array([5, 0]))];

export const noHistory: typeof fetch = async () => Response.json({ notificationHistory: [], hasMore: false });

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;

/** Signs as the App Store does, under a root of its own, which the real verifier is told to trust. */
export async function createTestStore(askApi = noHistory) {
  const root = await certify('Test Store Root', { authority: true });
  const intermediate = await certify('Test Store CA', {
    issuer: root,
    authority: true,
    extensions: appleMark('1.2.840.113635.100.6.2.1'),
  });
  const leaf = await certify('Test Store', {
    issuer: intermediate,
    extensions: appleMark('1.2.840.113635.100.6.11.1'),
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apiKey = { key: String(privateKey.export({ type: 'pkcs8', format: 'pem' })), keyId: 'KEY', issuerId: 'issuer' };
  const rootCertificate = Buffer.from(root.certificate.rawData);

  let signedDate = 0;
  function sign(payload: object): Promise<string> {
    signedDate = Math.max(Date.now(), signedDate + 1);
    return new SignJWT({ ...payload, signedDate }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);
  }

  const trust = { ...APP, rootCertificate, apiKey, onlineChecks: false };

  return {
    /** The settings of a verifier that takes this store's word. */
    trust,
    verifier: createAppleVerifier(trust, askApi),
    apiPublicKey: publicKey,

    sign,

    sell: (productId: string, appAccountToken: string | undefined): Transaction => ({
      transactionId: String(randomInt(2 ** 47)),
      bundleId: APP.bundleId,
      environment: 'Production',
      type: 'Consumable',
      productId,
      quantity: 1,
      appAccountToken,
      purchaseDate: Date.now(),
    }),

    /** The body of a server notification. Those from the sandbox name no app id. */
    async notify(notificationType: string, transaction: Transaction) {
      const { environment } = transaction;
      const app = environment === 'Production' ? APP : { bundleId: APP.bundleId };
      const revoked = notificationType === 'REFUND' && { revocationDate: Date.now() };
      const data = { ...app, environment, signedTransactionInfo: await sign({ ...transaction, ...revoked }) };
      return { signedPayload: await sign({ notificationType, notificationUUID: randomUUID(), version: '2.0', data }) };
    },
  };
}
