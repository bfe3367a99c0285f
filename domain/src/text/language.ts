import * as z from 'zod';

export const Language = z.enum(['tr', 'en']);
export type Language = z.infer<typeof Language>;

/** Each in its own words, for whoever cannot read the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { tr: 'Türkçe', en: 'English' };
