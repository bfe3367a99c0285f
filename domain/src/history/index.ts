import * as z from 'zod';
import { endpoint } from '../api';
import { ExpenseFields, Refusal } from '../books';
import { Instant } from '../calendar';
import { Intent } from '../commands';
import { Id } from '../text';

/** The refusals of an edit that met another change. Any other refused command is no part of a row's story. */
export const Conflict = Refusal.extract(['edit_superseded', 'expense_changed', 'expense_locked']);
export type Conflict = z.infer<typeof Conflict>;

export const HistoryEntry = z.object({
  id: Id,
  /** Who did it. */
  membershipId: Id,
  /** When they did it, by the server's clock. Earlier than `receivedAt` for work done offline. */
  madeAt: Instant,
  receivedAt: Instant,
  /** Null where it held the address or a draft of an account that has since been deleted. */
  intent: Intent.nullable(),
  /** Set where the edit lost, and so changed nothing. */
  conflict: Conflict.nullable(),
});
export type HistoryEntry = z.infer<typeof HistoryEntry>;

export const HISTORY_LENGTH = 500;

export const getHistory = endpoint({
  method: 'GET',
  path: '/projects/:projectId/history/:subjectId',
  summary: `Fetch the latest ${HISTORY_LENGTH} changes to an expense, advance, closing or membership, oldest first`,
  params: z.object({ projectId: Id, subjectId: Id }),
  reply: z.array(HistoryEntry),
});

export interface ExpenseEdit {
  before: ExpenseFields;
  after: ExpenseFields;
  changed: (keyof ExpenseFields)[];
}

/** By entry id, what each save after the first changed, or would have changed had it not lost. */
export function editsIn(history: HistoryEntry[]): Map<string, ExpenseEdit> {
  const edits = new Map<string, ExpenseEdit>();
  let standing: ExpenseFields | undefined;
  for (const { id, intent, conflict } of history) {
    if (intent?.type !== 'expense.save') continue;
    const [before, after] = [standing, intent.fields];
    const differs = (field: keyof ExpenseFields) => JSON.stringify(before?.[field]) !== JSON.stringify(after[field]);
    if (before) edits.set(id, { before, after, changed: ExpenseFields.keyof().options.filter(differs) });
    if (!conflict) standing = after;
  }
  return edits;
}
