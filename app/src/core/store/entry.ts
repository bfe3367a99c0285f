import type { Refusal } from '@set-defteri/domain/books';
import { subjectOf, type Command, type Intent } from '@set-defteri/domain/commands';

/** Why an entry needs attention. */
export type Problem = Refusal | 'server_restored' | 'photo_refused';

export type Stage =
  /** The server has not answered it. */
  | { stage: 'queued' }
  /** The server took it, and its row is in a page still to come. Until then it is sent again, in case of a restore. */
  | { stage: 'accepted' }
  /** Its row is confirmed, and its photo is not up yet. */
  | { stage: 'uploading' }
  /** Its photo is up, and no row has said so yet. A restore in between would leave no other trace. */
  | { stage: 'uploaded' }
  | { stage: 'refused'; problem: Problem };

/** A command in the outbox. `order` is a count, because the clock may be set back between two saves. */
export type Entry = { command: Command; order: number } & Stage;
export type RefusedEntry = Extract<Entry, { stage: 'refused' }>;

export const OUTBOX = 'outbox/';

export const inOrder = (a: Entry, b: Entry): number => a.order - b.order;

export const orderAfter = (outbox: Entry[]): number => (outbox.at(-1)?.order ?? 0) + 1;

export const isRefused = (entry: Entry): entry is RefusedEntry => entry.stage === 'refused';

/** Whether screens still owe its effect to the device alone. */
export const isUnconfirmed = ({ stage }: Entry): boolean => stage === 'queued' || stage === 'accepted';

export const movedTo = ({ command, order }: Entry, stage: Stage): Entry => ({ command, order, ...stage });

/** The expense or advance that an entry is about. */
export const rowIdOf = ({ command }: Entry): string => subjectOf(command.intent) ?? command.projectId;

export const photoOf = (intent: Intent): string | undefined =>
  intent.type === 'expense.save' ? intent.fields.receipt?.hash : undefined;
