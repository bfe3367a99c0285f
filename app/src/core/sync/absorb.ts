import { isOwner, type Membership } from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import type { Command } from '@set-defteri/domain/commands';
import type { ProjectPage, SyncReply } from '@set-defteri/domain/sync';
import { shallow } from 'zustand/vanilla/shallow';
import type { PhotoStore } from '../../ports/photo-store';
import { firstHead, Replica, TABLES, type Change, type Profile, type Row, type Store } from '../store';
import { canJudge, copiesOf, copyOfProject, givesCash, ownRowsIn, type Lookup } from './own-rows';
import { sameJson } from './same-json';
import { awaitedPhotoOf, Settlement, type NewCommand } from './settlement';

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
  photos: PhotoStore;
  userId: string;
  newCommand: NewCommand;
}

const membershipOf = (userId: string, crew: Membership[] = []) => crew.find((one) => one.userId === userId);

/** Before a project's rows leave the device. */
function keepOwnRows(settlement: Settlement, replica: Replica, userId: string, isForgotten: boolean) {
  const { project, whole } = replica.head;
  const me = membershipOf(userId, replica.rows('memberships'));
  // Half a pull after a restore may hold older rows than the copies do.
  if (me && whole) for (const copy of ownRowsIn(replica, me)) settlement.keep(project.id, copy);
  if (me && isOwner(me) && isForgotten) settlement.keep(project.id, copyOfProject(replica, me));
}

/** Answers what to write for the project: null to remove it, and undefined to leave it as it is. */
async function absorbProject({ store, userId }: Absorbing, settlement: Settlement, reply: SyncReply, id: string) {
  const page = reply.pages.find(({ projectId }) => projectId === id);
  const isForgotten = reply.forgottenProjectIds.includes(id);
  const held = store.memory.projects.get(id)?.replica;
  const replica = page?.restart || !reply.projectIds.includes(id) ? undefined : held;
  if (held && !replica) keepOwnRows(settlement, held, userId, isForgotten);

  const confirmed = lookupAfter(replica, page);
  const isLastPage = page?.remaining === 0;
  if (isLastPage || !page) settlement.finish(id, confirmed);
  if (isLastPage) settlement.withdrawOffers(id, confirmed);

  if (isForgotten || (isLastPage && !replica?.head.whole)) {
    const me = membershipOf(userId, page?.changes.memberships) ?? membershipOf(userId, replica?.rows('memberships'));
    for (const copy of settlement.copiesAfter(id, await store.disk.readUnder(copiesOf(id))))
      if (!me || canJudge(copy, confirmed, me)) settlement.offerIfLost(id, copy, confirmed);
  }

  const version = store.disk.nextVersion();
  if (page) return (replica ?? fromZero(page, version)).after(page, version);
  return held === replica ? undefined : null;
}

async function supplyPhotos(photos: PhotoStore, settlement: Settlement, { projectId, changes }: ProjectPage) {
  const awaiting = changes.expenses?.filter(awaitedPhotoOf) ?? [];
  const here = new Set<string | null>(awaiting.length > 0 ? await photos.hashes() : []);
  for (const expense of awaiting) if (here.has(awaitedPhotoOf(expense))) settlement.supplyPhoto(projectId, expense);
}

interface Sent {
  commands: Command[];
  /** The ids of the entries whose photos were up before the request left. */
  uploaded: Set<string>;
}

/** All that a reply changes on the device, as one step. For an idle reply that is nothing. */
export async function changeFor(
  absorbing: Absorbing,
  { commands, uploaded }: Sent,
  reply: SyncReply,
  arrivedAt: Instant,
): Promise<Change> {
  const { memory } = absorbing.store;
  const settlement = new Settlement(memory.outbox, uploaded, reply, arrivedAt, absorbing.newCommand);
  for (const { id, projectId, intent } of commands.filter((command) => givesCash(command.intent))) {
    const isTaken = reply.results.some((result) => result.id === id && !result.refusal);
    if (isTaken) settlement.keep(projectId, { intent, madeAt: reply.serverTime });
  }

  const projects: Change['projects'] = new Map();
  const known = [...memory.projects.keys(), ...memory.outbox.map(({ command }) => command.projectId)];
  for (const id of new Set([...reply.projectIds, ...known])) {
    const next = await absorbProject(absorbing, settlement, reply, id);
    if (next !== undefined) projects.set(id, next);
  }
  for (const page of reply.pages) await supplyPhotos(absorbing.photos, settlement, page);

  const profile = profileAfter(memory.profile, reply, arrivedAt);
  return { profile, projects, outbox: settlement.outbox, records: settlement.copies };
}
