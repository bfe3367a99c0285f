import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQueueReader } from '.';
import { newExpense, production } from '../../test/production';
import { resave } from '../expenses';
import { lira } from '../money';
import { NO_TOTALS, totalsAfter } from '../projects';

const photo = (digit) => ({ hash: String(digit).repeat(64), mediaType: 'image/jpeg' });
const queueOf = (books, read = createQueueReader()) => read(books, totalsAfter(NO_TOTALS, [], books.expenses.values()));
const kindsIn = (queue) => queue.map(({ flags }) => flags.map(({ kind }) => kind));

/** The flags of a lone expense, whose photo has arrived unless the story says otherwise. */
function flagsFor({ amount = lira(120), receiptState, ...fields }, settings) {
  const { books, member } = production(settings);
  const expense = member.spends(amount, { receipt: photo(1), ...fields });
  if (expense.receipt) books.expenses.set(expense.id, { ...expense, receiptState: receiptState ?? 'stored' });
  return kindsIn(queueOf(books))[0];
}

test.each([
  ['a photographed receipt', {}, []],
  ['a scan kept as it was read', { scannedAmount: lira(120) }, []],
  ['a scan raised by one kuruş', { scannedAmount: lira(120) - 1 }, ['amount_changed']],
  ['8% VAT today', { vatRate: 8 }, ['odd_vat_rate']],
  ['8% VAT on its last lawful day', { vatRate: 8, date: '2023-07-09' }, []],
  ['a tip with no paper', { documentType: 'none', receipt: null }, ['no_document']],
  ['a receipt that was only typed', { receipt: null }, ['no_picture']],
  ['a photo still on its way', { receiptState: 'awaited' }, ['picture_awaited']],
  ['an info slip, however large', { documentType: 'info_slip', amount: lira(20_000) }, ['invoice_awaited']],
  ['a receipt just under the limit', { amount: lira(12_000) - 1 }, []],
  ['a receipt at the limit', { amount: lira(12_000) }, ['invoice_needed']],
  ["a receipt at its own year's limit", { amount: lira(9_900), date: '2025-12-31' }, ['invoice_needed']],
  ['a large invoice', { amount: lira(20_000), documentType: 'invoice' }, []],
  ['a large sum with no paper', { amount: lira(20_000), documentType: 'none' }, ['no_document', 'invoice_needed']],
])('%s', (_, fields, kinds) => expect(flagsFor(fields)).toEqual(kinds));

test('the limit in lira is not held against euros', () => {
  expect(flagsFor({ amount: lira(20_000) }, { currency: 'EUR' })).toEqual([]);
});

test('a category is over budget from one kuruş past it, and a refund is not blamed', () => {
  const settings = { categoryBudgets: { meals: lira(120) } };
  expect(flagsFor({}, settings)).toEqual([]);
  expect(flagsFor({ amount: lira(120) + 1 }, settings)).toEqual(['over_budget']);
  expect(flagsFor({ amount: lira(500), category: 'taxi' }, settings)).toEqual([]);

  const { books, owner, member } = production(settings);
  owner.approves(member.spends(lira(500)));
  member.spends(lira(50), { kind: 'refund' });
  expect(kindsIn(queueOf(books))).toEqual([['no_picture']]);
});

test('the queue holds what awaits a verdict, person by person and oldest first', () => {
  const { books, owner, member: emre, join } = production();
  const late = emre.spends(lira(1), { date: '2026-05-14' });
  const own = owner.spends(lira(2), { date: '2026-05-01' });
  const early = emre.spends(lira(3), { date: '2026-05-10' });
  const ayses = join('Ayse').spends(lira(4));
  owner.approves(emre.spends());
  owner.rejects(emre.spends());
  emre.does({ ...newExpense(emre.id), asDraft: true });
  emre.does({ type: 'expense.delete', expenseId: emre.spends().id });

  expect(queueOf(books).map(({ expense }) => expense)).toEqual([ayses, early, late, own]);
});

test('a twin stays flagged when the other is approved, and is cleared when it is rejected', () => {
  const { books, owner, member } = production();
  const read = createQueueReader();
  const first = member.spends(lira(100), { receipt: photo(1), date: '2026-05-01' });
  owner.spends(lira(200), { receipt: photo(1) });

  const approved = owner.approves(first);
  expect(queueOf(books, read)[0].flags[0]).toEqual({ kind: 'duplicate', twinId: first.id, certainty: 'certain' });
  owner.rejects(owner.reopens(approved));
  expect(kindsIn(queueOf(books, read))).toEqual([['picture_awaited']]);
});

test('a reader that has followed every change agrees with a fresh one', () => {
  const fields = fc.record({
    date: fc.constantFrom('2026-05-01', '2026-05-02', '2026-05-03'),
    merchant: fc.constantFrom('Büfe', 'Nalbur'),
    receipt: fc.option(fc.nat(5).map(photo)),
  });
  const move = fc.tuple(fc.constantFrom('spends', 'edits', 'approves', 'rejects', 'vanishes'), fc.nat(), fields);

  const agree = fc.property(fc.array(move, { minLength: 30 }), (moves) => {
    const { books, owner } = production();
    const read = createQueueReader();
    for (const [deed, pick, entered] of moves) {
      const queue = queueOf(books, read);
      expect(kindsIn(queue)).toEqual(kindsIn(queueOf(books)));
      const { expense } = queue[pick % queue.length] ?? {};
      if (queue.length < 3 || deed === 'spends') owner.spends(lira(120), entered);
      else if (deed === 'edits') owner.does(resave({ ...expense, ...entered }));
      else if (deed === 'vanishes') books.expenses.delete(expense.id);
      else owner[deed](expense);
    }
  });
  fc.assert(agree, { seed: 1, numRuns: 20 });
});
