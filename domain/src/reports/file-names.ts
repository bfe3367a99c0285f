import type { Expense } from '../books';
import { dayOf, timeOf } from '../calendar';
import { formatMoney } from '../money';
import { grossOf, type ReportLine } from '../templates';
import { fileStem, storable, type Language } from '../text';
import type { Report } from './report';
import { TemplateName } from './template';

const RECEIPTS: Record<Language, string> = { tr: 'Fişler', en: 'Receipts' };

/** A report's two files, named so that they sort by time. */
export function reportFiles({ createdAt }: Pick<Report, 'createdAt'>, projectName: string, language: Language) {
  const time = `${dayOf(createdAt)} ${timeOf(createdAt).replace(':', '.')}`;
  return {
    workbook: {
      name: `${fileStem([time, projectName])}.xlsx`,
      mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    },
    receipts: { name: `${fileStem([time, RECEIPTS[language], projectName])}.zip`, mediaType: 'application/zip' },
  };
}

/** `007 - 2026-05-14 - Kadıköy Büfe - 1.200,00`, padded so that a folder lists the receipts in the report's order. */
export function receiptStem(line: ReportLine<Expense>, lineCount: number, language: Language): string {
  const number = String(line.number).padStart(String(lineCount).length, '0');
  return fileStem([number, line.expense.date, line.expense.merchant, formatMoney(grossOf(line), language)]);
}

/** What a template is called until someone renames it. */
export function templateNameOf(fileName: string): string {
  const stem = fileName.normalize('NFC').replace(/\.\w+$/, '');
  return storable(stem.slice(0, TemplateName.maxLength ?? Infinity)).trim() || 'Excel';
}
