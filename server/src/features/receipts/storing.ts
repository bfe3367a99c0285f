import type { ReceiptMediaType } from '@set-defteri/domain/books';
import { mediaTypeOf, RECEIPT_FILE_TYPES, type ReceiptFailure } from '@set-defteri/domain/receipts';
import type { Bookkeeper } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Services } from '../../core/feature';
import { notFound, Refused } from '../../core/http';

export interface ReceiptName {
  projectId: string;
  expenseId: string;
  hash: string;
}

type Stores = Pick<Services, 'db' | 'files'>;

/** Every file of one expense has a key that starts with this. */
export const keyPrefixOf = ({ projectId, expenseId }: Omit<ReceiptName, 'hash'>): string =>
  `projects/${projectId}/receipts/${expenseId}`;

export const fileNamed = (db: Database, name: ReceiptName) =>
  db
    .selectFrom('receiptFiles')
    .select(['key', 'mediaType', 'stored'])
    .where((file) => file.and(name))
    .executeTakeFirst();

const sha256 = async (bytes: Uint8Array) => Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex');

/** Refuses bytes that lack their hash, or are of no type that we take. */
export async function checkedFileType(bytes: Uint8Array, hash: string): Promise<ReceiptMediaType> {
  if ((await sha256(bytes)) !== hash) throw new Refused<ReceiptFailure>(422, 'receipt_mismatch');
  const type = mediaTypeOf(bytes);
  if (!type) throw new Refused<ReceiptFailure>(415, 'file_type_unsupported');
  return type;
}

/** An expense's first file has the plain key, and a replacement has its hash as a suffix. */
async function claimKey({ db, files }: Stores, name: ReceiptName, mediaType: ReceiptMediaType) {
  const { extension } = RECEIPT_FILE_TYPES[mediaType];
  const plain = `${keyPrefixOf(name)}.${extension}`;
  const suffixed = `${keyPrefixOf(name)}-${name.hash}.${extension}`;
  // After a restored backup, the store may hold a file that the database has forgotten.
  const taken = await files.get(plain);
  taken?.destroy();
  const claims = (taken ? [suffixed] : [plain, suffixed]).map((key) => ({ ...name, key, mediaType, stored: false }));
  // The first claim that meets no conflict stands, and the next then conflicts with it.
  await db
    .insertInto('receiptFiles')
    .values(claims)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return fileNamed(db, name);
}

/** Tells the devices, unless the expense has moved on to another file. */
export const markStored = (books: Bookkeeper, name: ReceiptName): Promise<void> =>
  books.amend(name.projectId, { expenseId: name.expenseId }, async ({ expenses }, tx) => {
    const file = tx.updateTable('receiptFiles').where((row) => row.and(name));
    await file.set({ stored: true }).execute();
    const expense = expenses.get(name.expenseId);
    const isAwaited = expense?.receiptState === 'awaited' && expense.receipt?.hash === name.hash;
    return isAwaited ? { expenses: [{ ...expense, receiptState: 'stored' }] } : {};
  });

/** Safe to repeat, from whichever step it was cut at. */
export async function storeReceipt(stores: Stores, books: Bookkeeper, name: ReceiptName, bytes: Uint8Array) {
  const file = await claimKey(stores, name, await checkedFileType(bytes, name.hash));
  if (!file) throw notFound();
  if (!file.stored) await stores.files.put(file.key, bytes);
  await markStored(books, name);
}
