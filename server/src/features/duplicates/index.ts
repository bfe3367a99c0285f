import { checkDuplicates, cluesOf, findDuplicates, Paper } from '@set-defteri/domain/duplicates';
import { sql } from 'kysely';
import { requireMember } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Feature, Services } from '../../core/feature';
import { route } from '../../core/http';

function expensesNear(db: Database, projectId: string, papers: Paper[]) {
  const { dates, hashes, ettns } = cluesOf(papers);
  // Each clue repeats the condition of its partial index.
  const sharesAClue = sql<boolean>`(
    date = any(${dates})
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

export function duplicates({ db, rateLimit }: Services): Feature {
  const limit = rateLimit('duplicates', { times: 600, perMinutes: 10 });
  return {
    routes: [
      route(checkDuplicates, async ({ user, params: { projectId }, body: { papers } }) => {
        await requireMember(db, projectId, user.id);
        await limit.spend(user.id);
        const found = findDuplicates(papers, await expensesNear(db, projectId, papers));
        const matches = papers.flatMap(({ id }, index) => (found[index] ? [[id, found[index].certainty]] : []));
        return { matches: Object.fromEntries(matches) };
      }),
    ],
  };
}
