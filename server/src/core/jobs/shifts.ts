import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';

const REST_MS = 1000;

export type ShiftOptions = RunnerOptions & { events: WorkerEvents };

/** One pool of workers. It ends, once its jobs in hand have, when it is told to or loses its connection. */
async function startShift(options: ShiftOptions, livingPoolIds: Set<string>, closing: AbortSignal) {
  const { events } = options;
  let poolId = '';
  const workers: Promise<void>[] = [];
  events.on('pool:create', ({ workerPool }) => livingPoolIds.add((poolId = workerPool.id)));
  events.on('worker:create', ({ worker }) => workers.push(worker.promise));
  const cutOff = Promise.race([once(events, 'worker:getJob:error'), once(events, 'pool:fatalError')]);
  const runner = await run(options);

  async function end(): Promise<void> {
    await Promise.race([cutOff, once(events, 'stop', { signal: closing }).catch(() => {})]);
    // A pool that has failed to write one outcome may wait for ever for the next.
    await Promise.race([cutOff, runner.stop().catch(() => {})]);
    await Promise.allSettled(workers);
    livingPoolIds.delete(poolId);
  }
  return { ended: end() };
}

/**
 * Keeps a pool at work until `closing`. One that was cut off may hold a job that it never heard of, or may have shut
 * itself down. So it counts as dead, which has its jobs rescued, and a new one takes over.
 */
export async function workInShifts(newOptions: () => ShiftOptions, livingPoolIds: Set<string>, closing: AbortSignal) {
  const next = () => startShift(newOptions(), livingPoolIds, closing);

  async function relieve(first: Awaited<ReturnType<typeof next>>): Promise<void> {
    await first.ended;
    while (!closing.aborted) {
      await setTimeout(REST_MS);
      // It cannot start while the database is still away.
      const shift = await next().catch(() => null);
      await shift?.ended;
    }
  }
  return { ended: relieve(await next()) };
}
