import { fold, Language } from '@set-defteri/domain/text';
import { distance } from 'fastest-levenshtein';
import { VOCABULARY, type Meaning } from './vocabulary';

/** A word or a phrase of a title. One that the vocabulary lacks has only its spelling. */
export interface Word {
  spelling: string;
  meaning?: Meaning;
  language?: Language;
}

const KNOWN = new Map<string, Word>();
const STEMS: Record<Language, Set<string>> = { tr: new Set(), en: new Set() };
for (const meaning of Object.keys(VOCABULARY) as Meaning[]) {
  for (const language of Language.options) {
    for (const spelling of fold(VOCABULARY[meaning][language]).match(/\S+/g) ?? []) {
      KNOWN.set(spelling, { spelling, meaning, language });
      for (const stem of spelling.split('-')) STEMS[language].add(stem);
    }
  }
}
const ALL_STEMS = new Set([...STEMS.tr, ...STEMS.en]);

/** Turkish piles up `-li`, a plural, a possessive and a case. */
const ENDINGS: Record<Language, RegExp> = {
  tr: /^(?:l[iu])?(?:l[ae]r)?(?:[sy]?[iu])?(?:n[iu]z|n?[iu]n|n?[dt][ae](?:n|ki)?|[ny]?[ae])?$/,
  en: /^(?:e?s|l?ing)$/,
};
/** `yemek` becomes `yemeği`, and `hesap` becomes `hesabı`. */
const HARDENED: Record<string, string> = { g: 'k', b: 'p', d: 't' };
const SHORTEST_STEM = 3;
/** A shorter word is too easily some other word with a letter more. */
const SHORTEST_INFLECTED = 5;
const SHORTEST_MISSPELT = 5;
const LONGEST_PHRASE = 3;

/** A word as it stands, and without its endings: those of them that the vocabulary has. */
function stemsOf(word: string): string[] {
  const stems = ALL_STEMS.has(word) ? [word] : [];
  if (word.length < SHORTEST_INFLECTED) return stems;
  for (let length = word.length - 1; length >= SHORTEST_STEM; length--) {
    const [stem, ending] = [word.slice(0, length), word.slice(length)];
    const spellings = { tr: [stem, stem.replace(/[gbd]$/, (soft) => HARDENED[soft] ?? soft)], en: [stem] };
    for (const language of Language.options.filter((each) => ENDINGS[each].test(ending)))
      stems.push(...spellings[language].filter((spelling) => STEMS[language].has(spelling)));
  }
  return [...new Set(stems)];
}

const withSwaps = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );

/** Two letters swapped, or one wrong. In a short word that makes another word: `tutan` is not `tutar`. */
const isMisspeltAs = (typed: string, word: string) =>
  word.length >= SHORTEST_MISSPELT &&
  typed[0] === word[0] &&
  (distance(typed, word) === 1
    ? Math.max(typed.length, word.length) > SHORTEST_MISSPELT
    : typed.length === word.length && withSwaps(word).includes(typed));

/** The readings of each known word inside a typed one: `FATURANO` holds two. */
function readingsOf(word: string): string[][] {
  if (stemsOf(word).length > 0 || word.length < SHORTEST_MISSPELT) return [[word, ...stemsOf(word)]];
  for (let split = 3; split <= word.length - 2; split++) {
    const [first, second] = [stemsOf(word.slice(0, split)), stemsOf(word.slice(split))];
    if (first.length > 0 && second.some((stem) => stem.length > 2 || stem === 'no')) return [first, second];
  }
  return [[word, ...[...ALL_STEMS].filter((known) => isMisspeltAs(word, known))]];
}

function spellingsIn(text: string): string[] {
  const spaced = fold(text.normalize('NFKC').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/['’`]/g, '')
    .replace(/n°/g, ' no ')
    .replace(/\+ ?(?:kdv|vat|tax)/, ' gross ')
    .replace(/\bin\s*$/, ' income ')
    .replace(/(?<=ed|paid|bought) on\W*$/, ' date')
    .replace(/\bw\/([ce])\b/, (_, edge) => (edge === 'c' ? 'week commencing' : 'week ending'))
    // K.D.V. and T A R İ H
    .replace(/\b[a-z](?:(?:[./]| )[a-z]\b)+/g, (letters) => letters.replace(/[^a-z]/g, ''));
  return spaced.match(/[a-z]+|\d+|[%#₺$€£]/g) ?? [];
}

function phrasesFrom([first = [], ...rest]: string[][]): string[] {
  return rest.length === 0 ? first : first.flatMap((word) => phrasesFrom(rest).map((tail) => `${word}-${tail}`));
}

/** The words of a text in order, whatever their case, accents and endings. A phrase counts before its parts. */
export function wordsIn(text: string): Word[] {
  const words: Word[] = [];
  const readings = spellingsIn(text).flatMap(readingsOf);
  while (readings.length > 0) {
    let length = Math.min(LONGEST_PHRASE, readings.length);
    const known = () => phrasesFrom(readings.slice(0, length)).flatMap((phrase) => KNOWN.get(phrase) ?? [])[0];
    while (length > 1 && !known()) length--;
    words.push(known() ?? { spelling: readings[0]?.[0] ?? '' });
    readings.splice(0, length);
  }
  return words;
}
