import type { Unreadable } from '@set-defteri/domain/scans';

/** The fault is the file's own, so trying again would not help. */
export class UnreadableFile extends Error {
  constructor(
    readonly problem: Unreadable,
    options?: ErrorOptions,
  ) {
    super(problem, options);
  }
}

/** Blames the file for whatever a decoder throws. */
export async function decoding<T>(decode: () => T | Promise<T>): Promise<T> {
  try {
    return await decode();
  } catch (cause) {
    throw new UnreadableFile('file_damaged', { cause });
  }
}
