import type { ExpenseFields } from '../books';
import type { Day } from '../calendar';
import { ZERO, type Currency } from '../money';
import { vatWithin } from '../tax';
import { ScannedField, SURE, type Reading } from './reading';

export const isForeign = (reading: Reading, currency: Currency): boolean => reading.currency !== currency;

/** A line with no amount yet, whose VAT follows whatever is typed. */
const rateAlone = (rate: number): Partial<ExpenseFields> => ({ vatLines: [{ rate, amount: ZERO, vat: ZERO }] });

function figuresOf({ amount, vatAmount, vatRate, vatLines }: Reading): Partial<ExpenseFields> {
  if (!amount) return vatRate === null ? {} : rateAlone(vatRate);
  const total = { amount, scannedAmount: amount };
  if (vatRate === null) return vatAmount === null ? total : { ...total, vatAmount, vatLines };
  const vat = vatAmount ?? vatWithin(amount, vatRate);
  return { ...total, vatAmount: vat, vatLines: [{ rate: vatRate, amount, vat }] };
}

/** What a reading fills in. Figures in another currency than the project's are left for the person to type. */
export const prefill = (reading: Reading, currency: Currency): Partial<ExpenseFields> => ({
  ...(isForeign(reading, currency) ? rateAlone(reading.vatRate ?? 0) : figuresOf(reading)),
  ...(reading.date && { date: reading.date }),
  merchant: reading.merchant ?? '',
  category: reading.category,
  kind: reading.kind,
  documentType: reading.documentType,
  documentNumber: reading.documentNumber ?? '',
  sellerTaxId: reading.sellerTaxId ?? '',
  ettn: reading.ettn ?? '',
});

/** The fields that a person must check. */
export function unsureFields(reading: Reading, currency: Currency, today: Day): ScannedField[] {
  const foreign = isForeign(reading, currency);
  const doubted: Partial<Record<ScannedField, boolean>> = {
    amount: foreign,
    vatAmount: foreign || reading.amount === null,
    date: reading.date !== null && reading.date > today,
  };
  return ScannedField.options.filter(
    (field) => doubted[field] || reading[field] === null || reading.confidence[field] < SURE,
  );
}
