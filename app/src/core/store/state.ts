import type { Books, Expense, Membership, Project } from '@set-defteri/domain/books';
import type { Notification } from '@set-defteri/domain/notifications';
import type { Totals } from '@set-defteri/domain/projects';
import type { Account } from '@set-defteri/domain/sync';
import type { RefusedEntry } from './entry';
import type { Head } from './replica';

/** A project as screens show it: confirmed rows with the unsent commands laid over them. */
export interface ProjectView {
  project: Project;
  me: Membership;
  totals: Totals;
  /** A new object after each change, but its maps change in place: memoise on `books`, never on one of them. */
  books: Books;
  /** Newest first, without the deleted. */
  expenses: () => readonly Expense[];
  /** The expenses and advances whose command or photo is not up yet. */
  pendingIds: ReadonlySet<string>;
  /** False while rows are still coming from the disk or the server. `totals` is right even then; a balance is not. */
  complete: boolean;
  progress: Head['progress'];
}

export interface StoreState {
  /** Null until this device's first sync. */
  account: Account | null;
  inbox: Notification[];
  /** Newest first. */
  projects: ProjectView[];
  /** How many entries are unsent. */
  pending: number;
  attention: RefusedEntry[];
}

export const EMPTY_STORE: StoreState = { account: null, inbox: [], projects: [], pending: 0, attention: [] };
