import { hash } from 'node:crypto';
import { requestPasswordReset, resetPassword } from '@set-defteri/domain/accounts';
import type { Database } from '../../core/database';
import type { Services } from '../../core/feature';
import { route, type Route } from '../../core/http';
import { createSeal } from '../../core/keys';
import { networkOf } from '../../core/rate-limit';
import { RESET_LINK_MINUTES, resetLetter } from './letters';
import { refusal } from './refusal';
import { replacePassword } from './replace-password';
import type { Sessions } from './sessions';
import type { Account } from './tables';

/** A link names the password that it replaces, and so works only once. */
const passwordStampOf = ({ passwordHash }: Account) => hash('sha256', passwordHash, 'base64url').slice(0, 16);

/** Undoes what a stranger may have set up under an address before its owner first proved it. */
export type ReclaimAccount = (tx: Database, userId: string) => Promise<void>;

export function passwordResetRoutes(
  { db, mailer, rateLimit, settings, now }: Services,
  sessions: Sessions,
  reclaimAccount: ReclaimAccount,
): Route[] {
  const links = createSeal<{ userId: string; stamp: string }>(settings.secret, 'password-reset');
  const callsFromNetwork = rateLimit('reset-network', { times: 600, perMinutes: 60 });
  const mailsToAddress = rateLimit('reset-mail', { times: 5, perMinutes: RESET_LINK_MINUTES });
  const accounts = db.selectFrom('users').selectAll();

  return [
    route(requestPasswordReset, async ({ body: { email }, request }) => {
      await callsFromNetwork.spend(networkOf(request));
      await mailsToAddress.spend(email);
      const account = await accounts.where('email', '=', email).executeTakeFirst();
      if (!account) return;
      const expiresAt = now() + RESET_LINK_MINUTES * 60_000;
      const token = await links.seal({ userId: account.id, stamp: passwordStampOf(account) }, expiresAt);
      const query = new URLSearchParams({ email, token }).toString();
      await mailer.send(db, resetLetter(account, `${settings.publicUrl}/app/reset-password?${query}`));
    }),

    route(resetPassword, async (call) => {
      await callsFromNetwork.spend(networkOf(call.request));
      const link = await links.open(call.body.token, now());
      const account = link && (await accounts.where('id', '=', link.userId).executeTakeFirst());
      if (!account || passwordStampOf(account) !== link.stamp) throw refusal('link_expired');

      const reset = await replacePassword(db, account, call.body.password, { onFirstProof: reclaimAccount });
      if (!reset) throw refusal('link_expired');
      return sessions.start(reset, call);
    }),
  ];
}
