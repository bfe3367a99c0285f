import { createHmac, randomUUID } from 'node:crypto';
import { EMAIL_CODE_LENGTH, proveEmail, requestEmailCode, type User } from '@set-defteri/domain/accounts';
import type { Services } from '../../core/feature';
import { route, type Route } from '../../core/http';
import { deriveKey } from '../../core/keys';
import { createInvitationProof } from './invitation-proof';
import { CODE_MINUTES, codeLetter } from './letters';
import { refusal } from './refusal';

export function emailProofRoutes(services: Services): Route[] {
  const { db, mailer, rateLimit, settings, now } = services;
  const invitations = createInvitationProof(services);
  // By address, so that deleting the account and signing up again buys no more guesses.
  const mails = rateLimit('code-mail', { times: 5, perMinutes: CODE_MINUTES });
  const guesses = rateLimit('code-guess', { times: 10, perMinutes: 12 * 60 });

  const key = deriveKey(settings.secret, 'email-code');
  const codeOf = (seed: string) =>
    String(createHmac('sha256', key).update(seed).digest().readBigUInt64BE()).slice(-EMAIL_CODE_LENGTH);

  async function checkCode(user: User, typed: string): Promise<void> {
    if (!(await guesses.allows(user.email))) throw refusal('too_many_wrong_codes');
    const sent = await db
      .selectFrom('emailCodes')
      .select('seed')
      .where('userId', '=', user.id)
      .where('expiresAt', '>', now())
      .executeTakeFirst();
    if (!sent || codeOf(sent.seed) !== typed.replace(/\D/g, '')) throw refusal('code_wrong');
  }

  return [
    route(requestEmailCode, async ({ user }) => {
      await mails.spend(user.email);
      const expiresAt = now() + CODE_MINUTES * 60_000;
      await db.deleteFrom('emailCodes').where('userId', '=', user.id).where('expiresAt', '<=', now()).execute();
      // Asking again mails the same code, so it does not matter which mail arrives first.
      const { seed } = await db
        .insertInto('emailCodes')
        .values({ userId: user.id, seed: randomUUID(), expiresAt })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ expiresAt }))
        .returning('seed')
        .executeTakeFirstOrThrow();
      await mailer.send(db, codeLetter(user, codeOf(seed)));
    }),

    route(proveEmail, async ({ user, body }) => {
      if (user.emailProved) return user;
      if ('code' in body) await checkCode(user, body.code);
      else if (!(await invitations.proves(body.invitationToken, user.email))) throw refusal('link_expired');
      await db.updateTable('users').set({ emailProved: true }).where('id', '=', user.id).execute();
      return { ...user, emailProved: true };
    }),
  ];
}
