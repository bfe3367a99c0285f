import { DefaultCategory } from '@set-defteri/domain/categories';
import { CELL_FIELDS, type CellField } from '@set-defteri/domain/templates';
import { fold } from '@set-defteri/domain/text';
import type { Beside } from './figures';
import { alternativesIn, fits, says, type Pattern, type Sense } from './meanings';
import type { SheetView } from './sheet-view';
import type { Meaning } from './vocabulary';

/** What a label asks for. Of two labels that ask for one field, the higher score takes it. */
export interface Request {
  field: CellField;
  score: number;
}

const LOOSE = 0.4;
/** What has a start and an end. */
const SPAN: Meaning[] = ['date', 'period', 'transport', 'shoot'];

/** The first pattern that fits decides, or beside a figure the first for money. Null is a label that reports leave alone. */
const RULES: [Pattern, CellField | null, score?: number][] = [
  [[['unrelated', 'signature', 'taxId', 'exchange', 'price', 'budget']], null],
  [['project', 'name', ['code', 'number']], 'project'],
  [['code'], null],
  [['date', 'advance', 'heading'], 'date'],
  [['date', ['advance', 'approval', 'payment', 'income', 'receiver', 'owed']], null],
  [['start', 'end', SPAN], 'period'],
  [['start', SPAN], 'periodStart'],
  [['end', SPAN], 'periodEnd'],
  [['period', 'number'], null],
  [['period', 'total'], 'total'],
  [['opening'], null],
  [['period'], 'period'],
  [['date', 'shoot'], 'period', LOOSE],
  [['date'], 'date'],
  [['approval', ['amount', 'total', 'number']], null],
  [['approval'], 'approver'],
  [['department'], 'department'],
  [['episode'], 'episode'],
  [[['number', 'kind', 'method']], null],
  [['purpose'], 'project', LOOSE],
  [[['balance', 'owed']], 'balance'],
  [['person', 'paid', ['amount', 'total']], 'balance'],
  [[['person', 'superior'], 'project'], 'member', LOOSE],
  [[['receiver', 'role']], 'member', LOOSE],
  [[['person', 'author', 'payee']], 'member'],
  [['person', 'paid'], 'balance'],
  [['advance'], 'advance'],
  [
    [
      ['income', 'handed'],
      ['cash', 'amount'],
    ],
    'advance',
  ],
  [['account', ['total', 'amount']], null],
  [['gross'], 'total'],
  [[['net', 'subtotal']], 'netTotal'],
  [['vat'], 'vatTotal'],
  [['total'], 'total'],
  [[['paid', 'expense'], 'amount'], 'total'],
  [[['company', 'merchant', 'account']], null],
  [['project'], 'project'],
  [['unit'], 'department'],
  [['name', [...DefaultCategory.options, 'eatery', 'vehicle', 'goods', 'place', 'document']], null],
  [['name'], 'member'],
  [['start', 'end'], 'period'],
];

/** Among labels that ask for a name, the last word decides: `Harcama Yapan Birim` is a department. */
const NAMED_BY_HEAD: Partial<Record<Meaning, CellField>> = {
  person: 'member',
  department: 'department',
  unit: 'department',
  episode: 'episode',
  project: 'project',
};

/** Labels that mean more than their words do. A person's group or section is their department. */
const IDIOMS: [RegExp, CellField][] = [
  [/^(?:from|baslangic)\W*$/, 'periodStart'],
  [/^(?:date |period )?(?:to|through|thru|until|bitis)(?: date)?\W*$/, 'periodEnd'],
  [/^is\W*$/, 'project'],
  [/^(?:grubu|bolumu)\W*$/, 'department'],
];

export const isFormWord = ({ meanings, unknownWords }: Sense) =>
  unknownWords === 0 && RULES.some(([pattern]) => pattern.flat().some((meaning) => meanings.has(meaning)));

