import { DefaultCategory } from '@set-defteri/domain/categories';
import { kurus } from '@set-defteri/domain/money';
import { vatLine } from '@set-defteri/domain/tax';
import { production } from '@set-defteri/domain/test/production';
import AdmZip from 'adm-zip';
import { mapTemplate } from '../../src/adapters/template-mapper';
import { dumpWorkbook } from '../../src/core/workbook';
import { writeReport } from '../../src/features/reports/workbook';

export const TODAY = '2026-05-15';

/** Books with these expenses, which a report lists in this order where they share a day. */
export function booksWith(expenses, settings = {}) {
  const { books, member } = production(settings);
  expenses.forEach(({ amount, ...fields }, index) => {
    const expense = member.spends(amount, fields);
    books.expenses.set(expense.id, { ...expense, createdAt: expense.createdAt + index });
  });
  return books;
}

/** Odd amounts in every category and at every rate, with refunds, mixed rates and printed VAT among them. */
export const variedExpenses = (count) =>
  Array.from({ length: count }, (_, index) => {
    const amount = kurus(1_011 + ((index * 79_193) % 500_000));
    const fields = {
      amount,
      vatRate: [20, 10, 1][index % 3],
      merchant: `Satıcı ${index + 1}`,
      category: DefaultCategory.options[index % 10],
    };
    const vatLines = [vatLine(kurus(505), 1), vatLine(kurus(amount - 505), 20)];
    if (index % 7 === 1) return { ...fields, vatLines, vatAmount: vatLines[0].vat + vatLines[1].vat };
    if (index % 11 === 2) return { ...fields, kind: 'refund' };
    return index % 13 === 4 ? { ...fields, vatLines: [], vatAmount: 77 } : fields;
  });

/** The report of everything in the books: on a form, by the mapper's own mapping with any corrections, or the default. */
export function reportOf(books, file, corrections = {}) {
  const template = file && { file, mapping: { ...mapTemplate(dumpWorkbook(file)), ...corrections } };
  return writeReport({ books, expenses: books.expenses.values(), language: 'tr', today: TODAY, template });
}

/** A workbook with some parts added, or changed by a function of their text. */
export function edited(file, changes) {
  const zip = new AdmZip(Buffer.from(file));
  const copy = new AdmZip();
  for (const path of new Set([...zip.getEntries().map((entry) => entry.entryName), ...Object.keys(changes)])) {
    const change = changes[path] ?? zip.readFile(path);
    copy.addFile(path, Buffer.from(typeof change === 'function' ? change(zip.readAsText(path)) : change));
  }
  return copy.toBuffer();
}
