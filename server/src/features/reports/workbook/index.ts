import type { Books, Expense } from '@set-defteri/domain/books';
import type { Day } from '@set-defteri/domain/calendar';
import type { ReportScope } from '@set-defteri/domain/reports';
import { cellValues, MAX_REPORT_LINES, reportLines } from '@set-defteri/domain/templates';
import type { Language } from '@set-defteri/domain/text';
import { WorkbookRefusal } from '../../../core/workbook';
import { fillCompanyForm, type CompanyForm } from './company-form';
import { defaultWorkbook } from './default-workbook';

interface Material {
  /** All of the project's rows, since a balance needs those outside the report too. */
  books: Books;
  /** Those that do not count as spent are left out. */
  expenses: Iterable<Expense>;
  /** What picked the expenses. */
  scope?: ReportScope;
  /** Of the default workbook. A company's form is filled in its own language. */
  language: Language;
  today: Day;
  template?: CompanyForm;
}

/** Keeps its thread busy, so it is run off the event loop. Throws a `WorkbookRefusal` rather than give a wrong total. */
export function writeReport({ books, expenses, scope, language, today, template }: Material): Uint8Array {
  const lines = reportLines(books, expenses, template?.mapping.language ?? language);
  if (lines.length > MAX_REPORT_LINES) throw new WorkbookRefusal('too_many_lines');
  if (!template) return defaultWorkbook(books, lines, language, today);
  return fillCompanyForm(template, lines, cellValues(books, lines, template.mapping.language, today, scope), today);
}
