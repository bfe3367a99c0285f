import { offeredCategories } from '@set-defteri/domain/projects';
import type { Reading } from '@set-defteri/domain/scans';
import { isValidTaxId } from '@set-defteri/domain/tax';
import type { Database } from '../../core/database';

const lastConfirmed = (db: Database, projectId: string, sellerTaxId: string) =>
  db
    .selectFrom('expenses')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(['merchant', 'category', 'customCategories'])
    .where((expense) => expense.and({ projectId, sellerTaxId, deleted: false }))
    .where('status', 'in', ['submitted', 'approved'])
    .where('merchant', '<>', '')
    .orderBy('editedAt', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Gives a seller the name and the category that the project's people last confirmed for its tax id. */
export async function withKnownSeller(db: Database, projectId: string, reading: Reading): Promise<Reading> {
  const { sellerTaxId, confidence } = reading;
  const known = sellerTaxId && isValidTaxId(sellerTaxId) && (await lastConfirmed(db, projectId, sellerTaxId));
  if (!known) return reading;

  const { merchant, category } = known;
  return offeredCategories(known).includes(category)
    ? { ...reading, merchant, category, confidence: { ...confidence, merchant: 1, category: 1 } }
    : { ...reading, merchant, confidence: { ...confidence, merchant: 1 } };
}
