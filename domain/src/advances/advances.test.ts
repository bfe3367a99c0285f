import { expect, test } from 'vitest';
import { defaultSource, remaindersOf } from '.';
import { from, handOver, newId, production } from '../../test/production';
import { lira } from '../money';

const step = (name, { id }) => ({ type: `advance.${name}`, advanceId: id, reason: 'Yanlış tutar' });
const balanceOf = (person) => person.statement().advanceBalance;

const STEPS = ['approve', 'reject', 'send', 'receive', 'decline', 'cancel', 'delete'];
const OPENINGS = {
  request: ({ member }) => member.requests(lira(500)),
  'hand-over': ({ owner, member }) => owner.handsOver(member, lira(500), owner.gives(owner, lira(500))),
};

test.each([
  ['request', [], false, { approve: 'approved', reject: 'rejected', delete: 'deleted' }],
  ['request', ['approve'], false, { send: 'sent', cancel: 'cancelled' }],
  ['request', ['approve', 'send'], true, { receive: 'received', cancel: 'cancelled' }],
  ['request', ['approve', 'send', 'receive'], true, { cancel: 'cancelled' }],
  ['request', ['approve', 'send', 'cancel'], false, {}],
  ['request', ['reject'], false, {}],
  ['request', ['delete'], false, {}],
  ['hand-over', [], false, { receive: 'received', decline: 'declined', cancel: 'cancelled' }],
  ['hand-over', ['receive'], true, { cancel: 'cancelled' }],
  ['hand-over', ['decline'], false, {}],
])('a %s after %j is held: %s, and can go on only by %j', (opening, taken, isHeld, next) => {
  const possible = STEPS.flatMap((name) => {
    const crew = production();
    const advance = OPENINGS[opening](crew);
    const takerOf = (one) => (['receive', 'decline', 'delete'].includes(one) ? crew.member : crew.owner);
    for (const earlier of taken) takerOf(earlier).does(step(earlier, advance));
    expect(balanceOf(crew.member)).toBe(isHeld ? lira(500) : 0);

    const moved = takerOf(name).tries(step(name, advance)).changes?.advances ?? [];
    return moved.map(({ state, deleted }) => [name, deleted ? 'deleted' : state]);
  });
  expect(Object.fromEntries(possible)).toEqual(next);
});

test('a linked 1.500 leaves 3.500 of an advance of 5.000, and comes back when it is rejected', () => {
  const { owner, member, books } = production();
  const advance = owner.gives(member, lira(5000));
  const expense = member.spends(lira(1500), from(advance));
  expect([balanceOf(member), remaindersOf(books)(advance)]).toEqual([lira(3500), lira(3500)]);
  owner.rejects(expense);
  expect([balanceOf(member), remaindersOf(books)(advance)]).toEqual([lira(5000), lira(5000)]);
});

test('15.000 spent from an advance of 12.000 leaves 3.000 owed to the member', () => {
  const { owner, member } = production();
  member.spends(lira(15_000), from(owner.gives(member, lira(12_000))));
  expect(member.statement().toSettle).toBe(lira(-3000));
});

test('2.000 handed on from 5.000 counts for both once confirmed, and making the giver an owner changes nothing', () => {
  const { owner, member, join } = production();
  const teammate = join('Ayse');
  const balances = () => [member, teammate].map(balanceOf);
  const handed = member.handsOver(teammate, lira(2000), owner.gives(member, lira(5000)));
  expect(balances()).toEqual([lira(5000), 0]);
  teammate.does(step('receive', handed));
  expect(balances()).toEqual([lira(3000), lira(2000)]);
  owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  expect(balances()).toEqual([lira(3000), lira(2000)]);
});

test('cash that is spent or on its way to a teammate cannot be handed over', () => {
  const { owner, member } = production();
  member.spends(lira(1000), from(owner.gives(member, lira(5000))));
  member.handsOver(owner, lira(3000));
  expect(member.tries(handOver(member.id, owner.id, lira(1000) + 1)).refusal).toBe('balance_too_low');
  expect(member.tries(handOver(member.id, member.id, lira(1000))).refusal).toBe('not_allowed');
  expect(member.tries(handOver(member.id, owner.id, lira(1000))).ok).toBe(true);
});

