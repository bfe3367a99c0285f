import { upperCase } from '@set-defteri/domain/text';
import { CHAINS } from '../words/chains';
import { NAME_WORDS } from '../words/names';
import { LEGAL_WORDS, SECTORS, TRADES } from '../words/trades';
import { digitsAsLetters, plain } from './transcript';

export interface Term {
  text: string;
  key: string;
}

/** What stays the same however a word's case, accents and spaces were read. */
export const keyOf = (text: string): string => digitsAsLetters(plain(text)).replace(/\W/g, '');

export const capitalised = (word: string): string => upperCase(word.slice(0, 1), 'tr') + word.slice(1);

const termsOf = (phrases: string[]): Term[] =>
  phrases.flatMap((phrase) => phrase.split(' ')).map((word) => ({ text: capitalised(word), key: keyOf(word) }));

export const CHAIN_TERMS: Term[] = Object.values(CHAINS).flatMap((names) =>
  names.map((text) => ({ text, key: keyOf(text) })),
);
export const LEGAL_TERMS = termsOf(LEGAL_WORDS);
/** Words that many businesses share, and that so name none. */
export const GENERIC_TERMS = [
  ...termsOf([...Object.values(TRADES), ...Object.values(SECTORS)].flat()),
  ...LEGAL_TERMS,
  { text: 've', key: 'VE' },
];
export const WORD_TERMS = [...GENERIC_TERMS, ...termsOf(NAME_WORDS)];

export const isAmong = (terms: Term[], key = ''): boolean => terms.some((term) => term.key === key);

const LONG_WORD = 7;

/** Looks for any of the words in plain capitals, whatever became of their spaces. A short word must stand alone. */
export function anyOf(words: readonly string[]): { test(text: string): boolean } {
  const long = words.map(keyOf).filter((key) => key.length >= LONG_WORD);
  const patterns = words
    .filter((word) => keyOf(word).length < LONG_WORD)
    .map((word) => {
      const body = plain(word)
        .replace(/[O0]/g, '[O0]')
        .replace(/[I1]/g, '[I1]')
        .replace(/[^\w&[\]]+/g, String.raw`\W?\W?`);
      return keyOf(word).length < 5 ? `${body}(?![A-Z])` : body;
    });
  const short = new RegExp(`(?<![A-Z])(?:${patterns.join('|') || '(?!)'})`);
  return {
    test(text) {
      const letters = keyOf(text);
      return short.test(text) || long.some((key) => letters.includes(key));
    },
  };
}
