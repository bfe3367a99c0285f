import * as z from 'zod';

/** An info slip (bilgi fişi) is no tax document: the money counts, and an invoice is awaited. */
export const DocumentType = z.enum(['receipt', 'invoice', 'info_slip', 'none']);
export type DocumentType = z.infer<typeof DocumentType>;

export const DocumentKind = z.enum(['purchase', 'refund']);
export type DocumentKind = z.infer<typeof DocumentKind>;
