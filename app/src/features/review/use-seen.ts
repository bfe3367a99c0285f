import type { Expense } from '@set-defteri/domain/books';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useFeedback, useScreenActive } from '../../ui';
import { usePrefetchReceipt } from '../expenses/receipt/receipt-picture';

/** Longer than the gap in a doubled key or a double tap, and shorter than anyone takes to read a receipt. */
const GLANCE_MS = 400;

/** Whether this version of the expense has stood on the screen, with its picture, for long enough to be judged. */
export function useSeen(expense: Expense, upcoming: Expense[]): boolean {
  const prefetch = usePrefetchReceipt();
  // On a phone, a question's own button lies right over Approve.
  const isCovered = useStore(useFeedback().store, ({ question }) => question !== null);
  const showing = useScreenActive() && !isCovered ? expense.revision : null;
  const [seen, setSeen] = useState<string>();
  const fetchOwn = useEffectEvent(() => prefetch(expense));
  const fetchUpcoming = useEffectEvent(() => Promise.all(upcoming.map(prefetch)));

  useEffect(() => {
    if (!showing) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isOver = false;
    void fetchOwn().then(() => {
      if (isOver) return;
      timer = setTimeout(() => setSeen(showing), GLANCE_MS);
      void fetchUpcoming();
    });
    return () => {
      isOver = true;
      clearTimeout(timer);
      setSeen(undefined);
    };
  }, [showing]);

  return seen === showing;
}
