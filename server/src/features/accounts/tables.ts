import type { User } from '@set-defteri/domain/accounts';
import type { Instant } from '@set-defteri/domain/calendar';
import type { Generated } from 'kysely';

export interface Account extends User {
  passwordHash: string;
  createdAt: Instant;
}

export const USER_COLUMNS = ['users.id', 'users.name', 'users.email', 'users.emailProved', 'users.language'] as const;

declare module '../../core/database/connection' {
  interface Tables {
    users: Account;
    sessions: {
      id: string;
      userId: string;
      /** Of the part that all the session's refresh tokens share. */
      familyHash: string;
      /** Of the token that was traded last. */
      tradedHash: string | null;
      /** Of the tokens that were given for it. */
      offeredHashes: string[];
      rotatedAt: Instant;
      /** Of the token that was traded before it. */
      retiredHash: string | null;
      retiredAt: Generated<Instant>;
    };
    emailCodes: { userId: string; seed: string; expiresAt: Instant };
  }
}
