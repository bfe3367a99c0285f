import type { Day } from '@set-defteri/domain/calendar';
import { inScope, tallyOf, type ReportFailure, type Tally } from '@set-defteri/domain/reports';
import { reportLines, WritingRefusal } from '@set-defteri/domain/templates';
import { snapshotOf } from '../../core/commands';
import { databaseOn, openPool } from '../../core/database';
import { createLogger } from '../../core/logging';
import { WorkbookRefusal } from '../../core/workbook';
import { receiptListOf } from './receipt-list';
import type { ReportRow } from './tables';
import { writeReport } from './workbook';
import type { CompanyForm } from './workbook/company-form';

export interface WritingTask extends Pick<ReportRow, 'projectId' | 'scope' | 'language'> {
  databaseUrl: string;
  today: Day;
  template?: CompanyForm;
}

export interface Written {
  workbook: Uint8Array;
  receiptList: Uint8Array;
  tally: Tally;
}

/** It reads the books itself, since parsing a season and handing it over would hold up the server as writing would. */
export default async function write(task: WritingTask): Promise<Written | ReportFailure> {
  const { scope, language, today, template } = task;
  const pool = openPool({ connectionString: task.databaseUrl, max: 1 }, createLogger('warn'));
  const books = await snapshotOf(databaseOn(pool), task.projectId).finally(() => pool.end());
  if (!books) return 'report_failed';

  const expenses = [...books.expenses.values()].filter(inScope(scope));
  try {
    return {
      workbook: writeReport({ books, expenses, scope, language, today, template }),
      receiptList: receiptListOf(reportLines(books, expenses, language), language),
      tally: tallyOf(expenses),
    };
  } catch (error) {
    if (error instanceof WorkbookRefusal) return WritingRefusal.catch('mapping_unusable').parse(error.code);
    throw error;
  }
}
