import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { afterAll } from 'vitest';
import { certify, SubjectAlternativeNameExtension } from '../../dev/stand-ins/certificates';
import { createApnsNotifier } from '../../src/adapters/push/apns';

const STATUSES = {
  BadDeviceToken: 400,
  DeviceTokenNotForTopic: 400,
  InvalidProviderToken: 403,
  Unregistered: 410,
  ExpiredToken: 410,
  TooManyRequests: 429,
  ServiceUnavailable: 503,
};

/** APNs, and the real notifier pointed at it. `refusals` holds a reason for each token that is to get one. */
export async function startLoopbackApns() {
  const delivered = [];
  const refusals = new Map();
  const signing = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const asPem = (key) => key.export({ type: 'pkcs8', format: 'pem' });
  const address = '127.0.0.1';
  const extensions = [new SubjectAlternativeNameExtension([{ type: 'ip', value: address }])];
  const tls = await certify('Loopback APNs', { authority: true, extensions });
  const cert = tls.certificate.toString('pem');

  const server = createSecureServer({ cert, key: asPem(KeyObject.from(tls.privateKey)) }, async (request, response) => {
    const { url, headers } = request;
    const push = { token: url.replace('/3/device/', ''), headers, payload: await json(request) };
    const reason = await jwtVerify(headers.authorization.slice('bearer '.length), signing.publicKey, {
      issuer: 'TEAM',
    }).then(
      () => refusals.get(push.token),
      () => 'InvalidProviderToken',
    );
    if (!reason) delivered.push(push);
    response.writeHead(STATUSES[reason] ?? 200).end(reason && JSON.stringify({ reason }));
  });
  await once(server.listen(0, address), 'listening');

  const notifier = createApnsNotifier(
    { key: asPem(signing.privateKey), keyId: 'KEY', teamId: 'TEAM', bundleId: 'test.setdefteri' },
    { address, port: server.address().port, ca: [cert] },
  );
  afterAll(async () => {
    await notifier.close();
    server.close();
  });
  return { notifier, delivered, refusals };
}
