import type { Expense } from '@set-defteri/domain/books';
import {
  matching,
  prepareSearch,
  sortedBy,
  summaryOf,
  type ExpenseFilter,
  type SortKey,
} from '@set-defteri/domain/expenses';
import { useEffect, useMemo } from 'react';
import { useLanguage } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import type { Sort } from '../../../ui';

/** Few enough to fit between two frames. */
const SLICE = 1000;

/** Spreads the folding of a season's texts over the moments before anyone types. */
function usePreparedSearch(expenses: readonly Expense[]): void {
  useEffect(() => {
    function prepareFrom(start: number) {
      prepareSearch(expenses.slice(start, start + SLICE));
      if (start + SLICE < expenses.length) timer = setTimeout(() => prepareFrom(start + SLICE), 0);
    }
    let timer = setTimeout(() => prepareFrom(0), 0);
    return () => clearTimeout(timer);
  }, [expenses]);
}

/** Sorts before it filters, so that a keystroke costs one pass and no sort. */
export function useListed(filter: ExpenseFilter, { key, descending }: Sort<SortKey>) {
  const language = useLanguage();
  const { books, expenses } = useOpenProject();
  const sorted = useMemo(
    () => (key === 'date' && descending ? expenses() : sortedBy(expenses(), { key, descending }, books, language)),
    [expenses, books, key, descending, language],
  );
  usePreparedSearch(expenses());
  return useMemo(() => {
    const listed = sorted.filter(matching(filter));
    return { listed, summary: summaryOf(listed, filter.vatRate), hasAny: sorted.length > 0 };
  }, [sorted, filter]);
}
