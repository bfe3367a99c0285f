import { isFile, pathWith, type Endpoint, type FileContent } from '@set-defteri/domain/api';
import { REQUEST_TIMEOUT_MS } from '@set-defteri/domain/sync';
import type * as z from 'zod';
import type { FileReply, FileRequest } from '../../ports/photo-store';
import type { Runtime } from '../../ports/runtime';
import { failureCode } from './api-error';
import { contentOf, fetchWithin, noAnswer, type Answer } from './transport';

type Part<Declared, Name extends string> = Declared extends { [Key in Name]: infer Schema extends z.ZodType }
  ? { [Key in Name]: z.input<Schema> }
  : unknown;

export type Address<Declared> = Part<Declared, 'params'> & Part<Declared, 'query'>;
export type Input<Declared> = Address<Declared> & Part<Declared, 'body'>;

/** An endpoint that takes nothing is called with nothing. */
export type InputArguments<Declared, Options> =
  unknown extends Input<Declared>
    ? [input?: undefined, options?: Options]
    : [input: Input<Declared>, options?: Options];

type JsonReply<Declared> = Declared extends { reply: infer Schema extends z.ZodType } ? z.output<Schema> : void;
export type Reply<Declared> = Declared extends { reply: FileContent } ? Blob : JsonReply<Declared>;

type FileEndpoint = Endpoint & Pick<FileRequest, 'method'>;

/** Every call rejects with an `ApiError`. */
export interface Api {
  call: <Declared extends Endpoint>(
    endpoint: Declared,
    ...rest: InputArguments<Declared, { timeoutMs?: number }>
  ) => Promise<Reply<Declared>>;
  /** For a file that a port sends. `move` is called again if the session had to be refreshed. */
  upload: <Declared extends FileEndpoint>(
    endpoint: Declared,
    address: Address<Declared>,
    move: (request: FileRequest) => Promise<FileReply>,
  ) => Promise<JsonReply<Declared>>;
  /** Likewise for a file that a port fetches. It answers what the port did. */
  download: <Declared extends FileEndpoint, Moved extends FileReply>(
    endpoint: Declared,
    address: Address<Declared>,
    move: (request: FileRequest) => Promise<Moved>,
  ) => Promise<Moved>;
}

export interface Credentials {
  token(): string;
  /** Whether that token is about to expire. Sending it anyway could cost a whole photo's upload. */
  isStale(): boolean;
  /** A token in place of one that is stale, or that the server called expired. */
  renew(expired: string): Promise<string>;
}

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

function pathTo({ path }: Endpoint, { params = {}, query = {} }: AnyInput): string {
  const filled = pathWith(path, params);
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

const bodyHeaders = ({ body }: Endpoint): Record<string, string> =>
  body ? { 'content-type': isFile(body) ? 'application/octet-stream' : 'application/json' } : {};

/** `signedIn` is asked once for each call, so that a resend never goes out under someone else's name. */
export function createApi(serverUrl: string, runtime: Runtime, signedIn: () => Credentials): Api {
  async function send(endpoint: Endpoint, deliver: (headers: Record<string, string>) => Promise<Answer>) {
    const attempt = (headers = {}) => deliver({ ...bodyHeaders(endpoint), ...headers }).then(contentOf, noAnswer);
    if (endpoint.public) return attempt();

    const credentials = signedIn();
    const token = credentials.isStale() ? await credentials.renew(credentials.token()) : credentials.token();
    try {
      return await attempt({ authorization: `Bearer ${token}` });
    } catch (error) {
      if (failureCode(error) !== 'session_expired') throw error;
      return attempt({ authorization: `Bearer ${await credentials.renew(token)}` });
    }
  }

  function call(endpoint: Endpoint, input: AnyInput = {}, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
    const url = serverUrl + pathTo(endpoint, input);
    const request = { url, method: endpoint.method, body: JSON.stringify(input.body) };
    return send(endpoint, (headers) =>
      fetchWithin(runtime, timeoutMs, { ...request, headers }, isFile(endpoint.reply)),
    );
  }

  const upload = (endpoint: FileEndpoint, address: AnyInput, move: (request: FileRequest) => Promise<FileReply>) =>
    send(endpoint, (headers) => move({ method: endpoint.method, url: serverUrl + pathTo(endpoint, address), headers }));

  async function download(
    endpoint: FileEndpoint,
    address: AnyInput,
    move: (request: FileRequest) => Promise<FileReply>,
  ) {
    let moved: FileReply | undefined;
    await upload(endpoint, address, async (request) => (moved = await move(request)));
    return moved;
  }

  // Replies are typed by their declarations but not parsed again: an installed app must bear a newer server's additions.
  return { call, upload, download } as Api;
}
