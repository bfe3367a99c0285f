import { PaidFrom, spentOn } from '@set-defteri/domain/books';
import { categoryLabel, offeredCategories } from '@set-defteri/domain/projects';
import { grossOf, LINE_FIELDS, PAID_FROM_WORDS, type Position } from '@set-defteri/domain/templates';
import type { CellPlan, SheetPlan } from '../../../core/workbook';
import {
  columnSum,
  computed,
  FIRST_ROW,
  header,
  HEADER_ROW,
  HEIGHTS,
  money,
  percentStyle,
  STYLES,
  text,
  titleBlock,
  totalsRow,
  type Report,
} from './layout';
import type { LinesSheet } from './lines-sheet';

interface CategoryRow {
  budget: number;
  /** What the project has spent that this report leaves out, and that uses up the budget too. */
  outside: number;
  isInReport: boolean;
}

/** By label, since that is what the sheet's formulas go by. */
function categoryRows({ books: { project, expenses }, lines, language }: Report): [string, CategoryRow][] {
  const keys = new Set([...offeredCategories(project), ...project.customCategories.map(({ id }) => id)]);
  const byLabel = new Map<string, CategoryRow>();
  const byKey = new Map<string, CategoryRow>();
  for (const key of keys) {
    const label = categoryLabel(project, key, language);
    const row = byLabel.get(label) ?? { budget: 0, outside: 0, isInReport: false };
    row.budget += project.categoryBudgets[key] ?? 0;
    byLabel.set(label, row);
    byKey.set(key, row);
  }
  for (const expense of expenses.values()) {
    const row = byKey.get(expense.category);
    if (row) row.outside += spentOn(expense);
  }
  for (const line of lines) {
    const row = byLabel.get(line.category);
    if (row) Object.assign(row, { outside: row.outside - grossOf(line), isInReport: true });
  }
  const shown = [...byLabel].filter(([, row]) => row.isInReport || row.budget > 0 || row.outside !== 0);
  return shown.length > 0 ? shown : [...byLabel];
}

/** With the cell that must come to the report's total. */
export function summarySheet(report: Report, { rangeOf }: LinesSheet): { plan: SheetPlan; total: Position } {
  const { books, language, words } = report;
  const percent = percentStyle(language, '0.0');

  /** Columns A to E. SUMIF would read a `*` or a `<` in a category's name as a pattern, and ignore letter case. */
  function figures(label: string, by: 'category' | 'paidFrom' | 'status', row: number): CellPlan[] {
    const matches = `--EXACT(${rangeOf(by)},A${row})`;
    const sums = (['netAmount', 'vatAmount', 'amount'] as const).map((name) =>
      computed(`SUMPRODUCT(${matches},${rangeOf(name)})`),
    );
    return [text(label), computed(`SUMPRODUCT(${matches})`, STYLES.count), ...sums];
  }
  const againstBudget = (budget: number, row: number) => [
    money(budget || null),
    computed(`IF(G${row}>0,G${row}-E${row}-F${row},"")`),
    computed(`IF(G${row}>0,(E${row}+F${row})/G${row},"")`, percent),
  ];

  const categories = categoryRows(report);
  const titles = [words.count, LINE_FIELDS.netAmount[language], words.vat, words.total];
  const rows = [
    ...titleBlock(report, words.summaryTitle),
    header([LINE_FIELDS.category[language], ...titles, words.outsideReport, words.budget, words.left, words.used]),
    ...categories.map(([label, { budget, outside }], index) => {
      const row = FIRST_ROW + index;
      return [...figures(label, 'category', row), money(outside || null), ...againstBudget(budget, row)];
    }),
  ];
  const totalRow = rows.length + 1;
  const sums = [2, 3, 4, 5, 6].map((column) =>
    columnSum(column, totalRow - 1, column === 2 ? STYLES.count : undefined),
  );
  rows.push(totalsRow([text(words.grandTotal), ...sums, ...againstBudget(books.project.totalBudget, totalRow)]));

  function addBreakdown(title: string, by: 'paidFrom' | 'status', labels: string[]) {
    rows.push([], header([title, ...titles]));
    for (const label of labels) rows.push(figures(label, by, rows.length + 1));
  }
  addBreakdown(
    LINE_FIELDS.paidFrom[language],
    'paidFrom',
    PaidFrom.options.map((source) => PAID_FROM_WORDS[source][language]),
  );
  addBreakdown(words.status, 'status', [words.approved, words.submitted]);

  const box = (cell: CellPlan) => [cell, { style: cell.style }, { style: cell.style }];
  const signatures = totalsRow(words.signatures.flatMap((value) => box({ value, style: STYLES.centred })));
  rows.push(
    [],
    [],
    signatures,
    signatures.map(() => ({ style: STYLES.text })),
  );
  const merges = [rows.length - 1, rows.length].flatMap((row) => [
    `A${row}:C${row}`,
    `D${row}:F${row}`,
    `G${row}:I${row}`,
  ]);

  const plan = {
    name: words.summary,
    widths: [22, 12, 14, 13, 14, categories.some(([, { outside }]) => outside !== 0) ? 14 : 0, 14, 14, 10],
    rows,
    heights: { ...HEIGHTS, [rows.length]: 60 },
    merges,
    headerRow: HEADER_ROW,
  };
  return { plan, total: { row: totalRow, column: 5 } };
}
