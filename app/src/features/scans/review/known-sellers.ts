import { countsAsSpent, type Books, type Expense } from '@set-defteri/domain/books';
import { asConfirmed, sellerOf } from '@set-defteri/domain/scans';
import type { Draft } from '../drafts/draft';

const sellerOn = (draft: Draft) => (draft.state === 'ready' ? sellerOf(draft.reading) : null);

/**
 * The server knew only what had been confirmed by the time it read a draft. This adds what came since, so that
 * correcting one of a shop's receipts corrects the rest of the pile.
 */
export function withKnownSellers(drafts: Draft[], { expenses, project }: Books): Draft[] {
  const sellers = new Set(drafts.map(sellerOn));
  const latest = new Map<string | null, Expense>();
  for (const expense of expenses.values()) {
    const { sellerTaxId, merchant, editedAt } = expense;
    if (!sellers.has(sellerTaxId) || !merchant || !countsAsSpent(expense)) continue;
    if (editedAt > (latest.get(sellerTaxId)?.editedAt ?? 0)) latest.set(sellerTaxId, expense);
  }

  return drafts.map((draft) => {
    const known = latest.get(sellerOn(draft));
    const isNews = draft.state === 'ready' && known !== undefined && known.editedAt > draft.createdAt;
    return isNews ? { ...draft, reading: asConfirmed(draft.reading, known, project) } : draft;
  });
}
