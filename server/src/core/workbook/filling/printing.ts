import { sheetPrefix } from '../building/build-workbook';
import type { Sheet } from '../file/sheet';
import { definedNames, type Workbook } from '../file/workbook';
import { append, attribute, child, ensureChild, isOn, setAttributes } from '../file/xml';

const BEFORE_PAGE_SETUP = `sheetData sheetCalcPr sheetProtection protectedRanges scenarios autoFilter sortState
  dataConsolidate customSheetViews mergeCells phoneticPr conditionalFormatting dataValidations hyperlinks printOptions
  pageMargins`.split(/\s+/);
export const BEFORE_NAMES = ['sheets', 'functionGroups', 'externalReferences'];
const PRINT_TITLES = '_xlnm.Print_Titles';

/** A form that has grown runs over as many pages as it needs, each with the header, instead of shrinking onto one. */
export function printOverPages(workbook: Workbook, sheet: Sheet, headerRow: number, startRow: number): void {
  if (isOn(attribute(child(child(sheet.frame, 'sheetPr'), 'pageSetUpPr'), 'fitToPage'))) {
    const setup = setAttributes(ensureChild(sheet.frame, 'pageSetup', BEFORE_PAGE_SETUP), { fitToHeight: 0 });
    if (attribute(setup, 'fitToWidth') === '0') setAttributes(setup, { fitToWidth: 1 });
  }
  const hasTitles = definedNames(workbook).some(
    (name) =>
      attribute(name, 'name').endsWith('Print_Titles') && attribute(name, 'localSheetId') === String(sheet.index),
  );
  if (hasTitles) return;
  const names = ensureChild(workbook.root, 'definedNames', BEFORE_NAMES);
  const titles = append(names, 'definedName', { name: PRINT_TITLES, localSheetId: sheet.index });
  titles.textContent = `${sheetPrefix(sheet.name)}$${headerRow}:$${startRow - 1}`;
}
