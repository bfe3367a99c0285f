import type { Actor } from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import { decide, type Command } from '@set-defteri/domain/commands';
import type { Storage } from '../../ports/storage';
import type { Tabs } from '../../ports/tabs';
import { openDisk } from './disk';
import { readMore, readOpening } from './loading';
import type { Preview } from './local-project';
import { Memory, type Change } from './memory';
import type { StoreState } from './state';

interface StoreOptions {
  name: string;
  storage: Storage;
  tabs: Tabs;
  actor: Actor;
  deviceTime: () => Instant;
  onState: (state: StoreState) => void;
}

/** Writes a change, and only then shows it. Rejects with a `DiskError`. */
export type Commit = (change: Change) => Promise<void>;

export type Store = ReturnType<typeof openStore>;

/** Everything that one person has from one server on this device. */
export function openStore({ name, storage, tabs, actor, deviceTime, onState }: StoreOptions) {
  const disk = openDisk(storage, tabs, name);
  const byServerClock = (instant: Instant): Instant => instant + memory.profile.clockOffsetMs;
  const now = () => byServerClock(deviceTime());
  const preview: Preview = (books, command) =>
    decide(books, { ...command, madeAt: byServerClock(command.madeAt) }, actor, now());
  const memory = new Memory(actor.id, preview);
  let published = memory.state;

  function publish() {
    if (memory.state !== published) onState((published = memory.state));
  }

  function show(change: Change) {
    memory.apply(change);
    publish();
  }

  const commit: Commit = async (change) => {
    const writes = memory.writesFor(change);
    if (writes.size === 0) return;
    await disk.write(writes);
    show(change);
  };

  /** Runs `work` alone among all tabs, with memory as new as the disk. Keep the network out of it. */
  const transact = <Result>(work: (commit: Commit) => Result | Promise<Result>): Promise<Result> =>
    tabs.withLock(name, async () => {
      await disk.catchUp(async () => show(await readOpening(disk, memory)));
      return work(commit);
    });

  /** Like `transact`, once every row is in memory. Other work takes its turn while they load. */
  async function transactOnAll<Result>(work: (commit: Commit) => Result | Promise<Result>): Promise<Result> {
    for (;;) {
      const done = await transact(async () => {
        const more = await readMore(disk, memory);
        // Screens hear of the bulk once, at its end.
        if (more) return memory.apply(more);
        publish();
        return { result: await work(commit) };
      });
      if (done) return done.result;
    }
  }

  const viewOf = (projectId: string) => memory.state.projects.find(({ project }) => project.id === projectId);

  return {
    disk,
    memory,
    transact,
    transactOnAll,
    viewOf,
    /** The time by the server's clock, as nearly as the device knows it. */
    now,
    preview: (command: Command) => preview(viewOf(command.projectId)?.books ?? null, command),
    /** A lock of this store's for work that is too long for `transact`. */
    alone: <Result>(task: string, work: () => Promise<Result>) => tabs.withLock(`${name}/${task}`, work),
    onOtherTabWrite: (listener: () => void) => tabs.listen((message) => message === name && listener()),
  };
}
