import { DAY_MS } from '@set-defteri/domain/calendar';
import { forgetPushDevice, pushMessage, registerPushDevice, type PushAddress } from '@set-defteri/domain/push';
import type { Database } from '../../core/database';
import type { Feature, Services } from '../../core/feature';
import { route } from '../../core/http';
import { defineJob } from '../../core/jobs';
import type { Push } from '../notifications';

declare module '../../core/database/connection' {
  interface Tables {
    pushDevices: PushAddress & { sessionId: string };
  }
}

interface Parcel {
  notificationId: string;
  address: PushAddress;
}

const sendPush = defineJob<Parcel>('send-push', { maxAttempts: 8 });

/** Older news waits in the inbox instead. */
const FRESH_MS = DAY_MS;

const devicesIn = (db: Database) => db.selectFrom('pushDevices').innerJoin('sessions', 'sessions.id', 'sessionId');

export function remotePush({ db, notifiers = {}, now }: Services): Feature & { push: Push } {
  const forgetDeviceOf = (sessionId: string) => db.deleteFrom('pushDevices').where('sessionId', '=', sessionId);

  async function deliver({ notificationId, address }: Parcel): Promise<void> {
    // By now the device may have signed out, or passed to someone else.
    const notification = await devicesIn(db)
      .innerJoin('users', 'users.id', 'sessions.userId')
      .innerJoin('notifications', 'notifications.userId', 'users.id')
      .selectAll('notifications')
      .select('language')
      .where((row) => row.and({ ...address, 'notifications.id': notificationId, read: false }))
      .where('notifications.createdAt', '>', now() - FRESH_MS)
      .executeTakeFirst();
    const notifier = notifiers[address.service];
    if (!notification || !notifier) return;

    const outcome = await notifier.push(address.token, pushMessage(notification, notification.language));
    if (outcome === 'token_dead') {
      await db
        .deleteFrom('pushDevices')
        .where((device) => device.and(address))
        .execute();
    } else if (outcome !== 'sent') {
      await sendPush.enqueue(db, { notificationId, address }, { runAt: now() + outcome.retryInSeconds * 1000 });
    }
  }

  return {
    async push(tx, deliveries) {
      const userIds = [...new Set(deliveries.map(({ userId }) => userId))];
      const devices = await devicesIn(tx)
        .select(['userId', 'service', 'token'])
        .where('userId', 'in', userIds)
        .execute();
      for (const { userId, ...address } of devices.filter(({ service }) => notifiers[service])) {
        for (const { notification } of deliveries.filter((delivery) => delivery.userId === userId))
          await sendPush.enqueue(tx, { notificationId: notification.id, address });
      }
    },

    jobs: [sendPush.handle(deliver)],

    routes: [
      route(registerPushDevice, async ({ sessionId, body }) => {
        await forgetDeviceOf(sessionId).where('token', '<>', body.token).execute();
        await db
          .insertInto('pushDevices')
          .values({ ...body, sessionId })
          .onConflict((conflict) => conflict.columns(['service', 'token']).doUpdateSet({ sessionId }))
          .execute();
      }),

      route(forgetPushDevice, async ({ sessionId }) => {
        await forgetDeviceOf(sessionId).execute();
      }),
    ],
  };
}
