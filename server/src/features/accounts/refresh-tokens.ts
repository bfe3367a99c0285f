import { hash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, type Instant } from '@set-defteri/domain/calendar';
import type { Database } from '../../core/database';

/** A session ends by itself after this long without use. */
export const IDLE_LIMIT_MS = 180 * DAY_MS;
/** A request that the network held up may arrive this long after its retry. */
const STRAGGLER_GRACE_MS = 60_000;
const MAX_OFFERED = 8;

export interface Grant {
  sessionId: string;
  refreshToken: string;
}

const digest = (text: string) => hash('sha256', text, 'base64url');
const randomPart = () => randomBytes(24).toString('base64url');

// A session's tokens all start alike, so that even a long-retired one tells which session it came from.
const familyOf = (token: string) => token.replace(/\..*/s, '');
const tokenIn = (family: string) => `${family}.${randomPart()}`;

export async function openSession(db: Database, userId: string, now: Instant): Promise<Grant> {
  const [id, family] = [randomUUID(), randomPart()];
  const refreshToken = tokenIn(family);
  await db
    .insertInto('sessions')
    .values({ id, userId, familyHash: digest(family), offeredHashes: [digest(refreshToken)], rotatedAt: now })
    .execute();
  return { sessionId: id, refreshToken };
}

export async function closeSession(db: Database, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('familyHash', '=', digest(familyOf(token)))
    .execute();
}

/**
 * A token retires only when one given for it is traded in turn, which shows that a reply arrived. So a device that lost
 * the reply can ask again, however much later. A retired token that comes back was copied, and that ends the session.
 */
export const trade = (db: Database, token: string, now: Instant): Promise<Grant | null> =>
  db.transaction().execute(async (tx) => {
    const session = await tx
      .selectFrom('sessions')
      .selectAll()
      .where('familyHash', '=', digest(familyOf(token)))
      .where('rotatedAt', '>', now - IDLE_LIMIT_MS)
      .forUpdate()
      .executeTakeFirst();
    if (!session) return null;

    const tradedHash = digest(token);
    const isRetry = tradedHash === session.tradedHash;
    if (!isRetry && !session.offeredHashes.includes(tradedHash)) {
      // Not any token soon after a trade, or a thief could keep a session by trading all the time.
      const isStraggler = tradedHash === session.retiredHash && now - session.retiredAt <= STRAGGLER_GRACE_MS;
      if (!isStraggler) await closeSession(tx, token);
      return null;
    }

    const refreshToken = tokenIn(familyOf(token));
    const offeredHashes = [...(isRetry ? session.offeredHashes : []), digest(refreshToken)].slice(-MAX_OFFERED);
    const retired = !isRetry && { retiredHash: session.tradedHash, retiredAt: now };
    await tx
      .updateTable('sessions')
      .set({ tradedHash, offeredHashes, rotatedAt: now, ...retired })
      .where('id', '=', session.id)
      .execute();
    return { sessionId: session.id, refreshToken };
  });
