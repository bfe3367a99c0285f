import { lira } from '@set-defteri/domain/money';
import { vatLine } from '@set-defteri/domain/tax';
import { from, newId, production } from '@set-defteri/domain/test/production';
import { describe, expect, test } from 'vitest';
import { writeReport } from '.';
import { booksWith, reportOf, TODAY } from '../../../../test/forms/fill';
import { readXlsx, serialOf } from '../../../../test/forms/read-xlsx';
import { repairReasons } from '../../../../test/forms/repair-reasons';

describe('a week on set', () => {
  const { books, owner, member } = production({ categoryBudgets: { meals: lira(2_000) } });
  const advance = owner.gives(member, lira(5_000));
  const lunch = member.spends(lira(1_200), { ...from(advance), merchant: 'Kadıköy Büfe', date: '2026-05-11' });
  member.spends(lira(120), { ...from(advance), kind: 'refund' });
  member.spends(lira(221), {
    category: 'office',
    vatAmount: lira(21),
    vatLines: [vatLine(lira(101), 1), vatLine(lira(120), 20)],
  });
  owner.spends(lira(11_200), { category: 'accommodation', paidFrom: 'company', vatAmount: lira(1_000), vatLines: [] });
  owner.rejects(member.spends(lira(999)));
  owner.approves(lunch);
  const book = readXlsx(reportOf(books));

  test('has four sound sheets with frozen headers, for A4', () => {
    expect(book.sheets.map(({ name }) => name)).toEqual(['İcmal', 'Harcamalar', 'KDV', 'Avanslar']);
    expect(repairReasons(book)).toEqual([]);
    for (const sheet of book.sheets) {
      expect([...sheet.attributes('pane', 'state'), ...sheet.attributes('pageSetup', 'paperSize')]).toEqual([
        'frozen',
        '9',
      ]);
      expect(sheet.cells.filter(({ formula, value }) => formula && value === null)).toEqual([]);
    }
  });

  test('numbers the lines that count as spent from the oldest, under a live total', () => {
    const lines = book.sheet('Harcamalar');
    const [number, day, ...rest] = lines.row(6);
    expect([number, day]).toEqual([1, serialOf('2026-05-11')]);
    expect(rest).toEqual([
      'Fiş',
      'Kadıköy Büfe',
      'Yemek',
      'Emre',
      'Avanstan',
      'Onaylandı',
      1000,
      0.2,
      200,
      1200,
      1000,
      200,
    ]);
    expect(lines.cell('L10')).toMatchObject({ formula: 'SUBTOTAL(9,$L$6:$L$9)', value: 12_501 });
  });

  test('sets spending against the budgets', () => {
    const summary = book.sheet('İcmal');
    expect(summary.rowWith('Yemek')).toEqual(['Yemek', 2, 900, 180, 1080, 2000, 920, 0.54]);
    expect(summary.rowWith('Genel toplam')).toEqual([
      'Genel toplam',
      4,
      11_300,
      1201,
      12_501,
      0,
      100_000,
      87_499,
      0.12501,
    ]);
  });

  test('splits VAT by rate, and shows what cannot be split', () => {
    expect([6, 7, 8, 9].map(book.sheet('KDV').row)).toEqual([
      ['%1', 100, 1, 101],
      ['%20', 1000, 200, 1200],
      ['Orana ayrılmamış', 10_200, 1000, 11_200],
      ['Toplam', 11_300, 1201, 12_501],
    ]);
  });

  test('gives each person’s balance as their statement does', () => {
    const { advanceBalance, toSettle } = member.statement();
    expect(book.sheet('Avanslar').rowWith('Emre')).toEqual([
      'Emre',
      0,
      5000,
      0,
      1080,
      advanceBalance / 100,
      221,
      toSettle / 100,
      0,
    ]);
  });

  test('counts what a narrower report leaves out against the budget too', () => {
    const summary = readXlsx(writeReport({ books, expenses: [lunch], language: 'en', today: TODAY })).sheet('Summary');
    expect(summary.rowWith('Grand total').slice(4, 8)).toEqual([1200, 11_301, 100_000, 87_499]);
  });
});

test('three of 10,05 at 20% have 5,04 of VAT', () => {
  const book = readXlsx(reportOf(booksWith([{ amount: 1005 }, { amount: 1005 }, { amount: 1005 }])));
  expect(book.sheet('KDV').rowWith('Toplam')).toEqual(['Toplam', 25.11, 5.04, 30.15]);
});

test.each(['*', '>0', '007', '_x000D_', 'Set\r\nyemeği'])(
  'a category named %j counts its own lines, and only those',
  (name) => {
    const own = { id: newId(), name, retired: false };
    const books = booksWith([{ amount: lira(12), category: own.id }, { amount: lira(60) }], {
      customCategories: [own],
    });
    expect(readXlsx(reportOf(books)).sheet().row(7).slice(1)).toEqual([1, 10, 2, 12]);
  },
);

test('a report with no lines is a sound file with a total of 0', () => {
  const book = readXlsx(reportOf(booksWith([])));
  expect(repairReasons(book)).toEqual([]);
  expect(book.sheet('Harcamalar').rowWith('Toplam')).toEqual(['Toplam', 0, 0, 0]);
});
