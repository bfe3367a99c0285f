import {
  CELL_FIELDS,
  contains,
  span,
  type Area,
  type CellField,
  type DumpCell,
  type Position,
} from '@set-defteri/domain/templates';
import { fits, says, type Pattern, type Sense } from './meanings';
import { holdsWords, looksLike, type SheetView } from './sheet-view';

/** A cell outside the table that a label asks to have filled. */
export interface Blank extends Position {
  field: CellField;
  unsure: boolean;
}

/** The first pattern that fits decides. Null is a label that reports leave alone. */
const RULES: [Pattern, CellField | null][] = [
  [[['unrelated', 'signature', 'taxId', 'code', 'exchange', 'price']], null],
  [['start', 'end'], 'period'],
  [['start', ['date', 'period']], 'periodStart'],
  [['end', ['date', 'period']], 'periodEnd'],
  [['period', 'number'], null],
  [['period', 'total'], 'total'],
  [['opening'], null],
  [['period'], 'period'],
  [['date', ['advance', 'approval', 'payment', 'income', 'owed']], null],
  [['date'], 'date'],
  [['episode'], 'episode'],
  [['department'], 'department'],
  [[['number', 'kind']], null],
  [['purpose'], 'project'],
  [['balance'], 'balance'],
  [['owed'], 'balance'],
  [['approval', ['amount', 'total']], null],
  [['approval'], 'approver'],
  [['person', 'paid'], 'balance'],
  [['person', 'project'], null],
  [[['person', 'author']], 'member'],
  [['advance'], 'advance'],
  [['income', ['cash', 'amount']], 'advance'],
  [['gross'], 'total'],
  [[['net', 'subtotal']], 'netTotal'],
  [['vat'], 'vatTotal'],
  [['total'], 'total'],
  [[['paid', 'expense'], 'amount'], 'total'],
  [[['company', 'merchant', 'account']], null],
  [['project'], 'project'],
  [['unit'], 'department'],
  [['name'], 'member'],
];

/** `Proje: ........` is its own blank. */
const OWN_BLANK = /:\s*[._…][\s._…/]{2,}/;
const TWO_DAYS = /^(?:\d+[./]){2}\d+ ?[-–] ?(?:\d+[./]){2}\d+$/;
const MAX_REACH = 3;
const MAX_VALUE_WORDS = 4;
const SENTENCE_LENGTH = 50;

const isFormWord = ({ meanings, unknownWords }: Sense) =>
  unknownWords === 0 && RULES.some(([pattern]) => pattern.flat().some((meaning) => meanings.has(meaning)));

/** A label's words, up to its colon and without asides. */
const wordsOf = (view: SheetView, text: string) =>
  text.replace(/:.*/s, '').replace(/\(.*?\)/gs, (aside) => (says(view.sense(aside), 'net', 'gross') ? aside : ''));

function fieldOf(sense: Sense, text: string): CellField | null {
  // A sentence, a heading or a value that is already typed in is no label.
  if (sense.unknownWords > 1 || /:.*\p{L}{3}/su.test(text)) return null;
  if (says(sense, 'heading') && !says(sense, 'date', 'period', 'total', 'author')) return null;
  if (says(sense, 'rate') && sense.numbers.length === 0) return null;
  if (/^\s*(?:from|to)\W*$/i.test(text)) return says(sense, 'start') ? 'periodStart' : 'periodEnd';
  // A crew's groups are its departments.
  if (/^grubu\W*$/i.test(text)) return 'department';
  return RULES.find(([pattern]) => fits(sense, pattern))?.[1] ?? null;
}

/** A label's value goes to its right, or under it where labels stand in a row. */
function blankFor(view: SheetView, label: DumpCell, table: Area): (Position & { unsure: boolean }) | undefined {
  const box = view.box(label);
  const cellAt = ({ row, column }: Position) => view.at(row, column);
  const isLabel = (cell: DumpCell | undefined) =>
    cell !== undefined &&
    holdsWords(cell) &&
    !cell.formula &&
    (/[:?]/.test(cell.text) ||
      cell.text.trim().split(/\s+/).length > MAX_VALUE_WORDS ||
      isFormWord(view.sense(cell.text)) ||
      (looksLike(cell, label) && (label.bold || label.shaded)));
  const isFree = (at: Position) =>
    !contains(table, at) && view.box(at).top === at.row && view.box(at).left === at.column && !isLabel(cellAt(at));
  const isMarked = (at: Position) => cellAt(at) !== undefined || view.box(at).right > at.column;

  const beside = span(box.right + 1, box.right + MAX_REACH)
    .map((column) => ({ row: box.top, column }))
    .filter(
      (at) =>
        cellAt(at)?.text.trim() !== ':' &&
        (view.box(at).right > at.column || (view.dump.widths[at.column - 1] ?? Infinity) > 3),
    );
  const marked = beside.find(isMarked);
  const right = [marked && !holdsWords(cellAt(marked)) ? marked : undefined, beside[0]].find((at) => at && isFree(at));
  const under = { row: box.bottom + 1, column: box.left };
  const neighbour = view.box({ row: box.top, column: box.left - 1 });
  const inRowOfLabels = !right || isLabel(view.at(neighbour.top, neighbour.left));
  const fitsUnder = isFree(under) && (holdsWords(cellAt(under)) ? inRowOfLabels : isMarked(under) || inRowOfLabels);

  // A label that is merged wide stands over a box of its own width.
  const isCaption = fitsUnder && box.right - box.left > MAX_REACH && view.box(under).right === box.right;
  const prefersRight =
    right && !isCaption && (isMarked(right) || (label.text.includes(':') && !inRowOfLabels) || !fitsUnder);
  const blank = prefersRight ? right : fitsUnder ? under : undefined;
  return blank && { ...blank, unsure: blank === under || (holdsWords(cellAt(blank)) && !cellAt(blank)?.formula) };
}

