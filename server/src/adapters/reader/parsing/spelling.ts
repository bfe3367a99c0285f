import { upperCase } from '@set-defteri/domain/text';
import { distance } from 'fastest-levenshtein';
import { digitsAsLetters, plain, type Print } from './transcript';

/** For each character of `guide`, and for each gap around them, the stretch of `text` that lines up with it. */
function alignedTo(guide: string, text: string): [start: number, end: number][] {
  const cost = (i: number, j: number) => distance(guide.slice(0, i), text.slice(0, j));
  const slots: [number, number][] = [];
  let j = text.length;
  for (let i = guide.length; i > 0; i--) {
    const end = j;
    const pairs = () => j > 0 && cost(i, j) === cost(i - 1, j - 1) + Number(guide[i - 1] !== text[j - 1]);
    while (j > 0 && !pairs() && cost(i, j) === cost(i, j - 1) + 1) j--;
    slots.unshift([j, end]);
    slots.unshift(pairs() ? [--j, j + 1] : [j, j]);
  }
  return [[0, j], ...slots];
}

/** In capitals, with its letters and digits apart from the marks and spaces that come before each. */
function lettered({ text, odds }: Print) {
  // Among capitals, PP-OCR writes İ as a small i. Among small letters it has only i for ı as well.
  const capitals = /[a-hj-z]{2}/.test(text) && !/[^ -~]/.test(text) ? text.toUpperCase() : upperCase(text, 'tr');
  const mended = capitals.replace(
    /(?<=\p{L}{2})[0158$](?!\d)|(?<!\d)[0158$](?=\p{L}{2})|(?<=\p{L})[0158$](?=\p{L})/gu,
    digitsAsLetters,
  );
  const letters = Array.from(
    mended.matchAll(/([^\p{L}\d]*)([\p{L}\d])/gu),
    ({ 0: whole, 1: before = '', 2: letter = '', index }) => ({
      before,
      letter,
      odds: odds[index + whole.length - 1] ?? 0,
    }),
  );
  const mean = letters.reduce((sum, letter) => sum + letter.odds, 0) / (letters.length || 1);
  return { letters, mean, key: plain(letters.map(({ letter }) => letter).join('')) };
}

function winner<T extends { weight: number }>(ballots: T[], choice: (ballot: T) => string): T[] {
  const groups = ballots.map((ballot) => ballots.filter((other) => choice(other) === choice(ballot)));
  return groups.toSorted((a, b) => weightOf(b) - weightOf(a))[0] ?? [];
}

const weightOf = (ballots: { weight: number }[]) => ballots.reduce((sum, { weight }) => sum + weight, 0);

/**
 * Lines several readings of a line up and lets them vote letter by letter. An accent needs only one that saw it.
 * The result is in capitals, and each letter's odds are its share of the vote.
 */
export function spellingOf(prints: Print[]): Print {
  const readings = prints.map(lettered).filter(({ key }) => key !== '');
  const remoteness = ({ key }: { key: string }) =>
    readings.reduce((sum, other) => sum + other.mean * distance(key, other.key), 0);
  const [guide] = readings.toSorted((a, b) => remoteness(a) - remoteness(b));
  if (!guide) return { text: '', odds: [] };

  const papers = readings.map(({ letters, key, mean }) =>
    alignedTo(guide.key, key).map(([start, end]) => {
      const own = letters.slice(start, end);
      const text = own.map(({ letter }) => letter).join('');
      return { text, before: own[0]?.before ?? '', weight: mean * (own[0]?.odds ?? 0.8 * mean) };
    }),
  );
  const slots = Array.from({ length: 2 * guide.key.length + 1 }, (_, slot) => {
    const ballots = papers.flatMap((paper) => paper[slot] ?? []);
    const won = winner(ballots, ({ text }) => plain(text));
    const text = (won.find((ballot) => ballot.text !== plain(ballot.text)) ?? won[0])?.text ?? '';
    const parted = won.filter(({ before }) => before !== '');
    const before =
      weightOf(parted) > 0.35 * weightOf(won) ? winner(parted, (ballot) => ballot.before.trim())[0]?.before : '';
    return { text: (before ?? '') + text, share: weightOf(won) / (weightOf(ballots) || 1) };
  });
  return {
    text: slots.map(({ text }) => text).join(''),
    odds: slots.flatMap(({ text, share }) => Array.from(text, () => share)),
  };
}
