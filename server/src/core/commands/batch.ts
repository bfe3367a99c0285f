import {
  activeMembershipOf,
  applyChanges,
  emptyBooks,
  refuse,
  type Actor,
  type Books,
  type Notice,
  type Refusal,
} from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import { decide, needsOf, subjectOf, type Command, type Intent } from '@set-defteri/domain/commands';
import type { CommandResult } from '@set-defteri/domain/sync';
import type { Loaded, Wanted } from './load';
import type { CommandRecord } from './tables';
import { copyOf } from './write';

export interface Incoming extends Omit<Command, 'intent'> {
  /** Null where it did not parse. */
  intent: Intent | null;
  /** Set where it is refused whatever the books say. */
  refusal?: Refusal;
}

/** One person's commands to one project. */
export interface Batch {
  actor: Actor;
  commands: Incoming[];
}

/** What one batch, or the server itself, did to the rows that were loaded. Null books are a project that does not exist. */
export interface Step {
  before: Books | null;
  books: Books | null;
  notices: Notice[];
  /** Null where the server itself acted. */
  actor: Actor | null;
}

export const wantedBy = ({ actor, commands }: Batch): Wanted[] => [
  { userId: actor.id, commandIds: commands.map(({ id }) => id) },
  ...commands.map(({ intent }) => (intent ? needsOf(intent) : {})),
];

function runIn(step: Step, actor: Actor, command: Incoming, now: Instant): CommandRecord {
  const { id, projectId, madeAt, intent, refusal } = command;
  const myMembershipId = () => step.books && activeMembershipOf(step.books, actor.id)?.id;
  const membershipId = myMembershipId();
  const decision =
    intent && !refusal
      ? decide(step.books, { id, projectId, madeAt, intent }, actor, now)
      : refuse(refusal ?? 'command_invalid');

  const { changes = {}, notices = [] } = decision.ok ? decision : {};
  if (changes.project) step.books ??= emptyBooks(changes.project);
  if (step.books) applyChanges(step.books, changes);
  step.notices.push(...notices);

  return {
    id,
    userId: actor.id,
    // Someone who leaves had a membership only before, and someone who joins only after.
    membershipId: membershipId ?? myMembershipId() ?? null,
    // Inviting someone back names a new membership and lands on their old one, which the notice names.
    subjectId: notices[0]?.subjectId ?? (intent && subjectOf(intent)),
    madeAt,
    receivedAt: now,
    type: intent?.type ?? null,
    intent,
    refusal: decision.ok ? null : decision.refusal,
  };
}

/** Each command sees what the ones before it did. One that has run before keeps its first result. */
export function decideInOrder(loaded: Loaded, batches: Batch[], now: Instant) {
  const known = new Map(loaded.earlier.map((record) => [record.id, record]));
  const records: CommandRecord[] = [];
  const steps: Step[] = [];

  function keep(record: CommandRecord): CommandRecord {
    records.push(record);
    known.set(record.id, record);
    return record;
  }

  const results = batches.map(({ actor, commands }) => {
    const { books: before } = steps.at(-1) ?? loaded;
    const step: Step = { before, books: before && copyOf(before), notices: [], actor };
    steps.push(step);
    return commands.map((command): CommandResult => {
      const { id, userId, refusal } = known.get(command.id) ?? keep(runIn(step, actor, command, now));
      return { id, refusal: userId === actor.id ? refusal : 'command_invalid' };
    });
  });
  return { steps, records, results };
}
