import { mergeAt, span, type Position } from '@set-defteri/domain/templates';
import type { Scalar } from '../file/cell';
import { columnElement, columnWidth, mergesOf, styleAt, widthOf, type Sheet } from '../file/sheet';
import { shown, type Styles } from '../file/styles';
import { append, attribute, children, copyOf, ensureChild, setAttributes } from '../file/xml';
import type { LineValues } from './line-values';

const PADDING = 0.8;
const PERCENT_SIGN = 37;
const MAX_TEXT_COLUMN = 40;
const SAMPLED_LINES = 500;
/** Words do not fill a line to its end. */
const WRAP_LOSS = 1.1;

/** An estimate, in the widths of a digit. */
export function textWidth(text: string): number {
  let width = PADDING;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const isCapital = code >= 65 && code <= 90;
    width += code === PERCENT_SIGN ? 1.6 : code < 48 ? 0.5 : isCapital ? 1.2 : code >= 97 ? 0.92 : 1;
  }
  return width;
}

/** How many lines a text takes in a cell of this width, with its own line breaks. */
export function wrappedLines(text: string, room: number): number {
  if (text.includes('\n')) return text.split('\n').reduce((count, line) => count + wrappedLines(line, room), 0);
  const overflow = textWidth(text) / room;
  return overflow > 1 ? Math.ceil(overflow * WRAP_LOSS) : 1;
}

/** How much wider a style's letters are than those in which columns are measured. */
export function fontScale(styles: Styles, style: number): number {
  const { fontSize, bold } = styles.look(style);
  return (fontSize / styles.look(0).fontSize) * (bold ? 1.07 : 1);
}

/** One `col` element can stand for several columns, so the column first gets one of its own. */
function setWidth(sheet: Sheet, column: number, width: number): void {
  const list = ensureChild(sheet.frame, 'cols', ['sheetPr', 'dimension', 'sheetViews', 'sheetFormatPr']);
  const own = columnElement(sheet, column) ?? append(list, 'col', { min: column, max: column });
  if (Number(attribute(own, 'min')) < column) list.appendChild(setAttributes(copyOf(own), { max: column - 1 }));
  if (Number(attribute(own, 'max')) > column) list.appendChild(setAttributes(copyOf(own), { min: column + 1 }));
  setAttributes(own, { min: column, max: column, width: Math.ceil(width), customWidth: 1 });
  const inOrder = children(list, 'col').sort((a, b) => Number(attribute(a, 'min')) - Number(attribute(b, 'min')));
  for (const element of inOrder) list.appendChild(element);
}

export interface Figure extends Position {
  value: Scalar;
  style: number;
}

/** Widens the columns in which a number would show as `####`. */
export function makeRoomForFigures(sheet: Sheet, styles: Styles, figures: Figure[]): void {
  const merges = mergesOf(sheet);
  const widths: number[] = [];
  for (const { row, column, value, style } of figures) {
    const look = styles.look(style);
    if (typeof value !== 'number') continue;
    // With no format of its own, a number sheds its decimals to fit.
    const text = shown(look.kind === 'general' ? Math.round(value) : value, look);
    const needed = (textWidth(text) + PADDING) * fontScale(styles, style);
    const width = (widths[column] ??= columnWidth(sheet, column));
    if (width === 0 || needed <= width) continue;
    const lacking = needed - widthOf(sheet, mergeAt(merges, { row, column }));
    if (lacking > 0) setWidth(sheet, column, (widths[column] = width + lacking));
  }
}

/** Texts wrap in a column that the form's author sized. One that nobody sized is widened for them. */
export function makeRoomForLines<Line>(values: LineValues<Line>, styles: Styles): void {
  const { sheet, area, feeds } = values;
  feeds.forEach((feed, column) => {
    const first = { row: area.top, column };
    const style = feed?.style(styleAt(sheet, first)) ?? 0;
    let [least, most] = [Infinity, -Infinity];
    for (let row = area.top; row <= area.bottom; row++) {
      const value = values.valueAt(row, column);
      if (typeof value === 'string') break;
      if (typeof value === 'number') [least, most] = [Math.min(least, value), Math.max(most, value)];
    }
    makeRoomForFigures(
      sheet,
      styles,
      [least, most].filter(Number.isFinite).map((value) => ({ ...first, value, style })),
    );

    if (columnElement(sheet, column)) return;
    const texts = span(area.top, Math.min(area.bottom, area.top + SAMPLED_LINES)).map((row) =>
      values.valueAt(row, column),
    );
    const widest =
      Math.max(...texts.map((text) => (typeof text === 'string' ? textWidth(text) : 0))) * fontScale(styles, style);
    if (widest > widthOf(sheet, mergeAt(mergesOf(sheet), first)))
      setWidth(sheet, column, Math.min(widest, MAX_TEXT_COLUMN));
  });
}
