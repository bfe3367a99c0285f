import type { Books, Membership } from '../books';
import { atLeastZero, negate, sumOf, type Kurus } from '../money';
import { alphabetically } from '../text';
import { statementsOf, type Statement } from './statement';

/** A balance as people say it, with no minus sign: the advance that they hold, and what they are owed. */
export interface CashPosition {
  held: Kurus;
  owed: Kurus;
}

export const cashOf = ({ advanceBalance, toSettle }: Statement): CashPosition => ({
  held: atLeastZero(advanceBalance),
  owed: atLeastZero(negate(toSettle)),
});

export type Holder = Membership & CashPosition;

/** Everyone by name, and their sums. What one person is owed never offsets what another holds. */
export function crewCashOf(books: Books): CashPosition & { holders: Holder[] } {
  const statementOf = statementsOf(books);
  const crew = alphabetically(books.memberships.values(), ({ name }) => name);
  const holders = crew.map((membership) => ({ ...membership, ...cashOf(statementOf(membership.id)) }));
  return { holders, held: sumOf(holders, ({ held }) => held), owed: sumOf(holders, ({ owed }) => owed) };
}
