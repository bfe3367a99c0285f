import { hkdfSync } from 'node:crypto';
import type { Instant } from '@set-defteri/domain/calendar';
import { EncryptJWT, jwtDecrypt } from 'jose';

/** Each purpose has a key of its own, so that a token made for one is worthless for another. */
export const deriveKey = (secret: string, purpose: string): Uint8Array<ArrayBuffer> =>
  new Uint8Array(hkdfSync('sha256', secret, 'set-defteri', purpose, 32));

/** Turns a value into URL-safe text that only this server can read or make. */
export function createSeal<Value>(secret: string, purpose: string) {
  const key = deriveKey(secret, purpose);
  return {
    seal: (value: Value, expiresAt?: Instant): Promise<string> =>
      new EncryptJWT({ value, exp: expiresAt && Math.floor(expiresAt / 1000) })
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(key),

    /** Null where the text is forged, cut short or expired. */
    open: (sealed: string, now: Instant): Promise<Value | null> =>
      jwtDecrypt<{ value: Value }>(sealed, key, { currentDate: new Date(now), keyManagementAlgorithms: ['dir'] }).then(
        ({ payload }) => payload.value,
        () => null,
      ),
  };
}
