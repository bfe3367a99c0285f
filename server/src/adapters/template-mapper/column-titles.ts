import { LineField } from '@set-defteri/domain/templates';
import { fold } from '@set-defteri/domain/text';
import { categoriesIn, type NamesCategories } from './categories';
import type { Title } from './headers';
import { alternativesIn, fits, says, type Pattern, type Sense } from './meanings';
import type { SheetView } from './sheet-view';
import type { Meaning } from './vocabulary';

/** What a column's title suggests. Of two columns that suggest one field, the higher score takes it. */
export interface Guess extends NamesCategories {
  column: number;
  sense: Sense;
  field: LineField | null;
  score: number;
}

/** The score from which a title names its field outright. */
export const NAMED = 0.8;

const MONEY: Meaning[] = ['amount', 'total', 'price', 'measure', 'lira', 'sign'];
const SELLER: Meaning[] = ['merchant', 'payee'];
const PAPER: Meaning[] = ['document', 'receipt'];

/** The first pattern that fits decides. Null is a column that reports leave alone. */
const RULES: [Pattern, LineField | null, score: number][] = [
  [[SELLER, ['name', 'description']], 'merchant', 1],
  [['taxId'], 'taxId', 1],
  [['vat', 'number'], 'taxId', 1],
  [['description', 'receipt'], 'note', 0.8],
  [['description', 'other'], 'note', 0.5],
  [['date', ['signature', 'approval', 'owed', 'advance', 'end']], null, 0],
  [['date', ['document', 'expense']], 'date', 1],
  [['date', ['payment', 'paid', 'start', 'income', 'sequence']], 'date', 0.7],
  [['date'], 'date', 0.9],
  [['day', ['payment', 'expense']], 'date', 0.7],
  [['description'], 'note', 1],
  [[['unrelated', 'included', 'signature', 'approval', 'balance', 'opening']], null, 0],
  [[SELLER, PAPER, 'number'], 'receiptNo', 1],
  [[SELLER, ['number', 'code', 'kind', 'category']], null, 0],
  [[SELLER], 'merchant', 1],
  [['person', 'advance'], 'member', 0.9],
  [[['income', 'advance']], null, 0],
  [['exchange'], 'exchangeRate', 1],
  [['unit', ['price', 'amount']], 'unitPrice', 1],
  [
    [
      ['foreign', 'currency'],
      ['amount', 'total'],
    ],
    'amount',
    0.55,
  ],
  [['purpose'], 'note', 0.9],
  [['gross'], 'amount', 1.1],
  [['net', 'paid'], 'amount', 0.8],
  [[['net', 'subtotal']], 'netAmount', 1],
  [['vat', 'rate'], 'vatRate', 1],
  [['vat', ['code', 'kind']], null, 0],
  [['vat', MONEY], 'vatAmount', 1],
  [['vat'], 'vatAmount', 0.8],
  [[['currency', 'foreign']], 'currency', 0.9],
  [['cash', 'card'], 'paidFrom', 0.5],
  [
    [
      ['payment', 'paid'],
      ['kind', 'method'],
    ],
    'paidFrom',
    0.9,
  ],
  [['total', 'paid'], 'amount', 1.05],
  [['total'], 'amount', 1],
  [['debit'], 'amount', 0.8],
  [['cash'], 'cashAmount', 0.5],
  [['card', 'number'], null, 0],
  [['card'], 'companyAmount', 0.5],
  [['amount', ['kind', 'category']], 'category', 0.9],
  [['amount', ['code', 'account', 'budget']], null, 0],
  [['amount', 'owed'], 'amount', 0.6],
  [['amount', ['lira', 'paid']], 'amount', 0.95],
  [['amount'], 'amount', 0.9],
  [['price'], 'amount', 0.7],
  [['measure', ['lira', 'sign', 'expense', 'paid', 'payment']], 'amount', 0.85],
  [[['quantity', 'measure']], 'quantity', 0.9],
  [['rate'], 'vatRate', 0.5],
  [['episode'], 'episode', 0.9],
  [
    [
      ['project', 'department', 'person', 'account', 'budget', 'day', 'period'],
      ['number', 'code'],
    ],
    null,
    0,
  ],
  [['document', 'number'], 'receiptNo', 1],
  [['receipt', 'number'], 'receiptNo', 0.9],
  [[PAPER, 'kind'], 'documentType', 1],
  [['goods', 'kind'], 'note', 0.8],
  [['category', ['number', 'code']], 'category', 0.5],
  [['category'], 'category', 1],
  [['kind', 'expense'], 'category', 1],
  [['kind'], 'category', 0.75],
  [[['account', 'budget']], 'category', 0.55],
  [['number', ['sequence', 'goods', 'expense']], 'rowNo', 1],
  [['place', ['expense', 'payment', 'paid']], 'merchant', 0.85],
  [[['company', 'eatery']], 'merchant', 0.8],
  [['goods'], 'note', 0.8],
  [['sequence'], 'rowNo', 0.9],
  [['number'], 'rowNo', 0.7],
  [['remark'], 'note', 0.7],

  [['person'], 'member', 0.9],
  [['department'], 'department', 0.9],
  [['project'], 'project', 0.9],
  [['place'], 'merchant', 0.6],
  [['author', PAPER], 'merchant', 0.8],
  [['name', 'expense'], 'note', 0.8],
  [[['paid', 'lira', 'sign']], 'amount', 0.7],
  [[['payment', 'method']], 'paidFrom', 0.6],
  [['day'], 'date', 0.6],
  [[PAPER], 'receiptNo', 0.55],
  [[['name', 'receiver']], 'member', 0.5],
  [['author'], 'member', 0.5],
  [['code'], null, 0],
  [['expense'], 'note', 0.5],
];

