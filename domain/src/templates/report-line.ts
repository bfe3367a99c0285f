import { countsAsSpent, type Books, type Expense } from '../books';
import type { Day } from '../calendar';
import { newestFirst } from '../expenses';
import { categoryLabel, nameIn } from '../projects';
import type { Language } from '../text';

export type ReportedExpense = Pick<
  Expense,
  | 'amount'
  | 'vatAmount'
  | 'vatLines'
  | 'kind'
  | 'merchant'
  | 'category'
  | 'note'
  | 'paidFrom'
  | 'documentType'
  | 'documentNumber'
  | 'sellerTaxId'
> & { date: Day | null };

/** An expense with its number in a report, and the names behind its ids. */
export interface ReportLine<Reported extends ReportedExpense = ReportedExpense> {
  number: number;
  expense: Reported;
  project: string;
  currency: string;
  member: string;
  category: string;
  episode: string;
  department: string;
}

/** Those of the expenses that count as spent, numbered from the oldest. A report's receipts are named by these numbers. */
export const reportLines = (
  { project, memberships }: Pick<Books, 'project' | 'memberships'>,
  expenses: Iterable<Expense>,
  language: Language,
): ReportLine<Expense>[] =>
  [...expenses]
    .filter(countsAsSpent)
    .sort((a, b) => newestFirst(b, a))
    .map((expense, index) => ({
      number: index + 1,
      expense,
      project: project.name,
      currency: project.currency,
      member: memberships.get(expense.membershipId)?.name ?? '',
      category: categoryLabel(project, expense.category, language),
      episode: nameIn(project.episodes, expense.episodeId) ?? '',
      department: nameIn(project.departments, expense.departmentId) ?? '',
    }));
