import { ReceiptMediaType } from '../books';

interface FileType {
  extension: string;
  signature: RegExp;
  /** Whether every phone and browser can show it. The server makes a picture of the others. */
  drawable: boolean;
}

export const RECEIPT_FILE_TYPES: Record<ReceiptMediaType, FileType> = {
  'image/jpeg': { extension: 'jpg', signature: /^\xff\xd8\xff/, drawable: true },
  'image/png': { extension: 'png', signature: /^\x89PNG/, drawable: true },
  'image/webp': { extension: 'webp', signature: /^RIFF.{4}WEBP/s, drawable: true },
  'image/heic': { extension: 'heic', signature: /^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s, drawable: false },
  'application/pdf': { extension: 'pdf', signature: /%PDF-/, drawable: false },
};

/** A PDF's header may lie anywhere in its first kilobyte. */
export const SIGNATURE_BYTES = 1024;

/** Goes by the bytes, since a file's name and declared type are often wrong. Null for a type that we do not take. */
export function mediaTypeOf(bytes: Uint8Array): ReceiptMediaType | null {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return ReceiptMediaType.options.find((type) => RECEIPT_FILE_TYPES[type].signature.test(head)) ?? null;
}
