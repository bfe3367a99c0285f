import * as z from 'zod';
import { countsAsSpent, spentOn, type Expense } from '../books';
import { Day } from '../calendar';
import { Kurus, sumOf } from '../money';
import { Id } from '../text';

/** Which of a project's expenses a report holds. The empty scope is everything that counts as spent. */
export const ReportScope = z
  .object({ from: Day, to: Day, membershipId: Id, episodeId: Id, departmentId: Id, approvedOnly: z.boolean() })
  .partial();
export type ReportScope = z.infer<typeof ReportScope>;

const FILINGS = ['membershipId', 'episodeId', 'departmentId'] as const;

/** All that a scope looks at. */
export const SCOPED_FIELDS = [...FILINGS, 'date', 'status', 'deleted'] as const;

export const inScope =
  (scope: ReportScope) =>
  (expense: Pick<Expense, (typeof SCOPED_FIELDS)[number]>): boolean =>
    countsAsSpent(expense) &&
    (!scope.approvedOnly || expense.status === 'approved') &&
    expense.date >= (scope.from ?? expense.date) &&
    expense.date <= (scope.to ?? expense.date) &&
    FILINGS.every((field) => !scope[field] || expense[field] === scope[field]);

export const Tally = z.object({ lines: z.int(), receipts: z.int(), total: Kurus });
export type Tally = z.infer<typeof Tally>;

/** What a report of these expenses holds. The screen shows it before the credit is spent, and the report keeps it. */
export const tallyOf = (expenses: readonly Expense[]): Tally => ({
  lines: expenses.length,
  receipts: expenses.filter(({ receipt }) => receipt).length,
  total: sumOf(expenses, spentOn),
});
