import type { Disk } from './disk';
import { OUTBOX, type Entry } from './entry';
import { NO_PROFILE, PROFILE, type Change, type Memory, type Profile } from './memory';
import { isHeadKey, placesOf, type Bucket, type Head, type Place, type Row } from './replica';

/** A project opens with this many buckets of expenses: all of a member's, and an owner's latest. */
const OPENING_BUCKETS = 3;
/** The rest follow in steps short enough for a tap or a save to get in between. */
const STEP_BUCKETS = 8;

async function readBuckets(disk: Disk, places: Place[]): Promise<Bucket[]> {
  const rows = await disk.read<Row[]>(places.map(({ key }) => key));
  return places.map((place) => ({ ...place, rows: rows.get(place.key) ?? [] }));
}

function neededToOpen(places: Place[]): Place[] {
  const expenses = places.filter(({ table }) => table === 'expenses');
  return [...places.filter(({ table }) => table !== 'expenses'), ...expenses.slice(0, OPENING_BUCKETS)];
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
    projects.set(head.project.id, { head, buckets: await readBuckets(disk, neededToOpen(unread)) });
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
