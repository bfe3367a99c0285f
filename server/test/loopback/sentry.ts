import { gunzipSync } from 'node:zlib';
import { serveOnLoopback } from './http';

/** Keeps each envelope that Sentry would have been sent, as text. */
export async function startLoopbackSentry() {
  const envelopes = [];
  const url = await serveOnLoopback(() => async (http) => {
    http.addContentTypeParser('*', { parseAs: 'buffer' }, async (_, bytes) => bytes);
    http.post('/api/1/envelope/', ({ body, headers }, reply) => {
      envelopes.push(String(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body));
      return reply.header('access-control-allow-origin', '*').send({});
    });
  });
  const events = () =>
    envelopes
      .flatMap((envelope) => envelope.split('\n').map((line) => JSON.parse(line)))
      .filter((item) => item.exception);
  return { dsn: `${url.replace('//', '//key@')}/1`, envelopes, events };
}
