import type { Expense, Project } from '../books';
import { offeredCategories } from '../projects';
import { isValidTaxId } from '../tax';
import type { Reading } from './reading';

/** A tax id that fails its check was misread, and may be anyone's. */
export const sellerOf = ({ sellerTaxId }: Reading): string | null =>
  sellerTaxId && isValidTaxId(sellerTaxId) ? sellerTaxId : null;

/** Gives a reading the name and the category that someone confirmed for the same seller. */
export function asConfirmed(
  reading: Reading,
  { merchant, category }: Pick<Expense, 'merchant' | 'category'>,
  project: Pick<Project, 'customCategories'>,
): Reading {
  const { confidence } = reading;
  return offeredCategories(project).includes(category)
    ? { ...reading, merchant, category, confidence: { ...confidence, merchant: 1, category: 1 } }
    : { ...reading, merchant, confidence: { ...confidence, merchant: 1 } };
}
