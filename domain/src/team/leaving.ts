import { activeMembershipOf, type Books, type Changes, type Membership } from '../books';
import { isLastOwner } from './crew';

/** What becomes of a project when this person deletes their account. Only someone with an account can take it over. */
export function fateWithout(books: Books, userId: string): 'kept' | 'deleted' | 'needs_owner' {
  const me = activeMembershipOf(books, userId);
  if (!me || !isLastOwner(books, me.id)) return 'kept';
  const hasHeir = [...books.memberships.values()].some((one) => one !== me && one.status === 'active' && one.userId);
  return hasHeir ? 'needs_owner' : 'deleted';
}

/** A deleted account's address and drafts go. Its name and its entries stay, since they are a company's books. */
export const withoutAccount = ({ expenses }: Books, membership: Membership, revision: string): Changes => ({
  memberships: [{ ...membership, userId: null, email: null, role: 'member', status: 'removed' }],
  expenses: [...expenses.values()]
    .filter(({ membershipId, status }) => membershipId === membership.id && status === 'draft')
    .map((draft) => ({ ...draft, deleted: true, revision })),
});
