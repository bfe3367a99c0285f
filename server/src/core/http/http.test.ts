import { endpoint } from '@set-defteri/domain/api';
import { Email } from '@set-defteri/domain/text';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { createHttp, route } from '.';
import { createCollectingMonitor } from '../../../dev/stand-ins';

const post = (path, rest) => endpoint({ method: 'POST', path, summary: path, ...rest });
const Address = z.object({ email: Email });

const monitor = createCollectingMonitor();
const http = await createHttp(
  [
    route(post('/echo', { body: Address, reply: Address }), async ({ body }) => ({ ...body, passwordHash: 'secret' })),
    route(post('/file', { body: { file: true, maxBytes: 8 }, reply: { file: true } }), async ({ body }) => ({
      content: body,
      mediaType: 'application/pdf',
      name: 'Işık "fişi"\r\n.pdf',
    })),
    route(post('/bare'), async () => {}),
    route(post('/broken', { public: true }), () => Promise.reject(new Error('Kadıköy Büfe'))),
  ],
  async (token) => (token === 'good' ? { user: {}, sessionId: 's' } : null),
  { log: pino({ level: 'silent' }), monitor, settings: {} },
);

const send = (url, payload, token = 'good') =>
  http.inject({
    method: 'POST',
    url,
    payload,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });

/** The body, its address and its list are three of them. */
const withValues = (count) => ({ email: 'ISIK@example.com', rest: Array(count - 3).fill(0) });

test('a reply holds only what its schema names', async () => {
  expect((await send('/echo', withValues(50_000))).json()).toEqual({ email: 'isik@example.com' });
});

test.each([
  ['a forged token', ['/echo', {}, 'forged'], 401, { code: 'session_expired' }],
  ['a bad field', ['/echo', { email: '' }], 400, { code: 'request_invalid', fields: { email: 'required' } }],
  ['broken JSON', ['/echo', '{'], 400, { code: 'request_invalid' }],
  ['a file past its limit', ['/file', '123456789'], 413, { code: 'request_too_large' }],
  ['JSON of too many values', ['/echo', withValues(50_001)], 413, { code: 'request_too_large' }],
  ['much JSON without a session', ['/broken', ['x'.repeat(128 * 1024)]], 413, { code: 'request_too_large' }],
  ['an unknown path', ['/nowhere', {}], 404, { code: 'not_found' }],
])('%s is refused with a code', async (_, request, status, failure) => {
  const reply = await send(...request);
  expect([reply.statusCode, reply.json()]).toEqual([status, failure]);
});

test("a file's bytes pass untouched whatever type they claim, and its name stays a name", async () => {
  const reply = await send('/file', '{ "a"');
  expect(reply.body).toBe('{ "a"');
  expect(reply.headers['content-disposition']).toContain(String.raw`filename="Isik \"fisi\".pdf"`);
  expect(reply.headers['content-disposition']).toContain(
    `filename*=UTF-8''${encodeURIComponent('Işık "fişi"\r\n.pdf')}`,
  );
});

test('a route without a body answers a client that calls every request JSON', async () => {
  expect((await send('/bare')).statusCode).toBe(204);
});

test("the server's own fault is reported, and its message is not sent", async () => {
  expect((await send('/broken', {})).json()).toEqual({ code: 'server_error' });
  expect(monitor.reports).toMatchObject([{ kind: 'request_failed' }]);
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = (await http.inject('/openapi.json')).json();
  expect(Object.keys(paths)).toEqual(['/echo', '/file', '/bare', '/broken']);
});
