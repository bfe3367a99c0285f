import type { User } from '@set-defteri/domain/accounts';
import {
  applyChanges,
  type Actor,
  type Books,
  type Changes,
  type Needs,
  type Refusal,
} from '@set-defteri/domain/books';
import type { Intent } from '@set-defteri/domain/commands';
import type { CommandResult } from '@set-defteri/domain/sync';
import pg from 'pg';
import { lockUntilCommit, type Database } from '../database';
import type { Services } from '../feature';
import { accountChanges, type Amendment } from './account-changes';
import { decideInOrder, wantedBy, type Batch, type Incoming, type Step } from './batch';
import { createGathering } from './gathering';
import { load, type Loaded, type Wanted } from './load';
import type { CommandRecord } from './tables';
import { createTurns } from './turns';
import { changesBetween, copyOf, write } from './write';

/** `books` and `before` hold only the rows that the change needed. */
export interface Changed extends Step {
  tx: Database;
  books: Books;
  changes: Changes;
}

type ChangeHook = (changed: Changed) => Promise<void>;
type SyncHook = (synced: { user: User; projectIds: string[] }) => Promise<void>;
type Guard = (actor: Actor) => Promise<Refusal | undefined>;

/** A sum past the safe integers, or PostgreSQL's classes of bad data and broken constraints: no retry would help. */
const isFaultOfCommand = (error: unknown) =>
  error instanceof RangeError || (error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? ''));

const whereCommandIsAtFault =
  <T>(recover: (error: unknown) => Promise<T>) =>
  (error: unknown) =>
    isFaultOfCommand(error) ? recover(error) : Promise.reject(error);

/** Batches that wait for one project share a transaction. More than this would hold up other requests for too long. */
const COMMANDS_TOGETHER = 150;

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
    await lockUntilCommit(tx, `project ${projectId}`);
    return load(tx, projectId, wanted);
  }

  async function commit(tx: Database, projectId: string, loaded: Loaded, steps: Step[], records: CommandRecord[]) {
    await write(tx, projectId, loaded, changesBetween(loaded.books, steps.at(-1)?.books), records);
    for (const { books, ...step } of steps) {
      const changes = changesBetween(step.before, books);
      if (books && changes) for (const hook of changeHooks) await hook({ ...step, tx, books, changes });
    }
  }

  const runBatches = (projectId: string, take: () => Batch[]) =>
    transact(projectId, async (tx) => {
      const batches = take();
      const loaded = await lockAndLoad(tx, projectId, batches.flatMap(wantedBy));
      const { steps, records, results } = decideInOrder(loaded, batches, now());
      await commit(tx, projectId, loaded, steps, records);
      return results;
    });

  const runWithOthers = createGathering(COMMANDS_TOGETHER, runBatches);

  /** Where a transaction cannot be written, each command goes alone, and the one at fault is refused. */
  async function runOneByOne(projectId: string, { actor, commands }: Batch): Promise<CommandResult[]> {
    const alone = (command: Incoming) => runBatches(projectId, () => [{ actor, commands: [command] }]);
    const results: CommandResult[][] = [];
    for (const command of commands) {
      const refuse = whereCommandIsAtFault((error) => {
        monitor.report(error, { kind: 'sync_failed', projectId });
        return alone({ ...command, intent: null });
      });
      results.push(...(await alone(command).catch(refuse)));
    }
    return results.flat();
  }

  const runBatch = (projectId: string, batch: Batch) =>
    runWithOthers(projectId, batch, batch.commands.length).catch(
      whereCommandIsAtFault(() => runOneByOne(projectId, batch)),
    );

  async function amendIn(tx: Database, projectId: string, needs: Needs, amendment: Amendment): Promise<void> {
    const loaded = await lockAndLoad(tx, projectId, [needs]);
    if (!loaded.books) return;
    const books = copyOf(loaded.books);
    applyChanges(books, await amendment(loaded.books, tx));
    await commit(tx, projectId, loaded, [{ before: loaded.books, books, notices: [], actor: null }], []);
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
      for (const [projectId, batch] of batches)
        results.push(...(await runBatch(projectId, { actor, commands: batch })));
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
