import { availableParallelism } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { dayOf } from '@set-defteri/domain/calendar';
import { REPORT_STEPS, type ReportFailure } from '@set-defteri/domain/reports';
import type { Services } from '../../core/feature';
import { defineJob, type JobHandler } from '../../core/jobs';
import { createProcessPool } from '../../core/process-pool';
import type { Notify } from '../notifications';
import { findTemplate, templateKeyOf, type TemplateAddress } from '../templates';
import { receiptListKeyOf } from './receipt-list';
import type { WritingTask, Written } from './report-worker';
import { settle, type Outcome } from './settling';
import type { ReportRow } from './tables';

/** The job itself may run more often than this, so that a last attempt that was killed still ends in a failure. */
const MAX_ATTEMPTS = 3;

export const makeReport = defineJob<{ projectId: string; reportId: string }>('make-report', { lane: 'reports' });

// Processes start on demand, so the lane's concurrency decides how many there are.
const writers = createProcessPool<WritingTask, Written | ReportFailure>({
  entry: 'report-worker',
  beside: import.meta.url,
  size: availableParallelism(),
});

async function formAt({ db, files }: Services, address: TemplateAddress) {
  const mapping = (await findTemplate(db, address))?.mapping;
  const content = mapping && (await files.get(templateKeyOf(address)));
  return content ? { mapping, file: await buffer(content) } : undefined;
}

export function making(services: Services, notify: Notify): JobHandler {
  const { db, files, settings, now } = services;
  const whileUnderWay = (id: string) =>
    db.updateTable('reports').where('id', '=', id).where('state', 'in', REPORT_STEPS);

  async function attempt({ id, projectId, templateId, scope, language, attempts }: ReportRow): Promise<Outcome> {
    if (attempts > MAX_ATTEMPTS) return 'report_failed';
    const template = templateId ? await formAt(services, { projectId, templateId }) : undefined;
    if (templateId && !template) return 'template_missing';

    const { databaseUrl } = settings;
    const written = await writers.run({ databaseUrl, projectId, scope, language, template, today: dayOf(now()) });
    if (typeof written === 'string') return written;

    await whileUnderWay(id).set({ state: 'storing' }).execute();
    // A worker that was taken for dead may still be writing, so each attempt has files of its own.
    const fileKey = `projects/${projectId}/reports/${id}/${attempts}.xlsx`;
    await files.put(fileKey, written.workbook);
    await files.put(receiptListKeyOf(fileKey), written.receiptList);
    return { fileKey, tally: written.tally };
  }

  return makeReport.handle(async ({ reportId }) => {
    const report = await whileUnderWay(reportId)
      .set((row) => ({ state: 'writing', attempts: row('attempts', '+', 1) }))
      .returningAll()
      .executeTakeFirst();
    if (!report) return;

    const outcome = await attempt(report).catch(async (error: unknown) => {
      if (report.attempts === MAX_ATTEMPTS) await settle(services, notify, report, 'report_failed');
      throw error;
    });
    const keptKey = await settle(services, notify, report, outcome);
    if (typeof outcome !== 'string' && outcome.fileKey !== keptKey) await files.remove(outcome.fileKey);
  });
}
