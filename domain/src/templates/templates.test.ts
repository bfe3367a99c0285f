import { expect, test } from 'vitest';
import {
  addressOf,
  blankMapping,
  cellValues,
  lineColumns,
  Mapping,
  mappingProblems,
  positionOf,
  reportLines,
  valueText,
} from '.';
import { from, production } from '../../test/production';
import { lira } from '../money';

const holds = (field, ...categories) => ({ field, categories, unsure: false });
const SHEETS = [{ name: 'Form', merges: [{ top: 1, left: 1, bottom: 1, right: 3 }] }];
const USABLE = {
  ...blankMapping('Form', 'tr'),
  headerRow: 3,
  startRow: 4,
  lastRow: 9,
  columns: { A: holds('date'), C: holds('amount') },
};

test.each([
  ['A1', 1, 1],
  ['Z9', 9, 26],
  ['AA10', 10, 27],
  ['XFD5', 5, 16_384],
])('%s is row %i and column %i', (address, row, column) => {
  expect(positionOf(address)).toEqual({ row, column });
  expect(addressOf({ row, column })).toBe(address);
});

test.each([
  [[], {}],
  [['sheet_missing'], { sheet: 'Other' }],
  [['rows_out_of_order'], { lastRow: 3 }],
  [['amount_missing'], { columns: { A: holds('date') } }],
  [['other_category_missing'], { columns: { B: holds('categoryAmount', 'meals') } }],
  [['category_repeated'], { columns: { B: holds('categoryAmount', 'other'), C: holds('categoryAmount', 'other') } }],
  [['cell_among_lines'], { lastRow: null, cells: { C10: holds('total') } }],
  [['hidden_by_merge'], { cells: { B1: holds('project') } }],
])('a mapping has the problems %j', (problems, changes) => {
  expect(mappingProblems(Mapping.parse({ ...USABLE, ...changes }), SHEETS)).toEqual(problems);
});

test('a preview shows the lines that count as spent, from the oldest', () => {
  const { books, owner, member } = production();
  member.spends(125_050, { kind: 'refund' });
  member.spends(lira(80), { date: '2026-05-01' });
  owner.rejects(member.spends(lira(5)));
  const rows = reportLines(books, books.expenses.values(), 'tr').map((line) => [
    line.number,
    ...lineColumns(USABLE).map(({ kind, value }) => valueText(kind, value(line), 'tr')),
  ]);
  expect(rows).toEqual([
    [1, '01.05.2026', '80,00'],
    [2, '15.05.2026', '-1.250,50'],
  ]);
});

test('a form’s balance is what its people have to settle, with or without the lines that a closing covers', () => {
  const { books, owner, member } = production();
  owner.approves(member.spends(lira(3_000), from(owner.gives(member, lira(5_000)))));
  owner.closes(member, { cashReturned: lira(500) });
  const open = [member.spends(lira(400), { paidFrom: 'advance' }), member.spends(lira(100))];
  const valuesOf = (expenses) => cellValues(books, reportLines(books, expenses, 'tr'), 'tr', '2026-05-15');

  expect(member.statement().toSettle).toBe(lira(1_000));
  expect(valuesOf(open)).toMatchObject({ advance: lira(1_500), total: lira(500), balance: lira(1_000) });
  expect(valuesOf(books.expenses.values())).toMatchObject({
    advance: lira(4_500),
    total: lira(3_500),
    balance: lira(1_000),
  });
});

test('an episode’s form does not count cash that another episode has spent as left', () => {
  const episode = { id: crypto.randomUUID(), name: '2. Bölüm', retired: false };
  const { books, owner, member } = production({ episodes: [episode] });
  const advance = owner.gives(member, lira(5_000));
  member.spends(lira(3_000), from(advance));
  const scope = { episodeId: episode.id };
  const lines = reportLines(books, [member.spends(lira(400), { ...from(advance), ...scope })], 'tr');

  expect(cellValues(books, lines, 'tr', '2026-05-15', scope)).toMatchObject({
    advance: lira(2_000),
    balance: lira(1_600),
  });
});
