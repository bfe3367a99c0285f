import { sheetPrefix } from '../building/build-workbook';
import type { Sheet } from '../file/sheet';
import { definedNames, type Workbook } from '../file/workbook';
import { append, attribute, child, ensureChild, isOn, setAttributes } from '../file/xml';

const BEFORE_PAGE_SETUP = `sheetData sheetCalcPr sheetProtection protectedRanges scenarios autoFilter sortState
  dataConsolidate customSheetViews mergeCells phoneticPr conditionalFormatting dataValidations hyperlinks printOptions
  pageMargins`.split(/\s+/);
export const BEFORE_NAMES = ['sheets', 'functionGroups', 'externalReferences'];
const MAX_TITLE_ROWS = 6;
const PRINT_TITLES = '_xlnm.Print_Titles';

/** About how many characters fit across A4. */
const PAGE_WIDTHS = { portrait: 100, landscape: 148 };

const fitsToPage = ({ frame }: Sheet) => isOn(attribute(child(child(frame, 'sheetPr'), 'pageSetUpPr'), 'fitToPage'));

/** A column widened for its figures must not push the last one onto a page of its own. */
export function keepOnePageWide(sheet: Sheet, widthBefore: number): void {
  const setup = child(sheet.frame, 'pageSetup');
  const room = PAGE_WIDTHS[attribute(setup, 'orientation') === 'landscape' ? 'landscape' : 'portrait'];
  if (fitsToPage(sheet) || (widthBefore * Number(attribute(setup, 'scale') || 100)) / 100 > room) return;
  setAttributes(ensureChild(ensureChild(sheet.frame, 'sheetPr'), 'pageSetUpPr', ['tabColor', 'outlinePr']), {
    fitToPage: 1,
  });
  setAttributes(ensureChild(sheet.frame, 'pageSetup', BEFORE_PAGE_SETUP), { fitToWidth: 1, fitToHeight: 0 });
}

/** A form that has grown runs over as many pages as it needs, each with the header, instead of shrinking onto one. */
export function printOverPages(workbook: Workbook, sheet: Sheet, headerRow: number, startRow: number): void {
  if (fitsToPage(sheet)) {
    const setup = setAttributes(ensureChild(sheet.frame, 'pageSetup', BEFORE_PAGE_SETUP), { fitToHeight: 0 });
    if (attribute(setup, 'fitToWidth') === '0') setAttributes(setup, { fitToWidth: 1 });
  }
  const hasTitles = definedNames(workbook).some(
    (name) =>
      attribute(name, 'name').endsWith('Print_Titles') && attribute(name, 'localSheetId') === String(sheet.index),
  );
  if (hasTitles || startRow - headerRow > MAX_TITLE_ROWS) return;
  const names = ensureChild(workbook.root, 'definedNames', BEFORE_NAMES);
  const titles = append(names, 'definedName', { name: PRINT_TITLES, localSheetId: sheet.index });
  titles.textContent = `${sheetPrefix(sheet.name)}$${headerRow}:$${startRow - 1}`;
}
