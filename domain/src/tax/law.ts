import type { Day } from '../calendar';
import { lira, type Kurus } from '../money';

export interface TaxLaw {
  vatRates: readonly number[];
  /** From this amount in lira, a purchase needs an invoice instead of a till receipt. */
  invoiceNeededFrom: Kurus | null;
}

/** Newest first. The newest row holds until a later one is added. */
const CHANGES: readonly (TaxLaw & { since: string })[] = [
  { since: '2026-01-01', vatRates: [0, 1, 10, 20], invoiceNeededFrom: lira(12_000) },
  { since: '2025-01-01', vatRates: [0, 1, 10, 20], invoiceNeededFrom: lira(9_900) },
  { since: '2023-07-10', vatRates: [0, 1, 10, 20], invoiceNeededFrom: null },
];
const EARLIEST: TaxLaw = { vatRates: [0, 1, 8, 18], invoiceNeededFrom: null };

export const taxLawOn = (day: Day): TaxLaw => CHANGES.find(({ since }) => since <= day) ?? EARLIEST;
