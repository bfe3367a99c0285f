import type { Expense } from '@set-defteri/domain/books';
import { receiptStem } from '@set-defteri/domain/reports';
import type { ReportLine } from '@set-defteri/domain/templates';
import type { Language } from '@set-defteri/domain/text';

// Expenses change and are renumbered after a report is made, so it keeps a list of which file stood behind each line.

interface ListedReceipt {
  stem: string;
  expenseId: string;
  hash: string;
}

export const receiptListKeyOf = (fileKey: string): string => `${fileKey}.receipts.jsonl`;

export function receiptListOf(lines: ReportLine<Expense>[], language: Language): Uint8Array {
  const listed = lines.flatMap((line): ListedReceipt[] => {
    const { id: expenseId, receipt } = line.expense;
    return receipt ? [{ stem: receiptStem(line, lines.length, language), expenseId, hash: receipt.hash }] : [];
  });
  return Buffer.from(listed.map((receipt) => JSON.stringify(receipt)).join('\n'));
}

export function* receiptsIn(list: string): Generator<ListedReceipt> {
  for (const [line] of list.matchAll(/[^\n]+/g)) yield JSON.parse(line);
}
