import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Services } from '../feature';
import { failureOf } from './failures';
import { serve, type Authenticate, type Route } from './route';

/** A phone that loses its signal never closes its connection, which would hold half an upload in memory for ever. */
const SILENCE_MS = 10 * 60_000;
/** Rows are mostly random ids, so a higher level takes much longer and saves little. */
const GZIP_LEVEL = 2;

const CONVENTIONS =
  'Every amount is a whole number of kuruş: 1.200,50 TL is 120050. Days are YYYY-MM-DD, and instants are milliseconds since 1970.';
/** Up to here it takes about a millisecond, and a stream would cost more in time and in memory. */
const GZIP_AT_ONCE_BYTES = 64 * 1024;

export async function createHttp(
  routes: Route[],
  authenticate: Authenticate,
  { log, monitor, settings }: Services,
): Promise<FastifyInstance> {
  function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    const known = failureOf(error);
    if (!known) {
      request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
      monitor.report(error, {
        kind: 'request_failed',
        projectId: (request.params as { projectId?: string }).projectId,
      });
    }
    const { status, failure } = known ?? { status: 500, failure: { code: 'server_error' } };
    return reply.code(status).type('application/json').send(failure);
  }

  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    connectionTimeout: SILENCE_MS,
    trustProxy: settings.trustedProxies,
    // An address that is too long or badly escaped fails before it has a route.
    frameworkErrors: answerFailure,
  });
  http.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);

  // The route's pattern, because an address may hold a token.
  http.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode: status, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'Answered');
  });

  // Closing ends only the connections that are idle then. One still being answered would stay open and hold it up.
  http.addHook('preClose', async () => {
    const sweeping = setInterval(() => http.server.closeIdleConnections(), 100).unref();
    http.server.once('close', () => clearInterval(sweeping));
  });

  http.setNotFoundHandler((_, reply) => reply.code(404).send({ code: 'not_found' }));
  http.setErrorHandler(answerFailure);

  await http.register(cookie);
  // Request bodies stay as they came: a compressed one could unpack far past its limit.
  await http.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: GZIP_LEVEL },
    syncThreshold: GZIP_AT_ONCE_BYTES,
    globalDecompression: false,
  });
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Set Defteri', version: '1', description: CONVENTIONS },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
  });

  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  for (const served of routes) void http.register(async (scope) => serve(scope, served, authenticate));
  return http;
}
