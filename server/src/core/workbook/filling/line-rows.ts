import { span, TEMPLATE_LIMITS, type Area } from '@set-defteri/domain/templates';
import type { Cell } from '../file/cell';
import type { RowWriter } from '../file/row-writer';
import { cellAt, columnWidth, mergesOf, styleAt, type Sheet } from '../file/sheet';
import type { Styles } from '../file/styles';
import { attribute, attributesXml, child } from '../file/xml';
import { startsLikeFormula } from './entries';
import type { LineValues } from './line-values';
import { fontScale, wrappedLines } from './widths';

/** How one cell of a line looks. */
interface Slot {
  column: number;
  style: number;
  /** How wide a text fits on one line. */
  room: number;
}

/** How a line looks. */
interface Pattern {
  slots: Slot[];
  /** The row's attributes, for text that wraps onto this many lines. */
  attributes: (textLines: number) => string;
}

const POINTS_PER_FONT_POINT = 1.32;
const MAX_ROW_HEIGHT = 409;

/**
 * The row of the blank form that a line takes its look from. Added rows carry on the form's stripes, and a last row
 * that is drawn differently stays last.
 */
function patternRowFinder(sheet: Sheet, block: Area, lastLine: number): (row: number) => number {
  const { top, bottom, left, right } = block;
  const looks = (row: number) =>
    span(left, right)
      .map((column) => styleAt(sheet, { row, column }))
      .join();
  const repeats = (row: number, step: number) => row - step >= top && looks(row) === looks(row - step);
  const endsDifferently = bottom - top >= 2 && !repeats(bottom, 1) && !repeats(bottom, 2);
  const lastPlain = endsDifferently ? bottom - 1 : bottom;
  const isStriped = !repeats(lastPlain, 1) && repeats(lastPlain, 2);
  return (row) => {
    if (row <= lastPlain || lastLine <= bottom) return row;
    if (row === lastLine && endsDifferently) return bottom;
    return isStriped ? lastPlain - ((row - lastPlain) % 2) : lastPlain;
  };
}

function patternReader<Line>(values: LineValues<Line>, block: Area, styles: Styles): (row: number) => Pattern {
  const { sheet, area, feeds } = values;
  const widths = span(0, area.right).map((column) => columnWidth(sheet, column));
  const mergeEnds = new Map(mergesOf(sheet).map(({ top, left, right }) => [`${top} ${left}`, right]));

  const defaults = child(sheet.frame, 'sheetFormatPr');

  return (row) => {
    const own = sheet.rows.get(row);
    // The last row may borrow this look, and must keep what it has beside the table.
    const beside = [row, block.bottom].flatMap((each) => [...(sheet.rows.get(each)?.cells.keys() ?? [])]);
    const columns = [...new Set([...span(area.left, area.right), ...beside])].sort((a, b) => a - b);
    const slots = columns.map((column) => {
      const ownStyle = styleAt(sheet, { row, column });
      const style = feeds[column]?.style(ownStyle) ?? ownStyle;
      const width = widths.slice(column, (mergeEnds.get(`${row} ${column}`) ?? column) + 1).reduce((a, b) => a + b, 0);
      return { column, style, room: width / fontScale(styles, style) || Infinity };
    });

    const plain = attributesXml(own?.attributes ?? {});
    const { ht = attribute(defaults, 'defaultRowHeight'), ...rest } = own?.attributes ?? {};
    const lineHeight = styles.look(styleAt(sheet, { row, column: area.right })).fontSize * POINTS_PER_FONT_POINT;
    // Previews do not fit a row to its text, and nor does Excel where cells are merged.
    const taller = (textLines: number) => {
      const height = Math.min(MAX_ROW_HEIGHT, Math.max(Number(ht), Math.ceil(textLines * lineHeight)));
      return attributesXml({ ...rest, ht: String(height), customHeight: '1' });
    };
    const byTextLines = [plain, plain];
    return { slots, attributes: (textLines) => (byTextLines[textLines] ??= taller(textLines)) };
  };
}

/** The XML of each line row in turn. `onCell` sees every mapped cell as it is written. */
export function* lineRows<Line>(
  values: LineValues<Line>,
  block: Area,
  styles: Styles,
  write: RowWriter,
  onCell: (column: number, cell: Cell) => void,
): Generator<string> {
  const { sheet, area, feeds } = values;
  const [patternRowOf, readPattern] = [
    patternRowFinder(sheet, block, area.bottom),
    patternReader(values, block, styles),
  ];
  const lastPatterns = new Map(
    span(block.bottom - 2, block.bottom)
      .filter((row) => row >= block.top)
      .map((row) => [row, readPattern(row)]),
  );

  for (let row = area.top; row <= area.bottom; row++) {
    const { slots, attributes } = lastPatterns.get(patternRowOf(row)) ?? readPattern(row);
    const number = String(row);
    let [xml, textLines] = ['', 1];
    for (const { column, style, room } of slots) {
      // Some forms style a row out to the sheet's far edge.
      if (row > block.bottom && column > TEMPLATE_LIMITS.columns) break;
      const isBeside = column < area.left || column > area.right;
      const cell = isBeside
        ? (cellAt(sheet, { row, column }) ?? { style, value: null })
        : values.cell(row, column, style);
      if (feeds[column] && typeof cell.value === 'string') {
        const [needed, quoted] = [wrappedLines(cell.value, room), startsLikeFormula(cell.value)];
        textLines = Math.max(textLines, needed);
        if (needed > 1 || quoted) cell.style = styles.variant(style, { wrap: needed > 1, quoted });
      }
      if (feeds[column]) onCell(column, cell);
      xml += write.cell(number, column, cell);
    }
    yield write.around(row, attributes(textLines), xml);
  }
}
