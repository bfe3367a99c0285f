import { expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server';
import { openPool } from './database';
import { networkOf, rateLimitOn } from './rate-limit';

const { settings, log } = await startTestServer();

test('processes share one count', async () => {
  const pools = [1, 2].map(() => openPool({ connectionString: settings.databaseUrl, max: 2 }, log));
  const limits = pools.map((pool) => rateLimitOn(pool, settings.secret)('takes', { times: 5, perMinutes: 60 }));
  const allowed = await Promise.all(Array.from({ length: 12 }, (_, turn) => limits[turn % 2].allows('efe')));

  expect(allowed.filter(Boolean)).toHaveLength(5);
  expect(await limits[0].allows('ipek')).toBe(true);
  await Promise.all(pools.map((pool) => pool.end()));
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
])('%s and %s are one network: %s', (first, second, same) => {
  expect(networkOf({ ip: first }) === networkOf({ ip: second })).toBe(same);
});
