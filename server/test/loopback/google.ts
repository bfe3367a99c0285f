import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { redirectedFetch } from '../../dev/stand-ins/redirected-fetch';
import { serveOnLoopback } from './http';

export const googleError = (reply, code, reason) =>
  reply.code(code).send({ error: { code, message: reason, errors: [{ reason }] } });

/** One of Google's APIs, open only to a service account that has asked for its scope. */
export async function serveGoogleApi(scope, routes) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const serviceAccount = {
    project_id: 'set-defteri',
    client_email: 'server@set-defteri.test',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const accessToken = randomUUID();

  const url = await serveOnLoopback(() => async (http) => {
    http.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_, form) => form);
    http.post('/token', async ({ body }, reply) => {
      const { payload } = await jwtVerify(new URLSearchParams(body).get('assertion'), publicKey);
      if (payload.scope !== `https://www.googleapis.com/auth/${scope}`)
        return reply.code(400).send({ error: 'invalid_scope' });
      return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
    });
    await http.register(async (api) => {
      api.addHook('onRequest', async ({ headers }, reply) => {
        if (headers.authorization !== `Bearer ${accessToken}`) return googleError(reply, 401, 'authError');
      });
      routes(api);
    });
  });
  return { serviceAccount, fetch: redirectedFetch(url) };
}
