import type { Notification } from '@set-defteri/domain/notifications';
import type { Account } from '@set-defteri/domain/sync';
import { shallow } from 'zustand/vanilla/shallow';
import type { Writes } from './disk';
import { inOrder, isRefused, OUTBOX, rowIdOf, type Entry } from './entry';
import { localProject, type LocalProject, type Preview } from './local-project';
import { headKey, placesOf, type Bucket, type Head } from './replica';
import { EMPTY_STORE, type StoreState } from './state';

export const PROFILE = 'profile';

/** What the server last said of the person, apart from their projects. */
export interface Profile {
  account: Account | null;
  inbox: Notification[];
  inboxCursor: string | null;
  /** The server's clock less the device's. */
  clockOffsetMs: number;
}

export const NO_PROFILE: Profile = { account: null, inbox: [], inboxCursor: null, clockOffsetMs: 0 };

/** One step of the store, which reaches the disk whole or not at all. In each map, null removes. */
export interface Change {
  profile?: Profile;
  /** By command id. */
  outbox?: Map<string, Entry | null>;
  projects?: Map<string, { head: Head; buckets: Bucket[] } | null>;
  /** Records that stay on disk until they are asked for. */
  records?: Writes;
}

const keepIfSame = <Value>(before: Value, after: Value) => (shallow(before, after) ? before : after);

/** The part of the store that this tab has read. */
export class Memory {
  profile = NO_PROFILE;
  /** Oldest first. */
  outbox: Entry[] = [];
  readonly projects = new Map<string, LocalProject>();
  state: StoreState = EMPTY_STORE;
  private readonly begin: (head: Head) => LocalProject;

  constructor(userId: string, preview: Preview) {
    this.begin = (head) => localProject(head, userId, preview);
  }

  /** Undefined where `head` belongs to another pull from zero than the one in memory. */
  continuedBy(head: Head): LocalProject | undefined {
    const project = this.projects.get(head.project.id);
    return project?.replica.head.begunAt === head.begunAt ? project : undefined;
  }

  /** A head holds its project's cursor, and follows the rows that the cursor vouches for. */
  writesFor({ profile, outbox, projects, records }: Change): Writes {
    const writes: Writes = new Map(records);
    for (const [id, entry] of outbox ?? []) writes.set(OUTBOX + id, entry);
    for (const [id, next] of projects ?? []) {
      const dropped = next && this.continuedBy(next.head) ? undefined : this.projects.get(id);
      for (const { key } of dropped ? placesOf(dropped.replica.head) : []) writes.set(key, null);
      for (const { key, rows } of next?.buckets ?? []) writes.set(key, rows);
      writes.set(headKey(id), next?.head ?? null);
    }
    if (profile) writes.set(PROFILE, profile);
    return writes;
  }

  apply({ profile = this.profile, outbox, projects }: Change): void {
    this.profile = profile;
    if (outbox) {
      const untouched = this.outbox.filter(({ command }) => !outbox.has(command.id));
      this.outbox = [...untouched, ...outbox.values()].filter((entry) => entry !== null).sort(inOrder);
    }
    for (const [id, next] of projects ?? []) {
      if (next) {
        const project = this.continuedBy(next.head) ?? this.begin(next.head);
        project.confirm(next.head, next.buckets);
        this.projects.set(id, project);
      } else this.projects.delete(id);
    }
    this.state = keepIfSame(this.state, this.present());
  }

  private present(): StoreState {
    const unsent = this.outbox.filter((entry) => !isRefused(entry));
    const views = [...this.projects]
      .flatMap(([id, project]) => project.view(unsent.filter(({ command }) => command.projectId === id)) ?? [])
      .sort((a, b) => b.project.createdAt - a.project.createdAt);
    return {
      account: this.profile.account,
      inbox: this.profile.inbox,
      projects: keepIfSame(this.state.projects, views),
      pending: new Set(unsent.map(rowIdOf)).size,
      attention: keepIfSame(this.state.attention, this.outbox.filter(isRefused)),
    };
  }
}
