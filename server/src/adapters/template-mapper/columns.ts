import { SURE } from '@set-defteri/domain/scans';
import type { ColumnUse, LineField } from '@set-defteri/domain/templates';
import { become, candidatesUnder, holding, type Candidate } from './candidates';
import { categoriesTakenBy, ownCategoryNames } from './categories';
import { dropContradicted, findPayerColumns, useEntries, useFormulas } from './cell-evidence';
import { isKnownTitle, NAMED } from './column-titles';
import type { Header } from './headers';
import { says } from './meanings';
import { holdsFigure, holdsWords, readsColumn, type SheetView } from './sheet-view';
import { tellNetFromGross, tellRateFromVat } from './vat-columns';

export interface MappedColumn extends ColumnUse {
  column: number;
  score: number;
}

const WIDE = 1.3;

/** One column of that name could be anything. Several in a row, or ones that are added up, are amounts. */
function findCategoryColumns(candidates: Candidate[]): void {
  const named = candidates.filter(({ categories, first }) => categories.length > 0 && !holdsWords(first));
  const isAdded = ({ column, holdsMoney }: Candidate) =>
    holdsMoney || candidates.some(({ first }) => readsColumn(first, column));
  const added = named.filter(isAdded);
  const isByCategory =
    named.length >= 3 ||
    (named.length === 2 && holding(candidates, 'amount', 'category').every(({ sense }) => says(sense, 'total')));
  for (const candidate of added.length >= 2 ? added : isByCategory ? named : []) become(candidate, 'categoryAmount', 1);
}

function findLineNumbers(candidates: Candidate[]): void {
  const isNumbered = ({ samples }: Candidate) =>
    samples.length >= 2 && samples.every(({ text }, index) => text.replace(/[.)-]$/, '') === String(index + 1));

  for (const candidate of candidates) {
    const { field, sense, column } = candidate;
    // A bare "No" counts the lines where it comes first, and is the document's anywhere else.
    const isBareNumber = field === 'rowNo' && !says(sense, 'sequence');
    if (isBareNumber && column > (candidates[0]?.column ?? 0) && !isNumbered(candidate))
      become(candidate, 'receiptNo', 0.65);
  }
  // So does an `Item` that comes first, where another column describes the line.
  const [firstColumn] = candidates;
  if (
    firstColumn?.sense.head === 'goods' &&
    holding(candidates, 'note').indexOf(firstColumn) > 0 &&
    !holdsWords(firstColumn.first)
  )
    become(firstColumn, 'rowNo');
  const numbered = candidates.find((each) => each.field !== 'receiptNo' && isNumbered(each));
  if (!holding(candidates, 'rowNo')[0]) become(numbered, 'rowNo', NAMED);
}

/** Where a title is vague or unknown, the cells under it may still tell. */
function useLayout(candidates: Candidate[]): void {
  const lacks = (...fields: LineField[]) => holding(candidates, ...fields).length === 0;
  const vague = () =>
    candidates.filter(({ field, sense, score }) =>
      field
        ? score <= SURE
        : !says(sense, 'unrelated', 'income', 'balance', 'advance', 'approval', 'account', 'budget', 'owed'),
    );
  if (lacks('date'))
    become(
      vague().find(({ first }) => first?.format === 'date'),
      'date',
    );
  if (lacks('amount', 'categoryAmount')) {
    const possible = [...vague(), ...candidates.filter(({ sense }) => says(sense, 'measure'))].filter(
      ({ runs, field }) => !runs && field !== 'date' && field !== 'rowNo' && field !== 'vatAmount',
    );
    const byWord = possible.filter(
      ({ sense, first }) => says(sense, 'expense', 'measure', 'payment', 'cash') && !holdsWords(first),
    );
    const isMoney = ({ holdsMoney, first }: Candidate) => holdsMoney || holdsFigure(first);
    become(
      byWord.find(isMoney) ??
        possible.findLast(({ holdsMoney }) => holdsMoney) ??
        (lacks('netAmount') ? byWord.at(-1) : undefined),
      'amount',
    );
  }
  for (const vagueNote of holding(vague(), 'note').filter(({ holdsMoney }) => holdsMoney)) become(vagueNote, null);
}

