import { randomUUID } from 'node:crypto';
import { markNotificationsRead, type Notification } from '@set-defteri/domain/notifications';
import { insertRows, type Bookkeeper } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Feature, Services } from '../../core/feature';
import { route } from '../../core/http';
import { defineJob } from '../../core/jobs';
import { markRead, trimInboxes } from './inbox';
import { mailInvitations } from './invitation-mail';
import { recipientsIn } from './notices';

export { inboxCursorOf, inboxOf } from './inbox';

export interface Delivery {
  userId: string;
  notification: Notification;
}

/** Queues remote pushes, in the transaction that stores their notifications. */
export type Push = (tx: Database, deliveries: Delivery[]) => Promise<void>;

type Announcement = Pick<Notification, 'event' | 'subjectId'> & { userIds: string[] };

/** Tells people of something that the server itself did. It commits with `tx`. */
export type Notify = (tx: Database, announcement: Announcement & { projectId: string }) => Promise<void>;

export function notifications(services: Services, books: Bookkeeper, push: Push): Feature & { notify: Notify } {
  const { db, now } = services;

  async function announce(tx: Database, projectId: string, actorName: string, announcements: Announcement[]) {
    const project = await tx.selectFrom('projects').select('name').where('id', '=', projectId).executeTakeFirst();
    if (!project) return;
    const about = { projectId, projectName: project.name, actorName, createdAt: now(), read: false };
    const deliveries = announcements.flatMap(({ event, subjectId, userIds }) =>
      userIds.map((userId) => ({ userId, notification: { id: randomUUID(), event, subjectId, ...about } })),
    );
    if (deliveries.length === 0) return;
    const rows = deliveries.map(({ userId, notification }) => ({ userId, ...notification }));
    await insertRows('notifications', rows).execute(tx);
    await push(tx, deliveries);
  }

  books.afterChange(async ({ tx, books: { project }, notices, actor }) => {
    if (!actor || notices.length === 0) return;
    const recipientsOf = await recipientsIn(tx, project.id);
    const told = notices.map((notice) => ({
      ...notice,
      userIds: recipientsOf(notice).filter((id) => id !== actor.id),
    }));
    await announce(tx, project.id, actor.name, told);
  });
  mailInvitations(services, books);

  return {
    notify: (tx, announcement) => announce(tx, announcement.projectId, '', [announcement]),
    routes: [route(markNotificationsRead, ({ user, body }) => markRead(db, user.id, body.ids))],
    jobs: [defineJob('trim-inboxes', { cron: '20 2 * * *' }).handle(() => trimInboxes(db))],
  };
}
