import { randomBytes, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Holdings, Item } from './holdings';

const MULTIPART_LIMIT_BYTES = 5 * 1024 * 1024;
const UPLOAD_PATH = '/upload/drive/v3/files';

type Metadata = Omit<Item, 'account'>;

const refusal = (statusCode: number, reason: string) => Object.assign(new Error(reason), { statusCode });

/** A multipart/related body: the metadata, then the content. */
function partsOf(body: Buffer, contentType = ''): [Metadata, Buffer] {
  const [, metadata = '', content = ''] = body.toString('latin1').split(`--${contentType.split('boundary=')[1]}`);
  const bytesOf = (part: string) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -2), 'latin1');
  return [JSON.parse(bytesOf(metadata).toString()), bytesOf(content)];
}

/** The calls of Drive's API, version 3, that the adapter makes. */
export function serveApi(http: FastifyInstance, holdings: Holdings): void {
  const uploads = new Map<string | undefined, Metadata>();

  http.setErrorHandler(({ statusCode: code = 500, message }: Error & { statusCode?: number }, _, reply) =>
    reply.code(code).send({ error: { code, message, errors: [{ reason: message }] } }),
  );

  function accountOf({ headers }: FastifyRequest): string {
    const account = holdings.accessTokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
    if (!account) throw refusal(401, 'authError');
    return account;
  }

  function find(account: string, id: string): Item {
    const item = holdings.state.items[id];
    if (item?.account !== account) throw refusal(404, 'notFound');
    return item;
  }

  function create(account: string, metadata: Metadata, content?: Buffer) {
    for (const id of metadata.parents ?? []) find(account, id);
    if (holdings.state.items[metadata.id]) throw refusal(409, 'fileIdInUse');
    if (content && holdings.state.fullAccounts.includes(account)) throw refusal(403, 'storageQuotaExceeded');
    holdings.put({ ...metadata, account }, content);
    return { id: metadata.id };
  }

  http.get('/drive/v3/about', (request) => ({ user: { emailAddress: accountOf(request) } }));

  http.get<{ Querystring: { count: string } }>('/drive/v3/files/generateIds', (request) => {
    accountOf(request);
    const length = Number(request.query.count);
    if (!(length >= 1 && length <= 1000)) throw refusal(400, 'invalidParameter');
    return { ids: Array.from({ length }, () => randomBytes(24).toString('base64url')) };
  });

  http.get<{ Params: { id: string } }>('/drive/v3/files/:id', (request) => ({
    trashed: find(accountOf(request), request.params.id).trashed ?? false,
  }));

  http.post<{ Body: Metadata }>('/drive/v3/files', (request) => create(accountOf(request), request.body));

  http.post<{ Body: Metadata | Buffer }>(UPLOAD_PATH, (request, reply) => {
    const { body, headers } = request;
    const account = accountOf(request);
    if (Buffer.isBuffer(body)) {
      if (body.length > MULTIPART_LIMIT_BYTES) throw refusal(413, 'uploadTooLarge');
      return create(account, ...partsOf(body, headers['content-type']));
    }
    const uploadId = randomUUID();
    uploads.set(uploadId, body);
    return reply.header('location', `http://${request.host}${UPLOAD_PATH}?upload_id=${uploadId}`).send();
  });

  http.put<{ Body: Buffer; Querystring: { upload_id?: string } }>(UPLOAD_PATH, (request) => {
    const metadata = uploads.get(request.query.upload_id);
    if (!metadata) throw refusal(404, 'notFound');
    return create(accountOf(request), metadata, request.body);
  });
}
