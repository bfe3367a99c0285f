import { DefaultCategory } from '@set-defteri/domain/categories';
import type { Language } from '@set-defteri/domain/text';
import type { Meaning } from './vocabulary';
import { wordsIn, type Word } from './words';

/** What a title or a label says. */
export interface Sense {
  meanings: Set<Meaning>;
  /** What its last word means, which in both languages tells what kind of thing it names: `Avansı Alan` is a person. */
  head: Meaning | undefined;
  /** One for each word that was understood. */
  languages: Language[];
  numbers: number[];
  unknownWords: number;
}

/** `Kapatan`, `Kostümcü`, `Runner` and `Stylist` name someone by what they do. */
const DOER = /..(?:[ae]n(?:in)?|.c[iu](?:s[iu]|n[iu]n)?|..[eo]r|.ist|.ant|.ee)$/;

function headOf(words: Word[]): Meaning | undefined {
  if (words.at(-1)?.spelling === 'by') return 'person';
  const isTelling = ({ meaning }: Word) => meaning !== 'filler' && meaning !== 'name';
  // `Purpose of Trip` is a purpose.
  const beforeOf = words.slice(
    0,
    Math.max(
      0,
      words.findIndex(({ spelling }) => spelling === 'of'),
    ),
  );
  const head = beforeOf.findLast(isTelling) ?? words.findLast(isTelling);
  return head?.meaning ?? (head && DOER.test(head.spelling) ? 'person' : undefined);
}

export function senseOf(text: string): Sense {
  const words = wordsIn(text);
  const unknown = words.filter(({ meaning }) => !meaning);
  const numbers = unknown.map(({ spelling }) => Number(spelling)).filter(Number.isFinite);
  const sense: Sense = {
    meanings: new Set(words.flatMap(({ meaning }) => meaning ?? [])),
    head: headOf(words),
    languages: words.flatMap(({ language }) => language ?? []),
    numbers,
    unknownWords: unknown.length - numbers.length,
  };
  // `KDV dahil` is the gross amount, and `Receipt included` is not.
  const isAboutMoney = sense.meanings.size === 1 || says(sense, 'vat', 'amount', 'total', 'price');
  if (isAboutMoney && sense.meanings.delete('included')) sense.meanings.add('gross');
  // `Birim Müdürü` approves, and `Set Amiri` or `Location Manager` is one of the crew.
  const isJobTitle = sense.unknownWords > 0 || says(sense, 'project', 'shoot', ...DefaultCategory.options);
  if (says(sense, 'superior') && isJobTitle) sense.head = 'person';
  else if (says(sense, 'superior')) sense.meanings.add('approval');
  return sense;
}

/** The things that a title such as `Proje / Müşteri` names. */
export const alternativesIn = (text: string): string[] => text.split(/[/&,]| (?:ve|veya|and|or) /i);

export const says = ({ meanings }: Sense, ...anyOf: Meaning[]): boolean =>
  anyOf.some((meaning) => meanings.has(meaning));

/** Every item must be said. An item that is a list needs any one of its meanings. */
export type Pattern = (Meaning | Meaning[])[];

export const fits = (sense: Sense, pattern: Pattern): boolean => pattern.every((item) => says(sense, ...[item].flat()));
