import * as z from 'zod';
import type { Instant } from '../calendar';
import type { Books, Changes } from './books';
import type { Membership } from './membership';

export const Refusal = z.enum([
  'command_invalid',
  'not_found',
  'not_a_member',
  'not_allowed',
  'already_exists',
  'wrong_state',
  'project_archived',
  'currency_locked',
  'name_repeated',
  'list_too_long',
  'already_invited',
  'already_a_member',
  'address_on_another',
  'rate_limited',
  'email_unproved',
  'last_owner',
  'not_in_crew',
  'date_in_future',
  'date_too_old',
  'vat_out_of_range',
  'vat_lines_mismatch',
  'category_unknown',
  'episode_unknown',
  'department_unknown',
  'expense_locked',
  'expense_changed',
  'edit_superseded',
  'advance_not_held',
  'advance_drawn_on',
  'balance_too_low',
  'covered_by_closing',
  'statement_changed',
  'nothing_to_close',
  'closing_not_latest',
]);
export type Refusal = z.infer<typeof Refusal>;

export const NoticeEvent = z.enum([
  'invited',
  'invitation_accepted',
  'invitation_declined',
  'advance_requested',
  'advance_approved',
  'advance_rejected',
  'advance_sent',
  'advance_declined',
  'advance_cancelled',
  'hand_over_to_confirm',
  'expense_rejected',
]);
export type NoticeEvent = z.infer<typeof NoticeEvent>;

/** Someone is to be told. The person who acted never is. */
export interface Notice {
  event: NoticeEvent;
  to: 'owners' | { membershipId: string };
  /** The membership, advance or expense that it is about. */
  subjectId: string;
}

export type Decision = { ok: true; changes: Changes; notices: Notice[] } | { ok: false; refusal: Refusal };

export const accept = (changes: Changes, ...notices: Notice[]): Decision => ({ ok: true, changes, notices });
export const refuse = (refusal: Refusal): Decision => ({ ok: false, refusal });

/** The signed-in person behind a command. */
export interface Actor {
  id: string;
  name: string;
  email: string;
  emailProved: boolean;
}

/** What a rule knows besides its command. */
export interface Situation {
  books: Books;
  me: Membership;
  commandId: string;
  /** When the person acted, by the server's clock. Earlier than `now` for work done offline. */
  madeAt: Instant;
  now: Instant;
}

/** The rows that a rule reads, besides the project and the actor's membership. The server loads no more. */
export interface Needs {
  wholeCrew?: boolean;
  membershipId?: string;
  /** This expense, with the advance that it draws on. */
  expenseId?: string;
  advanceIds?: string[];
  closingId?: string;
  /** Every expense and hand-over that draws on this advance. */
  drawnOn?: string;
  /** This membership, with all its expenses and closings and every advance to or from it. */
  statementOf?: string;
}

export interface Rule<Intent> {
  /** The row in whose history the command stands. */
  subject(intent: Intent): string | null;
  needs(intent: Intent): Needs;
  decide(intent: Intent, situation: Situation): Decision;
  ownersOnly?: true;
  /** It may wait in a device's queue. Every other command needs a connection. */
  worksOffline?: true;
  worksWhenArchived?: true;
}

export type Rules<Intent extends { type: string }> = {
  [Type in Intent['type']]: Rule<Extract<Intent, { type: Type }>>;
};

/** A project's currency locks at its first entry. */
export const lockCurrency = ({ project }: Books): Changes =>
  project.currencyLocked ? {} : { project: { ...project, currencyLocked: true } };
