import { isOwner } from '@set-defteri/domain/books';
import { addDays } from '@set-defteri/domain/calendar';
import { hasCategory, offeredCategories } from '@set-defteri/domain/projects';
import type { ScannedField } from '@set-defteri/domain/scans';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useLanguage, useStrings } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { Button, FormChips, FormDate, FormMoney, FormSelect, FormText, Stack, SubmitButton } from '../../../ui';
import { fieldNames } from '../field-names';
import { categoryOptions, spenderOptions } from '../options';
import { FoldedInputs } from './folded-inputs';
import { PaidFromInput } from './paid-from-input';
import { strings } from './strings';
import type { ExpenseForm } from './use-expense-form';
import { VatInputs } from './vat-inputs';

interface ExpenseInputsProps {
  form: ExpenseForm;
  /** Lets an owner choose who spent. A saved expense stays with its person. */
  isNew?: boolean;
  /** Highlighted until they are changed. */
  unsure?: readonly ScannedField[];
  autoFocus?: boolean;
  /** A `ReceiptInput`, where the picture does not stand beside the inputs. */
  receipt?: ReactNode;
}

/** Every input of an expense. The two that it cannot do without come first. */
export function ExpenseInputs({ form, isNew, unsure = [], autoFocus, receipt }: ExpenseInputsProps) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const language = useLanguage();
  const today = useToday();
  const { project, books, me } = useOpenProject();
  const { dirtyFields, defaultValues } = useFormState({ control: form.control });
  const notes = (field: ScannedField) => ({
    label: name(field),
    warning: unsure.includes(field) && !dirtyFields[field] ? t('unsure') : undefined,
  });
  // A retired category stays on offer for the expense that has it.
  const own = [defaultValues?.category ?? ''].filter((key) => hasCategory(project, key));
  const spenders = isNew && isOwner(me) ? spenderOptions(books) : [];

  return (
    <Stack gap={16}>
      <FormMoney
        form={form}
        name="amount"
        variant="hero"
        autoFocus={autoFocus}
        onChange={() => form.clearErrors(['vatRate', 'vatAmount'])}
        {...notes('amount')}
      />
      <FormChips
        form={form}
        name="category"
        options={categoryOptions(project, [...offeredCategories(project), ...own], language)}
        {...notes('category')}
      />
      <FormText form={form} name="merchant" kind="name" optional {...notes('merchant')} />
      <VatInputs
        form={form}
        warning={notes('vatAmount').warning}
        beside={<FormDate form={form} name="date" latest={addDays(today, 1)} {...notes('date')} />}
      />
      {spenders.length > 1 && (
        <FormSelect form={form} name="membershipId" label={name('membershipId')} options={spenders} />
      )}
      <PaidFromInput form={form} />
      {receipt}
      <FormText form={form} name="note" label={name('note')} optional multiline />
      <FoldedInputs form={form} />
    </Stack>
  );
}

/** Saving submits the expense. Keeping it as a draft is the second choice. */
export function SaveButtons({ form, label }: { form: ExpenseForm; label?: string }) {
  const t = useStrings(strings);
  return (
    <SubmitButton
      form={form}
      label={label ?? t('save')}
      beside={<Button kind="quiet" label={t('keepAsDraft')} onPress={form.keepAsDraft} />}
    />
  );
}
