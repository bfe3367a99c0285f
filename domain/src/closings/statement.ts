import {
  countsAsHeld,
  countsAsSpent,
  spentOn,
  type Advance,
  type Books,
  type Closing,
  type Expense,
  type PaidFrom,
} from '../books';
import { kurus, subtract, sumOf, type Kurus } from '../money';

export type MoneyRows = Pick<Books, 'expenses' | 'advances' | 'closings'>;

/** The rows of one person that count as money. */
interface Entries {
  received: Advance[];
  handedOn: Advance[];
  expenses: Expense[];
}

interface Ledger extends Entries {
  closings: Closing[];
}

export interface Statement {
  entries: Entries;
  carriedForward: Kurus;
  received: Kurus;
  handedOn: Kurus;
  spent: Record<PaidFrom, Kurus>;
  advanceBalance: Kurus;
  /** Negative where the production owes the person. */
  toSettle: Kurus;
}

const emptyLedger = (): Ledger => ({ received: [], handedOn: [], expenses: [], closings: [] });

/** Given a person, it skips everyone else's expenses, which are nearly all of a season. */
function ledgersOf({ expenses, advances, closings }: MoneyRows, onlyId?: string): Map<string, Ledger> {
  const ledgers = new Map<string, Ledger>();
  const of = (membershipId: string) => {
    let ledger = ledgers.get(membershipId);
    if (!ledger) ledgers.set(membershipId, (ledger = emptyLedger()));
    return ledger;
  };
  for (const advance of advances.values()) {
    if (!countsAsHeld(advance)) continue;
    of(advance.toMembershipId).received.push(advance);
    if (advance.kind === 'handover' && advance.fromMembershipId) of(advance.fromMembershipId).handedOn.push(advance);
  }
  for (const expense of expenses.values()) {
    const isWanted = !onlyId || expense.membershipId === onlyId;
    if (isWanted && countsAsSpent(expense)) of(expense.membershipId).expenses.push(expense);
  }
  for (const closing of closings.values()) if (!closing.undone) of(closing.membershipId).closings.push(closing);
  return ledgers;
}

const ledgerOf = (rows: MoneyRows, membershipId: string): Ledger =>
  ledgersOf(rows, membershipId).get(membershipId) ?? emptyLedger();

const coveredBy = (ledger: Ledger, closingIds: (string | null)[]): Entries => ({
  received: ledger.received.filter((advance) => closingIds.includes(advance.closingId)),
  handedOn: ledger.handedOn.filter((advance) => closingIds.includes(advance.giverClosingId)),
  expenses: ledger.expenses.filter((expense) => closingIds.includes(expense.closingId)),
});

function addUp(entries: Entries, carriedForward: Kurus): Statement {
  const spentFrom = (source: PaidFrom) =>
    sumOf(
      entries.expenses.filter((expense) => expense.paidFrom === source),
      spentOn,
    );
  const spent = { advance: spentFrom('advance'), pocket: spentFrom('pocket'), company: spentFrom('company') };
  const received = sumOf(entries.received, (advance) => advance.amount);
  const handedOn = sumOf(entries.handedOn, (advance) => advance.amount);
  const advanceBalance = kurus(carriedForward + received - handedOn - spent.advance);
  return {
    entries,
    carriedForward,
    received,
    handedOn,
    spent,
    advanceBalance,
    toSettle: subtract(advanceBalance, spent.pocket),
  };
}

function carriedBy(ledger: Ledger, closings: Closing[]): Kurus {
  const cash = sumOf(closings, (closing) => subtract(closing.cashPaidOut, closing.cashReturned));
  const closingIds = closings.map((closing) => closing.id);
  return addUp(coveredBy(ledger, closingIds), cash).toSettle;
}

const openStatement = (ledger: Ledger): Statement =>
  addUp(coveredBy(ledger, [null]), carriedBy(ledger, ledger.closings));

/** Every row of one person that no closing covers, whatever its date. */
export const statementOf = (rows: MoneyRows, membershipId: string): Statement =>
  openStatement(ledgerOf(rows, membershipId));

/** For the whole crew: passes over the books once, then answers for any membership. */
export function statementsOf(rows: MoneyRows): (membershipId: string) => Statement {
  const ledgers = ledgersOf(rows);
  return (membershipId) => openStatement(ledgers.get(membershipId) ?? emptyLedger());
}

/** The statement that a closing settled, before its cash. */
export function statementClosedBy(rows: MoneyRows, closing: Closing): Statement {
  const ledger = ledgerOf(rows, closing.membershipId);
  const earlier = ledger.closings.filter(({ number }) => number < closing.number);
  return addUp(coveredBy(ledger, [closing.id]), carriedBy(ledger, earlier));
}

/** What a closing would cover now: unapproved expenses wait for the next one. */
export const closablePart = ({ entries, carriedForward }: Statement): Statement =>
  addUp({ ...entries, expenses: entries.expenses.filter((expense) => expense.status === 'approved') }, carriedForward);

export const unapprovedIn = ({ entries }: Statement): Expense[] =>
  entries.expenses.filter((expense) => expense.status !== 'approved');
