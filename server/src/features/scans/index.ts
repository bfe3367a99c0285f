import { downloadScanPicture, getScanResults, retryScan, uploadScan, type ScanResult } from '@set-defteri/domain/scans';
import { requireMember } from '../../core/commands';
import type { Feature, Services } from '../../core/feature';
import { notFound, route } from '../../core/http';
import { checkedFileType, pictureOf, scanKeyOf } from '../receipts';
import { withKnownSeller } from './known-sellers';
import { requestReading, scanJobs } from './queue';

/** Room for an accountant who feeds in a whole week's bag. */
export const SCANS_AN_HOUR = 600;

export function scans(services: Services): Feature {
  const { db, files } = services;
  const limit = services.rateLimit('scans', { times: SCANS_AN_HOUR, perMinutes: 60 });

  const scansOf = (userId: string, hashes: string[]) =>
    db.selectFrom('scans').select(['hash', 'result']).where('userId', '=', userId).where('hash', 'in', hashes);

  async function inProject(projectId: string, result: ScanResult | null): Promise<ScanResult> {
    if (result?.state !== 'ready') return result ?? { state: 'processing' };
    return { ...result, reading: await withKnownSeller(db, projectId, result.reading) };
  }

  return {
    jobs: scanJobs(services),
    routes: [
      route(uploadScan, async ({ user, params: { projectId, hash }, body }) => {
        await requireMember(db, projectId, user.id);
        await limit.spend(user.id);
        await checkedFileType(body, hash);
        await files.put(scanKeyOf(user.id, hash), body);
        await requestReading(services, { userId: user.id, hash }, projectId);
      }),

      route(retryScan, async ({ user, params: { projectId, hash } }) => {
        await requireMember(db, projectId, user.id);
        await scansOf(user.id, [hash]).executeTakeFirstOrThrow(notFound);
        await limit.spend(user.id);
        await requestReading(services, { userId: user.id, hash }, projectId);
      }),

      route(getScanResults, async ({ user, params: { projectId }, body }) => {
        await requireMember(db, projectId, user.id);
        const results: Record<string, ScanResult> = {};
        for (const { hash, result } of await scansOf(user.id, body.hashes).execute()) {
          results[hash] = await inProject(projectId, result);
        }
        return { results };
      }),

      route(downloadScanPicture, async ({ user, params: { projectId, hash } }) => {
        await requireMember(db, projectId, user.id);
        return { content: await pictureOf(files, scanKeyOf(user.id, hash), 'picture'), mediaType: 'image/jpeg' };
      }),
    ],
  };
}
