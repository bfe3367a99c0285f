import { text } from 'node:stream/consumers';
import {
  downloadReport,
  downloadReportReceipts,
  listReports,
  orderReport,
  reportFiles,
} from '@set-defteri/domain/reports';
import { requireOwner } from '../../core/commands';
import type { Feature, Services } from '../../core/feature';
import { notFound, route } from '../../core/http';
import type { Notify } from '../notifications';
import { openFile } from '../receipts';
import { making } from './making';
import { placeOrder } from './ordering';
import { receiptListKeyOf } from './receipt-list';
import { zipReceipts } from './receipts-zip';

export function reports(services: Services, notify: Notify): Feature {
  const { db, files } = services;
  const reportsOf = (projectId: string) =>
    db.selectFrom('reports').selectAll('reports').where('projectId', '=', projectId);

  async function requireReady(userId: string, { projectId, reportId }: { projectId: string; reportId: string }) {
    await requireOwner(db, projectId, userId);
    const report = await reportsOf(projectId)
      .innerJoin('projects', 'projects.id', 'projectId')
      .select('projects.name as projectName')
      .where('reports.id', '=', reportId)
      .executeTakeFirst();
    if (!report?.fileKey) throw notFound();
    return { report, fileKey: report.fileKey, ...reportFiles(report, report.projectName, report.language) };
  }

  return {
    jobs: [making(services, notify)],
    routes: [
      route(orderReport, async ({ user, body }) => {
        await requireOwner(db, body.projectId, user.id);
        return placeOrder(services, user, body);
      }),

      route(listReports, async ({ user, params: { projectId } }) => {
        await requireOwner(db, projectId, user.id);
        return reportsOf(projectId).orderBy('createdAt', 'desc').execute();
      }),

      route(downloadReport, async ({ user, params }) => {
        const { fileKey, workbook } = await requireReady(user.id, params);
        return { ...workbook, content: await openFile(files, fileKey) };
      }),

      route(downloadReportReceipts, async ({ user, params }) => {
        const { report, fileKey, receipts } = await requireReady(user.id, params);
        const receiptList = await text(await openFile(files, receiptListKeyOf(fileKey)));
        return { ...receipts, content: zipReceipts(services, report, receiptList) };
      }),
    ],
  };
}
