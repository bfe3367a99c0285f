import { PaidFrom } from '@set-defteri/domain/books';
import { DEFAULT_CATEGORY_LABELS, DefaultCategory } from '@set-defteri/domain/categories';
import { kurus } from '@set-defteri/domain/money';
import { DocumentKind, DocumentType, vatWithin } from '@set-defteri/domain/tax';
import { MAX_REPORT_LINES, type ReportLine } from '@set-defteri/domain/templates';
import { fold, type Language } from '@set-defteri/domain/text';
import { WorkbookRefusal } from '../../src/core/workbook';
import { InputProblem } from './command';
import { DAY, MONEY, oneOf, RATE, TEXT, VAT, type Kind } from './typed-values';

const CATEGORIES = new Map(
  DefaultCategory.options.flatMap((key) =>
    [key, ...Object.values(DEFAULT_CATEGORY_LABELS[key])].map((name) => [fold(name), key]),
  ),
);

const KIND = oneOf(DocumentKind.options);
const PAID_FROM = oneOf(PaidFrom.options);
const DOCUMENT_TYPE = oneOf(DocumentType.options);

const NAMES = `amount vatRate vatAmount kind date merchant category note paidFrom documentType documentNumber receiptNo
  sellerTaxId project currency member episode department`.split(/\s+/);

/** Finds fields written as `Amount` or `vat_rate` too. */
function spellingsIn(entries: object[]): Map<string, string[]> {
  const keys = new Set<string>();
  for (const entry of entries) for (const key in entry) keys.add(key);
  return new Map(
    NAMES.map((name) => [name, [...keys].filter((key) => fold(key).replace(/[\s_-]/g, '') === fold(name))]),
  );
}

/** One expense's fields. Undefined is one that is missing or empty. */
type Fields = <Value>(name: string, kind: Kind<Value>) => Value | undefined;

const problemWith = (number: number, why: string) => new InputProblem(`Expense ${number}: ${why}.`);

const fieldsOf =
  (entry: object, number: number, spellings: Map<string, string[]>): Fields =>
  (name, kind) => {
    for (const key of spellings.get(name) ?? []) {
      const asWritten: unknown = Reflect.get(entry, key);
      const given = typeof asWritten === 'string' ? asWritten.trim() : (asWritten ?? '');
      if (given === '') continue;
      const value = typeof given === 'string' || typeof given === 'number' ? kind.read(given) : undefined;
      if (value !== undefined) return value;
      throw problemWith(number, `${name} is ${JSON.stringify(given).slice(0, 60)}, and must be ${kind.wanted}`);
    }
    return undefined;
  };

function lineFrom(field: Fields, number: number, language: Language): ReportLine {
  const signedAmount = field('amount', MONEY);
  if (!signedAmount) throw problemWith(number, 'it has no amount');
  const amount = kurus(Math.abs(signedAmount));
  const rate = field('vatRate', RATE);
  const vat = kurus(Math.abs(field('vatAmount', VAT) ?? vatWithin(amount, rate ?? 0)));
  if (vat > amount) throw problemWith(number, 'its vatAmount is more than its amount');
  const categoryName = field('category', TEXT) ?? 'other';
  const category = CATEGORIES.get(categoryName) ?? CATEGORIES.get(fold(categoryName));

  return {
    number,
    expense: {
      amount,
      vatAmount: vat,
      vatLines: rate === undefined ? [] : [{ rate, amount, vat }],
      kind: signedAmount < 0 ? 'refund' : (field('kind', KIND) ?? 'purchase'),
      date: field('date', DAY) ?? null,
      merchant: field('merchant', TEXT) ?? '',
      category: category ?? 'other',
      note: field('note', TEXT) ?? '',
      paidFrom: field('paidFrom', PAID_FROM) ?? 'advance',
      documentType: field('documentType', DOCUMENT_TYPE) ?? 'receipt',
      documentNumber: field('documentNumber', TEXT) ?? field('receiptNo', TEXT) ?? '',
      sellerTaxId: field('sellerTaxId', TEXT) ?? '',
    },
    project: field('project', TEXT) ?? '',
    currency: field('currency', TEXT)?.toUpperCase().replace('TL', 'TRY') ?? 'TRY',
    member: field('member', TEXT) ?? '',
    category: category ? DEFAULT_CATEGORY_LABELS[category][language] : categoryName,
    episode: field('episode', TEXT) ?? '',
    department: field('department', TEXT) ?? '',
  };
}

function entriesIn(json: string): unknown[] {
  try {
    // The reader prints one object a line, with no brackets around them.
    return [JSON.parse(json.trimStart().startsWith('{') ? `[${json.replace(/\}\s*\n\s*\{/g, '},{')}]` : json)].flat();
  } catch (error) {
    throw new InputProblem(
      `The expenses are not valid JSON in UTF-8: ${error instanceof Error ? error.message.replace(/\s+/g, ' ') : ''}`,
    );
  }
}

/** Lines from an array in the receipt reader's shape, in the order given. */
export function readExpenses(json: string, language: Language): ReportLine[] {
  if (json.includes('\uFFFD')) throw new InputProblem('The expenses are not in UTF-8. Save the file again as UTF-8.');
  const entries = entriesIn(json).map((entry, index) => {
    if (typeof entry === 'object' && entry !== null) return entry;
    throw problemWith(index + 1, 'it must be an object, such as {"amount": 120}');
  });
  if (entries.length > MAX_REPORT_LINES) throw new WorkbookRefusal('too_many_lines');
  const spellings = spellingsIn(entries);
  const lines = entries.map((entry, index) => lineFrom(fieldsOf(entry, index + 1, spellings), index + 1, language));
  const foreign = lines.find(({ currency }) => currency !== lines[0]?.currency);
  if (foreign)
    throw new InputProblem(
      `Expense ${foreign.number} is in ${foreign.currency}, unlike the first. A form has one currency.`,
    );
  return lines;
}
