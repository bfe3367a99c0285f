import { isOwner } from '@set-defteri/domain/books';
import { dayOf } from '@set-defteri/domain/calendar';
import { checkDuplicates, cluesOf, findDuplicates, Paper } from '@set-defteri/domain/duplicates';
import { sql } from 'kysely';
import { requireMember } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Feature, Services } from '../../core/feature';
import { route } from '../../core/http';
import { withinGuesses } from './guesses';

function expensesNear(db: Database, projectId: string, papers: Paper[]) {
  const { dates, hashes, ettns } = cluesOf(papers);
  const amounts = papers.flatMap(({ amount }) => amount ?? []);
  const taxDigits = papers.flatMap(({ sellerTaxId }) => (sellerTaxId ? sellerTaxId.replace(/\D/g, '') : []));
  // Dates alone could bring the whole season. The other two clues repeat the conditions of their partial indexes.
  const sharesAClue = sql<boolean>`(
    date = any(${dates}) and (
      amount = any(${amounts})
      or seller_tax_id <> '' and regexp_replace(seller_tax_id, '[^0-9]', '', 'g') = any(${taxDigits})
    )
    or (receipt is not null and receipt ->> 'hash' = any(${hashes}))
    or (ettn <> '' and lower(ettn) = any(${ettns}))
  )`;
  return db
    .selectFrom('expenses')
    .select([...Paper.keyof().options, 'status', 'deleted'])
    .where('projectId', '=', projectId)
    .where(sharesAClue)
    .execute();
}

export function duplicates({ db, rateLimit, now }: Services): Feature {
  const limit = rateLimit('duplicates', { times: 600, perMinutes: 10 });
  return {
    routes: [
      route(checkDuplicates, async ({ user, params: { projectId }, body }) => {
        const me = await requireMember(db, projectId, user.id);
        await limit.spend(user.id);
        const papers = isOwner(me) ? body.papers : await withinGuesses(db, user.id, dayOf(now()), body.papers);
        const found = findDuplicates(papers, await expensesNear(db, projectId, papers));
        const matches = papers.flatMap(({ id }, index) => (found[index] ? [[id, found[index].certainty]] : []));
        return { matches: Object.fromEntries(matches) };
      }),
    ],
  };
}
