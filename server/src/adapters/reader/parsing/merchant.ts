import { lowerCase, upperCase } from '@set-defteri/domain/text';
import { distance } from 'fastest-levenshtein';
import { CHAINS } from '../words/chains';
import { LEGAL_WORDS, SECTORS, TRADES } from '../words/trades';
import { CONFIDENCE, NOT_FOUND, type Finding } from './finding';
import { ADDRESS_WORD, TRADE_WORD } from './header';
import { clarity, digitsAsLetters, plain, type Print } from './transcript';

const LONGEST_NAME = 60;
/** The share of the vote that every letter of a word needs for the word to be beyond dispute. */
const AGREED = 0.7;

interface Word {
  text: string;
  key: string;
  agreed: boolean;
}

const keyOf = (text: string) => digitsAsLetters(plain(text)).replace(/\W/g, '');
const capitalised = (word: string) => upperCase(word.slice(0, 1), 'tr') + word.slice(1);

const CHAIN_NAMES = Object.values(CHAINS)
  .flat()
  .map((text) => ({ text, key: keyOf(text) }));
const COMMON_WORDS = [...Object.values(TRADES), ...Object.values(SECTORS), LEGAL_WORDS]
  .flat()
  .flatMap((phrase) => phrase.split(' '))
  .map((word) => ({ text: capitalised(word), key: keyOf(word) }));
const LEGAL_KEYS = new Set(LEGAL_WORDS.map(keyOf));

/** Many tills print I for İ. Vowel harmony tells them apart: ı keeps company with a and ı. */
function inTitleCase(word: string): string {
  if (!/[AEIOU]/.test(plain(word)) || /\d/.test(word)) return word;
  const dotted = word.replace(/I/g, (_, at: number) => {
    const neighbour =
      word
        .slice(0, at)
        .match(/[AEİOÖUÜ]/g)
        ?.at(-1) ?? /[AEİOÖUÜ]/.exec(word.slice(at))?.[0];
    return neighbour === 'A' || (!neighbour && /I.*I/.test(word)) ? 'I' : 'İ';
  });
  return word === 'VE'
    ? 've'
    : dotted
        .split('-')
        .map((part) => capitalised(lowerCase(part, 'tr')))
        .join('-');
}

/** A known word of the same letters. A disputed word may also be a letter off for every five that it has. */
function lookUp(known: { text: string; key: string }[], { key, agreed }: Omit<Word, 'text'>): Word | undefined {
  const slack = Math.floor(key.length / (agreed ? 9 : 5));
  const match =
    known.find((word) => word.key === key) ??
    known.find((word) => distance(word.key, key) <= slack && !key.startsWith(word.key));
  return match && { ...match, agreed: true };
}

function wordsOf(line: Print): Word[] {
  return Array.from(
    line.text.matchAll(/(?<!\p{L})A[. ]+[SŞ](?!\p{L})|[\p{L}\d]+(?:[-&'][\p{L}\d]+)*|&/gu),
    ({ 0: text, index }) => {
      const word = { text: inTitleCase(text), key: keyOf(text), agreed: clarity(line, index, text.length) >= AGREED };
      return lookUp(COMMON_WORDS, word) ?? word;
    },
  );
}

/** Drops the legal tail, and an address that shares the line. A name too short to stand alone keeps one more word. */
function spoken(words: Word[]): Word[] {
  const street = words.findIndex(({ key }, at) => at > 1 && ADDRESS_WORD.test(key));
  const name = street < 0 ? words : words.slice(0, street - 1);
  const tail = name.findIndex(
    ({ key }, at) => LEGAL_KEYS.has(key) && (at > 1 || (at === 1 && key.length < 5 && (name[0]?.key.length ?? 0) > 3)),
  );
  const kept = tail < 0 ? name : name.slice(0, tail);
  return kept.at(-1)?.key === 'VE' ? kept.slice(0, -1) : kept;
}

/** A chain goes by its own name, whatever company runs the till, unless the line goes on to name another trade. */
function asChain(words: Word[]): Word[] | undefined {
  for (const count of [3, 2, 1]) {
    const head = words.slice(0, count);
    const chain = lookUp(CHAIN_NAMES, {
      key: head.map(({ key }) => key).join(''),
      agreed: head.every(({ agreed }) => agreed),
    });
    const rest = words.slice(count);
    if (chain)
      return rest.some(({ key }) => /^MA[GC]AZA|^MARKETLER/.test(key)) || LEGAL_KEYS.has(rest[0]?.key ?? '')
        ? [chain]
        : spoken([chain, ...rest]);
  }
  return undefined;
}

const isGeneric = ({ key }: Word) => key === 'VE' || COMMON_WORDS.some((word) => word.key === key);

/** The name as a person would write it, from the lines that print it. */
export function merchantFrom(lines: Print[]): Finding<string> {
  const [first = [], second = []] = lines.map(wordsOf);
  const continues = second[0] !== undefined && isGeneric(second[0]);
  const [name = [], other = []] = (continues ? [[...first, ...second]] : [first, second]).map(
    (words) => asChain(words) ?? spoken(words),
  );

  const [nameKey, otherKey] = [name, other].map((words) => words.map(({ key }) => key).join('')) as [string, string];
  // A logo repeats the name under it, in letters that are harder to read.
  const isLogo =
    otherKey !== '' &&
    distance(nameKey, otherKey) <= Math.max(0, otherKey.length - nameKey.length) + nameKey.length / 4;
  const parts = (isLogo ? [other] : [name, other]).filter((words) => words.length > 0);
  const text = parts.map((words) => words.map((word) => word.text).join(' ')).join(' - ');
  if (text === '') return NOT_FOUND;

  const words = parts[0] ?? [];
  const isSure =
    words.every(({ agreed }) => agreed) &&
    !words.every(isGeneric) &&
    (parts.flat().length > 1 || text.length > 4 || TRADE_WORD.test(plain(text)));
  const value = text.length > LONGEST_NAME ? text.slice(0, LONGEST_NAME + 1).replace(/[\s-]+\S*$|.$/, '') : text;
  return { value, confidence: isSure ? CONFIDENCE.clear : CONFIDENCE.likely };
}
