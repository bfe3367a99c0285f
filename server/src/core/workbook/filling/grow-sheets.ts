import { contains, LAST_ROW, type Area } from '@set-defteri/domain/templates';
import { cellsOf } from '../file/cell';
import { cellAt, type Sheet } from '../file/sheet';
import { definedNames, type Workbook } from '../file/workbook';
import { attribute, child, children, descendants, type Element } from '../file/xml';
import { areaText, parseArea } from '../formulas/references';
import { grownArea, grownFormula, grownRowFormula, movedArea, movedRow, pinnedFormula, type Growth } from './growth';

/** For a list such as `A1:B2 D4`. An area that does not change stays as it was written. */
const mappedAreas = (list: string, change: (area: Area) => Area) =>
  list.replace(/\S+/g, (text) => {
    const area = parseArea(text);
    return areaText(change(area)) === areaText(area) ? text : areaText(change(area));
  });

export function changeAreas(elements: Element[], name: string, change: (area: Area) => Area): void {
  for (const element of elements) {
    if (element.hasAttribute(name)) element.setAttribute(name, mappedAreas(attribute(element, name), change));
  }
}

export function changeTexts(elements: Element[], change: (text: string) => string): void {
  for (const element of elements) {
    const text = element.textContent ?? '';
    if (text && descendants(element, '*').length === 0) element.textContent = change(text);
  }
}

function growCellFormulas(growth: Growth, sheet: Sheet): void {
  const { block, added } = growth;
  const isGrowing = sheet.name === growth.sheet;
  for (const [column, cell] of isGrowing && added > 0 ? (sheet.rows.get(block.bottom)?.cells ?? []) : []) {
    const above = block.top < block.bottom ? cellAt(sheet, { row: block.bottom - 1, column }) : undefined;
    if (cell.formula && contains(block, { row: block.bottom, column }))
      cell.formula = pinnedFormula(cell.formula, above?.formula, block);
  }
  for (const { row, column, cell } of cellsOf(sheet.rows)) {
    if (cell.formula === undefined) continue;
    const formula =
      isGrowing && contains(block, { row, column })
        ? grownRowFormula(growth, cell.formula, sheet.name, row)
        : grownFormula(growth, cell.formula, sheet.name);
    sheet.changed ||= formula !== cell.formula;
    cell.formula = formula;
    if (isGrowing && cell.array?.formula.ref) {
      cell.array.formula.ref = mappedAreas(cell.array.formula.ref, (area) => movedArea(growth, area));
    }
  }
}

/** The formulas of validations, conditional formats, sparklines and table columns, and the targets of links. */
function growOtherFormulas(growth: Growth, sheet: Sheet): void {
  const grown = (formula: string) => {
    const result = grownRowFormula(growth, formula, sheet.name, growth.block.top);
    sheet.changed ||= result !== formula;
    return result;
  };
  changeTexts(descendants(sheet.frame, 'formula', 'formula1', 'formula2', 'f'), grown);
  for (const link of descendants(sheet.frame, 'hyperlink')) {
    if (link.hasAttribute('location')) link.setAttribute('location', grown(attribute(link, 'location')));
  }
  for (const table of sheet.tables) {
    changeTexts(descendants(table, 'calculatedColumnFormula'), grown);
    changeTexts(descendants(table, 'totalsRowFormula'), (formula) => grownFormula(growth, formula, sheet.name));
  }
}

function growAreas(growth: Growth, sheet: Sheet): void {
  const { frame, tables } = sheet;
  const grown = (area: Area) => grownArea(growth, area);
  const moved = (area: Area) => movedArea(growth, area);
  const ranged = [frame, ...tables].flatMap((root) => descendants(root, 'autoFilter', 'sortState', 'sortCondition'));
  changeAreas([...tables, ...ranged], 'ref', grown);
  changeAreas(
    descendants(frame, 'conditionalFormatting', 'dataValidation', 'protectedRange', 'ignoredError'),
    'sqref',
    grown,
  );
  changeTexts(descendants(frame, 'sqref'), (list) => mappedAreas(list, grown));
  changeAreas(descendants(frame, 'mergeCell', 'hyperlink'), 'ref', moved);
  for (const pageBreak of children(child(frame, 'rowBreaks'), 'brk')) {
    // A break's id is the row above it.
    pageBreak.setAttribute('id', String(movedRow(growth, Number(attribute(pageBreak, 'id')) + 1) - 1));
  }
}

/** Makes room for the added rows, and mends every reference to what moves. */
export function growSheets(growth: Growth, workbook: Workbook, sheet: Sheet): void {
  for (const each of workbook.sheets) {
    growCellFormulas(growth, each);
    growOtherFormulas(growth, each);
  }
  changeTexts(definedNames(workbook), (formula) => grownFormula(growth, formula, ''));
  growAreas(growth, sheet);
  // Blank rows that are formatted down to the sheet's very end fall off it.
  const kept = [...sheet.rows].filter(([row]) => row <= growth.block.bottom || row + growth.added <= LAST_ROW);
  sheet.rows = new Map(kept.map(([row, content]) => [movedRow(growth, row), content]));
}
