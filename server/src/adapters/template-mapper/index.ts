import { DefaultCategory } from '@set-defteri/domain/categories';
import {
  addressOf,
  columnLetter,
  isCategoryField,
  LAST_ROW,
  mappingProblems,
  span,
  type CellDump,
  type LineField,
  type Mapping,
} from '@set-defteri/domain/templates';
import { fold, type Language } from '@set-defteri/domain/text';
import { mapColumns, type MappedColumn } from './columns';
import { possibleHeaders, type Header } from './headers';
import { labelledBlanks } from './labelled-blanks';
import { findLastRow, findStartRow } from './line-rows';
import { says } from './meanings';
import { SheetView } from './sheet-view';
import { withTotals } from './totals';

interface Table extends Pick<Mapping, 'startRow' | 'lastRow' | 'rowsUnsure'> {
  view: SheetView;
  header: Header;
  columns: MappedColumn[];
  score: number;
}

const MONEY: LineField[] = ['amount', 'netAmount', 'categoryAmount', 'categoryNet'];
const IDENTIFYING: LineField[] = ['date', 'merchant', 'note', 'receiptNo'];
const EXAMPLE_SHEET = /ornek|example|sample|talimat|instruction/;
const DAY_OR_MONTH =
  /^(?:(?:day|gun|week|hafta) ?\d|\d+\. ?(?:gun|hafta)|pazar|sali|carsamba|persembe|cuma|pzt|ocak|subat|mart|nisan|mayis|(?:mon|tues?|wed|wednes|thu|thurs?|fri|sat|satur|sun)(?:day)?\b|jan|feb|mar(?:ch)?\b|apr)/;

/** A timesheet or a budget has days or months across the top, and no row for each expense. */
const runsAcrossTime = (view: SheetView, header: Header) =>
  view
    .row(header.bottom)
    .filter(({ text, format, number }) => (format === 'date' && number) || DAY_OR_MONTH.test(fold(text.trim())))
    .length >= 3;

function tableUnder(view: SheetView, header: Header): Table | undefined {
  if (runsAcrossTime(view, header)) return undefined;
  const startRow = findStartRow(view, header);
  // Under two titles the lines may have one merged cell.
  const columns = mapColumns(view, header, startRow)
    .map((use) => ({ ...use, column: view.box({ row: startRow, column: use.column }).left }))
    .filter(({ column }, index, all) => all.findIndex((other) => other.column === column) === index);
  const having = (fields: LineField[]) => columns.filter(({ field }) => fields.includes(field));
  // A summary's amounts come from elsewhere.
  const isTypedIn = ({ column }: MappedColumn) => {
    const { formula, reads = [] } = view.at(startRow, column) ?? {};
    return (
      !formula || !/[A-Z]/i.test(formula) || (!/SUMIF/i.test(formula) && reads.some(({ top }) => top === startRow))
    );
  };
  const rows =
    having(MONEY).some(isTypedIn) && having(IDENTIFYING).length > 0 && findLastRow(view, header, startRow, columns);
  if (!rows) return undefined;
  // Two labels in a row are no table, and nor is a budget or a sheet with a row for each category.
  const listsCategories = header.titles.some(({ column }) =>
    span(startRow, startRow + 1).every((row) =>
      says(view.sense(view.at(row, column)?.text ?? ''), ...DefaultCategory.options, 'vehicle', 'fare'),
    ),
  );
  const isAboutDocuments = having(['date', 'merchant', 'receiptNo']).some(({ unsure }) => !unsure);
  if (columns.length < 3 && rows.rowsUnsure) return undefined;
  if (!isAboutDocuments && (listsCategories || having(MONEY).every(({ unsure }) => unsure))) return undefined;

  const weightOf = ({ field, score }: MappedColumn) => score * (field === 'date' || field === 'amount' ? 2 : 1);
  const room = rows.lastRow === null ? 3 : Math.min(4, rows.lastRow - startRow + 1);
  return {
    view,
    header,
    columns,
    startRow,
    ...rows,
    score: columns.reduce((sum, use) => sum + weightOf(use), room / 2),
  };
}

function languageOf({ view, header }: Table): Language {
  const words = header.titles.flatMap(({ text }) => view.sense(text.replace(/[%#]/g, '')).languages);
  return words.filter((language) => language === 'tr').length * 2.5 >= words.length ? 'tr' : 'en';
}

function mappingOf(table: Table): Mapping {
  const { view, header, columns, startRow, lastRow, rowsUnsure } = table;
  const lines = { left: header.left, right: header.right, top: startRow, bottom: lastRow ?? LAST_ROW };
  const amounts = columns.find(({ field }) => field === 'amount');
  const blanks = withTotals(view, lines, columns, labelledBlanks(view, { ...lines, top: header.top }, amounts?.column));

  // With no column for "other", the total must still count every line.
  const byCategory = columns.filter(({ field }) => isCategoryField(field)).sort((a, b) => b.column - a.column);
  const sumsAmounts = view.dump.cells.some(({ reads }) =>
    reads?.some(({ left, right, top, bottom }) => left === amounts?.column && right === left && top < bottom),
  );
  if (byCategory[0] && !sumsAmounts && !byCategory.some(({ categories }) => categories.includes('other'))) {
    Object.assign(byCategory[0], { categories: [...byCategory[0].categories, 'other'], unsure: true });
  }

  const cells: Mapping['cells'] = {};
  for (const { field, unsure, ...at } of blanks)
    if (view.box(at).top === at.row && view.box(at).left === at.column) cells[addressOf(at)] ??= { field, unsure };
  return {
    sheet: view.dump.name,
    language: languageOf(table),
    headerRow: header.top,
    startRow,
    lastRow,
    rowsUnsure,
    columns: Object.fromEntries(columns.map(({ column, score: _score, ...use }) => [columnLetter(column), use])),
    cells,
  };
}

/** An example is not the form itself, and nor is an extra page whose total another table takes in. */
function sheetWeight({ view }: Table, tables: Table[]): number {
  const { name } = view.dump;
  const takesItIn = (other: Table) =>
    other.view !== view &&
    other.view.dump.cells.some(
      ({ row, formula }) => row > other.startRow && formula?.replaceAll("'", '').includes(`${name}!`),
    );
  if (EXAMPLE_SHEET.test(fold(name)) || tables.some(takesItIn)) return 0.4;
  return view === tables[0]?.view ? 1 : 0.85;
}

/** Finds the table of expense lines in a workbook, and the cells around it. Null where it has no such table. */
export function mapTemplate(dump: CellDump): Mapping | null {
  const tables = dump.sheets
    .map((sheet) => new SheetView(sheet))
    .flatMap((view) => possibleHeaders(view).flatMap((header) => tableUnder(view, header) ?? []))
    .map((table, _, all) => ({ ...table, score: table.score * sheetWeight(table, all) }))
    .sort((a, b) => b.score - a.score);
  for (const table of tables) {
    const mapping = mappingOf(table);
    if (mappingProblems(mapping, dump.sheets).length === 0) return mapping;
  }
  return null;
}
