import { isOwner, type Books, type Membership } from '../books';

/** False for crew without an account, and for a person who has left. */
export const usesApp = (person: Membership | undefined): boolean =>
  person?.status === 'active' && person.userId !== null;

/** Only a person can say that cash left or reached their hand. An owner says it for someone who does not use the app. */
export const speaksFor = ({ memberships }: Pick<Books, 'memberships'>, me: Membership, membershipId: string): boolean =>
  usesApp(memberships.get(membershipId)) ? membershipId === me.id : isOwner(me);
