import { span, type Area, type Position } from '@set-defteri/domain/templates';
import { parseArea } from '../formulas/references';
import type { Cell, Rows } from './cell';
import { attribute, child, children, isOn, type Element } from './xml';

export interface Sheet {
  name: string;
  /** Its place among all the workbook's tabs, from 0. */
  index: number;
  path: string;
  hidden: boolean;
  rows: Rows;
  /** The sheet's XML without its rows. */
  frame: Element;
  /** The root of each of its Excel tables. */
  tables: Element[];
  /** Only a changed sheet is written again. */
  changed?: boolean;
}

const DEFAULT_WIDTH = 9.14;
const MAX_WIDTH = 255;

export const cellAt = (sheet: Sheet, { row, column }: Position): Cell | undefined =>
  sheet.rows.get(row)?.cells.get(column);

export const areaOf = (element: Element): Area => parseArea(attribute(element, 'ref'));

export const mergeElements = (sheet: Sheet): Element[] => children(child(sheet.frame, 'mergeCells'), 'mergeCell');

export const mergesOf = (sheet: Sheet): Area[] => mergeElements(sheet).map(areaOf);

export const columnElement = (sheet: Sheet, column: number): Element | undefined =>
  children(child(sheet.frame, 'cols'), 'col').find(
    (element) => Number(attribute(element, 'min')) <= column && column <= Number(attribute(element, 'max')),
  );

/** In characters of the workbook's default font. */
export function columnWidth(sheet: Sheet, column: number): number {
  const element = columnElement(sheet, column);
  if (isOn(attribute(element, 'hidden'))) return 0;
  const width = attribute(element, 'width') || attribute(child(sheet.frame, 'sheetFormatPr'), 'defaultColWidth');
  return Number(width) > 0 ? Math.min(Number(width), MAX_WIDTH) : DEFAULT_WIDTH;
}

export const widthOf = (sheet: Sheet, { left, right }: Area): number =>
  span(left, right).reduce((sum, column) => sum + columnWidth(sheet, column), 0);

/** A cell that the file leaves out takes its row's style, or else its column's. */
export function styleAt(sheet: Sheet, at: Position): number {
  const { customFormat, s: rowStyle } = sheet.rows.get(at.row)?.attributes ?? {};
  const inherited = () => (isOn(customFormat) ? rowStyle : attribute(columnElement(sheet, at.column), 'style'));
  return cellAt(sheet, at)?.style ?? (Number(inherited()) || 0);
}

/** A table's rows between its header and its totals. */
export function tableBody(table: Element): Area {
  const area = areaOf(table);
  const top = area.top + Number(attribute(table, 'headerRowCount') || 1);
  return { ...area, top, bottom: Math.max(top, area.bottom - Number(attribute(table, 'totalsRowCount'))) };
}
