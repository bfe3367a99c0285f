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

export interface Outcome {
  books: Books | null;
  records: CommandRecord[];
  notices: Notice[];
  /** Null where the server itself acted. */
  actor: Actor | null;
}

export const wantedBy = (actor: Actor, commands: Incoming[]): Wanted[] => [
  { userId: actor.id },
  ...commands.map(({ id, intent }) => ({ commandId: id, ...(intent && needsOf(intent)) })),
];

/** Each command sees what the ones before it did. One that has run before keeps its first result. */
export function decideInOrder(loaded: Loaded, actor: Actor, commands: Incoming[], now: Instant) {
  const outcome: Outcome = { books: loaded.books && copyOf(loaded.books), records: [], notices: [], actor };
  const known = new Map(loaded.earlier.map((record) => [record.id, record]));
  const myMembershipId = () => outcome.books && activeMembershipOf(outcome.books, actor.id)?.id;

  function run({ id, projectId, madeAt, intent, refusal }: Incoming): CommandRecord {
    const membershipId = myMembershipId();
    const decision =
      intent && !refusal
        ? decide(outcome.books, { id, projectId, madeAt, intent }, actor, now)
        : refuse(refusal ?? 'command_invalid');
    const { changes = {}, notices = [] } = decision.ok ? decision : {};
    if (changes.project) outcome.books ??= emptyBooks(changes.project);
    if (outcome.books) applyChanges(outcome.books, changes);
    outcome.notices.push(...notices);

    const record: CommandRecord = {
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
    outcome.records.push(record);
    known.set(id, record);
    return record;
  }

  const results = commands.map((command): CommandResult => {
    const { id, userId, refusal } = known.get(command.id) ?? run(command);
    return { id, refusal: userId === actor.id ? refusal : 'command_invalid' };
  });
  return { outcome, results };
}
