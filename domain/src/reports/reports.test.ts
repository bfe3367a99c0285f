import { expect, test } from 'vitest';
import { blankMapping } from '../templates';
import { inScope, tallyOf, templateNameOf, usualTemplate, withColumn, withStartRow } from '.';

const expense = (fields) => ({ date: '2026-05-14', status: 'submitted', amount: 100, receipt: null, ...fields });

test.for([
  [{}, { status: 'draft' }, false],
  [{}, { status: 'rejected' }, false],
  [{}, { status: 'approved', deleted: true }, false],
  [{ approvedOnly: true }, {}, false],
  [{ approvedOnly: true }, { status: 'approved' }, true],
  [{ from: '2026-05-14', to: '2026-05-14' }, {}, true],
  [{ from: '2026-05-15' }, {}, false],
  [{ to: '2026-05-13' }, {}, false],
  [{ episodeId: 'first', departmentId: 'art' }, { episodeId: 'first', departmentId: 'art' }, true],
  [{ episodeId: 'first', departmentId: 'art' }, { episodeId: 'first', departmentId: null }, false],
])('the scope %j holds the expense %j: %s', ([scope, fields, held]) => {
  expect(inScope(scope)(expense(fields))).toBe(held);
});

test('a refund is a line, and comes off the total', () => {
  const expenses = [expense({ amount: 500, receipt: {} }), expense({ kind: 'refund' })];
  expect(tallyOf(expenses)).toEqual({ lines: 2, receipts: 1, total: 400 });
});

test('the usual format is the last one used, until a form is added', () => {
  const [newer, older] = [20, 10].map((createdAt) => ({ id: `form ${createdAt}`, createdAt }));
  const after = (templateId, createdAt) => usualTemplate([newer, older], [{ templateId, createdAt }]);
  expect(usualTemplate([newer, older], [])).toBe(newer);
  expect([after(older.id, 30), after(null, 30), after(older.id, 15)]).toEqual([older, undefined, newer]);
});

test('a category that is given to one column leaves the other', () => {
  const travel = withColumn(blankMapping('Form', 'tr'), 'C', 'categoryAmount', ['transport', 'taxi']);
  const { columns } = withColumn(travel, 'D', 'categoryAmount', ['taxi']);
  expect([columns.C.categories, columns.D.categories]).toEqual([['transport'], ['taxi']]);
});

test('agreeing with a guess keeps the words of the form and its header of two rows', () => {
  const names = [{ name: 'Yeme içme', categories: ['meals'] }];
  const columns = { B: { field: 'category', categories: [], names, unsure: true } };
  const guessed = { ...blankMapping('Form', 'tr'), headerRow: 4, startRow: 6, columns };

  expect(withColumn(guessed, 'B', 'category').columns.B).toMatchObject({ names, unsure: false });
  expect(withStartRow(guessed, 6)).toMatchObject({ headerRow: 4, rowsUnsure: false });
  expect(withStartRow(guessed, 20).headerRow).toBe(19);
});

test('a template is named after its file', () => {
  expect(['Masraf v2.1.XLSX', '.xlsx', 'S\u0327irket.xlsx'].map(templateNameOf)).toEqual([
    'Masraf v2.1',
    'Excel',
    'Şirket',
  ]);
});
