import type { Readable } from 'node:stream';
import type { User } from '@set-defteri/domain/accounts';
import { Failure, isFile, type Endpoint, type FileContent } from '@set-defteri/domain/api';
import { create as attachmentNamed } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { hasTooManyValues, jsonLimitOf, paceLargeBodies } from './body-limits';
import { Refused } from './failures';
import type { JsonText } from './json-text';

export interface Caller {
  user: User;
  sessionId: string;
}

/** Null where the token is forged or expired, or its session has ended. */
export type Authenticate = (sessionToken: string) => Promise<Caller | null>;

export const sessionTokenOf = ({ headers }: FastifyRequest): string =>
  /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

export interface ServedFile {
  content: Readable | Uint8Array;
  mediaType: string;
  /** With a name, a browser saves the file instead of showing it. */
  name?: string;
}

type Parsed<Schema, AsFile> = Schema extends z.ZodType ? z.output<Schema> : Schema extends FileContent ? AsFile : void;

type Call<E extends Endpoint> = (E extends { public: true } ? unknown : Caller) & {
  params: Parsed<E['params'], never>;
  query: Parsed<E['query'], never>;
  body: Parsed<E['body'], Buffer>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Route {
  endpoint: Endpoint;
  answer(call: object): Promise<unknown>;
}

export const route = <E extends Endpoint>(
  endpoint: E,
  answer: (call: Call<E>) => Promise<Parsed<E['reply'], ServedFile> | JsonText<Parsed<E['reply'], never>>>,
): Route => ({ endpoint, answer });

const Bytes = z.instanceof(Buffer, { error: 'required' }).meta({ type: 'string', format: 'binary' });
const asBytes = { content: { 'application/octet-stream': { schema: Bytes } } };

const schemaOf = ({ summary, params, query, body, reply, public: isPublic }: Endpoint): FastifySchema => ({
  summary,
  security: isPublic ? [] : [{ session: [] }],
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && (isFile(body) ? { body: Bytes, consumes: ['application/octet-stream'] } : { body: z.compile(body) })),
  response: { ...(reply ? { 200: isFile(reply) ? asBytes : reply } : { 204: z.undefined() }), '4xx': Failure },
});

/** For programs that read no UTF-8 name. The library would give them question marks, which Windows forbids in one. */
const inAscii = (name: string) =>
  name
    .normalize('NFD')
    .replaceAll('ı', 'i')
    .replace(/[^ -~]/g, '');

function sendFile(reply: FastifyReply, { content, mediaType, name }: ServedFile): FastifyReply {
  if (name) reply.header('content-disposition', attachmentNamed(name, { fallback: inAscii(name) }));
  return reply.type(mediaType).send(content);
}

/** `scope` is the route's own, since one that takes a file, or no body at all, ignores the type that a request claims. */
export function serve(scope: FastifyInstance, served: Route, authenticate: Authenticate): void {
  const { endpoint } = served;
  if (!endpoint.body || isFile(endpoint.body)) {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
  }
  const callers = new WeakMap<FastifyRequest, Caller>();

  scope.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    bodyLimit: isFile(endpoint.body) ? endpoint.body.maxBytes : jsonLimitOf(endpoint),

    // Before the body is read, so that a stranger's upload takes no memory.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      await paceLargeBodies(request);
      if (endpoint.public) return;
      const caller = await authenticate(sessionTokenOf(request));
      if (!caller) throw new Refused(401, 'session_expired');
      callers.set(request, caller);
    },

    async preValidation({ body }) {
      if (!isFile(endpoint.body) && hasTooManyValues(body)) throw new Refused(413, 'request_too_large');
    },
    async handler(request, reply) {
      const { params, query, body } = request;
      const answer = await served.answer({ ...callers.get(request), params, query, body, request, reply });
      if (reply.sent) return reply;
      if (!endpoint.reply) return reply.code(204).send();
      // Fastify sends a string that has a type as it is.
      if (typeof answer === 'string') reply.type('application/json');
      return isFile(endpoint.reply) ? sendFile(reply, answer as ServedFile) : answer;
    },
  });
}
