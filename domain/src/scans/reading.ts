import * as z from 'zod';
import { Day } from '../calendar';
import { CategoryKey } from '../categories';
import { Kurus } from '../money';
import { DocumentKind, DocumentType, VatLine } from '../tax';

/** A field read with less confidence than this is highlighted for a person to check. */
export const SURE = 0.6;

export const ScannedField = z.enum(['amount', 'vatAmount', 'date', 'merchant', 'category']);
export type ScannedField = z.infer<typeof ScannedField>;

/** What the reader made of a document. Null is "not found". */
export const Reading = z.object({
  /** Positive for a refund too. */
  amount: Kurus.nullable(),
  /** Null where rates are mixed or none can be told. */
  vatRate: z.number().nullable(),
  vatAmount: Kurus.nullable(),
  /** Adds up to `amount` and `vatAmount`, or is empty where the split cannot be told. */
  vatLines: z.array(VatLine),
  merchant: z.string().nullable(),
  category: CategoryKey,
  date: Day.nullable(),
  /** An ISO code; TRY unless the document names another. */
  currency: z.string(),
  kind: DocumentKind,
  documentType: DocumentType,
  documentNumber: z.string().nullable(),
  sellerTaxId: z.string().nullable(),
  ettn: z.string().nullable(),
  payment: z.enum(['cash', 'card']).nullable(),
  confidence: z.record(ScannedField, z.number()),
});
export type Reading = z.infer<typeof Reading>;

/** Why a file cannot be read. Trying again would not help. */
export const Unreadable = z.enum([
  'not_a_receipt',
  'file_damaged',
  'file_type_unsupported',
  'file_too_large',
  'too_many_pixels',
  'too_many_pages',
]);
export type Unreadable = z.infer<typeof Unreadable>;

export type ReadingOutcome = { ok: true; reading: Reading } | { ok: false; problem: Unreadable };

export const RECEIPT_LIMITS = { bytes: 25 * 1024 * 1024, pixels: 64_000_000, pdfPages: 20, batch: 20 };
