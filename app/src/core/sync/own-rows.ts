import {
  cameToNothing,
  isOwner,
  ProjectSettings,
  type Advance,
  type Expense,
  type Membership,
} from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import { subjectOf, type Intent } from '@set-defteri/domain/commands';
import { resave, type SaveExpense } from '@set-defteri/domain/expenses';
import { photoOf, shelfKey, type Replica, type Row, type Shelved, type Table } from '../store';
import { sameJson } from './same-json';

// A server that is restored from a backup forgets what it had confirmed. So a device keeps copies of its own rows,
// with their photos, and after every pull from zero it offers those that the server lacks.

const KEPT_MS = 35 * 86_400_000;

export interface Copy {
  /** What would make the row again. */
  intent: Intent;
  /** By the server's clock. */
  madeAt: Instant;
}

/** The confirmed rows of one project. */
export type Lookup = <Name extends Table>(table: Name, id: string) => Row<Name> | undefined;

export const copiesOf = (projectId: string) => shelfKey(`own/${projectId}`);

export const copyKey = (projectId: string, intent: Intent) => `${copiesOf(projectId)}${subjectOf(intent)}`;

export function shelved(copy: Copy, now: Instant): Shelved<Copy> {
  const photo = photoOf(copy.intent);
  return { value: copy, photos: photo ? [photo] : [], until: now + KEPT_MS };
}

export const copyOfExpense = (expense: Expense): Copy => ({
  intent: expense.deleted ? { type: 'expense.delete', expenseId: expense.id } : resave(expense),
  madeAt: expense.editedAt,
});

export const givesCash = ({ type }: Intent): boolean => type === 'advance.give' || type === 'advance.handOver';

function intentBehind(advance: Advance): Intent {
  const { id: advanceId, amount, reason, fromMembershipId, toMembershipId, sourceAdvanceId } = advance;
  if (advance.deleted) return { type: 'advance.delete', advanceId };
  if (!fromMembershipId) return { type: 'advance.request', advanceId, amount, reason };
  return advance.kind === 'handover'
    ? { type: 'advance.handOver', advanceId, amount, reason, fromMembershipId, toMembershipId, sourceAdvanceId }
    : { type: 'advance.give', advanceId, amount, reason, toMembershipId };
}

/** What is this person's whichever device entered it: their open requests, the cash that they gave, their expenses. */
export function ownRowsIn(replica: Replica, me: Membership): Copy[] {
  const advances = replica
    .rows('advances')
    .filter(({ fromMembershipId, toMembershipId }) => (fromMembershipId ?? toMembershipId) === me.id)
    .filter((advance) => !cameToNothing(advance));
  const expenses = replica.rows('expenses').filter(({ membershipId }) => membershipId === me.id);
  return [
    ...advances.map((advance) => ({ intent: intentBehind(advance), madeAt: advance.createdAt })),
    ...expenses.map(copyOfExpense),
  ];
}

/** Under its old id, so that the crew's lost entries have somewhere to go. */
export const copyOfProject = ({ head: { project } }: Replica, me: Membership): Copy => ({
  intent: { type: 'project.create', membershipId: me.id, settings: ProjectSettings.parse(project) },
  madeAt: 0,
});

/** Someone who is no longer an owner is not sent what they entered for others, and cannot tell if it is lost. */
export function canJudge({ intent }: Copy, confirmed: Lookup, me: Membership): boolean {
  if (isOwner(me)) return true;
  if (intent.type === 'advance.handOver') return intent.fromMembershipId === me.id;
  if (intent.type !== 'expense.save') return intent.type !== 'advance.give';
  return intent.membershipId === me.id || !confirmed('memberships', intent.membershipId);
}

const standsAsSaved = (expense: Expense, { fields, asDraft }: SaveExpense) =>
  !expense.deleted && (asDraft || expense.status !== 'draft') && sameJson(resave(expense).fields, fields);

export function isLost({ intent, madeAt }: Copy, confirmed: Lookup): boolean {
  const expense = 'expenseId' in intent ? confirmed('expenses', intent.expenseId) : undefined;
  const advance = 'advanceId' in intent ? confirmed('advances', intent.advanceId) : undefined;
  switch (intent.type) {
    case 'expense.save': {
      if (!expense) return true;
      const isOlder = expense.editedAt < madeAt || expense.revision === intent.baseRevision;
      return isOlder && !standsAsSaved(expense, intent);
    }
    case 'expense.delete':
      return expense !== undefined && !expense.deleted && expense.editedAt <= madeAt;
    case 'advance.delete':
      return advance !== undefined && !advance.deleted;
    case 'project.create':
      return !confirmed('memberships', intent.membershipId);
    default:
      return !advance;
  }
}
