import { SURE } from '@set-defteri/domain/scans';
import { NOT_FOUND, type Finding } from './parsing/finding';
import { nameBlockOf, nameLinesOf } from './parsing/header';
import { merchantFrom } from './parsing/merchant';
import { spellingOf } from './parsing/spelling';
import type { Print, Transcript } from './parsing/transcript';
import { LENSES } from './sight/lenses';
import type { Sheet } from './sight/sheet';

/** Tesseract gives the Turkish letters and a second opinion. Where the two engines differ, both look again. */
const ROUNDS = [
  [['recogniseTurkish', LENSES.plain]],
  [
    ['recognise', LENSES.wide],
    ['recognise', LENSES.soft],
    ['recogniseTurkish', LENSES.soft],
  ],
] as const;

/** Reads the lines that name the merchant until the readings agree. */
export async function readName(sheet: Sheet, transcript: Transcript): Promise<Finding<string>> {
  const lines = nameLinesOf(nameBlockOf(transcript)).map((cell) => ({ cell, prints: [cell] as Print[] }));
  let name: Finding<string> = NOT_FOUND;
  for (const round of ROUNDS) {
    for (const { cell, prints } of lines) {
      for (const [engine, lens] of round) prints.push(await sheet.spell(cell, engine, lens));
    }
    name = merchantFrom(lines.map(({ prints }) => spellingOf(prints)));
    if (name.confidence >= SURE) break;
  }
  return name;
}
