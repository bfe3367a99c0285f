import {
  addressOf,
  columnNumber,
  mergeAt,
  positionOf,
  span,
  type Area,
  type DumpCell,
  type Mapping,
  type Position,
  type SheetDump,
} from '@set-defteri/domain/templates';
import { columnWidths, type CellText } from './column-widths';

/** How many of the line rows stay in sight when the rest are folded away. The preview fills them. */
export const OPEN_LINES = 5;

/** What one row shows of a cell or a merged area. */
export interface Piece extends Area {
  width: number;
}

/** A row's number, or a run of rows that are left out. */
export type GridRow = number | { first: number; last: number; unfolds: boolean };

export const isLineRow = ({ startRow, lastRow }: Mapping, row: number): boolean =>
  row >= startRow && row <= (lastRow ?? row);

/** Where a sheet's cells lie on the screen, with room for what is `laid` over them. */
export function layOut(sheet: SheetDump, laid: CellText[] = []) {
  const cells = new Map(sheet.cells.map((cell) => [addressOf(cell), cell]));
  const widths = columnWidths(sheet, laid);
  const widthOf = (left: number, right: number) => widths.slice(left - 1, right).reduce((sum, width) => sum + width, 0);
  const cellAt = (position: Position): DumpCell | undefined => cells.get(addressOf(position));

  function piecesOf(row: number): Piece[] {
    const merges = sheet.merges.filter(({ top, bottom }) => top <= row && row <= bottom);
    return span(1, widths.length).flatMap((column) => {
      const area = mergeAt(merges, { row, column });
      const width = widthOf(area.left, area.right);
      return area.left === column && width > 0 ? [{ ...area, width }] : [];
    });
  }

  function cornerOf(position: Position): Position {
    const { top, left } = mergeAt(sheet.merges, position);
    return { row: top, column: left };
  }

  function titleOf({ headerRow, startRow }: Mapping, column: number): string {
    const texts = span(Math.max(headerRow, startRow - 2), startRow - 1).map(
      (row) => cellAt(cornerOf({ row, column }))?.text ?? '',
    );
    return [...new Set(texts)].join(' ').replace(/\s+/g, ' ').trim();
  }

  return {
    sheet,
    width: widthOf(1, widths.length),
    cellAt,
    piecesOf,
    titleOf,

    /** The form's own words to the left of a cell, or else above it. */
    labelOf(mapping: Mapping, address: string): string | undefined {
      const { row, column } = positionOf(address);
      const neighbours = [
        { row, column: column - 1 },
        { row: row - 1, column },
      ].map((position) => cellAt(cornerOf(position)));
      return neighbours.find(
        (cell) => cell?.text && !cell.formula && cell.number === undefined && !mapping.cells[addressOf(cell)],
      )?.text;
    },

    /** Those that have a title or are mapped. */
    columnsOf(mapping: Mapping): number[] {
      const titled = piecesOf(mapping.startRow).flatMap(({ left }) => (titleOf(mapping, left) ? left : []));
      return [...new Set([...titled, ...Object.keys(mapping.columns).map(columnNumber)])].sort((a, b) => a - b);
    },

    /** `folded` leaves out the middle of the line rows, which brings the totals into sight. */
    rowsOf({ startRow, lastRow }: Mapping, folded: boolean): GridRow[] {
      const middle = { first: startRow + OPEN_LINES, last: (lastRow ?? sheet.rowCount) - 1, unfolds: true };
      const gaps = [
        ...(folded && middle.last - middle.first > 1 ? [middle] : []),
        ...(sheet.skippedRows ? [{ ...sheet.skippedRows, unfolds: false }] : []),
      ];
      const end = Math.max(sheet.rowCount, lastRow ?? startRow + OPEN_LINES) + 1;
      const rows: GridRow[] = [];
      for (let row = 1; row <= end; row++) {
        const gap = gaps.find(({ first, last }) => first <= row && row <= last);
        rows.push(gap ? { ...gap, first: row } : row);
        row = gap?.last ?? row;
      }
      return rows;
    },
  };
}

export type SheetLayout = ReturnType<typeof layOut>;
