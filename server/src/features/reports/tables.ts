import type { Report } from '@set-defteri/domain/reports';
import type { Language } from '@set-defteri/domain/text';
import type { Generated, Selectable } from 'kysely';

interface ReportTable extends Omit<Report, 'state'> {
  state: Generated<Report['state']>;
  projectId: string;
  orderIds: string[];
  language: Language;
  /** Counted as each begins, so that one whose worker was killed counts too. */
  attempts: Generated<number>;
  /** The workbook's. The list of its receipts lies beside it. */
  fileKey: string | null;
}

export type ReportRow = Selectable<ReportTable>;

declare module '../../core/database/connection' {
  interface Tables {
    reports: ReportTable;
  }
}
