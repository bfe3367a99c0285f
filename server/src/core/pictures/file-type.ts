export type ReceiptMediaType = 'image/jpeg' | 'image/png' | 'image/webp' | 'image/heic' | 'application/pdf';

export interface ReceiptFileType {
  mediaType: ReceiptMediaType;
  extension: string;
}

const SIGNATURES: readonly [RegExp, ReceiptFileType][] = [
  [/^\xff\xd8\xff/, { mediaType: 'image/jpeg', extension: 'jpg' }],
  [/^\x89PNG/, { mediaType: 'image/png', extension: 'png' }],
  [/^RIFF.{4}WEBP/s, { mediaType: 'image/webp', extension: 'webp' }],
  [/^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s, { mediaType: 'image/heic', extension: 'heic' }],
  // A PDF's header may lie anywhere in its first kilobyte.
  [/%PDF-/, { mediaType: 'application/pdf', extension: 'pdf' }],
];

/** Goes by the bytes, since a file's name and declared type are often wrong. Null for a type that we do not take. */
export function receiptFileType(bytes: Uint8Array): ReceiptFileType | null {
  const head = Buffer.from(bytes.subarray(0, 1024)).toString('latin1');
  return SIGNATURES.find(([signature]) => signature.test(head))?.[1] ?? null;
}
