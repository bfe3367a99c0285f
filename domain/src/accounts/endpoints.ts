import * as z from 'zod';
import { endpoint } from '../api';
import { PersonName } from '../books';
import { Email, Language } from '../text';
import { Password, Session, User } from './account';

export type AccountFailure =
  | 'email_taken'
  | 'credentials_wrong'
  | 'password_wrong'
  | 'refresh_refused'
  | 'link_expired'
  | 'code_wrong'
  | 'too_many_wrong_codes'
  | 'hand_over_first';

const Secret = z.string().normalize().min(1, 'required').max(1000, 'too_long');

/** A browser asks for its refresh token as an httpOnly cookie, which no script can read. */
const TokenPlace = z.object({ cookie: z.boolean().default(false) });
const HeldToken = TokenPlace.extend({ refreshToken: Secret.optional() });

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create an account',
  public: true,
  body: TokenPlace.extend({
    email: Email,
    password: Password,
    /** Without one, the first part of the address. */
    name: PersonName.optional(),
    language: Language.default('tr'),
    /** From a mailed invitation's link. It proves the address that it was sent to. */
    invitationToken: Secret.optional(),
  }),
  reply: Session,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  public: true,
  body: TokenPlace.extend({ email: Email, password: Secret }),
  reply: Session,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for a new session',
  public: true,
  body: HeldToken,
  reply: Session,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: "End the refresh token's session, or with none, the Bearer token's",
  public: true,
  body: HeldToken,
});

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/reset-request',
  summary: 'Mail a reset link, if the address has an account',
  public: true,
  body: z.object({ email: Email }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset',
  summary: 'Set a password from a mailed link, and end every earlier session',
  public: true,
  body: TokenPlace.extend({ token: Secret, password: Password }),
  reply: Session,
});

export const requestEmailCode = endpoint({
  method: 'POST',
  path: '/account/email-code',
  summary: 'Mail a code that proves the address',
});

export const proveEmail = endpoint({
  method: 'POST',
  path: '/account/email-proof',
  summary: "Prove the address with a mailed code or an invitation's token",
  body: z.union([z.object({ code: Secret }), z.object({ invitationToken: Secret })]),
  reply: User,
});

export const updateAccount = endpoint({
  method: 'PATCH',
  path: '/account',
  summary: 'Change the name or the language',
  body: z.object({ name: PersonName, language: Language }).partial(),
  reply: User,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/account/password',
  summary: 'Change the password, and end every other session',
  body: z.object({ currentPassword: Secret, password: Password }),
});

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/account/deletion',
  summary: 'Delete the account, and the projects that nobody else is in',
  body: z.object({ password: Secret }),
});
