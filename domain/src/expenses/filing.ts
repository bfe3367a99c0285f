import type { Books, Expense, ExpenseFields, ListItem } from '../books';
import { offered } from '../projects';

const stillOffered = (list: ListItem[], id?: string | null) => offered(list).find((item) => item.id === id)?.id ?? null;

/** The episode and department of the expense last entered for a person, on whichever device. */
export function lastFiling(
  { project, expenses }: Books,
  membershipId: string,
): Pick<ExpenseFields, 'episodeId' | 'departmentId'> {
  let last: Expense | undefined;
  for (const expense of expenses.values()) {
    if (expense.membershipId === membershipId && expense.createdAt >= (last?.createdAt ?? 0)) last = expense;
  }
  return {
    episodeId: stillOffered(project.episodes, last?.episodeId),
    departmentId: stillOffered(project.departments, last?.departmentId),
  };
}
