import { Refusal, type Expense } from '@set-defteri/domain/books';
import type { Intent } from '@set-defteri/domain/commands';
import { createQueueReader } from '@set-defteri/domain/review';
import { createStore } from 'zustand';
import { codeOf } from '../../core/i18n';
import type { Route } from '../../core/routes';
import type { App } from '../../core/shell';
import { approval, rejection, reopening } from '../expenses/use-expense-actions';

/** One verdict, on one expense or on many. */
export interface Deed {
  status: 'approved' | 'rejected';
  /** As they were seen. Once it is sent, only those that the server took, as it left them. */
  expenses: Expense[];
  isSent: boolean;
  answer: Promise<{ moved: Expense[] }>;
}

/** The expense in hand. Should it leave the queue, the one that moves up to its index follows. */
export interface Place {
  id: string | undefined;
  index: number;
}

export type Sitting = ReturnType<typeof createSitting>;

/** One visit to the queue: the person's place in it, and their verdicts, which go out while they read on. */
function createSitting({ services, feedback }: App, { projectId, expenseId }: Route<'review'>) {
  const store = createStore<{ place: Place; deeds: Deed[] }>(() => ({ place: { id: expenseId, index: 0 }, deeds: [] }));

  const show = (expense?: Expense) =>
    expense && store.setState(({ place }) => ({ place: { ...place, id: expense.id } }));

  const setDeeds = (change: (deeds: Deed[]) => Deed[]) => store.setState(({ deeds }) => ({ deeds: change(deeds) }));

  /** Answers with the expenses that it moved and the first that it could not, for which it shows the cause. */
  async function move(expenses: Expense[], status: Expense['status'], intentOf: (expense: Expense) => Intent) {
    const outcomes = await services.workspace().runAll(projectId, expenses.map(intentOf));
    const books = services.state.getState().projects.find(({ project }) => project.id === projectId)?.books;
    const latest = (expense: Expense) => books?.expenses.get(expense.id) ?? expense;

    // Another owner may have been quicker to the same verdict, and that is no failure.
    const failedAt = expenses.findIndex((expense, index) => !outcomes[index]?.ok && latest(expense).status !== status);
    const cause = codeOf(outcomes[failedAt]);
    if (cause) feedback.showFailure(cause);
    return { moved: expenses.filter((_, index) => outcomes[index]?.ok).map(latest), stuck: expenses[failedAt], cause };
  }

  async function judge(seen: Expense[], status: Deed['status'], intentOf: (expense: Expense) => Intent) {
    const deed = { status, expenses: seen, isSent: false, answer: move(seen, status, intentOf) };
    setDeeds((deeds) => [...deeds, deed]);
    const { moved, stuck } = await deed.answer;
    const sent = moved.length > 0 ? [{ ...deed, expenses: moved, isSent: true }] : [];
    setDeeds((deeds) => deeds.flatMap((other) => (other === deed ? sent : other)));
    show(stuck);
  }

  /** Takes back the last verdict, even one that is still on its way. */
  async function undo() {
    const deed = store.getState().deeds.at(-1);
    if (!deed) return;
    const { moved, cause } = await move((await deed.answer).moved, 'submitted', reopening);
    // A lost connection is worth another try. A refusal must not bar the way to the verdicts before it.
    if (!cause || Refusal.safeParse(cause).success)
      setDeeds((deeds) => deeds.filter(({ answer }) => answer !== deed.answer));
    show(moved[0]);
  }

  return {
    store,
    readQueue: createQueueReader(),
    goTo: (place: Place) => store.setState({ place }),
    approve: (expenses: Expense[]) => void judge(expenses, 'approved', approval),
    reject: (expense: Expense, reason: string) => void judge([expense], 'rejected', (seen) => rejection(seen, reason)),
    undo,
  };
}

// A browser unmounts the screen while an expense is edited, and the sitting goes on afterwards.
const sittings = new WeakMap<object, Sitting>();

export function sittingAt(app: App, route: Route<'review'>): Sitting {
  const visit = app.navigation.visitTo(route);
  const sitting = sittings.get(visit) ?? createSitting(app, route);
  sittings.set(visit, sitting);
  return sitting;
}
