import { isSure, type Finding } from './parsing/finding';
import { nameBlockOf, nameLinesOf, type Line } from './parsing/header';
import { merchantFrom } from './parsing/merchant';
import { spellingOf } from './parsing/spelling';
import { clarity, joined, type Print, type Transcript } from './parsing/transcript';
import { CHAIN_TERMS, isAmong, keyOf } from './parsing/vocabulary';
import { LENSES, type Lens } from './sight/lenses';
import type { Recogniser, Sheet } from './sight/sheet';

/**
 * Reads the lines that name the merchant. Tesseract gives the Turkish letters and a second opinion, and where the two
 * engines differ both look again. Ask again when the looks have grown: a card slip repeats the name.
 */
export async function readName(
  sheet: Sheet,
  transcript: Transcript,
  looks: Transcript[],
): Promise<() => Finding<string>> {
  const { main, spare } = nameLinesOf(nameBlockOf(transcript));
  const readings = new Map<Line, Record<Recogniser, Print[]>>();

  async function look(lines: Line[], recogniser: Recogniser, lens: Lens) {
    for (const line of lines) {
      const prints = readings.get(line) ?? { recognise: [line], recogniseTurkish: [] };
      const parts: Print[] = [];
      for (const cell of line.cells) parts.push(await sheet.spell(cell, recogniser, lens));
      readings.set(line, { ...prints, [recogniser]: [...prints[recogniser], joined(parts, ' ')] });
    }
  }

  function wordsBesides(line: Line): Set<string> {
    // Another look at the same header is no second printing of the name.
    const otherHeaders = looks.filter((other) => other[0] !== transcript[0]).flatMap(nameBlockOf);
    const own = [line, ...otherHeaders].flatMap(({ cells }) => cells);
    const others = looks
      .flat()
      .flatMap(({ cells }) => cells)
      .filter((cell) => !own.includes(cell));
    return new Set(others.flatMap(({ text }) => text.split(/[\s.,/:]/)).map(keyOf));
  }

  const name = () =>
    merchantFrom(
      Array.from(readings, ([line, prints]) =>
        spellingOf(prints.recognise, prints.recogniseTurkish, wordsBesides(line)),
      ),
    );

  // A chain is known by its letters alone.
  const known = merchantFrom(main.map((line) => spellingOf([line], [], new Set())));
  if (main.every((line) => clarity(line) > 0.5) && isAmong(CHAIN_TERMS, keyOf(known.value ?? ''))) return () => known;

  await look(main, 'recogniseTurkish', LENSES.plain);
  if (!isSure(name())) {
    await look(main, 'recognise', LENSES.tall);
    await look(main, 'recognise', LENSES.soft);
    await look(main, 'recogniseTurkish', LENSES.soft);
  }
  if (!isSure(name())) await look(spare, 'recogniseTurkish', LENSES.plain);
  return name;
}
