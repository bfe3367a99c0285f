import { defaultSource } from '@set-defteri/domain/advances';
import { Amount, ExpenseFields, PaidFrom, type Books, type Membership } from '@set-defteri/domain/books';
import { formatNumericDay, type Day } from '@set-defteri/domain/calendar';
import { CategoryKey } from '@set-defteri/domain/categories';
import { expenseProblems, lastFiling, plainExpense, type SaveExpense } from '@set-defteri/domain/expenses';
import { formatMoney, ZERO } from '@set-defteri/domain/money';
import { taxLawOn } from '@set-defteri/domain/tax';
import { Id, type Language } from '@set-defteri/domain/text';
import * as z from 'zod';
import { TypedDay, typedMoney } from '../../../ui';
import { readVat, VatValues, vatValuesOf } from './vat-values';

export interface Setting {
  books: Books;
  today: Day;
  language: Language;
}

type Source = Pick<ExpenseFields, 'paidFrom' | 'advanceId'>;

/** One choice stands for both fields: an advance's id, or else the kind of source. */
const choiceOf = ({ paidFrom, advanceId }: Source): string => advanceId ?? paidFrom;

function sourceOf(choice: string): Source {
  const paidFrom = PaidFrom.safeParse(choice).data;
  return paidFrom ? { paidFrom, advanceId: null } : { paidFrom: 'advance', advanceId: choice };
}

/** The fields that the form holds just as the books do. */
const Verbatim = ExpenseFields.pick({
  merchant: true,
  note: true,
  kind: true,
  documentType: true,
  documentNumber: true,
  sellerTaxId: true,
  ettn: true,
  receipt: true,
  source: true,
  scannedAmount: true,
});

const OptionalChoice = z.string().transform((id) => id || null);

const typedValues = (language: Language) =>
  Verbatim.extend({
    ...VatValues.shape,
    membershipId: Id,
    amount: typedMoney(language).pipe(Amount),
    category: z.string().pipe(CategoryKey),
    date: TypedDay,
    paidFrom: z.string(),
    episodeId: OptionalChoice,
    departmentId: OptionalChoice,
    /** A save while the photo is still being shrunk would leave it behind. */
    attaching: z.boolean().refine((busy) => !busy, 'photo_not_ready'),
  });

export type ExpenseValues = z.input<ReturnType<typeof typedValues>>;
export type Entered = Pick<SaveExpense, 'membershipId' | 'fields'>;

const INPUT_OF: Partial<Record<keyof ExpenseFields, keyof ExpenseValues>> = {
  vatLines: 'vatRate',
  advanceId: 'paidFrom',
};

export const expenseSchema = ({ books, today, language }: Setting) =>
  typedValues(language).transform((typed, context): Entered => {
    const complain = (path: (string | number)[], message: string) =>
      context.addIssue({ code: 'custom', path, message });
    const { membershipId, vatRate, otherRate, vatAmount, vatRows, attaching: _, ...rest } = typed;
    const vat = readVat({ vatRate, otherRate, vatAmount, vatRows }, typed.amount, language, complain);
    const fields = { ...rest, ...vat, ...sourceOf(typed.paidFrom) };
    for (const { field, refusal } of expenseProblems(fields, books, membershipId, today)) {
      complain([INPUT_OF[field] ?? field], refusal);
    }
    return { membershipId, fields };
  });

/** What `start` leaves out is blank, or whatever is usual for the person who spent. */
export function valuesOf(start: Partial<ExpenseFields>, spender: Membership, setting: Setting): ExpenseValues {
  const { books, today, language } = setting;
  const given = Object.fromEntries(Object.entries(start).filter(([, value]) => value !== undefined));
  const fields: ExpenseFields = {
    ...plainExpense(ZERO, 0, 'other', today),
    ...(start.paidFrom === undefined && defaultSource(books, spender)),
    ...(start.episodeId === undefined && lastFiling(books, spender.id)),
    ...given,
  };
  const { merchant, note, kind, documentType, documentNumber, sellerTaxId, ettn, receipt, source } = fields;
  return {
    ...vatValuesOf(start, taxLawOn(today).vatRates, language),
    membershipId: spender.id,
    amount: start.amount ? formatMoney(start.amount, language) : '',
    category: start.category ?? '',
    date: formatNumericDay(fields.date),
    paidFrom: choiceOf(fields),
    episodeId: fields.episodeId ?? '',
    departmentId: fields.departmentId ?? '',
    scannedAmount: fields.scannedAmount,
    attaching: false,
    merchant,
    note,
    kind,
    documentType,
    documentNumber,
    sellerTaxId,
    ettn,
    receipt,
    source,
  };
}
