import { refreshSession, signIn, signOut, signUp } from '@set-defteri/domain/accounts';
import { adoptScannedReceipt, uploadReceipt } from '@set-defteri/domain/receipts';
import { correctedTime, sync } from '@set-defteri/domain/sync';
import { memoryBooks } from './memory-books';
import { memoryClock } from './memory-clock';
import { hashOf } from './memory-disk';

export const refusal = (status, code) => Response.json({ code }, { status });

// Networks, for `server.network`.
export const working = (deliver) => deliver();
export const losingReplies = (deliver) => deliver().then(() => Promise.reject(new TypeError('Network request failed')));
export const stalling = (_, { signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject));

/** A stand-in for accounts, sync and receipts, on the domain's rules. Any password will do. `serve` adds a route. */
export function memoryServer(clock = memoryClock()) {
  const routes = new Map();
  const users = new Map();
  const books = memoryBooks();

  async function answer(address, { method, headers, body }) {
    const { pathname, searchParams } = new URL(address);
    for (const [endpoint, handle] of routes) {
      const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
      if (!match || endpoint.method !== method) continue;
      const user = server.sessionTokens.get(headers.authorization?.replace('Bearer ', ''));
      const content = typeof body === 'string' ? endpoint.body.parse(JSON.parse(body)) : body;
      const call = { endpoint, user, params: match.groups, query: Object.fromEntries(searchParams), body: content };
      server.calls.push(call);
      if (!endpoint.public && !user) return refusal(401, 'session_expired');
      const reply = await handle(call);
      if (reply instanceof Response) return reply;
      return endpoint.reply ? Response.json(reply) : new Response(null, { status: 204 });
    }
    return refusal(404, 'not_found');
  }

  const server = {
    url: 'https://set-defteri.test',
    clock,
    books,
    calls: [],
    sessionTokens: new Map(),
    refreshTokens: new Map(),
    /** Receipts' bytes by hash, and those sent for scanning. */
    files: new Map(),
    scans: new Map(),
    account: { credits: 0, driveConnected: false, invitations: [] },
    notifications: [],
    commitsPerPage: Infinity,
    /** Stands between a device and the server. `deliver` gives the real reply. */
    network: working,
    fetch: async (address, request) => server.network(() => answer(address, request), { ...request, address }),
    serve: (endpoint, handle) => void routes.set(endpoint, handle),

    userAt(email, name = email.split('@')[0]) {
      if (!users.has(email))
        users.set(email, { id: crypto.randomUUID(), name, email, emailProved: true, language: 'tr' });
      return users.get(email);
    },
  };

  function grant(user) {
    const [sessionToken, refreshToken] = [crypto.randomUUID(), crypto.randomUUID()];
    server.sessionTokens.set(sessionToken, user);
    server.refreshTokens.set(refreshToken, user);
    return { user, sessionToken, refreshToken };
  }

  function storeReceipt({ user, params: { projectId, expenseId, hash } }, bytes) {
    const expense =
      books.projectIdsOf(user).includes(projectId) && books.projects.get(projectId).expenses.get(expenseId);
    if (!expense || !bytes) return refusal(404, 'not_found');
    if (expense.receipt?.hash !== hash) return refusal(409, 'receipt_replaced');
    if (hashOf(bytes) !== hash) return refusal(422, 'receipt_mismatch');
    server.files.set(hash, bytes);
    return books.commit(projectId, { expenses: [{ ...expense, receiptState: 'stored' }] });
  }

  server.serve(signUp, ({ body }) => grant(server.userAt(body.email, body.name)));
  server.serve(signIn, ({ body }) => grant(server.userAt(body.email)));
  server.serve(signOut, ({ body }) => server.refreshTokens.delete(body.refreshToken));
  server.serve(refreshSession, ({ body: { refreshToken } }) => {
    const user = server.refreshTokens.get(refreshToken);
    return server.refreshTokens.delete(refreshToken) ? grant(user) : refusal(401, 'refresh_refused');
  });
  server.serve(uploadReceipt, (call) => storeReceipt(call, call.body));
  server.serve(adoptScannedReceipt, (call) => storeReceipt(call, server.scans.get(call.params.hash)));

  server.serve(sync, ({ user, body: { commands, cursors, deviceTime, inboxCursor } }) => {
    const serverTime = clock.now();
    const results = commands.map((command) =>
      books.run(user, { ...command, madeAt: correctedTime(command.madeAt, deviceTime, serverTime) }, serverTime),
    );
    const projectIds = books.projectIdsOf(user);
    const inbox = { cursor: hashOf(JSON.stringify(server.notifications)), notifications: server.notifications };
    return {
      serverTime,
      results,
      projectIds,
      forgottenProjectIds: Object.keys(cursors).filter((id) => !projectIds.includes(id) && !books.knows(cursors[id])),
      pages: projectIds.flatMap((id) => books.pageFor(user, id, cursors[id], server.commitsPerPage)),
      account: { user, ...server.account },
      inbox: inbox.cursor === inboxCursor ? null : inbox,
    };
  });

  return server;
}
