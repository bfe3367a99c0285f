import * as z from 'zod';
import { endpoint } from '../api';
import { Instant } from '../calendar';
import { WritingRefusal } from '../templates';
import { Id } from '../text';
import { ReportScope, Tally } from './scope';

/** Why an order is refused, or a report was not made. Neither costs a credit. */
export const ReportFailure = z.enum([
  ...WritingRefusal.options,
  'no_credits',
  'template_missing',
  'template_unconfirmed',
  'report_failed',
]);
export type ReportFailure = z.infer<typeof ReportFailure>;

/** What a report goes through before it is ready or has failed. */
export const REPORT_STEPS = ['queued', 'writing', 'storing'] as const;

export const Report = z.object({
  id: Id,
  state: z.enum([...REPORT_STEPS, 'ready', 'failed']),
  failure: ReportFailure.nullable(),
  scope: ReportScope,
  /** Both are null for the default workbook, and both outlast the template. */
  templateId: Id.nullable(),
  templateName: z.string().nullable(),
  /** Null until it is ready. */
  tally: Tally.nullable(),
  /** The user whose credit pays for it. */
  orderedBy: Id.nullable(),
  createdAt: Instant,
});
export type Report = z.infer<typeof Report>;

export const isUnderWay = ({ state }: Pick<Report, 'state'>): boolean => state !== 'ready' && state !== 'failed';

/** Strict, because a misspelt field that was passed over would spend a credit on the wrong report. */
export const ReportOrder = z.strictObject({
  /** Made by the device. Sent again, it answers with the same report. */
  orderId: Id.optional(),
  projectId: Id,
  templateId: Id.nullable().default(null),
  scope: ReportScope.strict()
    .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'before_start' })
    .default({}),
});
export type ReportOrder = z.infer<typeof ReportOrder>;

export const orderReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Order an Excel report. One credit is taken when its file is ready',
  body: ReportOrder,
  reply: Report,
});

export const listReports = endpoint({
  method: 'GET',
  path: '/projects/:projectId/reports',
  summary: "List a project's reports, newest first",
  params: z.object({ projectId: Id }),
  reply: z.array(Report),
});

const params = z.object({ projectId: Id, reportId: Id });

export const downloadReport = endpoint({
  method: 'GET',
  path: '/projects/:projectId/reports/:reportId/workbook',
  summary: "Fetch a ready report's workbook, free of charge",
  params,
  reply: { file: true },
});

export const downloadReportReceipts = endpoint({
  method: 'GET',
  path: '/projects/:projectId/reports/:reportId/receipts',
  summary: "Fetch a ready report's receipts as a ZIP, each named by its line",
  params,
  reply: { file: true },
});
