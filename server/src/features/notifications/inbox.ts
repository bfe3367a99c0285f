import { INBOX_LENGTH, type Notification } from '@set-defteri/domain/notifications';
import { sql, type GeneratedAlways } from 'kysely';
import type { Database } from '../../core/database';

declare module '../../core/database/connection' {
  interface Tables {
    notifications: Notification & { userId: string; number: GeneratedAlways<number> };
  }
}

/** A digest of the inbox. The newest number would not do, because an older one may commit after it. */
export const inboxCursorOf = (userId: string) =>
  sql<string>`(
    select concat_ws('.', sum(number + created_at), count(*) filter (where read)) from (
      select number, created_at, read from notifications
      where user_id = ${userId} order by number desc limit ${sql.lit(INBOX_LENGTH)}
    ) inbox
  )`;

export const inboxOf = (db: Database, userId: string): Promise<Notification[]> =>
  db
    .selectFrom('notifications')
    .select(['id', 'event', 'projectId', 'projectName', 'subjectId', 'actorName', 'createdAt', 'read'])
    .where('userId', '=', userId)
    .orderBy('number', 'desc')
    .limit(INBOX_LENGTH)
    .execute();

export async function markRead(db: Database, userId: string, ids: string[]): Promise<void> {
  await sql`update notifications set read = true where user_id = ${userId} and id = any(${ids})`.execute(db);
}

/** Drops what has fallen off the end of every inbox. */
export async function trimInboxes(db: Database): Promise<void> {
  await sql`delete from notifications where id in (
    select id from (select id, row_number() over (partition by user_id order by number desc) from notifications) ranked
    where row_number > ${INBOX_LENGTH}
  )`.execute(db);
}
