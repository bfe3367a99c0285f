import { fold, Language } from '@set-defteri/domain/text';
import { distance } from 'fastest-levenshtein';
import { VOCABULARY, type Meaning } from './vocabulary';

interface Entry {
  meaning: Meaning;
  language: Language;
}

/** What a title or a label says. */
export interface Sense {
  meanings: Set<Meaning>;
  /** One for each word that was understood. */
  languages: Language[];
  numbers: number[];
  unknownWords: number;
}

const ENTRIES = new Map<string, Entry>();
for (const meaning of Object.keys(VOCABULARY) as Meaning[]) {
  for (const language of Language.options) {
    for (const word of fold(VOCABULARY[meaning][language]).match(/\S+/g) ?? [])
      ENTRIES.set(word, { meaning, language });
  }
}
const WORDS = new Set([...ENTRIES.keys()].flatMap((phrase) => phrase.split('-')));

/** The plural, possessive and case endings that Turkish titles take, and the English plural. */
const ENDING = /^(?:s|(?:l[ae]r)?(?:[sy]?[iu])?(?:n[iu]z|n?[iu]n|n?[dt][ae]n?)?)$/;
const SHORTEST_STEM = 4;
const SHORTEST_MISSPELT = 5;
const LONGEST_PHRASE = 3;

/** A word as it stands, and without its endings: those of them that the vocabulary has. */
function stemsOf(word: string): string[] {
  const stems = WORDS.has(word) ? [word] : [];
  for (let length = word.length - 1; length >= SHORTEST_STEM; length--) {
    if (WORDS.has(word.slice(0, length)) && ENDING.test(word.slice(length))) stems.push(word.slice(0, length));
  }
  return stems;
}

const sortedLetters = (word: string) => word.split('').sort().join('');

/** One letter wrong, or two swapped. */
const isMisspeltAs = (typed: string, word: string) =>
  word.length >= SHORTEST_MISSPELT &&
  typed[0] === word[0] &&
  (distance(typed, word) === 1 || (distance(typed, word) === 2 && sortedLetters(typed) === sortedLetters(word)));

/** The readings of each known word inside a typed one: `FATURANO` holds two. */
function readingsOf(word: string): string[][] {
  if (stemsOf(word).length > 0 || word.length < SHORTEST_MISSPELT) return [[word, ...stemsOf(word)]];
  for (let split = 3; split <= word.length - 2; split++) {
    const [first, second] = [stemsOf(word.slice(0, split)), stemsOf(word.slice(split))];
    if (first.length > 0 && second.some((stem) => stem.length > 2 || stem === 'no')) return [first, second];
  }
  return [[word, ...[...WORDS].filter((known) => isMisspeltAs(word, known))]];
}

function wordsIn(text: string): string[] {
  const spaced = fold(text.normalize('NFKC').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/['’`]/g, '')
    .replace(/n°/g, ' no ')
    .replace(/\+ ?(?:kdv|vat|tax)/, ' gross ')
    .replace(/\bin\s*$/, ' income ')
    .replace(/\bw\/([ce])\b/, (_, edge) => (edge === 'c' ? 'week commencing' : 'week ending'))
    // K.D.V. and T A R İ H
    .replace(/\b[a-z](?:(?:[./]| )[a-z]\b)+/g, (letters) => letters.replace(/[^a-z]/g, ''));
  return spaced.match(/[a-z]+|\d+|[%#₺$€£]/g) ?? [];
}

function phrasesFrom([first = [], ...rest]: string[][]): string[] {
  return rest.length === 0 ? first : first.flatMap((word) => phrasesFrom(rest).map((tail) => `${word}-${tail}`));
}

export function senseOf(text: string): Sense {
  const sense: Sense = { meanings: new Set(), languages: [], numbers: [], unknownWords: 0 };
  const words = wordsIn(text).flatMap(readingsOf);
  while (words.length > 0) {
    let length = Math.min(LONGEST_PHRASE, words.length);
    const known = () => phrasesFrom(words.slice(0, length)).find((phrase) => ENTRIES.has(phrase));
    while (length > 1 && !known()) length--;
    const entry = ENTRIES.get(known() ?? '');
    const number = Number(words.splice(0, length)[0]?.[0]);
    if (entry) {
      sense.meanings.add(entry.meaning);
      sense.languages.push(entry.language);
    } else if (Number.isFinite(number)) sense.numbers.push(number);
    else sense.unknownWords++;
  }
  // `KDV dahil` is the gross amount, and `Receipt included` is not.
  const isAboutMoney = sense.meanings.size === 1 || says(sense, 'vat', 'amount', 'total', 'price');
  if (isAboutMoney && sense.meanings.delete('included')) sense.meanings.add('gross');
  return sense;
}

export const says = ({ meanings }: Sense, ...anyOf: Meaning[]): boolean =>
  anyOf.some((meaning) => meanings.has(meaning));

/** Every item must be said. An item that is a list needs any one of its meanings. */
export type Pattern = (Meaning | Meaning[])[];

export const fits = (sense: Sense, pattern: Pattern): boolean => pattern.every((item) => says(sense, ...[item].flat()));
