import { randomUUID } from 'node:crypto';
import * as accounts from '@set-defteri/domain/accounts';
import type { Endpoint } from '@set-defteri/domain/api';
import { applyChanges, emptyBooks, type Books } from '@set-defteri/domain/books';
import type { Command, Intent } from '@set-defteri/domain/commands';
import { markNotificationsRead } from '@set-defteri/domain/notifications';
import type { Language } from '@set-defteri/domain/text';
import { MAX_COMMANDS, sync, type SyncReply } from '@set-defteri/domain/sync';
import type { Api, Input, Reply } from './api';

export interface Newcomer {
  name: string;
  email: string;
  password: string;
  language?: Language;
}

/** Someone who uses the API as a device would, and keeps the books that it is sent. */
export async function signUp(api: Api, newcomer: Newcomer) {
  let session = await api.call(accounts.signUp, { body: newcomer });
  const projects = new Map<string, Books>();
  const cursors: Record<string, string> = {};

  async function call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply<E>> {
    try {
      return await api.call(endpoint, input, session.sessionToken);
    } catch (error) {
      if (!String(error).includes('session_expired')) throw error;
      session = await api.call(accounts.refreshSession, { body: { refreshToken: session.refreshToken } });
      return api.call(endpoint, input, session.sessionToken);
    }
  }

  async function exchange(commands: Command[]): Promise<SyncReply> {
    const reply = await call(sync, { body: { deviceTime: 0, commands, cursors, inboxCursor: null } });
    for (const [index, { refusal }] of reply.results.entries()) {
      if (refusal) throw new Error(`${commands[index]?.intent.type} was refused: ${refusal}`);
    }
    for (const { projectId: id, changes, cursor, restart } of reply.pages) {
      const books = (!restart && projects.get(id)) || (changes.project && emptyBooks(changes.project));
      if (!books) throw new Error('A first page came without its project');
      applyChanges(books, changes);
      projects.set(id, books);
      cursors[id] = cursor;
    }
    return reply;
  }

  return {
    ...newcomer,
    id: session.user.id,
    call,

    /** Throws at a refusal. Answers with the project's books as this person then sees them. */
    async run(projectId: string, intents: Intent[] = []): Promise<Books> {
      // Made at the device's own time of sending, which the server reads as now.
      const unsent = intents.map((intent) => ({ id: randomUUID(), projectId, madeAt: 0, intent }));
      let reply;
      do reply = await exchange(unsent.splice(0, MAX_COMMANDS));
      while (unsent.length > 0 || reply.pages.some((page) => page.remaining > 0));
      const books = projects.get(projectId);
      if (!books) throw new Error(`${newcomer.name} is not in the project`);
      return books;
    },

    async proveEmail(): Promise<void> {
      if (session.user.emailProved) return;
      const earlier = await api.mailsTo(newcomer.email);
      await call(accounts.requestEmailCode);
      const code = await api.readMail(newcomer.email, /^\d+$/m, { skip: earlier.length });
      const user = await call(accounts.proveEmail, { body: { code } });
      session = { ...session, user };
    },

    async readInbox(): Promise<void> {
      const { inbox } = await exchange([]);
      await call(markNotificationsRead, { body: { ids: inbox?.notifications.map(({ id }) => id) ?? [] } });
    },

    grantCredits: (credits: number) => api.grantCredits(newcomer.email, credits),
  };
}

export type Person = Awaited<ReturnType<typeof signUp>>;
