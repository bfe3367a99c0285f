import { fold } from '@set-defteri/domain/text';
import type { Print } from '../parsing/transcript';

interface Letter {
  /** Its column in the recogniser's output. */
  index: number;
  text: string;
  /** Shared by letters that the parsers take for one another, between which doubt is no doubt. */
  shape: string;
}

const shapeOf = (text: string) => fold(text).replace('o', '0').replace(/[il]/, '1').replace(',', '.');

/** The Latin part of the recogniser's dictionary. Its first column is the blank and its last the space. */
export function latinAlphabet(dictionary: string): Letter[] {
  return ['', ...dictionary.replace(/\r?\n$/, '').split(/\r?\n/), ' ']
    .map((entry, index) => ({
      index,
      text: entry.replace(/[！-～]/, (wide) => wide.normalize('NFKC')).replace(/[×※★]/, '*'),
    }))
    .filter(({ text }) => /^[ -~ÇĞİÖŞÜçğıöşü₺€£]?$/.test(text))
    .map((letter) => ({ ...letter, shape: shapeOf(letter.text) }));
}

interface Stroke {
  text: string;
  odds: number;
  first: number;
  last: number;
}

/** The recogniser drops most spaces, but where each letter fell shows the gaps. */
function withSpaces(strokes: Stroke[]): Stroke[] {
  const advances = strokes.map((stroke, at) => {
    const before = strokes[at - 1] ?? stroke;
    return (stroke.first + stroke.last - before.first - before.last) / 2;
  });
  const usual = advances.toSorted((a, b) => a - b).slice(1, Math.ceil(advances.length * 0.85));
  const pitch = usual.reduce((sum, advance) => sum + advance, 0) / usual.length;
  return strokes.flatMap((stroke, at) => {
    const isGap = (advances[at] ?? 0) > 1.55 * pitch + 0.5 && stroke.text !== ' ' && strokes[at - 1]?.text !== ' ';
    return isGap ? [{ ...stroke, text: ' ', odds: 1 }, stroke] : [stroke];
  });
}

/** Takes the likeliest letter at each step along a line, dropping blanks and repeats. */
export function decodeLine(output: Float32Array, columns: number, alphabet: Letter[]): Print {
  const strokes: Stroke[] = [];
  for (let step = 0; step * columns < output.length; step++) {
    const oddsOf = ({ index }: Letter) => output[step * columns + index] ?? 0;
    const { text, shape } = alphabet.reduce((best, letter) => (oddsOf(letter) > oddsOf(best) ? letter : best));
    if (text === '') continue;
    const odds =
      text === ' ' ? 1 : alphabet.reduce((sum, letter) => sum + (letter.shape === shape ? oddsOf(letter) : 0), 0);
    const before = strokes.at(-1);
    if (before?.last === step - 1 && shapeOf(before.text) === shape) {
      Object.assign(before, { last: step }, odds > before.odds && { text, odds });
    } else strokes.push({ text, odds, first: step, last: step });
  }
  const spaced = withSpaces(strokes);
  return { text: spaced.map(({ text }) => text).join(''), odds: spaced.map(({ odds }) => odds) };
}
