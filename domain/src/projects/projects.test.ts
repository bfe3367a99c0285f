import { expect, test } from 'vitest';
import { budgetState, NO_TOTALS, percentSpent, spentInWeekOf, spentOnDay, totalsAfter, totalSpent } from '.';
import { newExpense, newId, production, settings } from '../../test/production';
import { MAX_BUDGET } from '../books';
import { lira } from '../money';

const update = (overrides) => ({ type: 'project.update', settings: settings(overrides) });
const item = (name) => ({ id: newId(), name, retired: false });

test.each([
  [lira(80_000) - 1, lira(100_000), 'normal', 79],
  [lira(80_000), lira(100_000), 'amber', 80],
  [lira(100_000), lira(100_000), 'amber', 100],
  [lira(100_000) + 1, lira(100_000), 'red', 100],
  [lira(-50), lira(100_000), 'normal', 0],
  [lira(500), 0, 'normal', null],
  [lira(200_000_000), lira(250_000_000), 'amber', 80],
  [MAX_BUDGET * 0.8 - 1, MAX_BUDGET, 'normal', 79],
])('%i kuruş spent of %i is %s, at %s percent', (spent, budget, state, percent) => {
  expect([budgetState(spent, budget), percentSpent(spent, budget)]).toEqual([state, percent]);
});

test('the totals give a day, a week from its Monday, and the whole', () => {
  const { member, books } = production();
  member.spends(lira(1), { date: '2026-05-10' });
  member.spends(lira(20), { date: '2026-05-11' });
  member.spends(lira(300), { date: '2026-05-15' });
  const totals = totalsAfter(NO_TOTALS, [], books.expenses.values());
  expect(spentOnDay(totals, '2026-05-15')).toBe(lira(300));
  expect(spentInWeekOf(totals, '2026-05-15')).toBe(lira(320));
  expect(totalSpent(totals)).toBe(lira(321));
});

test.each([
  ['an expense', ({ member }) => member.spends(lira(1))],
  ['a request', ({ member }) => member.requests(lira(1))],
  ['an advance', ({ owner, member }) => owner.gives(member, lira(1))],
  ['a closing', ({ owner, member }) => owner.closes(member, { cashPaidOut: lira(1) })],
])('the currency can change until %s is entered', (_, enter) => {
  const crew = production();
  crew.owner.does(update({ currency: 'EUR' }));
  enter(crew);
  expect(crew.owner.tries(update({ currency: 'TRY' })).refusal).toBe('currency_locked');
});

test.each([
  [{ departments: [item('Işık'), item('ISIK')] }, 'name_repeated'],
  [{ customCategories: [item('YEMEK')] }, 'name_repeated'],
  [{ categoryBudgets: { [newId()]: lira(1) } }, 'category_unknown'],
])('settings that could be misread are refused (%#)', (overrides, refusal) => {
  expect(production().owner.tries(update(overrides)).refusal).toBe(refusal);
  expect(() => production(overrides)).toThrow(refusal);
});

test('a dropped category is only retired, so an expense that waited offline still syncs', () => {
  const animals = item('Hayvan');
  const { owner, member, books } = production({ customCategories: [animals] });
  owner.does(update({ customCategories: [] }));
  expect(books.project.customCategories).toEqual([{ ...animals, retired: true }]);
  expect(member.spends(lira(1), { category: animals.id }).category).toBe(animals.id);
});

test('an archived project takes no entry until it is brought back', () => {
  const { owner, member } = production();
  owner.does({ type: 'project.archive', archived: true });
  expect(member.tries(newExpense(member.id)).refusal).toBe('project_archived');
  owner.does({ type: 'project.archive', archived: false });
  expect(member.tries(newExpense(member.id)).ok).toBe(true);
});

test('the backup goes to the Drive of the owner who turned it on', () => {
  const { owner, member, books } = production({ driveBackup: false });
  owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  member.does(update({ driveBackup: true }));
  owner.does(update({ driveBackup: true, name: 'Uzun Film' }));
  expect(books.project.driveMembershipId).toBe(member.id);
});
