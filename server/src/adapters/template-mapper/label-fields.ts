import { CELL_FIELDS, type CellField } from '@set-defteri/domain/templates';
import { fold } from '@set-defteri/domain/text';
import { fits, says, type Pattern, type Sense } from './meanings';

/** The first pattern that fits decides, or beside a figure the first for money. Null is a label that reports leave alone. */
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
  [['approval', ['amount', 'total', 'number']], null],
  [['approval'], 'approver'],
  [['department'], 'department'],
  [['episode'], 'episode'],
  [[['number', 'kind']], null],
  [['purpose'], 'project'],
  [['balance'], 'balance'],
  [['owed'], 'balance'],
  [['person', 'paid', ['amount', 'total']], 'balance'],
  [['person', 'project'], null],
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
  [['name'], 'member'],
];

/** Labels that mean more than their words do. A person's group or section is their department. */
const IDIOMS: [RegExp, CellField][] = [
  [/^(?:from|baslangic)\W*$/, 'periodStart'],
  [/^(?:to|through|thru|until|bitis)\W*$/, 'periodEnd'],
  [/^(?:grubu|bolumu|servisi|kismi|bolum\W+birim)\W*$/, 'department'],
  [/^(?:avansi|on odemeyi|masrafi|harcamayi) (?!ver|onay|ode)\w+[ae]n\W*$/, 'member'],
  [/^(?:proje|dizi|project|show)\b.*[/&].*\b(?:bolum|episode)/, 'project'],
];

export const isFormWord = ({ meanings, unknownWords }: Sense) =>
  unknownWords === 0 && RULES.some(([pattern]) => pattern.flat().some((meaning) => meanings.has(meaning)));

export const isMoneyField = (field: CellField | null) => field !== null && CELL_FIELDS[field].kind === 'money';

/** What stands beside a label. */
export interface Beside {
  hasFigure(): boolean;
  /** A typed figure that the form subtracts something from, or subtracts. */
  offset(): 'spentFrom' | 'deducted' | undefined;
}

/** Whatever its label calls it, the figure that the form sets the spending against is likely the advance. */
function isAdvance(sense: Sense, fitsRule: boolean, offset: ReturnType<Beside['offset']>): boolean {
  if (!offset || says(sense, 'opening', 'card', 'date', 'person')) return false;
  return says(sense, 'advance') || (!fitsRule && (offset === 'spentFrom' || says(sense, 'income', 'handed')));
}

/** What a label asks for. */
export function fieldOf(sense: Sense, text: string, beside: Beside): CellField | null {
  const [first, ...others] = RULES.filter(([pattern]) => fits(sense, pattern)).map(([, field]) => field);
  if (isAdvance(sense, first !== undefined, beside.offset())) return 'advance';
  // A sentence, a heading or a value that is already typed in is no label.
  if (sense.unknownWords > 1 || /:.*\p{L}{3}/su.test(text)) return null;
  if (says(sense, 'heading') && !says(sense, 'date', 'period', 'total', 'author')) return null;
  if (says(sense, 'rate') && sense.numbers.length === 0) return null;
  // The date of something unknown, such as a contract, is not the report's.
  if (says(sense, 'date') && sense.unknownWords > 0 && sense.meanings.size === 1) return null;
  const [, idiom] = IDIOMS.find(([words]) => words.test(fold(text).trim())) ?? [];
  const asMoney = first && !isMoneyField(first) && others.find(isMoneyField);
  return idiom ?? (asMoney && beside.hasFigure() ? asMoney : (first ?? null));
}
