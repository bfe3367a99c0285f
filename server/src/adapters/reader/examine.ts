import type { Day } from '@set-defteri/domain/calendar';
import { CONFIDENCE, isSure, type Finding } from './parsing/finding';
import type { Evidence } from './parsing/interpret';
import { invoiceCodeAmong } from './parsing/invoice-code';
import {
  doubtfulRows,
  doubtsOf,
  isSettled,
  isSomethingElse,
  lacksSeller,
  passHeader,
  reachPayment,
  showDate,
  suggestsInvoice,
} from './parsing/progress';
import type { Row, Transcript } from './parsing/transcript';
import { readName } from './read-name';
import { LENSES, type Lens } from './sight/lenses';
import type { Sheet } from './sight/sheet';

/** Adds what a sheet shows to the evidence. It reads cheaply first, and looks again only while something is in doubt. */
export async function examine(sheet: Sheet, evidence: Evidence, today: Day): Promise<void> {
  let codes: string[] | undefined;

  async function scanCode() {
    codes ??= await sheet.qrCodes();
    evidence.code ??= invoiceCodeAmong(codes);
  }

  /** Leaves the source open, so that reading can go on later. */
  async function readOn(source: AsyncIterator<Row>, rows: Row[], isEnough: () => boolean) {
    while (!isEnough()) {
      const next = await source.next();
      if (next.done) return;
      rows.push(next.value);
      if (suggestsInvoice(next.value)) await scanCode();
    }
  }

  async function rereadDoubtful(rows: Transcript, lens: Lens) {
    const doubtful = doubtfulRows(rows, doubtsOf(evidence, today));
    const look: Row[] = [];
    for (const row of rows) look.push(doubtful.has(row) ? await sheet.reread(row, lens) : row);
    if (doubtful.size > 0) evidence.looks.push(look);
  }

  function offerName(name: Finding<string>) {
    if (name.confidence > evidence.merchant.confidence) evidence.merchant = name;
  }

  function figuresAreSure({ wantingVat } = { wantingVat: false }): boolean {
    const { totals, date, vatUnseen } = doubtsOf(evidence, today);
    return !totals && !date && !(wantingVat && vatUnseen);
  }

  const first: Row[] = [];
  const source = sheet.rows(LENSES.quick);
  evidence.looks.push(first);
  await readOn(source, first, () => reachPayment(first) || isSomethingElse(first));
  if (isSomethingElse(first)) return;
  const name = isSure(evidence.merchant) ? () => evidence.merchant : await readName(sheet, first, evidence.looks);
  await rereadDoubtful(first, LENSES.tall);
  // A card slip under the receipt repeats the amount, the date and the name.
  await readOn(source, first, () => isSure(name()) && figuresAreSure({ wantingVat: true }));
  // An invoice always prints its seller's address. Where none was seen, the name may have been missed with it.
  offerName(lacksSeller(first) ? { ...name(), confidence: CONFIDENCE.guessed } : name());
  if (!figuresAreSure()) await scanCode();
  await rereadDoubtful(first, LENSES.soft);
  if (isSettled(evidence, today)) return;

  const second: Row[] = [];
  evidence.looks.push(second);
  await readOn(
    sheet.closerRows(LENSES.plain),
    second,
    () => passHeader(second) && (figuresAreSure() || (reachPayment(second) && showDate(second))),
  );
  if (!isSure(evidence.merchant)) offerName((await readName(sheet, second, evidence.looks))());
  await rereadDoubtful(second, LENSES.soft);
}
