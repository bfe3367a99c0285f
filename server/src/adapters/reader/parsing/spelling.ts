import { upperCase } from '@set-defteri/domain/text';
import { distance } from 'fastest-levenshtein';
import { digitsAsLetters, plain, type Print } from './transcript';
import { CHAIN_TERMS, isAmong, keyOf, WORD_TERMS } from './vocabulary';

/** A capital letter or a digit, with the marks and spaces that come before it. */
interface Letter {
  before: string;
  text: string;
  odds: number;
}

const DIGIT_IN_WORD = /(?<=\p{L}{2})[0158$](?!\d)|(?<!\d)[0158$](?=\p{L}{2})|(?<=\p{L})[0158$](?=\p{L})/gu;

/** In many typefaces I and l are one shape, and no word opens with l and a consonant. */
const I_READ_AS_L = /(?<!\p{L})l(?=[b-df-hj-np-tvzçğş])/gu;

function lettersIn(print: Print): Letter[] {
  const text = print.text.replace(I_READ_AS_L, 'I');
  // Among capitals, PP-OCR writes İ as a small i. Among small letters it writes ı as i too.
  const capitals = /[a-hj-z]{2}/.test(text) && !/[^ -~]/.test(text) ? text.toUpperCase() : upperCase(text, 'tr');
  const matches = capitals.replace(DIGIT_IN_WORD, digitsAsLetters).matchAll(/([^\p{L}\d]*)([\p{L}\d])/gu);
  return Array.from(matches, ({ 1: before = '', 2: letter = '', index }) => ({
    // Any other mark is the wreck of a letter.
    before: before.replace(/[^ .,:/&'-]/g, ''),
    text: letter,
    odds: print.odds[index + before.length] ?? 0,
  }));
}

const bare = (letters: Letter[]) => plain(letters.map(({ text }) => text).join(''));
const written = (letters: Letter[]) => letters.map(({ before, text }) => before + text).join('');
const meanOdds = (letters: Letter[]) => letters.reduce((sum, { odds }) => sum + odds, 0) / (letters.length || 1);

/** Cuts a reading where the guide is cut, at the places that leave the fewest differences on both sides. */
function cutLike(guide: string, cuts: number[], letters: Letter[]): Letter[][] {
  const text = bare(letters);
  const places = cuts.map((cut) => {
    const faults = Array.from({ length: text.length + 1 }, (_, at) => {
      const midWord = letters[at]?.before === '' ? 0.5 : 0;
      return distance(guide.slice(0, cut), text.slice(0, at)) + distance(guide.slice(cut), text.slice(at)) + midWord;
    });
    return faults.indexOf(Math.min(...faults));
  });
  return [0, ...places].map((start, index) => letters.slice(start, places[index]));
}

/** Doubled vowels, heaped consonants and digits among letters: what misreading makes, and Turkish hardly does. */
const UNPRONOUNCEABLE = /II|UU|[AEIOU]{3}|[B-DF-HJ-NP-TV-Z]{4}|[A-Z]\d+[A-Z]|J[^AEIOU]/;

interface Ballot {
  engine: number;
  letters: Letter[];
}

function bestWord(ballots: Ballot[], isKnown: (key: string) => boolean): { letters: Letter[]; agreed: boolean } {
  const options = ballots.map(({ letters }) => {
    const key = keyOf(bare(letters));
    const same = ballots.filter((ballot) => keyOf(bare(ballot.letters)) === key);
    const engines = new Set(same.map(({ engine }) => engine)).size;
    const clarity = Math.max(
      ...same.map((ballot) => (key === '' ? 0.6 : Math.min(...ballot.letters.map(({ odds }) => odds)))),
    );
    const [known, odd] = [isKnown(key), UNPRONOUNCEABLE.test(bare(letters))];
    // An engine repeats its own faults, so its second vote is worth little.
    const score = clarity + engines + 0.2 * same.length + (known ? 1.2 : -Number(odd));
    const isUncontested = same.length > 2 && clarity > 0.95 && !odd;
    return { letters: same.at(-1)?.letters ?? letters, agreed: known || engines > 1 || isUncontested, score };
  });
  return options.toSorted((a, b) => b.score - a.score)[0] ?? { letters: [], agreed: false };
}

/** Where PP-OCR's word wins, Tesseract's may still show which of its letters are Turkish. */
function withAccentsOf(other: Letter[], letters: Letter[]): Letter[] {
  if (other.length !== letters.length) return letters;
  return letters.map((letter, at) => ({
    ...letter,
    text: other[at] && plain(other[at].text) === letter.text ? other[at].text : letter.text,
  }));
}

/**
 * One line in capitals, chosen word by word from what the two engines read. A word's odds are 1 if both read it, if it
 * is a common one, or if it is among the keys of the words printed `elsewhere` on the document. Otherwise they are 0.
 */
export function spellingOf(paddle: Print[], tesseract: Print[], elsewhere: ReadonlySet<string>): Print {
  const readings = [paddle, tesseract].flatMap((prints, engine) =>
    prints
      .map(lettersIn)
      .toSorted((a, b) => meanOdds(a) - meanOdds(b))
      .map((letters) => ({ engine, letters })),
  );
  const clearest = readings.findLast(({ engine }) => engine === 0)?.letters ?? [];
  const usable = readings.filter(({ letters }) => distance(bare(letters), bare(clearest)) <= 0.4 * clearest.length);
  // The last is Tesseract's, unless that is nonsense. It sees spaces better.
  const guide = usable.at(-1)?.letters ?? [];
  const cuts = guide.flatMap(({ before }, at) => (at > 0 && before !== '' ? at : []));
  const papers = usable.map(({ engine, letters }) => ({ engine, words: cutLike(bare(guide), cuts, letters) }));
  const isKnown = (key: string) =>
    key.length > 2 && (elsewhere.has(key) || isAmong(WORD_TERMS, key) || isAmong(CHAIN_TERMS, key));

  const words = [0, ...cuts].map((cut, index) => {
    const ballots = papers.map(({ engine, words }) => ({ engine, letters: words[index] ?? [] }));
    const { letters, agreed } = bestWord(ballots, isKnown);
    const accented = withAccentsOf(ballots.at(-1)?.letters ?? [], letters);
    const text = written(
      accented.map((letter, at) => (at === 0 ? { ...letter, before: guide[cut]?.before ?? '' } : letter)),
    );
    return { text, odds: Array.from(text, () => Number(agreed)) };
  });
  return { text: words.map(({ text }) => text).join(''), odds: words.flatMap(({ odds }) => odds) };
}
