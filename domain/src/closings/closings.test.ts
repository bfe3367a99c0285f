import { expect, test } from 'vitest';
import { statementClosedBy, suggestedCash } from '.';
import { from, production } from '../../test/production';
import { lira } from '../money';

const undoing = ({ id, membershipId }) => ({ type: 'closing.undo', closingId: id, membershipId });
const cancelling = ({ id }) => ({ type: 'advance.cancel', advanceId: id, reason: 'Yanlış kişi' });

test("a week's advances of 25.000 leave 5.300, and a closing with 5.000 returned carries 300 forward", () => {
  const { owner, member } = production();
  const [first, second] = [owner.gives(member, lira(15_000)), owner.gives(member, lira(10_000))];
  owner.approves(member.spends(lira(19_400), from(first)));
  owner.approves(member.spends(lira(1500), { ...from(second), documentType: 'none' }));
  owner.rejects(member.spends(lira(850), from(second)));
  owner.rejects(member.spends(lira(300), from(second)));
  owner.approves(member.spends(lira(1200), { ...from(first), kind: 'refund' }));
  owner.approves(member.spends(lira(4200), { paidFrom: 'company' }));
  expect(member.statement().advanceBalance).toBe(lira(5300));

  owner.closes(member, { cashReturned: lira(5000) });
  expect(member.statement()).toMatchObject({ carriedForward: lira(300), received: 0, toSettle: lira(300) });
});

test('5.450 from an advance of 5.000 and 2.400 from the pocket are settled by paying out 2.850', () => {
  const { owner, member } = production();
  owner.approves(member.spends(lira(5450), from(owner.gives(member, lira(5000)))));
  owner.approves(member.spends(lira(2400)));
  expect(suggestedCash(member.statement())).toEqual({ cashReturned: 0, cashPaidOut: lira(2850) });

  owner.closes(member, { cashPaidOut: lira(2850) });
  expect(member.statement()).toMatchObject({ advanceBalance: 0, toSettle: 0 });
});

test('an expense that awaits approval waits for the next closing, with its cash carried forward', () => {
  const { owner, member } = production();
  const advance = owner.gives(member, lira(5000));
  owner.approves(member.spends(lira(3000), from(advance)));
  const awaiting = member.spends(lira(1500), from(advance));
  expect(suggestedCash(member.statement()).cashReturned).toBe(lira(500));

  owner.closes(member, { cashReturned: lira(500) });
  expect(member.statement()).toMatchObject({ carriedForward: lira(1500), advanceBalance: 0 });
  owner.rejects(awaiting);
  expect(member.statement().advanceBalance).toBe(lira(1500));
});

test('a closing is refused where the books have moved since the owner looked, or where it would do nothing', () => {
  const { owner, member } = production();
  expect(owner.tries(owner.closing(member)).refusal).toBe('nothing_to_close');
  const expense = member.spends(lira(100), from(owner.gives(member, lira(500))));
  const seen = owner.closing(member);
  owner.approves(expense);
  expect(owner.tries(seen).refusal).toBe('statement_changed');
});

test('what a closing covers is frozen until it is undone', () => {
  const { owner, member } = production();
  const advance = owner.gives(member, lira(500));
  const expense = owner.approves(member.spends(lira(100)));
  const before = member.statement();
  const closing = owner.closes(member, { cashReturned: lira(400) });
  expect(() => owner.reopens(expense)).toThrow('covered_by_closing');
  expect(owner.tries(cancelling(advance)).refusal).toBe('covered_by_closing');

  owner.does(undoing(closing));
  expect(member.statement()).toEqual(before);
  expect(owner.reopens(expense).status).toBe('submitted');
});

test("the giver's closing freezes a hand-over, and leaves it open in the recipient's statement", () => {
  const { owner, member, join } = production();
  const teammate = join('Ayse');
  const handed = member.handsOver(teammate, lira(200), owner.gives(member, lira(500)));
  teammate.does({ type: 'advance.receive', advanceId: handed.id });
  owner.closes(member, { cashReturned: lira(300) });
  expect([member.statement().toSettle, teammate.statement().received]).toEqual([0, lira(200)]);
  expect(owner.tries(cancelling(handed)).refusal).toBe('covered_by_closing');
});

test('only the latest closing can be undone, no number is used twice, and each keeps the figures that it settled', () => {
  const { owner, member, books } = production();
  owner.gives(member, lira(500));
  const first = owner.closes(member, { cashReturned: lira(200) });
  owner.gives(member, lira(50));
  const second = owner.closes(member);
  expect(owner.tries(undoing(first)).refusal).toBe('closing_not_latest');

  owner.does(undoing(second));
  const third = owner.closes(member);
  expect(third.number).toBe(3);
  expect(statementClosedBy(books, first)).toMatchObject({ carriedForward: 0, received: lira(500) });
  expect(statementClosedBy(books, third)).toMatchObject({ carriedForward: lira(300), received: lira(50) });
});
