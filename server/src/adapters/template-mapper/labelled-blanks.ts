import { SURE } from '@set-defteri/domain/scans';
import { contains, type Area, type CellField, type Position } from '@set-defteri/domain/templates';
import { blankFor, holdsOwnWords } from './blanks';
import { figureFor } from './figures';
import { isMoneyField } from './label-fields';
import { isHeading, isOtherBusiness, labelIn, type Label } from './labels';
import { says, type Sense } from './meanings';
import { holdsWords, type SheetView } from './sheet-view';

/** A cell outside the table that a label asks to have filled. */
export interface Blank extends Position {
  field: CellField;
  unsure: boolean;
}

/** `Proje: ........` is its own blank. */
const OWN_BLANK = /:\s*[._…][\s._…/]{2,}/;
const TWO_DAYS = /^(?:\d+[./]){2}\d+ ?[-–] ?(?:\d+[./]){2}\d+$/;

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

/** What one label has for its entry is no label itself. */
const isEntryFor = (blank: Position & { label: Label }, cell: Label): boolean =>
  blank.label !== cell &&
  blank.row === cell.row &&
  blank.column === cell.column &&
  (blank.label.row === cell.row || blank.label.score >= cell.score);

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
    .filter(({ label }, _, all) => !all.some((other) => isEntryFor(other, label)))
    .sort((a, b) => b.label.score - a.label.score || Number(a.unsure) - Number(b.unsure))
    .map(({ label, ...place }) => ({ ...place, field: label.field, unsure: place.unsure || label.score < SURE }));
  const periods = outside.filter(({ row, text }) => row < table.top && TWO_DAYS.test(text));
  return [
    ...withBolumSettled(view, labelled),
    ...periods.map(({ row, column }): Blank => ({ row, column, field: 'period', unsure: true })),
  ];
}
