import type { Expense } from '../books';
import type { ProjectPage, SyncReply } from './protocol';

function expensesIn(byColumn: NonNullable<ProjectPage['expenseColumns']>): Expense[] {
  const columns = Object.entries(byColumn).map(([field, values]) => ({ field, values }));
  // Copies of one object share its shape, which keeps a season's rows small and quick to read.
  const blank = Object.fromEntries(columns.map(({ field }): [string, unknown] => [field, null]));
  return byColumn.id.map((_, index) => {
    const expense = { ...blank };
    for (const { field, values } of columns) expense[field] = values[index];
    return expense as Expense;
  });
}

/** The reply as it would be without `expensesByColumn`. */
export const inRows = (reply: SyncReply): SyncReply => ({
  ...reply,
  pages: reply.pages.map(({ expenseColumns, ...page }) =>
    expenseColumns ? { ...page, changes: { ...page.changes, expenses: expensesIn(expenseColumns) } } : page,
  ),
});
