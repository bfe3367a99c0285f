import { once } from 'node:events';
import { createServer } from 'node:http';
import Fastify from 'fastify';
import { afterAll } from 'vitest';

/** A server on a free port of this machine, until the file's last test. `makeRoutes` is told its address. */
export async function serveOnLoopback(makeRoutes) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}`;
  const http = Fastify({ routerOptions: { maxParamLength: 1000 } });
  await http.register(makeRoutes(url)).ready();
  server.on('request', (request, response) => http.routing(request, response));
  return url;
}
