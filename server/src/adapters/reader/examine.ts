import type { Day } from '@set-defteri/domain/calendar';
import { SURE } from '@set-defteri/domain/scans';
import { datesIn, findDate } from './parsing/dates';
import { entriesOf, isTotal } from './parsing/entries';
import type { Evidence } from './parsing/interpret';
import { parseInvoiceCode } from './parsing/invoice-code';
import { findTotals } from './parsing/totals';
import type { Row, Transcript } from './parsing/transcript';
import { readName } from './read-name';
import { LENSES, type Lens } from './sight/lenses';
import type { Sheet } from './sight/sheet';

const RECEIPT_WORD = /KDV|TOPLAM|TUTAR|F[I1]S ?N[O0]|FATURA|UCRET|TOTAL|V\.D|\d[.,] ?\d\d ?TL|\* ?\d+[.,]\d\d/;
const INVOICE_WORD = /FATURA|ETTN|ARSIV|SAYIN/;
/** A page that shows no sign of a receipt in this many rows is something else. */
const PATIENCE_ROWS = 45;

export const looksLikeReceipt = (rows: Transcript): boolean => rows.some(({ text }) => RECEIPT_WORD.test(text));

/** Which of the fields that more reading could settle are still in doubt. */
export function doubtsOf({ looks, code }: Evidence, today: Day) {
  const { amount, vat } = code?.totals.vat.value ? code.totals : findTotals(looks.map(entriesOf));
  const printsNoVat = vat.value === null && !looks.flat().some(({ text }) => /K[DO][VUY]\b|%/.test(text));
  const totals = !code?.totals.vat.value && (amount.confidence < SURE || (vat.confidence < SURE && !printsNoVat));
  const date = !code?.date && findDate(looks, today).confidence < SURE;
  return { totals, date, any: totals || date };
}

/** Whether the rows reach the line under the total that says how it was paid. */
function reachPayment(rows: Transcript): boolean {
  const entries = entriesOf(rows);
  const total = entries.findLastIndex((entry) => isTotal(entry) && entry.figures.length > 0);
  const after = total < 0 ? [] : entries.slice(total + 1);
  return after.length > 2 || after.some(({ role }) => role === 'cash' || role === 'card');
}

/** Adds what a sheet shows to the evidence. It reads cheaply first, and looks again only while something is in doubt. */
export async function examine(sheet: Sheet, evidence: Evidence, today: Day): Promise<void> {
  const doubts = () => doubtsOf(evidence, today);
  let codes: string[] | undefined;

  async function scanCode() {
    codes ??= await sheet.qrCodes();
    evidence.code ??= codes.map(parseInvoiceCode).find(Boolean) ?? null;
  }

  /** Leaves the source open, so that reading can go on later. */
  async function readOn(source: AsyncIterator<Row>, rows: Row[], isEnough: () => boolean) {
    while (!isEnough()) {
      const next = await source.next();
      if (next.done) return;
      rows.push(next.value);
      if (INVOICE_WORD.test(next.value.text)) await scanCode();
    }
  }

  async function rereadDoubtful(rows: Transcript, lens: Lens) {
    const { totals, date } = doubts();
    const sums = entriesOf(rows).filter(({ role, figures }) =>
      role === 'item' || role === 'unlabelled' ? figures.some(({ clarity }) => clarity < 0.9) : role !== 'irrelevant',
    );
    const doubtful = new Set([
      ...(totals ? sums.map(({ row }) => row).filter(({ text }) => /\d/.test(text)) : []),
      ...(date ? rows.filter((row) => datesIn(row).length > 0 || /TARI|[./-]20\d\d/.test(row.text)) : []),
    ]);
    const look: Row[] = [];
    for (const row of rows) look.push(doubtful.has(row) ? await sheet.reread(row, lens) : row);
    if (doubtful.size > 0) evidence.looks.push(look);
  }

  async function improveName(rows: Transcript) {
    const name = evidence.merchant.confidence < SURE ? await readName(sheet, rows) : evidence.merchant;
    if (name.confidence > evidence.merchant.confidence) evidence.merchant = name;
  }

  const first: Row[] = [];
  const source = sheet.rows(LENSES.quick);
  evidence.looks.push(first);
  await readOn(source, first, () => reachPayment(first) || (first.length >= PATIENCE_ROWS && !looksLikeReceipt(first)));
  if (first.length >= PATIENCE_ROWS && !looksLikeReceipt(first)) return;
  await improveName(first);
  await rereadDoubtful(first, LENSES.wide);
  // A card slip under the receipt repeats the amount and the date.
  await readOn(source, first, () => !doubts().any);
  if (doubts().any) await scanCode();
  await rereadDoubtful(first, LENSES.soft);
  if (!doubts().any && evidence.merchant.confidence >= SURE) return;

  const second: Row[] = [];
  const pastHeader = () => second.some((row, index) => index > 1 && (index > 15 || datesIn(row).length > 0));
  evidence.looks.push(second);
  await readOn(sheet.closerRows(LENSES.plain), second, () => pastHeader() && !doubts().any);
  await improveName(second);
  await rereadDoubtful(second, LENSES.soft);
}
