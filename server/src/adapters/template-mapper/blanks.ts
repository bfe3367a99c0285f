import { contains, span, type Area, type DumpCell, type Position } from '@set-defteri/domain/templates';
import { fold } from '@set-defteri/domain/text';
import { isFormWord } from './label-fields';
import { holdsWords, looksLike, type SheetView } from './sheet-view';

const MAX_REACH = 3;
const MAX_VALUE_WORDS = 4;
/** `[Your name]`, `Proje adını yazınız` and `gg.aa.yyyy` wait to be typed over. */
const PROMPT =
  /^[[<{].*[\]>}]$|^(?:enter|insert|select|choose) |\bhere\W*$|\b(?:yaz|gir|sec)in(?:iz)?\W*$|^\W*(?:gg.aa|dd.mm|mm.dd)/;

/** Words that are there to be read, and not a prompt. */
export const holdsOwnWords = (cell: DumpCell | undefined): cell is DumpCell =>
  cell !== undefined && holdsWords(cell) && !PROMPT.test(fold(cell.text).trim());

/** `Prodüksiyon` could be a label, but not in plain type beside a bold one, nor in line with other labels' entries. */
function isEntryOf(view: SheetView, label: DumpCell, cell: DumpCell): boolean {
  const isPair = (name?: DumpCell, entry?: DumpCell) =>
    name && entry && isFormWord(view.sense(name.text)) && !isFormWord(view.sense(entry.text));
  const isPlainer = Boolean(label.bold ?? label.shaded) && !cell.bold && !cell.shaded;
  if (cell.row > label.row)
    return isPlainer && view.row(label.row).some((name) => isPair(name, view.at(cell.row, name.column)));
  return (
    isPlainer ||
    span(cell.row - 2, cell.row + 2).some((row) => isPair(view.at(row, label.column), view.at(row, cell.column)))
  );
}

/** A label's value goes to its right, or under it where labels stand in a row. */
export function blankFor(view: SheetView, label: DumpCell, table: Area): (Position & { unsure: boolean }) | undefined {
  const box = view.box(label);
  const cellAt = ({ row, column }: Position) => view.at(row, column);
  const isLabel = (cell: DumpCell | undefined) =>
    holdsOwnWords(cell) &&
    !cell.formula &&
    (/[:?]/.test(cell.text) ||
      cell.text.trim().split(/\s+/).length > MAX_VALUE_WORDS ||
      (isFormWord(view.sense(cell.text)) && !isEntryOf(view, label, cell)) ||
      (looksLike(cell, label) && (label.bold || label.shaded)));
  const isFree = (at: Position) =>
    !contains(table, at) && view.box(at).top === at.row && view.box(at).left === at.column && !isLabel(cellAt(at));
  const isMarked = (at: Position) => cellAt(at) !== undefined || view.box(at).right > at.column;

  const next = view.row(box.top).find(({ column, text }) => column > box.right && text !== '');
  const end = next?.text.trim() === ':' ? view.box(next).right : box.right;
  const beside = span(end + 1, end + MAX_REACH)
    .map((column) => ({ row: box.top, column }))
    .filter((at) => view.box(at).right > at.column || (view.dump.widths[at.column - 1] ?? Infinity) > 3);
  const marked = beside.find(isMarked);
  const right = [marked && !holdsOwnWords(cellAt(marked)) ? marked : undefined, beside[0]].find(
    (at) => at && isFree(at),
  );
  const under = { row: box.bottom + 1, column: box.left };
  const neighbour = view.box({ row: box.top, column: box.left - 1 });
  const inRowOfLabels = !right || isLabel(view.at(neighbour.top, neighbour.left));
  const fitsUnder = isFree(under) && (holdsOwnWords(cellAt(under)) ? inRowOfLabels : isMarked(under) || inRowOfLabels);

  // A label that is merged wide stands over a box of its own width.
  const isCaption = fitsUnder && box.right - box.left > MAX_REACH && view.box(under).right === box.right;
  const prefersRight =
    right && !isCaption && (isMarked(right) || (label.text.includes(':') && !inRowOfLabels) || !fitsUnder);
  const blank = prefersRight ? right : fitsUnder ? under : undefined;
  return blank && { ...blank, unsure: blank === under || (holdsOwnWords(cellAt(blank)) && !cellAt(blank)?.formula) };
}
