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

export const isDrawnOn = ({ expenses, advances }: MoneyRows, advanceId: string): boolean =>
  [...expenses.values()].some((expense) => expense.advanceId === advanceId && countsAsSpent(expense)) ||
  [...advances.values()].some(
    (advance) => advance.sourceAdvanceId === advanceId && (countsAsHeld(advance) || awaitsTeammate(advance)),
  );

/** The advance balance, less what is already on its way to a teammate. */
export function freeToHandOver(rows: MoneyRows, membershipId: string): Kurus {
  const onItsWay = [...rows.advances.values()].filter(
    (advance) => advance.fromMembershipId === membershipId && awaitsTeammate(advance),
  );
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
