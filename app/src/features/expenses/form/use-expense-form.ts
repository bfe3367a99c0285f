import type { ExpenseFields } from '@set-defteri/domain/books';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLanguage } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { useForm, type Form } from '../../../ui';
import { expenseSchema, valuesOf, type Entered, type ExpenseValues } from './values';
import { VatValues } from './vat-values';

interface ExpenseFormOptions {
  /** When it changes, as when a scan answers late, untouched fields follow it and typed ones stay. */
  start: Partial<ExpenseFields>;
  /** Whose expense it is at first. The person's own, unless given. */
  membershipId?: string;
  /** Takes the rest of an `expense.save`. A failure that it throws or returns is shown, and nothing typed is lost. */
  onSave: (entered: Entered & { asDraft: boolean }) => unknown;
}

export interface ExpenseForm extends Form<ExpenseValues, Entered> {
  keepAsDraft: () => Promise<void>;
}

const isAboutVat = (name: string) => name in VatValues.shape;

/** VAT's inputs make sense only together, so touching one keeps them all. */
function touchedIn(typed: ExpenseValues, offered: Record<string, unknown>): Partial<ExpenseValues> {
  const entries = Object.entries(typed);
  const touched = entries.filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(offered[name]));
  const vat = touched.some(([name]) => isAboutVat(name)) ? entries.filter(([name]) => isAboutVat(name)) : [];
  return Object.fromEntries([...touched, ...vat]);
}

/** The state behind `ExpenseInputs`, for an expense of the open project. Another expense needs another `key`. */
export function useExpenseForm({ start, membershipId, onSave }: ExpenseFormOptions): ExpenseForm {
  const { books, me, complete } = useOpenProject();
  const setting = { books, today: useToday(), language: useLanguage() };
  const valuesFor = (id = me.id) => valuesOf(start, books.memberships.get(id) ?? me, setting);
  const [defaults] = useState(() => valuesFor(membershipId));
  const form = useForm({
    schema: expenseSchema(setting),
    defaults,
    onSubmit: (entered) => onSave({ ...entered, asDraft: false }),
  });

  // What is usual depends on who spent, and is known for sure only once all the books are here.
  const spenderId = useWatch({ control: form.control, name: 'membershipId' });
  const basis = JSON.stringify([start, spenderId, complete]);
  const offered = useRef({ basis, values: defaults });
  const offerAfresh = useEffectEvent(() => {
    const values = valuesFor(spenderId);
    const touched = touchedIn(form.getValues(), offered.current.values);
    // One person's advance cannot pay for another's expense.
    if (touched.membershipId) delete touched.paidFrom;
    offered.current = { basis, values };
    form.reset(values);
    form.reset({ ...values, ...touched }, { keepDefaultValues: true });
  });
  useEffect(() => {
    if (basis !== offered.current.basis) offerAfresh();
  }, [basis]);

  return { ...form, keepAsDraft: () => form.submitWith((entered) => onSave({ ...entered, asDraft: true })) };
}
