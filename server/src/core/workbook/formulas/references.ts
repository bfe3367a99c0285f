import { isRange, parseA1Range, parseA1Ref, tokenize, type RangeA1 } from '@borgar/fx/xlsx';
import { addressOf, columnLetter, columnNumber, LAST_COLUMN, LAST_ROW, type Area } from '@set-defteri/domain/templates';
import { WorkbookRefusal } from '../refusal';

/** A reference such as `'Masraf Formu'!$E$5:E9`. */
export interface Reference {
  /** Empty for the formula's own sheet. */
  sheet: string;
  /** As written, up to and including the `!`. */
  prefix: string;
  /** As written, after the `!`. */
  cells: string;
  area: Area;
  /** Whether each end follows the formula when it is copied down. */
  moves: { top: boolean; bottom: boolean };
}

const areaOfRange = ({ top, left, bottom, right }: RangeA1): Area => ({
  top: (top ?? 0) + 1,
  left: (left ?? 0) + 1,
  bottom: (bottom ?? LAST_ROW - 1) + 1,
  right: (right ?? LAST_COLUMN - 1) + 1,
});

export function parseArea(text: string): Area {
  const range = parseA1Range(text);
  if (!range) throw new WorkbookRefusal('template_damaged');
  return areaOfRange(range);
}

export function areaText({ top, left, bottom, right }: Area): string {
  const [first, last] = [addressOf({ row: top, column: left }), addressOf({ row: bottom, column: right })];
  return first === last ? first : `${first}:${last}`;
}

/** Undefined for a reference into another workbook. */
export function parseReference(text: string): Reference | undefined {
  const parsed = parseA1Ref(text);
  if (!parsed || parsed.workbookName || !('range' in parsed)) return undefined;
  const { range, sheetName = '' } = parsed;
  const split = text.lastIndexOf('!') + 1;
  const hasRows = range.top !== null;
  return {
    sheet: sheetName,
    prefix: text.slice(0, split),
    cells: text.slice(split).toUpperCase(),
    area: areaOfRange(range),
    moves: { top: hasRows && !range.$top, bottom: hasRows && !range.$bottom },
  };
}

/** Excel's names for sheets, tables and ranges ignore letter case. */
export const sameName = (a: string, b: string): boolean => a.toUpperCase() === b.toUpperCase();

/** A formula as its references and the text between them. */
const piecesOf = (formula: string): (string | Reference)[] =>
  tokenize(formula).map((token) => (isRange(token) && parseReference(token.value)) || token.value);

export const referencesIn = (formula: string): Reference[] =>
  piecesOf(formula).filter((piece) => typeof piece !== 'string');

export function rewriteReferences(
  formula: string,
  rewrite: (reference: Reference, all: Reference[]) => string,
): string {
  const pieces = piecesOf(formula);
  const all = pieces.filter((piece) => typeof piece !== 'string');
  return pieces.map((piece) => (typeof piece === 'string' ? piece : rewrite(piece, all))).join('');
}

/** The reference with other rows. All else stays as its author wrote it. */
export function withRows({ prefix, cells }: Reference, { top, bottom }: Pick<Area, 'top' | 'bottom'>): string {
  const rows = [top, bottom];
  return prefix + cells.replace(/\d+/g, () => String(rows.shift()));
}

const MOVING_ROW = /(?<![$\d])\d+/g;
const MOVING_COLUMN = /(?<![$A-Z])[A-Z]+/g;
/** XML cannot hold this character, so no formula does. */
const MARK = '\0';

/** Reads a formula once, and then tells quickly what it becomes when copied any number of rows down. */
export function copierOf(formula: string, across = 0): (down: number) => string {
  const movedAcross = (cells: string) =>
    cells.replace(MOVING_COLUMN, (column) => columnLetter(columnNumber(column) + across));
  const marked = rewriteReferences(
    formula,
    ({ prefix, cells }) => prefix + movedAcross(cells).replace(MOVING_ROW, `${MARK}$&${MARK}`),
  );
  const parts = marked.split(MARK).map((part, index) => (index % 2 === 0 ? part : Number(part)));
  return (down) => parts.reduce<string>((copy, part) => copy + (typeof part === 'string' ? part : part + down), '');
}