/** A sum's label may stand far to the left of its figure. */
function figureFor(view: SheetView, label: DumpCell, amountColumn: number | undefined): Position | undefined {
  const { top: row, right } = view.box(label);
  const next = view
    .row(row)
    .find((cell) => cell.column > right && holdsWords(cell) && !cell.formula && cell.text.length > 2);
  const places = span(right + 1, (next?.column ?? view.dump.widths.length + 2) - 1).map((column) => ({ row, column }));
  const isRead = (at: Position) =>
    view.dump.cells.some(({ reads }) =>
      reads?.some((area) => area.bottom - area.top < MAX_REACH && contains(area, at)),
    );
  const figures = places.filter((at) => {
    const cell = view.at(row, at.column);
    return (
      view.box(at).left === at.column &&
      (cell?.formula || cell?.number !== undefined || cell?.format === 'decimal' || isRead(at))
    );
  });
  const underAmounts = places.find((at) => at.column === amountColumn && view.box(at).left === at.column);
  if (figures.length > 0) return figures.find((at) => at === underAmounts) ?? figures[0];
  return underAmounts && (view.at(row, underAmounts.column) || !view.at(row, right + 1)) ? underAmounts : undefined;
}

/** Another table's header, or a line for signatures, holds no labels. */
function isOtherBusiness(view: SheetView, { row }: DumpCell, field: CellField): boolean {
  const cells = view.row(row).filter((cell) => holdsWords(cell) && cell.text.length < SENTENCE_LENGTH);
  const isTitleOfAmounts = ({ column, text }: DumpCell) => {
    const sense = view.sense(text);
    return (
      says(sense, 'amount') &&
      !says(sense, 'advance', 'total', 'balance') &&
      cells.some((cell) => view.box(cell).right === column - 1)
    );
  };
  return (
    (cells.length > 2 && cells.some(isTitleOfAmounts)) ||
    (field === 'date' && cells.some(({ text }) => says(view.sense(text), 'signature')))
  );
}

function blankOf(view: SheetView, label: DumpCell, table: Area, amountColumn: number | undefined): Blank | undefined {
  const { row, column } = label;
  const text = label.text.replace(/^(?:less|eksi|add):/i, '');
  if (row < table.top && TWO_DAYS.test(text)) return { row, column, field: 'period', unsure: true };
  const sense = view.sense(wordsOf(view, text));
  const field = holdsWords(label) && fieldOf(sense, text);
  if (!field || isOtherBusiness(view, label, field)) return undefined;
  const isMoney = CELL_FIELDS[field].kind === 'money';
  // Under the table, names and dates belong to signatures.
  if (!isMoney && row >= table.top) return undefined;
  if (OWN_BLANK.test(text)) return { row, column, field, unsure: sense.unknownWords > 0 };

  const figure = isMoney && figureFor(view, label, row > table.bottom ? amountColumn : undefined);
  const blank = figure ? { ...figure, unsure: false } : blankFor(view, label, table);
  const isOffThePage = !blank || (blank.column > table.right && !view.at(blank.row, blank.column));
  if (isOffThePage && view.box(label).right > column && /:\s*$/.test(text)) return { row, column, field, unsure: true };
  if (!blank || contains(table, blank)) return undefined;
  if (isMoney && view.at(blank.row, blank.column)?.formula) return { ...blank, field };
  // Who owes whom is for the form's own formula to say.
  if (says(sense, 'owed') || (field === 'balance' && says(sense, 'paid'))) return undefined;
  // With no colon and no box beside it, `İŞ AVANSI` is a heading.
  const isHeading =
    !figure &&
    !view.at(blank.row, blank.column) &&
    (isMoney ? row < table.top : view.box(label).right >= table.right && blank.row === row);
  const isDoubtful = sense.unknownWords > 0 && view.at(blank.row, blank.column)?.text !== '';
  if ((isDoubtful || isHeading) && !text.includes(':')) return undefined;
  return { ...blank, field, unsure: blank.unsure || sense.unknownWords > 0 || says(sense, 'purpose') };
}

/** The surest first, and then in reading order. */
export const labelledBlanks = (view: SheetView, table: Area, amountColumn: number | undefined): Blank[] =>
  view.dump.cells
    .filter((cell) => cell.text && !contains(table, cell))
    .flatMap((label) => blankOf(view, label, table, amountColumn) ?? [])
    .sort((a, b) => Number(a.unsure) - Number(b.unsure));
