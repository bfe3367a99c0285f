import type { ExpenseFields } from '../books';
import type { Day } from '../calendar';
import type { CategoryKey } from '../categories';
import type { Kurus } from '../money';
import { taxLawOn, vatLine } from '../tax';

/** A typed purchase at one VAT rate, with everything else left at its default. */
export function plainExpense(amount: Kurus, vatRate: number, category: CategoryKey, date: Day): ExpenseFields {
  const line = vatLine(amount, vatRate);
  return {
    amount,
    vatAmount: line.vat,
    vatLines: [line],
    merchant: '',
    category,
    date,
    note: '',
    paidFrom: 'pocket',
    advanceId: null,
    kind: 'purchase',
    documentType: 'receipt',
    documentNumber: '',
    sellerTaxId: '',
    ettn: '',
    episodeId: null,
    departmentId: null,
    receipt: null,
    source: 'manual',
    scannedAmount: null,
  };
}

/** Null where rates are mixed. */
export const singleVatRate = ({ vatLines: [first, second] }: Pick<ExpenseFields, 'vatLines'>): number | null =>
  first && !second ? first.rate : null;

/** Any rate is allowed; one that the law did not have on that day is flagged for review. */
export const hasOddVatRate = ({ vatLines, date }: Pick<ExpenseFields, 'vatLines' | 'date'>): boolean =>
  vatLines.some(({ rate }) => !taxLawOn(date).vatRates.includes(rate));
