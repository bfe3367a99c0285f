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
