import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { html } from '../../../src/core/html';
import { sendDevPage } from '../../pages/page';
import type { Holdings } from './holdings';

export const CLIENT = { clientId: 'local-drive', clientSecret: 'local-drive-secret' };

type Fields = Record<string, string | undefined>;

/** Google's consent page and token endpoints. */
export function serveOAuth(http: FastifyInstance, holdings: Holdings, redirectUri: string): void {
  const consents = new Map<string | undefined, Fields>();

  http.get<{ Querystring: Fields }>('/consent', ({ query }, reply) => {
    const carried = Object.entries(query).map(
      ([name, value = '']) => html`<input type="hidden" name="${name}" value="${value}" />`,
    );
    const form = html`<p>
        This page stands in for Google's. Set Defteri asks to see and edit the files that it creates.
      </p>
      <form action="answer">
        ${carried}
        <label>Account <input name="account" value="yapim@example.com" required /></label>
        <button name="answer" value="allow">Allow</button>
        <button name="answer" value="deny">Deny</button>
      </form>`;
    return sendDevPage(reply, 'Local Drive', form);
  });

  http.get<{ Querystring: Fields }>('/answer', ({ query }, reply) => {
    if (query.redirect_uri !== redirectUri) return reply.code(400).send({ error: 'redirect_uri_mismatch' });
    const back = new URLSearchParams({ state: query.state ?? '' });
    if (query.answer === 'allow') {
      const code = `4/${randomUUID()}`;
      consents.set(code, query);
      back.set('code', code);
    } else back.set('error', 'access_denied');
    return reply.redirect(`${redirectUri}?${back.toString()}`);
  });

  function accessFor(account: string) {
    const token = randomUUID();
    holdings.accessTokens.set(token, account);
    return { access_token: token, token_type: 'Bearer', expires_in: 3599 };
  }

  function tokensFor({ grant_type, refresh_token = '', code, code_verifier = '' }: Fields) {
    if (grant_type === 'refresh_token') {
      const account = holdings.state.grants[refresh_token];
      return account ? accessFor(account) : null;
    }
    const { account, scope, code_challenge, access_type, prompt } = consents.get(code) ?? {};
    consents.delete(code);
    if (!account || code_challenge !== createHash('sha256').update(code_verifier).digest('base64url')) return null;

    const isFirst = !Object.values(holdings.state.grants).includes(account);
    const lasting = access_type === 'offline' && (isFirst || prompt === 'consent') ? `1//${randomUUID()}` : undefined;
    if (lasting) holdings.grant(lasting, account);
    return { ...accessFor(account), scope, refresh_token: lasting };
  }

  http.post<{ Body: Buffer }>('/token', ({ body }, reply) => {
    const fields = Object.fromEntries(new URLSearchParams(body.toString()));
    if (fields.client_secret !== CLIENT.clientSecret) return reply.code(401).send({ error: 'invalid_client' });
    return tokensFor(fields) ?? reply.code(400).send({ error: 'invalid_grant' });
  });

  http.post<{ Querystring: Fields }>('/revoke', ({ query }, reply) => {
    const account = holdings.state.grants[query.token ?? ''];
    if (!account) return reply.code(400).send({ error: 'invalid_token' });
    holdings.revoke(account);
    return {};
  });
}
