import type { Day } from '@set-defteri/domain/calendar';
import { datesIn, findDate } from './dates';
import { entriesOf, isTotal, type Role } from './entries';
import { isSure } from './finding';
import { isAddress } from './header';
import type { Evidence } from './interpret';
import { findTotals } from './totals';
import type { Row, Transcript } from './transcript';

const RECEIPT_WORD = /KDV|TOPLAM|TUTAR|F[I1]S ?N[O0]|FATURA|UCRET|TOTAL|V\.D|\d[.,] ?\d\d ?TL|\* ?\d+[.,]\d\d/;
const VAT_SIGN = /K[DO][VUY](?! ?DAH)\b|%/;
const DATE_SIGN = /(?<![A-Z])TAR[I1]|SAAT|[./-]20\d|\d[/-]\d\d[/-]/;
/** A page that shows no sign of a receipt in this many rows is something else. */
const PATIENCE_ROWS = 30;
const WORKINGS: Role[] = ['discount', 'net', 'vat', 'other_tax'];

export const looksLikeReceipt = (rows: Transcript): boolean => rows.some(({ text }) => RECEIPT_WORD.test(text));

export const isSomethingElse = (rows: Transcript): boolean => rows.length >= PATIENCE_ROWS && !looksLikeReceipt(rows);

export const suggestsInvoice = ({ text }: Row): boolean => /FATURA|ETTN|ARSIV|SAYIN/.test(text);

export const lacksSeller = (rows: Transcript): boolean =>
  rows.some(suggestsInvoice) && !rows.some(({ text }) => isAddress(text));

export const showDate = (rows: Transcript): boolean => rows.some((row) => datesIn(row).length > 0);

export const passHeader = (rows: Transcript): boolean => rows.length > 15 || showDate(rows.slice(2));

/** Whether the rows reach the line under the total that says how it was paid. */
export function reachPayment(rows: Transcript): boolean {
  const entries = entriesOf(rows);
  const total = entries.findLastIndex((entry) => isTotal(entry) && entry.figures.length > 0);
  // On an invoice, taxes and discounts lead on to another total.
  const after = total < 0 ? [] : entries.slice(total + 1).filter(({ role }) => !WORKINGS.includes(role));
  return after.length > 2 || after.some(({ role }) => role === 'cash' || role === 'card');
}

export interface Doubts {
  totals: boolean;
  date: boolean;
  /** No VAT has been seen, nor any sign of one. It may lie further down, but looking closer will not find it. */
  vatUnseen: boolean;
}

export function doubtsOf({ looks, code }: Evidence, today: Day): Doubts {
  const { amount, vat, vatLines } = findTotals(looks.map(entriesOf));
  const date = !code?.date && !isSure(findDate(looks, today, vatLines));
  if (code?.totals.vat.value) return { totals: false, date, vatUnseen: false };
  const vatUnseen = vat.value === null && !looks.flat().some(({ text }) => VAT_SIGN.test(text));
  return { totals: !isSure(amount) || (!isSure(vat) && !vatUnseen), date, vatUnseen };
}

export function isSettled(evidence: Evidence, today: Day): boolean {
  const { totals, date } = doubtsOf(evidence, today);
  return isSure(evidence.merchant) && !totals && !date;
}

export const showsMoney = ({ looks, code }: Evidence): boolean =>
  code !== null || looks.flatMap(entriesOf).some(({ role, figures }) => role !== 'unlabelled' && figures.length > 0);

/** The rows that reading again might settle the doubts with. */
export function doubtfulRows(rows: Transcript, { totals, date }: Doubts): Set<Row> {
  const sums = entriesOf(rows).filter(({ role, rate, figures, row }) => {
    if (role === 'irrelevant' || !/\d/.test(row.text)) return false;
    if (role !== 'item' && role !== 'unlabelled') return true;
    return figures.some(({ clarity }) => clarity < 0.9) || (role === 'item' && !rate);
  });
  const dates = rows.filter((row) => datesIn(row).length > 0 || DATE_SIGN.test(row.text));
  return new Set([...(totals ? sums.map(({ row }) => row) : []), ...(date ? dates : [])]);
}
