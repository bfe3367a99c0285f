import type { Expense, ReceiptMediaType } from '../books';
import { formatMoney, type Currency } from '../money';
import { RECEIPT_FILE_TYPES } from '../receipts';
import { fileStem, type Language } from '../text';

type Named = Pick<Expense, 'id' | 'date' | 'merchant' | 'amount'> & { mediaType: ReceiptMediaType; spender: string };

/** `2026-05-14 - Kadıköy Büfe - 1.200,00 TRY - Ayşe Kaya - 9f3a1c.jpg`, which sorts by day and can be searched for. */
export function backupFileName(expense: Named, currency: Currency, language: Language): string {
  const { id, date, merchant, amount, spender, mediaType } = expense;
  const name = fileStem([date, merchant, `${formatMoney(amount, language)} ${currency}`, spender, id.slice(-6)]);
  return `${name}.${RECEIPT_FILE_TYPES[mediaType].extension}`;
}
