import { SURE } from '@set-defteri/domain/scans';
import { contains, span, type Area, type CellField, type DumpCell, type Position } from '@set-defteri/domain/templates';
import { blankFor, holdsOwnWords } from './blanks';
import { besideOf, figureFor } from './figures';
import { isMoneyField, requestOf, type Request } from './label-fields';
import { says, type Sense } from './meanings';
import { holdsWords, looksLike, type SheetView } from './sheet-view';

/** A cell outside the table that a label asks to have filled. */
export interface Blank extends Position {
  field: CellField;
  unsure: boolean;
}

interface Label extends DumpCell, Request {
  sense: Sense;
}

/** `Proje: ........` is its own blank. */
const OWN_BLANK = /:\s*[._…][\s._…/]{2,}/;
const ALREADY_FILLED = /:.*\p{L}{3}/su;
const TWO_DAYS = /^(?:\d+[./]){2}\d+ ?[-–] ?(?:\d+[./]){2}\d+$/;
const SENTENCE_LENGTH = 50;
const HEADS_OF_HEADINGS = new Set<Sense['head']>(['expense', 'description']);

/** A label's words, up to its colon and without asides. */
const wordsOf = (view: SheetView, text: string) =>
  text.replace(/:.*/s, '').replace(/\(.*?\)/gs, (aside) => (says(view.sense(aside), 'net', 'gross') ? aside : ''));

function labelIn(view: SheetView, cell: DumpCell): Label | undefined {
  const text = cell.text.replace(/^(?:less|eksi|add):/i, '');
  if (ALREADY_FILLED.test(text)) return undefined;
  const words = wordsOf(view, text);
  const request = requestOf(view, words, besideOf(view, cell));
  return request && { ...cell, ...request, text, sense: view.sense(words) };
}

/** Another table's header, or a line for signatures, holds no labels. */
function isOtherBusiness(view: SheetView, { row, field }: Label): boolean {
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
  // A company's name, such as `Atlas Film`, may stand just above them.
  const rows = field === 'project' ? [row - 2, row - 1] : span(row - 2, row + 2);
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
function isHeading(view: SheetView, label: Label, blank: Position, table: Area): boolean {
  const { text, sense, field, score, row } = label;
  const box = view.at(blank.row, blank.column);
  if (text.includes(':') || box?.text === '') return false;
  if (sense.unknownWords > 0 && score < 1 && !standsAmongLabels(view, label)) return true;
  if (isMoneyField(field)) return !box && row < table.top;
  const spansTable = view.box(label).right >= table.right && blank.row === row;
  return HEADS_OF_HEADINGS.has(sense.head) || (sense.head === 'paid' && field === 'member') || (!box && spansTable);
}

function placeFor(view: SheetView, label: Label, table: Area, amountColumn?: number): Omit<Blank, 'field'> | undefined {
  const { row, column, text, sense, field } = label;
  const isMoney = isMoneyField(field);
  // Under the table, names and dates belong to signatures.
  const isBesideTable = row <= table.bottom && (column < table.left || column > table.right);
  if (!isMoney && row >= table.top && !isBesideTable) return undefined;
  if (OWN_BLANK.test(text)) return { row, column, unsure: false };

  const figure = isMoney && figureFor(view, label, row > table.bottom ? amountColumn : undefined);
  const blank = figure ? { ...figure, unsure: false } : blankFor(view, label, table);
  const isOffThePage = !blank || (blank.column > table.right && !view.at(blank.row, blank.column));
  if (isOffThePage && view.box(label).right > column && /:\s*$/.test(text)) return { row, column, unsure: true };
  if (!blank || contains(table, blank)) return undefined;
  if (isMoney && view.at(blank.row, blank.column)?.formula) return blank;
  // Who owes whom is for the form's own formula to say.
  if (says(sense, 'owed') || (field === 'balance' && says(sense, 'paid'))) return undefined;
  return (figure && sense.unknownWords === 0) || !isHeading(view, label, blank, table) ? blank : undefined;
}

/** `Bölüm` is an episode in a production, and a department anywhere else. */
function withBolumSettled(view: SheetView, blanks: Blank[]): Blank[] {
  const senses = view.dump.cells.filter(holdsWords).map(({ text }) => view.sense(text));
  const meansEpisode = (sense: Sense) =>
    says(sense, 'project', 'shoot', 'department') ||
    (says(sense, 'episode') && (says(sense, 'number') || sense.languages.includes('en')));
  if (senses.some(meansEpisode) || blanks.some(({ field }) => field === 'department')) return blanks;
  return blanks.map((blank) => (blank.field === 'episode' ? { ...blank, field: 'department', unsure: true } : blank));
}

/** The likeliest first, and then in reading order. */
export function labelledBlanks(view: SheetView, table: Area, amountColumn: number | undefined): Blank[] {
  const outside = view.dump.cells.filter((cell) => !contains(table, cell));
  const labelled = outside
    .flatMap((cell) => (holdsOwnWords(cell) && labelIn(view, cell)) || [])
    .filter((label) => !isOtherBusiness(view, label))
    .flatMap((label) => {
      const place = placeFor(view, label, table, amountColumn);
      return place ? { ...place, label } : [];
    })
    // What one label has for its entry is no label itself.
    .filter(
      ({ label }, _, all) =>
        !all.some(
          (other) =>
            other.label !== label &&
            other.label.row === label.row &&
            other.row === label.row &&
            other.column === label.column,
        ),
    )
    .sort((a, b) => b.label.score - a.label.score || Number(a.unsure) - Number(b.unsure))
    .map(({ label, ...place }) => ({ ...place, field: label.field, unsure: place.unsure || label.score < SURE }));
  const periods = outside.filter(({ row, text }) => row < table.top && TWO_DAYS.test(text));
  return [
    ...withBolumSettled(view, labelled),
    ...periods.map(({ row, column }): Blank => ({ row, column, field: 'period', unsure: true })),
  ];
}
