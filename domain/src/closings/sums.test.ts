import { expect, test } from 'vitest';
import { closingSumsOf, crewCashOf, statementClosedBy } from '.';
import { from, production } from '../../test/production';
import { lira } from '../money';

test("a closing's sums add up from top to bottom, without what the company paid", () => {
  const { books, owner, member } = production();
  owner.gives(member, lira(300));
  owner.closes(member);
  const advance = owner.gives(member, lira(5000));
  owner.does({ type: 'advance.receive', advanceId: member.handsOver(owner, lira(2000), advance).id });
  owner.approves(member.spends(lira(1500), from(advance)));
  owner.approves(member.spends(lira(2400), { paidFrom: 'pocket' }));
  owner.approves(member.spends(lira(4200), { paidFrom: 'company' }));
  const closing = owner.closes(member, { cashPaidOut: lira(500) });

  expect(
    closingSumsOf(statementClosedBy(books, closing), closing).map(({ name, amount }) => [name, amount / 100]),
  ).toEqual([
    ['carriedForward', 300],
    ['received', 5000],
    ['handedOn', -2000],
    ['advance', -1500],
    ['advanceBalance', 1800],
    ['pocket', -2400],
    ['toSettle', -600],
    ['cashPaidOut', 500],
    ['remainder', -100],
  ]);
});

test('what one person is owed does not hide what another holds', () => {
  const { books, owner, member, join } = production();
  member.spends(lira(15_000), from(owner.gives(member, lira(12_000))));
  owner.gives(join('Ayse'), lira(5000));
  expect(crewCashOf(books)).toMatchObject({ held: lira(5000), owed: lira(3000) });
});
