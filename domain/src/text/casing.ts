import type { Language } from './language';

// Engines differ in their locale support, so the Turkish dotted and dotless i are mapped here.

export const upperCase = (text: string, language: Language): string =>
  (language === 'tr' ? text.replaceAll('i', 'İ') : text).toUpperCase();

export const lowerCase = (text: string, language: Language): string =>
  (language === 'tr' ? text.replaceAll('I', 'ı') : text).replaceAll('İ', 'i').toLowerCase();

/** Drops case and accents for searching and matching: IŞIK, ışık and isik fold alike. */
export const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ı', 'i');

/** The letter that each of Turkish's own comes after. */
const FOLLOWS: Record<string, string> = { ç: 'c', ğ: 'g', ı: 'h', ö: 'o', ş: 's', ü: 'u' };

const alphabetKey = (text: string): string =>
  fold(lowerCase(text, 'tr').replace(/[çğıöşü]/g, (letter) => `${FOLLOWS[letter]}~`));

/** In the order of the Turkish alphabet: Cem, Çağla, Işık, İpek. */
export const alphabetically = <Item>(items: Iterable<Item>, nameOf: (item: Item) => string): Item[] =>
  Array.from(items, (item) => ({ item, key: alphabetKey(nameOf(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
