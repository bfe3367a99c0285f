import * as z from 'zod';
import { spentOn, type Books, type Membership } from '../books';
import { statementsOf } from '../closings';
import { add, atLeastZero, negate, sumOf, ZERO, type Kurus } from '../money';
import { alphabetically, fold } from '../text';

/** A membership's status as an owner reads it: `by_name` is active crew with no account. */
export const Standing = z.enum(['active', 'by_name', 'invited', 'declined', 'removed']);
export type Standing = z.infer<typeof Standing>;

export interface Teammate extends Membership {
  standing: Standing;
  /** Over the whole project. The two balances are those of the open statement. */
  spent: Kurus;
  advanceBalance: Kurus;
  toSettle: Kurus;
  /** False for someone who was only ever invited. */
  hasBooks: boolean;
}

const standingOf = ({ status, userId }: Membership): Standing => (status === 'active' && !userId ? 'by_name' : status);

/** Everyone by name, with those who have left at the end. A withdrawn invitation leaves no trace. */
export function rosterOf(books: Books): Teammate[] {
  const statementOf = statementsOf(books);
  const spending = new Map([...books.advances.values()].map(({ toMembershipId }) => [toMembershipId, ZERO]));
  for (const expense of books.expenses.values())
    spending.set(expense.membershipId, add(spending.get(expense.membershipId) ?? ZERO, spentOn(expense)));

  return alphabetically(books.memberships.values(), ({ name }) => name)
    .map((membership): Teammate => {
      const { id, userId, addedByName } = membership;
      const { advanceBalance, toSettle } = statementOf(id);
      const hasBooks = userId !== null || addedByName || spending.has(id);
      const spent = spending.get(id) ?? ZERO;
      return { ...membership, standing: standingOf(membership), spent, advanceBalance, toSettle, hasBooks };
    })
    .filter(({ status, hasBooks }) => hasBooks || status !== 'removed')
    .sort((a, b) => Number(a.status === 'removed') - Number(b.status === 'removed'));
}

export interface RosterFilter {
  /** Words of a name or an address. */
  search: string;
  standing?: Standing;
}

export function searchRoster(roster: Teammate[], { search, standing }: RosterFilter): Teammate[] {
  const words = fold(search).split(/\s+/);
  return roster
    .filter((teammate) => !standing || teammate.standing === standing)
    .filter(({ name, email }) => words.every((word) => fold(`${name} ${email ?? ''}`).includes(word)));
}

/** One person's debt does not pay another's, so the two directions are summed apart. */
export const rosterTotals = (roster: Teammate[]) => ({
  count: roster.filter(({ hasBooks }) => hasBooks).length,
  spent: sumOf(roster, ({ spent }) => spent),
  dueFromCrew: sumOf(roster, ({ toSettle }) => atLeastZero(toSettle)),
  owedToCrew: sumOf(roster, ({ toSettle }) => atLeastZero(negate(toSettle))),
});
