import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { readCursor } from './cursor';

/** Of the projects that a device holds and the person is not in, those that a restored backup took and not a removal. */
export async function forgottenProjectIds(db: Database, cursors: Record<string, string>, projectIds: string[]) {
  const held = Object.entries(cursors)
    .filter(([projectId]) => !projectIds.includes(projectId))
    .map(([projectId, cursor]) => ({ project_id: projectId, ...readCursor(cursor) }));
  if (held.length === 0) return [];
  const { rows } = await sql<{ projectId: string }>`
    select project_id from json_populate_recordset(null::commits, ${JSON.stringify(held)}) held
    left join commits using (project_id, counter, stamp) where commits.stamp is null`.execute(db);
  return rows.map(({ projectId }) => projectId);
}
