import type { Bookkeeper, Changed } from '../../core/commands';
import type { Services } from '../../core/feature';
import { defineJob, type JobHandler } from '../../core/jobs';
import { fileNamed, keyPrefixOf, markStored, type ReceiptName } from './storing';

const reuseFile = defineJob<ReceiptName>('reuse-receipt');
const removeFiles = defineJob<Omit<ReceiptName, 'hash'>>('remove-receipts');

/** An edit may go back to an earlier photo that no device holds any more, so none would send it. */
async function reuseEarlierFiles({ tx, books, before, changes }: Changed): Promise<void> {
  for (const { id, receipt } of changes.expenses ?? []) {
    const earlier = before?.expenses.get(id);
    if (!earlier || !receipt || earlier.receipt?.hash === receipt.hash) continue;
    const name = { projectId: books.project.id, expenseId: id, hash: receipt.hash };
    if ((await fileNamed(tx, name))?.stored) await reuseFile.enqueue(tx, name);
  }
}

/** A delete can be undone, and so keeps its photo. Only the drafts of a closed account go for good. */
async function removeFilesOfDroppedDrafts({ tx, books, before, changes }: Changed): Promise<void> {
  const closed = changes.memberships?.find(({ id, userId }) => !userId && before?.memberships.get(id)?.userId);
  for (const { id, membershipId, deleted } of changes.expenses ?? []) {
    if (deleted && membershipId === closed?.id)
      await removeFiles.enqueue(tx, { projectId: books.project.id, expenseId: id });
  }
}

export function upkeep({ db, files }: Services, books: Bookkeeper): JobHandler[] {
  books.afterChange(reuseEarlierFiles);
  books.afterChange(removeFilesOfDroppedDrafts);
  return [
    reuseFile.handle((name) => markStored(books, name)),
    removeFiles.handle(async (expense) => {
      await files.remove(keyPrefixOf(expense));
      const rows = db.deleteFrom('receiptFiles').where((file) => file.and(expense));
      await rows.execute();
    }),
  ];
}
