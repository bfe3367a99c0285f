import { DefaultCategory } from '@set-defteri/domain/categories';
import { SURE } from '@set-defteri/domain/scans';
import { LINE_FIELDS, span, type ColumnUse, type DumpCell, type LineField } from '@set-defteri/domain/templates';
import { guessFrom, isKnownTitle, type Guess } from './column-titles';
import type { Header } from './headers';
import { says } from './meanings';
import { holdsFigure, holdsWords, readsColumn, type SheetView } from './sheet-view';

export interface MappedColumn extends ColumnUse {
  column: number;
  score: number;
}

/** A guess, with what the cells under its title show. */
interface Candidate extends Guess {
  first: DumpCell | undefined;
  samples: DumpCell[];
  holdsMoney: boolean;
  width: number;
  /** Its formula builds on the row above, as a running total does. */
  runs: boolean;
}

const SAMPLED_ROWS = 3;
const BY_LAYOUT = 0.5;
const WIDE = 1.3;
const USUAL_RATES = [1, 8, 10, 18, 20];

function candidatesUnder(view: SheetView, header: Header, startRow: number): Candidate[] {
  const sums = view.dump.cells
    .filter(({ formula }) => formula && /SUM\(|SUBTOTAL\(/i.test(formula))
    .flatMap(({ reads = [] }) => reads);
  return header.titles.map((title) => {
    const { column } = title;
    const cells = span(startRow, startRow + SAMPLED_ROWS - 1).map((row) => view.at(row, column));
    const [first, second] = cells;
    const box = view.box({ row: startRow, column });
    const isSummed = sums.some(
      ({ top, bottom, left, right }) => left === column && right <= box.right && top <= startRow && bottom > startRow,
    );
    return {
      ...guessFrom(view, title),
      first,
      samples: first?.text ? cells.flatMap((cell) => (cell?.text && !cell.formula ? cell : [])) : [],
      width: view.dump.widths.slice(column - 1, box.right).reduce((sum, width) => sum + width, 0),
      holdsMoney: box.left === column && (isSummed || first?.format === 'decimal'),
      runs:
        first?.formula !== undefined &&
        (second?.reads?.some(({ top }) => top === startRow) ?? false) &&
        (second?.reads?.some(({ bottom }) => bottom === startRow + 1) ?? false),
    };
  });
}

const become = (candidate: Candidate | undefined, field: LineField | null, score = BY_LAYOUT) =>
  candidate && Object.assign(candidate, { field, score });

const holding = (candidates: Candidate[], ...fields: LineField[]) =>
  candidates.filter(({ field }) => field && fields.includes(field)).sort((a, b) => b.score - a.score);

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

/** A bare `KDV` is the rate or the amount, and a bare `%` may be neither. */
function tellRateFromVat(candidates: Candidate[]): void {
  for (const part of ['vat', 'net'] as const) {
    const [only, another] = holding(candidates, `${part}1`, `${part}10`, `${part}20`);
    if (!another) become(only, `${part}Amount`, 0.85);
  }
  const looksLikeRate = ({ first, samples, holdsMoney, column }: Candidate) =>
    first?.format === 'percent' ||
    (!first?.formula &&
      !holdsMoney &&
      samples.length > 0 &&
      samples.every(({ number = 0, text }) => USUAL_RATES.includes(number) || text.includes('%'))) ||
    (!first?.formula &&
      candidates.some((other) => readsColumn(other.first, column) && /100|1\+|\+1\b/.test(other.first?.formula ?? '')));
  for (const rate of holding(candidates, 'vatRate')) {
    if (USUAL_RATES.includes(Number(rate.sense.numbers.join())) && !looksLikeRate(rate))
      become(rate, 'vatAmount', 0.85);
  }
  const bare = holding(candidates, 'vatAmount').filter(({ score }) => score <= 0.8);
  const isOneOfTwo = holding(candidates, 'vatAmount').length > 1;
  if (!holding(candidates, 'vatRate').some(({ sense }) => says(sense, 'vat'))) {
    become(bare.find(looksLikeRate) ?? (isOneOfTwo ? bare[0] : undefined), 'vatRate', 0.8);
  }
  for (const rate of holding(candidates, 'vatRate').filter(({ sense }) => !says(sense, 'vat'))) {
    const besideVat = holding(candidates, 'vatAmount').some(({ column }) => Math.abs(column - rate.column) === 1);
    if (!besideVat)
      become(
        rate,
        holding(candidates, 'quantity')[0] ? 'unitPrice' : holding(candidates, 'currency')[0] ? 'exchangeRate' : null,
      );
  }
}

/** `Tutar` beside `KDV` and `Toplam` is the net amount. Beside `Adet` or `Kur`, it is what the total is worked out from. */
function tellNetFromGross(candidates: Candidate[]): void {
  const [best, second] = holding(candidates, 'amount');
  const vatColumn = holding(candidates, 'vatAmount')[0]?.column ?? 0;
  const comesBeforeVat = best && best.column < vatColumn && !says(best.sense, 'gross', 'total');
  if (comesBeforeVat && second && second.column > vatColumn && second.score > SURE) become(second, 'amount', 1);

  const [gross, ...others] = holding(candidates, 'amount').sort(
    (a, b) =>
      Number(readsColumn(b.first, a.column) && b.score >= SURE + 0.1) -
        Number(readsColumn(a.first, b.column) && a.score >= SURE + 0.1) ||
      b.score - a.score ||
      b.column - a.column,
  );
  const hasVat = holding(candidates, 'vatAmount', 'vatRate', 'vat20').length > 0;
  const factors = holding(candidates, 'quantity', 'exchangeRate');
  const isMultiplied = ({ column }: Candidate) =>
    candidates.some(
      ({ first }) => readsColumn(first, column) && factors.some((factor) => readsColumn(first, factor.column)),
    );
  for (const other of others) {
    if (isMultiplied(other)) become(other, 'unitPrice', other.score);
    else if (says(other.sense, 'foreign', 'currency', 'gross')) become(other, null);
    else if (hasVat && !holding(candidates, 'netAmount')[0]) become(other, 'netAmount', 0.8);
    else
      become(
        other,
        readsColumn(gross?.first, other.column) && !holding(candidates, 'categoryAmount')[0] ? 'unitPrice' : null,
      );
  }
  if (!gross && !hasVat) become(holding(candidates, 'netAmount')[0], 'amount');

  const addsVat = holding(candidates, 'vatAmount', 'vatRate').some(({ column }) => readsColumn(gross?.first, column));
  if (!addsVat) return;
  for (const price of holding(candidates, 'unitPrice')) price.field = 'netUnitPrice';
  for (const category of holding(candidates, 'categoryAmount')) category.field = 'categoryNet';
}

/** Where a title is vague or unknown, the cells under it may still tell. */
function useLayout(candidates: Candidate[]): void {
  const lacks = (...fields: LineField[]) => holding(candidates, ...fields).length === 0;
  const vague = () =>
    candidates.filter(({ field, sense, score }) =>
      field ? score <= SURE : !says(sense, 'unrelated', 'income', 'balance', 'advance', 'approval', 'account', 'owed'),
    );
  const isNumbered = ({ samples }: Candidate) =>
    samples.length >= 2 && samples.every(({ text }, index) => text.replace(/[.)-]$/, '') === String(index + 1));

  for (const candidate of candidates) {
    const { field, runs, sense, column } = candidate;
    if (runs && field && LINE_FIELDS[field].kind === 'money') become(candidate, null);
    // A bare "No" counts the lines where it comes first, and is the document's anywhere else.
    const isBareNumber = field === 'rowNo' && !says(sense, 'sequence');
    if (isBareNumber && column > (candidates[0]?.column ?? 0) && !isNumbered(candidate))
      become(candidate, 'receiptNo', 0.65);
  }
  if (lacks('date'))
    become(
      vague().find(({ first }) => first?.format === 'date'),
      'date',
    );
  if (lacks('rowNo'))
    become(
      candidates.find((each) => each.field !== 'receiptNo' && isNumbered(each)),
      'rowNo',
      0.8,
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
  const spare = () =>
    candidates.find(
      ({ field, sense, width, first, holdsMoney }) =>
        !field &&
        !isKnownTitle(sense) &&
        width >= usualWidth * WIDE &&
        !holdsMoney &&
        !first?.formula &&
        !first?.format,
    );
  const [, secondName] = holding(candidates, 'member');
  const [, secondCategory] = holding(candidates, 'category').filter(({ score }) => score === 1);
  if (!holding(candidates, 'note')[0]) become(spare() ?? secondCategory, 'note');
  if (!holding(candidates, 'merchant')[0])
    become(secondName && !says(secondName.sense, 'person') ? secondName : spare(), 'merchant');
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

function categoriesOf(candidate: Candidate, all: Candidate[]): DefaultCategory[] {
  const scoreOf = ({ categories }: Candidate, wanted: DefaultCategory) =>
    Math.max(0, ...categories.map(([category, score]) => (category === wanted ? score : 0)));
  const homeOf = (category: DefaultCategory) =>
    all.filter((each) => scoreOf(each, category) > 0).sort((a, b) => scoreOf(b, category) - scoreOf(a, category))[0];
  return DefaultCategory.options.filter(
    (category) => (homeOf(category) ?? (category === 'taxi' && homeOf('transport'))) === candidate,
  );
}

/** These hold nothing of the expense's own, and are filled only for a formula that needs them. */
const ONLY_AS_INPUT: LineField[] = ['quantity', 'unitPrice', 'netUnitPrice', 'exchangeRate'];

/** The likeliest column for each field comes first. */
export function mapColumns(view: SheetView, header: Header, startRow: number): MappedColumn[] {
  const candidates = candidatesUnder(view, header, startRow);
  for (const step of [findCategoryColumns, useLayout, findTextColumns, tellRateFromVat, tellNetFromGross])
    step(candidates);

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
        const categories = categoriesOf(candidate, byCategory);
        return categories.length > 0 ? { ...mapped, categories } : [];
      }
      const [best, next] = holding(candidates, field);
      if (best === candidate) return { ...mapped, unsure: mapped.unsure || next?.score === score };
      // An accounting voucher has a date of its own beside the document's.
      return field === 'date' && says(sense, 'receipt', 'document') ? { ...mapped, unsure: true } : [];
    });
}
