import { setImmediate } from 'node:timers/promises';
import type { Endpoint } from '@set-defteri/domain/api';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

/** Room for a full sync request of the longest expenses. */
const JSON_LIMITS = { bytes: 4 * 1024 * 1024, values: 50_000 };
/** Room for a notification from the App Store. */
const PUBLIC_LIMIT_BYTES = 128 * 1024;

export const jsonLimitOf = (endpoint: Endpoint): number => (endpoint.public ? PUBLIC_LIMIT_BYTES : JSON_LIMITS.bytes);

/** A schema words a problem for each bad value, and a body of the allowed size has room for 400,000 of them. */
export function hasTooManyValues(json: unknown): boolean {
  const values = [json];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const inside = Object.values(value);
    if (values.length + inside.length > JSON_LIMITS.values) return true;
    values.push(...inside);
  }
  return false;
}

/** About twenty expenses. */
const LARGE_BYTES = 16 * 1024;
const oneByOne = pLimit(1);

/** Lets in one large body for each turn of the event loop. Parsed back to back, a crew's would stall everyone else. */
export async function paceLargeBodies({ headers }: FastifyRequest): Promise<void> {
  if (Number(headers['content-length']) > LARGE_BYTES) await oneByOne(setImmediate);
}
