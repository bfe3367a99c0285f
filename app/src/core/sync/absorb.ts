import { isOwner, type Membership } from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import type { Command } from '@set-defteri/domain/commands';
import type { ProjectPage, SyncReply } from '@set-defteri/domain/sync';
import { shallow } from 'zustand/vanilla/shallow';
import { firstHead, Replica, TABLES, type Change, type Profile, type Row, type Store } from '../store';
import { canJudge, copiesOf, copyOfProject, givesCash, ownRowsIn, type Lookup } from './own-rows';
import { sameJson } from './same-json';
import { Settlement, type NewCommand } from './settlement';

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
  sent: Command[],
  reply: SyncReply,
  arrivedAt: Instant,
): Promise<Change> {
  const version = disk.nextVersion();
  const projects: NonNullable<Change['projects']> = new Map();
  const settlement = new Settlement(memory.outbox, reply, arrivedAt, newCommand);
  const meAmong = (crew: Membership[] = []) => crew.find((membership) => membership.userId === userId);

  function drop(id: string, replica: Replica) {
    projects.set(id, null);
    const me = meAmong(replica.rows('memberships'));
    // Half a pull after a restore may hold older rows than the copies do.
    if (me && replica.head.whole) for (const copy of ownRowsIn(replica, me)) settlement.keep(id, copy);
    if (me && isOwner(me) && reply.forgottenProjectIds.includes(id)) settlement.keep(id, copyOfProject(replica, me));
  }

  for (const { id, projectId, intent } of sent.filter((command) => givesCash(command.intent))) {
    const isTaken = reply.results.some((result) => result.id === id && !result.refusal);
    if (isTaken) settlement.keep(projectId, { intent, madeAt: reply.serverTime });
  }

  const known = [...memory.projects.keys(), ...memory.outbox.map(({ command }) => command.projectId)];
  for (const id of new Set([...reply.projectIds, ...known])) {
    const page = reply.pages.find(({ projectId }) => projectId === id);
    const held = memory.projects.get(id)?.replica;
    const replica = page?.restart || !reply.projectIds.includes(id) ? undefined : held;
    if (held && !replica) drop(id, held);
    if (page) projects.set(id, (replica ?? fromZero(page, version)).after(page, version));
    if (page?.remaining) continue;

    const confirmed = lookupAfter(replica, page);
    settlement.finish(id, confirmed);
    if (page) settlement.withdrawOffers(id, confirmed);

    const endsPullFromZero = page && !replica?.head.whole;
    if (!endsPullFromZero && !reply.forgottenProjectIds.includes(id)) continue;
    const me = meAmong(page?.changes.memberships) ?? meAmong(replica?.rows('memberships'));
    for (const copy of settlement.copiesAfter(id, await disk.readUnder(copiesOf(id)))) {
      if (!me || canJudge(copy, confirmed, me)) settlement.recover(id, copy, confirmed);
    }
  }

  const profile = profileAfter(memory.profile, reply, arrivedAt);
  return { profile, projects, outbox: settlement.outbox, records: settlement.copies };
}
