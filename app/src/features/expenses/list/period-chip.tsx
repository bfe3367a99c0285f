import { addDays, formatNumericDay, startOfWeek, type Day } from '@set-defteri/domain/calendar';
import type { Period } from '@set-defteri/domain/expenses';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { Chip, ChipRow, FormDate, Sheet, SubmitButton, TypedDay, useForm } from '../../../ui';
import { fieldNames } from '../field-names';
import { strings } from './strings';

const OptionalDay = z
  .string()
  .transform((typed) => typed.trim() || undefined)
  .pipe(TypedDay.optional());

/** Two days in either order name the same period. */
const TypedPeriod = z
  .object({ from: OptionalDay, to: OptionalDay })
  .transform(({ from, to }): Period => (from && to && from > to ? { from: to, to: from } : { from, to }));

function usualPeriods(today: Day) {
  const monday = startOfWeek(today);
  return [
    { name: 'allDays', from: undefined, to: undefined },
    { name: 'today', from: today, to: today },
    { name: 'yesterday', from: addDays(today, -1), to: addDays(today, -1) },
    { name: 'thisWeek', from: monday, to: addDays(monday, 6) },
    { name: 'lastWeek', from: addDays(monday, -7), to: addDays(monday, -1) },
    { name: 'last30Days', from: addDays(today, -29), to: today },
  ] as const;
}

interface PeriodProps extends Period {
  onChange: (period: Period) => void;
}

function PeriodSheet({ from, to, onChange, onClose }: PeriodProps & { onClose: () => void }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const today = useToday();
  function choose(period: Period) {
    onClose();
    onChange({ from: period.from, to: period.to });
  }
  const form = useForm({
    schema: TypedPeriod,
    defaults: { from: from ? formatNumericDay(from) : '', to: to ? formatNumericDay(to) : '' },
    onSubmit: choose,
  });

  return (
    <Sheet title={name('date')} onClose={onClose} footer={<SubmitButton form={form} label={t('apply')} />}>
      <ChipRow>
        {usualPeriods(today).map((period) => (
          <Chip
            key={period.name}
            label={t(period.name)}
            selected={period.from === from && period.to === to}
            onPress={() => choose(period)}
          />
        ))}
      </ChipRow>
      <FormDate form={form} name="from" next="to" label={t('from')} />
      <FormDate form={form} name="to" label={t('to')} />
    </Sheet>
  );
}

/** The filter for a range of days. Either end may be open. */
export function PeriodChip({ from, to, onChange }: PeriodProps) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const { shortDay } = useFormat();
  const [open, setOpen] = useState(false);
  const usual = usualPeriods(useToday()).find((period) => period.from === from && period.to === to);
  const days = [...new Set([from, to])].flatMap((end) => (end ? shortDay(end) : [])).join(' – ');
  const custom = from && to ? days : t(from ? 'since' : 'until', { day: days });
  const chosen = usual ? t(usual.name) : custom;
  return (
    <>
      <Chip
        label={days ? chosen : name('date')}
        aria-label={[name('date'), chosen].join(': ')}
        selected={days !== ''}
        endIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodSheet {...{ from, to, onChange }} onClose={() => setOpen(false)} />}
    </>
  );
}
