import type { Expense, Project } from '../books';
import type { Certainty } from '../duplicates';
import { hasOddVatRate } from '../expenses';
import { ZERO, type Kurus } from '../money';
import { budgetState, type Totals } from '../projects';
import { taxLawOn } from '../tax';

export interface Twin {
  twinId: string;
  certainty: Certainty;
}

/** A reason to look at an expense before approving it. None of them forbids the approval. */
export type Flag =
  | ({ kind: 'duplicate' } & Twin)
  | { kind: 'amount_changed'; scanned: Kurus }
  | { kind: 'no_document' | 'no_picture' | 'picture_awaited' | 'invoice_awaited' | 'odd_vat_rate' }
  | { kind: 'invoice_needed'; from: Kurus }
  | { kind: 'over_budget'; spent: Kurus; budget: Kurus };

interface Surroundings {
  project: Project;
  totals: Totals;
  twin: Twin | undefined;
}

type Check = (expense: Expense, surroundings: Surroundings) => Flag | false;

const duplicate: Check = (_, { twin }) => twin !== undefined && { kind: 'duplicate', ...twin };

const changedAmount: Check = ({ amount, scannedAmount: scanned }) =>
  scanned !== null && scanned !== amount && { kind: 'amount_changed', scanned };

const missingDocument: Check = ({ documentType, receiptState }) => {
  if (documentType === 'none') return { kind: 'no_document' };
  if (receiptState === 'none') return { kind: 'no_picture' };
  return receiptState === 'awaited' && { kind: 'picture_awaited' };
};

const missingInvoice: Check = ({ documentType, amount, date }, { project }) => {
  if (documentType === 'info_slip') return { kind: 'invoice_awaited' };
  // The law's limit is in lira, and we hold no exchange rates.
  const from = project.currency === 'TRY' ? taxLawOn(date).invoiceNeededFrom : null;
  return documentType !== 'invoice' && from !== null && amount >= from && { kind: 'invoice_needed', from };
};

const oddVatRate: Check = (expense) => hasOddVatRate(expense) && { kind: 'odd_vat_rate' };

const overBudget: Check = ({ category, kind }, { project, totals }) => {
  const [spent, budget] = [totals.byCategory[category] ?? ZERO, project.categoryBudgets[category] ?? ZERO];
  return kind === 'purchase' && budgetState(spent, budget) === 'red' && { kind: 'over_budget', spent, budget };
};

const GRAVEST_FIRST = [duplicate, changedAmount, missingDocument, missingInvoice, oddVatRate, overBudget];

export const flagsOf = (expense: Expense, surroundings: Surroundings): Flag[] =>
  GRAVEST_FIRST.map((check) => check(expense, surroundings)).filter((flag) => flag !== false);
