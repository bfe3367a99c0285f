import { decide } from '@set-defteri/domain/commands';
import { statementOf, sumsOf } from '@set-defteri/domain/closings';
import { actOut, randomMove } from '@set-defteri/domain/test/random-moves';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { production } from '../production';
import { startTestServer } from '../test-server';

const server = await startTestServer();

const moneyRowsOf = ({ expenses, advances, closings }) =>
  [expenses, advances, closings].flatMap((rows) => [...rows.values()]);

const partiesTo = (row) => [row.membershipId, row.toMembershipId, row.kind === 'handover' && row.fromMembershipId];

test('through random commands, a member is sent no money but their own, and it adds up as it does for the owner', async () => {
  const { owner, member, join } = await production(server);
  const people = [owner, member, await join('Ayşe')];
  const acceptedTypes = new Set();

  for (const move of fc.sample(randomMove, { seed: 1, numRuns: 300 })) {
    const [actor, intent] = actOut(move, owner.books, people);
    if (!actor) continue;
    // The server loads only the rows that a rule asks for, and must judge as the whole books would.
    const { refusal = null } = decide(owner.books, actor.command(intent), actor.user, server.now());
    expect(await actor.tries(intent), intent.type).toBe(refusal);
    if (refusal) continue;
    acceptedTypes.add(intent.type);

    await Promise.all(people.map((person) => person.pulls()));
    for (const { id, books } of people.filter((person) => owner.books.memberships.get(person.id).role === 'member')) {
      expect(moneyRowsOf(books).filter((row) => !partiesTo(row).includes(id))).toEqual([]);
      expect(sumsOf(statementOf(books, id))).toEqual(sumsOf(statementOf(owner.books, id)));
    }
  }

  const hardest = ['advance.handOver', 'advance.receive', 'advance.cancel', 'closing.undo', 'crew.setRole'];
  expect([...acceptedTypes]).toEqual(expect.arrayContaining(hardest));
}, 120_000);
