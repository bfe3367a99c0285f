import * as z from 'zod';
import { CategoryKey } from '../categories';
import { Language, requiredText } from '../text';
import {
  CellAddress,
  ColumnLetter,
  columnNumber,
  contains,
  LAST_ROW,
  positionOf,
  RowNumber,
  type Position,
} from './address';
import type { SheetDump } from './cell-dump';
import { CellField, isCategoryField, LineField } from './fields';

/** What takes `other` also takes every category that nothing else does. */
const Categories = z.array(CategoryKey).max(250);

export const ColumnUse = z.object({
  field: LineField,
  /** Empty unless `isCategoryField(field)`. */
  categories: Categories,
  /** For `category`: the form's own names for categories, without which its summaries would miss lines. */
  names: z
    .array(z.object({ name: requiredText(100), categories: Categories }))
    .max(100)
    .optional(),
  unsure: z.boolean(),
});
export type ColumnUse = z.infer<typeof ColumnUse>;

const CellUse = z.object({ field: CellField, unsure: z.boolean() });

/** Where a report goes on a form. What the mapper only guessed is marked unsure, for a person to check. */
export const Mapping = z.object({
  sheet: z.string().max(100),
  /** The form's own language, in which categories and other words are written onto it. */
  language: Language,
  /** The header's first row. It runs down to the lines. */
  headerRow: RowNumber,
  startRow: RowNumber,
  /** Null for an open list, which has nothing under it. */
  lastRow: RowNumber.nullable(),
  rowsUnsure: z.boolean(),
  columns: z.record(ColumnLetter, ColumnUse),
  cells: z.record(CellAddress, CellUse),
});
export type Mapping = z.infer<typeof Mapping>;

/** Where mapping by hand starts. */
export const blankMapping = (sheet: string, language: Language): Mapping => ({
  sheet,
  language,
  headerRow: 1,
  startRow: 2,
  lastRow: null,
  rowsUnsure: true,
  columns: {},
  cells: {},
});

export const MappingProblem = z.enum([
  'sheet_missing',
  'rows_out_of_order',
  'amount_missing',
  'other_category_missing',
  'category_repeated',
  'cell_among_lines',
  'hidden_by_merge',
]);
export type MappingProblem = z.infer<typeof MappingProblem>;

/** Empty where reports can be written by this mapping. */
export function mappingProblems(mapping: Mapping, sheets: Pick<SheetDump, 'name' | 'merges'>[]): MappingProblem[] {
  const sheet = sheets.find(({ name }) => name === mapping.sheet);
  if (!sheet) return ['sheet_missing'];

  const { headerRow, startRow, lastRow } = mapping;
  const uses = Object.values(mapping.columns);
  const columns = Object.keys(mapping.columns).map(columnNumber);
  const cells = Object.keys(mapping.cells).map(positionOf);
  const lines = { top: startRow, bottom: lastRow ?? LAST_ROW, left: Math.min(...columns), right: Math.max(...columns) };
  const categories = uses.flatMap((use) => (isCategoryField(use.field) ? use.categories : []));
  const hasAmount = uses.some(({ field }) => field === 'amount' || field === 'netAmount');
  const isHidden = (at: Position) =>
    sheet.merges.some((merge) => contains(merge, at) && (at.row > merge.top || at.column > merge.left));

  const checks: [MappingProblem, passes: boolean][] = [
    ['rows_out_of_order', headerRow < startRow && startRow <= lines.bottom],
    ['amount_missing', hasAmount || categories.length > 0],
    ['other_category_missing', hasAmount || categories.length === 0 || categories.includes('other')],
    ['category_repeated', new Set(categories).size === categories.length],
    ['cell_among_lines', !cells.some((cell) => contains(lines, cell))],
    ['hidden_by_merge', ![...cells, ...columns.map((column) => ({ row: startRow, column }))].some(isHidden)],
  ];
  return checks.filter(([, passes]) => !passes).map(([problem]) => problem);
}
