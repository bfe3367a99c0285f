import { SESSION_TOKEN_MS, type Session, type User } from '@set-defteri/domain/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../../core/feature';
import { sessionTokenOf, type Authenticate } from '../../core/http';
import { deriveKey } from '../../core/keys';
import { closeSession, IDLE_LIMIT_MS, openSession, trade, type Grant } from './refresh-tokens';
import { refusal } from './refusal';
import { USER_COLUMNS, type Account } from './tables';

const COOKIE = 'refresh_token';

/** The parts of a call that carry a refresh token, in its body or as a cookie. */
interface Exchange {
  body: { cookie: boolean; refreshToken?: string };
  request: FastifyRequest;
  reply: FastifyReply;
}

const heldToken = ({ body, request }: Exchange) => (body.cookie ? request.cookies[COOKIE] : body.refreshToken) ?? '';

export function createSessions({ db, settings, now }: Services) {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  // Given raw bytes, jose would import them anew for every request.
  const key = crypto.subtle.importKey('raw', deriveKey(settings.secret, 'session'), hmac, false, ['sign', 'verify']);
  const secure = settings.publicUrl.startsWith('https:');
  const cookieOptions = { path: '/auth', httpOnly: true, sameSite: 'strict', secure } as const;

  const userOf = (sessionId: string) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(USER_COLUMNS)
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst();

  async function handOut(user: User, { sessionId, refreshToken }: Grant, { body, reply }: Exchange): Promise<Session> {
    const sessionToken = await new SignJWT({ sub: user.id, sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(new Date(now() + SESSION_TOKEN_MS))
      .sign(await key);
    if (!body.cookie) return { user, sessionToken, refreshToken };
    reply.setCookie(COOKIE, refreshToken, { ...cookieOptions, maxAge: IDLE_LIMIT_MS / 1000 });
    return { user, sessionToken };
  }

  const authenticate: Authenticate = async (sessionToken) => {
    const checks = { algorithms: ['HS256'], currentDate: new Date(now()) };
    const verified = await jwtVerify<{ sid: string }>(sessionToken, await key, checks).catch(() => null);
    const user = verified && (await userOf(verified.payload.sid));
    return user ? { user, sessionId: verified.payload.sid } : null;
  };

  return {
    authenticate,

    async start(account: Account, exchange: Exchange): Promise<Session> {
      const grant = await db.transaction().execute(async (tx) => {
        // A reset may have ended every session while the old password was being checked.
        await tx
          .selectFrom('users')
          .select('id')
          .where('id', '=', account.id)
          .where('passwordHash', '=', account.passwordHash)
          .forShare()
          .executeTakeFirstOrThrow(() => refusal('credentials_wrong'));
        return openSession(tx, account.id, now());
      });
      return handOut(account, grant, exchange);
    },

    async refresh(exchange: Exchange): Promise<Session> {
      const grant = await trade(db, heldToken(exchange), now());
      const user = grant && (await userOf(grant.sessionId));
      if (!user) throw refusal('refresh_refused');
      return handOut(user, grant, exchange);
    },

    async end(exchange: Exchange): Promise<void> {
      const token = heldToken(exchange);
      const caller = token ? null : await authenticate(sessionTokenOf(exchange.request));
      if (caller) await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
      else await closeSession(db, token);
      if (exchange.body.cookie) exchange.reply.clearCookie(COOKIE, cookieOptions);
    },
  };
}

export type Sessions = ReturnType<typeof createSessions>;
