import { kurus, parseMoney, type Kurus } from '@set-defteri/domain/money';
import { clarityOfDigits, withDigitsMended, type Print } from './transcript';

/** A sum of money on a row. */
export interface Figure {
  amount: Kurus;
  /** What else the same marks may mean, for other evidence to choose from. */
  alternatives: Kurus[];
  clarity: number;
  negative: boolean;
  /** A till prints `*` before its sums, and a card terminal `TL` after them. */
  mark: 'star' | 'currency' | null;
}

const DECIMAL = /(?<!\d[.,/:]?)\d(?:[., ]{0,2}\d){0,11}? ?[.,] ?\d ?\d(?!\d|[.,/:-] ?\d)/;
/** A second star before it would make it the end of a masked card number. */
const STARRED_WITHOUT_COMMA = /(?<=(?:^|\s)\* ?)(?<![*X]\s*\* ?)\d{1,6}[\s:;'-]{0,2}\d\d(?=\s*$)/;
/** Alone at the end of a row, with a gap where the comma wore away. */
const GAPPED = /(?<=[A-Z]\s*\t)\d{1,6} \d\d(?=\s*$)/;
const WHOLE_LIRA = /(?<![\d.,] ?)(?:\d{1,3}(?:\.\d{3})+|\d{1,6})(?:,\d)?(?=[.-]{0,2}\s?(?:TL|TRY|₺)(?![A-Z/]))/;
const FIGURE = new RegExp(
  `(${DECIMAL.source})|(${STARRED_WITHOUT_COMMA.source}|${GAPPED.source})|${WHOLE_LIRA.source}`,
  'g',
);

const digitsOf = (text: string) => kurus(Number(text.replace(/\D/g, '')));

/** Dots and commas are read for one another, so only their places count. */
const isWellFormed = (text: string) =>
  /^(0|[1-9]\d{0,6}|[1-9]\d{0,2}([.,]\d{3})+)[.,]\d\d$/.test(text.replaceAll(' ', ''));

/** The likeliest comes first. A gap may lie inside a number or before it, and a first digit may be a misread star. */
function meaningsOf(number: string, starred: boolean): Kurus[] {
  const tails = Array.from(number.matchAll(/(?<=^|\d +)\d/g), ({ index }) => number.slice(index));
  const afterDot = Array.from(number.matchAll(/(?<=[.,] )\d/g), ({ index }) => number.slice(index));
  const meanings = starred ? tails : [...tails.toReversed(), ...tails.map((tail) => tail.slice(1)), ...afterDot];
  return [...new Set(meanings.filter(isWellFormed).map(digitsOf))];
}

/** The sums of money in a row of plain capitals, from left to right. */
export function figuresIn(row: Print): Figure[] {
  const text = withDigitsMended(row.text);
  return Array.from(text.matchAll(FIGURE)).flatMap(({ 0: number, 1: decimal, 2: withoutComma, index }): Figure[] => {
    const [before, after] = [text.slice(0, index), text.slice(index + number.length)];
    const starred = /([*#+] ?|(^|\s)X)-?$/.test(before);
    const priced = /[₺€$£] ?$/.test(before) || /^[\s.-]*(TL|TRY|USD|EUR|GBP|[₺€$£])/.test(after);
    const whole = parseMoney(number, 'tr');
    const [amount, ...alternatives] = decimal
      ? meaningsOf(decimal, starred)
      : [withoutComma || !whole.ok ? digitsOf(number) : whole.amount];
    if (amount === undefined) return [];

    const wasMended = withoutComma || /[^\dO., ]/.test(row.text.slice(index, index + number.length));
    // `1 250,00 TL` may be a count and a price, or one sum that has lost its dot.
    const isAmbiguous = !starred && /^\d{1,3} \d{3}[.,]/.test(number);
    const isHeadless = /(^|[^A-Z])\.$/.test(before) && /^\d{3}[.,]/.test(number);
    return [
      {
        amount,
        alternatives,
        clarity: clarityOfDigits(row, index, number.length) * (wasMended || isAmbiguous || isHeadless ? 0.6 : 1),
        negative: /(^|[\s*X])- ?\*?$/.test(before) || /^ ?-D?\s*$/.test(after),
        mark: starred ? 'star' : priced ? 'currency' : null,
      },
    ];
  });
}
