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
const [LEGIBLE, CLEAR, PRISTINE] = [0.7, 0.9, 0.98];
const LABELS: Source[] = ['payable', 'total', 'vat', 'charge', 'nearby'];

const sourcesOf = ({ witnesses }: Backing) =>
  new Set(
    witnesses.filter(({ source, clarity }) => clarity >= LEGIBLE && source !== 'nearby').map(({ source }) => source),
  );

/** How many times the sum was read beside its label, at least this clearly. */
function readings({ witnesses }: Backing, least: number): number {
  const labelled = witnesses.filter(({ source, clarity }) => LABELS.includes(source) && clarity >= least);
  return new Set(labelled.map(({ row }) => row)).size;
}

/** An invoice's plain `Toplam` may come before its VAT, and the rows under it may be cut off or missed. */
function mayBeNet({ amount, fit }: Account, entries: Entry[]): boolean {
  const isPaid = amount.witnesses.some(({ source }) => ['payable', 'payment', 'charge'].includes(source));
  const isTills = entries.some(({ figures }) => figures.at(-1)?.mark === 'star');
  const isTaxed = entries.some(({ role, rate }) => role === 'vat' || rate);
  return isTaxed && !isPaid && !isTills && (fit === 'none' || fit === 'derived');
}

function amountConfidence({ amount, vat, fit }: Account, standsAlone: boolean): number {
  const fits = Boolean(vat?.amount) && (fit === 'exact' || fit === 'rounding');
  const agreeing = sourcesOf(amount).size + Number(fits);
  if (agreeing > 2 && amount.witnesses.some(({ clarity }) => clarity >= CLEAR)) return CONFIDENCE.confirmed;
  // VAT says nothing of an amount's last digit, and two rows can be misread alike.
  if (agreeing === 2 && (readings(amount, PRISTINE) > 0 || readings(amount, CLEAR) > 1)) return CONFIDENCE.clear;
  const isSteady = readings(amount, CLEAR) > 1 || readings(amount, LEGIBLE) > 2;
  return standsAlone && isSteady ? CONFIDENCE.clear : CONFIDENCE.likely;
}

function vatConfidence(vat: Backing, { fit }: Account): number {
  const isLabelled = vat.witnesses.some(({ source }) => source !== 'elsewhere');
  if (fit === 'exact' && isLabelled && vat.amount > 0) return CONFIDENCE.confirmed;
  if (sourcesOf(vat).has('vat') && sourcesOf(vat).has('byRate')) return CONFIDENCE.confirmed;
  return fit !== 'none' && readings(vat, CLEAR) > 1 ? CONFIDENCE.clear : CONFIDENCE.likely;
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

  // With withholding or an earlier balance, what is paid is not what the VAT belongs to. A person must look.
  const payable = others.find(({ amount }) =>
    amount.witnesses.some(({ source, clarity }) => source === 'payable' && clarity >= LEGIBLE),
  );
  if (payable && best.vat && !sourcesOf(best.amount).has('payable') && !sourcesOf(best.amount).has('payment')) {
    const doubtful = ({ amount }: Backing) => ({ value: amount, confidence: CONFIDENCE.likely });
    return { amount: doubtful(payable.amount), vat: doubtful(best.vat), vatLines: [], rows: [] };
  }

  const leads = (field: 'amount' | 'vat') =>
    others.every((other) => other[field]?.amount === best[field]?.amount || best.score - other.score >= SAFE_LEAD);
  // A card slip or a ticket prints its sum once, with nothing to check it against.
  const standsAlone = !looks.flat().some(({ role }) => role === 'vat' || role === 'item');
  // However many rows agree, they may share a fault, and the printed VAT may fit another amount.
  const isContradicted =
    best.fit !== 'exact' &&
    best.fit !== 'rounding' &&
    others.some(
      ({ amount, vat, fit }) =>
        fit === 'exact' &&
        amount !== best.amount &&
        vat?.amount &&
        vat.witnesses.some(({ source }) => source === 'vat'),
    );
  const isDoubtful = isContradicted || mayBeNet(best, looks.flat());
  const forAmount = leads('amount') && !isDoubtful ? amountConfidence(best, standsAlone) : CONFIDENCE.guessed;
  const forVat = best.vat && leads('vat') ? vatConfidence(best.vat, best) : CONFIDENCE.guessed;
  return {
    amount: { value: best.amount.amount, confidence: forAmount },
    vat: best.vat ? { value: best.vat.amount, confidence: Math.min(forVat, forAmount) } : NOT_FOUND,
    vatLines: best.vat ? withVat(best.lines, best.vat.amount) : [],
    rows: best.amount.witnesses.flatMap(({ row }) => row ?? []),
  };
}
