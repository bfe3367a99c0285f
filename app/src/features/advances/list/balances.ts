import { freeToHandOver, remaindersOf } from '@set-defteri/domain/advances';
import { isOwner } from '@set-defteri/domain/books';
import { crewCashOf, statementOf } from '@set-defteri/domain/closings';
import type { ProjectView } from '../../../core/services';

/** Undefined until every row is here: part of the books would give wrong figures. */
export function balancesOf({ books, me, complete }: ProjectView) {
  if (!complete) return undefined;
  return {
    own: statementOf(books, me.id),
    crew: isOwner(me) ? crewCashOf(books) : undefined,
    free: freeToHandOver(books, me.id),
    remainderOf: remaindersOf(books),
  };
}

export type Balances = ReturnType<typeof balancesOf>;
