import { expect, test } from 'vitest';
import { newId, production } from '../../test/production';
import { lira } from '../money';
import { lastFiling, sortedBy, withDayTotals } from '.';

test('merchants sort by the Turkish alphabet, in any letter case', () => {
  const { books, owner } = production();
  const names = ['Cuma', 'çağla', 'Hüseyin', 'IŞIK', 'İpek', 'Kâmil', 'Kaya', 'Ozan', 'Ömer', 'Suna', 'Şan'];
  const expenses = names.toReversed().map((merchant) => owner.spends(lira(1), { merchant }));
  const sorted = sortedBy(expenses, { key: 'merchant', descending: false }, books, 'tr');
  expect(sorted.map(({ merchant }) => merchant)).toEqual(names);
});

test('a refund sorts below every purchase, and equal amounts keep their order', () => {
  const { books, owner } = production();
  const [refund, first, second] = [owner.spends(lira(9), { kind: 'refund' }), owner.spends(500), owner.spends(500)];
  const sorted = sortedBy([refund, first, second], { key: 'amount', descending: true }, books, 'tr');
  expect(sorted).toEqual([first, second, refund]);
});

test("a day's total stands before its expenses, and leaves out a rejected one", () => {
  const { owner } = production();
  const today = [owner.spends(lira(10)), owner.rejects(owner.spends(lira(20))), owner.spends(lira(5))];
  const earlier = owner.spends(lira(40), { date: '2026-05-14' });
  expect(withDayTotals([...today, earlier])).toMatchObject([
    { day: '2026-05-15', spent: lira(15) },
    ...today,
    { day: '2026-05-14', spent: lira(40) },
    earlier,
  ]);
});

test('the last department is remembered, and a retired episode is not', () => {
  const [episode, department] = [true, false].map((retired) => ({ id: newId(), name: 'Bir', retired }));
  const { books, owner } = production({ episodes: [episode], departments: [department] });
  owner.spends(lira(1), { episodeId: episode.id, departmentId: department.id });
  expect(lastFiling(books, owner.id)).toEqual({ episodeId: null, departmentId: department.id });
});
