import * as z from 'zod';
import { Advance } from './advance';
import { Closing } from './closing';
import { Expense } from './expense';
import { Membership } from './membership';
import { Project } from './project';

/** One project's rows: all that a device may see, or the part that the server loaded for a batch. */
export interface Books {
  project: Project;
  memberships: Map<string, Membership>;
  expenses: Map<string, Expense>;
  advances: Map<string, Advance>;
  closings: Map<string, Closing>;
}

/** New and changed rows, each whole. */
export const Changes = z
  .object({
    project: Project,
    memberships: z.array(Membership),
    expenses: z.array(Expense),
    advances: z.array(Advance),
    closings: z.array(Closing),
  })
  .partial();
export type Changes = z.infer<typeof Changes>;

export const emptyBooks = (project: Project): Books => ({
  project,
  memberships: new Map(),
  expenses: new Map(),
  advances: new Map(),
  closings: new Map(),
});

function put<Row extends { id: string }>(table: Map<string, Row>, rows: Row[] = []): void {
  for (const row of rows) table.set(row.id, row);
}

/** In place, because a season's books are too large to copy for each command. */
export function applyChanges(books: Books, changes: Changes): void {
  books.project = changes.project ?? books.project;
  put(books.memberships, changes.memberships);
  put(books.expenses, changes.expenses);
  put(books.advances, changes.advances);
  put(books.closings, changes.closings);
}

export function activeMembershipOf(books: Books, userId: string): Membership | undefined {
  for (const membership of books.memberships.values()) {
    if (membership.userId === userId && membership.status === 'active') return membership;
  }
  return undefined;
}

export const isOwner = (membership: Membership): boolean => membership.role === 'owner';

/** Whether money can be given to this person. */
export const isInCrew = ({ status, addedByName }: Membership): boolean =>
  status === 'active' || (addedByName && status !== 'removed');

/** Owners act for everyone, and members for themselves. */
export const actsFor = (me: Membership, membershipId: string): boolean => isOwner(me) || me.id === membershipId;
