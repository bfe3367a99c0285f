import type { CreditEntry } from '@set-defteri/domain/credits';
import type { Generated } from 'kysely';

export type LedgerEntry = CreditEntry & { userId: string; subjectId: string | null };

declare module '../../core/database/connection' {
  interface Tables {
    creditEntries: LedgerEntry & { id: Generated<number> };
  }
}
