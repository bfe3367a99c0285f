import { randomUUID } from 'node:crypto';
import * as argon2id from '@node-rs/argon2';
import { refreshSession, signIn, signOut, signUp } from '@set-defteri/domain/accounts';
import { nameFromAddress } from '@set-defteri/domain/books';
import type { Services } from '../../core/feature';
import { route, type Route } from '../../core/http';
import { networkOf } from '../../core/rate-limit';
import { createInvitationProof } from './invitation-proof';
import { refusal } from './refusal';
import type { Sessions } from './sessions';

export function signInRoutes(services: Services, sessions: Sessions): Route[] {
  const { db, rateLimit, now } = services;
  const invitations = createInvitationProof(services);

  // A crew of 300 on one Wi-Fi shares a network address, so the tight limit is that on one account from one network.
  const signUps = rateLimit('sign-up', { times: 1000, perMinutes: 60 });
  const triesFromNetwork = rateLimit('sign-in-network', { times: 1000, perMinutes: 15 });
  const triesOnAccountFromNetwork = rateLimit('sign-in', { times: 10, perMinutes: 15 });
  const triesOnAccount = rateLimit('sign-in-account', { times: 100, perMinutes: 60 });

  return [
    route(signUp, async (call) => {
      const { email, password, name = nameFromAddress(email), language, invitationToken } = call.body;
      await signUps.spend(networkOf(call.request));
      const passwordHash = await argon2id.hash(password);
      const emailProved = await invitations.proves(invitationToken, email);
      const account = await db
        .insertInto('users')
        .values({ id: randomUUID(), email, emailProved, name, language, passwordHash, createdAt: now() })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => refusal('email_taken'));
      return sessions.start(account, call);
    }),

    route(signIn, async (call) => {
      const { email, password } = call.body;
      const network = networkOf(call.request);
      await triesOnAccountFromNetwork.spend(`${email} ${network}`);
      await triesFromNetwork.spend(network);
      await triesOnAccount.spend(email);

      const account = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
      if (!account || !(await argon2id.verify(account.passwordHash, password))) throw refusal('credentials_wrong');
      await Promise.all([triesOnAccountFromNetwork.reset(`${email} ${network}`), triesOnAccount.reset(email)]);
      return sessions.start(account, call);
    }),

    route(refreshSession, (call) => sessions.refresh(call)),
    route(signOut, (call) => sessions.end(call)),
  ];
}