test('an advance is cancelled only once nothing draws on it, and nothing can draw on it afterwards', () => {
  const { owner, member } = production();
  const advance = owner.gives(member, lira(5000));
  const expense = member.spends(lira(100), from(advance));
  expect(owner.tries(step('cancel', advance)).refusal).toBe('advance_drawn_on');

  const rejected = owner.rejects(expense);
  const handed = member.handsOver(owner, lira(100), advance);
  expect(owner.tries(step('cancel', advance)).refusal).toBe('advance_drawn_on');

  owner.does(step('decline', handed));
  owner.does(step('cancel', advance));
  expect(() => owner.reopens(rejected)).toThrow('advance_not_held');
});

test('an owner confirms for crew without an account, and sends nothing to someone who has left', () => {
  const { owner, member } = production();
  const driver = owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför' });
  expect(owner.does(step('receive', owner.gives(driver, lira(500)))).state).toBe('received');

  const [request, approved] = [member.requests(lira(500)), owner.does(step('approve', member.requests(lira(500))))];
  owner.does({ type: 'crew.remove', membershipId: member.id });
  expect(owner.tries(step('approve', request)).refusal).toBe('not_in_crew');
  expect(owner.tries(step('send', approved)).refusal).toBe('not_in_crew');
  expect(() => owner.gives(member, lira(500))).toThrow('not_in_crew');
});

test('an owner hands over for someone who has left, and never for someone who could do it themselves', () => {
  const { owner, member, join } = production();
  const teammate = join('Ayse');
  const passing = handOver(member.id, teammate.id, lira(200), owner.gives(member, lira(500)).id);
  expect(owner.tries(passing).refusal).toBe('not_allowed');

  owner.does({ type: 'crew.remove', membershipId: member.id });
  expect(teammate.tries(passing).refusal).toBe('not_allowed');
  expect(owner.tries({ ...passing, amount: lira(501) }).refusal).toBe('balance_too_low');
  teammate.does(step('receive', owner.does(passing)));
  expect([member, teammate, owner].map(balanceOf)).toEqual([lira(300), lira(200), 0]);
});

test('a hand-over to crew without an account asks the owners to confirm it', () => {
  const { owner, member } = production();
  const driver = owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför' });
  owner.gives(member, lira(500));
  const { notices } = member.tries(handOver(member.id, driver.id, lira(200)));
  expect(notices).toMatchObject([{ event: 'hand_over_to_confirm', to: 'owners' }]);
});

test('a giver takes a hand-over back until it is confirmed; then only an owner can, and both are told', () => {
  const { owner, member, join } = production();
  const teammate = join('Ayse');
  owner.gives(member, lira(500));
  const slip = member.handsOver(teammate, lira(500));
  expect(teammate.tries(step('cancel', slip)).refusal).toBe('not_allowed');
  member.does(step('cancel', slip));

  const confirmed = teammate.does(step('receive', member.handsOver(teammate, lira(50))));
  expect(member.tries(step('cancel', confirmed)).refusal).toBe('not_allowed');
  const { notices } = owner.tries(step('cancel', confirmed));
  expect(notices.map(({ to }) => to.membershipId)).toEqual([teammate.id, member.id]);
  expect([member, teammate].map(balanceOf)).toEqual([lira(500), 0]);
});

test('a new expense is paid from an advance with cash in it, then from cash carried forward, then from the pocket', () => {
  const { owner, member, books } = production();
  const sourceOf = ({ id }) => defaultSource(books, books.memberships.get(id));
  expect([sourceOf(member).paidFrom, sourceOf(owner).paidFrom]).toEqual(['pocket', 'company']);

  const [first, second] = [owner.gives(member, lira(100)), owner.gives(member, lira(200))];
  expect(sourceOf(member)).toEqual(from(first));
  owner.approves(member.spends(lira(100), from(first)));
  expect(sourceOf(member)).toEqual(from(second));
  owner.closes(member);
  expect(sourceOf(member)).toEqual({ paidFrom: 'advance', advanceId: null });
});
