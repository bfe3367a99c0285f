import { randomUUID } from 'node:crypto';
import { endpoint } from '@set-defteri/domain/api';
import { finishDriveConnection, startDriveConnection, type DriveFailure } from '@set-defteri/domain/drive';
import { optionalText } from '@set-defteri/domain/text';
import * as z from 'zod';
import type { Services } from '../../core/feature';
import { Refused, route, type Route } from '../../core/http';
import { DRIVE_CALLBACK_PATH, type Drive } from '../../ports/drive';
import type { Connections } from './connections';
import { queueBackups } from './targets';

const CONSENT_MS = 30 * 60_000;

const returnFromConsent = endpoint({
  method: 'GET',
  path: DRIVE_CALLBACK_PATH,
  summary: "Take Google's answer, and redirect into the app with a one-time handle",
  public: true,
  query: z.object({ state: optionalText(200).default(''), code: optionalText(2000).optional() }),
});

/**
 * The browser that returns from Google has no session, and may even be a victim's who was sent the consent link.
 * So nothing is connected until the person who started shows the handle that this browser was given.
 */
export function consentRoutes({ db, settings, now }: Services, drive: Drive, connections: Connections): Route[] {
  const returnUrls = { phone: 'setdefteri://app/settings', browser: `${settings.publicUrl}/app/settings` };

  return [
    route(startDriveConnection, async ({ user, body }) => {
      const state = randomUUID();
      const { url, verifier } = await drive.startConsent(state);
      const consent = { state, verifier, returnUrl: returnUrls[body.from], expiresAt: now() + CONSENT_MS };
      await db
        .insertInto('driveConsents')
        .values({ userId: user.id, ...consent })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ ...consent, handle: null, code: null }))
        .execute();
      return { url };
    }),

    route(returnFromConsent, async ({ query: { state, code }, reply }) => {
      const handle = randomUUID();
      const consent = await db
        .updateTable('driveConsents')
        .set({ handle, code })
        .where('state', '=', state)
        .where('handle', 'is', null)
        .returning('returnUrl')
        .executeTakeFirst();
      // An unknown state gets a handle that is worth nothing, so that the app can say so in the person's language.
      await reply.redirect(`${consent?.returnUrl ?? returnUrls.browser}?drive=${handle}`);
    }),

    route(finishDriveConnection, async ({ user, body: { handle } }) => {
      const { code, verifier } = await db
        .deleteFrom('driveConsents')
        .where((consent) => consent.and({ userId: user.id, handle }))
        .where('expiresAt', '>', now())
        .returningAll()
        .executeTakeFirstOrThrow(() => new Refused<DriveFailure>(410, 'drive_link_expired'));
      const grant = code ? await drive.finishConsent(code, verifier) : 'denied';
      if (grant === 'denied') throw new Refused<DriveFailure>(403, 'drive_denied');
      if (grant === 'expired') throw new Refused<DriveFailure>(410, 'drive_link_expired');

      await db.transaction().execute(async (tx) => {
        await connections.save(tx, user.id, grant);
        await queueBackups(tx, (targets) => targets.where('users.id', '=', user.id));
      });
    }),
  ];
}
