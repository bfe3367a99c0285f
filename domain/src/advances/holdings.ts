import {
  awaitsTeammate,
  countsAsHeld,
  countsAsSpent,
  isOwner,
  spentOn,
  type Advance,
  type ExpenseFields,
  type Membership,
} from '../books';
import { statementOf, type MoneyRows } from '../closings';
import { add, subtract, sumOf, ZERO, type Kurus } from '../money';

/** Passes over the books once, then tells what remains of any advance. */
export function remaindersOf({ expenses, advances }: MoneyRows): (advance: Advance) => Kurus {
  const drawn = new Map<string | null, Kurus>();
  const draw = (advanceId: string | null, amount: Kurus) =>
    drawn.set(advanceId, add(drawn.get(advanceId) ?? ZERO, amount));
  for (const expense of expenses.values()) draw(expense.advanceId, spentOn(expense));
  for (const advance of advances.values()) if (countsAsHeld(advance)) draw(advance.sourceAdvanceId, advance.amount);
  return (advance) => subtract(advance.amount, drawn.get(advance.id) ?? ZERO);
}

/** The expenses that an advance paid for, and the hand-overs that left it or are on their way. */
export const drawnOn = ({ expenses, advances }: MoneyRows, advanceId: string) => ({
  expenses: [...expenses.values()].filter((expense) => expense.advanceId === advanceId && countsAsSpent(expense)),
  handOvers: [...advances.values()].filter(
    (advance) => advance.sourceAdvanceId === advanceId && (countsAsHeld(advance) || awaitsTeammate(advance)),
  ),
});

export function isDrawnOn(rows: MoneyRows, advanceId: string): boolean {
  const { expenses, handOvers } = drawnOn(rows, advanceId);
  return expenses.length + handOvers.length > 0;
}

/** The hand-overs to or from a person that count for nobody yet. */
export const unconfirmedHandOvers = ({ advances }: MoneyRows, membershipId: string): Advance[] =>
  [...advances.values()].filter(
    (advance) => awaitsTeammate(advance) && [advance.fromMembershipId, advance.toMembershipId].includes(membershipId),
  );

/** The advance balance, less what is already on its way to a teammate. */
export function freeToHandOver(rows: MoneyRows, membershipId: string): Kurus {
  const onItsWay = unconfirmedHandOvers(rows, membershipId).filter((one) => one.fromMembershipId === membershipId);
  return subtract(
    statementOf(rows, membershipId).advanceBalance,
    sumOf(onItsWay, (advance) => advance.amount),
  );
}

/** The oldest advance with cash left in it, then cash carried forward, then the person's pocket or the company. */
export function defaultSource(rows: MoneyRows, holder: Membership): Pick<ExpenseFields, 'paidFrom' | 'advanceId'> {
  const { entries, advanceBalance } = statementOf(rows, holder.id);
  if (advanceBalance <= 0) return { paidFrom: isOwner(holder) ? 'company' : 'pocket', advanceId: null };
  const remainderOf = remaindersOf(rows);
  const [oldest] = entries.received
    .filter((advance) => remainderOf(advance) > 0)
    .sort((a, b) => a.createdAt - b.createdAt);
  return { paidFrom: 'advance', advanceId: oldest?.id ?? null };
}
