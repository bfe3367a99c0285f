import type { Instant } from '@set-defteri/domain/calendar';
import type { ProjectPage, SyncReply } from '@set-defteri/domain/sync';
import { shallow } from 'zustand/vanilla/shallow';
import { firstHead, Replica, TABLES, type Change, type Profile, type Row, type Shelved, type Store } from '../store';
import { copyKey, rowsOf, type Lookup, type OwnRow } from './own-rows';
import { sameJson } from './same-json';
import { settlement, type NewCommand } from './settlement';

/** A smaller drift may be only the network's delay, and is not worth a write. */
const CLOCK_TOLERANCE_MS = 30_000;

function profileAfter(before: Profile, { account, inbox, serverTime }: SyncReply, deviceTime: Instant) {
  const offsetMs = serverTime - deviceTime;
  const after: Profile = {
    account: sameJson(account, before.account) ? before.account : account,
    inbox: inbox?.notifications ?? before.inbox,
    inboxCursor: inbox?.cursor ?? before.inboxCursor,
    clockOffsetMs: Math.abs(offsetMs - before.clockOffsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : before.clockOffsetMs,
  };
  return shallow(before, after) ? undefined : after;
}

function fromZero(page: ProjectPage, version: number): Replica {
  if (!page.changes.project) throw new Error('A page from zero must hold its project');
  return new Replica(firstHead(page.changes.project, page, version));
}

function lookupAfter(replica: Replica | undefined, page: ProjectPage | undefined): Lookup {
  const byId = (rows: Row[] = []) => new Map(rows.map((row) => [row.id, row]));
  const arrived = new Map(TABLES.map((table) => [table, byId(page?.changes[table])]));
  return (table, id) => arrived.get(table)?.get(id) ?? replica?.row(table, id);
}

export interface Absorbing {
  store: Store;
  userId: string;
  newCommand: NewCommand;
}

/** All that a reply changes on the device, as one step. For an idle reply that is nothing. */
export async function changeFor(
  { store: { memory, disk }, userId, newCommand }: Absorbing,
  reply: SyncReply,
  arrivedAt: Instant,
): Promise<Change> {
  const version = disk.nextVersion();
  const projects: Change['projects'] = new Map();
  const settled = settlement(memory.outbox, reply.serverTime, newCommand);
  settled.takeResults(reply.results);

  const known = [...memory.projects.keys(), ...memory.outbox.map(({ command }) => command.projectId)];
  for (const id of new Set([...reply.projectIds, ...known])) {
    const page = reply.pages.find(({ projectId }) => projectId === id);
    let replica = memory.projects.get(id)?.replica;

    if (replica && (page?.restart || !reply.projectIds.includes(id))) {
      if (page?.restart === 'server_restored') for (const own of rowsOf(replica, userId)) settled.keepCopy(id, own);
      settled.askAgain(id);
      projects.set(id, null);
      replica = undefined;
    }
    if (page) projects.set(id, (replica ?? fromZero(page, version)).after(page, version));
    if (page?.remaining) continue;

    const confirmed = lookupAfter(replica, page);
    settled.finish(id, confirmed);
    if (page && !replica?.head.whole) {
      settled.offerLost(id, confirmed, await disk.readUnder<Shelved<OwnRow>>(copyKey(id)), userId);
    }
  }

  const { outbox, records } = settled;
  return { profile: profileAfter(memory.profile, reply, arrivedAt), projects, outbox, records };
}
