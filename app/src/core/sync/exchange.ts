import type { Instant } from '@set-defteri/domain/calendar';
import type { Command } from '@set-defteri/domain/commands';
import { inRows, MAX_COMMANDS, sync, type CommandResult } from '@set-defteri/domain/sync';
import type { Api } from '../api';
import { isUnconfirmed } from '../store';
import { changeFor, type Absorbing } from './absorb';

/** After a failure, few enough commands to get through a weak signal before the timeout. */
const CAUTIOUS_BATCH = 20;

/** Sends the queue and then `urgent`, as far as one request holds them. Answers whether there is more to do. */
export type Exchange = (urgent?: Command[], onResults?: (results: CommandResult[]) => void) => Promise<boolean>;

export function createExchange(absorbing: Absorbing, api: Api, deviceTime: () => Instant): Exchange {
  const { store } = absorbing;
  const { memory } = store;
  const queued = () => memory.outbox.filter(isUnconfirmed).map(({ command }) => command);
  let batchSize = MAX_COMMANDS;

  // One request at a time among all tabs, so a reply always answers the cursors that are on disk.
  return (urgent = [], onResults) =>
    store.alone('sync', async () => {
      const { uploaded, ...request } = await store.transactOnAll(() => ({
        uploaded: new Set(memory.outbox.flatMap(({ stage, command }) => (stage === 'uploaded' ? command.id : []))),
        commands: [...queued(), ...urgent].slice(0, batchSize),
        cursors: Object.fromEntries([...memory.projects].map(([id, { replica }]) => [id, replica.head.cursor])),
        inboxCursor: memory.profile.inboxCursor,
      }));

      const nextSize = Math.min(batchSize * 2, MAX_COMMANDS);
      batchSize = CAUTIOUS_BATCH;
      const body = { ...request, expensesByColumn: true, deviceTime: deviceTime() };
      const reply = inRows(await api.call(sync, { body }));
      const arrivedAt = deviceTime();
      batchSize = nextSize;

      onResults?.(reply.results);
      await store.transactOnAll(async (commit) =>
        commit(await changeFor(absorbing, { commands: request.commands, uploaded }, reply, arrivedAt)),
      );
      return queued().length > 0 || reply.pages.some(({ remaining }) => remaining > 0);
    });
}
