import { expect, test } from 'vitest';
import { hasOddVatRate, matching, resave } from '.';
import { expenseFields, from, newExpense, newId, NOW, production } from '../../test/production';
import { spentOn, vatSpentOn } from '../books';
import { Intent } from '../commands';
import { lira, sumOf } from '../money';

const deleting = ({ id }) => ({ type: 'expense.delete', expenseId: id });

test('three of 10,05 at 20% hold 5,04 of VAT, the sum of their rows', () => {
  const { member } = production();
  const expenses = [1005, 1005, 1005].map((amount) => member.spends(amount));
  expect(sumOf(expenses, vatSpentOn)).toBe(504);
});

test("a hotel bill's typed VAT stays through an edit", () => {
  const { member } = production();
  const typed = { vatAmount: lira(1000), vatLines: [{ rate: 10, amount: lira(11_200), vat: lira(1000) }] };
  const bill = member.spends(lira(11_200), typed);
  expect(member.does(resave({ ...bill, note: 'İki gece' }))).toMatchObject(typed);
});

test.each([
  [0, 'amount_not_positive'],
  [1, undefined],
  [lira(10_000_000), undefined],
  [lira(10_000_000) + 1, 'amount_too_large'],
])('an amount of %i kuruş has the problem %s', (amount, problem) => {
  expect(Intent.safeParse(newExpense(newId(), { amount })).error?.issues[0].message).toBe(problem);
});

test.each([
  ['accepted', { date: '2026-05-16' }],
  ['date_in_future', { date: '2026-05-17' }],
  ['date_too_old', { date: '0026-05-15' }],
  ['accepted', { vatAmount: lira(15), vatLines: [] }],
  ['vat_out_of_range', { vatAmount: lira(121), vatLines: [] }],
  ['vat_out_of_range', { vatAmount: -1, vatLines: [] }],
  ['vat_lines_mismatch', { vatAmount: lira(15) }],
  ['category_unknown', { category: newId() }],
  ['episode_unknown', { episodeId: newId() }],
  ['department_unknown', { departmentId: newId() }],
  ['advance_not_held', from({ id: newId() })],
])('on 15 May, a save ends as %s (%#)', (outcome, fields) => {
  const { member } = production();
  expect(member.tries(newExpense(member.id, fields)).refusal ?? 'accepted').toBe(outcome);
});

test('VAT lines too large to add up are refused like any others that do not fit', () => {
  const { member } = production();
  const huge = { rate: 20, amount: Number.MAX_SAFE_INTEGER, vat: 0 };
  expect(member.tries(newExpense(member.id, { vatLines: [huge, huge] })).refusal).toBe('vat_lines_mismatch');
});

test('a rate that the law did not have on that day is flagged', () => {
  const flagged = (vatRate, date) => hasOddVatRate(expenseFields({ vatRate, date }));
  expect([flagged(18, '2026-05-15'), flagged(18, '2023-07-09'), flagged(20, '2026-05-15')]).toEqual([
    true,
    false,
    false,
  ]);
});

test('an expense draws only on an advance that its person holds', () => {
  const { owner, member } = production();
  for (const advance of [owner.gives(owner, lira(500)), member.requests(lira(500))]) {
    expect(member.tries(newExpense(member.id, from(advance))).refusal).toBe('advance_not_held');
  }
});

test('an approved expense is locked, for an owner too, until it is reopened', () => {
  const { owner, member } = production();
  const approved = owner.approves(member.spends(lira(100)));
  for (const person of [member, owner]) {
    expect(person.tries(resave(approved)).refusal).toBe('expense_locked');
    expect(person.tries(deleting(approved)).refusal).toBe('expense_locked');
  }
  expect(member.does(resave(owner.reopens(approved))).status).toBe('submitted');
});

test('a rejected expense does not count, as a draft either, until it is submitted again', () => {
  const { owner, member } = production();
  const rejected = owner.rejects(member.spends(lira(100)));
  const draft = member.does(resave(rejected));
  const submitted = member.does({ ...resave(draft), asDraft: false });
  expect([rejected, draft, submitted].map(spentOn)).toEqual([0, 0, lira(100)]);
  expect([rejected.rejectionReason, submitted.rejectionReason]).toEqual(['Fiş okunmuyor', null]);
});

test.each([
  ['first', [NOW - 1, NOW - 2], [undefined, 'edit_superseded']],
  ['second', [NOW - 2, NOW - 1], [undefined, undefined]],
])('of two edits of one revision the newer wins, where it arrives %s', (_, times, refusals) => {
  const { member, books } = production();
  const expense = member.does(newExpense(member.id), NOW - 10);
  const editAt = (madeAt) => member.tries(resave({ ...expense, note: String(madeAt) }), madeAt).refusal;
  expect(times.map(editAt)).toEqual(refusals);
  expect(books.expenses.get(expense.id).note).toBe(String(NOW - 1));
});

test('an edit that has not seen a rejection or a delete does not undo it', () => {
  const { owner, member } = production();
  const [rejected, deleted] = [member.spends(lira(1)), member.spends(lira(2))];
  owner.rejects(rejected);
  const tombstone = member.does(deleting(deleted));
  for (const stale of [rejected, deleted]) expect(member.tries(resave(stale)).refusal).toBe('expense_changed');
  expect(member.does(resave(tombstone)).deleted).toBe(false);
});

test('an expense cannot be taken over by naming its id', () => {
  const { member, join } = production();
  const teammate = join('Ayse');
  const expense = member.spends(lira(100));
  expect(teammate.tries({ ...resave(expense), membershipId: teammate.id }).refusal).toBe('not_allowed');
});

test.each([
  ['istanbul', 'İSTANBUL Otopark'],
  ['kadikoy', 'Kadıköy Büfe'],
  ['IŞIK', 'Beyoğlu ışık'],
  ['bufe  KADI', 'Kadıköy Büfe'],
])('searching for "%s" finds %s', (search, merchant) => {
  const { member } = production();
  const merchants = ['İSTANBUL Otopark', 'Kadıköy Büfe', 'Beyoğlu ışık'];
  const expenses = merchants.map((name) => member.spends(lira(1), { merchant: name }));
  expect(expenses.filter(matching({ search }))).toMatchObject([{ merchant }]);
});
