import * as reports from '@set-defteri/domain/reports';
import { mapTemplate } from '../src/adapters/template-mapper';
import { dumpWorkbook } from '../src/core/workbook';
import { addCredits, creditBalance } from '../src/features/credits';
import { drawForm } from './forms/draw-form';
import { production } from './production';

export const formReader = { mapTemplate: async (dump) => mapTemplate(dump) };

export const drawnForm = (drawing) => Buffer.from(drawForm(drawing).file);

/** Lines in rows 4 to 8, a total in D9, and signatures in row 11. */
export const FIVE_LINE_FORM = drawnForm(`
  |*MASRAF FORMU|<|<|<
  |Proje:|_
  H|Sıra No|Tarih|Firma|Tutar
  5||~d||~m
  B|TOPLAM|<|<|=SUM({D})~m
  |
  |Teslim Eden||Muhasebe`);

/** A production, and what its owner does with templates and reports. */
export async function reporting(server, settings) {
  const crew = await production(server, settings);
  const { owner, projectId } = crew;
  const call = (endpoint, params, rest) => owner.call(endpoint, { params: { projectId, ...params }, ...rest });

  const upload = (file, name = 'Masraf formu') => call(reports.uploadTemplate, {}, { query: { name }, body: file });
  const order = (given, by = owner) =>
    by.call(reports.orderReport, { body: { orderId: crypto.randomUUID(), projectId, ...given } });
  const listed = async () => (await call(reports.listReports)).body;

  return {
    ...crew,
    call,
    upload,
    order,
    listed,
    balance: () => creditBalance(server.db, owner.user.id),
    grant: (change) =>
      addCredits(server.db, { userId: owner.user.id, change, reason: 'gift', subjectId: null, createdAt: 0 }),
    sheetsOf: async ({ id }) => dumpWorkbook((await call(reports.downloadReport, { reportId: id })).body).sheets,

    confirmedForm: async (file = FIVE_LINE_FORM) => {
      const { id: templateId, mapping } = (await upload(file)).body;
      await call(reports.confirmMapping, { templateId }, { body: mapping });
      return templateId;
    },

    /** Answers with the report as it stands once the waiting jobs have run. */
    generate: async (given) => {
      const { id } = (await order(given)).body;
      await server.workers.drain();
      return (await listed()).find((report) => report.id === id);
    },
  };
}
