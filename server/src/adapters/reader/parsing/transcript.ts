import { fold } from '@set-defteri/domain/text';

/** Text as an engine read it, with its confidence in each character. */
export interface Print {
  text: string;
  odds: number[];
}

/** Where text would lie on flat paper, counted in line heights. */
export interface Place {
  left: number;
  right: number;
  level: number;
  height: number;
}

export interface Cell extends Print {
  place: Place;
}

/** One printed row. Its text is in plain capitals, with a tab between cells. */
export interface Row extends Print {
  cells: Cell[];
}

/** One look at a document, from the top. Several looks may share rows, and a shared row counts once. */
export type Transcript = readonly Row[];

/** Capitals without accents, character for character. */
export const plain = (text: string): string =>
  text.replace(/[^\t -~]/g, (letter) => fold(letter).toUpperCase()[0] ?? ' ').toUpperCase();

const LETTER_FOR: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B', $: 'S', '!': 'I' };

export const digitsAsLetters = (text: string): string => text.replace(/[0158$!]/g, (digit) => LETTER_FOR[digit] ?? '');

/** Only the words, run together, since spaces are not read reliably: `T0PL AM *5,00` gives TOPLAM. */
export const lettersOf = (text: string): string =>
  plain(text)
    .replace(/(?<=[A-Z])[0158$!](?![\d.,])|(?<![\d.,%X])[0158$!](?=[A-Z]{2})/g, digitsAsLetters)
    .replace(/X(?=-?\d)|(?<=[\d\s])(TL|TRY)\b|[^A-Z]/g, '');

/** Gives one form to the capitals that worn print makes alike. */
export const blurred = (letters: string): string =>
  letters.replace(/[CDQ]/g, 'O').replace(/[UY]/g, 'V').replace(/[HN]/g, 'M').replace(/F/g, 'P').replace(/I/g, 'T');

const DIGIT_FOR: Record<string, string> = { O: '0', C: '0', D: '0', Q: '0', I: '1', '!': '1', S: '5', B: '8', Z: '2' };

/** Mends numbers in which letters were read for digits, as in `1O,5O`. The length stays. */
export const withDigitsMended = (text: string): string =>
  text.replace(/(?<![A-WYZ])[\dOCDQI!SBZ]+(?:[.,/-] ?[\dOCDQI!SBZ]+)*(?=TL|[^A-Z\d]|$)/g, (number) =>
    /\d/.test(number) ? number.replace(/[A-Z!]/g, (letter) => DIGIT_FOR[letter] ?? letter) : number,
  );

export const joined = (prints: Print[], separator: ' ' | '\t'): Print => ({
  text: prints.map(({ text }) => text).join(separator),
  odds: prints.flatMap(({ odds }) => [...odds, 1]).slice(0, -1),
});

export function rowOf(cells: Cell[]): Row {
  const { text, odds } = joined(cells, '\t');
  return { cells, text: plain(text), odds };
}

/** The odds of the most doubtful character in a stretch. */
export const clarity = ({ odds }: Print, start = 0, length = odds.length): number =>
  Math.min(1, ...odds.slice(start, start + length));

/** The same for a sum or a date, where doubt about a mark between the digits changes nothing. */
export const clarityOfDigits = ({ text, odds }: Print, start: number, length: number): number =>
  clarity({ text, odds: odds.map((each, at) => (/[.,/-]/.test(text.charAt(at)) ? 1 : each)) }, start, length);

const LONGEST_ROW = 300;
const MOST_ROWS = 2000;

/** Text that needed no reading, such as a PDF's own. */
export function transcriptOf(text: string): Transcript {
  const lines = text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim().normalize().slice(0, LONGEST_ROW));
  return lines
    .filter(Boolean)
    .slice(0, MOST_ROWS)
    .map((line, level) =>
      rowOf([{ text: line, odds: Array<number>(line.length).fill(1), place: { left: 0, right: 1, level, height: 1 } }]),
    );
}
