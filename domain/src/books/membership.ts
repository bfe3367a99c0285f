import * as z from 'zod';
import { Instant } from '../calendar';
import { Id, requiredText } from '../text';

export const Role = z.enum(['owner', 'member']);
export type Role = z.infer<typeof Role>;

export const PersonName = requiredText(80);

/** What to call someone who has given no name. */
export const nameFromAddress = (email: string): string =>
  email.slice(0, Math.min(email.indexOf('@'), PersonName.maxLength ?? Infinity));

/** A person's place in one project. Money points here, so it outlives their account and needs none. */
export const Membership = z.object({
  id: Id,
  userId: Id.nullable(),
  /** Null for crew added by name, and for every teammate in what a member is sent. */
  email: z.string().nullable(),
  name: PersonName,
  role: Role,
  status: z.enum(['invited', 'active', 'declined', 'removed']),
  /** An owner enters for this person, who stays in the crew whatever becomes of an invitation. */
  addedByName: z.boolean(),
  invitedAt: Instant.nullable(),
});
export type Membership = z.infer<typeof Membership>;

/** Someone who was invited and has not joined has given no name, and goes by a part of their address. */
export const goesByAddress = ({ userId, addedByName, email, name }: Membership): boolean =>
  !userId && !addedByName && email !== null && name === nameFromAddress(email);

export const withoutAddress = (membership: Membership): Membership => ({
  ...membership,
  email: null,
  name: goesByAddress(membership) ? '?' : membership.name,
});
