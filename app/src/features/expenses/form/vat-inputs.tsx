import { parseDay } from '@set-defteri/domain/calendar';
import { hasOddVatRate } from '@set-defteri/domain/expenses';
import { formatMoney, parseMoney, subtract, sumOf, ZERO, type Kurus } from '@set-defteri/domain/money';
import { followsFormula, taxLawOn, vatWithin, type VatLine } from '@set-defteri/domain/tax';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useFormat, useStrings } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { Button, Columns, FormMoney, FormSegmented, FormText, MoneyField, Row, Text } from '../../../ui';
import { fieldNames } from '../field-names';
import { strings } from './strings';
import type { ExpenseForm } from './use-expense-form';
import { MIXED_RATES, OTHER_RATE, readVat } from './vat-values';

/** Half of a phone's width holds nine digits only without the currency's sign, and a label with nothing beside it. */
const HALF_WIDTH = { leading: null, understood: undefined };

interface VatAmountProps {
  form: ExpenseForm;
  name: 'vatAmount' | `vatRows.${number}.vat`;
  label: string;
  /** The line that this is the VAT of. Without one there is no formula to follow. */
  line: VatLine | undefined;
  warning?: string;
}

/** Shows the formula's VAT until it is typed over. Emptying it goes back to the formula. */
function VatAmount({ form, name, line, ...notes }: VatAmountProps) {
  const format = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <MoneyField
      {...notes}
      ref={ref}
      value={value ?? (line?.amount ? formatMoney(line.vat, format.language) : '')}
      error={error?.message}
      {...HALF_WIDTH}
      selectTextOnFocus
      onChange={onChange}
      onBlur={() => value?.trim() === '' && onChange(null)}
      onSubmitEditing={() => void form.submit()}
    />
  );
}

function VatRows({ form, amount, lines }: { form: ExpenseForm; amount: Kurus; lines: VatLine[] }) {
  const t = useStrings(strings);
  const format = useFormat();
  const split = sumOf(lines, (line) => line.amount);
  return (
    <>
      {form.getValues('vatRows').map(({ rate }, index) => (
        <Columns key={index}>
          <FormMoney
            form={form}
            name={`vatRows.${index}.amount`}
            label={t('partAt', { rate: format.percent(rate) })}
            {...HALF_WIDTH}
            onChange={() => form.clearErrors('vatRate')}
          />
          <VatAmount
            form={form}
            name={`vatRows.${index}.vat`}
            label={t('vatAt', { rate: format.percent(rate) })}
            line={lines.find((line) => line.rate === rate)}
          />
        </Columns>
      ))}
      {split > 0 && split !== amount && (
        <Text variant="caption" tone="warning">
          {t('unsplit', { amount: format.money(subtract(amount, split)) })}
        </Text>
      )}
    </>
  );
}

/** Where a typed or printed VAT has overruled the formula, shows what the formula says and offers it back. */
function FormulaOffer({ form, line }: { form: ExpenseForm; line: VatLine | undefined }) {
  const t = useStrings(strings);
  const format = useFormat();
  if (!line?.amount || followsFormula(line)) return null;
  return (
    <Row gap={8} justify="between" style={{ marginVertical: -12, marginRight: -8 }}>
      <Text variant="caption">{t('byFormula', { amount: format.money(vatWithin(line.amount, line.rate)) })}</Text>
      <Button
        kind="quiet"
        label={t('useFormula')}
        onPress={() => form.setValue('vatAmount', null, { shouldDirty: true, shouldValidate: true })}
      />
    </Row>
  );
}

interface VatInputsProps {
  form: ExpenseForm;
  warning?: string;
  /** A short input that shares the VAT amount's line. */
  beside: ReactNode;
}

export function VatInputs({ form, warning, beside }: VatInputsProps) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const { language, percent } = useFormat();
  const today = useToday();
  const [typedAmount, date, vatRate, otherRate, vatAmount, vatRows] = useWatch({
    control: form.control,
    name: ['amount', 'date', 'vatRate', 'otherRate', 'vatAmount', 'vatRows'],
  });
  const parsed = parseMoney(typedAmount, language);
  const amount = parsed.ok ? parsed.amount : ZERO;
  const vat = readVat({ vatRate, otherRate, vatAmount, vatRows }, amount, language);
  const oddRate = hasOddVatRate({ ...vat, date: parseDay(date) ?? today }) ? t('oddRate') : undefined;
  const [isOther, isMixed] = [vatRate === OTHER_RATE, vatRate === MIXED_RATES];
  const total = { label: name('vatAmount'), warning };

  return (
    <>
      <FormSegmented
        form={form}
        name="vatRate"
        label={name('vatLines')}
        options={[
          ...taxLawOn(today).vatRates.map((rate) => ({ value: String(rate), label: percent(rate) })),
          { value: OTHER_RATE, label: t('otherRate') },
          { value: MIXED_RATES, label: name('mixed') },
        ]}
        hint={isMixed ? t('mixedHint') : undefined}
        warning={isOther ? undefined : oddRate}
        onChange={() => form.clearErrors('vatAmount')}
      />
      {isOther && (
        <FormText
          form={form}
          name="otherRate"
          kind="decimal"
          variant="figure"
          label={t('typedRate')}
          warning={oddRate}
        />
      )}
      {isMixed && <VatRows form={form} amount={amount} lines={vat.vatLines} />}
      <Columns>
        {isMixed && vat.vatLines.length > 0 ? (
          <MoneyField
            {...total}
            {...HALF_WIDTH}
            disabled
            value={formatMoney(vat.vatAmount, language)}
            onChange={() => {}}
          />
        ) : (
          <VatAmount {...total} form={form} name="vatAmount" line={vat.vatLines[0]} />
        )}
        {beside}
      </Columns>
      {!isMixed && <FormulaOffer form={form} line={vat.vatLines[0]} />}
    </>
  );
}
