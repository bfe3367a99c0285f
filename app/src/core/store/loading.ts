import type { Disk } from './disk';
import { isUnconfirmed, OUTBOX, type Entry } from './entry';
import { NO_PROFILE, PROFILE, type Change, type Memory, type Profile } from './memory';
import { isHeadKey, placesOf, type Bucket, type Head, type Place, type Row } from './replica';

/** A project opens with the newest buckets of each table, which for most members are all that they have. */
const OPENING_BUCKETS = 2;
/** The rest follow in steps short enough for a tap or a save to get in between. */
const STEP_BUCKETS = 4;

async function readBuckets(disk: Disk, places: Place[]): Promise<Bucket[]> {
  const rows = await disk.read<Row[]>(places.map(({ key }) => key));
  return places.map((place) => ({ ...place, rows: rows.get(place.key) ?? [] }));
}

/** An unsent expense shows only if the advance that it draws on is there. */
function neededToOpen({ project, buckets }: Head, entries: Entry[]): (place: Place) => boolean {
  const hasUnsent = entries.some((entry) => isUnconfirmed(entry) && entry.command.projectId === project.id);
  return ({ table, index }) =>
    table === 'memberships' || (table === 'advances' && hasUnsent) || index >= buckets[table].length - OPENING_BUCKETS;
}

/** How the disk differs from memory, but for the bulk of expenses: at the start, or after another tab has written. */
export async function readOpening(disk: Disk, memory: Memory): Promise<Change> {
  const keys = await disk.keys();
  const [profile = NO_PROFILE, entries, heads] = await Promise.all([
    disk.readOne<Profile>(PROFILE),
    disk.read<Entry>(keys.filter((key) => key.startsWith(OUTBOX))),
    disk.read<Head>(keys.filter(isHeadKey)),
  ]);

  const outbox: Change['outbox'] = new Map(memory.outbox.map(({ command }) => [command.id, null]));
  for (const entry of entries.values()) outbox.set(entry.command.id, entry);

  const projects: Change['projects'] = new Map([...memory.projects.keys()].map((id) => [id, null]));
  for (const head of heads.values()) {
    const unread = memory.continuedBy(head)?.replica.unread(head) ?? placesOf(head);
    const buckets = await readBuckets(disk, unread.filter(neededToOpen(head, [...entries.values()])));
    projects.set(head.project.id, { head, buckets });
  }
  return { profile, outbox, projects };
}

/** The next few buckets that memory lacks, or null where it has them all. */
export async function readMore(disk: Disk, memory: Memory): Promise<Change | null> {
  for (const [id, { replica }] of memory.projects) {
    const buckets = await readBuckets(disk, replica.unread().slice(0, STEP_BUCKETS));
    if (buckets.length > 0) return { projects: new Map([[id, { head: replica.head, buckets }]]) };
  }
  return null;
}
