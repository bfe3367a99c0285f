import * as z from 'zod';
import { accept, isOwner, PersonName, refuse, Role, type Books, type Membership, type Rules } from '../books';
import { Id } from '../text';

export const CrewIntent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('crew.add'), membershipId: Id, name: PersonName }),
  z.object({ type: z.literal('crew.setRole'), membershipId: Id, role: Role }),
  z.object({ type: z.literal('crew.remove'), membershipId: Id }),
]);
export type CrewIntent = z.infer<typeof CrewIntent>;

export const aboutMembership = {
  subject: ({ membershipId }: { membershipId: string }) => membershipId,
  needs: () => ({ wholeCrew: true }),
  ownersOnly: true,
} as const;

const ownersOf = (books: Pick<Books, 'memberships'>): Membership[] =>
  [...books.memberships.values()].filter((membership) => membership.status === 'active' && isOwner(membership));

export const isLastOwner = (books: Pick<Books, 'memberships'>, membershipId: string): boolean =>
  ownersOf(books).every((owner) => owner.id === membershipId);

export const crewRules: Rules<CrewIntent> = {
  'crew.add': {
    ...aboutMembership,
    decide({ membershipId: id, name }, { books }) {
      const existing = books.memberships.get(id);
      const returning = existing?.status === 'removed' && existing.userId === null;
      if (existing && !returning) return refuse('already_exists');
      return accept({
        memberships: [
          { id, userId: null, email: null, name, role: 'member', status: 'active', addedByName: true, invitedAt: null },
        ],
      });
    },
  },

  'crew.setRole': {
    ...aboutMembership,
    worksWhenArchived: true,
    decide({ membershipId, role }, { books }) {
      const membership = books.memberships.get(membershipId);
      if (membership?.status !== 'active' || !membership.userId || membership.role === role)
        return refuse('wrong_state');
      if (isLastOwner(books, membershipId)) return refuse('last_owner');
      return accept({ memberships: [{ ...membership, role }] });
    },
  },

  'crew.remove': {
    ...aboutMembership,
    worksWhenArchived: true,
    decide({ membershipId }, { books }) {
      const membership = books.memberships.get(membershipId);
      if (!membership || membership.status === 'removed') return refuse('wrong_state');
      if (isLastOwner(books, membershipId)) return refuse('last_owner');
      return accept({ memberships: [{ ...membership, role: 'member', status: 'removed' }] });
    },
  },
};
