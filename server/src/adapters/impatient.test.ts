import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { urlToHttpOptions } from 'node:url';
import { expect, test } from 'vitest';
import { serveOnLoopback } from '../../test/loopback/http';
import { impatient } from './impatient';

const LARGE = Buffer.alloc(20_000_000);
const HOUR_MS = 3_600_000;

const url = await serveOnLoopback(() => async (routes) => {
  routes.get('/silent', () => new Promise(() => {}));
  routes.get('/halting', (_, reply) => void reply.hijack().raw.flushHeaders());
  routes.get('/large', async () => LARGE);
});

const replyTo = (path, silenceMs) =>
  new Promise((resolve, reject) => {
    const options = urlToHttpOptions(new URL(path, url));
    impatient(http, silenceMs).request(options, resolve).on('error', reject).end();
  });

test('gives up on a reply that never starts', async () => {
  await expect(replyTo('/silent', 20)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('gives up on a reply that stops halfway', async () => {
  const reply = await replyTo('/halting', HOUR_MS);
  reply.socket.emit('timeout');
  await expect(buffer(reply)).rejects.toThrow('aborted');
});

test('waits for a reader that is slow itself', async () => {
  const reply = await replyTo('/large', HOUR_MS);
  await expect.poll(() => reply.readableLength).toBeGreaterThan(0);
  reply.socket.emit('timeout');
  expect((await buffer(reply)).length).toBe(LARGE.length);
});
