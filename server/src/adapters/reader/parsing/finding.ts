import { SURE } from '@set-defteri/domain/scans';

/** A field's value, or null where none was found, and how far to trust it. */
export interface Finding<T> {
  value: T | null;
  confidence: number;
}

/** The first two lie above the domain's `SURE`, and the rest are highlighted. */
export const CONFIDENCE = {
  /** Separate parts of the document agree. */
  confirmed: 0.95,
  /** Printed once, and read clearly. */
  clear: 0.75,
  likely: 0.5,
  guessed: 0.25,
};

export const NOT_FOUND: Finding<never> = { value: null, confidence: 0 };

export const isSure = ({ confidence }: Finding<unknown>): boolean => confidence >= SURE;
