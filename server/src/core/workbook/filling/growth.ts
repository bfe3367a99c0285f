import { LAST_ROW, overlap, span, type Area } from '@set-defteri/domain/templates';
import { referencesIn, rewriteReferences, sameName, withRows, type Reference } from '../formulas/references';

/** Rows added under a form's last line row. This file says what that does to references. */
export interface Growth {
  sheet: string;
  /** The line rows of the blank form. */
  block: Area;
  added: number;
  moneyColumns: number[];
  /** The form adds its lines up in parts, such as week by week. */
  sumsInParts: boolean;
}

export const movedRow = ({ block, added }: Growth, row: number): number =>
  row > block.bottom ? Math.min(row + added, LAST_ROW) : row;

export const movedArea = (growth: Growth, area: Area): Area => ({
  ...area,
  top: movedRow(growth, area.top),
  bottom: movedRow(growth, area.bottom),
});

const sharesColumns = (a: Area, b: Area) => a.left <= b.right && b.left <= a.right;

/** An area that ends on the last line row takes in the new ones: a table, a validation, the print area. */
export function grownArea(growth: Growth, area: Area): Area {
  const { block, added } = growth;
  const grows = area.bottom === block.bottom && sharesColumns(area, block);
  return grows ? { ...area, bottom: block.bottom + added } : movedArea(growth, area);
}

/** Whether a range runs down the lines. One that stops short of the last is its author's slip, and would miss lines. */
const runsDownLines = ({ block, sumsInParts }: Growth, area: Area) =>
  overlap(area, block) &&
  (area.top < area.bottom || block.top === block.bottom) &&
  (area.bottom === block.bottom || (!sumsInParts && area.top <= block.top && area.bottom < block.bottom));

const toLastLine = (growth: Growth, reference: Reference) =>
  withRows(reference, { top: reference.area.top, bottom: growth.block.bottom + growth.added });

const moved = (growth: Growth, reference: Reference) => withRows(reference, movedArea(growth, reference.area));

/** A reference from outside the lines to one cell of the last line row. */
function lastLineCell(growth: Growth, reference: Reference, all: Reference[]): string {
  const { block, added, moneyColumns } = growth;
  const { left: column } = reference.area;
  const last = withRows({ ...reference, prefix: '' }, { top: block.bottom + added, bottom: 0 });
  const isRead = (row: number) =>
    all.some(({ area }) => area.left === column && area.top === row && area.bottom === row);
  // A total typed as E5+E6+E7 must count the new rows too. Anything else, such as a closing balance, wants the last.
  const addsEveryRow = moneyColumns.includes(column) && span(block.top, block.bottom).every(isRead);
  return addsEveryRow ? `SUM(${reference.prefix}${reference.cells}:${last})` : reference.prefix + last;
}

/** For a formula anywhere but in the lines. `home` is the sheet that it stands on. */
export const grownFormula = (growth: Growth, formula: string, home: string): string =>
  rewriteReferences(formula, (reference, all) => {
    const { sheet, prefix, cells, area } = reference;
    if (!sameName(sheet || home, growth.sheet)) return prefix + cells;
    if (cells.includes(':')) return (runsDownLines(growth, area) ? toLastLine : moved)(growth, reference);
    const inLastLine = growth.added > 0 && area.top === growth.block.bottom && sharesColumns(area, growth.block);
    return inLastLine ? lastLineCell(growth, reference, all) : moved(growth, reference);
  });

/** For a formula that speaks of its own row, as in a line or a conditional format: `SUM(E$5:E9)` in row 9 stays. */
export const grownRowFormula = (growth: Growth, formula: string, home: string, row: number): string =>
  rewriteReferences(formula, (reference) => {
    const { sheet, prefix, cells, area, moves } = reference;
    if (!sameName(sheet || home, growth.sheet)) return prefix + cells;
    const isWholeColumn =
      !moves.bottom || (area.top <= growth.block.top && area.bottom === growth.block.bottom && row < area.bottom);
    const grows = cells.includes(':') && isWholeColumn && runsDownLines(growth, area);
    return (grows ? toLastLine : moved)(growth, reference);
  });

/**
 * Puts a `$` before the rows that must not move when the last line's formula is copied down. People type `=E9*H3` row
 * by row with none, so the formula above it tells which those are.
 */
export function pinnedFormula(formula: string, above: string | undefined, block: Area): string {
  const earlier = referencesIn(above ?? '');
  return rewriteReferences(formula, (reference, all) => {
    const twin = earlier.length === all.length ? earlier[all.indexOf(reference)] : undefined;
    const ends = ['top', 'bottom'] as const;
    const stays = ends.map((end) => {
      const row = reference.area[end];
      return twin ? twin.area[end] === row : row < block.top - 1 || row > block.bottom;
    });
    return (
      reference.prefix +
      reference.cells.replace(/\$?(\d+)/g, (asWritten, row: string) => (stays.shift() ? `$${row}` : asWritten))
    );
  });
}
