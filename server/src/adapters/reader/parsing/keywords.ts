import { plain } from './transcript';

/** Matches any of the words in plain capitals, whatever became of their spaces. A short word must stand alone. */
export function anyOf(words: readonly string[]): RegExp {
  const patterns = words.map((word) => {
    const letters = plain(word).match(/[A-Z\d]/g) ?? [];
    const body = letters.map((letter) => letter.replace(/[O0]/, '[O0]').replace(/[I1]/, '[I1]'));
    if (letters.length >= 7) return body.join(String.raw`\W{0,2}`);
    return `(?<![A-Z])${body.join(/\W/.test(plain(word)) ? String.raw`\W{0,2}` : '')}${letters.length < 5 ? '(?![A-Z])' : ''}`;
  });
  return new RegExp(patterns.join('|') || '(?!)');
}
