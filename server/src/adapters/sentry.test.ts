import { signIn } from '@set-defteri/domain/accounts';
import { redeemPurchase } from '@set-defteri/domain/purchases';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { spendsWithReceipt, startServerWithDrive } from '../../test/drive-production';
import { startLoopbackPlay } from '../../test/loopback/play';
import { startLoopbackSentry } from '../../test/loopback/sentry';
import { production } from '../../test/production';
import { createLogger } from '../core/logging';
import { createGoogleDrive } from './drive';
import { createSentryMonitor } from './sentry';

const [sentry, play] = [await startLoopbackSentry(), await startLoopbackPlay()];
const monitor = createSentryMonitor(sentry.dsn);
const logLines = [];
const log = createLogger('trace', { write: (line) => logLines.push(line) });
const { server, ...google } = await startServerWithDrive({ monitor, log, stores: { google: play.verifier } });

/** PostgreSQL then fails each such write with an error that quotes the value. */
const breakWrites = (table, column) =>
  sql.raw(`alter table ${table} add check (${column}::integer > 0) not valid`).execute(server.db);

test('failures reach Sentry and the log with their kind, project and stack, and with nothing of a person’s', async () => {
  const { owner, projectId } = await production(server);
  const merchant = 'PlantedBufe';

  const consent = await google.consents(owner, { account: 'planted-drive@example.com' });
  await google.redeems(owner, consent);
  const [refreshToken] = Object.keys(google.holdings.state.grants);
  google.mishaps.push([500, merchant]);
  await spendsWithReceipt(owner, { merchant });
  await server.workers.drain();

  const purchase = play.sell('credits_5', owner.user.id);
  play.refusal = [403, purchase.token];
  await owner.call(redeemPurchase, { body: { store: 'google', proof: purchase.token } });

  await breakWrites('expenses', 'merchant');
  await expect(spendsWithReceipt(owner, { merchant })).rejects.toThrow('command_invalid');
  await breakWrites('sessions', 'family_hash');
  await server.call(signIn, { body: { email: owner.user.email, password: owner.password } });

  const misconfigured = createGoogleDrive({ ...google.client, clientSecret: 'planted-secret' }, google.host);
  const failedRefresh = await misconfigured
    .open(refreshToken)
    .newIds(1)
    .catch((error) => error);
  for (const error of [failedRefresh, new Error(`Unreadable:\n    at ${merchant} (fis.jpg:1:1)`), { merchant }]) {
    monitor.report(error, { kind: 'ocr_failed', projectId });
    log.error({ err: error });
  }
  await monitor.close();

  const outlines = sentry.events().map(({ tags, exception }) => ({ ...tags, ...exception.values[0] }));
  expect(outlines).toHaveLength(7);
  expect(outlines).toContainEqual(expect.objectContaining({ kind: 'job_failed', projectId, value: '500' }));
  expect(outlines).toContainEqual(expect.objectContaining({ kind: 'sync_failed', projectId, value: '22P02' }));
  for (const record of [sentry.envelopes, logLines]) expect(record.join()).toContain('refresh-tokens.ts');

  const everything = [...sentry.envelopes, ...logLines].join();
  const planted = [merchant, 'planted-', owner.user.email, owner.password, owner.sessionToken, owner.refreshToken];
  const tokens = [refreshToken.slice(3), consent.query.code.slice(2), consent.handle, purchase.token];
  expect([...planted, ...tokens].filter((secret) => everything.includes(secret))).toEqual([]);
});
