import type { User } from '@set-defteri/domain/accounts';
import type { Instant } from '@set-defteri/domain/calendar';
import type { Invitation } from '@set-defteri/domain/team';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../core/database';
import type { Seat } from './pages';

/** What other features know of a person, as parts of a query, so that an idle sync asks the database once. */
export interface AccountFacts {
  creditsOf: (userId: string) => Expression<number>;
  driveConnected: (userId: string) => Expression<boolean>;
  inboxCursorOf: (userId: string) => Expression<string>;
}

interface Overview {
  seats: Seat[];
  invitations: Invitation[];
  credits: number;
  driveConnected: boolean;
  inboxCursor: string;
  syncedAt: Instant | null;
}

export async function overviewOf(db: Database, user: User, facts: AccountFacts): Promise<Overview> {
  const { rows } = await sql<Overview>`-- prepared overview
  select
    (select coalesce(json_agg(seat), '[]') from (
      select m.id, m.role, p.id as "projectId", p.counter, p.stamp
      from memberships m join projects p on p.id = m.project_id
      where m.user_id = ${user.id} and m.status = 'active'
    ) seat) as seats,
    (select coalesce(json_agg(invitation), '[]') from (
      select m.id as "membershipId", p.id as "projectId", p.name as "projectName", m.invited_at as "invitedAt"
      from memberships m join projects p on p.id = m.project_id
      where m.email = ${user.email} and m.status = 'invited' order by m.invited_at desc
    ) invitation) as invitations,
    ${facts.creditsOf(user.id)} as credits,
    ${facts.driveConnected(user.id)} as drive_connected,
    ${facts.inboxCursorOf(user.id)} as inbox_cursor,
    (select synced_at from last_syncs where user_id = ${user.id}) as synced_at`.execute(db);
  return rows[0] as Overview;
}
