import {
  activeMembershipOf,
  emptyBooks,
  type Books,
  type Changes,
  type Decision,
  type Expense,
} from '@set-defteri/domain/books';
import type { Command } from '@set-defteri/domain/commands';
import { totalsAfter, type Totals } from '@set-defteri/domain/projects';
import { shallow } from 'zustand/vanilla/shallow';
import { isUnconfirmed, rowIdOf, type Entry } from './entry';
import { expenseList } from './expense-list';
import { Replica, TABLES, type Bucket, type Head, type Row, type Table } from './replica';
import type { ProjectView } from './state';

export type Preview = (books: Books | null, command: Command) => Decision;

export type LocalProject = ReturnType<typeof localProject>;

/** Keeps one set of books for the screens. A change costs the rows that it touches, and the unsent commands again. */
export function localProject(head: Head, userId: string, preview: Preview) {
  const replica = new Replica(head);
  const books = emptyBooks(head.project);
  const list = expenseList(books.expenses);
  let overlaid: [Table, id: string][] = [];
  let complete = false;
  let shown: { unsent: Entry[]; view: ProjectView | null } | null = null;

  function show(table: Table, id: string, row: Row | undefined) {
    const rows: Map<string, Row> = books[table];
    if (rows.get(id) === row) return;
    if (table === 'expenses') list.touch(id);
    if (row) rows.set(id, row);
    else rows.delete(id);
  }

  function lay(changes: Changes) {
    books.project = changes.project ?? books.project;
    for (const table of TABLES) {
      for (const row of changes[table] ?? []) {
        overlaid.push([table, row.id]);
        show(table, row.id, row);
      }
    }
  }

  /** Laid over nothing, an edit would count as a second expense. */
  const awaitsItsRow = ({ intent }: Command) =>
    !complete && intent.type === 'expense.save' && intent.baseRevision && !books.expenses.has(intent.expenseId);

  function layAfresh(entries: Entry[]): Totals {
    for (const [table, id] of overlaid) show(table, id, replica.row(table, id));
    overlaid = [];
    books.project = replica.head.project;

    const removed: Expense[] = [];
    const added: Expense[] = [];
    for (const { command, stage } of entries) {
      const decision = preview(books, command);
      if (!decision.ok || awaitsItsRow(command)) continue;
      // The server's totals already count what it has accepted.
      const uncounted = stage === 'queued' ? (decision.changes.expenses ?? []) : [];
      removed.push(...uncounted.flatMap(({ id }) => books.expenses.get(id) ?? []));
      added.push(...uncounted);
      lay(decision.changes);
    }
    return added.length > 0 ? totalsAfter(replica.head.totals, removed, added) : replica.head.totals;
  }

  function viewWith(unsent: Entry[]): ProjectView | null {
    const totals = layAfresh(unsent.filter(isUnconfirmed));
    const me = activeMembershipOf(books, userId);
    if (!me) return null;
    return {
      project: books.project,
      me,
      totals,
      books: { ...books },
      expenses: list.read,
      pendingIds: new Set(unsent.map(rowIdOf)),
      complete,
      progress: replica.head.progress,
    };
  }

  return {
    replica,

    /** Takes what is now on disk. */
    confirm(newHead: Head, buckets: Bucket[]): void {
      replica.head = newHead;
      for (const bucket of buckets) {
        replica.take(bucket);
        for (const row of bucket.rows) show(bucket.table, row.id, row);
      }
      complete = newHead.progress === null && replica.unread().length === 0;
      shown = null;
    },

    /** The same object for as long as nothing has changed. */
    view(unsent: Entry[]): ProjectView | null {
      if (!shown || !shallow(shown.unsent, unsent)) shown = { unsent, view: viewWith(unsent) };
      return shown.view;
    },
  };
}
