import { asConfirmed, sellerOf, type Reading } from '@set-defteri/domain/scans';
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
  const seller = sellerOf(reading);
  const known = seller && (await lastConfirmed(db, projectId, seller));
  return known ? asConfirmed(reading, known, { customCategories: known.customCategories }) : reading;
}
