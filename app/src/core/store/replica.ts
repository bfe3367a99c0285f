import type { Changes, Project } from '@set-defteri/domain/books';
import type { Totals } from '@set-defteri/domain/projects';
import type { ProjectPage } from '@set-defteri/domain/sync';

/** About 150 kB of expenses: quick to rewrite, and far below the 2 MB that Android allows a value. */
const BUCKET_ROWS = 200;

/** In the order of loading. */
export const TABLES = ['memberships', 'advances', 'closings', 'expenses'] as const;
export type Table = (typeof TABLES)[number];
export type Row<Name extends Table = Table> = NonNullable<Changes[Name]>[number];

export interface Head {
  project: Project;
  totals: Totals;
  /** The version of the write that began this copy from zero. */
  begunAt: number;
  /** For each bucket, the version of the write that last changed it. */
  buckets: Record<Table, number[]>;
  /** Whether the pull from zero has reached its end. */
  whole: boolean;
  /** Rows of a pull that takes several pages. */
  progress: { done: number; total: number } | null;
  cursor: string;
}

export interface Place {
  key: string;
  table: Table;
  index: number;
  version: number;
}

export interface Bucket extends Place {
  rows: Row[];
}

export const headKey = (projectId: string) => `books/${projectId}`;
export const isHeadKey = (key: string) => /^books\/[^/]+$/.test(key);

const placeOf = ({ project }: Head, table: Table, index: number, version: number): Place => ({
  key: `${headKey(project.id)}/${table}/${index}`,
  table,
  index,
  version,
});

/** Each table's newest bucket first. */
export const placesOf = (head: Head): Place[] =>
  TABLES.flatMap((table) =>
    head.buckets[table].map((version, index) => placeOf(head, table, index, version)).reverse(),
  );

export const firstHead = (project: Project, { totals, cursor }: ProjectPage, version: number): Head => ({
  project,
  totals,
  begunAt: version,
  buckets: { memberships: [], advances: [], closings: [], expenses: [] },
  whole: false,
  progress: null,
  cursor,
});

const emptyTable = () => ({ buckets: [] as (Bucket | undefined)[], slots: new Map<string, number>() });

/**
 * One project's confirmed rows. A row keeps the slot that it got on arrival, so a pull writes each bucket about once,
 * and a day's work touches only the last few.
 */
export class Replica {
  head: Head;
  private readonly tables = {
    memberships: emptyTable(),
    advances: emptyTable(),
    closings: emptyTable(),
    expenses: emptyTable(),
  };

  constructor(head: Head) {
    this.head = head;
  }

  row<Name extends Table>(table: Name, id: string): Row<Name> | undefined {
    const { buckets, slots } = this.tables[table];
    const slot = slots.get(id);
    return slot === undefined ? undefined : buckets[Math.floor(slot / BUCKET_ROWS)]?.rows[slot % BUCKET_ROWS];
  }

  rows<Name extends Table>(table: Name): Row<Name>[] {
    return this.tables[table].buckets.flatMap((bucket) => bucket?.rows ?? []);
  }

  /** The buckets that are newer on disk than in memory. */
  unread(head = this.head): Place[] {
    return placesOf(head).filter(({ table, index, version }) => this.tables[table].buckets[index]?.version !== version);
  }

  take(bucket: Bucket): void {
    const { buckets, slots } = this.tables[bucket.table];
    buckets[bucket.index] = bucket;
    bucket.rows.forEach((row, offset) => slots.set(row.id, bucket.index * BUCKET_ROWS + offset));
  }

  /** What to write for a page. Nothing changes here, because the write may fail. Every bucket must have been read. */
  after({ changes, totals, cursor, remaining }: ProjectPage, version: number): { head: Head; buckets: Bucket[] } {
    const buckets = TABLES.flatMap((table) => this.bucketsWith(table, changes[table] ?? [], version));
    const versions = { ...this.head.buckets };
    for (const table of TABLES) versions[table] = [...versions[table]];
    for (const { table, index } of buckets) versions[table][index] = version;

    const done = TABLES.reduce((sum, table) => sum + (changes[table]?.length ?? 0), this.head.progress?.done ?? 0);
    const head: Head = {
      ...this.head,
      project: changes.project ?? this.head.project,
      totals,
      buckets: versions,
      whole: this.head.whole || remaining === 0,
      progress: remaining > 0 ? { done, total: done + remaining } : null,
      cursor,
    };
    return { head, buckets };
  }

  private bucketsWith(table: Table, rows: Row[], version: number): Bucket[] {
    const { buckets, slots } = this.tables[table];
    const changed = new Map<number, Bucket>();
    let freeSlot = slots.size;
    for (const row of new Map(rows.map((each) => [each.id, each])).values()) {
      const slot = slots.get(row.id) ?? freeSlot++;
      const index = Math.floor(slot / BUCKET_ROWS);
      const bucket = changed.get(index) ?? {
        ...placeOf(this.head, table, index, version),
        rows: [...(buckets[index]?.rows ?? [])],
      };
      bucket.rows[slot % BUCKET_ROWS] = row;
      changed.set(index, bucket);
    }
    return [...changed.values()];
  }
}
