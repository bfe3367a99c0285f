import type { User } from '@set-defteri/domain/accounts';
import {
  applyChanges,
  type Actor,
  type Books,
  type Changes,
  type Needs,
  type Notice,
  type Refusal,
} from '@set-defteri/domain/books';
import type { Intent } from '@set-defteri/domain/commands';
import type { CommandResult } from '@set-defteri/domain/sync';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../database';
import type { Services } from '../feature';
import { accountChanges, type Amendment } from './account-changes';
import { decideInOrder, wantedBy, type Incoming, type Outcome } from './batch';
import { load, type Loaded, type Wanted } from './load';
import { createTurns } from './turns';
import { changesBetween, copyOf, write } from './write';

export interface Changed {
  tx: Database;
  /** Only the rows that the change needed. `before` is null for a new project. */
  books: Books;
  before: Books | null;
  changes: Changes;
  notices: Notice[];
  /** Null where the server itself acted. */
  actor: Actor | null;
}

type ChangeHook = (changed: Changed) => Promise<void>;
type SyncHook = (synced: { user: User; projectIds: string[] }) => Promise<void>;
type Guard = (actor: Actor) => Promise<Refusal | undefined>;

/** A sum past the safe integers, or PostgreSQL's classes of bad data and broken constraints: no retry would help. */
const isFaultOfCommand = (error: unknown) =>
  error instanceof RangeError || (error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? ''));

/** The one way to change a project's books. */
export function createBookkeeper({ db, now, monitor }: Pick<Services, 'db' | 'now' | 'monitor'>) {
  const changeHooks: ChangeHook[] = [];
  const syncHooks: SyncHook[] = [];
  const guards = new Map<Intent['type'] | undefined, Guard>();
  const inTurn = createTurns();

  // Waiting here instead of at the lock keeps a busy project from holding every connection.
  const transact = <T>(projectId: string, work: (tx: Database) => Promise<T>) =>
    inTurn(projectId, () => db.transaction().execute(work));

  async function lockAndLoad(tx: Database, projectId: string, wanted: Wanted[]): Promise<Loaded> {
    // Not a row lock, because a project that is being created has no row yet.
    await sql`select pg_advisory_xact_lock(hashtextextended(${`project ${projectId}`}, 0))`.execute(tx);
    return load(tx, projectId, wanted);
  }

  async function commit(tx: Database, projectId: string, loaded: Loaded, outcome: Outcome): Promise<void> {
    const { books, records, notices, actor } = outcome;
    const changes = books && changesBetween(loaded.books, books);
    await write(tx, projectId, loaded, changes, records);
    if (!books || !changes) return;
    for (const hook of changeHooks) await hook({ tx, books, before: loaded.books, changes, notices, actor });
  }

  const runBatch = (projectId: string, actor: Actor, commands: Incoming[]) =>
    transact(projectId, async (tx) => {
      const loaded = await lockAndLoad(tx, projectId, wantedBy(actor, commands));
      const { outcome, results } = decideInOrder(loaded, actor, commands, now());
      await commit(tx, projectId, loaded, outcome);
      return results;
    });

  /** Where a batch cannot be written, each command goes alone, and the one at fault is refused. */
  async function runSafely(projectId: string, actor: Actor, commands: Incoming[]): Promise<CommandResult[]> {
    try {
      return await runBatch(projectId, actor, commands);
    } catch (error) {
      if (!isFaultOfCommand(error)) throw error;
      const [only, second] = commands;
      if (only && !second) {
        monitor.report(error, { kind: 'sync_failed', projectId });
        return runBatch(projectId, actor, [{ ...only, intent: null }]);
      }
      const results: CommandResult[] = [];
      for (const command of commands) results.push(...(await runSafely(projectId, actor, [command])));
      return results;
    }
  }

  async function amendIn(tx: Database, projectId: string, needs: Needs, amendment: Amendment): Promise<void> {
    const loaded = await lockAndLoad(tx, projectId, [needs]);
    if (!loaded.books) return;
    const books = copyOf(loaded.books);
    applyChanges(books, await amendment(loaded.books, tx));
    await commit(tx, projectId, loaded, { books, records: [], notices: [], actor: null });
  }

  return {
    /** One transaction for each project. The results come project by project. */
    async run(actor: Actor, commands: Incoming[]): Promise<CommandResult[]> {
      const batches = new Map(commands.map(({ projectId }): [string, Incoming[]] => [projectId, []]));
      for (const command of commands) {
        const guard = guards.get(command.intent?.type);
        batches.get(command.projectId)?.push(guard ? { ...command, refusal: await guard(actor) } : command);
      }
      const results: CommandResult[] = [];
      for (const [projectId, batch] of batches) results.push(...(await runSafely(projectId, actor, batch)));
      return results;
    },

    /** The server's own change, which devices then pull like any other. It does nothing where the project is gone. */
    amend: (projectId: string, needs: Needs, amendment: Amendment): Promise<void> =>
      transact(projectId, (tx) => amendIn(tx, projectId, needs, amendment)),

    ...accountChanges(amendIn),

    /** The hook runs in the transaction, under the project's lock: it must use `tx`, and make no network call. */
    afterChange: (hook: ChangeHook): void => void changeHooks.push(hook),

    /** Asked before the transaction, for each command of this type. */
    guard: (type: Intent['type'], guard: Guard): void => void guards.set(type, guard),

    /** Every open app syncs every few seconds, so the hook must be cheap. */
    onSync: (hook: SyncHook): void => void syncHooks.push(hook),

    async synced(synced: Parameters<SyncHook>[0]): Promise<void> {
      for (const hook of syncHooks) await hook(synced);
    },
  };
}

export type Bookkeeper = ReturnType<typeof createBookkeeper>;
