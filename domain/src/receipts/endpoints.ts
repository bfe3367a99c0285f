import * as z from 'zod';
import { endpoint } from '../api';
import { Receipt } from '../books';
import { RECEIPT_LIMITS, type Unreadable } from '../scans';
import { Id } from '../text';

export type ReceiptFailure =
  /** The expense names another file by now, so this one is no longer wanted. */
  | 'receipt_replaced'
  /** The bytes do not have the hash that the expense names. */
  | 'receipt_mismatch'
  /** An upload is of no type that we take, or no picture can be drawn of a stored file. */
  | Unreadable;

const path = '/projects/:projectId/expenses/:expenseId/receipts/:hash';
const params = z.object({ projectId: Id, expenseId: Id, hash: Receipt.shape.hash });

export const uploadReceipt = endpoint({
  method: 'PUT',
  path,
  summary: 'Send the file that a saved expense names',
  params,
  body: { file: true, maxBytes: RECEIPT_LIMITS.bytes },
});

export const adoptScannedReceipt = endpoint({
  method: 'POST',
  path: `${path}/from-scan`,
  summary: 'Use the file that this person already sent for scanning, or answer 404',
  params,
});

export const downloadReceipt = endpoint({
  method: 'GET',
  path,
  summary: "Fetch an expense's receipt as it came, or as a JPEG that any screen can show",
  params,
  query: z.object({ as: z.enum(['original', 'picture', 'thumbnail']).default('original') }),
  reply: { file: true },
});
