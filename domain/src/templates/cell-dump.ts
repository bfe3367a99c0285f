import * as z from 'zod';
import { Area } from './address';

/** A cell that holds something, or is drawn or formatted to. */
export const DumpCell = z.object({
  row: z.int(),
  column: z.int(),
  /** As Excel shows it. */
  text: z.string(),
  /** Set where the cell holds a number or a date. */
  number: z.number().optional(),
  /** Without its `=`. */
  formula: z.string().optional(),
  /** What the formula reads on its own sheet. */
  reads: z.array(Area).optional(),
  format: z.enum(['date', 'percent', 'decimal']).optional(),
  bold: z.literal(true).optional(),
  bordered: z.literal(true).optional(),
  shaded: z.literal(true).optional(),
});
export type DumpCell = z.infer<typeof DumpCell>;

export const SheetDump = z.object({
  name: z.string(),
  rowCount: z.int(),
  /** One for each column from A, in characters of about 7 px. A hidden column has 0. */
  widths: z.array(z.number()),
  /** Row by row. A merged area's content is in its top left cell. */
  cells: z.array(DumpCell),
  merges: z.array(Area),
  /** The data rows of each Excel table. */
  tables: z.array(Area),
  /** The words that the form expects in some cells, such as those of a drop-down list. */
  choices: z.array(z.object({ area: Area, options: z.array(z.string()) })).default([]),
  /** The middle of a very long sheet is left out. */
  skippedRows: z.object({ first: z.int(), last: z.int() }).nullable(),
});
export type SheetDump = z.infer<typeof SheetDump>;

/** A workbook's visible sheets: what the mapper reasons on, and what the mapping screen draws. */
export const CellDump = z.object({ sheets: z.array(SheetDump) });
export type CellDump = z.infer<typeof CellDump>;