/** All that an aside in brackets can add to a title. */
const QUALIFIERS: Meaning[] = ['gross', 'net', 'rate', 'lira', 'sign', 'taxi', 'foreign'];
/** All that a title over several columns can add to each. */
const GROUPS: Meaning[] = [
  ...QUALIFIERS,
  'vat',
  'document',
  'receipt',
  'payment',
  'expense',
  'income',
  'advance',
  'approval',
  'date',
];

function joined(own: Sense, more: Sense, only?: Meaning[]): Sense {
  const added = [...more.meanings].filter((meaning) => only?.includes(meaning) ?? true);
  return {
    ...own,
    meanings: new Set([...own.meanings, ...added]),
    numbers: [...new Set([...own.numbers, ...more.numbers])],
  };
}

const ruleFor = (sense: Sense) => RULES.find(([pattern]) => fits(sense, pattern));

export const isKnownTitle = (sense: Sense): boolean => ruleFor(sense) !== undefined;

/** `Tutarı` or `Adı` says little by itself, and takes its sense from the title above. */
const isBare = ({ meanings, unknownWords }: Sense) =>
  unknownWords === 0 &&
  [...meanings].every(
    (meaning) =>
      [...MONEY, ...QUALIFIERS, 'name', 'number', 'kind', 'code', 'method', 'handed', 'filler'].includes(meaning) &&
      meaning !== 'taxi',
  );

/** `Fiş var mı`, `Receipt?` and `Paid (Y/N)` ask for a tick, and not for the thing that they name. */
const YES_OR_NO =
  /\bm[iu]\W*$|\b(?:y|yes|e|evet|var) ?\/ ?(?:n|no|h|hayir|yok)\b|^(?!.*\b(?:wh|how|ne|nicin|kim|kac|hangi)).*\?$/;
const asksYesOrNo = (text: string) => YES_OR_NO.test(text) && !/\bm[iu]\b.+\bm[iu]\b|\bor\b/.test(text);

/** `Vendor & City` takes the merchant, though the books hold no city. */
function heldPartOf(view: SheetView, text: string): string {
  const isHeld = (part: string) => (ruleFor(view.sense(part))?.[2] ?? 0) >= NAMED;
  return says(view.sense(text), 'unrelated') ? (alternativesIn(text).find(isHeld) ?? text) : text;
}

export function guessFrom(view: SheetView, { column, text, above }: Title): Guess {
  const main = heldPartOf(view, text.replace(/\(.*?(?:\)|$)/gs, ' '));
  const isChatty = view.sense(text).unknownWords > view.sense(main).unknownWords + 1;
  const own = joined(
    view.sense(main),
    view.sense(text),
    /\p{L}/u.test(main) ? (isChatty ? [] : QUALIFIERS) : undefined,
  );
  const group = view.sense(above);
  // Under `Belge Bilgileri`, `No` is the document's number and no description.
  const subject = [...group.meanings].filter((meaning) => meaning !== 'description');
  const sense = joined(own, group, isBare(own) ? subject : says(own, 'description') ? ['other'] : GROUPS);
  if (asksYesOrNo(fold(text))) sense.meanings = new Set(['unrelated']);
  const [, field = null, score = 0] = ruleFor(sense) ?? [];
  const guess = {
    column,
    sense,
    field,
    score: score - Math.min(0.3, sense.unknownWords * 0.1),
    categories: categoriesIn(sense, text),
  };

  // "KDV %20" and "%10 Matrah" hold one rate's share.
  const part = field === 'netAmount' ? 'net' : says(sense, 'vat') && field !== 'amount' ? 'vat' : '';
  const atRate = sense.numbers.length === 1 && LineField.safeParse(`${part}${sense.numbers[0]}`).data;
  return atRate ? { ...guess, field: atRate } : guess;
}
