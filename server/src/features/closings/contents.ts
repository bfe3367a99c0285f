import type { Books, Closing } from '@set-defteri/domain/books';
import { statementClosedBy } from '@set-defteri/domain/closings';
import { formatMoney, type Kurus } from '@set-defteri/domain/money';
import { reportLines } from '@set-defteri/domain/templates';
import type { Language } from '@set-defteri/domain/text';
import { WORDS } from './words';

/** All that a closing's paper says, in one language. */
export function contentsOf(books: Books, closing: Closing, language: Language) {
  const covered = statementClosedBy(books, closing);
  const nameOf = (membershipId: string | null) => books.memberships.get(membershipId ?? '')?.name ?? '';
  return {
    closing,
    covered,
    lines: reportLines(books, covered.entries.expenses, language),
    project: books.project.name,
    person: nameOf(closing.membershipId),
    nameOf,
    language,
    words: WORDS[language],
    money: (amount: Kurus) => formatMoney(amount, language, books.project.currency),
  };
}

export type Contents = ReturnType<typeof contentsOf>;
