import { lowerCase } from '@set-defteri/domain/text';
import { distance } from 'fastest-levenshtein';
import { CONFIDENCE, NOT_FOUND, type Finding } from './finding';
import { ADDRESS_WORD } from './header';
import { blurred, clarity, plain, type Print } from './transcript';
import {
  capitalised,
  CHAIN_TERMS,
  GENERIC_TERMS,
  isAmong,
  keyOf,
  LEGAL_TERMS,
  WORD_TERMS,
  type Term,
} from './vocabulary';

const LONGEST_NAME = 72;
const WORD = /(?<!\p{L})A[. ]+[SŞ](?!\p{L})|[\p{L}\d]+(?:[-&'][\p{L}\d]+)*|&/gu;
const COMPANY_FORM = /^(AS$|LTD|LIMITED|ANONIM)/;

interface Word extends Term {
  agreed: boolean;
}

const keyOfAll = (words: Word[]) => words.map(({ key }) => key).join('');

/** Many tills print I for İ. Vowel harmony tells them apart: ı keeps company with a and ı. */
function inTitleCase(word: string): string {
  if (!/[AEIOU]/.test(plain(word)) || /\d/.test(word)) return word;
  const dotted = word.replace(/I/g, (_, at: number) => {
    const neighbour = /[AEİOÖUÜ](?=[^AEİOÖUÜ]*$)/.exec(word.slice(0, at)) ?? /[AEİOÖUÜ]/.exec(word);
    return neighbour?.[0] === 'A' || (!neighbour && /I.*I/.test(word)) ? 'I' : 'İ';
  });
  return dotted.replace(/[^-&]+/g, (part) => capitalised(lowerCase(part, 'tr')));
}

type Likeness = (known: string, read: string) => boolean;

const isSame: Likeness = (known, read) => known === read;
const looksAlike: Likeness = (known, read) =>
  read.length > 3 && known.length === read.length && blurred(known) === blurred(read);
const isNear: Likeness = (known, read) => distance(known, read) <= read.length / 6 && !read.includes(known);

const lacksOneLetter: Likeness = (known, read) =>
  read.length > 4 && known.length === read.length + 1 && distance(known, read) === 1;

function lookUp(terms: Term[], key: string, ...likenesses: Likeness[]): Word | undefined {
  const match = likenesses.map((isLike) => terms.find((term) => isLike(term.key, key))).find(Boolean);
  return match && { ...match, agreed: true };
}

/** A known word gives its spelling. Only one that the engines disputed may be taken for a misreading of it. */
function wordsOf(line: Print): Word[] {
  return Array.from(line.text.matchAll(WORD), ({ 0: text, index }) => {
    const [key, agreed] = [keyOf(text), clarity(line, index, text.length) === 1];
    const mended = agreed ? undefined : (lookUp(WORD_TERMS, key, looksAlike) ?? lookUp(GENERIC_TERMS, key, isNear));
    return lookUp(WORD_TERMS, key, isSame) ?? mended ?? { text: inTitleCase(text), key, agreed };
  });
}

/** A chain goes by its own spelling, without the words that only say that it has shops. */
function withChain(words: Word[]): Word[] {
  for (const count of [3, 2, 1]) {
    const head = words.slice(0, count);
    const likenesses = head.every(({ agreed }) => agreed) ? [isSame] : [isSame, looksAlike, isNear];
    // A dead dot in the print head wipes out a thin letter, and both engines see the same gap.
    if (head.some(({ key }) => key.length === 1)) likenesses.push(lacksOneLetter);
    const chain = lookUp(CHAIN_TERMS, keyOfAll(head), ...likenesses);
    const rest = words.slice(count);
    if (chain)
      return /MA[GC]AZA|MARKETLER|ILETISIM|TELEKOM/.test(keyOfAll(rest)) || isAmong(LEGAL_TERMS, rest[0]?.key)
        ? [chain]
        : [chain, ...rest];
  }
  return words;
}

/** Drops the legal tail, and an address that shares the line. One word alone seldom names a shop, so a second stays. */
function spoken(words: Word[]): Word[] {
  const street = words.findIndex(({ key }, at) => at > 2 && ADDRESS_WORD.test(key));
  const name = street < 0 ? words : words.slice(0, street - 1);
  const tail = name.findIndex(
    ({ key }, at) => (at > 1 && isAmong(LEGAL_TERMS, key)) || (at > 0 && COMPANY_FORM.test(key)),
  );
  const kept = tail < 0 ? name : name.slice(0, tail);
  return kept.at(-1)?.key === 'VE' ? kept.slice(0, -1) : kept;
}

const isGeneric = ({ key }: Word) => isAmong(GENERIC_TERMS, key);

/** The name as a person would write it, from the one or two lines that print it, as `spellingOf` gives them. */
export function merchantFrom(lines: Print[]): Finding<string> {
  const [first = [], second = []] = lines.map(wordsOf);
  const runsOn = withChain(second).slice(0, 1).some(isGeneric);
  const [upper = [], lower = []] = (runsOn ? [[...first, ...second]] : [first, second]).map(withChain).map(spoken);

  const [upperKey, lowerKey] = [keyOfAll(upper), keyOfAll(lower)];
  // A logo repeats the name under it, in letters that are harder to read.
  const slack = upper.every(({ agreed }) => agreed) ? 0 : upperKey.length / 4;
  const isLogo = distance(upperKey, lowerKey.slice(0, upperKey.length)) <= slack;
  const names = (isLogo ? [lower] : upperKey.includes(lower[0]?.key ?? '') ? [upper] : [upper, lower]).filter(
    (words) => words.length > 0,
  );
  const text = names.map((words) => words.map((word) => word.text).join(' ')).join(' - ');
  if (text === '') return NOT_FOUND;

  const isSound = (words: Word[]) =>
    words.slice(0, 2).every(({ agreed }) => agreed) &&
    !words.every(isGeneric) &&
    words.some(({ key, agreed }) => agreed && (key.length > 3 || isAmong(CHAIN_TERMS, key)));
  return {
    value: text.length > LONGEST_NAME ? text.slice(0, LONGEST_NAME + 1).replace(/[\s-]+\S*$|.$/, '') : text,
    confidence: names.some(isSound) ? CONFIDENCE.clear : upper[0]?.agreed ? CONFIDENCE.likely : CONFIDENCE.guessed,
  };
}
