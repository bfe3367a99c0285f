import * as z from 'zod';
import { Day, Instant } from '../calendar';
import { CategoryKey } from '../categories';
import { Kurus, lira } from '../money';
import { DocumentKind, DocumentType, VatLine } from '../tax';
import { Id, optionalText } from '../text';

export const MAX_AMOUNT = lira(10_000_000);

export const Amount = z.int().min(1, 'amount_not_positive').max(MAX_AMOUNT, 'amount_too_large').brand<'Kurus'>();

export const ReceiptMediaType = z.enum(['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'application/pdf']);
export type ReceiptMediaType = z.infer<typeof ReceiptMediaType>;

/** Names a file by the SHA-256 of its bytes, which travel apart from the expense. */
export const Receipt = z.object({ hash: z.string().regex(/^[0-9a-f]{64}$/), mediaType: ReceiptMediaType });
export type Receipt = z.infer<typeof Receipt>;

export const PaidFrom = z.enum(['advance', 'pocket', 'company']);
export type PaidFrom = z.infer<typeof PaidFrom>;

/** What a person enters. */
export const ExpenseFields = z.object({
  /** Includes VAT, and is positive for a refund too. */
  amount: Amount,
  vatAmount: Kurus,
  /** Adds up to `amount` and `vatAmount`. Empty where a document mixes rates and prints only its total VAT. */
  vatLines: z.array(VatLine).max(8, 'list_too_long'),
  merchant: optionalText(120),
  category: CategoryKey,
  date: Day,
  note: optionalText(500),
  paidFrom: PaidFrom,
  /** With `paidFrom: 'advance'`, null draws on the cash carried forward. */
  advanceId: Id.nullable(),
  kind: DocumentKind,
  documentType: DocumentType,
  documentNumber: optionalText(40),
  sellerTaxId: optionalText(20),
  /** An electronic invoice's own id. */
  ettn: optionalText(36),
  episodeId: Id.nullable(),
  departmentId: Id.nullable(),
  receipt: Receipt.nullable(),
  source: z.enum(['manual', 'scan']),
  /** What the reader saw, so that a reviewer can tell when the amount was changed. */
  scannedAmount: Kurus.nullable(),
});
export type ExpenseFields = z.infer<typeof ExpenseFields>;

export const ExpenseStatus = z.enum(['draft', 'submitted', 'approved', 'rejected']);
export type ExpenseStatus = z.infer<typeof ExpenseStatus>;

export const Expense = ExpenseFields.extend({
  id: Id,
  membershipId: Id,
  status: ExpenseStatus,
  rejectionReason: z.string().nullable(),
  deleted: z.boolean(),
  closingId: Id.nullable(),
  /** Where the receipt's bytes are. The server moves this on without making a new revision. */
  receiptState: z.enum(['none', 'awaited', 'stored', 'backed_up']),
  /** The id of the command that last changed it. Unlike a count, two devices can never arrive at the same one. */
  revision: Id,
  /** When its fields were last entered, by the server's clock. */
  editedAt: Instant,
  createdAt: Instant,
});
export type Expense = z.infer<typeof Expense>;
