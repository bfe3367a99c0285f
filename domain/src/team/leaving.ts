import { activeMembershipOf, type Books, type Changes, type Membership } from '../books';
import { plainExpense } from '../expenses';
import { kurus } from '../money';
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
    // Devices need a tombstone, which keeps nothing that was typed.
    .map((draft) => ({ ...draft, ...plainExpense(kurus(1), 0, 'other', draft.date), deleted: true, revision })),
});
