import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as accounts from '@set-defteri/domain/accounts';
import { pathWith } from '@set-defteri/domain/api';
import { pino } from 'pino';
import { afterAll, inject } from 'vitest';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../dev/database';
import { createCollectingMonitor, createDiskFileStore, createMailOutbox } from '../dev/stand-ins';
import { createServer } from '../src/create-server';
import { createInvitationProof } from '../src/features/accounts';

/**
 * The real server on a database of its own, with stand-ins for every port not given.
 * Call it at the top of a test file, or in a `describe`: it ends with the last test there.
 */
export async function startTestServer(
  givenPorts = {},
  { secret = crypto.randomUUID(), templateUrl = inject('templateUrl') } = {},
) {
  const settings = {
    databaseUrl: scratchDatabaseUrl(),
    publicUrl: 'http://set-defteri.test',
    secret,
  };
  await createDatabase(settings.databaseUrl, templateUrl);
  const folder = await mkdtemp(join(tmpdir(), 'set-defteri-files-'));

  let skippedMs = 0;
  const ports = {
    files: createDiskFileStore(folder),
    mail: createMailOutbox(),
    monitor: createCollectingMonitor(),
    log: pino({ level: 'error' }),
    now: () => Date.now() + skippedMs,
    ...givenPorts,
  };
  const server = await createServer(settings, ports);

  afterAll(async () => {
    await server.close();
    await Promise.all([dropDatabase(settings.databaseUrl), rm(folder, { recursive: true })]);
  });

  /** Answers with the status, the headers, and the body as JSON or as bytes. */
  async function call({ method, path }, { params = {}, query, body, sessionToken, headers } = {}) {
    const reply = await server.http.inject({
      method,
      url: pathWith(path, params),
      query,
      payload: body,
      headers: {
        ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
        ...(Buffer.isBuffer(body) && { 'content-type': 'application/octet-stream' }),
        ...headers,
      },
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.rawPayload };
  }

  /** A new person, signed in and with a proved address. Their `call` carries their session, however far the clock skips. */
  async function signUp({
    name = 'Deniz Aksoy',
    email = `${crypto.randomUUID()}@example.com`,
    proved = true,
    ...rest
  } = {}) {
    const link = new URL(await createInvitationProof({ settings, now: ports.now }).linkFor(email));
    const invitationToken = proved ? link.searchParams.get('invitation') : undefined;
    const body = { name, email, password: 'motor-kayit-7', invitationToken, ...rest };
    let session = (await call(accounts.signUp, { body })).body;

    async function callAsPerson(endpoint, request) {
      const reply = await call(endpoint, { ...request, sessionToken: session.sessionToken });
      if (reply.status !== 401) return reply;
      const renewal = await call(accounts.refreshSession, { body: { refreshToken: session.refreshToken } });
      if (renewal.status !== 200) return reply;
      session = renewal.body;
      return call(endpoint, { ...request, sessionToken: session.sessionToken });
    }
    return { ...session, password: body.password, call: callAsPerson };
  }

  return { ...server, ...ports, settings, call, signUp, skip: (ms) => void (skippedMs += ms) };
}
