import type {
  Advance,
  Closing,
  Expense,
  Membership,
  Project,
  ReceiptMediaType,
  Refusal,
} from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import type { Intent } from '@set-defteri/domain/commands';
import type { Totals } from '@set-defteri/domain/projects';
import type { GeneratedAlways } from 'kysely';

/** One write to a project: where it left the counter, and a random stamp that no other history shares. */
export interface Commit {
  counter: number;
  stamp: string;
}

export interface CommandRecord {
  id: string;
  userId: string;
  /** Null where the person was not in the project. */
  membershipId: string | null;
  subjectId: string | null;
  madeAt: Instant;
  receivedAt: Instant;
  /** Null where the intent did not parse. */
  type: Intent['type'] | null;
  /** Also null where it held the address or a draft of an account that was deleted. */
  intent: Intent | null;
  refusal: Refusal | null;
}

type InProject<Row> = Row & { projectId: string; position: number };

declare module '../database/connection' {
  interface Tables {
    projects: Project & Commit & { position: number; totals: Totals };
    commits: Commit & { projectId: string };
    memberships: InProject<Membership>;
    expenses: InProject<Expense>;
    advances: InProject<Advance>;
    closings: InProject<Closing>;
    commands: CommandRecord & { projectId: string; number: GeneratedAlways<number> };
    receiptFiles: {
      projectId: string;
      expenseId: string;
      hash: string;
      key: string;
      /** By the file's bytes, whatever the expense says. */
      mediaType: ReceiptMediaType;
      stored: boolean;
    };
  }
}
