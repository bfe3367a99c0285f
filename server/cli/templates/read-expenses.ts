import { MAX_AMOUNT, PaidFrom } from '@set-defteri/domain/books';
import { parseDay } from '@set-defteri/domain/calendar';
import { DEFAULT_CATEGORY_LABELS, DefaultCategory } from '@set-defteri/domain/categories';
import { kurus, negate, parseMoney, ZERO, type Kurus } from '@set-defteri/domain/money';
import { DocumentKind, DocumentType, VatRate, vatWithin } from '@set-defteri/domain/tax';
import { MAX_REPORT_LINES, type ReportLine } from '@set-defteri/domain/templates';
import { fold, storable, type Language } from '@set-defteri/domain/text';
import * as z from 'zod';
import { WorkbookRefusal } from '../../src/core/workbook';
import { InputProblem } from './command';

const MAX_TEXT_LENGTH = 500;

const CATEGORIES = new Map(
  DefaultCategory.options.flatMap((key) =>
    [key, ...Object.values(DEFAULT_CATEGORY_LABELS[key])].map((name) => [fold(name), key]),
  ),
);

/** Reads one field. Undefined is a value that cannot be read. */
type Reader<Value> = (typed: string, asGiven: unknown) => Value | undefined;

const asText: Reader<string> = (typed) => (typed.length <= MAX_TEXT_LENGTH ? storable(typed).normalize() : undefined);

const asMoney: Reader<Kurus> = (typed, asGiven) => {
  if (typeof asGiven === 'number') {
    const hundredths = Math.round(asGiven * 100);
    return Math.abs(hundredths) <= MAX_AMOUNT && Math.abs(asGiven * 100 - hundredths) < 0.001
      ? kurus(hundredths)
      : undefined;
  }
  const parsed = parseMoney(typed.replace(/^[-−]/, ''), 'tr');
  if (!parsed.ok || parsed.amount > MAX_AMOUNT) return undefined;
  return /^[-−]/.test(typed) ? negate(parsed.amount) : parsed.amount;
};

/** A program may hand over VAT as it came out of a division. */
const asVat: Reader<Kurus> = (typed, asGiven) =>
  asMoney(typed, typeof asGiven === 'number' ? Math.round(asGiven * 100) / 100 : asGiven);

const asRate: Reader<number> = (typed) => {
  const rate = VatRate.safeParse(Number(typed.replace('%', '').replace(',', '.'))).data;
  // 0.2 may be meant as 20%.
  return rate && rate < 1 ? undefined : rate;
};

const oneOf =
  <Value>(options: z.ZodType<Value>): Reader<Value> =>
  (typed) =>
    options.safeParse(fold(typed)).data;

function lineFrom(entry: unknown, number: number, language: Language): ReportLine {
  const refuse = (why: string) => new InputProblem(`Expense ${number}: ${why}.`);
  if (typeof entry !== 'object' || entry === null) throw refuse('it must be an object, such as {"amount": 120}');
  const given = new Map<string, unknown>();
  for (const [key, value] of Object.entries(entry)) given.set(key.toLowerCase().replace(/[\s_]/g, ''), value);

  function field<Value>(
    name: string,
    read: Reader<Value>,
    wanted = `text of at most ${MAX_TEXT_LENGTH} characters`,
  ): Value | undefined {
    const asGiven = given.get(name.toLowerCase()) ?? '';
    const typed = (typeof asGiven === 'string' ? asGiven : JSON.stringify(asGiven)).trim();
    if (typed === '') return undefined;
    const value = typeof asGiven === 'object' ? undefined : read(typed, asGiven);
    if (value === undefined) throw refuse(`${name} is ${JSON.stringify(asGiven).slice(0, 60)}, and must be ${wanted}`);
    return value;
  }

  const signedAmount = field(
    'amount',
    asMoney,
    'in lira, up to 10000000, with at most two decimals: 1250.50 or "1.250,50"',
  );
  if (!signedAmount) throw refuse('it has no amount');
  const amount = kurus(Math.abs(signedAmount));
  const rate = field('vatRate', asRate, 'a percentage, such as 20');
  const vat = kurus(
    Math.abs(field('vatAmount', asVat, 'in lira, such as 208.42') ?? (rate ? vatWithin(amount, rate) : ZERO)),
  );
  if (vat > amount) throw refuse('its vatAmount is more than its amount');
  const categoryName = field('category', asText) ?? 'other';
  const category = CATEGORIES.get(categoryName) ?? CATEGORIES.get(fold(categoryName));
  const text = (name: string) => field(name, asText) ?? '';
  const choice = <Value extends string>(name: string, options: z.ZodType<Value> & { options: Value[] }) =>
    field(name, oneOf(options), `one of ${options.options.join(', ')}`);

  return {
    number,
    expense: {
      amount,
      vatAmount: vat,
      vatLines: rate === undefined ? [] : [{ rate, amount, vat }],
      kind: signedAmount < 0 ? 'refund' : (choice('kind', DocumentKind) ?? 'purchase'),
      date:
        field(
          'date',
          (typed) => parseDay(typed.replace(/[T ]\d\d?:\d\d.*/, '')) ?? undefined,
          'a day, such as 2026-05-14 or 14.05.2026',
        ) ?? null,
      merchant: text('merchant'),
      category: category ?? 'other',
      note: text('note'),
      paidFrom: choice('paidFrom', PaidFrom) ?? 'advance',
      documentType: choice('documentType', DocumentType) ?? 'receipt',
      documentNumber: text('documentNumber') || text('receiptNo'),
      sellerTaxId: text('sellerTaxId'),
    },
    project: text('project'),
    currency: text('currency') || 'TRY',
    member: text('member'),
    category: category ? DEFAULT_CATEGORY_LABELS[category][language] : categoryName,
    episode: text('episode'),
    department: text('department'),
  };
}

function entriesIn(json: string): unknown[] {
  try {
    // The reader prints one object a line, with no brackets around them.
    return [JSON.parse(json.trimStart().startsWith('{') ? `[${json.replace(/\}\s*\n\s*\{/g, '},{')}]` : json)].flat();
  } catch (error) {
    throw new InputProblem(`The expenses are not valid JSON in UTF-8: ${error instanceof Error ? error.message : ''}`);
  }
}

/** Lines from an array in the receipt reader's shape, in the order given. */
export function readExpenses(json: string, language: Language): ReportLine[] {
  if (json.includes('\uFFFD')) throw new InputProblem('The expenses are not in UTF-8. Save the file again as UTF-8.');
  const entries = entriesIn(json);
  if (entries.length > MAX_REPORT_LINES) throw new WorkbookRefusal('too_many_lines');
  const lines = entries.map((entry, index) => lineFrom(entry, index + 1, language));
  const foreign = lines.find(({ currency }) => currency !== lines[0]?.currency);
  if (foreign)
    throw new InputProblem(
      `Expense ${foreign.number} is in ${foreign.currency}, unlike the first. A form has one currency.`,
    );
  return lines;
}
