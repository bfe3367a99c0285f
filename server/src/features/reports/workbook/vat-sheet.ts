import { LINE_FIELDS, rateText, type Position } from '@set-defteri/domain/templates';
import type { SheetPlan } from '../../../core/workbook';
import {
  columnSum,
  computed,
  FIRST_ROW,
  header,
  HEADER_ROW,
  HEIGHTS,
  note,
  text,
  titleBlock,
  totalsRow,
  type Report,
} from './layout';
import type { LinesSheet } from './lines-sheet';

/** With the cell that must come to the report's total. */
export function vatSheet(report: Report, { rates, rangeOf }: LinesSheet): { plan: SheetPlan; total: Position } {
  const { lines, language, words } = report;
  const titles = (['vatRate', 'netAmount', 'vatAmount', 'amount'] as const).map(
    (field) => LINE_FIELDS[field][language],
  );
  const rows = [...titleBlock(report, words.vatTitle), header(titles)];
  const addRow = (label: string, net: string, vat: string) =>
    rows.push([text(label), computed(net), computed(vat), computed(`B${rows.length + 1}+C${rows.length + 1}`)]);

  for (const rate of rates)
    addRow(rateText(rate, language), `SUM(${rangeOf(`net at ${rate}`)})`, `SUM(${rangeOf(`vat at ${rate}`)})`);

  const hasUnsplit =
    rates.length === 0 ||
    lines.some(
      ({ expense: { vatLines } }) => vatLines.length === 0 || vatLines.some(({ rate }) => !rates.includes(rate)),
    );
  const restOf = (name: 'netAmount' | 'vatAmount', letter: string) =>
    `ROUND(SUM(${rangeOf(name)})-SUM(${letter}${Math.min(FIRST_ROW, rows.length)}:${letter}${rows.length}),2)`;
  if (hasUnsplit) addRow(words.unsplit, restOf('netAmount', 'B'), restOf('vatAmount', 'C'));

  const totalRow = rows.push(
    totalsRow([text(words.total), ...[2, 3, 4].map((column) => columnSum(column, rows.length))]),
  );
  if (hasUnsplit) rows.push([], note(words.unsplitNote));
  const plan = { name: words.vat, widths: [24, 22, 22, 22], rows, heights: HEIGHTS, headerRow: HEADER_ROW };
  return { plan, total: { row: totalRow, column: 4 } };
}
