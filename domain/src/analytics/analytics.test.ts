import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expenseFields, newId, production } from '../../test/production';
import { ExpenseStatus } from '../books';
import { addDays } from '../calendar';
import { matching, summaryOf } from '../expenses';
import { lira, sumOf } from '../money';
import { NO_TOTALS, totalsAfter } from '../projects';
import { inScope, tallyOf } from '../reports';
import { vatLine } from '../tax';
import { vatAtRate } from '../templates';
import { axisFor, categoryBudgetsOf, Dimension, formatTick, runwayOf, spendingBy, trendsOf, vatByRate } from '.';

/** A Friday. */
const TODAY = '2026-05-15';
const daysAgo = (count) => addDays(TODAY, -count);

function booksWith(...spendings) {
  const { books, member } = production();
  for (const [amount, fields] of spendings) member.spends(lira(amount), fields);
  return [...books.expenses.values()];
}

const someId = fc.constantFrom(newId(), newId());
const someDay = fc.integer({ min: -1, max: 70 }).map(daysAgo);
const someLine = fc.tuple(fc.integer({ min: 1, max: 300_000_000 }), fc.constantFrom(0, 1, 10, 18.5, 20));
const someExpense = fc
  .record({
    lines: fc.array(someLine, { minLength: 1, maxLength: 3 }),
    unsplit: fc.constantFrom(false, false, true),
    deleted: fc.constantFrom(false, false, false, true),
    kind: fc.constantFrom('purchase', 'purchase', 'refund'),
    status: fc.constantFrom(...ExpenseStatus.options),
    category: fc.constantFrom('meals', 'taxi', newId()),
    date: someDay,
    membershipId: someId,
    episodeId: fc.option(someId),
    departmentId: fc.option(someId),
  })
  .map(({ lines, unsplit, ...fields }) => {
    const vatLines = lines.map(([amount, rate]) => vatLine(amount, rate));
    const [amount, vatAmount] = ['amount', 'vat'].map((figure) => sumOf(vatLines, (line) => line[figure]));
    return expenseFields({ ...fields, amount, vatAmount, vatLines: unsplit ? [] : vatLines });
  });

const forAnyBooks = (check) =>
  fc.assert(
    fc.property(
      fc.array(someExpense, { maxLength: 60, size: 'max' }),
      fc.record({ from: someDay, to: someDay }, { requiredKeys: [] }),
      check,
    ),
    { seed: 6, numRuns: 60 },
  );

test('the list that a figure opens adds up to that figure, and holds no other row', () =>
  forAnyBooks((expenses, period) => {
    const listed = ({ filter }) => summaryOf(expenses.filter(matching(filter)), filter.vatRate);
    const { total, pace, daily, weekly } = trendsOf(expenses, TODAY);
    const shared = Dimension.options.flatMap((by) => Object.values(spendingBy(by, expenses, period)).flat());
    for (const figure of [total, pace, daily.total, weekly.total, ...daily.spans, ...weekly.spans, ...shared])
      expect(listed(figure)).toMatchObject({ spent: figure.amount, count: figure.count, uncounted: 0 });
    for (const figure of Object.values(vatByRate(expenses, period)).flat())
      expect(listed(figure)).toMatchObject({ vat: figure.amount, count: figure.count, uncounted: 0 });

    const [meals] = categoryBudgetsOf({ categoryBudgets: { meals: 1 } }, totalsAfter(NO_TOTALS, [], expenses));
    expect(listed(meals)).toMatchObject({ spent: meals.amount, uncounted: 0 });
  }));

test("a period's spending and its VAT at each rate are the report's", () =>
  forAnyBooks((expenses, period) => {
    const reported = expenses.filter(inScope(period));
    const { total, lines } = tallyOf(reported);
    for (const by of Dimension.options)
      expect(spendingBy(by, expenses, period).total).toMatchObject({ amount: total, count: lines });

    const vat = vatByRate(expenses, period);
    expect(sumOf(vat.rates, ({ amount }) => amount)).toBe(vat.total.amount);
    for (const { key, amount } of vat.rates.filter((rate) => rate.key !== 'unsplit'))
      expect(sumOf(reported, (expense) => vatAtRate(Number(key))({ expense }) ?? 0)).toBe(amount);
  }));

test('the line holds 30 days up to today, with empty days at zero and refunds below it', () => {
  const expenses = booksWith([1, { date: daysAgo(30) }], [20, { date: daysAgo(29) }], [300, { kind: 'refund' }]);
  const { spans, total } = trendsOf(expenses, TODAY).daily;
  expect(spans.map(({ amount }) => amount)).toEqual([lira(20), ...Array(28).fill(0), lira(-300)]);
  expect(total.amount).toBe(lira(-280));
});

test('weeks run from Monday to Sunday', () => {
  const expenses = booksWith([1, { date: '2026-05-10' }], [20, { date: '2026-05-11' }], [300, { date: '2026-05-16' }]);
  expect(trendsOf(expenses, TODAY).weekly.spans.slice(6)).toMatchObject([
    { from: '2026-05-04', to: '2026-05-10', amount: lira(1) },
    { from: '2026-05-11', to: '2026-05-17', amount: lira(320) },
  ]);
});

test('a category that came to a refund is listed last, and has no slice', () => {
  const expenses = booksWith([50, { category: 'costume', kind: 'refund' }], [100], [300, { category: 'taxi' }]);
  expect(spendingBy('category', expenses, {}).shares).toMatchObject([
    { key: 'taxi', fraction: 0.75 },
    { key: 'meals', fraction: 0.25 },
    { key: 'costume', fraction: 0, amount: lira(-50) },
  ]);
});

test('the pace is that of the last 14 days, or of the days since the first expense', () => {
  const paceOf = (...spendings) => trendsOf(booksWith(...spendings), TODAY).pace;
  expect(paceOf([9000, { date: daysAgo(14) }], [1400, { date: daysAgo(13) }])).toMatchObject({ perDay: lira(100) });
  expect(paceOf([900, { date: daysAgo(2) }])).toMatchObject({ days: 3, perDay: lira(300) });
  expect(paceOf([900, { date: daysAgo(-1) }])).toMatchObject({ days: 1, perDay: 0 });
});

test.each([
  [1000, 1400, { kind: 'ends', day: '2026-05-25', days: 10 }],
  [1001, 1400, { kind: 'ends', day: '2026-05-26', days: 11 }],
  [0, 1400, { kind: 'used_up' }],
  [1000, 0, { kind: 'idle' }],
  [1000, -50, { kind: 'idle' }],
  [100_000_000_000, 1, { kind: 'distant' }],
])('with %d left and %d spent in a fortnight, the budget %j', (left, spent, runway) => {
  expect(runwayOf(lira(left), { amount: lira(spent), days: 14, to: TODAY })).toEqual(runway);
});

test.each([
  [[0], 'tr', ['100', '50', '0']],
  [[1200], 'tr', ['1,5 bin', '1 bin', '500', '0']],
  [[1200, -1], 'en', ['1.5k', '1k', '500', '0', '-500']],
  [[-30_000], 'en', ['10k', '0', '-10k', '-20k', '-30k']],
  [[987_654_321], 'tr', ['1 mr', '500 mn', '0']],
])('the axis for %j reads in %s as %j', (amounts, language, labels) => {
  expect(axisFor(amounts.map(lira)).ticks.map((tick) => formatTick(tick, language))).toEqual(labels);
});
