import { jwtVerify } from 'jose';
import { redirectedFetch } from '../../dev/stand-ins/redirected-fetch';
import { createTestStore } from '../../dev/stand-ins/store';
import { serveOnLoopback } from './http';

/** The test store, with an App Store Server API that lists what a test puts into `history`. */
export async function startLoopbackAppStore() {
  const history = [];
  /** Each is the status and error code of one answer. */
  const refusals = [];

  const url = await serveOnLoopback(() => async (http) => {
    // One a page, so that paging is always tried.
    http.post('/inApps/v1/notifications/history', async ({ headers, query, body }, reply) => {
      const claims = { issuer: 'issuer', audience: 'appstoreconnect-v1' };
      await jwtVerify(headers.authorization.replace('Bearer ', ''), store.apiPublicKey, claims);
      const inReach = body.startDate > Date.now() - 180 * 86_400_000 && body.startDate < body.endDate;
      const [status, errorCode] = inReach ? (refusals.shift() ?? []) : [400, 4_000_012];
      if (status) return reply.code(status).send({ errorCode });
      const next = Number(query.paginationToken ?? 0) + 1;
      const notificationHistory = history.slice(next - 1, next);
      return { notificationHistory, hasMore: next < history.length, paginationToken: String(next) };
    });
  });

  const store = await createTestStore(redirectedFetch(url));
  return { ...store, history, refusals };
}
