import type { Day } from '@set-defteri/domain/calendar';
import type { ReadingOutcome } from '@set-defteri/domain/scans';
import { openPages, UnreadableFile, type Pages } from '../../core/pictures';
import type { Engines } from './engines';
import { doubtsOf, examine, looksLikeReceipt } from './examine';
import { evidenceIn, interpret, type Evidence } from './parsing/interpret';
import { parseInvoiceCode } from './parsing/invoice-code';
import { Photo } from './sight/photo';
import { Sheet } from './sight/sheet';

/** Enough for the small print of an A4 page, or of a long receipt in a wide frame. */
const LONG_SIDE = 3200;

export async function gatherEvidence(engines: Engines, pages: Pages, today: Day): Promise<Evidence> {
  const evidence = evidenceIn(pages.map(({ text }) => text).join('\n'));
  const isSettled = () => evidence.merchant.value !== null && !doubtsOf(evidence, today).any;

  // An invoice has its heading on the first page and its totals on the last.
  for (const page of new Set([pages[0], ...pages.slice(-1)])) {
    const photo = new Photo(await page.draw({ longSide: LONG_SIDE, grey: true }));
    if (page.text)
      evidence.code ??= (await engines.scanQrCodes(photo.pixels)).map(parseInvoiceCode).find(Boolean) ?? null;
    const sheet = isSettled() ? null : await Sheet.on(photo, engines);
    if (sheet) await examine(sheet, evidence, today);
    if (isSettled()) break;
  }
  return evidence;
}

/** Reads a receipt file in this process, which it keeps busy meanwhile. */
export async function readFile(engines: Engines, file: Uint8Array, today: Day): Promise<ReadingOutcome> {
  try {
    const evidence = await gatherEvidence(engines, await openPages(file), today);
    const reading = interpret(evidence, today);
    const isReceipt = reading.amount !== null || looksLikeReceipt(evidence.looks.flat());
    return isReceipt ? { ok: true, reading } : { ok: false, problem: 'not_a_receipt' };
  } catch (error) {
    if (error instanceof UnreadableFile) return { ok: false, problem: error.problem };
    throw error;
  }
}
