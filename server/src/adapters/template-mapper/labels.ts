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
  [[['unrelated', 'signature', 'taxId', 'code', 'unit', 'exchange']], null],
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
  [['name'], 'member'],
];

/** `Proje: ........` is its own blank. */
const OWN_BLANK = /:\s*[._…][\s._…/]{2,}/;
const TWO_DAYS = /^(?:\d+[./]){2}\d+ ?[-–] ?(?:\d+[./]){2}\d+$/;
const MAX_REACH = 3;

const isFormWord = ({ meanings, unknownWords }: Sense) =>
  unknownWords === 0 && RULES.some(([pattern]) => pattern.flat().some((meaning) => meanings.has(meaning)));

function fieldOf(view: SheetView, { text }: DumpCell): CellField | null {
  const [label = '', rest = ''] = text.split(':');
  const sense = view.sense(
    label.replace(/\(.*?\)/gs, (aside) => (says(view.sense(aside), 'net', 'gross') ? aside : '')),
  );
  // A sentence, a heading or a value that is already typed in is no label.
  if (sense.unknownWords > Number(text.includes(':')) || /\p{L}{3}/u.test(rest)) return null;
  if (says(sense, 'heading') && !says(sense, 'date', 'period', 'total', 'author')) return null;
  if (says(sense, 'rate') && sense.numbers.length === 0) return null;
  const bare = { from: 'periodStart', to: 'periodEnd' } as const;
  const word = label.trim().toLowerCase();
  return word === 'from' || word === 'to' ? bare[word] : (RULES.find(([pattern]) => fits(sense, pattern))?.[1] ?? null);
}

/** A label's value goes to its right, or under it where labels stand in a row. */
function blankFor(view: SheetView, label: DumpCell, table: Area): (Position & { unsure: boolean }) | undefined {
  const box = view.box(label);
  const cellAt = ({ row, column }: Position) => view.at(row, column);
  const isLabel = (cell: DumpCell | undefined) =>
    cell !== undefined &&
    holdsWords(cell) &&
    !cell.formula &&
    (cell.text.includes(':') ||
      (looksLike(cell, label) && (label.bold || label.shaded || isFormWord(view.sense(cell.text)))));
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

  const prefersRight = right && (isMarked(right) || (label.text.includes(':') && !inRowOfLabels) || !fitsUnder);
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
  const isRead = (at: Position) => view.dump.cells.some(({ reads }) => reads?.some((area) => contains(area, at)));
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

/** In reading order. Under the table only sums are looked for, since names and dates there belong to signatures. */
export function labelledBlanks(view: SheetView, table: Area, amountColumn: number | undefined): Blank[] {
  const isForSigning = (row: number) =>
    view.row(row).some(({ text }) => text.length < 50 && says(view.sense(text), 'signature'));
  // A form's "Purpose" takes the project's name only where nothing asks for that outright.
  const isPurpose = ({ text }: DumpCell) => says(view.sense(text), 'purpose');
  const outside = view.dump.cells.filter((cell) => cell.text && !contains(table, cell));
  return outside
    .sort((a, b) => Number(isPurpose(a)) - Number(isPurpose(b)))
    .flatMap((label): Blank | [] => {
      const { row, column, text } = label;
      if (row < table.top && TWO_DAYS.test(text)) return { row, column, field: 'period', unsure: true };
      const field = holdsWords(label) && fieldOf(view, label);
      if (!field) return [];
      const [isMoney, isBelow] = [CELL_FIELDS[field].kind === 'money', label.row > table.bottom];
      if (!isMoney && (label.row >= table.top || (field === 'date' && isForSigning(label.row)))) return [];
      if (OWN_BLANK.test(text)) return { row, column, field, unsure: false };
      const figure = isMoney && figureFor(view, label, isBelow ? amountColumn : undefined);
      const blank = figure ? { ...figure, unsure: false } : blankFor(view, label, table);
      // Who owes whom is for the form's own formula to say.
      const isOneSided = field === 'balance' && says(view.sense(label.text), 'owed', 'paid');
      if (!blank || contains(table, blank) || (isOneSided && !view.at(blank.row, blank.column)?.formula)) return [];
      return { ...blank, field, unsure: blank.unsure || isPurpose(label) };
    });
}
