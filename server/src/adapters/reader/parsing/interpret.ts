import type { Day } from '@set-defteri/domain/calendar';
import { ZERO } from '@set-defteri/domain/money';
import type { Reading } from '@set-defteri/domain/scans';
import { vatLine } from '@set-defteri/domain/tax';
import { withoutBackground } from './background';
import { withoutBuyer } from './buyer';
import { findCategory } from './category';
import { findCurrency } from './currency';
import { findDate } from './dates';
import { entriesOf, type Entry } from './entries';
import { CONFIDENCE, type Finding } from './finding';
import { nameBlockOf, nameLinesOf } from './header';
import type { InvoiceCode } from './invoice-code';
import { merchantFrom } from './merchant';
import { findParticulars, isBareCardSlip } from './particulars';
import { spellingOf } from './spelling';
import { findTotals, type Totals } from './totals';
import { transcriptOf, type Transcript } from './transcript';

/** All that has been seen of a document. */
export interface Evidence {
  looks: Transcript[];
  merchant: Finding<string>;
  code: InvoiceCode | null;
}

/** The evidence of text that needed no reading. It counts as two looks that agree, since it cannot be misread. */
export function evidenceIn(text: string): Evidence {
  const transcript = transcriptOf(text);
  const merchant = merchantFrom(
    nameLinesOf(nameBlockOf(transcript)).main.map((line) => spellingOf([line], [line], new Set())),
  );
  return { looks: transcript.length > 0 ? [transcript, transcriptOf(text)] : [], merchant, code: null };
}

/** The code cannot be misread, but some leave the VAT out or get it wrong. */
function better(coded: Totals, printed: Totals): Totals {
  const printAddsVat = printed.amount.value === coded.amount.value && printed.vat.confidence > coded.vat.confidence;
  return printAddsVat && coded.amount.confidence === CONFIDENCE.confirmed
    ? { ...printed, amount: coded.amount }
    : coded;
}

/** A card slip is no tax document, so it carries no VAT. */
function printedTotals(looks: Entry[][]): Totals {
  const totals = findTotals(looks);
  const { value, confidence } = totals.amount;
  if (value === null || totals.vat.value !== null || !isBareCardSlip(looks.flat())) return totals;
  return { ...totals, vat: { value: ZERO, confidence }, vatLines: [vatLine(value, 0)] };
}

export function interpret({ looks, merchant, code }: Evidence, today: Day): Reading {
  const entries = looks.map(entriesOf);
  const printed = printedTotals(entries);
  const { amount, vat, vatLines } = code ? better(code.totals, printed) : printed;
  const date = code?.date ? { value: code.date, confidence: CONFIDENCE.confirmed } : findDate(looks, today, vatLines);
  const names = [merchant.value, ...looks.flatMap(nameBlockOf).map(({ text }) => text)].join('\n');
  const category = findCategory(names, looks.map(withoutBackground).map(withoutBuyer).map(entriesOf), vatLines);
  const particulars = findParticulars(looks, entries.flat());
  const currency = code?.currency ?? findCurrency(looks.flat(), printed.rows);
  // A sum in an unknown currency is never sure.
  const ceiling = currency ? 1 : CONFIDENCE.likely;

  return {
    amount: amount.value,
    vatRate: vatLines.length === 1 ? (vatLines[0]?.rate ?? null) : null,
    vatAmount: vat.value,
    vatLines,
    merchant: merchant.value,
    category: category.value,
    date: date.value,
    currency: currency ?? 'TRY',
    kind: code?.kind ?? particulars.kind,
    documentType: code && particulars.documentType !== 'info_slip' ? 'invoice' : particulars.documentType,
    documentNumber: code?.documentNumber ?? particulars.documentNumber,
    sellerTaxId: code?.sellerTaxId ?? particulars.sellerTaxId,
    ettn: code?.ettn ?? particulars.ettn,
    payment: particulars.payment,
    confidence: {
      amount: Math.min(amount.confidence, ceiling),
      vatAmount: Math.min(vat.confidence, ceiling),
      date: date.confidence,
      merchant: merchant.confidence,
      category: category.confidence,
    },
  };
}
