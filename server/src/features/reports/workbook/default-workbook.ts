import { spentOn, type Books } from '@set-defteri/domain/books';
import type { Day } from '@set-defteri/domain/calendar';
import { sumOf } from '@set-defteri/domain/money';
import { cellValuesOfLines } from '@set-defteri/domain/templates';
import type { Language } from '@set-defteri/domain/text';
import { buildWorkbook, fillWorkbook, openWorkbook } from '../../../core/workbook';
import { advancesSheet } from './advances-sheet';
import { FIRST_ROW, HEADER_ROW, type Line } from './layout';
import { linesSheet } from './lines-sheet';
import { summarySheet } from './summary-sheet';
import { vatSheet } from './vat-sheet';
import { WORDS } from './words';

/** Our own blank form, filled by the same writer as a company's. */
export function defaultWorkbook(books: Books, lines: Line[], language: Language, today: Day): Uint8Array {
  const report = { books, lines, language, words: WORDS[language], values: cellValuesOfLines(lines, language, today) };
  const expenses = linesSheet(report);
  const [summary, vat] = [summarySheet(report, expenses), vatSheet(report, expenses)];
  const form = buildWorkbook([summary.plan, expenses.plan, vat.plan, advancesSheet(report)]);
  const spent = sumOf(lines, (line) => spentOn(line.expense));

  return fillWorkbook(openWorkbook(form), {
    sheet: expenses.plan.name,
    headerRow: HEADER_ROW,
    startRow: FIRST_ROW,
    lastRow: FIRST_ROW,
    lines,
    columns: expenses.columns,
    cells: [summary, vat].map(({ plan, total }) => ({
      ...total,
      sheet: plan.name,
      kind: 'money',
      value: spent,
      ownFormula: 'verify',
    })),
    ledger: { columns: [expenses.columnOf('amount')], total: spent },
    today,
  });
}
