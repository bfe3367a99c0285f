import type { Expense } from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import type { Command, Intent } from '@set-defteri/domain/commands';
import { resave } from '@set-defteri/domain/expenses';
import type { CommandResult } from '@set-defteri/domain/sync';
import { isUnconfirmed, movedTo, orderAfter, photoOf, rowIdOf, type Entry, type Shelved, type Stage } from '../store';
import { copyKey, copyOf, findRow, idOf, intentToRedo, type Lookup, type OwnRow } from './own-rows';

export type NewCommand = (projectId: string, intent: Intent) => Command;

const awaitsPhoto = (expense: Expense, hash: string | undefined) =>
  !expense.deleted && expense.receiptState === 'awaited' && expense.receipt?.hash === hash;

const isDeletion = ({ type }: Intent) => type === 'expense.delete' || type === 'advance.delete';

export type Settlement = ReturnType<typeof settlement>;

/** Works out what one reply does to the outbox and to the copies of own rows, and writes nothing. */
export function settlement(before: Entry[], now: Instant, newCommand: NewCommand) {
  const entries = new Map(before.map((entry) => [entry.command.id, entry]));
  const outbox = new Map<string, Entry | null>();
  const records = new Map<string, Shelved<OwnRow> | null>();
  let order = orderAfter(before);

  function move(entry: Entry, stage: Stage | null) {
    const next = stage && movedTo(entry, stage);
    outbox.set(entry.command.id, next);
    if (next) entries.set(entry.command.id, next);
    else entries.delete(entry.command.id);
  }

  const add = (command: Command, stage: Stage) => move({ command, order: order++, ...stage }, stage);
  const entriesOf = (projectId: string) =>
    [...entries.values()].filter(({ command }) => command.projectId === projectId);
  const acceptedIn = (projectId: string) => entriesOf(projectId).filter(({ stage }) => stage === 'accepted');
  const keepCopy = (projectId: string, own: OwnRow) => records.set(copyKey(projectId, idOf(own)), copyOf(own, now));

  return {
    outbox,
    records,
    keepCopy,

    takeResults(results: CommandResult[]) {
      const latest = new Map(before.filter(isUnconfirmed).map((entry) => [rowIdOf(entry), entry]));
      for (const { id, refusal } of results) {
        const entry = entries.get(id);
        if (entry?.stage !== 'queued') continue;
        // Nobody need look at values that they have since replaced, or at the deletion of what is not there.
        const moot =
          latest.get(rowIdOf(entry)) !== entry || (refusal === 'not_found' && isDeletion(entry.command.intent));
        if (refusal) move(entry, moot ? null : { stage: 'refused', problem: refusal });
        else move(entry, { stage: 'accepted' });
      }
    },

    /** An earlier acceptance may have gone with a restore. Under the same id, asking again is harmless. */
    askAgain(projectId: string) {
      for (const entry of acceptedIn(projectId)) if (!outbox.has(entry.command.id)) move(entry, { stage: 'queued' });
    },

    /** No more rows are to come, so an accepted entry is done but for its photo. */
    finish(projectId: string, confirmed: Lookup) {
      for (const entry of acceptedIn(projectId)) {
        const own = findRow(confirmed, rowIdOf(entry));
        if (own) keepCopy(projectId, own);
        const hash = photoOf(entry);
        const uploads = own && 'expense' in own ? awaitsPhoto(own.expense, hash) : hash !== undefined;
        move(entry, uploads ? { stage: 'uploading' } : null);
      }
    },

    /** After a pull from zero: offers the rows that the server lacks, and sends again the photos that it lacks. */
    offerLost(projectId: string, confirmed: Lookup, copies: Map<string, Shelved<OwnRow>>, userId: string) {
      const waiting = entriesOf(projectId);
      for (const [key, copy] of new Map([...copies, ...records])) {
        if (!copy || !key.startsWith(copyKey(projectId))) continue;
        const aboutRow = waiting.filter((entry) => rowIdOf(entry) === idOf(copy.value));
        if (aboutRow.some(isUnconfirmed)) continue;

        const intent = intentToRedo(copy.value, confirmed, userId);
        const stored = confirmed('expenses', idOf(copy.value));
        if (intent) {
          for (const entry of aboutRow) if (entry.stage === 'uploading') move(entry, null);
          add(newCommand(projectId, intent), { stage: 'refused', problem: 'server_restored' });
          records.set(key, null);
        } else if (stored && awaitsPhoto(stored, copy.photos[0])) {
          add(newCommand(projectId, resave(stored)), { stage: 'uploading' });
        }
      }
    },
  };
}
