import 'reflect-metadata';
import { webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  X509CertificateGenerator,
  type Extension,
  type X509Certificate,
} from '@peculiar/x509';

export { Extension, SubjectAlternativeNameExtension } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export interface Certified {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

interface Terms {
  /** With none, it signs itself. */
  issuer?: Certified;
  authority?: boolean;
  extensions?: Extension[];
}

/** A new key with a certificate that is valid on any date. */
export async function certify(name: string, { issuer, authority = false, extensions = [] }: Terms): Promise<Certified> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2200-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(authority), ...extensions],
  });
  return { certificate, privateKey };
}
