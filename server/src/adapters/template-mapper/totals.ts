import {
  contains,
  isCategoryField,
  overlap,
  span,
  type Area,
  type CellField,
  type DumpCell,
  type LineField,
  type Position,
} from '@set-defteri/domain/templates';
import type { MappedColumn } from './columns';
import type { Blank } from './labelled-blanks';
import { holdsWords, subtracts, type SheetView } from './sheet-view';

const TOTAL_FIELDS: CellField[] = ['total', 'netTotal', 'vatTotal'];
const WITHOUT_VAT: Partial<Record<LineField, LineField>> = {
  amount: 'netAmount',
  categoryAmount: 'categoryNet',
  unitPrice: 'netUnitPrice',
};
const MAX_DEPTH = 2;
const MAX_SUMS = 100;

/** Whether a formula only adds, apart from hiding a zero or an error. */
function onlyAdds({ formula }: DumpCell): boolean {
  const bare = formula?.replace(
    /"[^"]*"|'[^']*'|\[[^[\]]*\]|SUBTOTAL\((?:10)?9,|\b(?:SUM|IF|IFERROR|ROUND|N)\(|COUNTA?\([^()]*\)[=>]0/gi,
    '',
  );
  return bare !== undefined && !/[-*/&]|\w\(/.test(bare);
}

/** The columns whose lines a cell adds up, by itself or through other sums. One that it counts twice is there twice. */
function columnsAddedBy(cell: DumpCell, lines: Area, sums: DumpCell[], depth = 0): number[] {
  const areas = [...new Map(cell.reads?.map((area) => [JSON.stringify(area), area])).values()];
  const inLines = areas.filter((area) => overlap(area, lines));
  const runsDown = lines.top === lines.bottom || inLines.some(({ bottom }) => bottom > lines.top);
  const own = runsDown
    ? inLines.filter(({ top }) => top <= lines.top).flatMap(({ left, right }) => span(left, right))
    : [];
  const parts = sums.filter((sum) => depth < MAX_DEPTH && sum !== cell && areas.some((area) => contains(area, sum)));
  return [...own, ...parts.flatMap((part) => columnsAddedBy(part, lines, sums, depth + 1))];
}

/**
 * The cells of the form's totals: first by what their formulas add up, and then by their labels. A form that adds VAT
 * to the sum of its amounts wants those amounts net, so `columns` may be changed.
 */
export function withTotals(view: SheetView, lines: Area, columns: MappedColumn[], labelled: Blank[]): Blank[] {
  const readsLines = ({ reads = [] }: DumpCell) => reads.some((area) => overlap(area, lines));
  const sums = view.dump.cells
    .filter((cell) => !contains(lines, cell) && onlyAdds(cell))
    .slice(0, MAX_SUMS)
    .sort((a, b) => Number(readsLines(b)) - Number(readsLines(a)));
  const mapped = columns.map(({ column }) => column);
  const keyOf = (added: number[]) =>
    added
      .filter((column) => mapped.includes(column))
      .sort((a, b) => a - b)
      .join();
  const added = new Map(sums.map((sum) => [sum, keyOf(columnsAddedBy(sum, lines, sums))]));
  const columnsOf = (isMeant: (field: LineField) => boolean) =>
    columns.filter(({ field }) => isMeant(field)).map(({ column }) => column);
  const sumOf = (isMeant: (field: LineField) => boolean) =>
    sums.find((sum) => added.get(sum) && added.get(sum) === keyOf(columnsOf(isMeant)));

  const formulaAt = ({ row, column }: Position) => view.at(row, column)?.formula;
  const labelledAs = (field: CellField) => labelled.filter((blank) => blank.field === field);
  const isUnderCategory = ({ row, column }: Position) =>
    row === lines.bottom + 1 && columnsOf(isCategoryField).includes(column);
  // Under a form that does its own adding up, an empty cell is for some other figure, such as a deduction.
  const addsUp = [...added.values()].some(Boolean);
  const typed = (field: CellField) =>
    labelledAs(field).filter(
      (blank) =>
        !formulaAt(blank) &&
        !isUnderCategory(blank) &&
        ((blank.row < lines.top && !(blank.unsure && addsUp)) ||
          (blank.row === lines.bottom + 1 ? !(blank.unsure && addsUp) : !blank.unsure && !addsUp)),
    );
  const addsBoth = (a?: Position, b?: Position) =>
    a && b && sums.find(({ reads = [] }) => [a, b].every((at) => reads.some((area) => contains(area, at))));

  let gross: Position | undefined =
    sumOf((field) => field === 'amount') ?? sumOf((field) => field === 'categoryAmount');
  let net: Position | undefined = sumOf((field) => field === 'netAmount');
  const vat =
    sumOf((field) => field === 'vatAmount') ??
    labelledAs('vatTotal').find(
      (blank, _, all) => all.length === 1 && !added.get(view.at(blank.row, blank.column) as DumpCell),
    );
  if (!net && addsBoth(gross, vat)) {
    for (const use of columns) use.field = WITHOUT_VAT[use.field] ?? use.field;
    [net, gross] = [gross, undefined];
  }
  // With no VAT under it, a subtotal is the total.
  const [typedNet, typedGross] = vat
    ? [typed('netTotal'), typed('total')]
    : [[], [...typed('total'), ...typed('netTotal')]];
  gross ??= addsBoth(net ?? typedNet[0], vat);

  /** A row of totals with no formulas has a place for the net amount and the VAT too. */
  const inTotalsRow = (field: LineField) =>
    columnsOf((each) => each === field)
      .map((column) => ({ row: lines.bottom + 1, column }))
      .filter(
        (at) =>
          typedGross.some(({ row }) => row === at.row) &&
          view.box(at).left === at.column &&
          !holdsWords(view.at(at.row, at.column)) &&
          !formulaAt(at),
      );
  const as = (field: CellField, places: (Position | undefined)[]) =>
    places.flatMap((at) =>
      at ? { row: at.row, column: at.column, field, unsure: 'unsure' in at && at.unsure === true } : [],
    );
  // Whatever it is called, a subtraction that reads the advance is the balance.
  const [advance] = labelledAs('advance');
  const balance = view.dump.cells.find(
    (cell) =>
      advance && subtracts(cell) && !contains(lines, cell) && cell.reads?.some((area) => contains(area, advance)),
  );
  // `Period:` before `From` and `To` only introduces them.
  const isLeadIn = ({ field, unsure }: Blank) => field === 'period' && unsure && labelledAs('periodStart').length > 0;
  const others = [
    ...as('balance', [balance]),
    ...labelled.filter((blank) => !TOTAL_FIELDS.includes(blank.field) && !isLeadIn(blank)),
  ];
  return [
    ...as('total', [gross, ...typedGross]),
    ...as('netTotal', [net, ...typedNet, ...inTotalsRow('netAmount')]),
    ...as('vatTotal', [vat, ...(typed('vatTotal').length === 1 ? typed('vatTotal') : []), ...inTotalsRow('vatAmount')]),
    ...others.filter(({ field }, index) => others.findIndex((other) => other.field === field) === index),
  ];
}