/** Every expense has a merchant or a description, so a spare column that is wide enough is likely one of them. */
function findTextColumns(candidates: Candidate[]): void {
  const usualWidth =
    candidates.map(({ width }) => width).sort((a, b) => a - b)[Math.floor((candidates.length - 1) / 2)] ?? 0;
  // A title that is half understood, and loses its field to another, is as good as unknown.
  const isUnclaimed = (each: Candidate) =>
    each.field ? each.sense.unknownWords > 0 && holding(candidates, each.field)[0] !== each : !isKnownTitle(each.sense);
  const spare = () =>
    candidates
      .filter(isUnclaimed)
      .find(
        ({ width, first, holdsMoney }) =>
          width >= usualWidth * WIDE && !holdsMoney && !first?.formula && !first?.format,
      );
  const [, secondName] = holding(candidates, 'member');
  const [, widerCategory] = holding(candidates, 'category')
    .filter(({ score }) => score === 1)
    .sort((a, b) => a.width - b.width);
  if (!holding(candidates, 'note')[0]) become(spare() ?? widerCategory, 'note');
  if (!holding(candidates, 'merchant')[0])
    become(secondName && !says(secondName.sense, 'person') ? secondName : spare(), 'merchant');
  // With nothing else to say what a line was, a bare `Name` does.
  if (!holding(candidates, 'note', 'merchant')[0])
    become(
      holding(candidates, 'member').find(({ score }) => score < SURE),
      'note',
    );
  const [, ...spareNotes] = holding(candidates, 'note');
  const isBareExpense = ({ sense }: Candidate) =>
    sense.meanings.size === 1 && sense.unknownWords === 0 && says(sense, 'expense');
  if (!holding(candidates, 'category')[0]) become(spareNotes.find(isBareExpense), 'category');
  if (holding(candidates, 'categoryAmount')[0])
    become(
      holding(candidates, 'category').find(({ score }) => score < SURE),
      null,
    );
}

/** These hold nothing of the expense's own, and are filled only for a formula that needs them. */
const ONLY_AS_INPUT: LineField[] = ['quantity', 'unitPrice', 'netUnitPrice', 'exchangeRate'];

const STEPS = [
  dropContradicted,
  findPayerColumns,
  findCategoryColumns,
  useEntries,
  useFormulas,
  findLineNumbers,
  useLayout,
  findTextColumns,
  tellRateFromVat,
  tellNetFromGross,
];

/** The likeliest column for each field comes first. */
export function mapColumns(view: SheetView, header: Header, startRow: number): MappedColumn[] {
  const candidates = candidatesUnder(view, header, startRow);
  for (const step of STEPS) step(candidates);

  const byCategory = holding(candidates, 'categoryAmount', 'categoryNet');
  const isRead = ({ column }: Candidate) => candidates.some(({ first }) => readsColumn(first, column));
  return candidates
    .toSorted((a, b) => b.score - a.score)
    .flatMap((candidate): MappedColumn | [] => {
      const { column, field, score, sense, holdsMoney } = candidate;
      if (!field || (ONLY_AS_INPUT.includes(field) && !isRead(candidate))) return [];
      if ((field === 'cashAmount' || field === 'companyAmount') && !holdsMoney && !isRead(candidate)) return [];
      const mapped = { column, field, score, categories: [], unsure: score < SURE };
      if (byCategory.includes(candidate)) {
        const categories = categoriesTakenBy(candidate, byCategory);
        return categories.length > 0 ? { ...mapped, categories } : [];
      }
      const [best, next] = holding(candidates, field);
      const names = field === 'category' ? ownCategoryNames(view, { row: startRow, column }) : [];
      if (best === candidate)
        return { ...mapped, ...(names.length > 0 && { names }), unsure: mapped.unsure || next?.score === score };
      // An accounting voucher has a date of its own beside the document's.
      return field === 'date' && says(sense, 'receipt', 'document') ? { ...mapped, unsure: true } : [];
    });
}
