import { addressOf, span, type Position, type SheetDump } from '@set-defteri/domain/templates';

const PIXELS = { spacer: 24, least: 48, most: 132, padding: 10, mark: 18, wideLetter: 7.4, smallLetter: 6.5 };
/** A form's margins are columns of fewer characters than this. */
const SPACER_CHARACTERS = 3;

export interface CellText extends Position {
  text: string;
  isFigure?: boolean;
  unsure?: boolean;
}

function lengthOf(text: string): number {
  const small = text.match(/[a-zçğıöşü ]/g)?.length ?? 0;
  return small * PIXELS.smallLetter + (text.length - small) * PIXELS.wideLetter;
}

/** A figure stays on one line. Words may take two, and none is broken. */
function roomFor({ text, isFigure, unsure }: CellText): number {
  const length = isFigure
    ? text.length * PIXELS.wideLetter
    : Math.max(lengthOf(text) * 0.6, ...text.split(/\s+/).map(lengthOf));
  return Math.ceil(Math.min(PIXELS.most, length + PIXELS.padding + (unsure ? PIXELS.mark : 0)));
}

/** As wide as their own texts and the `laid` ones need, and not as in Excel, so that a usual form fits a desk whole. */
export function columnWidths(sheet: SheetDump, laid: CellText[]): number[] {
  const widths = sheet.widths.map((width) => width && PIXELS[width < SPACER_CHARACTERS ? 'spacer' : 'least']);
  const own = sheet.cells.flatMap((cell): CellText[] => {
    if (cell.formula) return [{ ...cell, text: 'formula', isFigure: true }];
    return cell.text ? [{ ...cell, isFigure: cell.number !== undefined }] : [];
  });
  const taken = new Set([...own, ...laid].map(addressOf));
  const mergeEnds = new Map(sheet.merges.map(({ top, left, right }) => [addressOf({ row: top, column: left }), right]));
  const endOf = (cell: CellText) => mergeEnds.get(addressOf(cell)) ?? cell.column;
  const isHemmedIn = ({ row, column, isFigure }: CellText) =>
    isFigure || column === widths.length || taken.has(addressOf({ row, column: column + 1 }));

  // Merged cells come last, since their columns together usually have the room by then.
  const texts = [...own.filter(isHemmedIn), ...laid].sort((a, b) => endOf(a) - a.column - (endOf(b) - b.column));
  for (const cell of texts) {
    const room = span(cell.column, endOf(cell)).reduce((sum, column) => sum + (widths[column - 1] ?? 0), 0);
    const width = widths[cell.column - 1];
    if (width) widths[cell.column - 1] = width + Math.max(0, roomFor(cell) - room);
  }
  return widths;
}
