import type { Refusal } from '@set-defteri/domain/books';
import { Intent, subjectOf, worksOffline, type Command } from '@set-defteri/domain/commands';
import { isRefused, isUnconfirmed, orderAfter, rowIdOf, type Entry, type ProjectView, type Store } from '../store';
import type { Exchange } from './exchange';
import { faultOf, type Fault } from './fault';
import { sameJson } from './same-json';
import type { NewCommand } from './settlement';

export type Outcome = { ok: true } | { ok: false; code: Refusal | Fault };

const DONE: Outcome = { ok: true };
const failed = (code: Refusal | Fault): Outcome => ({ ok: false, code });

/** Within this time, the same intent after a lost reply is a second try and not a second deed. */
const SECOND_TRY_MS = 5 * 60_000;

/** Resending is a choice made with the present row in sight. After a restore, the membership may be a new one. */
function broughtUpToDate(intent: Intent, view: ProjectView | undefined): Intent {
  if (intent.type !== 'expense.save' || !view) return intent;
  const { books, me } = view;
  return {
    ...intent,
    baseRevision: books.expenses.get(intent.expenseId)?.revision ?? null,
    membershipId: books.memberships.has(intent.membershipId) || me.role === 'owner' ? intent.membershipId : me.id,
  };
}

export function createCommands(store: Store, exchange: Exchange, newCommand: NewCommand, syncSoon: () => void) {
  const { memory } = store;
  let unanswered = new Map<string, Command>();

  const queue = (command: Command, replaces: string | undefined) =>
    store.transact(async (commit): Promise<Outcome> => {
      const outbox = new Map<string, Entry | null>(replaces ? [[replaces, null]] : []);
      const last = memory.outbox.findLast(
        (entry) => isUnconfirmed(entry) && rowIdOf(entry) === subjectOf(command.intent),
      );
      const tappedTwice = sameJson(last?.command.intent, command.intent);
      if (!tappedTwice) {
        const decision = store.preview(command);
        if (!decision.ok) return failed(decision.refusal);
        outbox.set(command.id, { command, order: orderAfter(memory.outbox), stage: 'queued' });
      }
      await commit({ outbox });
      syncSoon();
      return DONE;
    });

  const deedOf = ({ projectId, intent }: Command) => JSON.stringify([projectId, intent]);

  function firstTryOf(command: Command): Command {
    const earlier = unanswered.get(deedOf(command));
    return earlier && command.madeAt - earlier.madeAt < SECOND_TRY_MS ? earlier : command;
  }

  async function sendAtOnce(fresh: Command[]): Promise<Outcome[]> {
    const commands = fresh.map(firstTryOf);
    const outcomes = new Map<string, Outcome>();
    const left = () => commands.filter(({ id }) => !outcomes.has(id));
    let fault: Fault = 'server_error';
    try {
      while (left().length > 0) {
        await exchange(left(), (results) => {
          if (results.length === 0) throw new Error('The server answered no command');
          for (const { id, refusal } of results) outcomes.set(id, refusal ? failed(refusal) : DONE);
        });
      }
    } catch (error) {
      fault = faultOf(error);
    }
    unanswered = new Map(left().map((command) => [deedOf(command), command]));
    syncSoon();
    return commands.map(({ id }) => outcomes.get(id) ?? failed(fault));
  }

  const refusedEntry = (id: string) => memory.outbox.filter(isRefused).find(({ command }) => command.id === id);

  /** Takes an entry out of Needs attention for good. */
  const discard = (commandId: string): Promise<Outcome> =>
    store
      .transact((commit) => refusedEntry(commandId) && commit({ outbox: new Map([[commandId, null]]) }))
      .then(
        () => DONE,
        (error) => failed(faultOf(error)),
      );

  /**
   * An intent that works offline is done once it is on disk; any other once the server has taken it. Either way the
   * books show it by then. `replaces` names the command in Needs attention that this one corrects. Never rejects.
   */
  async function run(projectId: string, given: Intent, { replaces }: { replaces?: string } = {}): Promise<Outcome> {
    const intent = Intent.safeParse(given).data;
    if (!intent) return failed('command_invalid');
    const command = newCommand(projectId, intent);
    if (worksOffline(intent)) return queue(command, replaces).catch((error) => failed(faultOf(error)));

    const [outcome = failed('server_error')] = await sendAtOnce([command]);
    if (outcome.ok && replaces) await discard(replaces);
    return outcome;
  }

  return {
    run,
    discard,

    /** Sends many together, with an outcome for each. It needs a connection. */
    runAll: (projectId: string, intents: Intent[]) =>
      sendAtOnce(intents.map((intent) => newCommand(projectId, intent))),

    /** Tries an entry of Needs attention again as it is, under a new command id. */
    resend: async (commandId: string): Promise<Outcome> => {
      const entry = refusedEntry(commandId);
      if (!entry) return failed('not_found');
      const { projectId, intent } = entry.command;
      return run(projectId, broughtUpToDate(intent, store.viewOf(projectId)), { replaces: commandId });
    },
  };
}
