import {
  columnLetter,
  LINE_FIELDS,
  lineValue,
  netAtRate,
  rateText,
  vatAtRate,
  type LineColumn,
  type LineField,
} from '@set-defteri/domain/templates';
import { DAY_FORMAT, sheetPrefix, textWidth, type SheetPlan, type Style } from '../../../core/workbook';
import {
  computed,
  FIRST_ROW,
  header,
  HEADER_ROW,
  HEIGHTS,
  percentStyle,
  STYLES,
  text,
  titleBlock,
  totalsRow,
  type Line,
  type Report,
} from './layout';

type ColumnName = LineField | 'status' | `${'net' | 'vat'} at ${number}`;

interface Column extends Omit<LineColumn<Line>, 'column'> {
  name: ColumnName;
  title: string;
  width: number;
}

export interface LinesSheet {
  plan: SheetPlan;
  columns: LineColumn<Line>[];
  /** The rates that have columns of their own, from the lowest. */
  rates: number[];
  columnOf: (name: ColumnName) => number;
  /** A column's lines, for a formula on another sheet. It grows as the lines are written. */
  rangeOf: (name: ColumnName) => string;
}

/** Any rate can be typed, and each takes two columns. Rarer ones count as not split. */
const MAX_RATES = 12;

function commonestRates(lines: Line[]): number[] {
  const counts = new Map<number, number>();
  for (const { expense } of lines)
    for (const { rate } of expense.vatLines) counts.set(rate, (counts.get(rate) ?? 0) + 1);
  const commonest = [...counts].sort(([, a], [, b]) => b - a).slice(0, MAX_RATES);
  return commonest.map(([rate]) => rate).sort((a, b) => a - b);
}

/** So that the page prints as large as it can, a column is no wider than its texts, and one with none is left out. */
function fitted(column: Column, lines: Line[]): Column | [] {
  let widest = 0;
  for (const line of lines) {
    const value = column.value(line);
    if (value) widest = Math.max(widest, textWidth(String(value)));
    if (widest >= column.width) return column;
  }
  if (widest === 0 && lines.length > 0) return [];
  return {
    ...column,
    width: Math.ceil(Math.max(widest, ...column.title.split(' ').map((word) => textWidth(word) + 2))),
  };
}

function printedColumns({ lines, language, words }: Report): Column[] {
  const field = (name: LineField, width: number): Column => ({
    name,
    width,
    title: LINE_FIELDS[name][language],
    kind: LINE_FIELDS[name].kind,
    value: (line) => lineValue(name, line, language),
  });
  const statusOf = ({ expense }: Line) => (expense.status === 'approved' ? words.approved : words.submitted);
  const columns: Column[] = [
    field('rowNo', 6),
    field('date', 11),
    field('documentType', 13),
    field('receiptNo', 20),
    field('merchant', 28),
    field('taxId', 13),
    field('note', 24),
    field('category', 18),
    field('episode', 12),
    field('department', 14),
    field('member', 18),
    field('paidFrom', 13),
    { name: 'status', title: words.status, width: 18, kind: 'text', value: statusOf },
    field('netAmount', 12),
    field('vatRate', 9),
    field('vatAmount', 11),
    field('amount', 13),
  ];
  return columns.flatMap((column) => (column.kind === 'text' ? fitted(column, lines) : column));
}

/** To the right of the printed page, each line's split by rate, from which the VAT sheet adds up. */
const rateColumns = (rates: number[], { language, words }: Report): Column[] =>
  rates.flatMap((rate) => {
    const at = rateText(rate, language);
    return [
      {
        name: `net at ${rate}`,
        title: `${LINE_FIELDS.netAmount[language]} ${at}`,
        width: 13,
        kind: 'money',
        value: netAtRate(rate),
      },
      { name: `vat at ${rate}`, title: `${words.vat} ${at}`, width: 12, kind: 'money', value: vatAtRate(rate) },
    ];
  });

/** A form with one blank line and its totals, for the writer to fill. */
export function linesSheet(report: Report): LinesSheet {
  const { lines, language, words } = report;
  const [printed, rates] = [printedColumns(report), commonestRates(lines)];
  const columns = [...printed, ...rateColumns(rates, report)].map((column, index) => ({
    ...column,
    column: index + 1,
  }));
  const styles: Record<Column['kind'], Style> = {
    text: STYLES.text,
    integer: { ...STYLES.centred, format: '0' },
    day: { ...STYLES.centred, format: DAY_FORMAT },
    money: STYLES.money,
    rate: percentStyle(language, rates.every(Number.isInteger) ? '0' : '0.00'),
  };
  const cellsOf = (column: number) => `$${columnLetter(column)}$${FIRST_ROW}:$${columnLetter(column)}$${FIRST_ROW}`;
  const columnOf = (name: ColumnName) => columns.findIndex((column) => column.name === name) + 1;
  // SUBTOTAL follows the filter, and Excel keeps such a row out of the filtered list.
  const totals = columns.map(({ kind, column }) =>
    kind === 'money'
      ? computed(`SUBTOTAL(9,${cellsOf(column)})`)
      : column === 1
        ? text(words.total)
        : { style: STYLES.text },
  );

  const plan = {
    name: words.lines,
    widths: columns.map(({ width }) => width),
    rows: [
      ...titleBlock(report, words.linesTitle),
      header(columns.map(({ title }) => title)),
      columns.map(({ kind }) => ({ style: styles[kind] })),
      totalsRow(totals),
    ],
    heights: HEIGHTS,
    merges: [`A${FIRST_ROW + 1}:${columnLetter(columnOf('status'))}${FIRST_ROW + 1}`],
    headerRow: HEADER_ROW,
    filter: `A${HEADER_ROW}:${columnLetter(columns.length)}${FIRST_ROW}`,
    printedColumns: printed.length,
    landscape: true,
  };
  return { plan, columns, rates, columnOf, rangeOf: (name) => sheetPrefix(words.lines) + cellsOf(columnOf(name)) };
}
