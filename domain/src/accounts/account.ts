import * as z from 'zod';
import { Id, Language } from '../text';

export const SESSION_TOKEN_MS = 15 * 60_000;
export const MIN_PASSWORD_LENGTH = 8;
export const EMAIL_CODE_LENGTH = 6;

/** One keyboard sends ş as a letter, and another as s and a cedilla. */
export const Password = z.string().normalize().min(MIN_PASSWORD_LENGTH, 'password_too_short').max(200, 'too_long');

export const User = z.object({
  id: Id,
  name: z.string(),
  email: z.string(),
  emailProved: z.boolean(),
  language: Language,
});
export type User = z.infer<typeof User>;

export const Session = z.object({
  user: User,
  /** A short-lived JWT for the Bearer header. */
  sessionToken: z.string(),
  /** Absent where the request asked for a cookie. */
  refreshToken: z.string().optional(),
});
export type Session = z.infer<typeof Session>;
