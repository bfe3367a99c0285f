import { buffer } from 'node:stream/consumers';
import type { Expense } from '@set-defteri/domain/books';
import type { Services } from '../../core/feature';
import { Refused } from '../../core/http';
import { fileNamed, pictureOf } from '../receipts';

/** A JPEG, or why there is none. */
export type Print = Buffer | 'notArrived' | 'unreadable';
export type PrintOf = (expense: Expense) => Promise<Print>;

/** One missing or damaged receipt never holds a closing up. A store that is down does. */
export function printsIn({ db, files }: Pick<Services, 'db' | 'files'>, projectId: string): PrintOf {
  return async ({ id, receipt }) => {
    const file = receipt && (await fileNamed(db, { projectId, expenseId: id, hash: receipt.hash }));
    if (!file?.stored) return 'notArrived';
    try {
      const picture = await pictureOf(files, file.key, 'print');
      return picture instanceof Uint8Array ? Buffer.from(picture) : await buffer(picture);
    } catch (error) {
      if (error instanceof Refused) return 'unreadable';
      throw error;
    }
  };
}
