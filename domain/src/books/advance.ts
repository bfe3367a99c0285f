import * as z from 'zod';
import { Instant } from '../calendar';
import { Id } from '../text';
import { Amount } from './expense';

export const AdvanceState = z.enum(['requested', 'approved', 'rejected', 'sent', 'received', 'declined', 'cancelled']);
export type AdvanceState = z.infer<typeof AdvanceState>;

export const Advance = z.object({
  id: Id,
  /** The production's money, or part of a teammate's advance. Stored, so that a change of role alters no balance. */
  kind: z.enum(['production', 'handover']),
  /** Who handed the cash over. Null until it is sent. */
  fromMembershipId: Id.nullable(),
  toMembershipId: Id,
  /** The giver's advance that a hand-over draws on. Null draws on the cash carried forward. */
  sourceAdvanceId: Id.nullable(),
  amount: Amount,
  reason: z.string(),
  state: AdvanceState,
  /** Why it was rejected or cancelled. */
  decisionNote: z.string(),
  deleted: z.boolean(),
  /** The recipient's closing that covers it. */
  closingId: Id.nullable(),
  /** A hand-over also stands in the giver's statement, which closes by itself. */
  giverClosingId: Id.nullable(),
  createdAt: Instant,
  decidedAt: Instant.nullable(),
  sentAt: Instant.nullable(),
});
export type Advance = z.infer<typeof Advance>;
