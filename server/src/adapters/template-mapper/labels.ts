import { contains, span, type Area, type CellField, type DumpCell, type Position } from '@set-defteri/domain/templates';
import { besideOf, figureFor } from './figures';
import { fieldOf, isFormWord, isMoneyField } from './label-fields';
import { says } from './meanings';
import { holdsWords, looksLike, type SheetView } from './sheet-view';

/** A cell outside the table that a label asks to have filled. */
export interface Blank extends Position {
  field: CellField;
  unsure: boolean;
}

/** `Proje: ........` is its own blank. */
const OWN_BLANK = /:\s*[._…][\s._…/]{2,}/;
const TWO_DAYS = /^(?:\d+[./]){2}\d+ ?[-–] ?(?:\d+[./]){2}\d+$/;
const MAX_REACH = 3;
const MAX_VALUE_WORDS = 4;
const SENTENCE_LENGTH = 50;

/** A label's words, up to its colon and without asides. */
const wordsOf = (view: SheetView, text: string) =>
  text.replace(/:.*/s, '').replace(/\(.*?\)/gs, (aside) => (says(view.sense(aside), 'net', 'gross') ? aside : ''));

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
  const field = holdsWords(label) && fieldOf(sense, text, besideOf(view, label));
  if (!field || isOtherBusiness(view, label, field)) return undefined;
  const isMoney = isMoneyField(field);
  // Under the table, names and dates belong to signatures.
  const isBesideTable = row <= table.bottom && (column < table.left || column > table.right);
  if (!isMoney && row >= table.top && !isBesideTable) return undefined;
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
