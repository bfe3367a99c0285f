import { span, type Area, type DumpCell, type Position } from '@set-defteri/domain/templates';
import { besideOf } from './figures';
import { isMoneyField, requestOf, type Request } from './label-fields';
import { says, type Sense } from './meanings';
import { holdsWords, looksLike, type SheetView } from './sheet-view';

/** Words outside the table that ask for something. */
export interface Label extends DumpCell, Request {
  sense: Sense;
}

const ALREADY_FILLED = /:.*\p{L}{3}/su;
const SENTENCE_LENGTH = 50;

/** A label's words, up to its colon and without asides. */
const wordsOf = (view: SheetView, text: string) =>
  text.replace(/:.*/s, '').replace(/\(.*?\)/gs, (aside) => (says(view.sense(aside), 'net', 'gross') ? aside : ''));

export function labelIn(view: SheetView, cell: DumpCell): Label | undefined {
  const text = cell.text.replace(/^(?:less|eksi|add):/i, '');
  if (ALREADY_FILLED.test(text)) return undefined;
  const words = wordsOf(view, text);
  const request = requestOf(view, words, besideOf(view, cell));
  return request && { ...cell, ...request, text, sense: view.sense(words) };
}

/** Another table's header, or a line for signatures, holds no labels. */
export function isOtherBusiness(view: SheetView, { row, field }: Label): boolean {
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

/** A title block's labels look alike and stand in line, below the form's heading. */
function standsAmongLabels(view: SheetView, label: Label): boolean {
  const { row, column, field } = label;
  // A company's name may stand just above them, and so may the heading of a list of advances.
  const rows = span(
    isMoneyField(field) ? row - 1 : row - 2,
    field === 'project' || isMoneyField(field) ? row : row + 2,
  );
  const isFellow = (other?: DumpCell) =>
    other &&
    other.text !== label.text &&
    holdsWords(other) &&
    looksLike(other, label) &&
    labelIn(view, other)?.score === 1;
  return (
    row !== view.dump.cells.find(holdsWords)?.row &&
    [...view.row(row), ...rows.map((each) => view.at(each, column))].some(isFellow)
  );
}

/** With no colon and no box beside them, `İŞ AVANSI` and `Proje Giderleri` are headings, and `Atlas Film` is a name. */
export function isHeading(view: SheetView, label: Label, blank: Position, table: Area): boolean {
  const { text, sense, field, score, row } = label;
  const box = view.at(blank.row, blank.column);
  if (text.includes(':') || box?.text === '') return false;
  if (sense.unknownWords > 0 && score < 1 && !standsAmongLabels(view, label)) return true;
  if (sense.head === 'description') return true;
  if (isMoneyField(field)) return !box && row < table.top && !standsAmongLabels(view, label);
  const spansTable = view.box(label).right >= table.right && blank.row === row;
  return sense.head === 'expense' || (sense.head === 'paid' && field === 'member') || (!box && spansTable);
}
