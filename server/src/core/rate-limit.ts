import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refused } from './http/failures';
import { deriveKey } from './keys';

/** Counted in PostgreSQL, for all processes. It takes a connection of its own, so call it outside a transaction. */
export interface Limit {
  /** Counts a try, and says whether it is within the limit. */
  allows(key: string): Promise<boolean>;
  /** Counts a try, and answers 429 past the limit. */
  spend(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

export type RateLimit = (name: string, rate: { times: number; perMinutes: number }) => Limit;

export function rateLimitOn(pool: pg.Pool, secret: string): RateLimit {
  const hashKey = deriveKey(secret, 'rate-limit');
  // Keys hold e-mail and network addresses, which the table has no need to know.
  const hashed = (key: string) => createHmac('sha256', hashKey).update(key).digest('base64url');

  return (name, { times, perMinutes }) => {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: times,
      duration: perMinutes * 60,
    });
    const allows = (key: string) =>
      limiter.consume(hashed(key)).then(
        () => true,
        (reason) => (reason instanceof RateLimiterRes ? false : Promise.reject(reason)),
      );
    return {
      allows,
      async spend(key) {
        if (!(await allows(key))) throw new Refused(429, 'rate_limited');
      },
      async reset(key) {
        await limiter.delete(hashed(key));
      },
    };
  };
}

/** Where a request came from, as a limit's key. One IPv6 subscriber holds a whole /64. */
export function networkOf({ ip }: { ip: string }): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
