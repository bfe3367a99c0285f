import { speaksFor } from '@set-defteri/domain/advances';
import { awaitsTeammate, isOwner, type Books } from '@set-defteri/domain/books';
import type { ProjectView } from '../services';

/** What waits for one person's next step in a project. */
export interface Waiting {
  expensesToReview: number;
  expensesToCorrect: number;
  /** Requests, and hand-overs to people who do not use the app. */
  advancesToDecide: number;
  advancesToSend: number;
  advancesToConfirm: number;
}

function count({ books, me }: ProjectView): Waiting {
  const waiting = {
    expensesToReview: 0,
    expensesToCorrect: 0,
    advancesToDecide: 0,
    advancesToSend: 0,
    advancesToConfirm: 0,
  };
  const owner = isOwner(me);
  for (const { status, deleted, membershipId } of books.project.archived ? [] : books.expenses.values()) {
    if (deleted) continue;
    if (status === 'submitted' && owner) waiting.expensesToReview++;
    if (status === 'rejected' && membershipId === me.id) waiting.expensesToCorrect++;
  }
  for (const advance of books.project.archived ? [] : books.advances.values()) {
    const { state, deleted, toMembershipId } = advance;
    if (deleted) continue;
    if (state === 'requested' && owner) waiting.advancesToDecide++;
    if (state === 'approved' && owner) waiting.advancesToSend++;
    if (state === 'sent' && toMembershipId === me.id) waiting.advancesToConfirm++;
    else if (awaitsTeammate(advance) && speaksFor(books, me, toMembershipId)) waiting.advancesToDecide++;
  }
  return waiting;
}

// The tabs, the sidebar and Project Home all ask, and a season's books are passed over once for each change.
const counted = new WeakMap<Books, Waiting>();

export function waitingIn(view: ProjectView): Waiting {
  const waiting = counted.get(view.books) ?? count(view);
  counted.set(view.books, waiting);
  return waiting;
}
