import * as z from 'zod';
import { Instant } from '../calendar';
import { Id } from '../text';
import { MAX_BUDGET } from './project';

export const Cash = z.int().min(0, 'amount_unreadable').max(MAX_BUDGET, 'amount_too_large').brand<'Kurus'>();

/** A settlement with one person (avans kapama). The rows that it covers point at it. */
export const Closing = z.object({
  id: Id,
  membershipId: Id,
  /** Counts from 1 for each person, undone ones included, so that no two papers share a number. */
  number: z.int(),
  cashReturned: Cash,
  cashPaidOut: Cash,
  closedByMembershipId: Id,
  closedAt: Instant,
  undone: z.boolean(),
});
export type Closing = z.infer<typeof Closing>;
