import { remaindersOf } from '@set-defteri/domain/advances';
import { isInCrew, isOwner } from '@set-defteri/domain/books';
import { crewCashOf, statementOf } from '@set-defteri/domain/closings';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { FormSelect, type Option } from '../../../ui';
import { useAdvanceName } from '../../expenses/field-texts';
import { useAdvanceTexts } from '../use-advance-texts';
import { strings } from './strings';
import { CARRIED_FORWARD, type AdvanceForm } from './values';

/** An owner sees what each person already holds. */
export function RecipientInput({ form, giverId }: { form: AdvanceForm; giverId?: string }) {
  const t = useStrings(strings);
  const { books, me } = useOpenProject();
  const { cashText } = useAdvanceTexts();
  const { holders } = useMemo(() => crewCashOf(books), [books]);
  const chosen = useWatch({ control: form.control, name: 'toMembershipId' });
  const options = holders
    .filter((holder) => isInCrew(holder) && holder.id !== giverId)
    .map((holder) => ({ value: holder.id, label: holder.name, detail: isOwner(me) ? cashText(holder) : undefined }));
  const hint = options.find(({ value }) => value === chosen)?.detail;
  return <FormSelect form={form} name="toMembershipId" label={t('recipient')} {...{ options, hint }} />;
}

/** It draws nothing where there is only one source. */
export function SourceInput({ form, giverId }: { form: AdvanceForm; giverId: string }) {
  const t = useStrings(strings);
  const { books } = useOpenProject();
  const { remainderText } = useAdvanceTexts();
  const titleOf = useAdvanceName();
  const remainderOf = useMemo(() => remaindersOf(books), [books]);
  const { entries, carriedForward } = useMemo(() => statementOf(books, giverId), [books, giverId]);
  const options: Option<string>[] = entries.received.map((advance) => ({
    value: advance.id,
    label: [titleOf(advance), remainderText(remainderOf(advance))].join(' · '),
    detail: advance.reason,
  }));
  if (carriedForward > 0) options.push({ value: CARRIED_FORWARD, label: t('carriedForward') });
  return options.length > 1 && <FormSelect form={form} name="sourceAdvanceId" label={t('source')} options={options} />;
}
