import type { Expense } from '@set-defteri/domain/books';
import { newestFirst } from '@set-defteri/domain/expenses';

/** Past this many changes, one merge is cheaper than moving each row by itself. */
const FEW = 100;

const isListed = (expense: Expense | undefined): expense is Expense => expense !== undefined && !expense.deleted;

function positionOf(list: Expense[], expense: Expense): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const other = list[middle];
    if (other && other !== expense && newestFirst(other, expense) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A table's expenses, newest first. It is put in order only when read, and then only where it changed. */
export function expenseList(table: Map<string, Expense>) {
  let list: Expense[] = [];
  /** The rows that have changed, each as the list still has it. */
  const stale = new Map<string, Expense | undefined>();

  return {
    /** Call it before the table changes. */
    touch(id: string): void {
      if (!stale.has(id)) stale.set(id, table.get(id));
    },

    read: (): readonly Expense[] => {
      if (stale.size === 0) return list;
      const fresh = [...stale.keys()].map((id) => table.get(id)).filter(isListed);
      if (stale.size > FEW) {
        list = [...list.filter(({ id }) => !stale.has(id)), ...fresh].sort(newestFirst);
      } else {
        // React knows a changed list by its identity. This copies only pointers.
        list = list.slice();
        for (const old of stale.values()) if (isListed(old)) list.splice(positionOf(list, old), 1);
        for (const expense of fresh) list.splice(positionOf(list, expense), 0, expense);
      }
      stale.clear();
      return list;
    },
  };
}
