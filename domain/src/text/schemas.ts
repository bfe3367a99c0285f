import * as z from 'zod';

/** PostgreSQL refuses NUL and half an emoji, and XML refuses most control characters. */
const UNSTORABLE = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export const storable = (text: string): string => text.replace(UNSTORABLE, '');

// A schema's messages are codes, which the app words in the user's language.

export const optionalText = (maxLength: number) => z.string().overwrite(storable).trim().max(maxLength, 'too_long');
export const requiredText = (maxLength: number) => optionalText(maxLength).min(1, 'required');

/** Lower case, as PostgreSQL hands it back. */
export const Id = z.uuid().toLowerCase();

/** What a chat app or a contact card wraps a copied address in, and the dot that İ leaves when another program lowers it. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\u0307/g;

export const Email = z
  .string()
  .overwrite((address) => address.replace(INVISIBLE, ''))
  .trim()
  // A Turkish keyboard gives İ and ı where an address has i.
  .overwrite((address) => address.replace(/[İı]/g, 'i').toLowerCase())
  .min(1, 'required')
  .max(254, 'too_long')
  .regex(z.regexes.email, 'email_invalid');
