import * as z from 'zod';
import {
  accept,
  activeMembershipOf,
  goesByAddress,
  isInCrew,
  nameFromAddress,
  refuse,
  withoutAddress,
  type Actor,
  type Books,
  type Decision,
  type Membership,
  type Rules,
} from '../books';
import { Instant } from '../calendar';
import { Email, Id } from '../text';
import { aboutMembership } from './crew';

/** A waiting invitation, as its addressee sees it. */
export const Invitation = z.object({ membershipId: Id, projectId: Id, projectName: z.string(), invitedAt: Instant });
export type Invitation = z.infer<typeof Invitation>;

export const InvitationIntent = z.discriminatedUnion('type', [
  /** A new `membershipId` adds a person; that of crew added by name gives them an address. */
  z.object({ type: z.literal('invitation.send'), membershipId: Id, email: Email }),
  z.object({ type: z.literal('invitation.resend'), membershipId: Id }),
  z.object({ type: z.literal('invitation.withdraw'), membershipId: Id }),
]);
export type InvitationIntent = z.infer<typeof InvitationIntent>;

export const AnswerInvitation = z.object({
  type: z.literal('invitation.answer'),
  membershipId: Id,
  accepted: z.boolean(),
});
export type AnswerInvitation = z.infer<typeof AnswerInvitation>;

const invite = (membership: Membership, now: Instant, others: Membership[] = []): Decision =>
  accept(
    { memberships: [{ ...membership, role: 'member', status: 'invited', invitedAt: now }, ...others] },
    { event: 'invited', to: { membershipId: membership.id }, subjectId: membership.id },
  );

const stranger = (id: string, email: string): Membership => ({
  id,
  userId: null,
  email,
  name: nameFromAddress(email),
  role: 'member',
  status: 'invited',
  addedByName: false,
  invitedAt: null,
});

/** Crew added by name lose only the address. Anyone else was there only by the invitation. */
const withdrawn = (membership: Membership): Membership =>
  membership.addedByName
    ? { ...membership, status: isInCrew(membership) ? 'active' : 'removed', email: null, invitedAt: null }
    : { ...membership, status: 'removed' };

export const invitationRules: Rules<InvitationIntent> = {
  'invitation.send': {
    ...aboutMembership,
    decide({ membershipId, email }, { books, now }) {
      const named = books.memberships.get(membershipId);
      const sameAddress = [...books.memberships.values()].find((membership) => membership.email === email);
      if (sameAddress?.status === 'invited') return refuse('already_invited');
      if (sameAddress?.status === 'active') return refuse('already_a_member');
      if (named && named === sameAddress) return invite(named, now);
      // An address may have been put on crew added by name in error, so it reaches their money only where they are named.
      if (sameAddress?.addedByName) return refuse('address_on_another');
      // Someone who left or declined comes back onto the same membership, and so to the same rows.
      if (!named) return invite(sameAddress ?? stranger(membershipId, email), now);

      // A membership that has had an account holds that person's money, and is never parted from their address.
      if (named.userId) return refuse('wrong_state');
      if (sameAddress?.userId) return refuse('address_on_another');
      const name = goesByAddress(named) ? nameFromAddress(email) : named.name;
      return invite({ ...named, email, name }, now, sameAddress && [withoutAddress(withdrawn(sameAddress))]);
    },
  },

  'invitation.resend': {
    ...aboutMembership,
    decide({ membershipId }, { books, now }) {
      const membership = books.memberships.get(membershipId);
      return membership?.status === 'invited' ? invite(membership, now) : refuse('wrong_state');
    },
  },

  'invitation.withdraw': {
    ...aboutMembership,
    worksWhenArchived: true,
    decide({ membershipId }, { books }) {
      const membership = books.memberships.get(membershipId);
      const isOpen = membership?.addedByName ? membership.email !== null : membership?.status === 'invited';
      return membership && isOpen ? accept({ memberships: [withdrawn(membership)] }) : refuse('wrong_state');
    },
  },
};

export function answerInvitation(books: Books, { membershipId, accepted }: AnswerInvitation, actor: Actor): Decision {
  const membership = books.memberships.get(membershipId);
  if (membership?.status !== 'invited' || membership.email !== actor.email) return refuse('not_a_member');
  // Anyone can sign up with an address that is not theirs, so they may not even decline for it.
  if (!actor.emailProved) return refuse('email_unproved');
  if (activeMembershipOf(books, actor.id)) return refuse('already_a_member');

  const answered: Membership = accepted
    ? { ...membership, status: 'active', userId: actor.id, name: actor.name, addedByName: false }
    : { ...membership, status: 'declined' };
  return accept(
    { memberships: [answered] },
    { event: accepted ? 'invitation_accepted' : 'invitation_declined', to: 'owners', subjectId: membershipId },
  );
}
