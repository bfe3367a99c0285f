import { expect, test } from 'vitest';
import { advancesOn } from '.';
import { production } from '../../test/production';
import { lira } from '../money';

function crew() {
  const { books, ...people } = production();
  const stageOf = (advance, side, person) =>
    Object.entries(advancesOn(side, books, books.memberships.get(person.id))).find(([, advances]) =>
      advances.some(({ id }) => id === advance.id),
    )?.[0];
  return { ...people, stageOf };
}

test('a request waits until it is sent, and for its recipient until it is confirmed', () => {
  const { owner, member, stageOf } = crew();
  const advance = member.requests(lira(500));
  const stages = () => [stageOf(advance, 'given', owner), stageOf(advance, 'received', member)];

  owner.does({ type: 'advance.approve', advanceId: advance.id });
  expect(stages()).toEqual(['waiting', 'waiting']);
  owner.does({ type: 'advance.send', advanceId: advance.id });
  expect(stages()).toEqual(['open', 'waiting']);
  member.does({ type: 'advance.receive', advanceId: advance.id });
  expect(stages()).toEqual(['open', 'open']);
  owner.closes(member);
  expect(stages()).toEqual(['past', 'past']);
  expect([stageOf(advance, 'received', owner), stageOf(advance, 'given', member)]).toEqual([undefined, undefined]);
});

test('a hand-over is past for each side at their own closing, and a deleted request is nowhere', () => {
  const { owner, member, join, stageOf } = crew();
  const teammate = join('Ayse');
  const handOver = member.handsOver(teammate, lira(200), owner.gives(member, lira(500)));
  teammate.does({ type: 'advance.receive', advanceId: handOver.id });
  owner.closes(member);
  expect([stageOf(handOver, 'given', member), stageOf(handOver, 'received', teammate)]).toEqual(['past', 'open']);

  const request = member.does({ type: 'advance.delete', advanceId: member.requests(lira(1)).id });
  expect(stageOf(request, 'received', member)).toBeUndefined();
});
