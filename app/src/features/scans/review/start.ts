import type { ExpenseFields } from '@set-defteri/domain/books';
import type { Paper } from '@set-defteri/domain/duplicates';
import type { Currency } from '@set-defteri/domain/money';
import { prefill } from '@set-defteri/domain/scans';
import type { Draft } from '../drafts/draft';

/** What is known of a draft's expense before anyone types. */
export const startOf = (draft: Draft, currency: Currency): Partial<ExpenseFields> => ({
  ...(draft.state === 'ready' && prefill(draft.reading, currency)),
  receipt: draft.receipt,
  // The server is asked to reuse a scan's file, which is no use where it never got there.
  source: draft.sent ? 'scan' : 'manual',
});

export const paperOf = (draft: Draft, currency: Currency): Paper => ({ id: draft.id, ...startOf(draft, currency) });
