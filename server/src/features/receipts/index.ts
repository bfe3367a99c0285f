import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { adoptScannedReceipt, downloadReceipt, uploadReceipt, type ReceiptFailure } from '@set-defteri/domain/receipts';
import { openTo, requireMember, type Bookkeeper } from '../../core/commands';
import type { Feature, Services } from '../../core/feature';
import { notFound, Refused, route } from '../../core/http';
import { openFile, pictureOf } from './pictures';
import { fileNamed, storeReceipt, type ReceiptName } from './storing';
import { upkeep } from './upkeep';

export { openFile, pictureOf } from './pictures';
export { checkedFileType, fileNamed } from './storing';

/** Where a file waits between being scanned and becoming an expense's receipt. */
export const scanKeyOf = (userId: string, hash: string): string => `users/${userId}/scans/${hash}`;

/** A file can pass for a picture or a PDF and still hold a page with a script in it. */
const NEVER_RUN = { 'x-content-type-options': 'nosniff', 'content-security-policy': "default-src 'none'; sandbox" };

export function receipts(services: Services, books: Bookkeeper): Feature {
  const { db, files } = services;

  async function requireExpense(userId: string, { projectId, expenseId }: ReceiptName) {
    const me = await requireMember(db, projectId, userId);
    return db
      .selectFrom('expenses')
      .select('receipt')
      .where((row) => row.and({ projectId, id: expenseId }))
      .where(openTo(me, 'expenses'))
      .executeTakeFirstOrThrow(notFound);
  }

  async function requireWanted(userId: string, name: ReceiptName): Promise<void> {
    const { receipt } = await requireExpense(userId, name);
    if (receipt?.hash !== name.hash) throw new Refused<ReceiptFailure>(409, 'receipt_replaced');
  }

  return {
    jobs: upkeep(services, books),
    routes: [
      route(uploadReceipt, async ({ user, params, body }) => {
        await requireWanted(user.id, params);
        await storeReceipt(services, books, params, body);
      }),

      route(adoptScannedReceipt, async ({ user, params }) => {
        await requireWanted(user.id, params);
        const scanned = await openFile(files, scanKeyOf(user.id, params.hash));
        await storeReceipt(services, books, params, await buffer(scanned));
      }),

      route(downloadReceipt, async ({ user, params, query, reply }) => {
        await requireExpense(user.id, params);
        const file = await fileNamed(db, params);
        if (!file?.stored) throw notFound();
        reply.headers(NEVER_RUN);
        return query.as === 'original'
          ? { content: await openFile(files, file.key), mediaType: file.mediaType, name: basename(file.key) }
          : { content: await pictureOf(files, file.key, query.as), mediaType: 'image/jpeg' };
      }),
    ],
  };
}
