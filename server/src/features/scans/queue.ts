import { buffer } from 'node:stream/consumers';
import { DAY_MS } from '@set-defteri/domain/calendar';
import type { ScanResult } from '@set-defteri/domain/scans';
import { lockUntilCommit } from '../../core/database';
import type { Services } from '../../core/feature';
import { defineJob, type JobHandler } from '../../core/jobs';
import { scanKeyOf } from '../receipts';
import type { ScanName } from './tables';

/** A draft that is confirmed later than this sends its photo again. */
export const SCAN_KEPT_MS = 7 * DAY_MS;

const readScan = defineJob<ScanName & { projectId: string }>('read-scan', { lane: 'scans' });
export const sweepScans = defineJob('sweep-scans', { cron: '41 1 * * *' });

/** Has a stored file read, unless it has been read well already or waits its turn. */
export const requestReading = ({ db, now }: Pick<Services, 'db' | 'now'>, name: ScanName, projectId: string) =>
  db.transaction().execute(async (tx) => {
    await lockUntilCommit(tx, `scans ${name.userId}`);
    const own = tx.selectFrom('scans').where('userId', '=', name.userId);
    const known = await own.select('result').where('hash', '=', name.hash).executeTakeFirst();
    const waiting = await own.select('hash').where('result', 'is', null).execute();

    const mustRead = !known || known.result?.state === 'failed';
    const fresh = { sentAt: now(), ...(mustRead && { result: null }) };
    await tx
      .insertInto('scans')
      .values({ ...name, ...fresh })
      .onConflict((conflict) => conflict.columns(['userId', 'hash']).doUpdateSet(fresh))
      .execute();
    // Everyone's first waiting scan is read before anyone's second.
    if (mustRead) await readScan.enqueue(tx, { ...name, projectId }, { priority: waiting.length });
  });

export function scanJobs({ db, files, reader, monitor, log, now }: Services): JobHandler[] {
  const removalOf = (name: ScanName) => db.deleteFrom('scans').where((scan) => scan.and(name));

  /** Null where the file is gone. */
  async function read({ userId, hash }: ScanName, projectId: string): Promise<ScanResult | null> {
    try {
      const file = await files.get(scanKeyOf(userId, hash));
      if (!file) return null;
      const outcome = await reader.readReceipt(await buffer(file));
      return outcome.ok ? { state: 'ready', reading: outcome.reading } : { state: 'failed', problem: outcome.problem };
    } catch (err) {
      // The job is not tried again: the person sees the failure at once, and their device decides when to retry.
      log.warn({ err }, 'A receipt could not be read');
      monitor.report(err, { kind: 'ocr_failed', projectId });
      return { state: 'failed', problem: 'reader_failed' };
    }
  }

  return [
    readScan.handle(async ({ projectId, ...name }) => {
      const result = await read(name, projectId);
      const scan = db.updateTable('scans').where((row) => row.and(name));
      await (result ? scan.set({ result }) : removalOf(name)).execute();
    }),

    sweepScans.handle(async () => {
      const old = db.selectFrom('scans').where('sentAt', '<', now() - SCAN_KEPT_MS);
      for (const name of await old.select(['userId', 'hash']).execute()) {
        await files.remove(scanKeyOf(name.userId, name.hash));
        await removalOf(name).execute();
      }
    }),
  ];
}
