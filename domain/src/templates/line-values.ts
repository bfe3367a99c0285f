import { signed, type PaidFrom } from '../books';
import { formatNumericDay, type Day } from '../calendar';
import type { CategoryKey } from '../categories';
import { singleVatRate } from '../expenses';
import { formatMoney, kurus, SEPARATORS, subtract, sumOf, type Kurus } from '../money';
import type { DocumentType, VatLine } from '../tax';
import { fold, type Language } from '../text';
import { columnNumber } from './address';
import { isCategoryField, LINE_FIELDS, type FieldValue, type LineField, type ValueKind } from './fields';
import type { ColumnUse, Mapping } from './mapping';
import type { ReportLine } from './report-line';

const DOCUMENT_WORDS: Record<DocumentType, Record<Language, string>> = {
  receipt: { tr: 'Fiş', en: 'Receipt' },
  invoice: { tr: 'Fatura', en: 'Invoice' },
  info_slip: { tr: 'Bilgi fişi', en: 'Info slip' },
  none: { tr: 'Belgesiz', en: 'No document' },
};

export const PAID_FROM_WORDS: Record<PaidFrom, Record<Language, string>> = {
  advance: { tr: 'Avanstan', en: 'Advance' },
  pocket: { tr: 'Cepten', en: 'Own pocket' },
  company: { tr: 'Şirket ödedi', en: 'Company' },
};

export const rateText = (rate: number, language: Language): string =>
  (language === 'tr' ? `%${rate}` : `${rate}%`).replace('.', SEPARATORS[language].decimal);

// A refund's figures are negative, so that every total is a plain sum.
export const grossOf = ({ expense }: ReportLine): Kurus => signed(expense, expense.amount);
export const vatOf = ({ expense }: ReportLine): Kurus => signed(expense, expense.vatAmount);
export const netOf = (line: ReportLine): Kurus => subtract(grossOf(line), vatOf(line));

const partAtRate =
  (figureOf: (part: VatLine) => Kurus) =>
  (rate: number) =>
  ({ expense }: ReportLine): Kurus | null => {
    const parts = expense.vatLines.filter((part) => part.rate === rate);
    return parts.length > 0 ? signed(expense, sumOf(parts, figureOf)) : null;
  };
export const vatAtRate = partAtRate((part) => part.vat);
export const netAtRate = partAtRate((part) => subtract(part.amount, part.vat));

const VALUES: Record<LineField, (line: ReportLine, language: Language) => FieldValue> = {
  date: ({ expense }) => expense.date,
  merchant: ({ expense }) => expense.merchant || null,
  note: ({ expense }) => expense.note || null,
  category: (line) => line.category,
  amount: grossOf,
  netAmount: netOf,
  // No single rate is true of a mixed document, so its rates are named in words.
  vatRate: ({ expense }, language) =>
    singleVatRate(expense) ?? (expense.vatLines.map(({ rate }) => rateText(rate, language)).join(' + ') || null),
  vatAmount: vatOf,
  categoryAmount: grossOf,
  rowNo: (line) => line.number,
  receiptNo: ({ expense }) => expense.documentNumber || null,
  documentType: ({ expense }, language) => DOCUMENT_WORDS[expense.documentType][language],
  taxId: ({ expense }) => expense.sellerTaxId || null,
  member: (line) => line.member || null,
  department: (line) => line.department || null,
  episode: (line) => line.episode || null,
  project: (line) => line.project || null,
  paidFrom: ({ expense }, language) => PAID_FROM_WORDS[expense.paidFrom][language],
  currency: (line) => line.currency,
  cashAmount: (line) => (line.expense.paidFrom === 'company' ? null : grossOf(line)),
  companyAmount: (line) => (line.expense.paidFrom === 'company' ? grossOf(line) : null),
  categoryNet: netOf,
  vat1: vatAtRate(1),
  vat10: vatAtRate(10),
  vat20: vatAtRate(20),
  net1: netAtRate(1),
  net10: netAtRate(10),
  net20: netAtRate(20),
  quantity: () => 1,
  unitPrice: grossOf,
  netUnitPrice: netOf,
  exchangeRate: () => 1,
};

export const lineValue = (field: LineField, line: ReportLine, language: Language): FieldValue =>
  VALUES[field](line, language);

export interface LineColumn<Line = ReportLine> {
  column: number;
  kind: ValueKind;
  value: (line: Line) => FieldValue;
}

const merchantAndNote = ({ expense: { merchant, note } }: ReportLine) =>
  merchant && note ? `${merchant} – ${note}` : merchant || note || null;

/** Finds the one that takes a category. A taxi with no place of its own is transport, and anything else is other. */
function homeFinder<Home extends Pick<ColumnUse, 'categories'>>(all: Home[]): (key: CategoryKey) => Home | undefined {
  const homes = new Map(all.flatMap((home) => home.categories.map((key) => [key, home])));
  return (key) => homes.get(key) ?? (key === 'taxi' ? homes.get('transport') : undefined) ?? homes.get('other');
}

function categoryNamer(names: NonNullable<ColumnUse['names']>): LineColumn['value'] {
  const [homeOf, byName] = [homeFinder(names), new Map(names.map((own) => [fold(own.name), own]))];
  return ({ category, expense }) => (byName.get(fold(category)) ?? homeOf(expense.category))?.name ?? category;
}

/** What goes into each mapped column, from left to right. The preview and the writer both fill from this. */
export function lineColumns({ columns, language }: Pick<Mapping, 'columns' | 'language'>): (LineColumn & ColumnUse)[] {
  const uses = Object.values(columns);
  const homeOf = homeFinder(uses.filter((use) => isCategoryField(use.field)));

  function valueFor(use: ColumnUse): LineColumn['value'] {
    const value = VALUES[use.field];
    if (use.field === 'note' && !uses.some(({ field }) => field === 'merchant')) return merchantAndNote;
    if (use.field === 'category' && use.names) return categoryNamer(use.names);
    if (!isCategoryField(use.field)) return (line) => value(line, language);
    return (line) => (homeOf(line.expense.category) === use ? value(line, language) : null);
  }

  return Object.entries(columns)
    .map(([letter, use]) => ({
      ...use,
      column: columnNumber(letter),
      kind: LINE_FIELDS[use.field].kind,
      value: valueFor(use),
    }))
    .sort((a, b) => a.column - b.column);
}

/** A value as a preview shows it. */
export function valueText(kind: ValueKind, value: FieldValue, language: Language): string {
  if (value === null) return '';
  if (typeof value === 'string') return kind === 'day' ? formatNumericDay(value as Day) : value;
  if (kind === 'money') return formatMoney(kurus(value), language);
  return kind === 'rate' ? rateText(value, language) : String(value);
}
