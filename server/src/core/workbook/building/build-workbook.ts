import { columnLetter } from '@set-defteri/domain/templates';
import type { Cell } from '../file/cell';
import { Parts, RELATION_NAMESPACE, ROOT } from '../file/parts';
import { rowWriter, type RowWriter } from '../file/row-writer';
import { NO_STRINGS, SharedStrings } from '../file/strings';
import { escapeXml, SPREADSHEET_NAMESPACE, XML_DECLARATION, type Attributes } from '../file/xml';
import { StyleSheet, type Style } from './style-sheet';

export interface CellPlan {
  value?: string | number | null;
  formula?: string;
  style?: Style;
}

/** A sheet that prints on A4, one page wide. */
export interface SheetPlan {
  name: string;
  /** A column of width 0 is hidden. */
  widths: number[];
  /** From A1. Null leaves a cell out. */
  rows: (CellPlan | null)[][];
  /** In points, by row number. */
  heights?: Record<number, number>;
  merges?: string[];
  /** The rows down to this one stay in view, and it is printed on every page. */
  headerRow?: number;
  /** The area whose first row gets filter buttons. */
  filter?: string;
  /** Columns past these are not printed. */
  printedColumns?: number;
  landscape?: boolean;
}

const WORKBOOK_PATH = 'xl/workbook.xml';
/** The sheet's name, and the page number out of the count. */
const FOOTER = '&L&8&A&R&8&P / &N';

/** What goes before a reference to cells of another sheet. */
export const sheetPrefix = (name: string): string => `'${name.replaceAll("'", "''")}'!`;

function sheetXml(plan: SheetPlan, styles: StyleSheet, write: RowWriter): string {
  const { widths, heights = {}, merges = [], headerRow, filter, landscape } = plan;
  const cellFrom = ({ value = null, formula, style = {} }: CellPlan): Cell => ({
    value,
    formula,
    style: styles.numberOf(style),
  });
  const rows = plan.rows.map((plans, index) => {
    const height = heights[index + 1];
    const attributes: Attributes = height ? { ht: String(height), customHeight: '1' } : {};
    const cells = new Map(plans.flatMap((cell, offset) => (cell ? [[offset + 1, cellFrom(cell)]] : [])));
    return write.whole([index + 1, { attributes, cells }]);
  });
  const columns = widths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1" hidden="${Number(width === 0)}"/>`,
  );
  const pane = headerRow
    ? `<pane ySplit="${headerRow}" topLeftCell="A${headerRow + 1}" activePane="bottomLeft" state="frozen"/>`
    : '';
  const merged = merges.map((area) => `<mergeCell ref="${area}"/>`);
  return [
    `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">`,
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    `<dimension ref="A1:${columnLetter(widths.length)}${rows.length}"/>`,
    `<sheetViews><sheetView showGridLines="0" workbookViewId="0">${pane}</sheetView></sheetViews>`,
    '<sheetFormatPr defaultRowHeight="15"/>',
    `<cols>${columns.join('')}</cols>`,
    `<sheetData>${rows.join('')}</sheetData>`,
    filter ? `<autoFilter ref="${filter}"/>` : '',
    merged.length > 0 ? `<mergeCells count="${merged.length}">${merged.join('')}</mergeCells>` : '',
    '<printOptions horizontalCentered="1"/>',
    '<pageMargins left="0.5" right="0.5" top="0.6" bottom="0.7" header="0.3" footer="0.35"/>',
    `<pageSetup paperSize="9" fitToHeight="0" orientation="${landscape ? 'landscape' : 'portrait'}"/>`,
    `<headerFooter><oddFooter>${escapeXml(FOOTER)}</oddFooter></headerFooter>`,
    '</worksheet>',
  ].join('');
}

function namesXml({ name, rows, headerRow, filter, printedColumns }: SheetPlan, index: number): string {
  const define = (builtIn: string, cells: string, hidden = 0) =>
    `<definedName name="_xlnm.${builtIn}" localSheetId="${index}" hidden="${hidden}">${escapeXml(sheetPrefix(name))}${cells}</definedName>`;
  return [
    filter ? define('_FilterDatabase', filter.replace(/[A-Z]+|\d+/g, '$$$&'), 1) : '',
    printedColumns ? define('Print_Area', `$A$1:$${columnLetter(printedColumns)}$${rows.length}`) : '',
    headerRow ? define('Print_Titles', `$${headerRow}:$${headerRow}`) : '',
  ].join('');
}

/** Makes a blank form. Its formulas get their values when it is filled. */
export function buildWorkbook(plans: SheetPlan[]): Uint8Array {
  const [parts, styles, strings] = [new Parts(), new StyleSheet(), new SharedStrings(NO_STRINGS)];
  const tabs = plans.map((plan, index) => {
    const xml = sheetXml(plan, styles, rowWriter('', strings));
    const id = parts.add(WORKBOOK_PATH, 'worksheet', `xl/worksheets/sheet${index + 1}.xml`, xml);
    return `<sheet name="${escapeXml(plan.name)}" sheetId="${index + 1}" r:id="${id}"/>`;
  });
  const names = plans.map(namesXml).join('');
  const workbook = [
    `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATION_NAMESPACE}">`,
    `<bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets>`,
    names && `<definedNames>${names}</definedNames>`,
    '</workbook>',
  ];
  parts.add(ROOT, 'officeDocument', WORKBOOK_PATH, workbook.join(''), 'sheet.main');
  parts.add(WORKBOOK_PATH, 'styles', 'xl/styles.xml', styles.xml());
  parts.add(WORKBOOK_PATH, 'sharedStrings', 'xl/sharedStrings.xml', [...strings.content()].join(''));
  return parts.save();
}
