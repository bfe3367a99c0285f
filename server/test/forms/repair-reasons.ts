import { posix } from 'node:path';
import { columnLetter, columnNumber, contains, overlap, positionOf } from '@set-defteri/domain/templates';
import { all } from './read-xlsx';

/** The order of each root's children in ECMA-376. */
const ORDER = {
  worksheet: `sheetPr dimension sheetViews sheetFormatPr cols sheetData sheetCalcPr sheetProtection protectedRanges scenarios
    autoFilter sortState dataConsolidate customSheetViews mergeCells phoneticPr conditionalFormatting dataValidations hyperlinks
    printOptions pageMargins pageSetup headerFooter rowBreaks colBreaks ignoredErrors drawing legacyDrawing tableParts extLst`,
  workbook: 'fileVersion workbookPr bookViews sheets externalReferences definedNames calcPr pivotCaches extLst',
  styleSheet: 'numFmts fonts fills borders cellStyleXfs cellXfs cellStyles dxfs tableStyles colors extLst',
};
const COUNTED = ['mergeCells', 'numFmts', 'cellXfs', 'dataValidations', 'tableColumns'];
const NEVER_EMPTY = ['mergeCells', 'hyperlinks', 'cols'];

const childrenOf = (element) => [...element.childNodes].filter((node) => node.localName);
const rises = (numbers, step = 1) =>
  numbers.every((number, index) => index === 0 || number >= numbers[index - 1] + step);

function areaOf(text) {
  const [first, last = first] = text.split(':').map(positionOf);
  return { top: first.row, left: first.column, bottom: last.row, right: last.column };
}

function* partFaults(book, path) {
  const root = book.xml(path);
  const order = ORDER[root.localName]?.split(/\s+/) ?? [];
  const places = childrenOf(root).map((child) => order.indexOf(child.localName));
  if (
    !rises(
      places.filter((place) => place >= 0),
      0,
    )
  )
    yield 'elements out of order';
  for (const list of COUNTED.flatMap((name) => all(root, name))) {
    if (list.hasAttribute('count') && Number(list.getAttribute('count')) !== childrenOf(list).length)
      yield `wrong count of ${list.localName}`;
  }
  for (const list of NEVER_EMPTY.flatMap((name) => all(root, name)))
    if (childrenOf(list).length === 0) yield `empty ${list.localName}`;
  if (root.localName === 'sst' && root.hasAttribute('count') !== root.hasAttribute('uniqueCount'))
    yield 'one count without the other';
  const links = all(root, 'Relationship').filter((link) => !link.hasAttribute('TargetMode'));
  const named = [
    ...links.map((link) => link.getAttribute('Target')),
    ...all(root, 'Override').map((type) => type.getAttribute('PartName')),
  ];
  for (const name of named)
    if (!book.parts.has(posix.resolve('/', path, '../..', name).slice(1))) yield `${name} is missing`;
}

function* sheetFaults(sheet, styleCount) {
  const merges = sheet.attributes('mergeCell', 'ref').map(areaOf);
  const [dimension] = sheet.attributes('dimension', 'ref').map(areaOf);
  const spans = all(sheet.root, 'col').flatMap((column) => [
    2 * column.getAttribute('min'),
    2 * column.getAttribute('max') + 1,
  ]);
  if (!rises(sheet.attributes('row', 'r').filter(Boolean).map(Number))) yield 'rows out of order';
  if (!rises(sheet.cells.map(({ row, column }) => row * 20_000 + columnNumber(column)))) yield 'cells out of order';
  if (!rises(spans)) yield 'column widths overlap';
  if (sheet.cells.some(({ style, value }) => style >= styleCount || value === undefined || Number.isNaN(value)))
    yield 'a bad cell';
  if (merges.some((merge, index) => merges.slice(0, index).some((other) => overlap(merge, other))))
    yield 'merges overlap';
  if (dimension && !sheet.cells.every(({ address }) => contains(dimension, positionOf(address))))
    yield 'wrong dimension';
}

/** A table's titles must stand in its header cells, and its filter must cover all but its totals. */
function* tableFaults(book, table) {
  const area = areaOf(table.getAttribute('ref'));
  const titles = all(table, 'tableColumn').map((column) => column.getAttribute('name').replaceAll('_x000a_', '\n'));
  const isOn = (sheet) =>
    titles.every((title, index) => sheet.value(columnLetter(area.left + index) + area.top) === title);
  if (!book.sheets.some(isOn)) yield 'titles differ from the header';
  if (table.hasAttribute('insertRow')) yield 'marked as empty';
  for (const filter of all(table, 'autoFilter')) {
    if (areaOf(filter.getAttribute('ref')).bottom !== area.bottom - table.getAttribute('totalsRowCount'))
      yield 'wrong filter';
  }
}

/** The known causes of Excel's offer to repair a file. */
export function repairReasons(book) {
  const paths = [...book.parts.keys()].filter((path) => /\.(xml|rels)$/.test(path));
  const styleCount = childrenOf(all(book.xml('xl/styles.xml'), 'cellXfs')[0]).length;
  const about = (name, faults) => [...faults].map((fault) => `${name}: ${fault}`);
  return [
    ...paths.flatMap((path) => about(path, partFaults(book, path))),
    ...book.sheets.flatMap((sheet) => about(sheet.name, sheetFaults(sheet, styleCount))),
    ...paths
      .filter((path) => path.startsWith('xl/tables/'))
      .flatMap((path) => about(path, tableFaults(book, book.xml(path)))),
  ];
}