export const isMoneyField = (field: CellField | null) => field !== null && CELL_FIELDS[field].kind === 'money';

/** Whatever its label calls it, the figure that the form sets the spending against is likely the advance. */
function isAdvance(sense: Sense, offset: ReturnType<Beside['offset']>): boolean {
  if (!offset || says(sense, 'opening', 'card', 'date', 'person', 'budget', 'unrelated')) return false;
  const namesFigure = RULES.some(([pattern, field]) => isMoneyField(field) && fits(sense, pattern));
  return says(sense, 'advance') || (!namesFigure && (offset === 'spentFrom' || says(sense, 'income', 'handed')));
}

/** A sentence is no label, and nor is a heading. The date of something unknown, such as a contract, is not the report's. */
const asksNothing = (sense: Sense): boolean =>
  sense.unknownWords > (sense.head === 'person' ? 2 : 1) ||
  (says(sense, 'heading') && !says(sense, 'date', 'period', 'total', 'author') && sense.head !== 'person') ||
  (says(sense, 'rate') && sense.numbers.length === 0) ||
  (says(sense, 'date') && sense.unknownWords > 0 && sense.meanings.size === 1);

/** `Avansı Alan` with no figure beside it asks for a name, whatever `Avans` suggests. */
function asksForName(sense: Sense, field: CellField, beside: Beside): boolean {
  if (isMoneyField(field)) return !beside.hasFigure() && !says(sense, 'owed', 'paid');
  return Object.values(NAMED_BY_HEAD).includes(field);
}

function byMeanings(sense: Sense, beside: Beside): Request | undefined {
  const named = sense.head && NAMED_BY_HEAD[sense.head];
  const fitting = RULES.filter(([pattern]) => fits(sense, pattern));
  const [first] = fitting;
  if (!first) {
    const field = says(sense, 'paid', 'expense', 'amount', 'receipt') && beside.hasFigure() ? 'total' : named;
    return field && { field, score: LOOSE };
  }
  const asMoney = first[1] && fitting.find(([, field]) => isMoneyField(field));
  const [, field, score = 1] = asMoney && beside.hasFigure() ? asMoney : first;
  if (field) return { field: named && asksForName(sense, field, beside) ? named : field, score };
  // `Charge to project` is still a project, but `Kontrol Eden` is someone other than the member.
  const isSomeoneElse = named === 'member' && says(sense, 'signature', 'unrelated', 'company', 'merchant', 'number');
  return named && !isSomeoneElse ? { field: named, score: LOOSE } : undefined;
}

function requestIn(view: SheetView, words: string, beside: Beside): Request | undefined {
  const [, idiom] = IDIOMS.find(([pattern]) => pattern.test(fold(words).trim())) ?? [];
  if (idiom) return { field: idiom, score: 1 };
  const sense = view.sense(words);
  const understood = 1 / (1 + sense.unknownWords);
  if (isAdvance(sense, beside.offset())) return { field: 'advance', score: understood };
  const request = asksNothing(sense) ? undefined : byMeanings(sense, beside);
  return request && { ...request, score: request.score * understood };
}

/** What a label's words ask for. Of several names, as in `Müşteri / Proje`, it is the first that the books hold. */
export function requestOf(view: SheetView, words: string, beside: Beside): Request | undefined {
  const [sense, whole] = [view.sense(words), requestIn(view, words, beside)];
  const isOneThing =
    says(sense, 'signature', 'heading', 'merchant') || fits(sense, ['episode', ['department', 'unit']]);
  if (isOneThing || (whole && isMoneyField(whole.field))) return whole;
  // In `Proje Kodu / Adı`, the name is the project's.
  const offered = alternativesIn(words)
    .filter((part) => whole?.field !== 'project' || view.sense(part).head)
    .flatMap((part) => requestIn(view, part, beside) ?? []);
  return offered.find(({ field, score }) => CELL_FIELDS[field].kind === 'text' && score === 1) ?? whole;
}
