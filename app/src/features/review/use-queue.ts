import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Route } from '../../core/routes';
import { useApp, useOpenProject } from '../../core/shell';
import { sittingAt } from './sitting';

export type Queue = ReturnType<typeof useQueue>;

/** What awaits a verdict, less what has been given one that is still on its way, and the item in hand. */
export function useQueue(route: Route<'review'>) {
  const sitting = sittingAt(useApp(), route);
  const { books, totals } = useOpenProject();
  const { place, deeds } = useStore(sitting.store);

  const waiting = useMemo(() => sitting.readQueue(books, totals), [sitting, books, totals]);
  const items = useMemo(() => {
    const leaving = new Set(deeds.flatMap(({ isSent, expenses }) => (isSent ? [] : expenses.map(({ id }) => id))));
    return waiting.filter(({ expense }) => !leaving.has(expense.id));
  }, [waiting, deeds]);

  const found = items.findIndex(({ expense }) => expense.id === place.id);
  // After the last one come those that were skipped.
  const index = found >= 0 ? found : place.index < items.length ? place.index : 0;
  const item = items[index];
  const id = item?.expense.id;
  // What is in hand stays in hand, whatever arrives above it.
  useEffect(() => sitting.goTo({ id, index }), [sitting, id, index, place.id]);

  /** Absent past either end. */
  function stepTo(to: number) {
    const target = items[to];
    return target && (() => sitting.goTo({ id: target.expense.id, index: to }));
  }

  return { sitting, deeds, items, index, item, stepTo };
}
