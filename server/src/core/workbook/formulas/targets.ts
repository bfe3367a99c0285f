import { isRange, parseA1Ref, parseStructRef, tokenize, tokenTypes } from '@borgar/fx/xlsx';
import { contains, type Position } from '@set-defteri/domain/templates';
import { areaOf, tableBody, type Sheet } from '../file/sheet';
import { definedNames, type Workbook } from '../file/workbook';
import { attribute, descendants, unescapeText, type Element } from '../file/xml';
import { parseReference, sameName, type Reference } from './references';

/** Where a formula stands. */
export interface Place extends Position {
  workbook: Workbook;
  sheet: Sheet;
}

/** The cells behind a reference of any kind. */
export interface Target extends Pick<Reference, 'area' | 'moves'> {
  sheet: Sheet;
}

const sheetNamed = ({ workbook, sheet }: Place, name = '') =>
  name ? workbook.sheets.find((other) => sameName(other.name, name)) : sheet;

export function rangeTarget(text: string, place: Place): Target | undefined {
  const reference = parseReference(text);
  const sheet = reference && sheetNamed(place, reference.sheet);
  return sheet && { sheet, area: reference.area, moves: reference.moves };
}

/** Resolves `Tablo1[Tutar]`, `Tablo1[[#This Row],[KDV]]` and the like. */
export function tableTarget(text: string, place: Place): Target | undefined {
  const { table: name, columns = [], sections = [] } = parseStructRef(text) ?? {};
  const isMeant = (table: Element) =>
    name ? sameName(attribute(table, 'displayName'), name) : contains(areaOf(table), place);
  const sheet = (name ? place.workbook.sheets : [place.sheet]).find(({ tables }) => tables.some(isMeant));
  const table = sheet?.tables.find(isMeant);
  if (!sheet || !table) return undefined;

  const [whole, body] = [areaOf(table), tableBody(table)];
  const titles = descendants(table, 'tableColumn').map((column) => unescapeText(attribute(column, 'name')));
  const offsets = columns.map((column) => titles.findIndex((title) => sameName(title, column)));
  if (offsets.includes(-1)) return undefined;
  const rowsOf: Record<string, number[]> = {
    all: [whole.top, whole.bottom],
    data: [body.top, body.bottom],
    headers: [whole.top],
    totals: [whole.bottom],
    'this row': [place.row],
  };
  const rows = (sections.length > 0 ? sections : ['data']).flatMap((section) => rowsOf[section] ?? []);
  const edges = offsets.length > 0 ? offsets.map((offset) => whole.left + offset) : [whole.left, whole.right];
  const area = {
    top: Math.min(...rows),
    bottom: Math.max(...rows),
    left: Math.min(...edges),
    right: Math.max(...edges),
  };
  const moves = sections.includes('this row');
  return { sheet, area, moves: { top: moves, bottom: moves } };
}

/** What a defined name stands for. A sheet's own name comes before the workbook's. */
export function namedFormula(text: string, place: Place): string | undefined {
  const parsed = parseA1Ref(text);
  if (!parsed || parsed.workbookName || !('name' in parsed)) return undefined;
  const named = definedNames(place.workbook).filter((element) => sameName(attribute(element, 'name'), parsed.name));
  const inScope = (scope: string) => named.find((element) => attribute(element, 'localSheetId') === scope);
  return (inScope(String(sheetNamed(place, parsed.sheetName)?.index)) ?? inScope(''))?.textContent ?? undefined;
}

/** All that a formula reads, through tables and names too. */
export function targetsOf(formula: string, place: Place, throughNames = true): Target[] {
  return tokenize(formula).flatMap((token) => {
    if (isRange(token)) return rangeTarget(token.value, place) ?? [];
    if (token.type === tokenTypes.REF_STRUCT) return tableTarget(token.value, place) ?? [];
    if (token.type !== tokenTypes.REF_NAMED || !throughNames) return [];
    return targetsOf(namedFormula(token.value, place) ?? '', place, false);
  });
}
