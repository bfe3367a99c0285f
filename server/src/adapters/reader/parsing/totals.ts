import { add, subtract, type Kurus } from '@set-defteri/domain/money';
import type { VatLine } from '@set-defteri/domain/tax';
import { accountsOf, type Account } from './accounts';
import type { Entry } from './entries';
import { CONFIDENCE, NOT_FOUND, type Finding } from './finding';
import type { Row } from './transcript';
import { vatOf } from './vat-splits';
import type { Backing, Source } from './witnesses';

export interface Totals {
  amount: Finding<Kurus>;
  vat: Finding<Kurus>;
  vatLines: VatLine[];
  /** The rows that print the amount. */
  rows: Row[];
}

/** How far the best account must lead any that says otherwise. */
const SAFE_LEAD = 1.5;
const CLEAR = 0.9;
const LABELS: Source[] = ['payable', 'total', 'vat', 'charge'];

const sourcesOf = ({ witnesses }: Backing) =>
  new Set(witnesses.filter(({ source, clarity }) => clarity > 0 && source !== 'nearby').map(({ source }) => source));

/** How many times the sum was read clearly beside its label. */
const clearReadings = ({ witnesses }: Backing) =>
  new Set(witnesses.filter(({ source, clarity }) => LABELS.includes(source) && clarity >= CLEAR).map(({ row }) => row))
    .size;

function amountConfidence({ amount, vat, fit }: Account, standsAlone: boolean): number {
  const sources = sourcesOf(amount);
  const isLabelled = amount.witnesses.some(({ source }) => LABELS.includes(source));
  const fits = Boolean(vat?.amount) && (fit === 'exact' || fit === 'rounding');
  if (sources.size + Number(fits) >= (isLabelled ? 3 : 4)) return CONFIDENCE.confirmed;
  // VAT says nothing of an amount's last digit, and two rows can be misread alike.
  if (sources.size + Number(fits) === 2 && clearReadings(amount) > 0) return CONFIDENCE.clear;
  return standsAlone && clearReadings(amount) > 1 ? CONFIDENCE.clear : CONFIDENCE.likely;
}

function vatConfidence(vat: Backing, { fit }: Account): number {
  const isLabelled = vat.witnesses.some(({ source }) => source !== 'elsewhere');
  if (fit === 'exact' && isLabelled && vat.amount > 0) return CONFIDENCE.confirmed;
  if (sourcesOf(vat).has('vat') && sourcesOf(vat).has('byRate')) return CONFIDENCE.confirmed;
  return fit !== 'none' && clearReadings(vat) > 1 ? CONFIDENCE.clear : CONFIDENCE.likely;
}

/** The printed VAT wins, so the largest line takes any rounding. */
function withVat(lines: VatLine[], vat: Kurus): VatLine[] {
  const largest = lines.toSorted((a, b) => b.vat - a.vat)[0];
  return lines.map((line) => (line === largest ? { ...line, vat: add(line.vat, subtract(vat, vatOf(lines))) } : line));
}

/** Chooses the amount and VAT that most of the document agrees on. Confidence comes from that agreement. */
export function findTotals(looks: Entry[][]): Totals {
  const [best, ...others] = accountsOf(looks).filter(
    ({ amount, fit }) =>
      fit === 'exact' || amount.witnesses.some(({ source }) => source !== 'items' && source !== 'elsewhere'),
  );
  if (!best) return { amount: NOT_FOUND, vat: NOT_FOUND, vatLines: [], rows: [] };

  const leads = (field: 'amount' | 'vat') =>
    others.every((other) => other[field]?.amount === best[field]?.amount || best.score - other.score >= SAFE_LEAD);
  // A card slip or a ticket prints its sum once, with nothing to check it against.
  const standsAlone = !looks.flat().some(({ role }) => role === 'vat' || role === 'item');
  const forAmount = leads('amount') ? amountConfidence(best, standsAlone) : CONFIDENCE.guessed;
  const forVat = best.vat && leads('vat') ? vatConfidence(best.vat, best) : CONFIDENCE.guessed;
  return {
    amount: { value: best.amount.amount, confidence: forAmount },
    vat: best.vat ? { value: best.vat.amount, confidence: Math.min(forVat, forAmount) } : NOT_FOUND,
    vatLines: best.vat ? withVat(best.lines, best.vat.amount) : [],
    rows: best.amount.witnesses.flatMap(({ row }) => row ?? []),
  };
}
