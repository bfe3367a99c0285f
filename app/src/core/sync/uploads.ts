import { adoptScannedReceipt, uploadReceipt } from '@set-defteri/domain/receipts';
import type { PhotoStore } from '../../ports/photo-store';
import { ApiError, failureCode, type Api } from '../api';
import { movedTo, rowIdOf, type Entry, type Stage, type Store } from '../store';

/** Whether the server has judged the file, so that sending it again would change nothing. */
const isVerdict = (error: unknown) =>
  error instanceof ApiError &&
  (error.status ?? 500) < 500 &&
  !['session_expired', 'rate_limited', 'server_error'].includes(error.code);

/** Answers whether there was anything to send. */
async function send(api: Api, photos: PhotoStore, { command: { projectId, intent } }: Entry): Promise<boolean> {
  if (intent.type !== 'expense.save' || !intent.fields.receipt) return false;
  const { hash } = intent.fields.receipt;
  const params = { projectId, expenseId: intent.expenseId, hash };

  if (intent.fields.source === 'scan') {
    try {
      await api.call(adoptScannedReceipt, { params });
      return true;
    } catch (error) {
      if (failureCode(error) !== 'not_found') throw error;
    }
  }
  // An edit may name a photo that another device took, and has yet to send.
  if (!(await photos.uriOf(hash))) return false;
  await api.upload(uploadReceipt, { params }, (request) => photos.upload(hash, request));
  return true;
}

/** Sends the photos of confirmed entries, and calls `onSent` after each. Rejects where any must be tried again. */
export function uploadPhotos(store: Store, api: Api, photos: PhotoStore, onSent: () => void): Promise<void> {
  const waiting = () => store.memory.outbox.filter(({ stage }) => stage === 'uploading');

  async function stageAfterSending(entry: Entry): Promise<Stage | null> {
    try {
      return (await send(api, photos, entry)) ? { stage: 'uploaded' } : null;
    } catch (error) {
      if (!isVerdict(error)) throw error;
      const expense = store.viewOf(entry.command.projectId)?.books.expenses.get(rowIdOf(entry));
      const unwanted = failureCode(error) === 'receipt_replaced' || expense?.deleted;
      return unwanted ? null : { stage: 'refused', problem: 'photo_refused' };
    }
  }

  async function upload(entry: Entry) {
    const { id } = entry.command;
    const stage = await stageAfterSending(entry);
    await store.transact(async (commit) => {
      const stillWaits = waiting().some(({ command }) => command.id === id);
      if (stillWaits) await commit({ outbox: new Map([[id, stage && movedTo(entry, stage)]]) });
    });
    onSent();
  }

  return store.alone('uploads', async () => {
    const failures: unknown[] = [];
    for (const entry of await store.transact(waiting)) {
      // One file that will not go must not hold up the rest.
      await upload(entry).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  });
}
