import { span, type Area, type SheetDump } from '@set-defteri/domain/templates';
import { storable } from '@set-defteri/domain/text';
import { cellsOf } from './file/cell';
import { cellAt, type Sheet } from './file/sheet';
import type { Workbook } from './file/workbook';
import { attribute, child, descendants } from './file/xml';
import { areaText, parseArea } from './formulas/references';
import { targetsOf, type Place } from './formulas/targets';

interface Expectation {
  sheet: Sheet;
  area: Area;
  options: string[];
}

const LIMITS = { options: 100, optionLength: 100, areas: 100, formulas: 2_000 };
/** The range and the criterion that follow `SUMIF(`, or the summed range of `SUMIFS(`. */
const SUM_BY_WORD = /\bSUMIF(?:\(|S\([^,]+,)([^,]+),\s*("[^"]*"|[^,()]+)[,)]/i;

/** The texts behind `"Yemek,Yol"` or `Listeler!A1:A9`. */
function textsOf(source: string, place: Place): string[] {
  if (source.startsWith('"')) return source.slice(1, -1).split(',');
  return targetsOf(source, place).flatMap(({ sheet, area: { top, bottom, left } }) =>
    span(top, Math.min(bottom, top + LIMITS.options))
      .map((row) => cellAt(sheet, { row, column: left })?.value)
      .filter((value) => typeof value === 'string'),
  );
}

function* expectationsOn(workbook: Workbook, sheet: Sheet): Generator<Expectation> {
  for (const list of descendants(sheet.frame, 'dataValidation').slice(0, LIMITS.areas)) {
    if (attribute(list, 'type') !== 'list') continue;
    const options = textsOf(child(list, 'formula1')?.textContent ?? '', { workbook, sheet, row: 1, column: 1 });
    const areas = (child(list, 'sqref')?.textContent ?? attribute(list, 'sqref')).match(/\S+/g) ?? [];
    for (const area of areas.slice(0, LIMITS.areas)) yield { sheet, area: parseArea(area), options };
  }
  let count = 0;
  for (const { row, column, cell } of cellsOf(sheet.rows)) {
    const [, range, criterion] = SUM_BY_WORD.exec(cell.formula ?? '') ?? [];
    if (!range || !criterion || ++count > LIMITS.formulas) continue;
    const place = { workbook, sheet, row, column };
    for (const target of targetsOf(range, place)) yield { ...target, options: textsOf(criterion, place) };
  }
}

/** The words that a form expects in its cells: those of its drop-down lists, and those that its summaries add up by. */
export function choicesIn(workbook: Workbook): (sheet: Sheet) => SheetDump['choices'] {
  const all = workbook.sheets.flatMap((sheet) => [...expectationsOn(workbook, sheet)]);
  return (sheet) => {
    const byArea = new Map<string, { area: Area; options: string[] }>();
    for (const { area, options } of all.filter((expectation) => expectation.sheet === sheet)) {
      const words = options
        .map((option) => storable(option).trim())
        .filter((word) => /^[^<>=*]+$/.test(word) && word.length <= LIMITS.optionLength);
      const known = byArea.get(areaText(area))?.options ?? [];
      byArea.set(areaText(area), { area, options: [...new Set([...known, ...words])].slice(0, LIMITS.options) });
    }
    return [...byArea.values()].slice(0, LIMITS.areas);
  };
}
