import type { Day } from '@set-defteri/domain/calendar';
import type { ReadingOutcome } from '@set-defteri/domain/scans';
import { openPages, UnreadableFile, type Pages } from '../../core/pictures';
import type { Engines } from './engines';
import { examine } from './examine';
import { evidenceIn, interpret, type Evidence } from './parsing/interpret';
import { invoiceCodeAmong } from './parsing/invoice-code';
import { isSettled, isSomethingElse, looksLikeReceipt, showsMoney } from './parsing/progress';
import { Photo } from './sight/photo';
import { Sheet } from './sight/sheet';

/** Enough for the small print of an A4 page, or of a long receipt in a wide frame. */
const LONG_SIDE = 3200;

async function examinePhoto(engines: Engines, photo: Photo, known: Evidence, today: Day): Promise<Evidence> {
  let evidence = known;
  for (const effort of ['glance', 'stare'] as const) {
    const sheet = await Sheet.on(photo, engines, effort);
    if (!sheet) continue;
    // A glance that found no sum may have been caught by something else on the table, so what it read is dropped.
    evidence = { ...known, looks: [...known.looks] };
    await examine(sheet, evidence, today);
    if (showsMoney(evidence) || isSomethingElse(evidence.looks[0] ?? [])) break;
  }
  return evidence;
}

export async function gatherEvidence(engines: Engines, pages: Pages, today: Day): Promise<Evidence> {
  let evidence = evidenceIn(pages.map(({ text }) => text).join('\n'));
  // An invoice has its heading on the first page and its totals on the last.
  for (const page of new Set([pages[0], ...pages.slice(-1)])) {
    const photo = new Photo(await page.draw({ longSide: LONG_SIDE, grey: true }));
    if (page.text) evidence.code ??= invoiceCodeAmong(await engines.scanQrCodes(photo.pixels));
    if (!isSettled(evidence, today)) evidence = await examinePhoto(engines, photo, evidence, today);
    if (isSettled(evidence, today)) break;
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
