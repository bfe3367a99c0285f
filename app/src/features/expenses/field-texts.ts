import { dayOfAdvance } from '@set-defteri/domain/advances';
import type { Advance, Books, ExpenseFields } from '@set-defteri/domain/books';
import { categoryLabel, nameIn } from '@set-defteri/domain/projects';
import { useFormat, useStrings } from '../../core/i18n';
import { fieldNames } from './field-names';

/** The crew know an advance by the day on which they got it. */
export function useAdvanceName(): (advance: Advance) => string {
  const name = useStrings(fieldNames);
  const format = useFormat();
  return (advance) => name('datedAdvance', { day: format.shortDay(dayOfAdvance(advance)) });
}

export type FieldTexts = Record<keyof ExpenseFields, string>;

/** Words each field's value, as empty where it has none. `books` is absent for a project that the person has left. */
export function useFieldTexts(books: Books | undefined): (fields: ExpenseFields) => FieldTexts {
  const name = useStrings(fieldNames);
  const format = useFormat();
  const advanceName = useAdvanceName();
  const lists = books?.project ?? { customCategories: [], episodes: [], departments: [] };

  return (fields) => {
    const advance = books?.advances.get(fields.advanceId ?? '');
    return {
      ...fields,
      amount: format.money(fields.amount),
      vatAmount: format.money(fields.vatAmount),
      vatLines: fields.vatLines.map(({ rate }) => format.percent(rate)).join(' + ') || name('mixed'),
      category: categoryLabel(lists, fields.category, format.language),
      date: format.day(fields.date),
      paidFrom: name(fields.paidFrom),
      advanceId: advance ? advanceName(advance) : '',
      kind: name(fields.kind),
      documentType: name(`document-${fields.documentType}`),
      episodeId: nameIn(lists.episodes, fields.episodeId) ?? '',
      departmentId: nameIn(lists.departments, fields.departmentId) ?? '',
      receipt: fields.receipt ? name('attached') : '',
      source: name(fields.source),
      scannedAmount: fields.scannedAmount === null ? '' : format.money(fields.scannedAmount),
    };
  };
}
